import {z} from 'zod';
import type {EndpointTable} from '../endpoint';
import {
  createListSchema,
  createRequiredTextSchema,
  createTextSchema,
  emptySchema,
  fileSchema,
  idRequestSchema,
  idSchema,
  timeSchema,
} from '../fields';
import {limits} from '../limits';

export const personSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    title: z.string(),
    company: z.string(),
    photoKey: idSchema.nullable(),
  })
  .meta({id: 'Person'});

const profileSchema = personSchema
  .extend({
    bio: z.string(),
    industry: z.string().nullable(),
    interests: z.array(z.string()),
    sharedInterests: z.array(z.string()),
    acceptsMeetings: z.boolean(),
    sponsorName: z.string().nullable(),
    connection: z.object({id: idSchema, note: z.string()}).nullable(),
    contact: z
      .object({email: z.string(), phone: z.string(), link: z.string()})
      .nullable(),
  })
  .meta({id: 'Profile'});

const matchSchema = z
  .object({
    userId: idSchema,
    otherId: idSchema,
    score: z.number(),
    reasons: z.array(z.string()),
    person: personSchema,
  })
  .meta({id: 'Match'});

const connectionSchema = z
  .object({
    id: idSchema,
    userA: idSchema,
    userB: idSchema,
    source: z.literal('scan'),
    scannerId: idSchema,
    createdAt: timeSchema,
    note: z.string(),
    person: personSchema,
  })
  .meta({id: 'Connection'});

export const scanRequestSchema = z.object({
  qrPayload: createRequiredTextSchema(4096),
});

export type Person = z.infer<typeof personSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type Match = z.infer<typeof matchSchema>;
export type Connection = z.infer<typeof connectionSchema>;

export const peopleEndpoints = {
  searchPeople: {
    method: 'GET',
    path: '/people',
    access: 'networking',
    summary:
      'Pages through the directory by name. `q` searches name, company and interests.',
    request: z.object({
      q: createTextSchema(limits.nameLength).default(''),
      cursor: z.base64url().max(4000).optional(),
    }),
    response: createListSchema(personSchema),
  },
  getProfile: {
    method: 'GET',
    path: '/people/:id',
    access: 'networking',
    summary:
      'Returns a profile. A person the caller may not see answers like an unknown id.',
    request: idRequestSchema,
    response: profileSchema,
  },
  listMatches: {
    method: 'GET',
    path: '/matches',
    access: 'networking',
    summary: 'Lists the caller’s best matches, highest score first.',
    response: createListSchema(matchSchema),
  },
  listConnections: {
    method: 'GET',
    path: '/connections',
    access: 'user',
    summary: 'Lists the caller’s connections, newest first.',
    response: createListSchema(connectionSchema),
  },
  createConnection: {
    method: 'POST',
    path: '/connections',
    access: 'networking',
    summary: 'Connects the caller and the holder of a scanned ticket.',
    request: scanRequestSchema,
    response: connectionSchema.extend({isNew: z.boolean()}),
  },
  updateConnection: {
    method: 'PATCH',
    path: '/connections/:id',
    access: 'user',
    summary: 'Sets the caller’s private note on a connection.',
    request: z.object({
      id: idSchema,
      note: createTextSchema(limits.noteLength),
    }),
    response: connectionSchema,
  },
  removeConnection: {
    method: 'DELETE',
    path: '/connections/:id',
    access: 'user',
    summary:
      'Removes a connection for both people. Only the caller’s own scan restores it.',
    request: idRequestSchema,
    response: emptySchema,
  },
  exportConnections: {
    method: 'GET',
    path: '/connections/vcards',
    access: 'networking',
    summary:
      'Returns all connections, or the one with `userId`, as a vCard file.',
    request: z.object({userId: idSchema.optional()}),
    isFileExport: true,
    response: fileSchema,
  },
} as const satisfies EndpointTable;
