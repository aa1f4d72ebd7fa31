import { useMeWrite } from './useMe.js';

const useProfileWrite = (buildRequest) => useMeWrite(buildRequest, { quiet: true });

export const useSaveProfile = () => useProfileWrite((data) => ({ method: 'PUT', url: '/me/profile', data }));

export const useSaveWeights = () =>
  useProfileWrite((categoryWeights) => ({ method: 'PATCH', url: '/me/profile/weights', data: { categoryWeights } }));

export const useResetLearning = () => useProfileWrite(() => ({ url: '/me/profile/reset', data: {} }));
