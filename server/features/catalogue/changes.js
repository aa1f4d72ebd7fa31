import sql from 'sql-template-tag';

/**
 * Yields, in batches, the places that `incoming` adds, changes or closes. Storing a known place holds up its reviews
 * until the import commits, so new places come first and the most reviewed last.
 */
export async function* changedPlaces(tx, { source, wholeList }) {
  await tx.run(sql`
    DECLARE changes NO SCROLL CURSOR FOR
    WITH gone AS (
      SELECT provider_id FROM incoming WHERE status = 'closed' AND recognised
      UNION SELECT provider_id FROM listings WHERE ${wholeList} AND source = ${source}
      EXCEPT SELECT provider_id FROM incoming WHERE status <> 'closed' AND recognised
    ), wanted AS (
      SELECT provider_id, details FROM incoming WHERE status = 'open'
      UNION ALL
      SELECT provider_id, details_of(r) || '{"closed": true}' FROM gone JOIN restaurants r USING (provider_id)
      WHERE r.in_city
    )
    SELECT provider_id, details, CASE
      WHEN r.id IS NULL THEN 'added' WHEN (details -> 'closed')::boolean THEN 'closed' ELSE 'updated' END AS outcome
    FROM wanted LEFT JOIN restaurants r USING (provider_id)
    WHERE r.id IS NULL OR details || r.corrections <> details_of(r)
    ORDER BY r.review_count NULLS FIRST`);

  for (;;) {
    const rows = await tx.rows(sql`FETCH 2000 FROM changes`);
    if (rows.length === 0) return;
    yield rows.map(({ details, providerId, outcome }) => Object.assign(details, { providerId, outcome }));
  }
}
