import { distanceMetres, RADIUS_KM } from '@kinbite/rules/geo';
import { categorySchema } from '@kinbite/rules/profile';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import CategoryChips from '../components/CategoryChips.js';
import IconButton from '../components/IconButton.js';
import PinMap from '../components/map/PinMap.js';
import PinStatus from '../components/map/PinStatus.js';
import PositionBanner from '../components/map/PositionBanner.js';
import RadiusSlider from '../components/map/RadiusSlider.js';
import PagedList from '../components/PagedList.js';
import PlaceCard from '../components/PlaceCard.js';
import ProfilePrompt from '../components/ProfilePrompt.js';
import Screen from '../components/Screen.js';
import { useMapCentre } from '../hooks/useMapCentre.js';
import { useMapPlaces } from '../hooks/useMapPlaces.js';
import { useMe } from '../hooks/useMe.js';
import { useToggleSave } from '../hooks/useToggleSave.js';
import { sizes, space } from '../theme.js';
import { useParts } from '../utils/parts.js';

const DEFAULT_RADIUS_KM = 1;

// Route params can come from a deep link, so an invalid value falls back to its default.
const paramsSchema = z.object({
  radiusKm: z.coerce.number().min(RADIUS_KM.min).max(RADIUS_KM.max).catch(DEFAULT_RADIUS_KM),
  category: categorySchema.optional().catch(undefined),
  show: z.enum(['nearby', 'saved']).catch('nearby'),
  view: z.enum(['map', 'list']).catch('map'),
});

export default function MapScreen({ navigation, route }) {
  const { t } = useTranslation();
  const me = useMe().data;

  return me && !me.profile ? (
    <Screen scroll title={t('map:title')}>
      <ProfilePrompt />
    </Screen>
  ) : (
    <MapContent
      params={paramsSchema.parse(route.params ?? {})}
      setParams={navigation.setParams}
      favourites={me?.profile.categories}
    />
  );
}

function MapContent({ params, setParams, favourites }) {
  const { t } = useTranslation();
  const { AdSlot } = useParts();
  const toggleSave = useToggleSave();
  const { radiusKm, category } = params;
  const showsSaved = params.show === 'saved';
  const isList = params.view === 'list';
  const { city, position, status, centre, centreName, setCentre, resetCentre } = useMapCentre();
  const { query, places, circle, fitPoints } = useMapPlaces({ centre, radiusKm, category, showsSaved });

  const count = places.length;
  const nearbyPartial =
    radiusKm > RADIUS_KM.min ? t('map:status.partial', { count }) : t('map:status.partialAtMinRadius', { count });
  const texts = showsSaved
    ? { title: t('search:saved.title'), empty: t('map:saved.empty'), partial: t('map:saved.partial', { count }) }
    : { title: t('map:title'), empty: t('map:status.empty'), partial: nearbyPartial };
  const pinStatus = <PinStatus query={query} count={count} emptyMessage={texts.empty} partialMessage={texts.partial} />;
  const positionBanner = !showsSaved && centreName && (
    <PositionBanner status={status} cityName={city.name} showing={centreName} onRetry={resetCentre} />
  );
  const categoryChips = (
    <CategoryChips
      raised={!isList}
      value={category}
      onChange={(value) => setParams({ category: value })}
      favourites={favourites}
    />
  );
  const renderCard = (place) => (
    <PlaceCard place={place} distance={position && distanceMetres(position, place)} onToggleSave={toggleSave} />
  );

  return (
    <Screen
      title={texts.title}
      actions={
        <>
          <IconButton
            role="checkbox"
            aria-checked={showsSaved}
            icon={showsSaved ? 'bookmark-multiple' : 'bookmark-multiple-outline'}
            label={t('map:saved.toggle')}
            onPress={() => setParams({ show: showsSaved ? 'nearby' : 'saved' })}
          />
          <IconButton
            icon={isList ? 'map-outline' : 'format-list-bulleted'}
            label={isList ? t('map:showMap') : t('map:showList')}
            onPress={() => setParams({ view: isList ? 'map' : 'list' })}
          />
        </>
      }
      header={!showsSaved && <RadiusSlider value={radiusKm} onChange={(value) => setParams({ radiusKm: value })} />}
    >
      {isList && (
        <View style={styles.bar}>
          {categoryChips}
          {positionBanner}
        </View>
      )}
      {isList ? (
        <PagedList
          query={query}
          items={places}
          onEndReached={null}
          header={count > 0 && !query.isError && pinStatus}
          renderItem={({ item }) => renderCard(item)}
          empty={{ icon: 'map-search-outline', title: texts.empty }}
        />
      ) : (
        <PinMap
          label={t('map:label')}
          bounds={city.bounds}
          fitPoints={fitPoints}
          circle={circle}
          position={position}
          places={places}
          filters={categoryChips}
          banner={positionBanner}
          status={pinStatus}
          renderCard={renderCard}
          onSearchHere={showsSaved ? undefined : setCentre}
          onRecentre={resetCentre}
        />
      )}
      {AdSlot && (
        <View style={styles.ad}>
          <AdSlot placement="map" />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm, paddingHorizontal: sizes.gutter, paddingVertical: space.sm },
  ad: { padding: space.xs },
});
