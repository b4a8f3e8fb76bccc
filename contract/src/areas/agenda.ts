import {z} from 'zod';
import type {EndpointTable} from '../endpoint';
import {
  createListSchema,
  createRequiredTextSchema,
  createTextSchema,
  emptySchema,
  idRequestSchema,
  idSchema,
  timeSchema,
} from '../fields';
import {limits} from '../limits';
import {eventSchema} from './event';

export const overrideSchema = z.object({
  nowSessionId: idSchema.nullable(),
  nextSessionId: idSchema.nullable(),
});

export const stageSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    order: z.number(),
    override: overrideSchema.nullable(),
  })
  .meta({id: 'Stage'});

export const sessionFieldsSchema = z.object({
  stageId: idSchema,
  title: createRequiredTextSchema(limits.sessionTitleLength),
  description: createTextSchema(limits.descriptionLength),
  speakers: z
    .array(createRequiredTextSchema(limits.sessionTitleLength))
    .max(limits.speakerCount),
  startsAt: timeSchema,
  endsAt: timeSchema,
});

const sessionSchema = sessionFieldsSchema
  .extend({
    id: idSchema,
    isCancelled: z.boolean(),
  })
  .meta({id: 'Session'});

const agendaSchema = z.object({
  event: eventSchema,
  stages: z.array(stageSchema),
  sessions: z.array(sessionSchema),
});

const reminderSchema = z
  .object({
    userId: idSchema,
    sessionId: idSchema,
    leadMinutes: z.number(),
    localNotificationId: z.string(),
  })
  .meta({id: 'Reminder'});

export const announcementSchema = z
  .object({
    id: idSchema,
    text: z.string(),
    createdAt: timeSchema,
  })
  .meta({id: 'Announcement'});

export type Stage = z.infer<typeof stageSchema>;
export type Override = z.infer<typeof overrideSchema>;
export type SessionFields = z.infer<typeof sessionFieldsSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type Agenda = z.infer<typeof agendaSchema>;
export type Reminder = z.infer<typeof reminderSchema>;
export type Announcement = z.infer<typeof announcementSchema>;

export const agendaEndpoints = {
  getEvent: {
    method: 'GET',
    path: '/event',
    access: 'public',
    summary:
      'Returns the event’s name, date and website, for the sign-in screen.',
    response: z.object({
      name: z.string(),
      date: z.string(),
      website: z.string(),
    }),
  },
  getAgenda: {
    method: 'GET',
    path: '/agenda',
    access: 'user',
    summary:
      'Returns the event, its stages and its sessions by start time. Supports ETag and gzip.',
    response: agendaSchema,
  },
  createSession: {
    method: 'POST',
    path: '/sessions',
    access: 'editor',
    summary: 'Adds a session.',
    request: sessionFieldsSchema,
    response: sessionSchema,
  },
  updateSession: {
    method: 'PATCH',
    path: '/sessions/:id',
    access: 'editor',
    summary: 'Edits, cancels or reinstates a session.',
    request: sessionSchema.partial().extend({id: idSchema}),
    response: sessionSchema,
  },
  listReminders: {
    method: 'GET',
    path: '/reminders',
    access: 'user',
    summary: 'Lists the caller’s reminders.',
    response: createListSchema(reminderSchema),
  },
  setReminder: {
    method: 'PUT',
    path: '/reminders/:sessionId',
    access: 'user',
    summary: 'Stores a reminder. Each phone schedules its own notification.',
    request: z.object({
      sessionId: idSchema,
      leadMinutes: z.int().min(0).max(120).default(limits.reminderLeadMinutes),
    }),
    response: reminderSchema,
  },
  removeReminder: {
    method: 'DELETE',
    path: '/reminders/:sessionId',
    access: 'user',
    summary: 'Removes a reminder.',
    request: z.object({sessionId: idSchema}),
    response: emptySchema,
  },
  listAnnouncements: {
    method: 'GET',
    path: '/announcements',
    access: 'user',
    summary: 'Lists announcements, newest first.',
    response: createListSchema(announcementSchema),
  },
  createAnnouncement: {
    method: 'POST',
    path: '/announcements',
    access: 'editor',
    summary: 'Publishes an announcement.',
    request: z.object({
      text: createRequiredTextSchema(limits.announcementLength),
    }),
    response: announcementSchema,
  },
  removeAnnouncement: {
    method: 'DELETE',
    path: '/announcements/:id',
    access: 'editor',
    summary: 'Removes an announcement.',
    request: idRequestSchema,
    response: emptySchema,
  },
} as const satisfies EndpointTable;
