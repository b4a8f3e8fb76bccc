import type {Block} from '@foyer/contract';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database';
import {requireFound} from '../../platform/errors';
import {lockUsers} from '../account/users';
import {cancelMeetingsWhere} from '../meetings/transitions';
import {buildReportableSql, buildVisibleSql} from '../people/visibility';
import {publishVisibilityChange} from '../people/withdrawal';

const blockColumnsSql = sql`blocker_id AS "blockerId", blocked_id AS "blockedId", blocked_name AS name, created_at AS "createdAt"`;

function publishBlockChange(
  transaction: Transaction,
  blockerId: string,
  blockedId: string,
): void {
  transaction.publishSignal('listing.changed', blockerId);
  transaction.publishSignal('listing.changed', blockedId);
  // The blocked person gets no event, whose timing would reveal the block.
  publishVisibilityChange(transaction, [blockerId]);
}

export function listBlocks(
  database: Queryable,
  blockerId: string,
): Promise<Block[]> {
  return database.queryRows(
    sql`SELECT ${blockColumnsSql} FROM blocks WHERE blocker_id = ${blockerId} ORDER BY created_at DESC`,
  );
}

export async function blockUser(
  transaction: Transaction,
  blockerId: string,
  blockedId: string,
  now: Date,
): Promise<Block> {
  const userIds = [blockerId, blockedId];
  await lockUsers(transaction, userIds);
  const existingBlock = (await listBlocks(transaction, blockerId)).find(
    block => block.blockedId === blockedId,
  );
  if (existingBlock) {
    return existingBlock;
  }
  const {name} = requireFound(
    await transaction.queryFirst<{name: string}>(sql`
      SELECT CASE WHEN ${buildVisibleSql(blockerId, now)} THEN name ELSE 'Attendee' END AS name
      FROM users person WHERE id = ${blockedId} AND ${buildReportableSql(blockerId, now)}`),
  );
  await cancelMeetingsWhere(
    transaction,
    sql`requester_id = ANY(${userIds}) AND invitee_id = ANY(${userIds})`,
    now,
  );

  publishBlockChange(transaction, blockerId, blockedId);
  return transaction.queryOne(sql`
    INSERT INTO blocks (blocker_id, blocked_id, blocked_name, created_at)
    VALUES (${blockerId}, ${blockedId}, ${name}, ${now}) RETURNING ${blockColumnsSql}`);
}

export async function unblockUser(
  transaction: Transaction,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await transaction.execute(
    sql`DELETE FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`,
  );
  publishBlockChange(transaction, blockerId, blockedId);
}
