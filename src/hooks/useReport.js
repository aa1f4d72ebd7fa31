import { useWrite } from './useWrite.js';

export const useReport = () => useWrite((data) => ({ url: '/reports', data }), { quiet: true });
