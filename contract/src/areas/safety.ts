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

const userRequestSchema = z.object({userId: idSchema});

const blockSchema = z
  .object({
    blockerId: idSchema,
    blockedId: idSchema,
    name: z.string(),
    createdAt: timeSchema,
  })
  .meta({id: 'Block'});

const suspensionSchema = z
  .object({userId: idSchema, name: z.string(), createdAt: timeSchema})
  .meta({id: 'Suspension'});

const reportSchema = z
  .object({
    id: idSchema,
    kind: z.enum(['profile', 'message']),
    subjectId: idSchema,
    subjectName: z.string(),
    reporterName: z.string().nullable(),
    reason: z.string(),
    content: z.string(),
    photoKey: idSchema.nullable(),
    createdAt: timeSchema,
  })
  .meta({id: 'Report'});

export type Block = z.infer<typeof blockSchema>;
export type Suspension = z.infer<typeof suspensionSchema>;
export type Report = z.infer<typeof reportSchema>;

export const safetyEndpoints = {
  listBlocks: {
    method: 'GET',
    path: '/blocks',
    access: 'user',
    summary: 'Lists the people whom the caller has blocked.',
    response: createListSchema(blockSchema),
  },
  blockUser: {
    method: 'POST',
    path: '/blocks',
    access: 'user',
    summary:
      'Blocks a person silently, both ways, and cancels shared meetings.',
    request: userRequestSchema,
    response: blockSchema,
  },
  unblockUser: {
    method: 'DELETE',
    path: '/blocks/:userId',
    access: 'user',
    summary: 'Removes the caller’s block.',
    request: userRequestSchema,
    response: emptySchema,
  },
  createReport: {
    method: 'POST',
    path: '/reports',
    access: 'user',
    summary:
      'Reports a profile, or with `messageId` a message received from that person.',
    request: z.object({
      userId: idSchema,
      messageId: idSchema.optional(),
      reason: createRequiredTextSchema(limits.noteLength),
    }),
    response: z.object({id: idSchema}),
  },
  listReports: {
    method: 'GET',
    path: '/reports',
    access: 'editor',
    summary: 'Lists open reports with their copy of what was reported.',
    response: createListSchema(reportSchema),
  },
  closeReport: {
    method: 'DELETE',
    path: '/reports/:id',
    access: 'editor',
    summary: 'Closes a report and erases its copy.',
    request: idRequestSchema,
    response: emptySchema,
  },
  listSuspensions: {
    method: 'GET',
    path: '/suspensions',
    access: 'editor',
    summary: 'Lists suspended people.',
    response: createListSchema(suspensionSchema),
  },
  suspendUser: {
    method: 'POST',
    path: '/suspensions',
    access: 'editor',
    summary: 'Suspends a person from networking and Q&A.',
    request: userRequestSchema,
    response: suspensionSchema,
  },
  liftSuspension: {
    method: 'DELETE',
    path: '/suspensions/:userId',
    access: 'editor',
    summary: 'Lifts a suspension.',
    request: userRequestSchema,
    response: emptySchema,
  },
} as const satisfies EndpointTable;
