import sql from 'sql-template-tag';
import { INDEXERS } from './indexers.js';

const DETAILS = sql`name, category, menu_keywords, address, area, lat, lng, closed`;
const AS_DETAILS = sql`
  name text, category text, "menuKeywords" text[], address text, area text, lat float8, lng float8, closed boolean`;

/**
 * Stores one batch of new or changed places by their `providerId`, and returns the stored rows. Each stays locked
 * against new reviews until the transaction ends, so leave out those that have not changed.
 */
export async function storePlaces(tx, places, now = new Date()) {
  const batch = JSON.stringify(places.map((place) => ({ closed: false, ...place })));
  const stored = await tx.rows(sql`
    INSERT INTO restaurants AS known (provider_id, ${DETAILS}, last_synced)
    SELECT *, ${now}::timestamptz FROM json_to_recordset(${batch}) AS place ("providerId" text, ${AS_DETAILS})
    ON CONFLICT (provider_id) DO UPDATE SET
      (${DETAILS}) = (SELECT * FROM jsonb_to_record(details_of(excluded) || known.corrections) AS place (${AS_DETAILS})),
      last_synced = excluded.last_synced,
      in_city = true
    RETURNING id, provider_id, ${DETAILS}`);
  for (const index of INDEXERS) await index(tx, stored);
  return stored;
}
