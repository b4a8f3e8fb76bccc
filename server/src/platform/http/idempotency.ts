import sql from 'sql-template-tag';
import type {Transaction} from '../database';
import {ApiError} from '../errors';
import {hashText} from '../secrets';

type Attempt = {userId: string; key: string; request: unknown};

/**
 * Runs `work` once per user and key. A concurrent attempt waits on the inserted
 * row. A refusal rolls the row back, so only successful responses are replayed.
 */
export async function runIdempotently<Response>(
  transaction: Transaction,
  {userId, key, request}: Attempt,
  work: () => Promise<Response>,
): Promise<Response> {
  const requestHash = hashText(JSON.stringify(request));
  const isFirstAttempt = await transaction.hasRows(sql`
    INSERT INTO idempotency_keys (user_id, key, request_hash) VALUES (${userId}, ${key}, ${requestHash})
    ON CONFLICT DO NOTHING RETURNING key`);

  if (isFirstAttempt) {
    const response = await work();
    await transaction.execute(sql`
      UPDATE idempotency_keys SET response = ${JSON.stringify(response)}
      WHERE user_id = ${userId} AND key = ${key}`);
    return response;
  }

  const previous = await transaction.queryFirst<{response: Response}>(sql`
    SELECT response FROM idempotency_keys
    WHERE user_id = ${userId} AND key = ${key} AND request_hash = ${requestHash}`);
  if (!previous) {
    throw new ApiError('idempotency_key_reused');
  }
  return previous.response;
}

/** Erases the stored responses that belong to, or mention, any of `ids`. */
export async function eraseStoredResponses(
  transaction: Transaction,
  ids: string[],
): Promise<void> {
  await transaction.execute(sql`
    DELETE FROM idempotency_keys
    WHERE user_id = ANY(${ids}) OR response::text LIKE ANY(${ids.map(id => `%${id}%`)})`);
}
