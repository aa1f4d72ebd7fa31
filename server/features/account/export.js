import { jpegDataUrl } from '../../http/dataUrl.js';
import { EXPORT_SECTIONS } from './exportSections.js';
import { findOwnRows, findPlaceNames } from './queries.js';

export async function exportAccount(db, userId, now) {
  const sections = {};
  for (const [name, section] of Object.entries(EXPORT_SECTIONS))
    sections[name] = await findOwnRows(db, section, userId);
  const placeIds = Object.values(sections).flatMap((rows) => rows.flatMap((row) => row.restaurantId ?? []));

  return {
    exportedAt: now,
    ...sections,
    account: sections.account[0],
    tasteProfile: sections.tasteProfile[0] ?? null,
    photos: sections.photos.map((photo) => ({ ...photo, thumbnail: jpegDataUrl(photo.thumbnail) })),
    restaurants: await findPlaceNames(db, placeIds),
  };
}
