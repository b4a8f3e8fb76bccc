CREATE TABLE questions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  session_id uuid NOT NULL REFERENCES sessions,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  text text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  is_on_stage boolean NOT NULL DEFAULT false,
  is_answered boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  CHECK (status = 'approved' OR NOT is_on_stage)
);
CREATE INDEX ON questions (session_id, status);
CREATE INDEX ON questions (author_id);

CREATE TABLE upvotes (
  question_id uuid REFERENCES questions ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (question_id, user_id)
);
CREATE INDEX ON upvotes (user_id);

CREATE TABLE polls (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  session_id uuid REFERENCES sessions,
  question text NOT NULL,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'open', 'closed')),
  opened_at timestamptz,
  closed_at timestamptz
);

CREATE TABLE poll_options (
  poll_id uuid REFERENCES polls ON DELETE CASCADE,
  id uuid DEFAULT gen_random_uuid(),
  position integer NOT NULL,
  label text NOT NULL,
  -- Set on closing, so that the total survives the deletion of a voter.
  final_votes integer,
  PRIMARY KEY (poll_id, id)
);

CREATE TABLE votes (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  poll_id uuid,
  option_id uuid NOT NULL,
  idempotency_key text,
  PRIMARY KEY (user_id, poll_id),
  FOREIGN KEY (poll_id, option_id) REFERENCES poll_options
);
CREATE INDEX ON votes (option_id);
