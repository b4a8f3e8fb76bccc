CREATE SEQUENCE ticket_revisions;

CREATE TABLE tickets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- A seller's name, 'feed', 'staff' or 'desk'.
  source text NOT NULL,
  source_id text,
  email text NOT NULL,
  name text NOT NULL DEFAULT '',
  title text NOT NULL DEFAULT '',
  company text NOT NULL DEFAULT '',
  type text NOT NULL,
  search_text text NOT NULL,
  qr_payload text NOT NULL UNIQUE,
  barcode text,
  revoked_at timestamptz,
  -- Set by staff actions, which later imports and feed calls must not overwrite.
  is_holder_locked boolean NOT NULL DEFAULT false,
  is_status_locked boolean NOT NULL DEFAULT false,
  -- The door's sync cursor.
  revision bigint NOT NULL UNIQUE DEFAULT nextval('ticket_revisions'),
  UNIQUE (source, source_id)
);
CREATE INDEX ON tickets (email);

CREATE FUNCTION increment_ticket_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.revision := nextval('ticket_revisions');
  RETURN NEW;
END
$$;

CREATE TRIGGER increment_revision BEFORE UPDATE ON tickets
FOR EACH ROW EXECUTE FUNCTION increment_ticket_revision();

CREATE TABLE door_scans (
  -- Chosen by the lane, so a repeated upload is the same scan.
  id text PRIMARY KEY,
  ticket_id uuid NOT NULL REFERENCES tickets ON DELETE CASCADE,
  scanned_at timestamptz NOT NULL,
  scanned_by uuid REFERENCES users ON DELETE SET NULL,
  -- What an out-of-date lane did not know.
  conflict text CHECK (conflict IN ('afterRevocation', 'afterTransfer')),
  is_undone boolean NOT NULL DEFAULT false,
  -- Admitting the previous holder must not check the new one in.
  is_counted boolean GENERATED ALWAYS AS (NOT is_undone AND conflict IS DISTINCT FROM 'afterTransfer') STORED
);
CREATE INDEX ON door_scans (ticket_id, scanned_at, id);
CREATE INDEX ON door_scans (scanned_by);

-- A ticket's earliest scan is its check-in. Any later scan is a conflict.
CREATE VIEW check_ins AS
SELECT scan.id, scan.ticket_id, scan.scanned_at, scan.scanned_by
FROM door_scans scan
WHERE scan.is_counted AND NOT EXISTS (
  SELECT FROM door_scans earlier
  WHERE earlier.ticket_id = scan.ticket_id AND earlier.is_counted
    AND (earlier.scanned_at, earlier.id) < (scan.scanned_at, scan.id)
);
