import sql from 'sql-template-tag';

const NON_EMPTY_DETAILS = sql`(
  SELECT jsonb_object_agg(key, value) FROM jsonb_each(details) WHERE value NOT IN ('null', '[]', '"other"'))`;

/**
 * Yields, in batches, the places that `incoming` adds, updates or closes. An empty value does not overwrite a place
 * that another source also lists. Storing a place blocks its reviews until the import commits, so new places come
 * first and the most reviewed last.
 */
export async function* findChangedPlaces(tx, { source, wholeList }) {
  await tx.run(sql`
    DECLARE changes NO SCROLL CURSOR FOR
    WITH closures AS (
      SELECT provider_id FROM incoming WHERE status = 'closed' AND recognised
      UNION SELECT provider_id FROM listings WHERE ${wholeList} AND source = ${source}
      EXCEPT SELECT provider_id FROM incoming WHERE status <> 'closed' AND (recognised OR is_new)
    ), updates AS (
      SELECT provider_id, details FROM incoming WHERE status = 'open' AND NOT is_new
      UNION ALL
      SELECT provider_id, '{"closed": true}' FROM closures JOIN restaurants USING (provider_id) WHERE in_city
    )
    SELECT provider_id, merged_details AS details, CASE
      WHEN r.id IS NULL THEN 'added'
      WHEN (merged_details -> 'closed')::boolean THEN 'closed'
      ELSE 'updated' END AS outcome
    FROM updates LEFT JOIN restaurants r USING (provider_id), LATERAL (
      SELECT CASE
        WHEN r.id IS NULL THEN details
        WHEN EXISTS (SELECT FROM listings WHERE provider_id = r.provider_id AND source <> ${source})
          THEN details_of(r) || ${NON_EMPTY_DETAILS}
        ELSE details_of(r) || details END AS merged_details) merged
    WHERE r.id IS NULL OR merged_details || r.corrections <> details_of(r)
    ORDER BY r.review_count NULLS FIRST`);

  for (;;) {
    const rows = await tx.rows(sql`FETCH 2000 FROM changes`);
    if (rows.length === 0) return;
    yield rows.map(({ details, providerId, outcome }) => Object.assign(details, { providerId, outcome }));
  }
}
