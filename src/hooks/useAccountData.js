import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import i18next from 'i18next';
import { createContext, useContext, useEffect, useState } from 'react';
import { openAccountData } from '../services/accountData.js';
import { useParts } from '../utils/parts.js';
import { useServices } from './useServices.js';
import { useUserId } from './useSession.js';

export const AccountDataContext = createContext(null);

export const useAccountData = () => useContext(AccountDataContext);

/** Opens the signed-in account's stored data. It returns the previous account's until the next one is restored. */
export function useOpenAccountData() {
  const userId = useUserId();
  const { api, session } = useServices();
  const { photoFiles } = useParts();
  const [accountData, setAccountData] = useState(null);

  useEffect(() => {
    const opened = openAccountData({ storage: AsyncStorage, userId, session, api, photoFiles, createKey: randomUUID });
    let isCurrent = true;
    opened.restored.then(() => isCurrent && setAccountData(opened));
    // The server translates some cached text, such as the reason for a match.
    const refetchQueries = () => opened.queryClient.invalidateQueries();
    i18next.on('languageChanged', refetchQueries);
    return () => {
      isCurrent = false;
      i18next.off('languageChanged', refetchQueries);
      opened.close();
    };
  }, [userId, session, api, photoFiles]);

  return accountData;
}
