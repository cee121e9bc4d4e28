-- The id is the SHA-256 of the image, so a URL never changes its content and can be cached forever.
CREATE TABLE photos (
  id text PRIMARY KEY,
  image bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
