import {randomUUID} from 'node:crypto';
import {addMinutes, subDays} from 'date-fns';
import {range} from 'es-toolkit';
import {setUserRole} from '../../server/src/areas/account/roles';
import {updateUser} from '../../server/src/areas/account/update';
import {ensureUser} from '../../server/src/areas/account/users';
import {recordScan} from '../../server/src/areas/door/scans';
import {insertMedia} from '../../server/src/areas/media/media';
import {
  buildTicket,
  saveTickets,
  type TicketRecord,
} from '../../server/src/areas/tickets/tickets';
import type {Transaction} from '../../server/src/platform/database';
import {encodeImage} from '../../server/src/platform/images';
import {drawHeadShot} from './drawings';
import {getSampleTime, sampleEvent} from './event';
import {generatePerson, type SamplePerson, selectCyclically} from './people';
import {testLogins} from './testLogins';

const PERSON_COUNT = 200;

export type SampleAccount = {id: string; ticket: TicketRecord};

export type SampleAccounts = Record<
  Exclude<keyof typeof testLogins, 'newcomer'>,
  SampleAccount
> & {others: SampleAccount[]};

function buildSampleTicket(
  {email, name, title, company}: SamplePerson,
  index: number,
): TicketRecord {
  const sourceId = String(index).padStart(4, '0');
  return buildTicket({
    source: 'sample',
    sourceId,
    barcode: `SAMPLE-${sourceId}`,
    type: index % 9 === 0 ? 'Leader pass' : 'Delegate',
    email,
    name,
    title,
    company,
  });
}

export async function seedAccounts(
  transaction: Transaction,
): Promise<SampleAccounts> {
  const now = subDays(getSampleTime('09:00'), 7);
  const headShots = await Promise.all(
    range(PERSON_COUNT).map(async index =>
      encodeImage(await drawHeadShot(index), 'jpeg'),
    ),
  );

  async function createAccount(
    index: number,
    login?: {name: string; email: string},
  ): Promise<SampleAccount> {
    const person = {...generatePerson(index), ...login};
    const ticket = buildSampleTicket(person, index);
    await saveTickets(transaction, [ticket], now);
    const id = await ensureUser(transaction, person.email, now);
    const photoKey =
      index % 13 === 12
        ? null
        : await insertMedia(
            transaction,
            id,
            selectCyclically(headShots, index),
          );
    await updateUser(transaction, id, {
      ...person,
      photoKey,
      isOnboarded: true,
      inDirectory: index % 10 !== 9,
      acceptsMeetings: index % 8 !== 7,
      contactEmail: `office${index}@example.org`,
      contactPhone: `020 7946 0${String(index).padStart(3, '0')}`,
      sharesContactDetails: index > 0,
    });
    return {id, ticket};
  }

  const accounts: SampleAccounts = {
    attendee: await createAccount(0, testLogins.attendee),
    secondAttendee: await createAccount(1, testLogins.secondAttendee),
    editor: await createAccount(2, testLogins.editor),
    sponsor: await createAccount(3, testLogins.sponsor),
    others: [],
  };
  for (const index of range(4, PERSON_COUNT)) {
    accounts.others.push(await createAccount(index));
  }
  await setUserRole(transaction, accounts.editor.id, 'editor', null, now);
  await updateUser(transaction, accounts.editor.id, {
    title: 'Programme Editor',
    company: sampleEvent.name,
  });

  const newcomerTicket = buildSampleTicket(
    {...generatePerson(PERSON_COUNT), ...testLogins.newcomer},
    PERSON_COUNT,
  );
  const revokedTicket = {
    ...buildSampleTicket(generatePerson(PERSON_COUNT + 1), PERSON_COUNT + 1),
    revokedAt: now.toISOString(),
  };
  await saveTickets(transaction, [newcomerTicket, revokedTicket], now);

  for (const [index, {ticket}] of accounts.others.slice(20, 160).entries()) {
    const scannedAt = addMinutes(getSampleTime('08:30'), index / 2);
    await recordScan(
      transaction,
      accounts.editor.id,
      {
        id: randomUUID(),
        ticketId: ticket.id,
        scannedAt: scannedAt.toISOString(),
      },
      scannedAt,
    );
  }
  return accounts;
}
