import { z } from 'zod';
import { signInSchema } from '../auth/schemas.js';
import { openSession } from '../auth/sessions.js';
import { authorizationUrl, exchangeCode } from './codeFlow.js';
import { accountFor } from './identity.js';
import { redeemIdToken } from './idToken.js';
import { providerFinder } from './providers.js';

const SIGN_INS_FROM_CLIENT = { name: 'client-social-sign-ins', times: 600, minutes: 10 };

const token = z.string().min(1).max(8192);
const state = z.string().min(1).max(200);
const withProvider = z.object({ provider: z.string().max(40) });
const outcomeSchema = z.object({ code: token, error: z.string().max(200), state }).partial();

const proofSchema = z.union(
  [
    withProvider.extend({ code: token, codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/) }),
    withProvider.extend({ idToken: token, nonce: token.optional() }),
  ],
  'Send provider with idToken, or with code and codeVerifier',
);

const redirect = (schema) => ({
  config: { access: 'public' },
  // In a browser these pages pass through a pop-up, which must not lose the window that opened it.
  helmet: { crossOriginOpenerPolicy: false },
  schema: { params: withProvider, response: { 303: z.undefined() }, ...schema },
});

export default async function socialRoutes(app) {
  const findProvider = providerFinder(app.settings);
  const appLink = (outcome) => `${app.settings.APP_URL}social-return?${new URLSearchParams(outcome)}`;

  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, async (request, form) =>
    Object.fromEntries(new URLSearchParams(form)),
  );

  app.get('/auth/providers', {
    config: { access: 'public' },
    schema: {
      summary: 'The identity providers that this server accepts',
      response: { 200: z.object({ items: z.array(z.object({ id: z.string(), name: z.string() })) }) },
    },
    handler: async () => ({ items: app.settings.OIDC_PROVIDERS }),
  });

  app.get('/auth/social/:provider/start', {
    ...redirect({
      summary: 'Send the browser on to a provider',
      querystring: z.object({ state, code_challenge: z.base64url().length(43) }),
    }),
    async handler({ params, query, log }, reply) {
      const next = await findProvider(params.provider).then(
        (provider) => authorizationUrl(provider, { state: query.state, challenge: query.code_challenge }),
        (err) => {
          log.warn({ err }, err.code);
          return appLink({ error: err.code, state: query.state });
        },
      );
      return reply.redirect(next, 303);
    },
  });

  app.get('/auth/social/:provider/return', {
    ...redirect({ summary: 'Hand a provider’s answer on to the app', querystring: outcomeSchema }),
    handler: ({ params, query }, reply) => reply.redirect(appLink({ ...query, ...params }), 303),
  });

  app.post('/auth/social/:provider/return', {
    ...redirect({ summary: 'The same, for a provider that answers with a form', body: outcomeSchema }),
    handler: ({ params, body }, reply) => reply.redirect(appLink({ ...body, ...params }), 303),
  });

  app.post('/auth/social', {
    config: { access: 'public' },
    schema: {
      summary: 'Exchange a provider’s code or ID token for a session',
      body: proofSchema,
      response: { 200: signInSchema },
    },
    async handler(request) {
      const { body, ip, now } = request;
      await app.spend(SIGN_INS_FROM_CLIENT, ip);
      const provider = await findProvider(body.provider);
      const claims = await redeemIdToken(app, provider, body.code ? await exchangeCode(provider, body) : body, now);
      const user = await app.db.transaction((tx) => accountFor(tx, claims, request));
      return { ...(await openSession(app, user, now)), isNew: user.isNew, userId: user.id };
    },
  });
}
