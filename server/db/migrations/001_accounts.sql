CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  nickname text,
  role text NOT NULL DEFAULT 'diner' CHECK (role IN ('diner', 'moderator')),
  language text NOT NULL DEFAULT 'en',
  banned boolean NOT NULL DEFAULT false,
  deletion_requested_at timestamptz,
  created_at timestamptz NOT NULL
);

CREATE TABLE sign_in_mails (
  token_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  email text NOT NULL,
  wrong_codes smallint NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_mails (email);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Refresh tokens are numbered, and this is the highest number presented so far.
  used_generation integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE idempotency_keys (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  call text,
  key text,
  result_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, call, key)
);

-- The layout that rate-limiter-flexible expects. Counters need not survive a crash.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
