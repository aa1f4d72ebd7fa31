-- Affinity forgets the diner's own reviews, visits and saves from before this moment.
ALTER TABLE taste_profiles ADD reset_at timestamptz(3);

-- A short name for a place, for where hundreds are listed together.
ALTER TABLE restaurants ADD number integer NOT NULL;
ALTER TABLE restaurants ALTER number ADD GENERATED ALWAYS AS IDENTITY;

-- The ranking index: a narrow copy of each place, with what its name and menu tell.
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
  -- 0 for a place of its own and for a chain's first shop, then 1, 2, …
  branch integer NOT NULL,
  -- Two points for "would return" and minus one for "would not". Between equals, chains take turns.
  standing integer GENERATED ALWAYS AS (100 * (3 * revisit_count - review_count) - least(branch, 99)) STORED,
  lean smallint NOT NULL,
  listed boolean NOT NULL,
  better_with_company boolean NOT NULL,
  category text COLLATE "C" NOT NULL,
  area text COLLATE "C",
  dish text COLLATE "C",
  chain text COLLATE "C" NOT NULL
) WITH (autovacuum_vacuum_scale_factor = 0.002);

-- The three ways to the best matches. Each holds all that a filter or the order needs, so the table is not read.
CREATE INDEX ranked_by_taste ON ranked_places (category, round(sweet_salty), round(spicy_salty), moist)
  INCLUDE (sweet_salty, spicy_salty, lat, lng, id, number, standing, lean, better_with_company, area)
  WHERE listed AND moist IS NOT NULL;
CREATE INDEX ranked_unrated ON ranked_places (category, standing DESC, lean, id)
  INCLUDE (lat, lng, number, better_with_company, area)
  WHERE listed AND moist IS NULL;
CREATE INDEX ranked_by_position ON ranked_places USING spgist (point(lng, lat))
  INCLUDE (lat, lng, id, number, standing, lean, better_with_company, sweet_salty, spicy_salty, moist, category)
  WHERE listed;

CREATE INDEX ranked_by_area ON ranked_places (area, standing DESC, id) INCLUDE (number) WHERE listed;
CREATE INDEX ranked_by_dish ON ranked_places (dish, standing DESC, id) INCLUDE (number)
  WHERE listed AND dish IS NOT NULL;
CREATE INDEX ranked_for_company ON ranked_places (category) WHERE listed AND better_with_company;
-- Before there are reviews, the best known places are chains. One that has a third shop is listed by that shop.
CREATE INDEX ranked_by_fame ON ranked_places (review_count DESC, (branch = 2) DESC, id) WHERE listed;
CREATE INDEX ON ranked_places (chain, branch);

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

-- 1 for a like, -1 for a dislike, else 0: the way in which a quick review moves a weight.
CREATE FUNCTION verdict(taste_score integer, revisit boolean) RETURNS integer LANGUAGE sql IMMUTABLE
  RETURN (taste_score >= 4 OR revisit)::int - (taste_score <= 2)::int;

-- A diner's last word on each place.
CREATE VIEW last_reviews AS
  SELECT DISTINCT ON (user_id, restaurant_id)
         user_id, restaurant_id, created_at, revisit, verdict(taste_score, revisit)
  FROM reviews WHERE visible ORDER BY user_id, restaurant_id, created_at DESC;
CREATE INDEX reviews_by_author ON reviews (user_id, restaurant_id, created_at DESC)
  INCLUDE (taste_score, revisit) WHERE visible;
CREATE INDEX reviews_by_recency ON reviews (restaurant_id, created_at DESC, user_id) WHERE visible;

-- The numbers of the last 300 places that each diner reviewed in public. One row is read where hundreds would be.
CREATE TABLE diner_verdicts (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  liked integer[] NOT NULL,
  so_so integer[] NOT NULL,
  disliked integer[] NOT NULL
);

CREATE FUNCTION keep_diner_verdicts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  author uuid;
BEGIN
  FOR author IN EXECUTE format('
    SELECT DISTINCT user_id FROM (%s) changes GROUP BY user_id, id, taste_score, revisit HAVING sum(sign) <> 0
    ORDER BY user_id', visible_changes(TG_OP))
  LOOP
    -- A moderator's change takes its turn with the author's own. A purged author is no longer found.
    PERFORM FROM users WHERE id = author FOR NO KEY UPDATE;
    CONTINUE WHEN NOT FOUND;
    INSERT INTO diner_verdicts
    SELECT author,
           coalesce(array_agg(number) FILTER (WHERE verdict > 0), '{}'),
           coalesce(array_agg(number) FILTER (WHERE verdict = 0), '{}'),
           coalesce(array_agg(number) FILTER (WHERE verdict < 0), '{}')
    FROM (SELECT * FROM last_reviews WHERE user_id = author ORDER BY created_at DESC LIMIT 300) recent
    JOIN restaurants r ON r.id = restaurant_id
    ON CONFLICT (user_id) DO UPDATE SET liked = excluded.liked, so_so = excluded.so_so, disliked = excluded.disliked;
  END LOOP;
  RETURN NULL;
END $$;
CALL count_changes('reviews', 'keep_diner_verdicts');

-- The inverse of match_percent, a hair too wide so that rounding loses no place.
CREATE FUNCTION widest_gap(match integer, weight integer) RETURNS float8 LANGUAGE sql IMMUTABLE
  RETURN (60.50001::float8 + 0.4::float8 * weight - match) / 5;
