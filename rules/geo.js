export const EARTH_RADIUS_METRES = 6_371_008.8;
export const RADIUS_KM = { min: 0.5, max: 5 };

const radians = (degrees) => (degrees * Math.PI) / 180;

export function distanceMetres(from, to) {
  const halfChordSquared =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(halfChordSquared));
}

export function isWithin({ west, south, east, north }, { lat, lng }) {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
