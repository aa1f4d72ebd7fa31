-- One of the 125 possible tastes, with a digit for each axis.
CREATE FUNCTION pack_taste(sweet_salty integer, spicy_salty integer, moist integer) RETURNS smallint
  LANGUAGE sql IMMUTABLE
  RETURN 100 * sweet_salty + 10 * spicy_salty + moist;

-- From 0 for equal tastes to 12 for opposite ones.
CREATE FUNCTION packed_taste_gap(a integer, b integer) RETURNS integer LANGUAGE sql IMMUTABLE
  RETURN abs(a / 100 - b / 100) + abs(a / 10 % 10 - b / 10 % 10) + abs(a % 10 - b % 10);

-- A review carries its author's present taste, so that a list can be read outward from the reader's.
ALTER TABLE reviews
  ADD author_taste smallint NOT NULL,
  ADD like_count integer NOT NULL DEFAULT 0;
CREATE INDEX reviews_by_taste ON reviews (restaurant_id, author_taste, kind, created_at, id)
  INCLUDE (user_id) WHERE visible;
CREATE INDEX reviews_by_likes ON reviews (restaurant_id, kind, like_count, created_at, id) WHERE visible;

CREATE FUNCTION copy_author_taste() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT pack_taste(sweet_salty, spicy_salty, moist) INTO NEW.author_taste
  FROM taste_profiles WHERE user_id = NEW.user_id;
  RETURN NEW;
END $$;
CREATE TRIGGER copy_author_taste BEFORE INSERT ON reviews
  FOR EACH ROW WHEN (NEW.author_taste IS NULL) EXECUTE FUNCTION copy_author_taste();

CREATE FUNCTION follow_author_taste() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE reviews SET author_taste = pack_taste(NEW.sweet_salty, NEW.spicy_salty, NEW.moist)
  WHERE user_id = NEW.user_id;
  RETURN NULL;
END $$;
CREATE TRIGGER follow_author_taste AFTER UPDATE ON taste_profiles FOR EACH ROW
  WHEN ((OLD.sweet_salty, OLD.spicy_salty, OLD.moist) <> (NEW.sweet_salty, NEW.spicy_salty, NEW.moist))
  EXECUTE FUNCTION follow_author_taste();

-- What the diners of each taste said of a place: at most 125 rows, however many reviews it has.
CREATE TABLE taste_totals (
  restaurant_id uuid,
  author_taste smallint,
  ones integer NOT NULL,
  twos integer NOT NULL,
  threes integer NOT NULL,
  fours integer NOT NULL,
  fives integer NOT NULL,
  revisits integer NOT NULL,
  PRIMARY KEY (restaurant_id, author_taste)
) WITH (fillfactor = 90);

CALL create_change_triggers('reviews', 'update_taste_totals', $sql$
  WITH by_taste AS (
    SELECT restaurant_id, author_taste,
           sum(sign * (taste_score = 1)::int) AS ones,
           sum(sign * (taste_score = 2)::int) AS twos,
           sum(sign * (taste_score = 3)::int) AS threes,
           sum(sign * (taste_score = 4)::int) AS fours,
           sum(sign * (taste_score = 5)::int) AS fives,
           sum(sign * revisit::int) AS revisits
    FROM (%s) changes GROUP BY restaurant_id, author_taste
  )
  INSERT INTO taste_totals AS t
  SELECT * FROM by_taste WHERE (ones, twos, threes, fours, fives, revisits) <> (0, 0, 0, 0, 0, 0)
  ORDER BY restaurant_id, author_taste
  ON CONFLICT (restaurant_id, author_taste) DO UPDATE SET
    ones = t.ones + excluded.ones,
    twos = t.twos + excluded.twos,
    threes = t.threes + excluded.threes,
    fours = t.fours + excluded.fours,
    fives = t.fives + excluded.fives,
    revisits = t.revisits + excluded.revisits
$sql$);

CREATE TABLE review_likes (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  review_id uuid REFERENCES reviews ON DELETE CASCADE,
  visible boolean NOT NULL DEFAULT true,
  PRIMARY KEY (user_id, review_id)
);
CREATE INDEX ON review_likes (review_id);

CALL create_change_triggers('review_likes', 'update_like_counts', $sql$
  UPDATE reviews SET like_count = like_count + change.likes
  FROM (SELECT review_id, sum(sign) AS likes FROM (%s) changes GROUP BY review_id) change
  WHERE id = change.review_id
$sql$);

CREATE FUNCTION follow_liker_standing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE review_likes SET visible = NOT visible
  WHERE user_id = NEW.id AND visible <> EXISTS (SELECT FROM visible_users WHERE id = NEW.id);
  RETURN NULL;
END $$;
CREATE TRIGGER follow_liker_standing AFTER UPDATE OF banned, deletion_requested_at ON users
  FOR EACH ROW EXECUTE FUNCTION follow_liker_standing();
