import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import i18next from 'i18next';

// In a browser the answer opens the app again in a pop-up, which passes it back from here.
maybeCompleteAuthSession();

/**
 * Takes the diner to a provider by way of our server, which knows its address and secret. Gives the body for
 * `POST /auth/social`, or null when the diner turned back.
 */
export async function askProvider(apiUrl, providerId) {
  const request = new AuthRequest({ clientId: 'app', redirectUri: makeRedirectUri({ path: 'social-return' }) });
  const { type, params } = await request.promptAsync({
    authorizationEndpoint: `${apiUrl}/auth/social/${providerId}/start`,
  });

  // The code goes to the provider that answered, so that one provider cannot obtain another's.
  if (type === 'success') return { provider: params.provider, code: params.code, codeVerifier: request.codeVerifier };
  if (type === 'error' && params.error !== 'access_denied') throw new Error(i18next.t('settings:social.failed'));
  return null;
}
