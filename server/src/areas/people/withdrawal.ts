import sql from 'sql-template-tag';
import type {Transaction} from '../../platform/database';
import {cancelMeetingsWhere} from '../meetings/transitions';

/** Cancels the meetings of users who are being revoked, suspended or deleted, and tells their contacts' apps. */
export async function withdrawFromNetworking(
  transaction: Transaction,
  userIds: string[],
  now: Date,
): Promise<void> {
  if (userIds.length === 0) {
    return;
  }
  await cancelMeetingsWhere(
    transaction,
    sql`requester_id = ANY(${userIds}) OR invitee_id = ANY(${userIds})`,
    now,
  );
  const contacts = await transaction.queryRows<{id: string}>(sql`
    SELECT other_id AS id FROM conversations WHERE user_id = ANY(${userIds})
    UNION SELECT user_a FROM connections WHERE user_b = ANY(${userIds})
    UNION SELECT user_b FROM connections WHERE user_a = ANY(${userIds})`);
  publishVisibilityChange(
    transaction,
    contacts.map(contact => contact.id),
  );
}

export function publishVisibilityChange(
  transaction: Transaction,
  userIds: string[],
): void {
  transaction.publishChange(
    {userIds},
    'People',
    'Connections',
    'Conversations',
    'Messages',
  );
}
