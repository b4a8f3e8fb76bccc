CREATE TABLE leads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sponsor_id uuid NOT NULL REFERENCES sponsors,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  source text NOT NULL CHECK (source IN ('scan', 'booking')),
  consent text CHECK (consent IN ('basic', 'email', 'withdrawn')),
  note text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL,
  decided_at timestamptz,
  UNIQUE (sponsor_id, user_id)
);
CREATE INDEX ON leads (user_id);

CREATE TABLE quizzes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sponsor_id uuid NOT NULL UNIQUE REFERENCES sponsors,
  stand_code text NOT NULL UNIQUE,
  questions jsonb NOT NULL
);

-- score and finished_at are null from the start of an attempt until it is submitted.
CREATE TABLE quiz_attempts (
  quiz_id uuid REFERENCES quizzes,
  user_id uuid REFERENCES identities,
  score integer,
  finished_at timestamptz,
  PRIMARY KEY (quiz_id, user_id)
);
CREATE INDEX ON quiz_attempts (user_id);

-- Running totals, so that a rank is an index scan and not a sum over every attempt.
ALTER TABLE users ADD quiz_score integer, ADD quiz_finished_at timestamptz;
CREATE INDEX ON users ((-quiz_score), quiz_finished_at, id) INCLUDE (quiz_score)
WHERE quiz_score IS NOT NULL AND role = 'attendee' AND NOT is_revoked;
