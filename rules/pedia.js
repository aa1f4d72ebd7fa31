import CRC32 from 'crc-32';

/** The largest page of visits. The app downloads the whole Pedia in pages of this size. */
export const PEDIA_PAGE_SIZE = 500;

/** Covers every field that the Pedia displays: each change to a review's content sets `editedAt`. */
function hashVisit({ id, visitedOn, restaurant: { name, category, area }, review }) {
  return CRC32.str(JSON.stringify([id, visitedOn, name, category, area, review?.id, review?.editedAt, review?.status]));
}

/** The checksum of `visits` in any order. The app's copy is current when its checksum equals the server's. */
export const computePediaChecksum = (visits) => String(visits.reduce((sum, visit) => sum + hashVisit(visit), 0));
