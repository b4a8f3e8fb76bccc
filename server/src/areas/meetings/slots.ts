import {listSlotTimes} from '@foyer/contract';
import sql from 'sql-template-tag';
import type {Queryable} from '../../platform/database';
import {ApiError} from '../../platform/errors';
import {getEvent} from '../agenda/event';

export async function listFutureSlotTimes(
  database: Queryable,
  now: Date,
): Promise<string[]> {
  return listSlotTimes(await getEvent(database)).filter(
    time => new Date(time) > now,
  );
}

export async function assertFutureSlot(
  database: Queryable,
  startsAt: string,
  now: Date,
): Promise<void> {
  if (!(await listFutureSlotTimes(database, now)).includes(startsAt)) {
    throw new ApiError('invalid_slot');
  }
}

export async function listBusyTimes(
  database: Queryable,
  userIds: string[],
): Promise<string[]> {
  const slots = await database.queryRows<{startsAt: string}>(sql`
    SELECT DISTINCT starts_at AS "startsAt" FROM busy_slots WHERE user_id = ANY(${userIds}) ORDER BY starts_at`);
  return slots.map(slot => slot.startsAt);
}
