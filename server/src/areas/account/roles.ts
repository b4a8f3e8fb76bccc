import type {Role} from '@foyer/contract';
import sql from 'sql-template-tag';
import type {Transaction} from '../../platform/database';
import {cancelMeetingsWhere} from '../meetings/transitions';

/** `sponsorId` is set exactly when `role` is `sponsor`. Slots and demos for another sponsor end. */
export async function setUserRole(
  transaction: Transaction,
  userId: string,
  role: Role,
  sponsorId: string | null,
  now: Date,
): Promise<void> {
  await transaction.execute(
    sql`UPDATE users SET role = ${role}, sponsor_id = ${sponsorId} WHERE id = ${userId}`,
  );
  await transaction.execute(sql`
    DELETE FROM sponsor_slots WHERE representative_id = ${userId} AND sponsor_id IS DISTINCT FROM ${sponsorId}`);
  await cancelMeetingsWhere(
    transaction,
    sql`kind = 'sponsor' AND invitee_id = ${userId} AND sponsor_id IS DISTINCT FROM ${sponsorId}`,
    now,
  );
  transaction.publishEvent({userIds: [userId]}, {type: 'access.changed'});
}
