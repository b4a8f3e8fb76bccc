import type {SponsorSlot} from '@foyer/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database';
import {ApiError, requireFound} from '../../platform/errors';
import {lockUsers} from '../account/users';
import {buildReachableSql} from '../people/visibility';
import type {Representative} from './sponsors';

/** A slot whose representative the viewer cannot reach reads as booked, which reveals no block. */
export function querySlots(
  database: Queryable,
  viewerId: string,
  condition: Sql,
): Promise<SponsorSlot[]> {
  return database.queryRows(sql`
    SELECT slot.id, slot.sponsor_id AS "sponsorId", slot.starts_at AS "startsAt",
      EXISTS (SELECT FROM busy_slots WHERE user_id = person.id AND starts_at = slot.starts_at)
        OR NOT ${buildReachableSql(viewerId)} AS booked
    FROM sponsor_slots slot JOIN users person ON person.id = representative_id
    WHERE ${condition} ORDER BY slot.starts_at, slot.id`);
}

export function listSponsorSlots(
  database: Queryable,
  viewerId: string,
  sponsorId: string,
): Promise<SponsorSlot[]> {
  return querySlots(database, viewerId, sql`slot.sponsor_id = ${sponsorId}`);
}

export function listOwnSlots(
  database: Queryable,
  userId: string,
): Promise<SponsorSlot[]> {
  return querySlots(database, userId, sql`representative_id = ${userId}`);
}

export async function createSlots(
  transaction: Transaction,
  {userId, sponsorId}: Representative,
  slotTimes: string[],
): Promise<SponsorSlot[]> {
  if (slotTimes.length === 0) {
    throw new ApiError('invalid_slot');
  }
  await transaction.execute(sql`
    INSERT INTO sponsor_slots (sponsor_id, representative_id, starts_at)
    SELECT ${sponsorId}, ${userId}, unnest(${slotTimes}::timestamptz[]) ON CONFLICT DO NOTHING`);
  return querySlots(
    transaction,
    userId,
    sql`representative_id = ${userId} AND slot.starts_at = ANY(${slotTimes})`,
  );
}

export async function removeSlot(
  transaction: Transaction,
  userId: string,
  slotId: string,
): Promise<void> {
  await lockUsers(transaction, [userId]);
  const slot = await transaction.queryFirst<{hasBooking: boolean}>(sql`
    DELETE FROM sponsor_slots slot WHERE id = ${slotId} AND representative_id = ${userId}
    RETURNING EXISTS (
      SELECT FROM meetings
      WHERE kind = 'sponsor' AND status = 'accepted' AND invitee_id = ${userId} AND starts_at = slot.starts_at
    ) AS "hasBooking"`);
  if (requireFound(slot).hasBooking) {
    throw new ApiError(
      'stale_state',
      'This slot is booked. Cancel the booking first.',
    );
  }
}
