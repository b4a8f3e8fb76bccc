import type {
  InputOf,
  PlayableQuiz,
  QuizAttempt,
  QuizFields,
} from '@foyer/contract';
import sql from 'sql-template-tag';
import type {Transaction} from '../../platform/database';
import {ApiError, requireFound} from '../../platform/errors';

export async function startQuiz(
  transaction: Transaction,
  userId: string,
  typedCode: string,
): Promise<PlayableQuiz> {
  const standCode = typedCode.toUpperCase().replace(/[\s-]/g, '');
  const quiz = requireFound(
    await transaction.queryFirst<PlayableQuiz>(sql`
      SELECT quizzes.id, sponsor_id AS "sponsorId", name AS "sponsorName", questions
      FROM quizzes JOIN sponsors ON sponsors.id = sponsor_id WHERE stand_code = ${standCode}
      FOR SHARE OF quizzes`),
    'unknown_stand_code',
  );
  if (
    await transaction.hasRows(
      sql`SELECT FROM quiz_attempts WHERE quiz_id = ${quiz.id} AND user_id = ${userId} AND score IS NOT NULL`,
    )
  ) {
    throw new ApiError('already_attempted');
  }
  await transaction.execute(
    sql`INSERT INTO quiz_attempts (quiz_id, user_id) VALUES (${quiz.id}, ${userId}) ON CONFLICT DO NOTHING`,
  );
  // The stored questions include correctIndex, which must not reach a player.
  return {
    ...quiz,
    questions: quiz.questions.map(({text, options}) => ({text, options})),
  };
}

export async function submitQuiz(
  transaction: Transaction,
  userId: string,
  {id, answers}: InputOf<'submitQuiz'>,
  now: Date,
): Promise<QuizAttempt> {
  const {questions} = requireFound(
    await transaction.queryFirst<QuizFields>(sql`
      SELECT questions FROM quizzes JOIN quiz_attempts ON quiz_id = id WHERE id = ${id} AND user_id = ${userId}`),
  );
  if (answers.length !== questions.length) {
    throw new ApiError(
      'invalid_request',
      `answers: Expected ${questions.length} answers.`,
    );
  }
  const score = questions.filter(
    (question, index) => question.correctIndex === answers[index],
  ).length;
  const attempt = await transaction.queryFirst<QuizAttempt>(sql`
    UPDATE quiz_attempts SET score = ${score}, finished_at = ${now}
    WHERE quiz_id = ${id} AND user_id = ${userId} AND score IS NULL
    RETURNING quiz_id AS "quizId", user_id AS "userId", score, finished_at AS "finishedAt"`);
  if (!attempt) {
    throw new ApiError('already_attempted');
  }
  await transaction.execute(sql`
    UPDATE users SET quiz_score = coalesce(quiz_score, 0) + ${score}, quiz_finished_at = ${now}
    WHERE id = ${userId}`);
  return attempt;
}
