CREATE TABLE event (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  details jsonb NOT NULL
);

CREATE TABLE stages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL UNIQUE,
  position integer NOT NULL,
  override jsonb,
  projector_token text UNIQUE
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  stage_id uuid NOT NULL REFERENCES stages,
  title text NOT NULL,
  description text NOT NULL DEFAULT '',
  speakers text[] NOT NULL DEFAULT '{}',
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  is_cancelled boolean NOT NULL DEFAULT false,
  source_id text,
  -- The values of the last import. A field that differs was changed by staff.
  -- Null for a session that staff added.
  imported jsonb,
  CONSTRAINT session_has_duration CHECK (starts_at < ends_at)
);

CREATE TABLE delays (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  stage_id uuid NOT NULL REFERENCES stages ON DELETE CASCADE,
  minutes integer NOT NULL,
  session_ids uuid[] NOT NULL
);

CREATE TABLE reminders (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  session_id uuid REFERENCES sessions,
  lead_minutes integer NOT NULL,
  PRIMARY KEY (user_id, session_id)
);

CREATE TABLE announcements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  text text NOT NULL,
  created_at timestamptz NOT NULL
);
