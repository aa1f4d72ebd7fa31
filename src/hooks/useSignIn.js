import { useServices } from './useServices.js';
import { useWrite } from './useWrite.js';

export function useSendSignInMail() {
  return useWrite((email) => ({ url: '/auth/magic', data: { email } }), { quiet: true, invalidates: [] });
}

/** Trades a proof of who the diner is for a session. For the mail, that is `{ token }` or `{ email, code }`. */
export function useSignIn(url = '/auth/verify') {
  const { session } = useServices();

  return useWrite((data) => ({ url, data }), { quiet: true, invalidates: [], onSuccess: session.getState().begin });
}
