import { getCalendars } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { cityDates } from '../utils/cityDates.js';
import { useCity } from './useCity.js';

/** Formats dates by the city's clock. The phone's own stands in until the city is first known. */
export function useCityDates() {
  const { t } = useTranslation();
  const timeZone = useCity().data?.timeZone;

  return useMemo(() => cityDates(timeZone ?? getCalendars()[0].timeZone, t), [timeZone, t]);
}
