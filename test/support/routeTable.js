import { randomUUID } from 'node:crypto';
import { createAccount } from './accounts.js';
import { lastSignInMail, MIDDLE_TASTE, newAddress, quickReviewOf } from './diners.js';
import { targetOf } from './reports.js';
import { photoForm, plainPicture, uploadPhoto } from './reviews.js';
import { signIdToken } from './social.js';
import { applyTo, openTable, seatAt, tableFields } from './tables.js';

// An access policy maps each refused caller to its status. Every other caller must succeed.
// `banned` and `deleting` are the owner in that state.
const PUBLIC = {};
const NOT_BANNED = { banned: 403 };
const SIGNED_IN = { anonymous: 401, banned: 403 };
const CONTRIBUTOR = { ...SIGNED_IN, deleting: 403 };
const OWNER = { ...SIGNED_IN, otherDiner: 404, moderator: 404 };
const CONTRIBUTING_OWNER = { ...OWNER, deleting: 403 };
const HOST = { ...CONTRIBUTOR, otherDiner: 403, moderator: 403 };
const CONTRIBUTOR_EXCEPT_OWNER = { ...CONTRIBUTOR, owner: 422 };
const MODERATOR = { ...CONTRIBUTOR, otherDiner: 403, owner: 403 };
const SIGNED_IN_WHILE_VISIBLE = { ...SIGNED_IN, deleting: 404 };
const PUBLIC_WHILE_VISIBLE = { banned: 404, deleting: 404 };

const getPlace = ({ place }) => place;
const getOwner = ({ owner }) => owner;
const createThirdParty = ({ kinbite }) => createAccount(kinbite);
const createReview = ({ owner, place }) => owner.post('/reviews', quickReviewOf(place));
const createSearch = ({ owner }) => owner.post('/activity', { type: 'search', query: 'pizza' });
const createMateRequest = ({ kinbite, owner, place }) => openTable(kinbite, owner, { place });

const buildDetailedReview = (place) => ({
  ...quickReviewOf(place),
  kind: 'detailed',
  axes: MIDDLE_TASTE,
  body: 'A body of more than twenty characters.',
});
const createDetailedReview = ({ owner, place }) => owner.post('/reviews', buildDetailedReview(place));

const createVisit = ({ owner, place }) => owner.post('/me/visits', { restaurantId: place.id });

async function createReviewedVisit(context) {
  await createDetailedReview(context);
  const [visit] = await context.owner.all('/me/visits');
  return visit;
}

async function createPhoto({ owner, place }) {
  const url = await uploadPhoto(owner);
  await owner.post('/reviews', { ...buildDetailedReview(place), photoUrls: [url] });
  return { id: url.split('/').at(-1) };
}

async function createApplication(context) {
  return applyTo(await createMateRequest(context), await createThirdParty(context));
}

async function createChat(context) {
  const mateRequest = await createMateRequest(context);
  await seatAt(mateRequest, context.owner, await createThirdParty(context));
  return mateRequest;
}

async function createSuggestion({ kinbite, owner }) {
  const { id } = await kinbite.addPlace();
  return owner.post('/suggestions', { kind: 'closed', restaurantId: id });
}

async function createReportedTarget(context) {
  const target = targetOf('review', await createReview(context));
  const reporter = await createThirdParty(context);
  await reporter.post('/reports', { ...target, reason: 'Spam' });
  return target;
}

async function createHideAction(context) {
  return context.moderator.post('/moderation/hides', targetOf('review', await createReview(context)));
}

async function requestSignInToken({ kinbite, owner }) {
  await kinbite.guest.post('/auth/magic', { email: owner.email });
  return { token: lastSignInMail(kinbite.inbox, owner.email).token };
}

async function buildSocialCredentials({ kinbite: { provider }, owner }) {
  const idToken = await signIdToken(provider, { sub: randomUUID(), email: owner.email, email_verified: true });
  return { provider: provider.entry.id, idToken };
}

const withInput = (request) => () => request;
const withoutInput = withInput({});
const withBody = (buildBody) => async (context) => ({ body: await buildBody(context) });
const withId = (getResource, body) => async (context) => ({ params: { id: (await getResource(context)).id }, body });
const withPosition = ({ place: { lat, lng } }) => ({ query: { lat, lng, radiusKm: 1 } });
const withProvider = (request) => withInput({ params: { provider: 'local' }, ...request });

