import sql from 'sql-template-tag';

/** What `toPlaceCard` needs of `restaurants r`. */
export const cardColumns = (viewer) => sql`
  r.id, r.name, r.category, r.address, r.area, r.lat, r.lng, NOT r.listed AS closed,
  r.better_with_company AS "betterWithCompany", r.menu_keywords AS "menuKeywords",
  r.sweet_salty AS "sweetSalty", r.spicy_salty AS "spicySalty", r.moist,
  r.review_count AS "reviewCount", r.score_sum AS "scoreSum", r.revisit_count AS "revisitCount",
  (SELECT photo_urls[1] FROM reviews
   WHERE r.detailed_count > 0 AND restaurant_id = r.id AND visible AND photo_urls <> '{}'
     AND user_id <> ALL (ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = ${viewer.id}))
   ORDER BY like_count DESC, created_at DESC LIMIT 1) AS "photoUrl",
  EXISTS (SELECT FROM saved_places WHERE user_id = ${viewer.id} AND restaurant_id = r.id) AS saved`;

/** The viewer's match % for `restaurants r`. */
export const matchColumn = ({ profile, weights }) => sql`
  match_percent(
    abs(r.sweet_salty - ${profile.sweetSalty}) + abs(r.spicy_salty - ${profile.spicySalty})
      + abs(r.moist - ${profile.moist}),
    (${weights}::jsonb -> r.category)::int)`;

/** Returns the rows as one JSON value, because JSON.parse is faster than the driver's per-column parsing. */
export const findCardRows = (db, viewer, ids) =>
  db.value(sql`
    SELECT coalesce(json_agg(card), '[]') FROM (
      SELECT ${cardColumns(viewer)}
      FROM unnest(${ids}::uuid[]) WITH ORDINALITY AS requested (id, position) JOIN restaurants r USING (id)
      ORDER BY position) card`);

export const findDetailRow = (db, viewer, id) =>
  db.row(sql`
    SELECT ${cardColumns(viewer)}, r.provider_id, r.last_synced, r.detailed_count
    FROM restaurants r WHERE r.id = ${id} AND r.in_city`);

export const findPlace = (db, id) =>
  db.row(sql`SELECT id, name, category, listed FROM restaurants WHERE id = ${id} AND in_city`);

export const countActivity = (db, userId, since) =>
  db.value(sql`
    SELECT coalesce(json_object_agg(boosted_category, events), '{}') FROM (
      SELECT boosted_category, count(*) AS events FROM activity_events
      WHERE user_id = ${userId} AND at > ${since} AND boosted_category IS NOT NULL
      GROUP BY boosted_category) recent`);
