import {splitSearchTerms} from '@foyer/contract';
import {limits, type DeskTicket, type HolderFields} from '@foyer/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database';
import {ApiError, requireFound} from '../../platform/errors';

import {
  assignHolder,
  buildTicket,
  deskTicketColumnsSql,
  loadTicketsForUpdate,
  saveTickets,
  type TicketRecord,
} from './tickets';

function buildDeskQuery(condition: Sql): Sql {
  return sql`
    SELECT ${deskTicketColumnsSql}
    FROM (SELECT * FROM tickets WHERE ${condition} ORDER BY search_text, id LIMIT ${limits.pageSize}) tickets
    LEFT JOIN check_ins ON ticket_id = tickets.id
    ORDER BY search_text, tickets.id`;
}

export function searchTickets(
  database: Queryable,
  query: string,
): Promise<DeskTicket[]> {
  const patterns = splitSearchTerms(query).map(
    term => `%${term.replace(/[\\%_]/g, '\\$&')}%`,
  );
  return database.queryRows(
    buildDeskQuery(sql`search_text LIKE ALL(${patterns})`),
  );
}

async function loadTicketForUpdate(
  transaction: Transaction,
  ticketId: string,
): Promise<TicketRecord> {
  const [ticket] = await loadTicketsForUpdate(
    transaction,
    sql`id = ${ticketId}`,
  );
  return requireFound(ticket);
}

async function saveTicket(
  transaction: Transaction,
  ticket: TicketRecord,
  now: Date,
): Promise<DeskTicket> {
  await saveTickets(transaction, [ticket], now);
  return transaction.queryOne(buildDeskQuery(sql`id = ${ticket.id}`));
}

export async function createWalkIn(
  transaction: Transaction,
  holder: HolderFields,
  now: Date,
): Promise<DeskTicket> {
  const liveTickets = await loadTicketsForUpdate(
    transaction,
    sql`email = ${holder.email} AND revoked_at IS NULL`,
  );
  if (liveTickets.length > 0) {
    throw new ApiError('duplicate_ticket');
  }
  return saveTicket(
    transaction,
    buildTicket({...holder, source: 'desk', type: 'Walk-in'}),
    now,
  );
}

export async function transferTicket(
  transaction: Transaction,
  ticketId: string,
  holder: HolderFields,
  now: Date,
): Promise<DeskTicket> {
  const ticket = await loadTicketForUpdate(transaction, ticketId);
  return saveTicket(
    transaction,
    {...assignHolder(ticket, {...holder, title: ''}), isHolderLocked: true},
    now,
  );
}

export async function setTicketRevoked(
  transaction: Transaction,
  ticketId: string,
  isRevoked: boolean,
  now: Date,
): Promise<DeskTicket> {
  const ticket = await loadTicketForUpdate(transaction, ticketId);
  const revokedAt = isRevoked ? (ticket.revokedAt ?? now.toISOString()) : null;
  return saveTicket(
    transaction,
    {...ticket, revokedAt, isStatusLocked: true},
    now,
  );
}
