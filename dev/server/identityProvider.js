import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { IDENTITY_PROVIDER_PAGE } from './identityProviderPage.js';
import { TEST_LOGINS } from './testLogins.js';

const ID = 'local';
const CLIENT_ID = 'kinbite';
const LIFETIME_SECONDS = 600;

/** Shows the page every time, so that one browser can try each login. */
function createAlwaysPromptPolicy(interactionPolicy) {
  const policy = interactionPolicy.base();
  policy.get('login').checks.add(new interactionPolicy.Check('choose', 'Choose a login', ({ oidc }) => !oidc.result));
  return policy;
}

async function outcomeOf(provider, form) {
  const login = TEST_LOGINS.find(({ email }) => email === new URLSearchParams(form).get('login'));
  if (!login) return { error: 'access_denied' };
  const grant = new provider.Grant({ accountId: login.email, clientId: CLIENT_ID });
  grant.addOIDCScope('openid email');
  return { login: { accountId: login.email }, consent: { grantId: await grant.save() } };
}

async function createProvider({ issuer, clientSecret, signingKey, apiUrl }) {
  // On Node 20 the import prints a warning, which must not precede a one-line setup error.
  const { Provider, interactionPolicy } = await import('oidc-provider');
  const provider = new Provider(issuer, {
    clients: [
      {
        client_id: CLIENT_ID,
        client_secret: clientSecret,
        redirect_uris: [new URL(`/auth/social/${ID}/return`, apiUrl).href],
      },
    ],
    clientDefaults: { id_token_signed_response_alg: 'ES256' },
    jwks: { keys: [signingKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    pkce: { required: () => true },
    claims: { email: ['email', 'email_verified'] },
    conformIdTokenClaims: false,
    findAccount: (context, sub) => ({ accountId: sub, claims: () => ({ sub, email: sub, email_verified: true }) }),
    features: { devInteractions: { enabled: false } },
    interactions: { policy: createAlwaysPromptPolicy(interactionPolicy) },
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((kind) => [kind, LIFETIME_SECONDS]),
    ),
  });

  provider.use(async (context, next) => {
    if (!context.path.startsWith('/interaction/')) return next();
    if (context.method === 'GET') return (context.body = IDENTITY_PROVIDER_PAGE);
    const outcome = await outcomeOf(provider, await text(context.req));
    context.status = 303;
    context.redirect(await provider.interactionResult(context.req, context.res, outcome));
  });
  return provider;
}

/** A real OpenID Connect provider with the test logins. `setting` is the server's OIDC_PROVIDERS for it. */
export async function startIdentityProvider({ apiUrl, host = 'localhost', port = 0 }) {
  const server = createServer();
  await once(server.listen(port, host), 'listening');

  const issuer = `http://${new URL(apiUrl).hostname}:${server.address().port}`;
  const entry = { id: ID, name: 'Test logins', issuer, clientId: CLIENT_ID, clientSecret: randomUUID() };
  const signingKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey;
  const provider = await createProvider({ ...entry, signingKey, apiUrl });
  server.on('request', provider.callback());

  return { entry, setting: JSON.stringify([entry]), signingKey, close: () => once(server.close(), 'close') };
}
