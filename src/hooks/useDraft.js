import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { useAccountData } from './useAccountData.js';

/**
 * Stores a react-hook-form `form`'s values as the account's draft `name` on every change, and restores them on mount.
 * The values must be JSON-serializable. Returns `discardDraft`, to call after a successful submit.
 */
export function useDraft(form, name) {
  const { drafts } = useAccountData();
  const { getValues, reset, watch } = form;

  useLayoutEffect(() => {
    const draft = drafts.getDraft(name);
    if (draft) reset({ ...getValues(), ...draft.values }, { keepDefaultValues: true });

    const subscription = watch((values) => drafts.saveDraft(name, { ...drafts.getDraft(name), values }));
    return subscription.unsubscribe;
  }, [drafts, name, getValues, reset, watch]);

  return () => drafts.deleteDraft(name);
}

export const useHasDraft = (name) => useStore(useAccountData().drafts.store, (drafts) => name in drafts);
