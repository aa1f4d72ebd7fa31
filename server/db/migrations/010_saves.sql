CREATE TABLE saved_places (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  restaurant_id uuid REFERENCES restaurants,
  saved_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, restaurant_id)
);
CREATE INDEX ON saved_places (user_id, saved_at DESC, restaurant_id DESC);