/**
 * Every route, as `[accessPolicy, buildRequest]`. `buildRequest({ kinbite, owner, moderator, place })` creates the
 * resources that the route needs, as `owner`, and returns a valid `{ params, query, body }`.
 */
export const ROUTE_TABLE = {
  'GET /health': [PUBLIC, withoutInput],
  'GET /openapi.json': [PUBLIC, withoutInput],
  'GET /city': [PUBLIC, withoutInput],

  'POST /auth/magic': [PUBLIC, withBody(() => ({ email: newAddress() }))],
  'GET /auth/link': [PUBLIC, withInput({ query: { token: 'token' } })],
  'POST /auth/verify': [NOT_BANNED, withBody(requestSignInToken)],
  'POST /auth/refresh': [NOT_BANNED, withBody(({ owner }) => ({ refreshToken: owner.session.refreshToken }))],
  'POST /auth/sign-out': [SIGNED_IN, withoutInput],
  'GET /auth/providers': [PUBLIC, withoutInput],
  'GET /auth/social/:provider/start': [PUBLIC, withProvider({ query: { state: 's', code_challenge: 'A'.repeat(43) } })],
  'GET /auth/social/:provider/return': [PUBLIC, withProvider({ query: { state: 's', code: 'c' } })],
  'POST /auth/social/:provider/return': [PUBLIC, withProvider({ body: { state: 's', code: 'c' } })],
  'POST /auth/social': [NOT_BANNED, withBody(buildSocialCredentials)],

  'GET /me': [SIGNED_IN, withoutInput],
  'PUT /me/profile': [SIGNED_IN, withBody(({ owner }) => owner.profile)],
  'GET /me/export': [SIGNED_IN, withoutInput],
  'POST /me/deletion': [SIGNED_IN, withoutInput],
  'DELETE /me/deletion': [SIGNED_IN, withoutInput],
  'GET /me/notifications': [SIGNED_IN, withoutInput],
  'PATCH /me/notifications': [SIGNED_IN, withInput({ body: { messages: false } })],
  'PATCH /me/profile/weights': [SIGNED_IN, withInput({ body: { categoryWeights: { korean: 0.85 } } })],
  'POST /me/profile/reset': [SIGNED_IN, withoutInput],

  'GET /me/visits': [SIGNED_IN, withoutInput],
  'GET /me/visits/checksum': [SIGNED_IN, withoutInput],
  'GET /me/visits/export': [SIGNED_IN, withoutInput],
  'POST /me/visits': [CONTRIBUTOR, withBody(({ place }) => ({ restaurantId: place.id }))],
  'PATCH /me/visits/:id': [CONTRIBUTING_OWNER, withId(createVisit, { visitedAt: '2024-05-01T12:00:00Z' })],
  'PATCH /me/visits/:id/review': [CONTRIBUTING_OWNER, withId(createReviewedVisit, { line: 'Edited' })],
  'DELETE /me/visits/:id': [OWNER, withId(createVisit)],

  'POST /activity': [SIGNED_IN, withInput({ body: { type: 'search', query: 'pizza' } })],
  'GET /me/searches': [SIGNED_IN, withoutInput],
  'DELETE /me/searches': [SIGNED_IN, withoutInput],
  // Idempotent: the id of another diner's search deletes nothing.
  'DELETE /me/searches/:id': [SIGNED_IN, withId(createSearch)],
  'GET /search': [SIGNED_IN, withInput({ query: { q: 'pizza' } })],
  'GET /areas': [SIGNED_IN, withoutInput],

  'GET /recommendations': [SIGNED_IN, withPosition],
  'GET /recommendations/like-you': [SIGNED_IN, withoutInput],
  'GET /recommendations/to-rate': [SIGNED_IN, withoutInput],
  'GET /restaurants/nearby': [SIGNED_IN, withPosition],
  'GET /restaurants/:id': [SIGNED_IN, withId(getPlace)],
  'GET /restaurants/:id/match': [SIGNED_IN, withId(getPlace)],
  'GET /restaurants/:id/reviews': [SIGNED_IN, withId(getPlace)],
  'GET /restaurants/:id/compare': [SIGNED_IN, withId(getPlace)],
  'GET /me/saved': [SIGNED_IN, withoutInput],
  'PUT /me/saved/:id': [SIGNED_IN, withId(getPlace)],
  'DELETE /me/saved/:id': [SIGNED_IN, withId(getPlace)],

  'POST /reviews': [CONTRIBUTOR, withBody(({ place }) => buildDetailedReview(place))],
  'GET /reviews/:id': [OWNER, withId(createReview)],
  'PATCH /reviews/:id': [CONTRIBUTING_OWNER, withId(createDetailedReview, { line: 'Edited' })],
  'DELETE /reviews/:id': [OWNER, withId(createReview)],
  'PUT /reviews/:id/like': [CONTRIBUTOR_EXCEPT_OWNER, withId(createReview)],
  'DELETE /reviews/:id/like': [CONTRIBUTOR, withId(createReview)],
  'POST /photos': [CONTRIBUTOR, withBody(async () => photoForm(await plainPicture().jpeg().toBuffer()))],
  'GET /photos/:id': [PUBLIC_WHILE_VISIBLE, withId(createPhoto)],
  'GET /photos/:id/thumbnail': [PUBLIC_WHILE_VISIBLE, withId(createPhoto)],

  'GET /mate-requests': [SIGNED_IN, withPosition],
  'GET /me/mate-requests': [SIGNED_IN, withoutInput],
  'GET /me/mate-news': [SIGNED_IN, withoutInput],
  'POST /mate-requests': [CONTRIBUTOR, withBody(({ kinbite, place }) => tableFields(kinbite, { place }))],
  'GET /mate-requests/:id': [SIGNED_IN_WHILE_VISIBLE, withId(createMateRequest)],
  'GET /mate-requests/:id/calendar': [SIGNED_IN_WHILE_VISIBLE, withId(createMateRequest)],
  'PATCH /mate-requests/:id': [HOST, withId(createMateRequest, { status: 'cancelled' })],
  'POST /mate-requests/:id/applications': [CONTRIBUTOR_EXCEPT_OWNER, withId(createMateRequest)],
  'PATCH /mate-applications/:id': [CONTRIBUTING_OWNER, withId(createApplication, { status: 'accepted' })],
  'GET /mate-requests/:id/messages': [CONTRIBUTING_OWNER, withId(createChat)],
  'PUT /mate-requests/:id/read': [CONTRIBUTING_OWNER, withId(createChat, { seq: 0 })],
  'GET /ws/chat': [CONTRIBUTING_OWNER, async (context) => ({ query: { requestId: (await createChat(context)).id } })],

  'GET /diners/:id': [SIGNED_IN_WHILE_VISIBLE, withId(getOwner)],
  'GET /me/blocks': [SIGNED_IN, withoutInput],
  'PUT /me/blocks/:id': [SIGNED_IN, withId(createThirdParty)],
  'DELETE /me/blocks/:id': [SIGNED_IN, withId(createThirdParty)],
  'POST /reports': [
    CONTRIBUTOR_EXCEPT_OWNER,
    withBody(({ owner }) => ({ ...targetOf('user', owner), reason: 'Spam' })),
  ],
  'POST /suggestions': [CONTRIBUTOR, withBody(({ place }) => ({ kind: 'wrong', restaurantId: place.id, name: 'New' }))],

  'GET /moderation/reports': [MODERATOR, withoutInput],
  'GET /moderation/actions': [MODERATOR, withoutInput],
  'POST /moderation/hides': [MODERATOR, withBody(createReportedTarget)],
  'POST /moderation/dismissals': [MODERATOR, withBody(createReportedTarget)],
  'POST /moderation/bans': [MODERATOR, withBody(({ owner }) => ({ userId: owner.id, reason: 'Spam' }))],
  'POST /moderation/actions/:id/undo': [MODERATOR, withId(createHideAction)],
  'GET /moderation/suggestions': [MODERATOR, withoutInput],
  'PATCH /moderation/suggestions/:id': [MODERATOR, withId(createSuggestion, { status: 'declined' })],
};
