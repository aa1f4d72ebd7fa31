import { EARTH_RADIUS_METRES } from '@kinbite/rules/geo';
import sql, { join } from 'sql-template-tag';

// Every condition refers to the alias `r`, which is either `ranked_places` or `restaurants`.

const RADIANS_PER_DEGREE = Math.PI / 180;

const getAngularRadius = (radiusKm) => (1000 * radiusKm) / EARTH_RADIUS_METRES;

export function getBoundingBox({ lat, lng, radiusKm }) {
  const latSpan = getAngularRadius(radiusKm) / RADIANS_PER_DEGREE;
  const lngSpan = latSpan / Math.cos(Math.min(90, Math.abs(lat) + latSpan) * RADIANS_PER_DEGREE);
  return {
    west: Math.max(-180, lng - lngSpan),
    south: lat - latSpan,
    east: Math.min(180, lng + lngSpan),
    north: lat + latSpan,
  };
}

function buildBoxCondition(circle) {
  const { west, south, east, north } = getBoundingBox(circle);
  return sql`point(r.lng, r.lat) <@ ${[west, south, east, north].join()}::box`;
}

// The haversine formula in its cosine form: PostgreSQL raises an underflow error when it squares a tiny sine.
const buildCircleCondition = ({ lat, lng, radiusKm }) => sql`
  cos(radians(r.lat - ${lat}))
    - ${Math.cos(lat * RADIANS_PER_DEGREE)} * cos(radians(r.lat)) * (1 - cos(radians(r.lng - ${lng})))
    >= ${Math.cos(getAngularRadius(radiusKm))}`;

const joinConditions = (conditions) => join([sql`true`, ...conditions.filter(Boolean)], ' AND ');

/** The condition for the filters that have an index of their own, or undefined if none of them is set. */
export function buildIndexedFilter(viewer, { circle, area, saved, company }) {
  const conditions = [
    circle && buildBoxCondition(circle),
    area && sql`r.area = ${area}`,
    company === 'together' && sql`r.better_with_company`,
    saved && sql`r.id IN (SELECT restaurant_id FROM saved_places WHERE user_id = ${viewer.id})`,
  ];
  return conditions.some(Boolean) ? joinConditions(conditions) : undefined;
}

export function buildFilter(viewer, filters) {
  const { circle, category, company, notBeen, hideWouldNotReturn, shownNumbers } = filters;
  return joinConditions([
    buildIndexedFilter(viewer, filters),
    category && sql`r.category = ${category}`,
    company === 'alone' && sql`NOT r.better_with_company`,
    circle && buildCircleCondition(circle),
    shownNumbers && sql`r.number NOT IN (SELECT unnest(${shownNumbers}::int[]))`,
    notBeen && sql`r.id NOT IN (SELECT restaurant_id FROM visits WHERE user_id = ${viewer.id})`,
    hideWouldNotReturn &&
      sql`r.id NOT IN (SELECT restaurant_id FROM last_reviews WHERE user_id = ${viewer.id} AND NOT revisit)`,
  ]);
}
