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
  webUrlSchema,
} from '../fields';
import {limits} from '../limits';
import {meetingSchema} from './meetings';

export const sponsorFieldsSchema = z.object({
  description: createTextSchema(limits.sponsorDescriptionLength),
  stand: createTextSchema(limits.interestLength),
  links: z
    .array(
      z.object({
        label: createRequiredTextSchema(limits.interestLength),
        url: webUrlSchema,
      }),
    )
    .max(limits.sponsorLinkCount),
});

const sponsorSchema = sponsorFieldsSchema
  .extend({
    id: idSchema,
    name: z.string(),
    logoKey: idSchema.nullable(),
    quiz: z
      .object({
        id: idSchema,
        questionCount: z.number(),
        myScore: z.number().nullable(),
      })
      .nullable(),
  })
  .meta({id: 'Sponsor'});

const sponsorSlotSchema = z
  .object({
    id: idSchema,
    sponsorId: idSchema,
    startsAt: timeSchema,
    /** True when the slot's representative has a demo or a meeting at that time. */
    booked: z.boolean(),
  })
  .meta({id: 'SponsorSlot'});

export type Sponsor = z.infer<typeof sponsorSchema>;
export type SponsorFields = z.infer<typeof sponsorFieldsSchema>;
export type SponsorSlot = z.infer<typeof sponsorSlotSchema>;

export const sponsorEndpoints = {
  listSponsors: {
    method: 'GET',
    path: '/sponsors',
    access: 'user',
    summary: 'Lists sponsors by name.',
    response: createListSchema(sponsorSchema),
  },
  updateSponsor: {
    method: 'PUT',
    path: '/sponsor/profile',
    access: 'sponsor',
    summary: 'Edits the profile of the caller’s sponsor.',
    request: sponsorFieldsSchema,
    response: sponsorSchema,
  },
  listSponsorSlots: {
    method: 'GET',
    path: '/sponsors/:id/slots',
    access: 'user',
    summary: 'Lists a sponsor’s demo slots.',
    request: idRequestSchema,
    response: createListSchema(sponsorSlotSchema),
  },
  bookSlot: {
    method: 'POST',
    path: '/sponsor-slots/:id/book',
    access: 'networking',
    summary:
      'Books a demo at once, or answers `slot_taken`. The sponsor gains a lead.',
    request: idRequestSchema,
    response: meetingSchema,
  },
  listMySlots: {
    method: 'GET',
    path: '/sponsor-slots',
    access: 'sponsor',
    summary: 'Lists the caller’s own demo slots.',
    response: createListSchema(sponsorSlotSchema),
  },
  createSlot: {
    method: 'POST',
    path: '/sponsor-slots',
    access: 'sponsor',
    summary: 'Offers one demo slot.',
    request: z.object({startsAt: timeSchema}),
    response: sponsorSlotSchema,
  },
  createSlotRange: {
    method: 'POST',
    path: '/sponsor-slots/range',
    access: 'sponsor',
    summary: 'Offers every slot from `startsAt` until `endsAt`.',
    request: z.object({startsAt: timeSchema, endsAt: timeSchema}),
    response: createListSchema(sponsorSlotSchema),
  },
  removeSlot: {
    method: 'DELETE',
    path: '/sponsor-slots/:id',
    access: 'sponsor',
    summary: 'Withdraws one of the caller’s slots that has no booking.',
    request: idRequestSchema,
    response: emptySchema,
  },
} as const satisfies EndpointTable;
