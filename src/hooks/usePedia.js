import { useMutation } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PEDIA_PATH } from '../services/pedia.js';
import { useParts } from '../utils/parts.js';
import { showToast } from '../utils/toast.js';
import { useOnline } from '../utils/useOnline.js';
import { computeTotals, createVisitSearch, insertDayRows } from '../utils/visits.js';
import { useServices } from './useServices.js';
import { useVisits } from './useVisits.js';

/** Returns the Pedia's `totals`, and a `list` for PagedList of the visits that match `searchText`. */
export function usePedia(searchText, { groupByDay }) {
  const { t } = useTranslation();
  const { query, visits } = useVisits();
  const online = useOnline();
  const [isRefreshing, setRefreshing] = useState(false);
  const deferredText = useDeferredValue(searchText);
  const searchVisits = useMemo(() => createVisitSearch(visits, t), [visits, t]);
  const items = useMemo(() => {
    const matches = searchVisits(deferredText);
    return groupByDay ? insertDayRows(matches) : matches;
  }, [searchVisits, deferredText, groupByDay]);
  const totals = useMemo(() => computeTotals(visits), [visits]);

  async function refresh() {
    if (!online) return;
    setRefreshing(true);
    await query.refetch();
    setRefreshing(false);
  }

  return { list: { ...query, items, refresh, isRefreshing }, totals };
}

export function useExportPedia() {
  const { api } = useServices();
  const { share } = useParts();

  return useMutation({
    async mutationFn() {
      // Decoding the response as text would strip its byte order mark.
      const buffer = await api.get(`${PEDIA_PATH}/export`, { responseType: 'arraybuffer' });
      await share.file({ name: 'kinbite-pedia.csv', type: 'text/csv', contents: new Uint8Array(buffer) });
    },
    onError: (error) => showToast(error.message, 'error'),
  });
}
