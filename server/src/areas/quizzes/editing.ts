import {randomInt} from 'node:crypto';
import type {Quiz, QuizFields} from '@foyer/contract';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database';
import {ApiError, requireFound} from '../../platform/errors';

// Omits the characters that are easily confused when a code is typed.
const STAND_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const STAND_CODE_LENGTH = 8;

function generateStandCode(): string {
  return Array.from(
    {length: STAND_CODE_LENGTH},
    () => STAND_CODE_ALPHABET[randomInt(STAND_CODE_ALPHABET.length)],
  ).join('');
}

export function findSponsorQuiz(
  database: Queryable,
  sponsorId: string,
): Promise<Quiz | undefined> {
  return database.queryFirst(sql`
    SELECT id, sponsor_id AS "sponsorId", stand_code AS "standCode", questions,
      (SELECT count(*) FROM quiz_attempts WHERE quiz_id = id) AS "attemptCount"
    FROM quizzes WHERE sponsor_id = ${sponsorId}`);
}

export async function saveQuiz(
  transaction: Transaction,
  sponsorId: string,
  {questions}: QuizFields,
): Promise<Quiz> {
  // The update waits for an attempt that is starting, so the count below includes it.
  await transaction.execute(sql`
    INSERT INTO quizzes (sponsor_id, stand_code, questions)
    VALUES (${sponsorId}, ${generateStandCode()}, ${JSON.stringify(questions)})
    ON CONFLICT (sponsor_id) DO UPDATE SET questions = excluded.questions`);
  const quiz = requireFound(await findSponsorQuiz(transaction, sponsorId));
  if (quiz.attemptCount > 0) {
    throw new ApiError('quiz_frozen');
  }
  transaction.publishChange({sponsorId}, 'Quiz');
  return quiz;
}
