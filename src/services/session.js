import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

const SIGNED_OUT = { userId: null, accessToken: null, refreshToken: null, isNew: false, notice: null };

/** Who is signed in, kept in the secure store. `session.persist.rehydrate()` reads it back at launch. */
export function createSession(secureStore) {
  return createStore(
    persist(
      (set) => ({
        ...SIGNED_OUT,
        begin: ({ userId, accessToken, refreshToken, isNew }) =>
          set({ userId, accessToken, refreshToken, isNew, notice: null }),
        renew: ({ accessToken, refreshToken }) => set({ accessToken, refreshToken }),
        /** `notice` tells a diner who did not choose to sign out why it happened. */
        end: (notice = null) => set({ ...SIGNED_OUT, notice }),
      }),
      {
        name: 'kinbite.session',
        storage: createJSONStorage(() => secureStore),
        partialize: ({ userId, accessToken, refreshToken }) => ({ userId, accessToken, refreshToken }),
        skipHydration: true,
      },
    ),
  );
}
