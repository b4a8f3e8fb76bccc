import {
  limits,
  type Conversation,
  type InputOf,
  type List,
  type Message,
} from '@foyer/contract';
import {subHours} from 'date-fns';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database';
import {ApiError} from '../../platform/errors';
import {toPage} from '../../platform/http/lists';
import {lockUsers} from '../account/users';
import {
  buildReachableSql,
  getVisiblePeer,
  personJsonSql,
} from '../people/visibility';

export const messageColumnsSql = sql`
  id, sequence, sender_id AS "senderId", recipient_id AS "recipientId", text,
  photo_key AS "photoKey", created_at AS "createdAt"`;

type ThreadRange = {
  firstId: string | Sql;
  secondId: string | Sql;
  beforeSequence?: number;
  count: number;
};

/** Reads each direction separately, so that the primary key serves the order and the limit. */
function buildThreadQuery({
  firstId,
  secondId,
  beforeSequence = Number.MAX_SAFE_INTEGER,
  count,
}: ThreadRange): Sql {
  function buildDirectionQuery(
    senderId: string | Sql,
    recipientId: string | Sql,
  ): Sql {
    return sql`(
      SELECT ${messageColumnsSql} FROM messages
      WHERE sender_id = ${senderId} AND recipient_id = ${recipientId} AND sequence < ${beforeSequence}
      ORDER BY sequence DESC LIMIT ${count})`;
  }
  return sql`
    ${buildDirectionQuery(firstId, secondId)} UNION ALL ${buildDirectionQuery(secondId, firstId)}
    ORDER BY sequence DESC LIMIT ${count}`;
}

export async function listConversations(
  database: Queryable,
  userId: string,
): Promise<Conversation[]> {
  const rows = await database.queryRows<
    Omit<Conversation, 'lastMessage'> & Message
  >(sql`
    SELECT last_message.*, ${personJsonSql} AS person,
      (SELECT name FROM sponsors WHERE id = person.sponsor_id) AS "sponsorName",
      (SELECT count(*) FROM messages WHERE recipient_id = user_id AND sender_id = other_id AND NOT is_read)
        AS "unreadCount"
    FROM conversations
    JOIN users person ON person.id = other_id
    CROSS JOIN LATERAL (${buildThreadQuery({firstId: sql`user_id`, secondId: sql`other_id`, count: 1})}) last_message
    WHERE user_id = ${userId} AND ${buildReachableSql(userId)}
    ORDER BY sequence DESC`);
  return rows.map(({person, sponsorName, unreadCount, ...lastMessage}) => ({
    person,
    sponsorName,
    unreadCount,
    lastMessage,
  }));
}

export async function listMessages(
  database: Queryable,
  viewerId: string,
  {userId, cursor}: InputOf<'listMessages'>,
  now: Date,
): Promise<List<Message>> {
  await getVisiblePeer(database, viewerId, userId, now);
  const messages = await database.queryRows<Message>(
    buildThreadQuery({
      firstId: viewerId,
      secondId: userId,
      beforeSequence: cursor ? Number(cursor) : undefined,
      count: limits.pageSize + 1,
    }),
  );
  return toPage(messages, limits.pageSize, message => String(message.sequence));
}

export async function markConversationRead(
  transaction: Transaction,
  readerId: string,
  {userId, sequence}: InputOf<'markConversationRead'>,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE messages SET is_read = true
    WHERE recipient_id = ${readerId} AND sender_id = ${userId} AND NOT is_read AND sequence <= ${sequence}`);
}

/** Creates the conversation if it does not exist, within the sender's hourly cap. */
export async function ensureConversation(
  transaction: Transaction,
  senderId: string,
  recipientId: string,
  now: Date,
): Promise<void> {
  await lockUsers(transaction, [senderId, recipientId]);
  await getVisiblePeer(transaction, senderId, recipientId, now);
  const isNew = await transaction.hasRows(sql`
    INSERT INTO conversations (user_id, other_id, is_initiator, started_at)
    VALUES (${senderId}, ${recipientId}, true, ${now}), (${recipientId}, ${senderId}, false, ${now})
    ON CONFLICT DO NOTHING RETURNING user_id`);
  const recentConversations = await transaction.queryRows(sql`
    SELECT FROM conversations WHERE user_id = ${senderId} AND is_initiator AND started_at > ${subHours(now, 1)}`);
  if (isNew && recentConversations.length > limits.newConversationsPerHour) {
    throw new ApiError('too_many_conversations');
  }
}
