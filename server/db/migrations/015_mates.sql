CREATE TABLE mate_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  host_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  restaurant_id uuid NOT NULL REFERENCES restaurants,
  meet_at timestamptz(3) NOT NULL,
  seats smallint NOT NULL CHECK (seats BETWEEN 1 AND 3),
  note text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'full', 'closed', 'cancelled')),
  visibility text NOT NULL DEFAULT 'visible' CHECK (visibility IN ('visible', 'hidden')),
  -- The number of its latest message. It is raised under the row's lock, so messages commit in their order.
  last_seq integer NOT NULL DEFAULT 0,
  -- Incremented when the set of its hidden messages may have changed.
  hidden_version integer NOT NULL DEFAULT 0,
  -- Copies from the restaurant, so that one index answers the board with any filter.
  category text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON mate_requests (host_id);
CREATE INDEX ON mate_requests (restaurant_id);
CREATE INDEX mate_board ON mate_requests (meet_at, id, category, lat, lng) WHERE status = 'open';

CREATE FUNCTION move_tables_with_place() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE mate_requests SET category = NEW.category, lat = NEW.lat, lng = NEW.lng WHERE restaurant_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER move_tables AFTER UPDATE OF category, lat, lng ON restaurants FOR EACH ROW
  WHEN ((OLD.category, OLD.lat, OLD.lng) <> (NEW.category, NEW.lat, NEW.lng))
  EXECUTE FUNCTION move_tables_with_place();

CREATE TABLE mate_applications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  request_id uuid NOT NULL REFERENCES mate_requests ON DELETE CASCADE,
  applicant_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'accepted', 'declined', 'withdrawn')),
  applied_at timestamptz(3) NOT NULL,
  -- When a guest gave up or lost their seat. One who left after the meal still shared it.
  left_at timestamptz(3),
  UNIQUE (request_id, applicant_id)
);
CREATE INDEX ON mate_applications (applicant_id);

-- A table's guests, and its host from the first acceptance on.
CREATE TABLE chat_members (
  request_id uuid REFERENCES mate_requests ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  joined_after_seq integer NOT NULL,
  read_seq integer NOT NULL,
  PRIMARY KEY (request_id, user_id)
);
CREATE INDEX ON chat_members (user_id);

CREATE TABLE chat_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  request_id uuid NOT NULL REFERENCES mate_requests ON DELETE CASCADE,
  seq integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Made by the sender's app, so that a resent message is stored once.
  client_id uuid,
  text text NOT NULL,
  visibility text NOT NULL DEFAULT 'visible' CHECK (visibility IN ('visible', 'hidden')),
  sent_at timestamptz(3) NOT NULL,
  UNIQUE (request_id, seq),
  UNIQUE (sender_id, client_id)
);

CREATE VIEW readable_messages AS
  SELECT m.user_id AS reader_id, c.*
  FROM chat_members m JOIN chat_messages c ON c.request_id = m.request_id AND c.seq > m.joined_after_seq
  WHERE is_visible(c.visibility, c.sender_id);

CREATE FUNCTION track_message_visibility() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE mate_requests SET hidden_version = hidden_version + 1 WHERE id = NEW.request_id;
  RETURN NULL;
END $$;

CREATE TRIGGER track_visibility AFTER UPDATE OF visibility ON chat_messages
  FOR EACH ROW EXECUTE FUNCTION track_message_visibility();

-- Memberships are included because the user's first message in a chat may be uncommitted.
CREATE FUNCTION track_sender_visibility() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE mate_requests SET hidden_version = hidden_version + 1 WHERE id IN (
    SELECT id FROM mate_requests
    WHERE id IN (SELECT request_id FROM chat_messages WHERE sender_id = NEW.id
                 UNION SELECT request_id FROM chat_members WHERE user_id = NEW.id)
    ORDER BY id FOR NO KEY UPDATE);
  RETURN NULL;
END $$;

CREATE TRIGGER track_sender_visibility AFTER UPDATE OF banned, deletion_requested_at ON users FOR EACH ROW
  WHEN (OLD IS DISTINCT FROM NEW) EXECUTE FUNCTION track_sender_visibility();

CREATE TABLE notice_toggles (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  toggles jsonb NOT NULL
);

-- Tells every server process to look again at the sockets of a table or a user. The argument names the id's column.
CREATE FUNCTION wake_chat() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('chat', to_jsonb(OLD) ->> TG_ARGV[0]);
  RETURN NULL;
END $$;
CREATE TRIGGER wake_chat AFTER UPDATE OF last_seq, hidden_version, status ON mate_requests
  FOR EACH ROW EXECUTE FUNCTION wake_chat('id');
CREATE TRIGGER wake_chat AFTER DELETE ON chat_members FOR EACH ROW EXECUTE FUNCTION wake_chat('user_id');
CREATE TRIGGER wake_chat AFTER DELETE ON sessions FOR EACH ROW EXECUTE FUNCTION wake_chat('user_id');
CREATE TRIGGER wake_chat AFTER UPDATE OF banned, deletion_requested_at ON users
  FOR EACH ROW EXECUTE FUNCTION wake_chat('id');
