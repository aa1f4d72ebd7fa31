import axios from 'axios';
import i18next from 'i18next';
import { ApiError } from './apiError.js';

const TIMEOUT_MS = 15_000;

/**
 * The app's one axios instance. A call resolves to the answer's body or rejects with an ApiError.
 * One made with `{ anonymous: true }` carries no session.
 */
export function createApi({ apiUrl, session }) {
  const api = axios.create({ baseURL: apiUrl, timeout: TIMEOUT_MS });
  let refreshing = null;

  async function rotateTokens() {
    const { refreshToken, renew, end } = session.getState();
    const isSameSession = () => session.getState().refreshToken === refreshToken;
    try {
      const tokens = await api.post('/auth/refresh', { refreshToken }, { anonymous: true });
      if (isSameSession()) await renew(tokens);
    } catch (error) {
      if (error.status === 401 && isSameSession()) await end(i18next.t('auth:sessionEnded'));
      throw error;
    }
  }

  /** Everyone who asks while a refresh is under way shares it. */
  function refreshSession() {
    refreshing ??= rotateTokens().finally(() => (refreshing = null));
    return refreshing;
  }

  async function recover(failure) {
    if (!axios.isAxiosError(failure) || axios.isCancel(failure)) throw failure;
    const { config } = failure;
    const error = new ApiError(failure.response);
    // A call made for one account must never be repeated as, or sign out, the next.
    const isSameAccount = () => session.getState().userId === config.userId;

    if (error.code === 'banned' && isSameAccount()) await session.getState().end(error.message);
    if (error.status !== 401 || !config.accessToken || config.repeated) throw error;

    if (config.accessToken === session.getState().accessToken) await refreshSession();
    if (!isSameAccount()) throw error;
    return api.request({ ...config, repeated: true });
  }

  api.interceptors.request.use((config) => {
    const { userId, accessToken } = session.getState();
    config.headers.set('Accept-Language', i18next.language);
    if (config.anonymous || !accessToken) return { ...config, userId };
    config.headers.setAuthorization(`Bearer ${accessToken}`);
    return { ...config, userId, accessToken };
  });
  api.interceptors.response.use((response) => response.data, recover);

  return { api, refreshSession };
}
