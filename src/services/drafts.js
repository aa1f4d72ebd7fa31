import { createPersistentStore } from './persistentStore.js';

export const DRAFTS_PREFIX = 'kinbite.drafts.';

/** One account's drafts. The state of `store` maps each draft's name to `{ values?, refusal? }`. */
export function openDrafts({ storage, userId }) {
  const store = createPersistentStore(storage, `${DRAFTS_PREFIX}${userId}`, {});

  return {
    store,
    restored: store.persist.rehydrate(),
    getDraft: (name) => store.getState()[name],
    saveDraft: (name, draft) => store.setState({ [name]: draft }),
    deleteDraft: (name) => store.setState(({ [name]: deleted, ...remaining }) => remaining, true),
    clear: () => store.setState({}, true),
  };
}
