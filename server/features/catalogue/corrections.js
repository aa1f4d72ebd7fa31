import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { keysOf, sameSpot } from './identity.js';
import { storePlaces } from './store.js';

const DINERS_SOURCE = 'diners';
// About a kilometre.
const AREA_REACH_DEGREES = 0.01;

export const findDetails = (db, id) =>
  db.value(sql`SELECT details_of(r) FROM restaurants r WHERE id = ${id} AND in_city`);

/** The listed place of this name on this spot, if there is one. */
export async function findSamePlace(db, place) {
  const neighbours = await db.rows(sql`
    SELECT id, name FROM restaurants WHERE listed AND ${sameSpot({ lat: sql`lat`, lng: sql`lng` }, place)}`);
  return neighbours.find((neighbour) => keysOf(neighbour).name === keysOf(place).name);
}

const findAreaAround = (db, { lat, lng }) =>
  db.value(sql`
    SELECT area FROM restaurants, LATERAL (SELECT abs(lat - ${lat}) + abs(lng - ${lng}) AS gap) apart
    WHERE listed AND area IS NOT NULL AND gap < ${AREA_REACH_DEGREES} ORDER BY gap LIMIT 1`);

const pinDetails = (tx, id, changes) =>
  tx.row(sql`
    UPDATE restaurants r SET corrections = corrections || ${changes} WHERE id = ${id}
    RETURNING provider_id, details_of(r) AS details`);

/** Changes some of a place's details for good: later imports leave those as they are. */
export async function correctPlace(tx, id, changes, now) {
  const area = 'lat' in changes ? await findAreaAround(tx, changes) : undefined;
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
  const area = await findAreaAround(tx, details);
  const [{ id }] = await storePlaces(tx, [{ providerId, menuKeywords: [], area, ...details }], now);
  await pinDetails(tx, id, { ...details, closed: false });

  const keys = keysOf(details);
  await tx.run(sql`
    INSERT INTO listings (provider_id, source, name_key, address_key, lat, lng)
    VALUES (${providerId}, ${DINERS_SOURCE}, ${keys.name}, ${keys.address}, ${details.lat}, ${details.lng})`);
  return id;
}
