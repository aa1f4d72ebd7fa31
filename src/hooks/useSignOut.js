import { useServices } from './useServices.js';
import { useWrite } from './useWrite.js';

const PATIENCE_MS = 4000;

/** The phone forgets its tokens whether or not the server could be told. */
export function useSignOut() {
  const { session } = useServices();

  return useWrite(() => ({ url: '/auth/sign-out', data: {}, timeout: PATIENCE_MS }), {
    quiet: true,
    invalidates: [],
    onSettled: () => session.getState().end(),
  });
}
