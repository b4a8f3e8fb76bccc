import type {InputOf, Reminder} from '@foyer/contract';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database';

const reminderColumnsSql = sql`
  user_id AS "userId", session_id AS "sessionId", lead_minutes AS "leadMinutes",
  'session:' || session_id AS "localNotificationId"`;

export function listReminders(
  database: Queryable,
  userId: string,
): Promise<Reminder[]> {
  return database.queryRows(
    sql`SELECT ${reminderColumnsSql} FROM reminders WHERE user_id = ${userId}`,
  );
}

export function setReminder(
  transaction: Transaction,
  userId: string,
  {sessionId, leadMinutes}: InputOf<'setReminder'>,
): Promise<Reminder> {
  transaction.publishChange({userIds: [userId]}, 'Reminders');
  return transaction.queryOne(sql`
    INSERT INTO reminders (user_id, session_id, lead_minutes) VALUES (${userId}, ${sessionId}, ${leadMinutes})
    ON CONFLICT (user_id, session_id) DO UPDATE SET lead_minutes = excluded.lead_minutes
    RETURNING ${reminderColumnsSql}`);
}

export async function removeReminder(
  transaction: Transaction,
  userId: string,
  sessionId: string,
): Promise<void> {
  transaction.publishChange({userIds: [userId]}, 'Reminders');
  await transaction.execute(
    sql`DELETE FROM reminders WHERE user_id = ${userId} AND session_id = ${sessionId}`,
  );
}
