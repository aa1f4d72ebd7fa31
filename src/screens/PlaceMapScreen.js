import { distanceMetres } from '@kinbite/rules/geo';
import { useTranslation } from 'react-i18next';
import PlaceMap from '../components/map/PlaceMap.js';
import QueryState from '../components/QueryState.js';
import Screen from '../components/Screen.js';
import { usePlace } from '../hooks/usePlace.js';
import { usePosition } from '../hooks/usePosition.js';
import { formatDistance, joinFacts } from '../utils/format.js';

export default function PlaceMapScreen({ route }) {
  const { t } = useTranslation();
  const query = usePlace(route.params.id);
  const { position } = usePosition();
  const place = query.data;
  const distance = place && position && formatDistance(distanceMetres(position, place));

  return (
    <Screen
      scroll={!place}
      title={place?.name ?? t('common:tabs.map')}
      subtitle={joinFacts(place?.address, place?.area, distance)}
    >
      {place ? <PlaceMap place={place} position={position} /> : <QueryState query={query} />}
    </Screen>
  );
}
