import {z} from 'zod';
import type {EndpointTable} from '../endpoint';
import {
  createListSchema,
  createRequiredTextSchema,
  createTextSchema,
  fileSchema,
  idRequestSchema,
  idSchema,
  timeSchema,
} from '../fields';
import {limits} from '../limits';
import {personSchema} from './people';

export const meetingSchema = z
  .object({
    id: idSchema,
    kind: z.enum(['peer', 'sponsor']),
    requesterId: idSchema,
    inviteeId: idSchema,
    sponsorId: idSchema.nullable(),
    startsAt: timeSchema,
    durationMin: z.number(),
    place: z.string(),
    note: z.string().nullable(),
    status: z.enum([
      'requested',
      'accepted',
      'declined',
      'cancelled',
      'expired',
    ]),
    cancelReason: z.string().nullable(),
    /** The other party as the caller may see them: a person, a sponsor, or a lead's shared fields. */
    counterpart: personSchema.omit({id: true}),
  })
  .meta({id: 'Meeting'});

export type Meeting = z.infer<typeof meetingSchema>;

export const meetingEndpoints = {
  listMeetings: {
    method: 'GET',
    path: '/meetings',
    access: 'user',
    summary: 'Lists the caller’s meetings and demos by start time.',
    response: createListSchema(meetingSchema),
  },
  listBusySlots: {
    method: 'GET',
    path: '/people/:id/busy-slots',
    access: 'networking',
    summary: 'Lists the slots in which the caller or that person is busy.',
    request: idRequestSchema,
    response: createListSchema(timeSchema),
  },
  requestMeeting: {
    method: 'POST',
    path: '/meetings',
    access: 'networking',
    summary: 'Requests a meeting. A pending request holds no slot.',
    request: z.object({
      inviteeId: idSchema,
      startsAt: timeSchema,
      place: createRequiredTextSchema(limits.nameLength),
      note: createTextSchema(limits.noteLength).nullish(),
    }),
    response: meetingSchema,
  },
  acceptMeeting: {
    method: 'POST',
    path: '/meetings/:id/accept',
    access: 'networking',
    summary: 'Accepts a request, or answers `clash`.',
    request: idRequestSchema,
    response: meetingSchema,
  },
  declineMeeting: {
    method: 'POST',
    path: '/meetings/:id/decline',
    access: 'user',
    summary: 'Declines a request.',
    request: idRequestSchema,
    response: meetingSchema,
  },
  cancelMeeting: {
    method: 'POST',
    path: '/meetings/:id/cancel',
    access: 'user',
    summary: 'Cancels a request, meeting or demo and frees its slot.',
    request: z.object({
      id: idSchema,
      reason: createTextSchema(limits.noteLength).optional(),
    }),
    response: meetingSchema,
  },
  exportMeeting: {
    method: 'GET',
    path: '/meetings/:id/calendar',
    access: 'user',
    summary: 'Returns an accepted meeting as an iCalendar file.',
    request: idRequestSchema,
    isFileExport: true,
    response: fileSchema,
  },
} as const satisfies EndpointTable;

export function formatMeetingTitle({kind, counterpart}: Meeting): string {
  return `${kind === 'sponsor' ? 'Demo' : 'Meeting'} with ${counterpart.name}`;
}
