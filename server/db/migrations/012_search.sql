-- The search index, which features/search/indexer.js fills. `words` is folded text with a space at each end,
-- `initials` is the same in Hangul initials, and `keys` are hashes of their pieces.

CREATE TABLE search_names (
  restaurant_id uuid PRIMARY KEY,
  sweet_salty float8,
  spicy_salty float8,
  moist float8,
  listed boolean NOT NULL,
  category text NOT NULL,
  words text COLLATE "C" NOT NULL,
  initials text COLLATE "C" NOT NULL,
  keys integer[] NOT NULL
) WITH (fillfactor = 90); -- The spare room lets a taste change without a write to the index.
CREATE INDEX search_names_by_key ON search_names USING gin (keys);

-- What many places share: a dish, an area or a category, with a row for each way to write it.
CREATE TABLE search_terms (
  kind text COLLATE "C" CHECK (kind IN ('dish', 'area', 'category')),
  label text COLLATE "C",
  words text COLLATE "C",
  initials text COLLATE "C" NOT NULL,
  is_other_name boolean NOT NULL,
  -- Every category in which a place has had this term.
  categories text[] NOT NULL,
  keys integer[] NOT NULL,
  PRIMARY KEY (kind, label, words)
);
CREATE INDEX ON search_terms USING gin (keys) WITH (fastupdate = off);

-- Which place has which term.
CREATE TABLE search_postings (
  restaurant_id uuid NOT NULL,
  sweet_salty float8,
  spicy_salty float8,
  moist float8,
  listed boolean NOT NULL,
  kind text COLLATE "C" NOT NULL,
  label text COLLATE "C" NOT NULL,
  category text COLLATE "C" NOT NULL,
  area text COLLATE "C"
);
CREATE INDEX ON search_postings (restaurant_id);
CREATE INDEX ON search_postings (label, kind, category, sweet_salty, spicy_salty, moist, restaurant_id)
  INCLUDE (area) WHERE listed;

-- Names and postings carry a copy of what ranks a place, so a search visits only the places that it shows.
CREATE FUNCTION copy_place_to_search() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE search_names
  SET (sweet_salty, spicy_salty, moist, listed) = (NEW.sweet_salty, NEW.spicy_salty, NEW.moist, NEW.listed)
  WHERE restaurant_id = NEW.id;
  UPDATE search_postings
  SET (sweet_salty, spicy_salty, moist, listed) = (NEW.sweet_salty, NEW.spicy_salty, NEW.moist, NEW.listed)
  WHERE restaurant_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER copy_to_search AFTER UPDATE ON restaurants FOR EACH ROW
  WHEN ((OLD.sweet_salty, OLD.spicy_salty, OLD.moist, OLD.listed)
    IS DISTINCT FROM (NEW.sweet_salty, NEW.spicy_salty, NEW.moist, NEW.listed))
  EXECUTE FUNCTION copy_place_to_search();

-- The area that a search looked in, with its centre: the map starts there when it has no position.
ALTER TABLE activity_events ADD area jsonb;
