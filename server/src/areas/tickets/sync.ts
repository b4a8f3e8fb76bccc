import type {SourceTicket, TicketSyncReport} from '@foyer/contract';
import {isEqual} from 'es-toolkit';
import sql from 'sql-template-tag';
import type {Transaction} from '../../platform/database';
import {ApiError} from '../../platform/errors';
import {
  assignHolder,
  buildTicket,
  loadTicketsForUpdate,
  saveTickets,
  type TicketRecord,
} from './tickets';

type SyncRequest = {
  source: string;
  tickets: SourceTicket[];
  /** What to do about this source's live tickets that `tickets` omits. */
  missing: 'ignore' | 'report' | 'revoke';
};

export type SyncResult = {
  report: TicketSyncReport;
  missingTickets: TicketRecord[];
};

type Merge = {ticket: TicketRecord; conflicts: string[]};

function mergeStatus(
  ticket: TicketRecord,
  status: SourceTicket['status'],
  now: Date,
): Merge {
  const shouldRevoke = status === 'revoked';
  if (shouldRevoke === (ticket.revokedAt !== null)) {
    return {ticket, conflicts: []};
  }
  if (ticket.isStatusLocked) {
    const outcome = shouldRevoke
      ? 'restored by staff and stays valid'
      : 'revoked by staff and stays revoked';
    return {
      ticket,
      conflicts: [`The ticket of ${ticket.email} was ${outcome}.`],
    };
  }
  if (shouldRevoke && ticket.isCheckedIn) {
    return {
      ticket,
      conflicts: [
        `The ticket of ${ticket.email} is checked in and stays valid.`,
      ],
    };
  }
  return {
    ticket: {...ticket, revokedAt: shouldRevoke ? now.toISOString() : null},
    conflicts: [],
  };
}

function mergeHolder(ticket: TicketRecord, incoming: SourceTicket): Merge {
  if (
    incoming.email !== ticket.email &&
    (ticket.isHolderLocked || ticket.isCheckedIn)
  ) {
    const cause = ticket.isHolderLocked
      ? 'was transferred by staff'
      : 'is checked in';
    return {
      ticket,
      conflicts: [
        `The ticket ${cause} and stays with ${ticket.email}, not ${incoming.email}.`,
      ],
    };
  }
  if (
    ticket.isHolderLocked &&
    (incoming.name !== ticket.name || incoming.company !== ticket.company)
  ) {
    return {
      ticket,
      conflicts: [
        `The ticket of ${ticket.email} keeps the name and company that staff entered.`,
      ],
    };
  }
  const assignedTicket = assignHolder(ticket, incoming);
  const barcode = incoming.barcode ?? assignedTicket.barcode;
  return {ticket: {...assignedTicket, barcode}, conflicts: []};
}

/** Applies `incoming` except where staff changed the ticket. */
function mergeTicket(
  stored: TicketRecord,
  incoming: SourceTicket,
  now: Date,
): Merge {
  const holder = mergeHolder(
    {
      ...stored,
      type: incoming.type,
    },
    incoming,
  );
  const status = mergeStatus(holder.ticket, incoming.status, now);
  return {
    ticket: status.ticket,
    conflicts: [...holder.conflicts, ...status.conflicts],
  };
}

function classifyChange(
  stored: TicketRecord,
  merged: TicketRecord,
): 'revoked' | 'transferred' | 'changed' | 'unchanged' {
  if (merged.revokedAt && !stored.revokedAt) {
    return 'revoked';
  }
  if (merged.email !== stored.email) {
    return 'transferred';
  }
  return isEqual(merged, stored) ? 'unchanged' : 'changed';
}

/** Brings one source's tickets up to date. Imports and the ticket feed both use it. */
export async function syncTickets(
  transaction: Transaction,
  {source, tickets, missing}: SyncRequest,
  now: Date,
): Promise<SyncResult> {
  const sourceIds = tickets.map(ticket => ticket.id);
  if (new Set(sourceIds).size < tickets.length) {
    throw new ApiError(
      'invalid_request',
      'tickets: Each id may appear only once.',
    );
  }
  const storedTickets = await loadTicketsForUpdate(
    transaction,
    missing === 'ignore'
      ? sql`source = ${source} AND source_id = ANY(${sourceIds})`
      : sql`source = ${source}`,
  );
  const unmatchedTickets = new Map(
    storedTickets.map(ticket => [ticket.sourceId, ticket]),
  );
  const report: TicketSyncReport = {
    added: 0,
    changed: 0,
    transferred: 0,
    revoked: 0,
    unchanged: 0,
    conflicts: [],
  };
  const changedTickets: TicketRecord[] = [];

  function recordMerge(stored: TicketRecord, {ticket, conflicts}: Merge): void {
    const change = classifyChange(stored, ticket);
    report[change] += 1;
    report.conflicts.push(
      ...conflicts.map(message => ({id: String(stored.sourceId), message})),
    );
    if (change !== 'unchanged') {
      changedTickets.push(ticket);
    }
  }

  for (const incoming of tickets) {
    const stored = unmatchedTickets.get(incoming.id);
    if (stored) {
      unmatchedTickets.delete(incoming.id);
      recordMerge(stored, mergeTicket(stored, incoming, now));
    } else {
      // A void ticket is stored too, so that the door answers "revoked" instead of "unknown".
      const {id: sourceId, status, ...fields} = incoming;
      changedTickets.push(
        mergeStatus(buildTicket({...fields, source, sourceId}), status, now)
          .ticket,
      );
      report[status === 'valid' ? 'added' : 'revoked'] += 1;
    }
  }

  const missingTickets = [...unmatchedTickets.values()].filter(
    ticket => !ticket.revokedAt,
  );
  if (missing === 'revoke') {
    missingTickets.forEach(stored =>
      recordMerge(stored, mergeStatus(stored, 'revoked', now)),
    );
  }
  await saveTickets(transaction, changedTickets, now);
  return {report, missingTickets};
}
