import {z} from 'zod';
import {announcementSchema, stageSchema} from './areas/agenda';
import {pollSchema} from './areas/polls';
import {publicQuestionSchema} from './areas/questions';
import {idSchema} from './fields';

export const LIVE_PATH = '/live';

/** The server sends `ping` at this interval and the client answers `pong`. */
export const HEARTBEAT_INTERVAL_MS = 20_000;

/** Close code for a rejected token. A refused upgrade gives a phone no status to read. */
export const UNAUTHORISED_CLOSE_CODE = 4401;

/** Groups of server data. Each is also a cache tag in the app. */
export const resourceNames = [
  'Account',
  'Agenda',
  'Announcements',
  'Reminders',
  'Questions',
  'QuestionQueue',
  'Polls',
  'EditorPolls',
  'StageControls',
  'People',
  'Connections',
  'Conversations',
  'Messages',
  'Reports',
  'Meetings',
  'Sponsors',
  'SponsorSlots',
  'Quiz',
  'Leaderboard',
  'Leads',
  'Disclosures',
  'Tickets',
] as const;

export type ResourceName = (typeof resourceNames)[number];

export const liveEventSchema = z.discriminatedUnion('type', [
  // `ready` is the first frame of an authenticated connection.
  z.object({type: z.literal('ready')}),
  z.object({type: z.literal('ping')}),
  z.object({
    type: z.literal('resources.changed'),
    resources: z.array(z.enum(resourceNames)),
  }),
  z.object({type: z.literal('access.changed')}),
  z.object({type: z.literal('programme.changed')}),
  z.object({type: z.literal('nowNext.changed'), stage: stageSchema}),
  z.object({
    type: z.literal('announcement.new'),
    announcement: announcementSchema,
  }),
  z.object({type: z.literal('announcement.removed'), announcementId: idSchema}),
  z.object({type: z.literal('poll.opened'), poll: pollSchema}),
  z.object({type: z.literal('poll.closed'), poll: pollSchema}),
  z.object({
    type: z.literal('poll.tally'),
    pollId: idSchema,
    votes: z.array(z.number()),
  }),
  z.object({
    type: z.literal('question.changed'),
    question: publicQuestionSchema,
  }),
  z.object({
    type: z.literal('question.removed'),
    sessionId: idSchema,
    questionId: idSchema,
  }),
  z.object({
    type: z.literal('question.upvotes'),
    sessionId: idSchema,
    upvotes: z.record(z.string(), z.number()),
  }),
  z.object({
    type: z.literal('message.new'),
    messageId: idSchema,
    senderId: idSchema,
    recipientId: idSchema,
  }),
]);

export type LiveEvent = z.infer<typeof liveEventSchema>;

export type LiveEventOf<Type extends LiveEvent['type']> = Extract<
  LiveEvent,
  {type: Type}
>;
