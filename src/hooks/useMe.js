import { useApiQuery } from './useApiQuery.js';
import { useWrite } from './useWrite.js';

export const useMe = () => useApiQuery('/me', { persist: true });

export const useSaveProfile = () => useWrite((data) => ({ method: 'PUT', url: '/me/profile', data }), { quiet: true });
