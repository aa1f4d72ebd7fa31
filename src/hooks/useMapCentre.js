import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import bundledMap from '../assets/map/index.js';
import { useCity } from './useCity.js';
import { useLastSearchedArea } from './useLastSearchedArea.js';
import { usePosition } from './usePosition.js';

/**
 * Returns the search `centre`: the value given to `setCentre`, else the diner's position, else the last searched area,
 * else the city centre. `centreName` is set for the last two. Requests location permission on mount.
 */
export function useMapCentre() {
  const { t } = useTranslation();
  const city = useCity().data ?? bundledMap.city;
  const area = useLastSearchedArea();
  const { position, status, ask: requestPosition } = usePosition();
  const [customCentre, setCustomCentre] = useState(null);

  useEffect(() => {
    requestPosition();
  }, [requestPosition]);

  function resetCentre() {
    setCustomCentre(null);
    requestPosition();
  }

  return {
    city,
    position,
    status,
    centre: customCentre ?? position ?? area ?? city.centre,
    centreName: customCentre || position ? null : (area?.name ?? t('map:position.cityCentre')),
    setCentre: setCustomCentre,
    resetCentre,
  };
}
