-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  wrapped_photo_key bytea
);

CREATE TABLE email_codes (
  email_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  refresh_token_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE access_tokens (
  token_hash bytea PRIMARY KEY,
  session_id bigint NOT NULL REFERENCES sessions ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON access_tokens (session_id);

CREATE TABLE rate_limits (
  key_hash bytea PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- The store's latest verdict on each account's purchase.
CREATE TABLE subscriptions (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  platform text NOT NULL,
  purchase_id text NOT NULL,
  purchase_token text NOT NULL,
  is_active boolean NOT NULL,
  expires_at timestamptz NOT NULL,
  next_check_at timestamptz NOT NULL,
  CONSTRAINT one_account_per_purchase UNIQUE (platform, purchase_id)
);
-- Google Play forgets replaced tokens after 60 days, which can give a current
-- token a new purchase_id. A whole token is too long for an index.
CREATE UNIQUE INDEX one_account_per_token ON subscriptions (md5(purchase_token));

CREATE TABLE households (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  invite_code text NOT NULL UNIQUE,
  -- Every record's revision is above base_revision and at most revision.
  -- Only database/invalidateCursors.sql raises base_revision.
  base_revision bigint NOT NULL DEFAULT 0,
  revision bigint NOT NULL DEFAULT 0
);

CREATE TABLE household_members (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  joined_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON household_members (household_id);

CREATE TYPE record_type AS ENUM ('cat', 'visit', 'weight');

CREATE TABLE records (
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  id uuid NOT NULL,
  revision bigint NOT NULL,
  updated_at bigint NOT NULL,
  type record_type NOT NULL,
  author_id uuid,
  photo_id uuid,
  -- The record's JSON without its braces, authorId and photoId. The type is
  -- text because jsonb refuses NUL and lone surrogates, which a note may hold.
  json_members text NOT NULL,
  PRIMARY KEY (id, type, household_id),
  UNIQUE (household_id, revision)
);
CREATE INDEX ON records (author_id) WHERE author_id IS NOT NULL;
CREATE INDEX ON records (photo_id) WHERE photo_id IS NOT NULL;

-- Each record as the API returns it, built without parsing any JSON.
CREATE VIEW serialized_records AS
SELECT
  records.*,
  '{' || json_members
    || CASE WHEN type = 'cat' THEN ''
       ELSE ',"authorId":' || coalesce('"' || author_id || '"', 'null') END
    || CASE WHEN type = 'weight' THEN ''
       ELSE ',"photoId":' || coalesce('"' || photo_id || '"', 'null') END
    || '}' AS json
FROM records;

-- A photo belongs to the first account that syncs its id, and to each account
-- that uploads it.
CREATE TABLE photo_owners (
  photo_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (photo_id, user_id)
);
CREATE INDEX ON photo_owners (user_id);

-- Photos of deleted accounts, so that a late edit cannot restore a reference.
-- Kept per household, so that a phone that outlives its account can share its
-- photos in a new one.
CREATE TABLE erased_photos (
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  photo_id uuid NOT NULL,
  PRIMARY KEY (household_id, photo_id)
);
