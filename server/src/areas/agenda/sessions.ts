import {
  getUkDate,
  type Agenda,
  type InputOf,
  type Session,
  type SessionFields,
} from '@foyer/contract';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database';
import {ApiError, requireFound} from '../../platform/errors';
import {getEvent} from './event';

export const stageColumnsSql = sql`id, name, position AS "order", override`;

export const sessionColumnsSql = sql`
  id, stage_id AS "stageId", title, description, speakers,
  starts_at AS "startsAt", ends_at AS "endsAt", is_cancelled AS "isCancelled"`;

export async function getAgenda(database: Queryable): Promise<Agenda> {
  return {
    event: await getEvent(database),
    stages: await database.queryRows(
      sql`SELECT ${stageColumnsSql} FROM stages ORDER BY position, name`,
    ),
    sessions: await database.queryRows(
      sql`SELECT ${sessionColumnsSql} FROM sessions ORDER BY starts_at, ends_at DESC, id`,
    ),
  };
}

async function assertOnEventDay(
  database: Queryable,
  startsAt: string,
): Promise<void> {
  if (getUkDate(startsAt) !== (await getEvent(database)).date) {
    throw new ApiError(
      'invalid_request',
      'A session must start on the day of the event.',
    );
  }
}

export async function createSession(
  transaction: Transaction,
  fields: SessionFields,
): Promise<Session> {
  const {stageId, title, description, speakers, startsAt, endsAt} = fields;
  await assertOnEventDay(transaction, startsAt);
  transaction.publishEvent('everyone', {type: 'programme.changed'});
  return transaction.queryOne(sql`
    INSERT INTO sessions (stage_id, title, description, speakers, starts_at, ends_at)
    VALUES (${stageId}, ${title}, ${description}, ${speakers}, ${startsAt}, ${endsAt})
    RETURNING ${sessionColumnsSql}`);
}

export async function updateSession(
  transaction: Transaction,
  changes: InputOf<'updateSession'>,
): Promise<Session> {
  if (changes.startsAt) {
    await assertOnEventDay(transaction, changes.startsAt);
  }
  const session = await transaction.queryFirst<Session>(sql`
    UPDATE sessions SET
      stage_id = coalesce(${changes.stageId}, stage_id),
      title = coalesce(${changes.title}, title),
      description = coalesce(${changes.description}, description),
      speakers = coalesce(${changes.speakers}, speakers),
      starts_at = coalesce(${changes.startsAt}, starts_at),
      ends_at = coalesce(${changes.endsAt}, ends_at),
      is_cancelled = coalesce(${changes.isCancelled}, is_cancelled)
    WHERE id = ${changes.id} RETURNING ${sessionColumnsSql}`);
  transaction.publishEvent('everyone', {type: 'programme.changed'});
  return requireFound(session);
}
