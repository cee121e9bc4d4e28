-- The token in each e-mailed link. A newer code leaves it valid; using the code or any link deletes
-- the address's row in sign_in_codes, and with it every link.
CREATE TABLE sign_in_links (
  email text NOT NULL REFERENCES sign_in_codes ON DELETE CASCADE,
  token_hash text NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email, token_hash)
);
