CREATE TABLE releases (
  version INTEGER PRIMARY KEY,
  published_at TEXT NOT NULL,
  author TEXT NOT NULL,
  summary TEXT NOT NULL,
  time_zone TEXT NOT NULL,
  -- The draft that the bundle was built from, as gzipped JSON.
  content_gzip BLOB NOT NULL,
  -- The response body for this version.
  bundle_gzip BLOB NOT NULL
) STRICT;

CREATE TABLE draft (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  revision INTEGER NOT NULL,
  content_json TEXT NOT NULL,
  -- Live changes up to this version belong to an earlier festival.
  start_version INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE live_changes (
  version INTEGER PRIMARY KEY REFERENCES releases (version),
  field_json TEXT NOT NULL,
  -- What an undo writes back.
  previous_field_json TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('active', 'undone', 'superseded'))
) STRICT;
