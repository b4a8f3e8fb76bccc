import type {Suspension} from '@foyer/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database';
import {lockUsers} from '../account/users';
import {withdrawFromNetworking} from '../people/withdrawal';

function buildSuspensionQuery(condition: Sql): Sql {
  return sql`
    SELECT user_id AS "userId", coalesce(name, 'Deleted account') AS name, suspensions.created_at AS "createdAt"
    FROM suspensions LEFT JOIN users ON id = user_id WHERE ${condition} ORDER BY suspensions.created_at DESC`;
}

function publishSuspensionChange(
  transaction: Transaction,
  userId: string,
): void {
  transaction.publishEvent({userIds: [userId]}, {type: 'access.changed'});
  transaction.publishChange('editors', 'Reports');
}

export function listSuspensions(database: Queryable): Promise<Suspension[]> {
  return database.queryRows(buildSuspensionQuery(sql`true`));
}

export async function suspendUser(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<Suspension> {
  await lockUsers(transaction, [userId]);
  await transaction.execute(
    sql`INSERT INTO suspensions (user_id, created_at) VALUES (${userId}, ${now}) ON CONFLICT DO NOTHING`,
  );
  await withdrawFromNetworking(transaction, [userId], now);
  publishSuspensionChange(transaction, userId);
  return transaction.queryOne(buildSuspensionQuery(sql`user_id = ${userId}`));
}

export async function liftSuspension(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await transaction.execute(
    sql`DELETE FROM suspensions WHERE user_id = ${userId}`,
  );
  publishSuspensionChange(transaction, userId);
}
