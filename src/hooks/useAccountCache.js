import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { openCache } from '../services/cache.js';
import { useUserId } from './useSession.js';

/** The cache of whoever is signed in. It changes hands only once the next one is restored. */
export function useAccountCache() {
  const userId = useUserId();
  const [cache, setCache] = useState(null);

  useEffect(() => {
    const next = openCache({ storage: AsyncStorage, userId });
    let wanted = true;
    next.restored.then(() => wanted && setCache(next));
    return () => {
      wanted = false;
      next.close();
    };
  }, [userId]);

  return cache;
}
