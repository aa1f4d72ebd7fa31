import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { keysOf, POSITION_TOLERANCE_DEGREES } from './identity.js';
import { storePlaces } from './store.js';

const DINERS_SOURCE = 'diners';
// About a kilometre.
const AREA_RADIUS_DEGREES = 0.01;

export const findDetails = (db, id) =>
  db.value(sql`SELECT details_of(r) FROM restaurants r WHERE id = ${id} AND in_city`);

const selectNearbyPlaces = ({ lat, lng }, degrees) => sql`
  SELECT id, area FROM ranked_places WHERE listed
    AND point(lng, lat) <@ box(point(${lng - degrees}, ${lat - degrees}), point(${lng + degrees}, ${lat + degrees}))
  ORDER BY point(lng, lat) <-> point(${lng}, ${lat})`;

/** Returns the listed place with the same name and position as `place`, if any. */
export async function findSamePlace(db, place) {
  const candidates = await db.rows(sql`
    SELECT id, name FROM (${selectNearbyPlaces(place, POSITION_TOLERANCE_DEGREES)}) nearby JOIN restaurants USING (id)`);
  return candidates.find((candidate) => keysOf(candidate).name === keysOf(place).name);
}

const findNearestArea = (db, position) =>
  db.value(
    sql`SELECT area FROM (${selectNearbyPlaces(position, AREA_RADIUS_DEGREES)}) nearby WHERE area IS NOT NULL LIMIT 1`,
  );

const pinDetails = (tx, id, changes) =>
  tx.row(sql`
    UPDATE restaurants r SET corrections = corrections || ${changes} WHERE id = ${id}
    RETURNING provider_id, details_of(r) AS details`);

/** Changes some of a place's details for good: later imports leave those as they are. */
export async function correctPlace(tx, id, changes, now) {
  const area = 'lat' in changes ? await findNearestArea(tx, changes) : undefined;
  const { providerId, details } = await pinDetails(tx, id, { ...changes, area });
  await storePlaces(tx, [{ providerId, ...details }], now);
  return id;
}

/** Adds a place that no file lists, such that a later file which does will recognise it. */
export async function addPlace(tx, details, now) {
  await tx.run(sql`SELECT pg_advisory_xact_lock(hashtext('add a place'))`);
  const known = await findSamePlace(tx, details);
  if (known) return known.id;

  const providerId = `${DINERS_SOURCE}:${randomUUID()}`;
  const area = await findNearestArea(tx, details);
  const [{ id }] = await storePlaces(tx, [{ providerId, menuKeywords: [], area, ...details }], now);
  await pinDetails(tx, id, { ...details, closed: false });

  const keys = keysOf(details);
  await tx.run(sql`
    INSERT INTO listings (provider_id, source, name_key, address_key, lat, lng)
    VALUES (${providerId}, ${DINERS_SOURCE}, ${keys.name}, ${keys.address}, ${details.lat}, ${details.lng})`);
  return id;
}
