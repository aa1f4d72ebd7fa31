import { createRemoteJWKSet } from 'jose';
import * as oidc from 'openid-client';
import { orNotFound, Refusal } from '../../http/refusal.js';

const TIMEOUT_SECONDS = 5;

export const refused = (cause) => new Refusal('social:social_refused', { status: 401, cause });
export const unreachable = (cause) => new Refusal('social:provider_unavailable', { status: 503, cause });

function clientAuthentication({ clientSecret }) {
  if (!clientSecret) return oidc.None();
  return (server, ...request) => {
    const takesPost = server.token_endpoint_auth_methods_supported?.includes('client_secret_post');
    return (takesPost ? oidc.ClientSecretPost : oidc.ClientSecretBasic)(clientSecret)(server, ...request);
  };
}

async function discover(provider, { PUBLIC_URL }) {
  const { id, issuer, clientId } = provider;
  const config = await oidc.discovery(new URL(issuer), clientId, {}, clientAuthentication(provider), {
    timeout: TIMEOUT_SECONDS,
    // A server that has TLS accepts no provider without it.
    execute: PUBLIC_URL.startsWith('http:') ? [oidc.allowInsecureRequests] : [],
  });
  const metadata = config.serverMetadata();
  return {
    ...provider,
    config,
    issuer: metadata.issuer,
    keys: createRemoteJWKSet(new URL(metadata.jwks_uri)),
    // One address for each provider, so that none can be handed a code that another issued.
    returnUrl: `${PUBLIC_URL}/auth/social/${id}/return`,
  };
}

/** Makes a function that finds a provider by id. It asks on first use, so one that is down cannot stop a start. */
export function providerFinder(settings) {
  const discovered = new Map();
  return async (id) => {
    const provider = orNotFound(settings.OIDC_PROVIDERS.find((candidate) => candidate.id === id));
    try {
      if (!discovered.has(id)) discovered.set(id, await discover(provider, settings));
      return discovered.get(id);
    } catch (error) {
      throw unreachable(error);
    }
  };
}
