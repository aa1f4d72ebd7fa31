import { codeSchema, emailSchema } from '@kinbite/rules/signIn';
import { z } from 'zod';
import { openAppPage } from './letters.js';
import { redeemCode, redeemToken, sendMagicLink } from './magicLink.js';
import { deleteSession, deleteSessionsOf, findOrCreateUser } from './queries.js';
import { signInSchema, tokensSchema } from './schemas.js';
import { openSession, refreshSession } from './sessions.js';

const MAILS_TO_ADDRESS = { name: 'mails', times: 5, minutes: 10 };
const DAILY_MAILS_TO_ADDRESS = { name: 'daily-mails', times: 30, minutes: 24 * 60 };
// A campus or a mobile carrier puts many diners behind one address.
const MAILS_FROM_CLIENT = { name: 'client-mails', times: 200, minutes: 10 };
const SIGN_INS_FROM_CLIENT = { name: 'client-sign-ins', times: 600, minutes: 10 };

const linkSchema = z.object({ token: z.string().min(1).max(200) });

export default async function authRoutes(app) {
  app.post('/auth/magic', {
    config: { access: 'public' },
    schema: {
      summary: 'Mail a sign-in link and code',
      body: z.object({ email: emailSchema }),
      response: { 200: z.object({ sent: z.boolean() }) },
    },
    async handler(request) {
      const { email } = request.body;
      await app.spend(MAILS_FROM_CLIENT, request.ip);
      await app.spend(MAILS_TO_ADDRESS, email);
      await app.spend(DAILY_MAILS_TO_ADDRESS, email);
      await sendMagicLink(app, email, request);
      return { sent: true };
    },
  });

  app.get('/auth/link', {
    config: { access: 'public' },
    schema: { summary: 'The page that a mailed link opens', querystring: linkSchema, response: { 200: z.string() } },
    handler: ({ t, query }, reply) =>
      reply
        .type('text/html; charset=utf-8')
        .header('cache-control', 'no-store')
        .send(openAppPage(t, `${app.settings.APP_URL}sign-in?${new URLSearchParams(query)}`)),
  });

  app.post('/auth/verify', {
    config: { access: 'public' },
    schema: {
      summary: 'Exchange a mailed token or code for a session',
      body: z.union([linkSchema, z.object({ email: emailSchema, code: codeSchema })], 'Send token, or email and code'),
      response: { 200: signInSchema },
    },
    async handler({ body, ip, language, now }) {
      await app.spend(SIGN_INS_FROM_CLIENT, ip);
      const email = await (body.token ? redeemToken : redeemCode)(app, body, now);
      const user = await findOrCreateUser(app.db, { email, language, now });
      return { ...(await openSession(app, user, now)), isNew: user.isNew, userId: user.id };
    },
  });

  app.post('/auth/refresh', {
    config: { access: 'public' },
    schema: {
      summary: 'Exchange a refresh token for a new pair',
      body: z.object({ refreshToken: z.string().max(1000) }),
      response: { 200: tokensSchema },
    },
    handler: (request) => refreshSession(app, request.body.refreshToken, request),
  });

  app.post('/auth/sign-out', {
    config: { access: 'signedIn' },
    schema: {
      summary: 'End this session, or all of the diner’s',
      body: z.object({ everywhere: z.boolean().optional() }).nullish(),
      response: { 200: z.object({ sessionsEnded: z.int() }) },
    },
    async handler({ body, diner }) {
      const ending = body?.everywhere ? deleteSessionsOf(app.db, diner.id) : deleteSession(app.db, diner.sessionId);
      return { sessionsEnded: await ending };
    },
  });
}
