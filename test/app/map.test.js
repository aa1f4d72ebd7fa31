import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { colors, sizes } from '@kinbite/app/theme.js';
import {
  createCircle,
  fitView,
  getPixelDistance,
  panAboveInset,
  toPixel,
  ZOOM,
} from '@kinbite/app/utils/map/geometry.js';
import { findTappedPlace, layOutMarkers } from '@kinbite/app/utils/map/markers.js';
import { createOverlay } from '@kinbite/app/utils/map/overlay.js';
import { OVERLAY_LAYERS } from '@kinbite/app/utils/map/overlayLayers.js';
import { createStreetStyle } from '@kinbite/app/utils/map/streetStyle.js';
import { DRAWN_LAYERS } from '@kinbite/city/map/drawnLayers.js';
import { distanceMetres } from '@kinbite/rules/geo';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import fc from 'fast-check';
import { seeded } from '../support/seed.js';

// At this latitude and zoom 15, one metre is about half a pixel.
const ORIGIN = { lat: 37.5665, lng: 126.978 };
const METRES_PER_DEGREE = 111_195;

const offsetNorth = (metres) => ({ ...ORIGIN, lat: ORIGIN.lat + metres / METRES_PER_DEGREE });
const createPlace = (id, match, metresNorth = 0) => ({ id, name: id, match, ...offsetNorth(metresNorth) });
const getPinIds = (markers) => markers.filter(({ kind }) => kind === 'pin').map(({ place }) => place.id);

describe('layOutMarkers', () => {
  const overlappingPlaces = [createPlace('fair', 60, 30), createPlace('best', 90)];

  test('makes a place a dot only where it overlaps a pin with an equal or better match', () => {
    const offsetDegrees = fc.integer({ min: -300, max: 300 }).map((steps) => steps / 1e5);
    const placeFields = fc.record({
      match: fc.integer({ min: 0, max: 100 }),
      lat: offsetDegrees.map((offset) => ORIGIN.lat + offset),
      lng: offsetDegrees.map((offset) => ORIGIN.lng + offset),
      id: fc.uuid(),
    });

    const property = fc.property(
      fc.array(placeFields, { maxLength: 60, size: 'max' }),
      fc.integer({ min: 11, max: 18 }),
      (places, zoom) => {
        const markers = layOutMarkers(places, { zoom });
        const pins = markers.filter(({ kind }) => kind === 'pin');
        assert.equal(markers.length, places.length);

        for (const marker of markers) {
          const overlappingPins = pins.filter(
            (pin) => pin !== marker && getPixelDistance(marker.pixel, pin.pixel) < sizes.target,
          );
          if (marker.kind === 'pin') assert.deepEqual(overlappingPins, []);
          else assert.ok(overlappingPins.some((pin) => pin.place.match >= marker.place.match));
        }
      },
    );
    fc.assert(property, seeded());
  });

  test('turns a dot into a pin at a higher zoom', () => {
    assert.deepEqual(getPinIds(layOutMarkers(overlappingPlaces, { zoom: 15 })), ['best']);
    assert.deepEqual(getPinIds(layOutMarkers(overlappingPlaces, { zoom: 17 })), ['best', 'fair']);
  });

  test('gives the selected place priority over a better match', () => {
    assert.deepEqual(getPinIds(layOutMarkers(overlappingPlaces, { zoom: 15, selectedId: 'fair' })), ['fair']);
  });
});

describe('findTappedPlace', () => {
  const places = [createPlace('pin', 90), createPlace('covered dot', 50, 20), createPlace('visible dot', 50, 70)];
  const markers = layOutMarkers(places, { zoom: 15 });

  test('prefers a pin to a nearer dot under it', () => {
    assert.equal(findTappedPlace(offsetNorth(20), markers, 15).id, 'pin');
  });

  test('returns a dot when no pin is within the hit radius', () => {
    assert.equal(findTappedPlace(offsetNorth(75), markers, 15).id, 'visible dot');
  });

  test('returns undefined when no marker is within the hit radius', () => {
    assert.equal(findTappedPlace(offsetNorth(200), markers, 15), undefined);
  });

  test('cycles through places that share a position', () => {
    const colocatedPlaces = [createPlace('a', 50), createPlace('b', 90), createPlace('c', 70)];
    const getNextId = (selectedId) =>
      findTappedPlace(ORIGIN, layOutMarkers(colocatedPlaces, { zoom: 18, selectedId }), 18).id;
    assert.deepEqual(['a', 'b', 'c'].map(getNextId), ['b', 'c', 'a']);
  });
});

