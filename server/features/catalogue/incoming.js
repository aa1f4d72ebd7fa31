import sql from 'sql-template-tag';
import { keysOf, POSITION_TOLERANCE_DEGREES } from './identity.js';

// An import's working table, `incoming`, holds its rows so that memory need not.

export const openIncoming = (tx) =>
  tx.run(sql`
    CREATE TEMPORARY TABLE incoming (
      number serial, status text, provider_id text, source_id text, name_key text, address_key text,
      lat float8, lng float8, details jsonb, recognised boolean
    ) ON COMMIT DROP`);

function toRow(place) {
  const { status = 'open', providerId, sourceId, keys = keysOf(place) } = place;
  const { name, category, menuKeywords, address, area, lat, lng } = place;
  const details = status === 'open' ? { name, category, menuKeywords, address, area, lat, lng, closed: false } : null;
  return { status, providerId, sourceId, name: keys.name, address: keys.address, lat, lng, details };
}

export const addIncoming = (tx, places) =>
  tx.run(sql`
    INSERT INTO incoming (status, provider_id, source_id, name_key, address_key, lat, lng, details, recognised)
    SELECT *, (SELECT true FROM restaurants WHERE provider_id = "providerId") IS TRUE
    FROM jsonb_to_recordset(${JSON.stringify(places.map(toRow))}) AS place (
      status text, "providerId" text, "sourceId" text, name text, address text, lat float8, lng float8, details jsonb)`);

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
