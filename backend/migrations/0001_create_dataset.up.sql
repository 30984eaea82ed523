CREATE TABLE releases (
  version integer PRIMARY KEY CHECK (version > 0),
  published_at timestamptz NOT NULL UNIQUE,
  checksum text NOT NULL
);

-- Rows are never removed, only marked deleted, so that clients learn of the removal.
-- updated_at is the published_at of the release that last changed the row.

CREATE TABLE provinces (
  id text PRIMARY KEY,
  name text NOT NULL,
  name_ne text NOT NULL,
  aliases text[] NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL
);

CREATE TABLE districts (
  id text PRIMARY KEY,
  province_id text NOT NULL REFERENCES provinces,
  name text NOT NULL,
  name_ne text NOT NULL,
  aliases text[] NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL
);

CREATE TABLE palikas (
  id text PRIMARY KEY,
  district_id text NOT NULL REFERENCES districts,
  name text NOT NULL,
  name_ne text NOT NULL,
  type text NOT NULL,
  ward_count integer NOT NULL,
  aliases text[] NOT NULL,
  localities text[] NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL
);

CREATE TABLE categories (
  id text PRIMARY KEY,
  name text NOT NULL,
  name_ne text NOT NULL,
  icon text NOT NULL,
  sort_order integer NOT NULL,
  aliases text[] NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL
);

CREATE TABLE sources (
  id text PRIMARY KEY,
  name text NOT NULL,
  type text NOT NULL,
  url text,
  is_official_index boolean NOT NULL,
  copy_url text,
  license text,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL
);

CREATE TABLE contacts (
  id text PRIMARY KEY,
  name text NOT NULL,
  name_ne text,
  category_id text NOT NULL REFERENCES categories,
  province_id text REFERENCES provinces,
  district_id text REFERENCES districts,
  palika_id text REFERENCES palikas,
  ward_no integer,
  phones text[] NOT NULL,
  email text,
  website text,
  address text,
  source_id text NOT NULL REFERENCES sources,
  verification_status text NOT NULL,
  last_checked_at date NOT NULL,
  is_national boolean NOT NULL,
  priority integer NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL
);
