import { RADIUS_KM } from '@kinbite/rules/geo';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.js';
import PositionBanner from '../../components/map/PositionBanner.js';
import BoardFilters from '../../components/mates/BoardFilters.js';
import { useCity } from '../../hooks/useCity.js';
import { useCityDates } from '../../hooks/useCityDates.js';
import { usePosition } from '../../hooks/usePosition.js';
import { useBoard } from '../../hooks/useTables.js';
import TableList from './TableList.js';

/** The board. It is filtered by distance when the diner's position is known, unless they select the whole city. */
export default function OpenTables({ date, category }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useCityDates();
  const cityName = useCity().data?.name;
  const { position, status, ask: requestPosition } = usePosition();
  const [selectedScope, setSelectedScope] = useState(null);
  const origin = selectedScope === 'city' ? null : position;
  const tables = useBoard({ date, category, ...origin });

  function selectNearby() {
    setSelectedScope('nearby');
    requestPosition();
  }

  const header = (
    <>
      <BoardFilters date={date} category={category} dates={dates} onChange={navigation.setParams} />
      {origin ? (
        <Banner
          icon="map-marker-outline"
          message={t('mates:board.within', { km: RADIUS_KM.max })}
          action={{ label: t('mates:board.wholeCity'), onPress: () => setSelectedScope('city') }}
        />
      ) : (
        <Banner
          icon="city-variant-outline"
          message={t('mates:board.wholeCity')}
          action={{ label: t('mates:board.nearMe'), onPress: selectNearby }}
        />
      )}
      {selectedScope === 'nearby' && <PositionBanner status={status} cityName={cityName} onRetry={requestPosition} />}
    </>
  );

  return (
    <TableList
      query={tables}
      header={header}
      empty={{
        icon: 'table-chair',
        title: date || category ? t('mates:board.noneFiltered') : t('mates:board.none'),
        message: t('mates:board.beFirst'),
        action: { label: t('mates:board.host'), onPress: () => navigation.navigate('NewTable') },
      }}
    />
  );
}
