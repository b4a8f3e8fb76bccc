import {z} from 'zod';
import type {EndpointTable} from '../endpoint';
import {
  createListSchema,
  createTextSchema,
  fileSchema,
  idSchema,
  timeSchema,
} from '../fields';
import {limits} from '../limits';
import {scanRequestSchema} from './people';

const leadSourceSchema = z.enum(['scan', 'booking']);

const leadSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    title: z.string(),
    company: z.string(),
    email: z.string().nullable(),
    source: leadSourceSchema,
    note: z.string(),
    createdAt: timeSchema,
  })
  .meta({id: 'Lead'});

/** `basic` shares name, title and company. `email` adds the address. */
const consentSchema = z.enum(['basic', 'email', 'withdrawn']);

/** A lead as its subject sees it. */
const disclosureSchema = z
  .object({
    sponsorId: idSchema,
    sponsorName: z.string(),
    logoKey: idSchema.nullable(),
    source: leadSourceSchema,
    /** Null until the attendee answers the prompt.meta({id: 'Disclosure'}); the sponsor then has the `basic` fields. */
    consent: consentSchema.nullable(),
    createdAt: timeSchema,
    decidedAt: timeSchema.nullable(),
  })
  .meta({id: 'Disclosure'});

export type Lead = z.infer<typeof leadSchema>;
export type Consent = z.infer<typeof consentSchema>;
export type Disclosure = z.infer<typeof disclosureSchema>;

export const leadEndpoints = {
  listLeads: {
    method: 'GET',
    path: '/leads',
    access: 'sponsor',
    summary: 'Lists the leads of the caller’s sponsor, newest first.',
    response: createListSchema(leadSchema),
  },
  scanVisitor: {
    method: 'POST',
    path: '/leads',
    access: 'sponsor',
    summary: 'Records the holder of a scanned ticket as a lead.',
    request: scanRequestSchema,
    response: leadSchema.extend({isNew: z.boolean()}),
  },
  updateLead: {
    method: 'PATCH',
    path: '/leads/:id',
    access: 'sponsor',
    summary: 'Sets the note that the sponsor’s representatives share.',
    request: z.object({
      id: idSchema,
      note: createTextSchema(limits.noteLength),
    }),
    response: leadSchema,
  },
  exportLeads: {
    method: 'GET',
    path: '/leads/export',
    access: 'sponsor',
    summary: 'Returns the leads as a CSV file with formulas neutralised.',
    isFileExport: true,
    response: fileSchema,
  },
  listDisclosures: {
    method: 'GET',
    path: '/me/disclosures',
    access: 'user',
    summary: 'Lists the sponsors that received the caller’s details.',
    response: createListSchema(disclosureSchema),
  },
  setConsent: {
    method: 'PUT',
    path: '/me/disclosures/:sponsorId',
    access: 'user',
    summary:
      'Gives a sponsor the caller’s address, takes it back, or withdraws the lead.',
    request: z.object({sponsorId: idSchema, consent: consentSchema}),
    response: disclosureSchema,
  },
} as const satisfies EndpointTable;
