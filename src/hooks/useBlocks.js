import { usePagedQuery } from './usePagedQuery.js';
import { useWrite } from './useWrite.js';

export const useBlockedDiners = () => usePagedQuery('/me/blocks');

/** Takes `{ id, blocked }`. */
export const useBlock = (options) =>
  useWrite(({ id, blocked }) => ({ method: blocked ? 'PUT' : 'DELETE', url: `/me/blocks/${id}`, data: {} }), options);
