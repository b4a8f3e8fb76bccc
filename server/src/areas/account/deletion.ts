import sql from 'sql-template-tag';
import type {Transaction} from '../../platform/database';
import {eraseStoredResponses} from '../../platform/http/idempotency';
import {withdrawFromNetworking} from '../people/withdrawal';
import {lockUsers} from './users';

/** Deletes the user's row, from which the schema cascades to everything else of theirs. */
export async function deleteAccount(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  await lockUsers(transaction, [userId]);
  await withdrawFromNetworking(transaction, [userId], now);

  const leads = await transaction.queryRows<{
    id: string;
    sponsorId: string;
  }>(sql`
    SELECT id, sponsor_id AS "sponsorId" FROM leads WHERE user_id = ${userId}`);
  leads.forEach(({sponsorId}) =>
    transaction.publishChange({sponsorId}, 'Leads'),
  );

  const votes = await transaction.queryRows<{pollId: string}>(sql`
    SELECT poll_id AS "pollId" FROM votes WHERE user_id = ${userId}`);
  votes.forEach(({pollId}) =>
    transaction.publishSignal('votes.changed', pollId),
  );

  await eraseStoredResponses(transaction, [
    userId,
    ...leads.map(lead => lead.id),
  ]);
  await transaction.execute(
    sql`UPDATE blocks SET blocked_name = 'Deleted account' WHERE blocked_id = ${userId}`,
  );
  await transaction.execute(sql`DELETE FROM users WHERE id = ${userId}`);
  transaction.publishEvent({userIds: [userId]}, {type: 'access.changed'});
}
