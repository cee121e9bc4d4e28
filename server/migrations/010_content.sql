-- One row for each committed write. Writers take turns, so versions commit in ascending order.
-- The cursor is random: a version number that is used again after a restore from backup, or in
-- another database, never matches a cursor that a phone holds.
CREATE TABLE content_versions (
  version integer PRIMARY KEY,
  cursor uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  author text NOT NULL,
  file_name text,
  created_at timestamptz NOT NULL
);
INSERT INTO content_versions (version, author, created_at) VALUES (0, '', now());

-- A deleted record keeps its row: phones must learn of the deletion, and editors can restore it.
-- `data` is json, not jsonb, because its text is sent to phones as it is.
CREATE TABLE content_records (
  kind text NOT NULL CHECK (kind IN ('venues', 'offers', 'trails', 'hunts')),
  id text NOT NULL,
  data json NOT NULL,
  revision integer NOT NULL,
  version integer NOT NULL REFERENCES content_versions,
  is_draft boolean NOT NULL,
  is_deleted boolean NOT NULL,
  is_delivered boolean NOT NULL,
  -- The fields that editors set, which an import of the city's files leaves alone.
  edited_fields text[] NOT NULL,
  PRIMARY KEY (kind, id)
);
CREATE INDEX ON content_records (version);

CREATE TABLE content_history (
  version integer NOT NULL REFERENCES content_versions,
  position integer NOT NULL,
  kind text NOT NULL,
  record_id text NOT NULL,
  title text NOT NULL,
  search_text text NOT NULL,
  action text NOT NULL,
  field_changes json NOT NULL,
  PRIMARY KEY (version, position)
);
CREATE INDEX ON content_history (kind, record_id);

-- What the back office filters, searches and sorts venues by. The write path derives each row from
-- a venue that is not deleted, so that no server instance holds the venues in memory.
CREATE TABLE venue_index (
  id text PRIMARY KEY,
  category text NOT NULL,
  district text NOT NULL,
  missing_details text[] NOT NULL,
  updated_at timestamptz NOT NULL,
  name_key text COLLATE "C" NOT NULL,
  street_key text COLLATE "C" NOT NULL,
  building_number_key text COLLATE "C",
  search_name text NOT NULL,
  search_street text NOT NULL,
  search_district text NOT NULL,
  search_text text NOT NULL
);
