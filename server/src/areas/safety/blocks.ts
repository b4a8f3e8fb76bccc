import type {Restriction} from '@foyer/contract';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database';
import {lockUsers} from '../account/users';
import {cancelMeetingsWhere} from '../meetings/transitions';
import {getVisiblePeer} from '../people/visibility';
import {publishVisibilityChange} from '../people/withdrawal';

const blockColumnsSql = sql`blocked_id AS "userId", blocked_name AS name, created_at AS "createdAt"`;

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
): Promise<Restriction[]> {
  return database.queryRows(
    sql`SELECT ${blockColumnsSql} FROM blocks WHERE blocker_id = ${blockerId} ORDER BY created_at DESC`,
  );
}

export async function blockUser(
  transaction: Transaction,
  blockerId: string,
  blockedId: string,
  now: Date,
): Promise<Restriction> {
  const userIds = [blockerId, blockedId];
  await lockUsers(transaction, userIds);
  const existingBlock = (await listBlocks(transaction, blockerId)).find(
    block => block.userId === blockedId,
  );
  if (existingBlock) {
    return existingBlock;
  }
  const {name} = await getVisiblePeer(transaction, blockerId, blockedId, now);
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
