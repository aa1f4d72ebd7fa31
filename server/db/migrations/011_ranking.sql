-- Affinity ignores the diner's own reviews, visits and saves from before this time.
ALTER TABLE taste_profiles ADD reset_at timestamptz(3);

-- A compact surrogate key, for cursors and rating lists that hold hundreds of places.
ALTER TABLE restaurants ADD number integer NOT NULL;
ALTER TABLE restaurants ALTER number ADD GENERATED ALWAYS AS IDENTITY;

-- The ranking index: a narrow copy of each place, with features extracted from its name and menu.
CREATE TABLE ranked_places (
  id uuid PRIMARY KEY REFERENCES restaurants ON DELETE CASCADE,
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  sweet_salty float8,
  spicy_salty float8,
  moist float8,
  number integer NOT NULL UNIQUE,
  review_count integer NOT NULL,
  revisit_count integer NOT NULL,
  -- 0 for an independent place and for a chain's first branch, then 1, 2, …
  branch_index integer NOT NULL,
  -- 200 for each "would return" and -100 for each "would not". Subtracting branch_index interleaves chains in a tie.
  popularity integer GENERATED ALWAYS AS (100 * (3 * revisit_count - review_count) - least(branch_index, 99)) STORED,
  hint_code smallint NOT NULL,
  listed boolean NOT NULL,
  better_with_company boolean NOT NULL,
  category text COLLATE "C" NOT NULL,
  area text COLLATE "C",
  dish text COLLATE "C",
  chain text COLLATE "C" NOT NULL
) WITH (autovacuum_vacuum_scale_factor = 0.002);

-- Covering indexes for the rated buckets, the unrated buckets and small circles. lat and lng are key columns, so
-- that a bucket scan rejects entries outside a bounding box without building a row.
CREATE INDEX ranked_by_taste ON ranked_places (category, round(sweet_salty), round(spicy_salty), moist, lat, lng)
  INCLUDE (sweet_salty, spicy_salty, id, number, popularity, hint_code, better_with_company, area)
  WHERE listed AND moist IS NOT NULL;
CREATE INDEX ranked_unrated ON ranked_places (category, popularity DESC, hint_code, id, lat, lng)
  INCLUDE (number, better_with_company, area)
  WHERE listed AND moist IS NULL;
CREATE INDEX ranked_by_position ON ranked_places USING spgist (point(lng, lat))
  INCLUDE (lat, lng, id, number, popularity, hint_code, better_with_company, sweet_salty, spicy_salty, moist, category)
  WHERE listed;

CREATE INDEX ranked_by_area ON ranked_places (area, popularity DESC, id) INCLUDE (number) WHERE listed;
CREATE INDEX ranked_by_dish ON ranked_places (dish, popularity DESC, id) INCLUDE (number)
  WHERE listed AND dish IS NOT NULL;
CREATE INDEX ranked_for_company ON ranked_places (category) WHERE listed AND better_with_company;
-- Without reviews, chains are the best-known places. branch_index = 2 selects one branch of each chain of 3 or more.
CREATE INDEX ranked_by_review_count ON ranked_places (review_count DESC, (branch_index = 2) DESC, id) WHERE listed;
CREATE INDEX ON ranked_places (chain, branch_index);

CREATE FUNCTION rerank_place() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE ranked_places SET
    sweet_salty = NEW.sweet_salty, spicy_salty = NEW.spicy_salty, moist = NEW.moist,
    review_count = NEW.review_count, revisit_count = NEW.revisit_count,
    listed = NEW.listed, better_with_company = NEW.better_with_company
  WHERE id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER rerank
  AFTER UPDATE OF sweet_salty, spicy_salty, moist, review_count, revisit_count, listed, better_with_company
  ON restaurants FOR EACH ROW EXECUTE FUNCTION rerank_place();

-- The index of a latitude or longitude in a grid of about 500 m.
CREATE FUNCTION grid_cell(degrees float8) RETURNS integer LANGUAGE sql IMMUTABLE
  RETURN floor(degrees * 200)::integer;

-- A kernel density estimate of the catalogue's places, by grid cell.
CREATE TABLE place_density (
  x integer,
  y integer,
  density integer NOT NULL,
  PRIMARY KEY (x, y) INCLUDE (density)
);

-- 1 for a like, -1 for a dislike, else 0: the sign of weightChange in rules/learning.js.
CREATE FUNCTION review_sentiment(taste_score integer, revisit boolean) RETURNS integer LANGUAGE sql IMMUTABLE
  RETURN (taste_score >= 4 OR revisit)::int - (taste_score <= 2)::int;

-- Each diner's latest visible review of each place.
CREATE VIEW last_reviews AS
  SELECT DISTINCT ON (user_id, restaurant_id)
         user_id, restaurant_id, created_at, revisit, review_sentiment(taste_score, revisit) AS sentiment
  FROM reviews WHERE visible ORDER BY user_id, restaurant_id, created_at DESC;
CREATE INDEX reviews_by_author ON reviews (user_id, restaurant_id, created_at DESC)
  INCLUDE (taste_score, revisit) WHERE visible;
CREATE INDEX reviews_by_recency ON reviews (restaurant_id, created_at DESC, user_id) WHERE visible;
CREATE INDEX detailed_review_authors ON reviews (restaurant_id, user_id) WHERE visible AND kind = 'detailed';

-- The numbers of the last 200 places in each diner's last_reviews, as {"liked": […], "neutral": […], "disliked": […]}.
-- It is stored as JSON text, so a neighbour costs one row and no conversion.
CREATE TABLE diner_ratings (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  ratings json NOT NULL
);

CALL create_change_triggers('reviews', 'update_diner_ratings', $sql$
DECLARE
  author_id uuid;
BEGIN
  FOR author_id IN
    SELECT DISTINCT user_id FROM (%s) changes GROUP BY user_id, id, taste_score, revisit HAVING sum(sign) <> 0
    ORDER BY user_id
  LOOP
    -- The row lock serializes a moderator's change with the author's own. A purged author has no row.
    PERFORM FROM users WHERE id = author_id FOR NO KEY UPDATE;
    CONTINUE WHEN NOT FOUND;
    INSERT INTO diner_ratings
    SELECT author_id, json_build_object(
      'liked', coalesce(array_agg(number) FILTER (WHERE sentiment > 0), '{}'),
      'neutral', coalesce(array_agg(number) FILTER (WHERE sentiment = 0), '{}'),
      'disliked', coalesce(array_agg(number) FILTER (WHERE sentiment < 0), '{}'))
    FROM (SELECT * FROM last_reviews WHERE user_id = author_id ORDER BY created_at DESC LIMIT 200) recent
    JOIN restaurants r ON r.id = restaurant_id
    ON CONFLICT (user_id) DO UPDATE SET ratings = excluded.ratings;
  END LOOP;
END
$sql$);

-- The inverse of match_percent: the largest gap that still rounds to `match`, plus an epsilon for floating point.
CREATE FUNCTION max_taste_gap(match integer, weight integer) RETURNS float8 LANGUAGE sql IMMUTABLE
  RETURN (60.50001::float8 + 0.4::float8 * weight - match) / 5;
