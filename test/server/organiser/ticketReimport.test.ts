import {expect, listTickets, listValidEmails, test} from './organiserTest';

const header = 'Email,Name,Ticket ID,Status';
const ada = 'ada@example.com,Ada Quill,1,paid';
const bo = 'bo@example.com,Bo Lund,2,paid';

test('when one of two namesakes changes address, nobody is merged and no account moves', async ({
  organiser,
  server,
  database,
}) => {
  await organiser.importFile('tickets', [
    header,
    ada,
    'old@example.com,Ada Quill,2,paid',
  ]);
  const previousHolder = await server.signIn('old@example.com');
  await previousHolder.call('updateMe', {bio: 'Private'});

  const report = await organiser.importFile('tickets', [
    header,
    ada,
    'new@example.com,Ada Quill,2,paid',
  ]);

  const newHolder = await server.signIn('new@example.com');
  expect(report).toContain('1 transferred, 0 revoked, 1 unchanged');
  expect(await listValidEmails(database)).toEqual([
    'ada@example.com',
    'new@example.com',
  ]);
  expect(newHolder.id).not.toBe(previousHolder.id);
  expect(newHolder.ticket.qrPayload).not.toBe(previousHolder.ticket.qrPayload);
  expect(await newHolder.call('getMe')).toMatchObject({
    bio: '',
    ticketId: previousHolder.ticket.id,
  });
});

test('a list without ids keeps its tickets when its rows are reordered', async ({
  organiser,
  database,
}) => {
  const rows = [
    'office@example.com,Ada Quill',
    'office@example.com,Bo Lund',
    'cy@example.com,Cy Dunn',
  ];
  await organiser.importFile('tickets', ['Email,Name', ...rows]);
  const tickets = await listTickets(database);

  await organiser.importFile('tickets', ['Email,Name', ...rows.toReversed()]);

  expect(await listTickets(database)).toEqual(tickets);
});

test('a list without ids keeps a ticket whose name is corrected', async ({
  organiser,
  database,
}) => {
  await organiser.importFile('tickets', [
    'Email,Name',
    'ada@example.com,Ada Quil',
  ]);
  const [ticket] = await listTickets(database);

  await organiser.importFile('tickets', [
    'Email,Name',
    'ada@example.com,Ada Quill',
  ]);

  expect(await listTickets(database)).toEqual([{...ticket, name: 'Ada Quill'}]);
});

test('a refund in the next export signs the holder out', async ({
  organiser,
  server,
}) => {
  await organiser.importFile('tickets', [header, ada]);
  const user = await server.signIn('ada@example.com');
  const socket = await user.openSocket();

  await organiser.importFile('tickets', [
    header,
    ada.replace('paid', 'refunded'),
  ]);

  await socket.closeCode;
  await expect(user.call('getMe')).rejects.toThrow('401 revoked');
});

test('a missing ticket is reported and stays valid', async ({
  organiser,
  database,
}) => {
  await organiser.importFile('tickets', [header, ada, bo]);

  const report = await organiser.importFile('tickets', [header, ada]);

  expect(report).toContain('--revoke-missing (1):\n  Bo Lund <bo@example.com>');
  expect(await listValidEmails(database)).toContain('bo@example.com');
});

test('--revoke-missing spares other sellers, other lists, staff and walk-ins', async ({
  organiser,
  server,
  database,
}) => {
  await organiser.importFile('tickets', [header, ada, bo]);
  await organiser.importFile('tickets', [
    'Email,Ticket code',
    'seller@example.com,X1',
  ]);
  await organiser.importFile(
    'tickets',
    ['Email', 'speaker@example.com'],
    '--list=speakers',
  );
  await organiser.runCommand(['role', 'staff@example.com', 'editor']);
  await server.createTicket({email: 'walkin@example.com'});

  await organiser.importFile('tickets', [header, ada], '--revoke-missing');

  const revokedTickets = (await listTickets(database)).filter(
    ticket => !ticket.isValid,
  );
  expect(revokedTickets).toMatchObject([{email: 'bo@example.com'}]);
});

for (const [change, endpointName, fields, expectedConflict] of [
  ['revocation', 'revokeTicket', {}, 'stays revoked'],
  [
    'transfer',
    'transferTicket',
    {email: 'cy@example.com', name: 'Cy Dunn', company: ''},
    'stays with cy@example.com',
  ],
  [
    'name correction',
    'transferTicket',
    {email: 'ada@example.com', name: 'Ada Lund', company: ''},
    'keeps the name',
  ],
]) {
  test(`a ${change} at the desk survives as a conflict`, async ({
    organiser,
    server,
    database,
  }) => {
    await organiser.importFile('tickets', [header, ada]);
    const [{id}] = await listTickets(database);
    const editor = await server.createEditor();
    await editor.call(endpointName, {id, ...fields});
    const tickets = await listTickets(database);

    const report = await organiser.importFile('tickets', [header, ada]);

    expect(report).toContain(expectedConflict);
    expect(await listTickets(database)).toEqual(tickets);
  });
}
