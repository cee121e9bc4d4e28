CREATE TABLE editors (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  -- NULL until the invitation is accepted.
  password_hash text,
  -- The pending link that sets the password: an invitation or a reset.
  link_token_hash text UNIQUE,
  link_expires_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  last_signed_in_at timestamptz
);

CREATE TABLE editor_sessions (
  token_hash text PRIMARY KEY,
  editor_id uuid NOT NULL REFERENCES editors ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON editor_sessions (editor_id);
