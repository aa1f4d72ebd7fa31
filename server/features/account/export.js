import { jpegDataUrl } from '../../http/dataUrl.js';
import { EXPORT_SECTIONS } from './exportSections.js';
import { findOwnRows, findPhotoImage, findPlaceNames } from './queries.js';

const formatJson = (value) => JSON.stringify(value, null, 2);

async function findRecords(db, userId) {
  const sections = {};
  for (const [name, section] of Object.entries(EXPORT_SECTIONS)) {
    sections[name] = await findOwnRows(db, section, userId);
  }
  const placeIds = Object.values(sections).flatMap((rows) => rows.flatMap((row) => row.restaurantId ?? []));

  return {
    ...sections,
    account: sections.account[0],
    tasteProfile: sections.tasteProfile[0] ?? null,
    restaurants: await findPlaceNames(db, placeIds),
  };
}

/** Yields the JSON text of a user's export in chunks, so that only one photo is in memory at a time. */
export async function* generateExport(db, userId, now) {
  const { photos, ...records } = await findRecords(db, userId);
  const unclosedObject = formatJson({ exportedAt: now, ...records }).replace(/\n}$/, '');

  yield `${unclosedObject},\n  "photos": [`;
  for (const [index, photo] of photos.entries()) {
    // Undefined if the photo was deleted during the download.
    const jpeg = await findPhotoImage(db, photo.id);
    if (index > 0) yield ',';
    yield formatJson({ ...photo, image: jpeg && jpegDataUrl(jpeg) });
  }
  yield ']\n}\n';
}
