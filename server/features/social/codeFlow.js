import * as oidc from 'openid-client';
import { refused, unreachable } from './providers.js';

/** The nonce is the PKCE challenge, which ties the token to the app's verifier even where a provider ignores PKCE. */
export const authorizationUrl = ({ config, returnUrl, scope, formPost }, { state, challenge }) =>
  oidc.buildAuthorizationUrl(config, {
    redirect_uri: returnUrl,
    scope,
    state,
    nonce: challenge,
    code_challenge: challenge,
    code_challenge_method: 'S256',
    ...(formPost && { response_mode: 'form_post' }),
  }).href;

/** Gives the ID token behind a code, and the nonce that it must carry. */
export async function exchangeCode({ config, returnUrl }, { code, codeVerifier }) {
  const grant = { code, code_verifier: codeVerifier, redirect_uri: returnUrl };
  try {
    const tokens = await oidc.genericGrantRequest(config, 'authorization_code', grant);
    return { idToken: tokens.id_token, nonce: await oidc.calculatePKCECodeChallenge(codeVerifier) };
  } catch (error) {
    const isWrong = error.error === 'invalid_grant' || error.code?.startsWith('OAUTH_JWT_');
    throw isWrong ? refused(error) : unreachable(error);
  }
}
