import {limits, type InputOf, type Question} from '@foyer/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database';
import {ApiError, requireFound} from '../../platform/errors';
import {lockUsers} from '../account/users';

const upvoteCountSql = sql`(SELECT count(*) FROM upvotes WHERE question_id = questions.id)`;

export const publicQuestionColumnsSql = sql`
  questions.id, session_id AS "sessionId", text, status, ${upvoteCountSql} AS upvotes,
  is_on_stage AS "isOnStage", is_answered AS "isAnswered", questions.created_at AS "createdAt"`;

function buildQuestionQuery(viewerId: string, condition: Sql): Sql {
  return sql`
    SELECT ${publicQuestionColumnsSql}, CASE WHEN author_id = ${viewerId} THEN author_id END AS "authorId",
      EXISTS (SELECT FROM upvotes WHERE question_id = questions.id AND user_id = ${viewerId}) AS "isUpvoted"
    FROM questions WHERE ${condition} AND (status = 'approved' OR author_id = ${viewerId})
    ORDER BY upvotes DESC, created_at`;
}

export function listQuestions(
  database: Queryable,
  viewerId: string,
  sessionId: string,
): Promise<Question[]> {
  return database.queryRows(
    buildQuestionQuery(viewerId, sql`session_id = ${sessionId}`),
  );
}

export async function askQuestion(
  transaction: Transaction,
  authorId: string,
  {sessionId, text}: InputOf<'askQuestion'>,
  now: Date,
): Promise<Question> {
  if (
    !(await transaction.hasRows(
      sql`SELECT FROM sessions WHERE id = ${sessionId} AND NOT is_cancelled`,
    ))
  ) {
    throw new ApiError(
      'not_found',
      'This session is no longer in the programme.',
    );
  }
  await lockUsers(transaction, [authorId]);
  const question = await transaction.queryFirst<{id: string}>(sql`
    INSERT INTO questions (session_id, author_id, text, created_at)
    SELECT ${sessionId}, ${authorId}, ${text}, ${now} FROM questions
    WHERE session_id = ${sessionId} AND author_id = ${authorId} AND status = 'pending'
    HAVING count(*) < ${limits.pendingQuestionsPerSession}
    RETURNING id`);
  const {id} = requireFound(question, 'too_many_questions');
  transaction.publishChange('editors', 'QuestionQueue');
  return transaction.queryOne(buildQuestionQuery(authorId, sql`id = ${id}`));
}

export async function setUpvote(
  transaction: Transaction,
  userId: string,
  {id, isUpvoted}: InputOf<'setUpvote'>,
): Promise<Question> {
  await transaction.execute(
    isUpvoted
      ? sql`INSERT INTO upvotes (question_id, user_id) VALUES (${id}, ${userId}) ON CONFLICT DO NOTHING`
      : sql`DELETE FROM upvotes WHERE question_id = ${id} AND user_id = ${userId}`,
  );
  const question = requireFound(
    await transaction.queryFirst<Question>(
      buildQuestionQuery(userId, sql`id = ${id} AND status = 'approved'`),
    ),
  );
  transaction.publishSignal('upvotes.changed', question.sessionId);
  return question;
}

/** Maps the id of each approved question to its upvotes. */
export async function getUpvoteCounts(
  database: Queryable,
  sessionId: string,
): Promise<Record<string, number>> {
  const rows = await database.queryRows<{id: string; upvotes: number}>(sql`
    SELECT id, ${upvoteCountSql} AS upvotes FROM questions WHERE session_id = ${sessionId} AND status = 'approved'`);
  return Object.fromEntries(rows.map(({id, upvotes}) => [id, upvotes]));
}
