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

CREATE FUNCTION count_review(review reviews, sign integer) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  UPDATE restaurants SET
    review_count = review_count + sign,
    detailed_count = detailed_count + sign * (review.kind = 'detailed')::int,
    revisit_count = revisit_count + sign * review.revisit::int,
    alone_count = alone_count + sign * (review.company IS NOT DISTINCT FROM 'alone')::int,
    together_count = together_count + sign * (review.company IS NOT DISTINCT FROM 'together')::int,
    score_sum = score_sum + sign * review.taste_score,
    sweet_salty_sum = sweet_salty_sum + sign * coalesce(review.sweet_salty, 0),
    spicy_salty_sum = spicy_salty_sum + sign * coalesce(review.spicy_salty, 0),
    moist_sum = moist_sum + sign * coalesce(review.moist, 0)
  WHERE id = review.restaurant_id;
END $$;

CREATE FUNCTION keep_review_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.visible THEN PERFORM count_review(OLD, -1); END IF;
  IF NEW.visible THEN PERFORM count_review(NEW, 1); END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER keep_totals
  AFTER INSERT OR DELETE OR UPDATE OF status, visible, revisit, taste_score, company, sweet_salty, spicy_salty, moist
  ON reviews FOR EACH ROW EXECUTE FUNCTION keep_review_totals();
