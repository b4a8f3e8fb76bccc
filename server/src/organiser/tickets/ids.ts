import type {SourceTicket} from '@foyer/contract';
import {partition} from 'es-toolkit';
import sql from 'sql-template-tag';
import {TICKETS_LOCK} from '../../areas/tickets/lock';
import type {Transaction} from '../../platform/database';
import {groupByKey} from '../grouping';
import type {TicketRow} from './rows';

type RowTicket = TicketRow['ticket'];

// A generated id is the file's address and a sequence number: "ada@example.com #2".
const SEQUENCE_SUFFIX = / #\d+$/;

type StoredTicket = {id: string; name: string};

/** Tickets at one address are told apart by name, so the order of their rows does not matter. */
function generateIds(
  tickets: RowTicket[],
  storedTickets: StoredTicket[],
): SourceTicket[] {
  const storedByHolder = groupByKey(
    storedTickets,
    ({id, name}) => `${id.replace(SEQUENCE_SUFFIX, '')} ${name}`,
  );
  const matchedIds = tickets.map(
    ({email, name}) => storedByHolder.get(`${email} ${name}`)?.shift()?.id,
  );
  const reservedIds = new Set(matchedIds);
  const lastSequences = new Map<string, number>();

  function getUnreservedId(email: string): string {
    let sequence = (lastSequences.get(email) ?? 0) + 1;
    while (reservedIds.has(`${email} #${sequence}`)) {
      sequence += 1;
    }
    lastSequences.set(email, sequence);
    return `${email} #${sequence}`;
  }

  return tickets.map((ticket, index) => ({
    ...ticket,
    id: matchedIds[index] ?? getUnreservedId(ticket.email),
  }));
}

function hasId(ticket: RowTicket): ticket is SourceTicket {
  return ticket.id !== null;
}

/** Gives each ticket without an id one that the next import of `source` arrives at again. */
export async function assignMissingIds(
  transaction: Transaction,
  source: string,
  tickets: RowTicket[],
): Promise<SourceTicket[]> {
  if (tickets.every(hasId)) {
    return tickets;
  }
  await transaction.acquireLock(TICKETS_LOCK);
  // Valid tickets come first on both sides, so they pair with each other.
  const storedTickets = await transaction.queryRows<StoredTicket>(sql`
    SELECT source_id AS id, name FROM tickets WHERE source = ${source} AND source_id ~ ${SEQUENCE_SUFFIX.source}
    ORDER BY revoked_at IS NOT NULL, source_id`);
  const [validTickets, voidTickets] = partition(
    tickets.filter(ticket => ticket.id === null),
    ticket => ticket.status === 'valid',
  );
  return [
    ...tickets.filter(hasId),
    ...generateIds([...validTickets, ...voidTickets], storedTickets),
  ];
}
