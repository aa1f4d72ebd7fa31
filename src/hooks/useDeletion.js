import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { deleteUnsentData } from '../services/accountData.js';
import { useParts } from '../utils/parts.js';
import { useAccountData } from './useAccountData.js';
import { useMe, useMeWrite } from './useMe.js';

export const useRequestDeletion = () => useMeWrite(() => ({ url: '/me/deletion', data: {} }), { quiet: true });

export const useCancelDeletion = () => useMeWrite(() => ({ method: 'DELETE', url: '/me/deletion' }));

/** Deletes the account's unsent data once `/me` reports a pending deletion, whichever device requested it. */
export function useDeletionCleanup() {
  const isDeletionPending = Boolean(useMe().data?.deletionRequestedAt);
  const { outbox, drafts } = useAccountData();
  const { photoFiles } = useParts();

  useEffect(() => {
    if (isDeletionPending) deleteUnsentData({ outbox, drafts, storage: AsyncStorage, photoFiles });
  }, [isDeletionPending, outbox, drafts, photoFiles]);
}
