import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import bundledMap from '../../assets/map/index.js';
import { colors, mapColors } from '../../theme.js';
import { findTappedPlace, layOutMarkers } from '../../utils/map/markers.js';
import { createOverlay } from '../../utils/map/overlay.js';
import { createStreetStyle } from '../../utils/map/streetStyle.js';
import { useParts } from '../../utils/parts.js';
import Button from '../Button.js';

const NO_PLACES = [];

/** The bundled map with a marker for each of `places`. `camera` comes from useMapCamera. The parent adds a MapCredit. */
export default function StreetMap({ camera, ...props }) {
  const { t } = useTranslation();
  const { loadMap } = useParts();
  const renderer = useQuery({
    queryKey: ['bundled-map'],
    queryFn: loadMap,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: Infinity,
  });

  return (
    <View onLayout={camera.onLayout} style={styles.container}>
      {renderer.isFetching && <ActivityIndicator accessibilityLabel={t('common:loading')} color={colors.navy} />}
      {renderer.isError && (
        <Button variant="plain" icon="refresh" label={t('map:reload')} onPress={() => renderer.refetch()} />
      )}
      {renderer.data && camera.view && <LoadedMap renderer={renderer.data} camera={camera} {...props} />}
    </View>
  );
}

function LoadedMap({
  renderer: { MapCanvas, tilesUrl, glyphsBaseUrl },
  camera,
  label,
  bounds = bundledMap.city.bounds,
  places = NO_PLACES,
  selectedId,
  circle,
  position,
  interactive = true,
  onSelect,
}) {
  const { zoom } = camera.view;
  const mapStyle = useMemo(
    () => createStreetStyle({ tilesUrl, glyphsBaseUrl, bounds: bundledMap.city.bounds }),
    [tilesUrl, glyphsBaseUrl],
  );
  const markers = useMemo(() => layOutMarkers(places, { zoom, selectedId }), [places, zoom, selectedId]);
  const overlay = useMemo(
    () => createOverlay({ markers, circle, position, bundledCharacters: bundledMap.letters }),
    [markers, circle, position],
  );

  return (
    <MapCanvas
      label={label}
      mapStyle={mapStyle}
      overlay={overlay}
      target={camera.target}
      bounds={bounds}
      interactive={interactive}
      onPress={(tapPosition) => onSelect?.(findTappedPlace(tapPosition, markers, zoom))}
      onMoveEnd={camera.onMoveEnd}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', backgroundColor: mapColors.land },
});
