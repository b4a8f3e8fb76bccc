-- Outlives a deleted account, so that signing up again yields the same id.
-- Rows that must survive deletion reference identities; the rest reference users.
CREATE TABLE identities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email_hash text NOT NULL UNIQUE
);

CREATE TABLE media (
  key uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null for sponsor logos and for the copies that reports keep.
  owner_id uuid,
  content_type text NOT NULL,
  image bytea NOT NULL,
  thumbnail bytea NOT NULL
);
CREATE INDEX ON media (owner_id);

CREATE TABLE sponsors (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  description text NOT NULL DEFAULT '',
  stand text NOT NULL DEFAULT '',
  links jsonb NOT NULL DEFAULT '[]',
  logo_key uuid REFERENCES media ON DELETE SET NULL,
  -- The values of the last import. A field that differs was edited in the app.
  imported jsonb
);
CREATE UNIQUE INDEX ON sponsors (lower(name));

CREATE TABLE users (
  id uuid PRIMARY KEY REFERENCES identities,
  email text NOT NULL UNIQUE,
  -- The ticket that the account was created from. The app shows it while it is theirs and live.
  first_ticket_id uuid,
  role text NOT NULL DEFAULT 'attendee' CHECK (role IN ('attendee', 'editor', 'sponsor')),
  sponsor_id uuid REFERENCES sponsors,
  name text NOT NULL,
  title text NOT NULL DEFAULT '',
  company text NOT NULL DEFAULT '',
  bio text NOT NULL DEFAULT '',
  industry text,
  interests text[] NOT NULL DEFAULT '{}',
  photo_key uuid REFERENCES media ON DELETE SET NULL,
  contact_email text NOT NULL DEFAULT '',
  contact_phone text NOT NULL DEFAULT '',
  contact_link text NOT NULL DEFAULT '',
  shares_contact_details boolean NOT NULL DEFAULT false,
  in_directory boolean NOT NULL DEFAULT false,
  accepts_meetings boolean NOT NULL DEFAULT false,
  arrival_detection boolean NOT NULL DEFAULT false,
  receives_mail boolean NOT NULL DEFAULT true,
  is_onboarded boolean NOT NULL DEFAULT false,
  -- True while the address has no live ticket.
  is_revoked boolean NOT NULL DEFAULT false,
  -- Lower-cased by the server, so results do not depend on the database's locale.
  interest_keys text[] NOT NULL DEFAULT '{}',
  industry_key text,
  created_at timestamptz NOT NULL,
  CHECK ((role = 'sponsor') = (sponsor_id IS NOT NULL))
);
CREATE INDEX ON users (photo_key);

ALTER TABLE media ADD FOREIGN KEY (owner_id) REFERENCES users ON DELETE CASCADE;

CREATE TABLE sign_in_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL,
  requested_at timestamptz NOT NULL,
  -- The mail job sets the next three, so the queue never holds a code.
  code_hashes text[] NOT NULL DEFAULT '{}',
  sent_at timestamptz,
  has_ticket boolean
);
CREATE INDEX ON sign_in_codes (email);
CREATE INDEX ON sign_in_codes (sent_at) WHERE NOT has_ticket;

CREATE TABLE sign_in_failures (
  email text NOT NULL,
  failed_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_failures (email);

CREATE TABLE auth_tokens (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON auth_tokens (user_id);

CREATE TABLE idempotency_keys (
  user_id uuid REFERENCES identities,
  key text,
  request_hash text NOT NULL,
  response json,
  PRIMARY KEY (user_id, key)
);
