import type {
  ModerationAction,
  PublicQuestion,
  QueuedQuestion,
} from '@foyer/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database';
import {ApiError, requireFound} from '../../platform/errors';
import {publicQuestionColumnsSql} from './questions';

type ModeratedQuestion = PublicQuestion & {authorId: string | null};

const isOpenSql = sql`status = 'approved' AND NOT is_answered`;

/** `precondition` fails when another editor has decided first. */
const transitions: Record<
  ModerationAction,
  {precondition: Sql; assignments: Sql}
> = {
  approveQuestion: {
    precondition: sql`status = 'pending'`,
    assignments: sql`status = 'approved'`,
  },
  rejectQuestion: {
    precondition: sql`status = 'pending'`,
    assignments: sql`status = 'rejected'`,
  },
  retractQuestion: {
    precondition: sql`status = 'approved'`,
    assignments: sql`status = 'rejected', is_on_stage = false`,
  },
  stageQuestion: {
    precondition: sql`${isOpenSql} AND NOT is_on_stage`,
    assignments: sql`is_on_stage = true`,
  },
  answerQuestion: {
    precondition: isOpenSql,
    assignments: sql`is_answered = true, is_on_stage = false`,
  },
};

async function unstageOtherQuestions(
  transaction: Transaction,
  stageId: string,
  questionId: string,
): Promise<void> {
  const questions = await transaction.queryRows<PublicQuestion>(sql`
    UPDATE questions SET is_on_stage = false
    WHERE is_on_stage AND id <> ${questionId} AND session_id IN (SELECT id FROM sessions WHERE stage_id = ${stageId})
    RETURNING ${publicQuestionColumnsSql}`);
  questions.forEach(question =>
    transaction.publishEvent('everyone', {type: 'question.changed', question}),
  );
}

export async function moderateQuestion(
  transaction: Transaction,
  action: ModerationAction,
  questionId: string,
): Promise<PublicQuestion> {
  const {stageId} = requireFound(
    await transaction.queryFirst<{stageId: string}>(sql`
      SELECT stage_id AS "stageId" FROM questions JOIN sessions ON sessions.id = session_id
      WHERE questions.id = ${questionId}`),
  );
  await transaction.acquireLock(`questions:${stageId}`);
  const {precondition, assignments} = transitions[action];
  const row = await transaction.queryFirst<ModeratedQuestion>(sql`
    UPDATE questions SET ${assignments} WHERE id = ${questionId} AND ${precondition}
    RETURNING ${publicQuestionColumnsSql}, author_id AS "authorId"`);
  if (!row) {
    throw new ApiError(
      'stale_state',
      'Another editor has already dealt with this question.',
    );
  }

  const {authorId, ...question} = row;
  if (question.isOnStage) {
    await unstageOtherQuestions(transaction, stageId, questionId);
  }
  if (question.status === 'approved') {
    transaction.publishEvent('everyone', {type: 'question.changed', question});
  } else if (authorId) {
    transaction.publishEvent(
      {userIds: [authorId]},
      {type: 'question.changed', question},
    );
  }
  if (action === 'retractQuestion') {
    transaction.publishEvent('everyone', {
      type: 'question.removed',
      sessionId: question.sessionId,
      questionId,
    });
  }
  transaction.publishChange('editors', 'QuestionQueue');
  return question;
}

export function listQuestionQueue(
  database: Queryable,
  stageId: string,
): Promise<QueuedQuestion[]> {
  return database.queryRows(sql`
    SELECT ${publicQuestionColumnsSql}, author_id AS "authorId", users.name AS "authorName"
    FROM questions JOIN sessions ON sessions.id = session_id LEFT JOIN users ON users.id = author_id
    WHERE stage_id = ${stageId} AND (status = 'pending' OR ${isOpenSql})
    ORDER BY starts_at DESC, is_on_stage DESC, upvotes DESC, questions.created_at`);
}
