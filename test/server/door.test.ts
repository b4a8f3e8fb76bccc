import {randomUUID} from 'node:crypto';
import {hashDoorCode} from '@foyer/contract';
import sql from 'sql-template-tag';
import {expect, test} from '../support/serverTest';
import {getEventTime} from '../support/testEvent';

function buildScan(ticket, clock) {
  return {
    id: randomUUID(),
    ticketId: ticket.id,
    scannedAt: getEventTime(clock),
  };
}

test('the door list holds hashes and no codes or addresses', async ({
  server,
}) => {
  const ticket = await server.createTicket({name: 'Ada', barcode: 'SELLER-1'});

  const [entry] = await (
    await server.createEditor()
  ).listItems('listDoorEntries', {});

  expect(entry.codeHashes).toEqual(
    [ticket.qrPayload, 'SELLER-1'].map(hashDoorCode),
  );
  expect(JSON.stringify(entry)).not.toMatch(/foyer:|SELLER|@/);
});

test('a sync from a cursor returns only the tickets changed since', async ({
  server,
}) => {
  const [ticket, editor] = [
    await server.createTicket(),
    await server.createEditor({name: 'Lane One'}),
  ];
  const {latestRevision} = await editor.call('listDoorEntries', {});

  await editor.call('recordDoorScan', buildScan(ticket, '08:30'));

  expect(
    await editor.listItems('listDoorEntries', {cursor: String(latestRevision)}),
  ).toMatchObject([
    {id: ticket.id, checkIn: {at: getEventTime('08:30'), by: 'Lane One'}},
  ]);
});

test('two lanes that each upload one ticket twice give one person in, two scans and one conflict', async ({
  server,
}) => {
  const [ticket, editor] = [
    await server.createTicket(),
    await server.createEditor(),
  ];
  const [earlier, later] = [
    buildScan(ticket, '08:30'),
    buildScan(ticket, '08:31'),
  ];

  for (const scan of [later, earlier, later, earlier]) {
    await editor.call('recordDoorScan', scan);
  }

  expect(await editor.call('getOverview')).toMatchObject({checkedInCount: 1});
  expect(
    await server.database.queryRows(sql`SELECT FROM door_scans`),
  ).toHaveLength(2);
  expect(await editor.listItems('listDoorConflicts')).toMatchObject([
    {id: later.id, outcome: 'duplicate'},
  ]);
});

test('an offline admission after a revocation is flagged and counted', async ({
  server,
}) => {
  const [ticket, editor] = [
    await server.createTicket(),
    await server.createEditor(),
  ];
  await editor.call('revokeTicket', ticket);
  server.clock.setNow(getEventTime('09:10'));

  await editor.call('recordDoorScan', buildScan(ticket, '09:05'));

  expect(await editor.call('getOverview')).toMatchObject({checkedInCount: 1});
  expect(await editor.listItems('listDoorConflicts')).toMatchObject([
    {outcome: 'afterRevocation'},
  ]);
});

test('a late retry does not bring back an undone admission', async ({
  server,
}) => {
  const editor = await server.createEditor();
  const scan = buildScan(await server.createTicket(), '08:30');
  await editor.call('recordDoorScan', scan);
  await editor.call('undoDoorScan', scan);

  expect(await editor.call('recordDoorScan', scan)).toMatchObject({
    checkIn: null,
  });
});

test('an offline admission of a transferred ticket’s old code is flagged and checks nobody in', async ({
  server,
}) => {
  const [ticket, editor] = [
    await server.createTicket(),
    await server.createEditor(),
  ];
  await editor.call('transferTicket', {
    id: ticket.id,
    email: 'new@example.com',
    name: 'New',
    company: '',
  });

  const entry = await editor.call('recordDoorScan', {
    ...buildScan(ticket, '08:30'),
    codeHash: hashDoorCode(ticket.qrPayload),
  });

  expect(entry.checkIn).toBeNull();
  expect(await editor.listItems('listDoorConflicts')).toMatchObject([
    {outcome: 'afterTransfer'},
  ]);
});
