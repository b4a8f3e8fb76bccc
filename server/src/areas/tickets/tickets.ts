import {randomUUID} from 'node:crypto';
import {normaliseSearchText} from '@foyer/contract';
import {QR_PAYLOAD_PREFIX, type Ticket} from '@foyer/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database';
import {ApiError, requireFound} from '../../platform/errors';
import {generateSecret} from '../../platform/secrets';
import {ownTicketIdSql} from '../account/users';
import {withdrawFromNetworking} from '../people/withdrawal';
import {TICKETS_LOCK} from './lock';

export type TicketRecord = {
  id: string;
  source: string;
  sourceId: string | null;
  email: string;
  name: string;
  title: string;
  company: string;
  type: string;
  qrPayload: string;
  barcode: string | null;
  revokedAt: string | null;
  isHolderLocked: boolean;
  isStatusLocked: boolean;
  isCheckedIn: boolean;
};

type Holder = Pick<TicketRecord, 'email' | 'name' | 'title' | 'company'>;

/** Columns of a `DeskTicket`, from `tickets` left-joined to `check_ins`. */
export const deskTicketColumnsSql = sql`
  tickets.id, tickets.email, tickets.name, tickets.company, type, scanned_at AS "checkedInAt",
  CASE WHEN revoked_at IS NOT NULL THEN 'revoked'
    WHEN scanned_at IS NOT NULL THEN 'checkedIn' ELSE 'valid' END AS status`;

function generateQrPayload(): string {
  return QR_PAYLOAD_PREFIX + generateSecret();
}

export function buildTicket(
  fields: Pick<TicketRecord, 'source' | 'email' | 'type'> &
    Partial<TicketRecord>,
): TicketRecord {
  return {
    id: randomUUID(),
    sourceId: null,
    name: '',
    title: '',
    company: '',
    qrPayload: generateQrPayload(),
    barcode: null,
    revokedAt: null,
    isHolderLocked: false,
    isStatusLocked: false,
    isCheckedIn: false,
    ...fields,
  };
}

/** A change of address is a transfer, after which the previous holder's codes no longer admit. */
export function assignHolder(
  ticket: TicketRecord,
  {email, name, title, company}: Holder,
): TicketRecord {
  const updatedTicket = {...ticket, email, name, title, company};
  return email === ticket.email
    ? updatedTicket
    : {...updatedTicket, qrPayload: generateQrPayload(), barcode: null};
}

export async function loadTicketsForUpdate(
  transaction: Transaction,
  condition: Sql,
): Promise<TicketRecord[]> {
  await transaction.acquireLock(TICKETS_LOCK);
  return transaction.queryRows<TicketRecord>(sql`
    SELECT id, source, source_id AS "sourceId", email, name, title, company, type,
      qr_payload AS "qrPayload", barcode, revoked_at AS "revokedAt",
      is_holder_locked AS "isHolderLocked", is_status_locked AS "isStatusLocked",
      EXISTS (SELECT FROM check_ins WHERE ticket_id = tickets.id) AS "isCheckedIn"
    FROM tickets WHERE ${condition}`);
}

/** Revokes each account of `emails` that has no live ticket, and reopens each that has one. */
async function updateAccountAccess(
  transaction: Transaction,
  emails: string[],
  now: Date,
): Promise<void> {
  const users = await transaction.queryRows<{
    id: string;
    isRevoked: boolean;
  }>(sql`
    UPDATE users SET is_revoked = NOT EXISTS (
      SELECT FROM tickets WHERE tickets.email = users.email AND revoked_at IS NULL)
    WHERE email IN (SELECT unnest(${emails}::text[])) RETURNING id, is_revoked AS "isRevoked"`);
  await withdrawFromNetworking(
    transaction,
    users.filter(user => user.isRevoked).map(user => user.id),
    now,
  );
  transaction.publishEvent(
    {userIds: users.map(user => user.id)},
    {type: 'access.changed'},
  );
}

/** Inserts or updates `tickets`, then updates the accounts of their previous and new holders. */
export async function saveTickets(
  transaction: Transaction,
  tickets: TicketRecord[],
  now: Date,
): Promise<void> {
  await transaction.acquireLock(TICKETS_LOCK);
  const previousHolders = await transaction.queryRows<{email: string}>(sql`
    SELECT email FROM tickets WHERE id IN (SELECT unnest(${tickets.map(ticket => ticket.id)}::uuid[]))`);
  const rows = tickets.map(ticket => ({
    ...ticket,
    searchText: normaliseSearchText(
      `${ticket.name} ${ticket.company} ${ticket.email}`,
    ),
  }));
  await transaction.execute(sql`
    INSERT INTO tickets (
      id, source, source_id, email, name, title, company, type, search_text,
      qr_payload, barcode, revoked_at, is_holder_locked, is_status_locked)
    SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS (
      id uuid, source text, "sourceId" text, email text, name text, title text, company text,
      type text, "searchText" text, "qrPayload" text, barcode text, "revokedAt" timestamptz,
      "isHolderLocked" boolean, "isStatusLocked" boolean)
    ON CONFLICT (id) DO UPDATE SET
      email = excluded.email, name = excluded.name, title = excluded.title, company = excluded.company,
      type = excluded.type, search_text = excluded.search_text, qr_payload = excluded.qr_payload,
      barcode = excluded.barcode, revoked_at = excluded.revoked_at,
      is_holder_locked = excluded.is_holder_locked, is_status_locked = excluded.is_status_locked`);
  await updateAccountAccess(
    transaction,
    [...previousHolders, ...tickets].map(holder => holder.email),
    now,
  );
  transaction.publishChange('editors', 'Tickets');
}

export async function getOwnTicket(
  database: Queryable,
  userId: string,
): Promise<Ticket> {
  const row = await database.queryFirst<Ticket & {profileName: string}>(sql`
    SELECT ${deskTicketColumnsSql}, qr_payload AS "qrPayload", users.name AS "profileName"
    FROM users JOIN tickets ON tickets.id = ${ownTicketIdSql} LEFT JOIN check_ins ON ticket_id = tickets.id
    WHERE users.id = ${userId}`);
  const {profileName, ...ticket} = requireFound(row);
  return {...ticket, name: ticket.name || profileName};
}

/** Returns the user id behind a scanned QR code. A seller's barcode is refused, because it can be guessed. */
export async function resolveScannedUserId(
  database: Queryable,
  scannerId: string,
  qrPayload: string,
): Promise<string> {
  const ticket = await database.queryFirst<{
    userId: string | null;
    isRevoked: boolean;
  }>(sql`
    SELECT users.id AS "userId", revoked_at IS NOT NULL AS "isRevoked"
    FROM tickets LEFT JOIN users USING (email) WHERE qr_payload = ${qrPayload}`);
  if (ticket?.isRevoked) {
    throw new ApiError('ticket_revoked');
  }
  if (!ticket?.userId) {
    throw new ApiError('unknown_ticket');
  }
  if (ticket.userId === scannerId) {
    throw new ApiError('own_ticket');
  }
  return ticket.userId;
}
