CREATE TABLE suggestions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('missing', 'wrong', 'closed', 'reopened')),
  -- Null for a missing place until it is approved.
  restaurant_id uuid REFERENCES restaurants,
  -- The details to set, with the keys of details_of().
  changes jsonb NOT NULL,
  note text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'approved', 'declined')),
  created_at timestamptz(3) NOT NULL,
  decided_by uuid REFERENCES users ON DELETE SET NULL,
  decided_at timestamptz(3)
);
CREATE INDEX ON suggestions (user_id);
CREATE INDEX ON suggestions (decided_by);
CREATE INDEX ON suggestions (created_at, id) WHERE status = 'open';
