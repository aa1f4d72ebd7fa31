import { useStore } from 'zustand';
import { useServices } from './useServices.js';

export const useSession = (selector) => useStore(useServices().session, selector);

export const useUserId = () => useSession((session) => session.userId);
