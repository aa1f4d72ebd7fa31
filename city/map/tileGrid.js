// The map never zooms out past a whole city, and OpenMapTiles archives end at 14: closer views enlarge that level.
export const ZOOMS = { min: 9, max: 14 };

const column = (lng, z) => Math.floor(((lng + 180) / 360) * 2 ** z);
const row = (lat, z) => Math.floor(((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** z);

/** The address of every tile that shows a part of `bounds`. */
export function* tilesCovering({ west, south, east, north }) {
  for (let z = ZOOMS.min; z <= ZOOMS.max; z++) {
    for (let x = column(west, z); x <= column(east, z); x++) {
      for (let y = row(north, z); y <= row(south, z); y++) yield { z, x, y };
    }
  }
}
