import type {Poll, PollFields} from '@foyer/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database';
import {ApiError, requireFound} from '../../platform/errors';

const voteCountSql = sql`(SELECT count(*) FROM votes WHERE option_id = poll_options.id)`;

/** Lists the most recently opened poll first, and drafts in order of creation. */
export function queryPolls(
  database: Queryable,
  condition: Sql,
): Promise<Poll[]> {
  return database.queryRows(sql`
    SELECT id, session_id AS "sessionId", question, status, opened_at AS "openedAt", (
      SELECT json_agg(
        json_build_object('id', id, 'label', label, 'votes', coalesce(final_votes, ${voteCountSql}))
        ORDER BY position)
      FROM poll_options WHERE poll_id = polls.id
    ) AS options
    FROM polls WHERE ${condition} ORDER BY opened_at DESC, sequence`);
}

export async function getPoll(
  database: Queryable,
  pollId: string,
): Promise<Poll> {
  const [poll] = await queryPolls(database, sql`id = ${pollId}`);
  return requireFound(poll);
}

async function lockPoll(
  transaction: Transaction,
  pollId: string,
  expectedStatus: Poll['status'],
): Promise<void> {
  const {status} = requireFound(
    await transaction.queryFirst<Pick<Poll, 'status'>>(
      sql`SELECT status FROM polls WHERE id = ${pollId} FOR UPDATE`,
    ),
  );
  if (status !== expectedStatus) {
    throw new ApiError(
      'stale_state',
      status === 'draft'
        ? 'This poll has not been opened.'
        : `This poll is already ${status}.`,
    );
  }
}

async function replaceOptions(
  transaction: Transaction,
  pollId: string,
  labels: string[],
): Promise<Poll> {
  await transaction.execute(
    sql`DELETE FROM poll_options WHERE poll_id = ${pollId}`,
  );
  await transaction.execute(sql`
    INSERT INTO poll_options (poll_id, label, position)
    SELECT ${pollId}, * FROM unnest(${labels}::text[]) WITH ORDINALITY`);
  transaction.publishChange('editors', 'EditorPolls');
  return getPoll(transaction, pollId);
}

export async function createPoll(
  transaction: Transaction,
  {question, options, sessionId}: PollFields,
): Promise<Poll> {
  const {id} = await transaction.queryOne<{id: string}>(sql`
    INSERT INTO polls (question, session_id) VALUES (${question}, ${sessionId}) RETURNING id`);
  return replaceOptions(transaction, id, options);
}

export async function updatePoll(
  transaction: Transaction,
  pollId: string,
  {question, options, sessionId}: PollFields,
): Promise<Poll> {
  await lockPoll(transaction, pollId, 'draft');
  await transaction.execute(
    sql`UPDATE polls SET question = ${question}, session_id = ${sessionId} WHERE id = ${pollId}`,
  );
  return replaceOptions(transaction, pollId, options);
}

export async function deletePoll(
  transaction: Transaction,
  pollId: string,
): Promise<void> {
  await lockPoll(transaction, pollId, 'draft');
  await transaction.execute(sql`DELETE FROM polls WHERE id = ${pollId}`);
  transaction.publishChange('editors', 'EditorPolls');
}

export async function openPoll(
  transaction: Transaction,
  pollId: string,
  now: Date,
): Promise<Poll> {
  await lockPoll(transaction, pollId, 'draft');
  await transaction.execute(
    sql`UPDATE polls SET status = 'open', opened_at = ${now} WHERE id = ${pollId}`,
  );
  const poll = await getPoll(transaction, pollId);
  transaction.publishEvent('everyone', {type: 'poll.opened', poll});
  transaction.publishChange('editors', 'EditorPolls');
  return poll;
}

export async function closePoll(
  transaction: Transaction,
  pollId: string,
  now: Date,
): Promise<Poll> {
  await lockPoll(transaction, pollId, 'open');
  await transaction.execute(
    sql`UPDATE polls SET status = 'closed', closed_at = ${now} WHERE id = ${pollId}`,
  );
  await transaction.execute(
    sql`UPDATE poll_options SET final_votes = ${voteCountSql} WHERE poll_id = ${pollId}`,
  );
  const poll = await getPoll(transaction, pollId);
  transaction.publishEvent('everyone', {type: 'poll.closed', poll});
  return poll;
}
