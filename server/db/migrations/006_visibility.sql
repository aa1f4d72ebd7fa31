-- Who may see what. Queries use these columns and views, and never test banned, hidden or deleting themselves.

ALTER TABLE restaurants ADD listed boolean GENERATED ALWAYS AS (in_city AND NOT closed) STORED;

CREATE VIEW visible_users AS
  SELECT id, nickname, created_at FROM users WHERE NOT banned AND deletion_requested_at IS NULL;

-- A block works both ways.
CREATE VIEW blocked_pairs (user_id, other_id) AS
  SELECT blocker_id, blocked_id FROM blocks
  UNION ALL
  SELECT blocked_id, blocker_id FROM blocks;

-- Whose mate requests a diner is not shown.
CREATE VIEW avoided_hosts (user_id, host_id) AS
  SELECT user_id, other_id FROM blocked_pairs
  UNION ALL
  SELECT reporter_id, author_id FROM reports;

CREATE FUNCTION is_visible(status text, author_id uuid) RETURNS boolean LANGUAGE sql STABLE
  RETURN status = 'visible' AND EXISTS (SELECT FROM visible_users WHERE id = author_id);

-- Reviews store the answer, so that indexes and running totals can use it.
ALTER TABLE reviews ADD visible boolean NOT NULL;

CREATE FUNCTION decide_review_visibility() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.visible := is_visible(NEW.status, NEW.user_id);
  RETURN NEW;
END $$;
CREATE TRIGGER decide_visibility BEFORE INSERT OR UPDATE OF status ON reviews
  FOR EACH ROW EXECUTE FUNCTION decide_review_visibility();

CREATE FUNCTION follow_author_standing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE reviews SET visible = NOT visible WHERE user_id = NEW.id AND visible <> is_visible(status, user_id);
  RETURN NULL;
END $$;
CREATE TRIGGER follow_standing AFTER UPDATE OF banned, deletion_requested_at ON users
  FOR EACH ROW EXECUTE FUNCTION follow_author_standing();
