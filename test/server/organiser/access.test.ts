import {UNAUTHORISED_CLOSE_CODE} from '@foyer/contract';
import sql from 'sql-template-tag';
import {expect, listTickets, listValidEmails, test} from './organiserTest';

const email = 'ada@example.com';

test('a role takes effect on a running server', async ({organiser, server}) => {
  const user = await server.createUser();
  const socket = await user.openSocket();

  await organiser.runCommand(['role', user.email, 'editor']);

  await socket.waitForEvent('access.changed');
  expect(await user.listItems('searchTickets')).toMatchObject([
    {id: user.ticket.id},
  ]);
});

test('a representative with no ticket gets a staff ticket', async ({
  organiser,
  server,
}) => {
  const {sponsorId} = await server.createSponsor('Kestrel Loom');

  await organiser.runCommand([
    'role',
    'ADA@example.com',
    'sponsor',
    '--sponsor',
    'kestrel loom',
  ]);

  const user = await server.signIn(email);
  expect(user.ticket.type).toBe('Staff');
  expect(await user.call('getMe')).toMatchObject({role: 'sponsor', sponsorId});
});

test('a revoked editor can be demoted without regaining a ticket', async ({
  organiser,
  database,
}) => {
  await organiser.runCommand(['role', email, 'editor']);
  await organiser.runCommand(['revoke', email]);

  await organiser.runCommand(['role', email, 'attendee']);

  expect(await database.queryRows(sql`SELECT role FROM users`)).toEqual([
    {role: 'attendee'},
  ]);
  expect(await listValidEmails(database)).toEqual([]);
});

test('revoke ends every ticket of an address and closes its socket', async ({
  organiser,
  server,
  database,
}) => {
  const user = await server.createUser();
  await server.createTicket({email: user.email});
  const socket = await user.openSocket();

  await organiser.runCommand(['revoke', user.email]);

  expect(await socket.closeCode).toBe(UNAUTHORISED_CLOSE_CODE);
  expect(await listValidEmails(database)).toEqual([]);
});

for (const [command, expectedMessage] of [
  [`role ${email} admin`, 'attendee, editor, sponsor'],
  ['role ada editor', 'valid e-mail address'],
  [`role ${email} sponsor`, '--sponsor NAME'],
  [`role ${email} sponsor --sponsor Kestrel`, 'No sponsor is called "Kestrel"'],
  [`role ${email} attendee`, 'No valid ticket or account'],
  [`revoke ${email}`, 'No ticket found'],
]) {
  test(`"${command}" is refused on an empty event`, async ({
    organiser,
    database,
  }) => {
    await expect(organiser.runCommand(command.split(' '))).rejects.toThrow(
      expectedMessage,
    );

    expect(await listTickets(database)).toEqual([]);
  });
}
