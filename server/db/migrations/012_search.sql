-- The search index, which features/search/indexer.js fills. `tokens` is folded text with a space at each end,
-- `initials` is the same text in Hangul initials, and `ngram_keys` are the hashes of the n-grams of both.

CREATE TABLE search_names (
  restaurant_id uuid PRIMARY KEY,
  sweet_salty float8,
  spicy_salty float8,
  moist float8,
  listed boolean NOT NULL,
  category text NOT NULL,
  tokens text COLLATE "C" NOT NULL,
  initials text COLLATE "C" NOT NULL,
  ngram_keys integer[] NOT NULL
) WITH (fillfactor = 90); -- Free space allows HOT updates of the taste columns, which skip the GIN index.
CREATE INDEX search_names_by_ngram ON search_names USING gin (ngram_keys) WITH (gin_pending_list_limit = 32768);

-- The term dictionary: each dish, category, area and district, with one row per spelling or synonym.
CREATE TABLE search_terms (
  kind text COLLATE "C" CHECK (kind IN ('dish', 'category', 'area', 'district')),
  label text COLLATE "C",
  tokens text COLLATE "C",
  initials text COLLATE "C" NOT NULL,
  is_synonym boolean NOT NULL,
  -- Every category in which a place has had this term.
  categories text[] NOT NULL,
  ngram_keys integer[] NOT NULL,
  PRIMARY KEY (kind, label, tokens)
);
CREATE INDEX ON search_terms USING gin (ngram_keys) WITH (fastupdate = off);

-- One row per term of each place.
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

-- Names and postings denormalize the ranking columns, so a search reads `restaurants` only for the returned page.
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
