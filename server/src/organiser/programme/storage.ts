import type {Session} from '@foyer/contract';
import sql from 'sql-template-tag';
import {sessionColumnsSql} from '../../areas/agenda/sessions';
import type {Transaction} from '../../platform/database';

/** Start and end are one value, so that a merge cannot put the end before the start. */
export type SessionValues = Omit<Session, 'id' | 'startsAt' | 'endsAt'> & {
  time: Pick<Session, 'startsAt' | 'endsAt'>;
};

export type SessionRecord = {
  id: string;
  sourceId: string | null;
  current: SessionValues;
  /** Null for a session that staff added. */
  imported: SessionValues | null;
};

export async function loadSessionsForUpdate(
  transaction: Transaction,
): Promise<SessionRecord[]> {
  const rows = await transaction.queryRows<
    Session & Pick<SessionRecord, 'sourceId' | 'imported'>
  >(sql`
    SELECT ${sessionColumnsSql}, source_id AS "sourceId", imported
    FROM sessions ORDER BY starts_at, id FOR NO KEY UPDATE`);
  return rows.map(({id, sourceId, imported, startsAt, endsAt, ...fields}) => ({
    id,
    sourceId,
    imported,
    current: {...fields, time: {startsAt, endsAt}},
  }));
}

export async function saveSessions(
  transaction: Transaction,
  records: SessionRecord[],
): Promise<void> {
  const rows = records.map(({current: {time, ...fields}, ...record}) => ({
    ...record,
    ...fields,
    ...time,
  }));
  await transaction.execute(sql`
    INSERT INTO sessions (
      id, stage_id, title, description, speakers, starts_at, ends_at, is_cancelled, source_id, imported)
    SELECT * FROM jsonb_to_recordset(${JSON.stringify(rows)}) AS (
      id uuid, "stageId" uuid, title text, description text, speakers text[], "startsAt" timestamptz,
      "endsAt" timestamptz, "isCancelled" boolean, "sourceId" text, imported jsonb)
    ON CONFLICT (id) DO UPDATE SET
      stage_id = excluded.stage_id, title = excluded.title, description = excluded.description,
      speakers = excluded.speakers, starts_at = excluded.starts_at, ends_at = excluded.ends_at,
      is_cancelled = excluded.is_cancelled, source_id = excluded.source_id, imported = excluded.imported`);
}
