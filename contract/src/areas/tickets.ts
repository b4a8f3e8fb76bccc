import {z} from 'zod';
import type {EndpointTable} from '../endpoint';
import {
  createListSchema,
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  fileSchema,
  idRequestSchema,
  idSchema,
  timeSchema,
} from '../fields';
import {limits} from '../limits';

/** Starts every `qrPayload`, so a phone can reject a foreign code without the network. */
export const QR_PAYLOAD_PREFIX = 'foyer:';

const deskTicketSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    name: z.string(),
    company: z.string(),
    type: z.string(),
    status: z.enum(['valid', 'checkedIn', 'revoked']),
    checkedInAt: timeSchema.nullable(),
  })
  .meta({id: 'DeskTicket'});

const ticketSchema = deskTicketSchema
  .extend({qrPayload: z.string()})
  .meta({id: 'Ticket'});

export const holderFieldsSchema = z.object({
  email: emailSchema,
  name: createRequiredTextSchema(limits.nameLength),
  company: createTextSchema(limits.nameLength),
});

/** A ticket as a seller describes it, in an export or a feed call. */
export const sourceTicketSchema = z.object({
  id: createRequiredTextSchema(limits.linkLength),
  email: emailSchema,
  name: createTextSchema(limits.nameLength).default(''),
  title: createTextSchema(limits.nameLength).default(''),
  company: createTextSchema(limits.nameLength).default(''),
  type: createRequiredTextSchema(limits.nameLength).default('Attendee'),
  barcode: createRequiredTextSchema(limits.linkLength).nullable().default(null),
  status: z.enum(['valid', 'revoked']).default('valid'),
});

const ticketSyncReportSchema = z.object({
  added: z.number(),
  changed: z.number(),
  transferred: z.number(),
  revoked: z.number(),
  unchanged: z.number(),
  conflicts: z.array(z.object({id: z.string(), message: z.string()})),
});

export type Ticket = z.infer<typeof ticketSchema>;
export type DeskTicket = z.infer<typeof deskTicketSchema>;
export type HolderFields = z.infer<typeof holderFieldsSchema>;
export type SourceTicket = z.infer<typeof sourceTicketSchema>;
export type TicketSyncReport = z.infer<typeof ticketSyncReportSchema>;

export const ticketEndpoints = {
  getMyTicket: {
    method: 'GET',
    path: '/tickets/me',
    access: 'user',
    summary: 'Returns the caller’s ticket.',
    response: ticketSchema,
  },
  getWalletPass: {
    method: 'GET',
    path: '/tickets/me/pass',
    access: 'user',
    summary:
      'Returns the ticket as a signed .pkpass, or as a PNG when no certificate is set.',
    isFileExport: true,
    response: fileSchema.extend({kind: z.enum(['pass', 'image'])}),
  },
  searchTickets: {
    method: 'GET',
    path: '/tickets',
    access: 'editor',
    summary: 'Finds the first 30 tickets by name, company or address.',
    request: z.object({q: createTextSchema(limits.nameLength).default('')}),
    response: createListSchema(deskTicketSchema),
  },
  createWalkIn: {
    method: 'POST',
    path: '/tickets',
    access: 'editor',
    summary: 'Adds a walk-in ticket.',
    request: holderFieldsSchema,
    response: deskTicketSchema,
  },
  transferTicket: {
    method: 'POST',
    path: '/tickets/:id/transfer',
    access: 'editor',
    summary: 'Gives a ticket to another address, with a new QR code.',
    request: holderFieldsSchema.extend({id: idSchema}),
    response: deskTicketSchema,
  },
  revokeTicket: {
    method: 'POST',
    path: '/tickets/:id/revoke',
    access: 'editor',
    summary: 'Revokes a ticket.',
    request: idRequestSchema,
    response: deskTicketSchema,
  },
  restoreTicket: {
    method: 'POST',
    path: '/tickets/:id/restore',
    access: 'editor',
    summary: 'Restores a revoked ticket.',
    request: idRequestSchema,
    response: deskTicketSchema,
  },
  feedTickets: {
    method: 'PUT',
    path: '/feed/tickets',
    access: 'feed',
    summary:
      'Adds, changes and revokes tickets by the website’s own ids. Safe to repeat.',
    request: z.object({
      tickets: z.array(sourceTicketSchema).max(limits.feedTicketCount),
    }),
    response: ticketSyncReportSchema,
  },
} as const satisfies EndpointTable;
