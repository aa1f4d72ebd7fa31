import { join } from 'node:path';
import autoload from '@fastify/autoload';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { identifyDiner } from './features/auth/sessions.js';
import { guardAccess } from './http/access.js';
import { requireDeclarations } from './http/declarations.js';
import { answerErrors, sendError } from './http/errors.js';
import { limitFloods } from './http/floods.js';
import { checkInput } from './http/input.js';
import { speakLanguages } from './http/language.js';
import { privateLogger } from './http/logger.js';
import { publishOpenApi } from './http/openapi.js';
import { limitRates } from './http/rateLimits.js';
import { acceptSockets } from './http/sockets.js';

const BODY_LIMIT_BYTES = 256 * 1024;
// One plugin imports every feature, which can exceed the default of 10 s on a busy machine.
const PLUGIN_TIMEOUT_MS = 60_000;

const systemClock = { now: () => new Date() };
const silentNotifier = { notify() {} };

export function buildServer({ settings, city, db, mailer, clock = systemClock, notifier = silentNotifier }) {
  const app = Fastify({
    logger: privateLogger(settings.LOG_LEVEL),
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    bodyLimit: BODY_LIMIT_BYTES,
    pluginTimeout: PLUGIN_TIMEOUT_MS,
    frameworkErrors: sendError,
  });

  for (const [name, part] of Object.entries({ settings, city, db, mailer, clock, notifier })) app.decorate(name, part);
  // Close hooks run last to first, so the features finish with the database before this one.
  app.addHook('onClose', () => db.close());

  app.decorateRequest('now', null);
  app.addHook('onRequest', async (request) => {
    request.now = clock.now();
  });

  // A phone's HTTP cache would otherwise persist private responses, and URLs that hold coordinates.
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  app.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  // Sessions are bearer tokens, never cookies, so another origin has nothing to borrow.
  app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });

  speakLanguages(app);
  answerErrors(app);
  acceptSockets(app);

  app.register(async (api) => {
    requireDeclarations(api);
    guardAccess(api, identifyDiner);
    checkInput(api);
    limitRates(api);
    limitFloods(api);
    publishOpenApi(api);
    api.register(autoload, {
      dir: join(import.meta.dirname, 'features'),
      matchFilter: /routes\.js$/i,
      dirNameRoutePrefix: false,
    });
  });

  return app;
}
