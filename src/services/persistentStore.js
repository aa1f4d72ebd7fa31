import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/** A zustand store whose `setState` resolves once `storage` holds the state. `persist.rehydrate()` reads it back. */
export const createPersistentStore = (storage, key, initialState) =>
  createStore(
    persist(() => initialState, { name: key, storage: createJSONStorage(() => storage), skipHydration: true }),
  );
