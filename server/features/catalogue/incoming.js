import sql from 'sql-template-tag';
import { keysOf, POSITION_TOLERANCE_DEGREES } from './identity.js';

// An import's working table, `incoming`, holds its rows so that memory need not.

export async function createStagingTables(tx) {
  await tx.run(sql`
    CREATE TEMPORARY TABLE incoming (
      number serial, status text, provider_id text, source_id text, name_key text, address_key text,
      lat float8, lng float8, details jsonb, recognised boolean, is_new boolean
    ) ON COMMIT DROP`);
  await tx.run(sql`CREATE TEMPORARY TABLE listed_keys (key text COLLATE "C" PRIMARY KEY) ON COMMIT DROP`);
  await tx.run(sql`
    INSERT INTO listed_keys SELECT name_key FROM listings UNION SELECT source_id FROM listings WHERE source_id IS NOT NULL`);
}

function toRow(place) {
  const { status = 'open', providerId, sourceId, keys = keysOf(place) } = place;
  const { name, category, menuKeywords, address, area, lat, lng } = place;
  const details = status === 'open' ? { name, category, menuKeywords, address, area, lat, lng, closed: false } : null;
  return { status, providerId, sourceId, name: keys.name, address: keys.address, lat, lng, details };
}

/**
 * Inserts `places` into `incoming`, and returns the details of the open ones that cannot be a stored place: each of
 * SIGNS requires a listing with the same name key or source id. Such a row is dropped if it is not open.
 */
export async function stagePlaces(tx, places) {
  const rows = places.map(toRow);
  const newProviderIds = await tx.values(sql`
    WITH place AS MATERIALIZED (
      SELECT *, (SELECT true FROM restaurants WHERE provider_id = "providerId") IS TRUE AS is_stored,
        EXISTS (SELECT FROM listed_keys WHERE key = ANY (ARRAY[name, "sourceId"])) AS has_listed_key
      FROM json_to_recordset(${JSON.stringify(rows)}) AS place (
        status text, "providerId" text, "sourceId" text, name text, address text, lat float8, lng float8, details json)
    ), inserted AS (
      INSERT INTO incoming (status, provider_id, source_id, name_key, address_key, lat, lng, details, recognised, is_new)
      SELECT status, "providerId", "sourceId", name, address, lat, lng,
        CASE WHEN NOT is_new THEN details::jsonb END, is_stored, is_new
      FROM place, LATERAL (SELECT NOT (is_stored OR has_listed_key) AS is_new) novelty
      WHERE status = 'open' OR NOT is_new
      RETURNING provider_id, is_new
    )
    SELECT provider_id FROM inserted WHERE is_new`);

  const openRows = new Map(rows.filter(({ status }) => status === 'open').map((row) => [row.providerId, row]));
  return newProviderIds.map((providerId) => ({ providerId, outcome: 'added', ...openRows.get(providerId).details }));
}

const POSITIONS_MATCH = sql`abs(i.lat - l.lat) < ${POSITION_TOLERANCE_DEGREES} AND abs(i.lng - l.lng) < ${POSITION_TOLERANCE_DEGREES}`;

/** Signs that a row is a known place, the surest first. An id alone is not one: it may be only a row number. */
const SIGNS = [
  sql`i.name_key = l.name_key AND i.address_key = l.address_key`,
  sql`i.name_key = l.name_key AND ${POSITIONS_MATCH}`,
  sql`i.source_id = l.source_id AND (i.name_key = l.name_key OR i.address_key = l.address_key OR ${POSITIONS_MATCH})`,
];

/** Open rows choose first, since a place's earlier licences are listed beside its present one, as closed. */
const TURNS = [sql`i.status = 'open'`, sql`i.status <> 'open' AND (i.source_id = l.source_id) IS NOT FALSE`];

/** Gives each row that is a known place that place's `provider_id`, one row to one place. */
export async function recogniseIncoming(tx) {
  await tx.run(sql`ANALYZE incoming (status, provider_id, source_id, name_key, address_key, recognised)`);
  for (const turn of TURNS) {
    for (const sign of SIGNS) {
      await tx.run(sql`
        WITH unclaimed AS MATERIALIZED (
          SELECT * FROM listings WHERE NOT EXISTS (
            SELECT FROM incoming WHERE provider_id = listings.provider_id AND status = 'open')
        ), pairs AS (
          SELECT DISTINCT ON (i.number) i.number, l.provider_id, abs(i.lat - l.lat) + abs(i.lng - l.lng) AS gap
          FROM incoming i JOIN unclaimed l ON ${sign} WHERE ${turn} AND NOT i.recognised
          ORDER BY i.number, gap, l.provider_id
        )
        UPDATE incoming SET provider_id = best.provider_id, recognised = true
        FROM (SELECT *, row_number() OVER (PARTITION BY provider_id ORDER BY gap, number) AS rank FROM pairs) best
        WHERE incoming.number = best.number AND (rank = 1 OR status <> 'open')`);
    }
  }
}

export const recordListings = (tx, source) =>
  tx.run(sql`
    INSERT INTO listings AS known
    SELECT provider_id, ${source}::text, source_id, name_key, address_key, lat, lng FROM incoming WHERE status = 'open'
    ON CONFLICT (provider_id, source) DO UPDATE
    SET (source_id, name_key, address_key, lat, lng) =
      (excluded.source_id, excluded.name_key, excluded.address_key, excluded.lat, excluded.lng)
    WHERE known IS DISTINCT FROM excluded`);
