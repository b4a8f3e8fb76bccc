-- Every slot is 15 minutes long and starts on a quarter hour, so two slots
-- overlap exactly when their start times are equal.
CREATE DOMAIN slot_start AS timestamptz CHECK (extract(epoch FROM VALUE) % 900 = 0);

CREATE TABLE sponsor_slots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sponsor_id uuid NOT NULL REFERENCES sponsors,
  representative_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  starts_at slot_start NOT NULL,
  UNIQUE (representative_id, starts_at)
);
CREATE INDEX ON sponsor_slots (sponsor_id);

-- In a demo, the requester is the attendee and the invitee is the representative.
CREATE TABLE meetings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('peer', 'sponsor')),
  requester_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  invitee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  sponsor_id uuid REFERENCES sponsors,
  starts_at slot_start NOT NULL,
  place text NOT NULL,
  note text,
  -- 'expired' is not stored: it is 'requested' with starts_at in the past.
  status text NOT NULL CHECK (status IN ('requested', 'accepted', 'declined', 'cancelled')),
  cancel_reason text,
  CHECK (requester_id <> invitee_id),
  CHECK ((kind = 'sponsor') = (sponsor_id IS NOT NULL))
);
CREATE INDEX ON meetings (requester_id, invitee_id);
CREATE INDEX ON meetings (invitee_id);

-- One row per participant of each accepted meeting. The key refuses a clash.
CREATE TABLE busy_slots (
  user_id uuid,
  starts_at slot_start,
  meeting_id uuid NOT NULL REFERENCES meetings ON DELETE CASCADE,
  CONSTRAINT one_meeting_per_slot PRIMARY KEY (user_id, starts_at)
);
CREATE INDEX ON busy_slots (meeting_id);

CREATE FUNCTION update_busy_slots() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM busy_slots WHERE meeting_id = NEW.id;
  IF NEW.status = 'accepted' THEN
    INSERT INTO busy_slots (user_id, starts_at, meeting_id)
    VALUES (NEW.requester_id, NEW.starts_at, NEW.id), (NEW.invitee_id, NEW.starts_at, NEW.id);
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER update_busy_slots AFTER INSERT OR UPDATE ON meetings
FOR EACH ROW EXECUTE FUNCTION update_busy_slots();
