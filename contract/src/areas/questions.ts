import {z} from 'zod';
import type {EndpointTable} from '../endpoint';
import {
  createListSchema,
  createRequiredTextSchema,
  idRequestSchema,
  idSchema,
  timeSchema,
} from '../fields';
import {limits} from '../limits';

export const publicQuestionSchema = z
  .object({
    id: idSchema,
    sessionId: idSchema,
    text: z.string(),
    status: z.enum(['pending', 'approved', 'rejected']),
    upvotes: z.number(),
    isOnStage: z.boolean(),
    isAnswered: z.boolean(),
    createdAt: timeSchema,
  })
  .meta({id: 'PublicQuestion'});

const questionSchema = publicQuestionSchema
  .extend({
    /** Null unless the caller is the author. */
    authorId: idSchema.nullable(),
    isUpvoted: z.boolean(),
  })
  .meta({id: 'Question'});

const queuedQuestionSchema = publicQuestionSchema
  .extend({
    authorId: idSchema.nullable(),
    authorName: z.string().nullable(),
  })
  .meta({id: 'QueuedQuestion'});

export type PublicQuestion = z.infer<typeof publicQuestionSchema>;
export type Question = z.infer<typeof questionSchema>;
export type QueuedQuestion = z.infer<typeof queuedQuestionSchema>;

const moderation = {
  method: 'POST',
  access: 'editor',
  request: idRequestSchema,
  response: publicQuestionSchema,
} as const;

export const questionEndpoints = {
  listQuestions: {
    method: 'GET',
    path: '/sessions/:id/questions',
    access: 'user',
    summary:
      'Lists a session’s approved questions and all of the caller’s own.',
    request: idRequestSchema,
    response: createListSchema(questionSchema),
  },
  askQuestion: {
    method: 'POST',
    path: '/questions',
    access: 'networking',
    summary: 'Submits a question for approval.',
    request: z.object({
      sessionId: idSchema,
      text: createRequiredTextSchema(limits.questionLength),
    }),
    response: questionSchema,
  },
  setUpvote: {
    method: 'PUT',
    path: '/questions/:id/upvote',
    access: 'networking',
    summary: 'Gives or takes back the caller’s upvote.',
    request: z.object({id: idSchema, isUpvoted: z.boolean()}),
    response: questionSchema,
  },
  listQuestionQueue: {
    method: 'GET',
    path: '/stages/:id/questions',
    access: 'editor',
    summary:
      'Lists a stage’s pending and unanswered questions, with their authors.',
    request: idRequestSchema,
    response: createListSchema(queuedQuestionSchema),
  },
  approveQuestion: {
    ...moderation,
    path: '/questions/:id/approve',
    summary: 'Approves a pending question.',
  },
  rejectQuestion: {
    ...moderation,
    path: '/questions/:id/reject',
    summary: 'Rejects a pending question.',
  },
  retractQuestion: {
    ...moderation,
    path: '/questions/:id/retract',
    summary: 'Rejects a question that was approved.',
  },
  stageQuestion: {
    ...moderation,
    path: '/questions/:id/stage',
    summary: 'Puts an approved question on stage, replacing the previous one.',
  },
  answerQuestion: {
    ...moderation,
    path: '/questions/:id/answer',
    summary: 'Marks an approved question as answered.',
  },
} as const satisfies EndpointTable;

export const moderationActions = [
  'approveQuestion',
  'rejectQuestion',
  'retractQuestion',
  'stageQuestion',
  'answerQuestion',
] as const;

export type ModerationAction = (typeof moderationActions)[number];
