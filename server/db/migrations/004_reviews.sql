CREATE TABLE visits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  restaurant_id uuid NOT NULL REFERENCES restaurants,
  visited_at timestamptz(3) NOT NULL
);
CREATE INDEX ON visits (user_id, visited_at DESC, id DESC);
CREATE INDEX ON visits (user_id, restaurant_id);

CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  restaurant_id uuid NOT NULL REFERENCES restaurants,
  visit_id uuid NOT NULL REFERENCES visits ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('quick', 'detailed')),
  revisit boolean NOT NULL,
  taste_score one_to_five NOT NULL,
  line text NOT NULL DEFAULT '',
  company text CHECK (company IN ('alone', 'together')),
  sweet_salty one_to_five,
  spicy_salty one_to_five,
  moist one_to_five,
  body text,
  status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden')),
  -- The weight that this review moves. Null for a detailed review, and once the diner sets or resets that weight.
  taught_category text,
  -- The calendar day in the city.
  written_on date NOT NULL,
  created_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3),
  CONSTRAINT one_review_a_day UNIQUE (user_id, restaurant_id, kind, written_on),
  CHECK (num_nonnulls(sweet_salty, spicy_salty, moist, body) = CASE kind WHEN 'detailed' THEN 4 ELSE 0 END)
);
CREATE INDEX ON reviews (visit_id);
