import {formatCount, type Role} from '@foyer/contract';
import sql from 'sql-template-tag';
import {setUserRole} from '../areas/account/roles';
import {ensureUser} from '../areas/account/users';
import {setTicketRevoked} from '../areas/tickets/desk';
import {
  buildTicket,
  loadTicketsForUpdate,
  saveTickets,
} from '../areas/tickets/tickets';
import type {Queryable, Transaction} from '../platform/database';
import {InputError} from './diagnostics';
import {getNameKey} from './input/text';
import {quoteText} from './report';

type RoleGrant = {email: string; role: Role; sponsorName?: string};

type SponsorIdentity = {id: string; name: string};

async function getSponsorByName(
  database: Queryable,
  name: string,
): Promise<SponsorIdentity> {
  const sponsors = await database.queryRows<SponsorIdentity>(
    sql`SELECT id, name FROM sponsors ORDER BY lower(name)`,
  );
  const sponsor = sponsors.find(
    candidate => getNameKey(candidate.name) === getNameKey(name),
  );
  if (!sponsor) {
    const names = sponsors.map(candidate => quoteText(candidate.name));
    const advice =
      names.length > 0
        ? `The sponsors are ${names.join(', ')}.`
        : 'Import the sponsors first.';
    throw new InputError(`No sponsor is called ${quoteText(name)}. ${advice}`);
  }
  return sponsor;
}

export async function grantRole(
  transaction: Transaction,
  {email, role, sponsorName}: RoleGrant,
  now: Date,
): Promise<string[]> {
  if ((role === 'sponsor') !== Boolean(sponsorName)) {
    throw new InputError(
      'Give --sponsor NAME with the sponsor role, and with no other.',
    );
  }
  const sponsor = sponsorName
    ? await getSponsorByName(transaction, sponsorName)
    : undefined;

  const tickets = await loadTicketsForUpdate(
    transaction,
    sql`email = ${email}`,
  );
  const hasLiveTicket = tickets.some(ticket => !ticket.revokedAt);
  // A revoked account has no live ticket, but must still be able to lose its role.
  const user = await transaction.queryFirst<{id: string}>(
    sql`SELECT id FROM users WHERE email = ${email}`,
  );
  if (role === 'attendee' && !hasLiveTicket && !user) {
    throw new InputError(`No valid ticket or account found for ${email}.`);
  }

  const reportLines = [
    `${email} now has the ${role} role${sponsor ? ` for ${sponsor.name}` : ''}.`,
  ];
  if (role !== 'attendee' && !hasLiveTicket) {
    const company = sponsor?.name ?? '';
    const ticket = buildTicket({
      source: 'staff',
      type: 'Staff',
      email,
      company,
    });
    await saveTickets(transaction, [ticket], now);
    reportLines.push('They had no valid ticket, so they got a staff ticket.');
  }
  const userId = user?.id ?? (await ensureUser(transaction, email, now));
  await setUserRole(transaction, userId, role, sponsor?.id ?? null, now);
  return reportLines;
}

export async function revokeAddress(
  transaction: Transaction,
  email: string,
  now: Date,
): Promise<string[]> {
  const tickets = await loadTicketsForUpdate(
    transaction,
    sql`email = ${email}`,
  );
  if (tickets.length === 0) {
    throw new InputError(`No ticket found for ${email}.`);
  }
  for (const ticket of tickets) {
    await setTicketRevoked(transaction, ticket.id, true, now);
  }
  return [`Revoked ${formatCount(tickets.length, 'ticket')} of ${email}.`];
}