describe('createOverlay', () => {
  function getPinProperties(place) {
    const markers = layOutMarkers([place], { zoom: 15 });
    return createOverlay({ markers, bundledCharacters: 'abr' }).features[0].properties;
  }

  for (const [match, colorName] of [
    [75, 'mint'],
    [74, 'yellow'],
    [55, 'yellow'],
    [54, 'grey'],
  ]) {
    test(`gives a ${match}% match a ${colorName} pin with its number`, () => {
      const { color, number } = getPinProperties(createPlace('bar', match));
      assert.deepEqual({ color, number }, { color: colors[colorName], number: String(match) });
    });
  }

  test('labels a pin with an NFD Hangul name in NFC', () => {
    assert.equal(getPinProperties(createPlace('국밥bar'.normalize('NFD'), 50)).label, '국밥bar');
  });

  test('omits a label that has no bundled glyphs', () => {
    assert.equal(getPinProperties(createPlace('ส้มตำ', 50)).label, '');
  });

  test('truncates a long label to 28 characters', () => {
    assert.equal(getPinProperties(createPlace('a'.repeat(29), 50)).label, `${'a'.repeat(27)}…`);
  });
});

describe('geometry', () => {
  const circle = createCircle(ORIGIN, 5);
  const view = { centre: ORIGIN, zoom: 15 };
  const viewport = { height: 500, bottomInset: 200 };

  test('createCircle puts every vertex at the radius', () => {
    for (const vertex of circle) assert.ok(Math.abs(distanceMetres(ORIGIN, vertex) - 5000) < 5);
  });

  test('fitView scales a circle to the narrower side of the viewport, less padding', () => {
    const { centre, zoom } = fitView(circle, { width: 320, height: 500 });
    for (const vertex of circle) {
      assert.equal(Math.round(getPixelDistance(toPixel(vertex, zoom), toPixel(centre, zoom))), 136);
    }
  });

  test('fitView shows a single point at street zoom', () => {
    assert.equal(fitView([ORIGIN], { width: 320, height: 500 }).zoom, ZOOM.street);
  });

  test('panAboveInset returns null for a point above the inset', () => {
    assert.equal(panAboveInset(offsetNorth(-50), view, viewport), null);
  });

  test('panAboveInset moves a covered point to the top edge of the inset', () => {
    const point = offsetNorth(-400);
    const { centre } = panAboveInset(point, view, viewport);
    assert.equal(Math.round(toPixel(point, 15).y - toPixel(centre, 15).y), 50);
  });
});

describe('createStreetStyle', () => {
  const bounds = { west: 126, south: 37, east: 127, north: 38 };
  const style = createStreetStyle({ tilesUrl: 'file:///tiles.pmtiles', glyphsBaseUrl: 'file:///glyphs/', bounds });

  test('conforms to the MapLibre style specification, with the overlay', () => {
    const sources = { ...style.sources, overlay: { type: 'geojson', data: createOverlay({ markers: [] }) } };
    const layers = [...style.layers, ...OVERLAY_LAYERS.map((layer) => ({ ...layer, source: 'overlay' }))];
    assert.deepEqual(validateStyleMin({ ...style, sources, layers }), []);
  });

  test('uses exactly the source layers that the city tool keeps', () => {
    const sourceLayers = style.layers.flatMap((layer) => layer['source-layer'] ?? []);
    assert.deepEqual(new Set(sourceLayers), new Set(Object.keys(DRAWN_LAYERS)));
  });
});
