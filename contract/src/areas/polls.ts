import {z} from 'zod';
import type {EndpointTable} from '../endpoint';
import {
  createListSchema,
  createRequiredTextSchema,
  emptySchema,
  idRequestSchema,
  idSchema,
  timeSchema,
} from '../fields';
import {limits} from '../limits';

export const pollSchema = z
  .object({
    id: idSchema,
    sessionId: idSchema.nullable(),
    question: z.string(),
    options: z.array(
      z.object({id: idSchema, label: z.string(), votes: z.number()}),
    ),
    status: z.enum(['draft', 'open', 'closed']),
    openedAt: timeSchema.nullable(),
  })
  .meta({id: 'Poll'});

const votablePollSchema = pollSchema
  .extend({myOptionId: idSchema.nullable()})
  .meta({id: 'VotablePoll'});

export const optionLabelsSchema = z
  .array(createRequiredTextSchema(limits.optionLength))
  .min(2, 'Give at least two options.')
  .max(limits.optionCount);

export const pollFieldsSchema = z.object({
  question: createRequiredTextSchema(limits.questionLength),
  options: optionLabelsSchema,
  sessionId: idSchema.nullish(),
});

const voteSchema = z.object({
  pollId: idSchema,
  userId: idSchema,
  optionId: idSchema,
});

export type Poll = z.infer<typeof pollSchema>;
export type VotablePoll = z.infer<typeof votablePollSchema>;
export type PollFields = z.infer<typeof pollFieldsSchema>;
export type Vote = z.infer<typeof voteSchema>;

export const pollEndpoints = {
  listPolls: {
    method: 'GET',
    path: '/polls',
    access: 'user',
    summary: 'Lists open and closed polls, with the caller’s own vote.',
    response: createListSchema(votablePollSchema),
  },
  castVote: {
    method: 'POST',
    path: '/polls/:id/votes',
    access: 'user',
    summary: 'Casts the caller’s one vote in an open poll.',
    request: z.object({id: idSchema, optionId: idSchema}),
    response: voteSchema,
  },
  listDraftPolls: {
    method: 'GET',
    path: '/poll-drafts',
    access: 'editor',
    summary: 'Lists the polls that have not been opened.',
    response: createListSchema(pollSchema),
  },
  createPoll: {
    method: 'POST',
    path: '/polls',
    access: 'editor',
    summary: 'Creates a draft poll.',
    request: pollFieldsSchema,
    response: pollSchema,
  },
  updatePoll: {
    method: 'PUT',
    path: '/polls/:id',
    access: 'editor',
    summary: 'Replaces a draft poll.',
    request: pollFieldsSchema.extend({id: idSchema}),
    response: pollSchema,
  },
  deletePoll: {
    method: 'DELETE',
    path: '/polls/:id',
    access: 'editor',
    summary: 'Deletes a draft poll.',
    request: idRequestSchema,
    response: emptySchema,
  },
  openPoll: {
    method: 'POST',
    path: '/polls/:id/open',
    access: 'editor',
    summary: 'Opens a draft poll.',
    request: idRequestSchema,
    response: pollSchema,
  },
  closePoll: {
    method: 'POST',
    path: '/polls/:id/close',
    access: 'editor',
    summary: 'Closes a poll and fixes its totals.',
    request: idRequestSchema,
    response: pollSchema,
  },
} as const satisfies EndpointTable;

export function getVoteCount(poll: Poll): number {
  return poll.options.reduce((total, option) => total + option.votes, 0);
}

export function getVotePercentage(poll: Poll, votes: number): number {
  return Math.round((100 * votes) / Math.max(getVoteCount(poll), 1));
}
