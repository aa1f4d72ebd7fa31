import { Refusal } from './refusal.js';

function requireProfile(diner) {
  if (!diner.profile) throw new Refusal('errors:profile_required');
}

function refuseDeleting(diner) {
  if (diner.deletionRequestedAt) throw new Refusal('errors:deletion_pending', { status: 403 });
}

function requireModerator(diner) {
  if (diner.role !== 'moderator') throw new Refusal('errors:forbidden', { status: 403 });
}

/** What a route's `config.access` may be, and what each level asks of a signed-in diner. */
export const ACCESS_LEVELS = {
  public: [],
  signedIn: [],
  onboarded: [requireProfile],
  contributor: [refuseDeleting, requireProfile],
  moderator: [requireModerator, refuseDeleting],
};

export const signedOut = () => new Refusal('errors:signed_out', { status: 401 });

export function refuseBanned({ banned }, { CONTACT_EMAIL }) {
  if (banned) throw new Refusal('errors:banned', { status: 403, values: { contact: CONTACT_EMAIL } });
}

export function requireAccess(diner, level, settings) {
  if (!diner) throw signedOut();
  refuseBanned(diner, settings);
  for (const check of ACCESS_LEVELS[level]) check(diner);
}

/** Sets `request.diner`, and refuses before the body is read. */
export function guardAccess(app, identifyDiner) {
  app.decorateRequest('diner', null);
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public') return;
    const accessToken = request.headers.authorization?.replace(/^Bearer /i, '');
    request.diner = await identifyDiner(app, accessToken, request.now);
    requireAccess(request.diner, access, app.settings);
  });
}
