CREATE TABLE identities (
  issuer text,
  subject text,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (issuer, subject)
);
CREATE INDEX ON identities (user_id);

-- An ID token signs in once.
CREATE TABLE spent_id_tokens (
  token_hash text PRIMARY KEY,
  spent_at timestamptz NOT NULL
);
