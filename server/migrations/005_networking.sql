CREATE TABLE blocks (
  blocker_id uuid REFERENCES identities,
  blocked_id uuid REFERENCES identities,
  -- A copy, because the blocker may no longer read the profile.
  blocked_name text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

CREATE TABLE suspensions (
  user_id uuid PRIMARY KEY REFERENCES identities,
  created_at timestamptz NOT NULL
);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('profile', 'message')),
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  subject_id uuid NOT NULL REFERENCES identities,
  subject_name text NOT NULL,
  reason text NOT NULL,
  content text NOT NULL,
  photo_key uuid REFERENCES media,
  created_at timestamptz NOT NULL
);

CREATE TABLE connections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_a uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  user_b uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  scanned_by uuid NOT NULL,
  removed_by uuid,
  UNIQUE (user_a, user_b),
  CHECK (user_a < user_b)
);
CREATE INDEX ON connections (user_b);

CREATE TABLE connection_notes (
  connection_id uuid REFERENCES connections ON DELETE CASCADE,
  author_id uuid,
  note text NOT NULL,
  PRIMARY KEY (connection_id, author_id)
);

CREATE TABLE matches (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  other_id uuid REFERENCES users ON DELETE CASCADE,
  score double precision NOT NULL,
  PRIMARY KEY (user_id, other_id)
);
CREATE INDEX ON matches (other_id);

-- Counts profile saves. A match list computed at a lower revision is stale.
CREATE TABLE profile_revision (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  revision bigint NOT NULL DEFAULT 0
);
INSERT INTO profile_revision DEFAULT VALUES;

CREATE TABLE match_lists (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  revision bigint NOT NULL
);

-- One row for each of the two participants.
CREATE TABLE conversations (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  other_id uuid REFERENCES users ON DELETE CASCADE,
  is_initiator boolean NOT NULL,
  started_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, other_id),
  CHECK (user_id <> other_id)
);
CREATE INDEX ON conversations (other_id);

CREATE TABLE messages (
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sender_id uuid NOT NULL,
  recipient_id uuid NOT NULL,
  text text NOT NULL,
  photo_key uuid REFERENCES media ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  is_mailed boolean NOT NULL DEFAULT false,
  idempotency_key text,
  PRIMARY KEY (sender_id, recipient_id, sequence),
  FOREIGN KEY (sender_id, recipient_id) REFERENCES conversations ON DELETE CASCADE
);
CREATE UNIQUE INDEX ON messages (sender_id, idempotency_key) WHERE idempotency_key IS NOT NULL;
CREATE INDEX ON messages (recipient_id, sender_id) WHERE NOT is_read;
CREATE INDEX ON messages (photo_key) WHERE photo_key IS NOT NULL;
