import {randomUUID} from 'node:crypto';
import type {InputOf, Message} from '@foyer/contract';
import sql from 'sql-template-tag';
import type {Transaction} from '../../platform/database';
import {ApiError, requireFound} from '../../platform/errors';
import {assertOwnsMedia} from '../media/media';
import {buildReachableSql} from '../people/visibility';
import {ensureConversation, messageColumnsSql} from './conversations';

export type OutgoingMessage = Omit<Message, 'sequence'> & {
  idempotencyKey: string | undefined;
};

export function buildOutgoingMessage(
  senderId: string,
  {recipientId, text, photoKey = null}: InputOf<'sendMessage'>,
  now: Date,
  idempotencyKey?: string,
): OutgoingMessage {
  return {
    id: randomUUID(),
    senderId,
    recipientId,
    text,
    photoKey,
    createdAt: now.toISOString(),
    idempotencyKey,
  };
}

/**
 * Inserts, in one statement, the messages that belong to an existing conversation
 * and break no rule. Returns undefined for each of the others.
 */
export async function insertMessages(
  transaction: Transaction,
  messages: OutgoingMessage[],
): Promise<(Message | undefined)[]> {
  const rows = await transaction.queryRows<{id: string; sequence: number}>(sql`
    INSERT INTO messages (id, sender_id, recipient_id, text, photo_key, created_at, idempotency_key)
    SELECT outgoing.* FROM json_to_recordset(${JSON.stringify(messages)}) AS outgoing (
      id uuid, "senderId" uuid, "recipientId" uuid, text text,
      "photoKey" uuid, "createdAt" timestamptz, "idempotencyKey" text)
    CROSS JOIN LATERAL (
      SELECT FROM conversations JOIN users person ON person.id = other_id
      WHERE user_id = "senderId" AND other_id = "recipientId" AND ${buildReachableSql(sql`"senderId"`)}
      FOR KEY SHARE OF conversations
    ) conversation
    WHERE "photoKey" IS NULL OR (SELECT owner_id FROM media WHERE key = "photoKey") = "senderId"
    ON CONFLICT DO NOTHING RETURNING id, sequence`);
  const sequencesById = new Map(rows.map(row => [row.id, row.sequence]));

  return messages.map(
    ({id, senderId, recipientId, text, photoKey, createdAt}) => {
      const sequence = sequencesById.get(id);
      if (sequence === undefined) {
        return undefined;
      }
      transaction.publishEvent(
        {userIds: [senderId, recipientId]},
        {type: 'message.new', messageId: id, senderId, recipientId},
      );
      return {id, sequence, senderId, recipientId, text, photoKey, createdAt};
    },
  );
}

async function findRetriedMessage(
  transaction: Transaction,
  outgoing: OutgoingMessage,
): Promise<Message | undefined> {
  const message = await transaction.queryFirst<Message>(sql`
    SELECT ${messageColumnsSql} FROM messages
    WHERE sender_id = ${outgoing.senderId} AND idempotency_key = ${outgoing.idempotencyKey}`);
  if (
    message &&
    (message.recipientId !== outgoing.recipientId ||
      message.text !== outgoing.text)
  ) {
    throw new ApiError('idempotency_key_reused');
  }
  return message;
}

/** Handles what `insertMessages` skips: a retry, the first message of a conversation, or a refusal. */
export async function sendSingleMessage(
  transaction: Transaction,
  outgoing: OutgoingMessage,
): Promise<Message> {
  const {senderId, recipientId, photoKey, createdAt} = outgoing;
  const retriedMessage = await findRetriedMessage(transaction, outgoing);
  if (retriedMessage) {
    return retriedMessage;
  }
  await ensureConversation(
    transaction,
    senderId,
    recipientId,
    new Date(createdAt),
  );
  if (photoKey) {
    await assertOwnsMedia(transaction, senderId, photoKey);
  }
  const [message] = await insertMessages(transaction, [outgoing]);
  // A concurrent retry may have been inserted since the first look-up.
  return requireFound(
    message ?? (await findRetriedMessage(transaction, outgoing)),
  );
}
