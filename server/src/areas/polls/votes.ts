import type {Poll, VotablePoll, Vote} from '@foyer/contract';
import {uniq, uniqBy} from 'es-toolkit';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database';
import {ApiError} from '../../platform/errors';

export type Ballot = Vote & {idempotencyKey?: string};

function getVoterKey({pollId, userId}: Omit<Vote, 'optionId'>): string {
  return `${pollId}:${userId}`;
}

/** Inserts the valid ballots in one statement, and returns whether each was inserted. */
export async function insertBallots(
  transaction: Transaction,
  ballots: Ballot[],
): Promise<boolean[]> {
  const firstBallots = uniqBy(ballots, getVoterKey);
  // FOR SHARE makes the closing of a poll wait, so its final totals include these votes.
  // ORDER BY prevents a deadlock with a batch in another process that holds retries of the same votes.
  const insertedVotes = await transaction.queryRows<Omit<Vote, 'optionId'>>(sql`
    WITH ballots AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(firstBallots)})
        AS ("pollId" uuid, "userId" uuid, "optionId" uuid, "idempotencyKey" text)
    ), open_polls AS (
      SELECT id FROM polls WHERE status = 'open' AND id IN (SELECT "pollId" FROM ballots) FOR SHARE
    )
    INSERT INTO votes (poll_id, user_id, option_id, idempotency_key)
    SELECT ballots.* FROM ballots
    JOIN open_polls ON open_polls.id = "pollId"
    JOIN poll_options ON (poll_id, poll_options.id) = ("pollId", "optionId")
    CROSS JOIN LATERAL (SELECT FROM users WHERE id = "userId" FOR KEY SHARE) voter
    ORDER BY "pollId", "userId"
    ON CONFLICT DO NOTHING RETURNING poll_id AS "pollId", user_id AS "userId"`);

  uniq(insertedVotes.map(vote => vote.pollId)).forEach(pollId =>
    transaction.publishSignal('votes.changed', pollId),
  );
  const insertedKeys = new Set(insertedVotes.map(getVoterKey));
  const insertedBallots = new Set(
    firstBallots.filter(ballot => insertedKeys.has(getVoterKey(ballot))),
  );
  return ballots.map(ballot => insertedBallots.has(ballot));
}

/** For a ballot that was not inserted: returns if it retries a counted vote, otherwise throws the reason. */
export async function assertBallotIsRetry(
  database: Queryable,
  ballot: Ballot,
): Promise<void> {
  const poll = await database.queryFirst<
    Pick<Poll, 'status'> & {optionId: string | null; key: string | null}
  >(sql`
    SELECT status, option_id AS "optionId", idempotency_key AS key
    FROM polls LEFT JOIN votes ON poll_id = id AND user_id = ${ballot.userId}
    WHERE id = ${ballot.pollId} AND status <> 'draft'`);
  if (!poll) {
    throw new ApiError('not_found');
  }
  if (!poll.optionId) {
    throw poll.status === 'closed'
      ? new ApiError('poll_closed')
      : new ApiError('invalid_request', 'That is not an option of this poll.');
  }
  if (poll.key !== ballot.idempotencyKey || poll.optionId !== ballot.optionId) {
    throw new ApiError('already_voted');
  }
}

export async function attachOwnVotes(
  database: Queryable,
  userId: string,
  polls: Poll[],
): Promise<VotablePoll[]> {
  const votes = await database.queryRows<Omit<Vote, 'userId'>>(sql`
    SELECT poll_id AS "pollId", option_id AS "optionId" FROM votes WHERE user_id = ${userId}`);
  const optionIdsByPollId = new Map(
    votes.map(vote => [vote.pollId, vote.optionId]),
  );
  return polls.map(poll => ({
    ...poll,
    myOptionId: optionIdsByPollId.get(poll.id) ?? null,
  }));
}
