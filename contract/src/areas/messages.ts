import {z} from 'zod';
import type {EndpointTable} from '../endpoint';
import {
  createListSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  timeSchema,
} from '../fields';
import {limits} from '../limits';
import {personSchema} from './people';

const messageSchema = z
  .object({
    id: idSchema,
    /** Increases with each message, and orders a thread. */
    sequence: z.number(),
    senderId: idSchema,
    recipientId: idSchema,
    text: z.string(),
    photoKey: idSchema.nullable(),
    createdAt: timeSchema,
  })
  .meta({id: 'Message'});

const conversationSchema = z
  .object({
    person: personSchema,
    /** Set when `person` represents a sponsor. */
    sponsorName: z.string().nullable(),
    lastMessage: messageSchema,
    unreadCount: z.number(),
  })
  .meta({id: 'Conversation'});

export type Message = z.infer<typeof messageSchema>;
export type Conversation = z.infer<typeof conversationSchema>;

export const messageEndpoints = {
  listConversations: {
    method: 'GET',
    path: '/conversations',
    access: 'user',
    summary: 'Lists the caller’s conversations, most recent first.',
    response: createListSchema(conversationSchema),
  },
  listMessages: {
    method: 'GET',
    path: '/conversations/:userId/messages',
    access: 'user',
    summary: 'Pages through a thread, newest first.',
    request: z.object({
      userId: idSchema,
      cursor: z
        .string()
        .regex(/^\d{1,15}$/)
        .optional(),
    }),
    response: createListSchema(messageSchema),
  },
  markConversationRead: {
    method: 'POST',
    path: '/conversations/:userId/read',
    access: 'user',
    summary: 'Marks the messages up to `sequence` as read.',
    request: z.object({userId: idSchema, sequence: z.int().min(0)}),
    response: emptySchema,
  },
  sendMessage: {
    method: 'POST',
    path: '/messages',
    access: 'networking',
    summary: 'Sends text, a photo or both to a person the caller may see.',
    request: z
      .object({
        recipientId: idSchema,
        text: createTextSchema(limits.messageLength).default(''),
        photoKey: idSchema.nullish(),
      })
      .refine(message => message.text || message.photoKey, {
        path: ['text'],
        error: 'Write a message or add a photo.',
      }),
    response: messageSchema,
  },
  suggestOpeners: {
    method: 'POST',
    path: '/ai/openers',
    access: 'networking',
    summary:
      'Generates three opening lines from the caller’s and another public profile.',
    request: z.object({profileIds: z.tuple([idSchema, idSchema])}),
    response: z.object({drafts: z.array(z.string()).length(3)}),
  },
} as const satisfies EndpointTable;
