-- Everything that can be reported, as it stands now.
CREATE VIEW report_targets (target_type, target_id, author_id, text, hidden, restaurant_id) AS
  SELECT 'review', id, user_id, concat_ws(E'\n', nullif(line, ''), body), status = 'hidden', restaurant_id FROM reviews
  UNION ALL
  SELECT 'request', id, host_id, note, visibility = 'hidden', restaurant_id FROM mate_requests
  UNION ALL
  SELECT 'message', m.id, m.sender_id, m.text, m.visibility = 'hidden', t.restaurant_id
  FROM chat_messages m JOIN mate_requests t ON t.id = m.request_id
  UNION ALL
  SELECT 'user', id, id, coalesce(nickname, ''), false, NULL FROM users;

-- Copies that outlast an edit or deletion of the review.
CREATE TABLE reported_photos (
  review_id uuid,
  photo_id uuid,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  thumbnail bytea NOT NULL,
  PRIMARY KEY (review_id, photo_id)
);
CREATE INDEX ON reported_photos (author_id);

CREATE TABLE moderation_actions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  moderator_id uuid REFERENCES users ON DELETE SET NULL,
  action text NOT NULL CHECK (action IN ('hide', 'ban', 'dismiss', 'undo')),
  undoes_id uuid UNIQUE REFERENCES moderation_actions ON DELETE CASCADE,
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- What the target said at the time.
  text text NOT NULL,
  reason text,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON moderation_actions (created_at, id);
CREATE INDEX ON moderation_actions (moderator_id);
CREATE INDEX ON moderation_actions (author_id);

ALTER TABLE reports ADD resolved_by uuid REFERENCES moderation_actions ON DELETE CASCADE;
CREATE INDEX ON reports (resolved_by);
