CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  display_name text,
  password_hash text,
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- A code precedes its account, so it is keyed by address.
CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- One row for each of an account's favourites, itineraries and progress. A request reads and
-- returns the whole set, and `version` makes each write a compare-and-swap.
CREATE TABLE account_documents (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  version integer NOT NULL,
  body json NOT NULL,
  PRIMARY KEY (user_id, kind)
);

CREATE TABLE applied_changes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  change_id text NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, change_id)
);

-- The columns are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
