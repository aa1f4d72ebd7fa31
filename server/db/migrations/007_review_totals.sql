-- Running totals of each place's visible reviews. They are whole numbers, so they never drift.
ALTER TABLE restaurants
  ADD review_count integer NOT NULL DEFAULT 0,
  ADD detailed_count integer NOT NULL DEFAULT 0,
  ADD revisit_count integer NOT NULL DEFAULT 0,
  ADD alone_count integer NOT NULL DEFAULT 0,
  ADD together_count integer NOT NULL DEFAULT 0,
  ADD score_sum integer NOT NULL DEFAULT 0,
  ADD sweet_salty_sum integer NOT NULL DEFAULT 0,
  ADD spicy_salty_sum integer NOT NULL DEFAULT 0,
  ADD moist_sum integer NOT NULL DEFAULT 0;

ALTER TABLE restaurants
  ADD sweet_salty float8 GENERATED ALWAYS AS (sweet_salty_sum::float8 / nullif(detailed_count, 0)) STORED,
  ADD spicy_salty float8 GENERATED ALWAYS AS (spicy_salty_sum::float8 / nullif(detailed_count, 0)) STORED,
  ADD moist float8 GENERATED ALWAYS AS (moist_sum::float8 / nullif(detailed_count, 0)) STORED,
  ADD better_with_company boolean GENERATED ALWAYS AS (together_count > alone_count) STORED;

-- Runs `template` after each INSERT, UPDATE and DELETE statement on `source_table`. Its %s becomes a query for the
-- statement's visible rows: the old ones with `sign` -1, the new ones with `sign` 1. The transition tables differ by
-- operation, so each operation gets its own function, whose static SQL is planned once per connection.
CREATE PROCEDURE create_change_triggers(source_table regclass, name_prefix text, template text) LANGUAGE plpgsql AS $$
DECLARE
  operation text;
  changes_query text;
  function_name text;
BEGIN
  FOREACH operation IN ARRAY ARRAY['insert', 'update', 'delete'] LOOP
    function_name := name_prefix || '_on_' || operation;
    changes_query := concat_ws(' UNION ALL ',
      CASE WHEN operation <> 'insert' THEN 'SELECT -1 AS sign, * FROM old_rows WHERE visible' END,
      CASE WHEN operation <> 'delete' THEN 'SELECT 1 AS sign, * FROM new_rows WHERE visible' END);
    EXECUTE format('CREATE FUNCTION %I() RETURNS trigger LANGUAGE plpgsql AS %L',
      function_name, 'BEGIN ' || format(template, changes_query) || '; RETURN NULL; END');
    EXECUTE format('CREATE TRIGGER %1$I AFTER %2$s ON %3$s REFERENCING %4$s %5$s EXECUTE FUNCTION %1$I()',
      function_name, operation, source_table,
      CASE WHEN operation <> 'insert' THEN 'OLD TABLE old_rows' END,
      CASE WHEN operation <> 'delete' THEN 'NEW TABLE new_rows' END);
  END LOOP;
END $$;

-- Places are locked in the order of their ids, so two statements that touch many cannot deadlock.
CALL create_change_triggers('reviews', 'update_place_totals', $sql$
  WITH by_place AS (
    SELECT restaurant_id AS id,
           sum(sign) AS reviews,
           sum(sign * (kind = 'detailed')::int) AS detailed,
           sum(sign * revisit::int) AS revisits,
           sum(sign * (company IS NOT DISTINCT FROM 'alone')::int) AS alone,
           sum(sign * (company IS NOT DISTINCT FROM 'together')::int) AS together,
           sum(sign * taste_score) AS score,
           sum(sign * coalesce(sweet_salty, 0)) AS sweet_salty,
           sum(sign * coalesce(spicy_salty, 0)) AS spicy_salty,
           sum(sign * coalesce(moist, 0)) AS moist
    FROM (%s) changes GROUP BY restaurant_id
  ), change AS (
    SELECT c.* FROM by_place c JOIN restaurants r USING (id)
    WHERE (reviews, detailed, revisits, alone, together, score, c.sweet_salty, c.spicy_salty, c.moist)
       <> (0, 0, 0, 0, 0, 0, 0, 0, 0)
    ORDER BY id FOR NO KEY UPDATE OF r
  )
  UPDATE restaurants r SET
    review_count = review_count + change.reviews,
    detailed_count = detailed_count + change.detailed,
    revisit_count = revisit_count + change.revisits,
    alone_count = alone_count + change.alone,
    together_count = together_count + change.together,
    score_sum = score_sum + change.score,
    sweet_salty_sum = sweet_salty_sum + change.sweet_salty,
    spicy_salty_sum = spicy_salty_sum + change.spicy_salty,
    moist_sum = moist_sum + change.moist
  FROM change WHERE r.id = change.id
$sql$);
