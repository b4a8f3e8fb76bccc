import {z} from 'zod';
import type {EndpointTable} from '../endpoint';
import {
  createListSchema,
  createRequiredTextSchema,
  fileSchema,
  idSchema,
  timeSchema,
} from '../fields';
import {limits} from '../limits';
import {optionLabelsSchema} from './polls';

const playableQuestionSchema = z.object({
  text: createRequiredTextSchema(limits.questionLength),
  options: optionLabelsSchema,
});

const quizQuestionSchema = playableQuestionSchema
  .extend({correctIndex: z.int().min(0, 'Choose the correct answer.')})
  .refine(question => question.correctIndex < question.options.length, {
    path: ['correctIndex'],
    error: 'Choose the correct answer.',
  });

export const quizFieldsSchema = z.object({
  questions: z.array(quizQuestionSchema).min(1).max(limits.quizQuestionCount),
});

const quizSchema = quizFieldsSchema
  .extend({
    id: idSchema,
    sponsorId: idSchema,
    standCode: z.string(),
    attemptCount: z.number(),
  })
  .meta({id: 'Quiz'});

const playableQuizSchema = z.object({
  id: idSchema,
  sponsorId: idSchema,
  sponsorName: z.string(),
  questions: z.array(playableQuestionSchema),
});

const quizAttemptSchema = z.object({
  quizId: idSchema,
  userId: idSchema,
  score: z.number(),
  finishedAt: timeSchema,
});

const rankingSchema = z
  .object({
    rank: z.number(),
    name: z.string(),
    score: z.number(),
    isMe: z.boolean(),
  })
  .meta({id: 'Ranking'});

export type Quiz = z.infer<typeof quizSchema>;
export type QuizFields = z.infer<typeof quizFieldsSchema>;
export type PlayableQuiz = z.infer<typeof playableQuizSchema>;
export type QuizAttempt = z.infer<typeof quizAttemptSchema>;
export type Ranking = z.infer<typeof rankingSchema>;

export const quizEndpoints = {
  startQuiz: {
    method: 'POST',
    path: '/quizzes/start',
    access: 'user',
    summary:
      'Starts or resumes the caller’s one attempt and returns the questions without answers.',
    request: z.object({standCode: createRequiredTextSchema(4096)}),
    response: playableQuizSchema,
  },
  submitQuiz: {
    method: 'POST',
    path: '/quizzes/:id/attempts',
    access: 'user',
    summary:
      'Marks a started attempt. `answers` holds one option index per question.',
    request: z.object({
      id: idSchema,
      answers: z
        .array(z.int().min(0).lt(limits.optionCount))
        .max(limits.quizQuestionCount),
    }),
    response: quizAttemptSchema,
  },
  getLeaderboard: {
    method: 'GET',
    path: '/leaderboard',
    access: 'user',
    summary: 'Lists the top 50 and the caller’s own rank.',
    response: createListSchema(rankingSchema).extend({
      me: rankingSchema.nullable(),
    }),
  },
  getMyQuiz: {
    method: 'GET',
    path: '/sponsor/quiz',
    access: 'sponsor',
    summary: 'Returns the sponsor’s quiz with its answers and stand code.',
    response: z.object({quiz: quizSchema.nullable()}),
  },
  exportStandCode: {
    method: 'GET',
    path: '/sponsor/quiz/code',
    access: 'sponsor',
    summary: 'Returns the stand code as a PNG of its QR code.',
    isFileExport: true,
    response: fileSchema,
  },
  saveQuiz: {
    method: 'PUT',
    path: '/sponsor/quiz',
    access: 'sponsor',
    summary: 'Creates or replaces the sponsor’s quiz, until its first attempt.',
    request: quizFieldsSchema,
    response: quizSchema,
  },
} as const satisfies EndpointTable;
