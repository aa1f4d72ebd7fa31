import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FIXED_BAR_MAX_FONT_SCALE, radius, shadows, sizes, space } from '../../theme.js';
import { useMapCamera } from '../../utils/map/useMapCamera.js';
import Button from '../Button.js';
import RoundButton from '../RoundButton.js';
import { MaxFontScaleContext } from '../Text.js';
import MapCredit from './MapCredit.js';
import PinSheet from './PinSheet.js';
import StreetMap from './StreetMap.js';

const ESTIMATED_SHEET_HEIGHT = 150;
// Room between a selected pin and the sheet for the label under the pin and the map credit.
const PIN_CLEARANCE = 84;

/**
 * An interactive map fitted to `fitPoints`. A tap on a pin opens its card. `filters`, `banner` and `status` overlay the
 * map while no card is open. After a pan, "Search here" replaces `banner` and `status`.
 */
export default function PinMap({
  fitPoints,
  places,
  filters,
  banner,
  status,
  renderCard,
  onSearchHere,
  onRecentre,
  ...props
}) {
  const { t } = useTranslation();
  const camera = useMapCamera(fitPoints);
  const [selectedId, setSelectedId] = useState();
  const [sheetHeight, setSheetHeight] = useState(ESTIMATED_SHEET_HEIGHT);
  const showsSearchButton = Boolean(onSearchHere) && camera.isPanned;
  const selectedPlace = places.find(({ id }) => id === selectedId);
  const showsStatus = !showsSearchButton && !selectedPlace;
  // Clears a selection that is no longer in `places`, so that a later search does not reopen its card.
  if (selectedId && !selectedPlace) setSelectedId(undefined);

  function selectPlace(place) {
    setSelectedId(place?.id);
    if (place) camera.revealPoint(place, sheetHeight + PIN_CLEARANCE);
  }

  function recentreMap() {
    onRecentre();
    camera.resetView();
  }

  return (
    <MaxFontScaleContext value={FIXED_BAR_MAX_FONT_SCALE}>
      <View style={styles.map}>
        <StreetMap camera={camera} places={places} selectedId={selectedId} onSelect={selectPlace} {...props} />
        <View style={[styles.controls, { bottom: selectedPlace ? sheetHeight : 0 }]}>
          {!selectedPlace && <View style={styles.filters}>{filters}</View>}
          {showsSearchButton && (
            <Button
              icon="magnify"
              label={t('map:searchHere')}
              onPress={() => onSearchHere(camera.view.centre)}
              style={shadows.raised}
            />
          )}
          {showsStatus && banner && <View style={styles.banner}>{banner}</View>}
          {showsStatus && <View style={styles.status}>{status}</View>}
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
    </MaxFontScaleContext>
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
    gap: space.sm,
    paddingHorizontal: sizes.gutter,
    paddingTop: space.sm,
    pointerEvents: 'box-none',
  },
  filters: { alignSelf: 'stretch' },
  status: {
    position: 'absolute',
    left: sizes.gutter,
    right: 2 * sizes.target,
    bottom: space.xl,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  banner: { alignSelf: 'stretch', borderRadius: radius.control, ...shadows.card },
  recentre: { position: 'absolute', right: space.lg, bottom: space.xl },
});
