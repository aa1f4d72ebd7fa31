import sql from 'sql-template-tag';
import { INDEXERS } from './indexers.js';

/** Stores one batch of places, and returns the stored rows. */
export async function storePlaces(tx, places) {
  const stored = await tx.rows(sql`
    INSERT INTO restaurants (provider_id, name, category, menu_keywords, address, area, lat, lng)
    SELECT * FROM json_to_recordset(${JSON.stringify(places)}) AS place (
      "providerId" text, name text, category text, "menuKeywords" text[], address text, area text, lat float8, lng float8)
    RETURNING id, provider_id, name, category, menu_keywords, address, area, lat, lng`);
  for (const index of INDEXERS) await index(tx, stored);
  return stored;
}
