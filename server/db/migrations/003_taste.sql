CREATE DOMAIN one_to_five AS smallint CHECK (VALUE BETWEEN 1 AND 5);

-- Weights are whole hundredths, by category.
CREATE TABLE taste_profiles (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  sweet_salty one_to_five NOT NULL,
  spicy_salty one_to_five NOT NULL,
  moist one_to_five NOT NULL,
  categories text[] NOT NULL,
  -- Starting points that the diner set by hand.
  chosen_weights jsonb NOT NULL DEFAULT '{}',
  weights jsonb NOT NULL DEFAULT '{}',
  updated_at timestamptz NOT NULL
);

CREATE TABLE activity_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('search', 'view')),
  query text,
  restaurant_id uuid REFERENCES restaurants,
  boosted_category text,
  at timestamptz(3) NOT NULL
);
CREATE INDEX ON activity_events (user_id, at) INCLUDE (boosted_category);
