import { Camera, GeoJSONSource, Layer, Map as NativeMap } from '@maplibre/maplibre-react-native';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { fromLngLat, toLngLat, ZOOM } from '../utils/map/geometry.js';
import { OVERLAY_LAYERS } from '../utils/map/overlayLayers.js';

const ANIMATION_DURATION_MS = 500;

const toCameraOptions = ({ centre, zoom }) => ({ center: toLngLat(centre), zoom });

/**
 * Renders `mapStyle` under the GeoJSON `overlay`, and animates to each new `target` view. The centre stays within
 * `bounds`. Calls `onPress({ lat, lng })` and `onMoveEnd({ centre, zoom })`.
 */
export default function MapCanvas({ label, mapStyle, overlay, target, bounds, interactive, onPress, onMoveEnd }) {
  const cameraRef = useRef(null);
  const [isStyleLoaded, setStyleLoaded] = useState(false);
  const duration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;

  useEffect(() => {
    // The native camera ignores easeTo until it is attached to the map, and iOS reads initialViewState only once.
    if (isStyleLoaded) cameraRef.current.easeTo({ ...toCameraOptions(target), duration });
  }, [isStyleLoaded, target, duration]);

  function handleRegionChange({ nativeEvent: { center, zoom } }) {
    // An earlier event can describe the default camera instead of `target`.
    if (isStyleLoaded) onMoveEnd({ centre: fromLngLat(center), zoom });
  }

  return (
    <NativeMap
      accessibilityLabel={label}
      mapStyle={mapStyle}
      // A SurfaceView ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={interactive}
      touchZoom={interactive}
      doubleTapZoom={interactive}
      doubleTapHoldZoom={interactive}
      onDidFinishLoadingStyle={() => setStyleLoaded(true)}
      onPress={({ nativeEvent }) => onPress(fromLngLat(nativeEvent.lngLat))}
      onRegionDidChange={handleRegionChange}
    >
      <Camera
        ref={cameraRef}
        initialViewState={toCameraOptions(target)}
        minZoom={ZOOM.min}
        maxZoom={ZOOM.max}
        maxBounds={[bounds.west, bounds.south, bounds.east, bounds.north]}
      />
      <GeoJSONSource id="overlay" data={overlay} tolerance={0}>
        {OVERLAY_LAYERS.map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
    </NativeMap>
  );
}
