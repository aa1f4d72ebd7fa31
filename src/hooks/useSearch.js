import { usePagedQuery } from './usePagedQuery.js';

/**
 * The `results` of one tab, by default the one that the server picks. What is true of the whole search, such as which
 * `tabs` have results, comes from that first answer and so holds still while another tab loads.
 */
export function useSearch(q, chosenTab) {
  const likeliest = usePagedQuery('/search', { params: { q } });
  const { tab, tabs, correctedTo } = likeliest.data?.pages[0] ?? {};

  const isOtherTab = Boolean(tab && chosenTab && chosenTab !== tab);
  const other = usePagedQuery('/search', { params: { q, tab: chosenTab ?? null }, enabled: isOtherTab });
  const results = isOtherTab ? other : likeliest;

  return { results, tab: chosenTab ?? tab, tabs, correctedTo, fallback: results.data?.pages.at(-1).fallback };
}
