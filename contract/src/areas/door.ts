import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import {z} from 'zod';
import type {EndpointTable} from '../endpoint';
import {createListSchema, idSchema, timeSchema} from '../fields';

const doorEntrySchema = z
  .object({
    id: idSchema,
    /** Increases with every change to any ticket. */
    revision: z.number(),
    name: z.string(),
    company: z.string(),
    type: z.string(),
    codeHashes: z.array(z.string()),
    isRevoked: z.boolean(),
    checkIn: z
      .object({scanId: z.string(), at: timeSchema, by: z.string()})
      .nullable(),
  })
  .meta({id: 'DoorEntry'});

const doorConflictSchema = z.object({
  id: z.string(),
  name: z.string(),
  outcome: z.enum(['duplicate', 'afterRevocation', 'afterTransfer']),
  scannedAt: timeSchema,
  scannedBy: z.string(),
});

const scanIdSchema = z.string().regex(/^[\w-]{8,64}$/);

export type DoorEntry = z.infer<typeof doorEntrySchema>;
export type DoorConflict = z.infer<typeof doorConflictSchema>;

/** The door list holds this digest of each QR payload and barcode, never the code. */
export function hashDoorCode(code: string): string {
  return bytesToHex(sha256(utf8ToBytes(code.trim())).subarray(0, 16));
}

export const doorEndpoints = {
  listDoorEntries: {
    method: 'GET',
    path: '/door/entries',
    access: 'editor',
    summary:
      'Pages through the tickets changed after the revision in `cursor`.',
    request: z.object({
      cursor: z
        .string()
        .regex(/^\d{1,15}$/)
        .default('0'),
    }),
    response: createListSchema(doorEntrySchema).extend({
      latestRevision: z.number(),
    }),
  },
  recordDoorScan: {
    method: 'PUT',
    path: '/door/scans/:id',
    access: 'editor',
    summary:
      'Records an admission that a lane has already made, under the lane’s own scan id.',
    request: z.object({
      id: scanIdSchema,
      ticketId: idSchema,
      /** Absent when the person was found by name. */
      codeHash: z.hex().length(32).optional(),
      scannedAt: timeSchema,
    }),
    response: doorEntrySchema,
  },
  undoDoorScan: {
    method: 'DELETE',
    path: '/door/scans/:id',
    access: 'editor',
    summary: 'Undoes an admission.',
    request: z.object({id: scanIdSchema}),
    response: doorEntrySchema,
  },
  listDoorConflicts: {
    method: 'GET',
    path: '/door/conflicts',
    access: 'editor',
    summary:
      'Lists second admissions and admissions after a revocation or transfer.',
    response: createListSchema(doorConflictSchema),
  },
} as const satisfies EndpointTable;
