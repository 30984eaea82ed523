/**
 * Stored as `PRAGMA user_version`. A `directory.db` with another value is replaced by the bundled
 * one, so increase it when the tables, the search keys or the boundary grid change.
 */
export const DIRECTORY_SCHEMA_VERSION = 1;

/** List columns (`aliases`, `localities`, `phones`) hold JSON arrays of strings. */
export const DIRECTORY_SCHEMA = `
CREATE TABLE dataset_meta (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  version INTEGER NOT NULL,
  published_at TEXT NOT NULL,
  contact_count INTEGER NOT NULL
);

CREATE TABLE provinces (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  name_ne TEXT NOT NULL,
  aliases TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE districts (
  id TEXT PRIMARY KEY,
  province_id TEXT NOT NULL REFERENCES provinces,
  name TEXT NOT NULL,
  name_ne TEXT NOT NULL,
  aliases TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE palikas (
  id TEXT PRIMARY KEY,
  district_id TEXT NOT NULL REFERENCES districts,
  name TEXT NOT NULL,
  name_ne TEXT NOT NULL,
  type TEXT NOT NULL,
  ward_count INTEGER NOT NULL,
  aliases TEXT NOT NULL,
  localities TEXT NOT NULL
) WITHOUT ROWID;
CREATE INDEX palikas_by_district ON palikas (district_id);

CREATE TABLE categories (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  name_ne TEXT NOT NULL,
  icon TEXT NOT NULL,
  sort_order INTEGER NOT NULL,
  aliases TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE sources (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  type TEXT NOT NULL,
  url TEXT,
  is_official_index INTEGER NOT NULL,
  copy_url TEXT,
  license TEXT
) WITHOUT ROWID;

CREATE TABLE contacts (
  row_id INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  name_ne TEXT,
  category_id TEXT NOT NULL REFERENCES categories,
  province_id TEXT REFERENCES provinces,
  district_id TEXT REFERENCES districts,
  palika_id TEXT REFERENCES palikas,
  ward_no INTEGER,
  phones TEXT NOT NULL,
  email TEXT,
  website TEXT,
  address TEXT,
  source_id TEXT NOT NULL REFERENCES sources,
  verification_status TEXT NOT NULL,
  last_checked_at TEXT NOT NULL,
  is_national INTEGER NOT NULL,
  priority INTEGER NOT NULL
);
CREATE INDEX contacts_by_province ON contacts (province_id, category_id);
CREATE INDEX contacts_by_district ON contacts (district_id, category_id);
CREATE INDEX contacts_by_palika ON contacts (palika_id, category_id);
CREATE INDEX contacts_by_category ON contacts (category_id);
CREATE INDEX national_contacts ON contacts (priority) WHERE is_national;

-- The search tables are derived from the ones above by applyChanges; see docs/search.md.
CREATE VIRTUAL TABLE search_index USING fts5 (
  name, label, alias,
  content = '', contentless_delete = 1, detail = column,
  tokenize = "ascii tokenchars '_'"
);

CREATE TABLE search_names (
  row_id INTEGER PRIMARY KEY,
  name_terms TEXT NOT NULL
);

CREATE TABLE search_labels (
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  name_terms TEXT NOT NULL,
  alias_terms TEXT NOT NULL,
  locality_terms TEXT NOT NULL,
  PRIMARY KEY (kind, id)
) WITHOUT ROWID;

CREATE TABLE search_phrases (
  key TEXT NOT NULL,
  phrase TEXT NOT NULL,
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  is_locality INTEGER NOT NULL,
  PRIMARY KEY (key, phrase, kind, id)
) WITHOUT ROWID;

CREATE TABLE search_words (
  word TEXT PRIMARY KEY,
  key TEXT NOT NULL,
  use_count INTEGER NOT NULL
) WITHOUT ROWID;
CREATE INDEX search_words_by_key ON search_words (key);

PRAGMA user_version = ${DIRECTORY_SCHEMA_VERSION};
`;
