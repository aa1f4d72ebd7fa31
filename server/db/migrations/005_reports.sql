CREATE TABLE blocks (
  blocker_id uuid REFERENCES users ON DELETE CASCADE,
  blocked_id uuid REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The word filter's reports have no reporter and no reason.
  reporter_id uuid REFERENCES users ON DELETE CASCADE,
  target_type text NOT NULL CHECK (target_type IN ('review', 'request', 'message', 'user')),
  target_id uuid NOT NULL,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text,
  -- A copy of what was reported, so that an edit destroys no evidence.
  evidence text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'resolved')),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON reports (reporter_id, author_id);
CREATE INDEX ON reports (author_id);
CREATE INDEX ON reports (target_id);
CREATE INDEX ON reports (created_at) WHERE status = 'open';
