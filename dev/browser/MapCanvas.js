import { ZOOM } from '@kinbite/app/utils/map/geometry.js';
import { OVERLAY_LAYERS } from '@kinbite/app/utils/map/overlayLayers.js';
import { MAP_FONTS } from '@kinbite/rules/mapLetters';
import { addProtocol, LngLat, Map as WebMap } from 'maplibre-gl';
import { FileSource, PMTiles, Protocol } from 'pmtiles';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import './MapCanvas.css';

const GLYPHS_BASE_URL = 'glyphs://';
const EMPTY_GEOJSON = { type: 'FeatureCollection', features: [] };

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/** Registers MapLibre protocols that serve `tilesFile` and `glyphFiles` from memory, and returns their URLs. */
export function registerProtocols(tilesFile, glyphFiles) {
  const pmtilesProtocol = new Protocol();
  pmtilesProtocol.add(new PMTiles(new FileSource(tilesFile)));
  addProtocol('pmtiles', pmtilesProtocol.tile);
  addProtocol('glyphs', async ({ url }) => ({
    data: await glyphFiles.find(({ name }) => url === GLYPHS_BASE_URL + name).arrayBuffer(),
  }));
  return { tilesUrl: tilesFile.name, glyphsBaseUrl: GLYPHS_BASE_URL };
}

/** Becomes true when the element first enters the viewport. */
function useHasAppeared(elementRef) {
  const [hasAppeared, setAppeared] = useState(false);

  useEffect(() => {
    const observer = new IntersectionObserver((entries) => {
      if (entries.some((entry) => entry.isIntersecting)) setAppeared(true);
    });
    observer.observe(elementRef.current);
    return () => observer.disconnect();
  }, [elementRef]);

  return hasAppeared;
}

export default function MapCanvas({ label, mapStyle, overlay, target, bounds, interactive, onPress, onMoveEnd }) {
  const containerRef = useRef(null);
  const hasAppeared = useHasAppeared(containerRef);
  const [map, setMap] = useState(null);
  const [isRendering, setRendering] = useState(true);

  const handleClick = useEffectEvent(({ lat, lng }) => onPress({ lat, lng }));
  const handleMoveEnd = useEffectEvent(({ lat, lng }, zoom) => onMoveEnd({ centre: { lat, lng }, zoom }));
  const constrainCamera = useEffectEvent(({ lat, lng }, zoom) => ({
    center: new LngLat(clamp(lng, bounds.west, bounds.east), clamp(lat, bounds.south, bounds.north)),
    zoom: clamp(zoom, ZOOM.min, ZOOM.max),
  }));
  const getInitialOptions = useEffectEvent(() => ({
    center: target.centre,
    zoom: target.zoom,
    interactive,
    locale: { 'Map.Title': label },
  }));

  useEffect(() => {
    // A WebGL context is costly and a page gets few, so a map that is never scrolled into view creates none.
    if (!hasAppeared) return;
    const instance = new WebMap({
      ...getInitialOptions(),
      container: containerRef.current,
      style: mapStyle,
      localIdeographFontFamily: MAP_FONTS.regular,
      attributionControl: false,
      dragRotate: false,
      maxPitch: 0,
      transformConstrain: (centre, zoom) => constrainCamera(centre, zoom),
    });
    instance.touchZoomRotate.disableRotation();
    instance.keyboard.disableRotation();
    instance.on('click', (event) => handleClick(event.lngLat));
    instance.on('moveend', () => handleMoveEnd(instance.getCenter(), instance.getZoom()));
    instance.on('render', () => setRendering(true));
    instance.on('idle', () => setRendering(false));
    instance.once('style.load', () => {
      instance.addSource('overlay', { type: 'geojson', tolerance: 0, data: EMPTY_GEOJSON });
      for (const { beforeId, ...layer } of OVERLAY_LAYERS) instance.addLayer({ ...layer, source: 'overlay' }, beforeId);
      setMap(instance);
    });
    return () => {
      setMap(null);
      instance.remove();
    };
  }, [mapStyle, hasAppeared]);

  useEffect(() => {
    map?.getSource('overlay')?.setData(overlay);
  }, [map, overlay]);

  useEffect(() => {
    map?.easeTo({ center: target.centre, zoom: target.zoom, animate: interactive });
  }, [map, target, interactive]);

  return <div ref={containerRef} className="map-canvas" data-testid="map-canvas" aria-busy={isRendering} />;
}
