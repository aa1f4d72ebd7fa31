CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Null from the upload until a review takes it.
  review_id uuid REFERENCES reviews ON DELETE CASCADE,
  image bytea NOT NULL,
  thumbnail bytea NOT NULL,
  created_at timestamptz(3) NOT NULL
);
-- JPEG does not compress any further.
ALTER TABLE photos ALTER image SET STORAGE EXTERNAL, ALTER thumbnail SET STORAGE EXTERNAL;
CREATE INDEX ON photos (user_id);
CREATE INDEX ON photos (review_id);

ALTER TABLE reviews ADD photo_urls text[] NOT NULL DEFAULT '{}';
CREATE INDEX reviews_with_photos ON reviews (restaurant_id, like_count, created_at)
  WHERE visible AND photo_urls <> '{}';
