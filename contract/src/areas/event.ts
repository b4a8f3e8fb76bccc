import {z} from 'zod';
import {createRequiredTextSchema, webUrlSchema} from '../fields';
import {limits} from '../limits';

const clockSchema = z.iso.time({
  precision: -1,
  error: 'Use a 24-hour time such as 08:00.',
});

const nameSchema = createRequiredTextSchema(limits.nameLength);

const tagListSchema = z
  .array(createRequiredTextSchema(limits.interestLength))
  .max(100)
  .default([]);

export const eventSchema = z
  .object({
    name: nameSchema,
    date: z.iso.date('Use a date such as 2027-03-18.'),
    opensAt: clockSchema,
    closesAt: clockSchema,
    website: webUrlSchema,
    venue: z.object({
      name: nameSchema,
      address: createRequiredTextSchema(limits.noteLength),
      latitude: z.number().min(-90).max(90),
      longitude: z.number().min(-180).max(180),
    }),
    interests: tagListSchema,
    industries: tagListSchema,
    meetingPoints: z.array(nameSchema).max(100).default([]),
    notes: z
      .array(
        z.object({
          label: nameSchema,
          text: createRequiredTextSchema(limits.noteLength),
        }),
      )
      .max(20)
      .default([]),
    privacyUrl: webUrlSchema.nullable().default(null),
    conductUrl: webUrlSchema.nullable().default(null),
  })
  .refine(event => event.opensAt < event.closesAt, {
    path: ['closesAt'],
    error: 'Must be later than opensAt.',
  })
  .meta({id: 'Event'});

export type EventDetails = z.infer<typeof eventSchema>;
