import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shadows, sizes, space } from '../../theme.js';
import { useMapCamera } from '../../utils/map/useMapCamera.js';
import Button from '../Button.js';
import RoundButton from '../RoundButton.js';
import MapCredit from './MapCredit.js';
import PinSheet from './PinSheet.js';
import StreetMap from './StreetMap.js';

const ESTIMATED_SHEET_HEIGHT = 150;

/** An interactive map fitted to `fitPoints`. A tap on a pin opens its card; a pan swaps `status` for "Search here". */
export default function PinMap({ fitPoints, places, status, renderCard, onSearchHere, onRecentre, ...props }) {
  const { t } = useTranslation();
  const camera = useMapCamera(fitPoints);
  const [selectedId, setSelectedId] = useState();
  const [sheetHeight, setSheetHeight] = useState(ESTIMATED_SHEET_HEIGHT);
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
        {onSearchHere && camera.isPanned ? (
          <Button
            icon="magnify"
            label={t('map:searchHere')}
            onPress={() => onSearchHere(camera.view.centre)}
            style={shadows.raised}
          />
        ) : (
          status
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
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  recentre: { position: 'absolute', right: space.lg, bottom: space.xl },
});
