import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, shadows, sizes, space } from '../../theme.js';
import { useMapCamera } from '../../utils/map/useMapCamera.js';
import Button from '../Button.js';
import RoundButton from '../RoundButton.js';
import MapCredit from './MapCredit.js';
import PinSheet from './PinSheet.js';
import StreetMap from './StreetMap.js';

const ESTIMATED_SHEET_HEIGHT = 150;

/**
 * An interactive map fitted to `fitPoints`. A tap on a pin opens its card. `banner` and `status` overlay the top of
 * the map, except while a card is open or after a pan, which shows "Search here".
 */
export default function PinMap({ fitPoints, places, banner, status, renderCard, onSearchHere, onRecentre, ...props }) {
  const { t } = useTranslation();
  const camera = useMapCamera(fitPoints);
  const [selectedId, setSelectedId] = useState();
  const [sheetHeight, setSheetHeight] = useState(ESTIMATED_SHEET_HEIGHT);
  const showsSearchButton = Boolean(onSearchHere) && camera.isPanned;
  const selectedPlace = places.find(({ id }) => id === selectedId);
  // Clears a selection that is no longer in `places`, so that a later search does not reopen its card.
  if (selectedId && !selectedPlace) setSelectedId(undefined);

  function selectPlace(place) {
    setSelectedId(place?.id);
    if (place) camera.revealPoint(place, sheetHeight + sizes.target);
  }

  function recentreMap() {
    onRecentre();
    camera.resetView();
  }

  return (
    <View style={styles.map}>
      <StreetMap camera={camera} places={places} selectedId={selectedId} onSelect={selectPlace} {...props} />
      <View style={[styles.controls, { bottom: selectedPlace ? sheetHeight : 0 }]}>
        {showsSearchButton && (
          <Button
            icon="magnify"
            label={t('map:searchHere')}
            onPress={() => onSearchHere(camera.view.centre)}
            style={shadows.raised}
          />
        )}
        {!showsSearchButton && !selectedPlace && (
          <>
            {banner && <View style={styles.banner}>{banner}</View>}
            {status}
          </>
        )}
        <RoundButton icon="crosshairs-gps" label={t('map:recentre')} onPress={recentreMap} style={styles.recentre} />
        <MapCredit />
      </View>
      {selectedPlace && (
        <PinSheet
          onClose={() => setSelectedId(undefined)}
          onLayout={({ nativeEvent }) => setSheetHeight(nativeEvent.layout.height)}
        >
          {renderCard(selectedPlace)}
        </PinSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  banner: { alignSelf: 'stretch', borderRadius: radius.control, ...shadows.card },
  recentre: { position: 'absolute', right: space.lg, bottom: space.xl },
});
