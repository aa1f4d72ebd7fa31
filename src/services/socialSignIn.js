import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import i18next from 'i18next';

function throwSignInError(cause) {
  throw new Error(i18next.t('settings:social.failed'), { cause });
}

/**
 * Runs the authorization code flow with PKCE in the system browser. The server at `apiUrl` redirects to the provider,
 * since it holds the client id and secret. Returns the body for `POST /auth/social`, or null if the diner cancelled.
 */
export async function requestAuthorizationCode(apiUrl, providerId) {
  const request = new AuthRequest({ clientId: 'app', redirectUri: makeRedirectUri({ path: 'social-return' }) });
  const authorizationEndpoint = `${apiUrl}/auth/social/${providerId}/start`;
  // `promptAsync` rejects with an untranslated native error when the phone cannot open a browser.
  const { type, params, error } = await request.promptAsync({ authorizationEndpoint }).catch(throwSignInError);

  // `params.provider` names the provider that issued the code, so the code is never sent to a different one.
  if (type === 'success') return { provider: params.provider, code: params.code, codeVerifier: request.codeVerifier };
  if (type === 'error' && params.error !== 'access_denied') throwSignInError(error);
  return null;
}
