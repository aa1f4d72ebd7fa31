import { EARTH_RADIUS_METRES } from '@kinbite/rules/geo';
import sql, { join } from 'sql-template-tag';

// Every condition here is on `r`, which may be `ranked_places` or `restaurants`.

const RADIANS = Math.PI / 180;

const arcOf = (radiusKm) => (1000 * radiusKm) / EARTH_RADIUS_METRES;

function inBox({ lat, lng, radiusKm }) {
  const up = arcOf(radiusKm) / RADIANS;
  const across = up / Math.cos(Math.min(90, Math.abs(lat) + up) * RADIANS);
  return sql`point(r.lng, r.lat) <@ ${[lng - across, lat - up, lng + across, lat + up].join()}::box`;
}

// Written with cosines, since PostgreSQL refuses to square a sine so small that the result would be zero.
const inCircle = ({ lat, lng, radiusKm }) => sql`
  cos(radians(r.lat - ${lat})) - ${Math.cos(lat * RADIANS)} * cos(radians(r.lat)) * (1 - cos(radians(r.lng - ${lng})))
    >= ${Math.cos(arcOf(radiusKm))}`;

const allOf = (conditions) => join([sql`true`, ...conditions.filter(Boolean)], ' AND ');

/** The filters that an index can serve, and that may leave only a few places. Undefined when none is set. */
export function narrowing(viewer, { circle, area, saved, company }) {
  const conditions = [
    circle && inBox(circle),
    area && sql`r.area = ${area}`,
    company === 'together' && sql`r.better_with_company`,
    saved && sql`r.id IN (SELECT restaurant_id FROM saved_places WHERE user_id = ${viewer.id})`,
  ];
  return conditions.some(Boolean) ? allOf(conditions) : undefined;
}

export function passes(viewer, filters) {
  const { circle, category, company, notBeen, hideWouldNotReturn, shown } = filters;
  return allOf([
    narrowing(viewer, filters),
    category && sql`r.category = ${category}`,
    company === 'alone' && sql`NOT r.better_with_company`,
    circle && inCircle(circle),
    shown && sql`r.number NOT IN (SELECT unnest(${shown}::int[]))`,
    notBeen && sql`r.id NOT IN (SELECT restaurant_id FROM visits WHERE user_id = ${viewer.id})`,
    hideWouldNotReturn &&
      sql`r.id NOT IN (SELECT restaurant_id FROM last_reviews WHERE user_id = ${viewer.id} AND NOT revisit)`,
  ]);
}
