import {hashDoorCode} from '@foyer/contract';
import {range} from 'es-toolkit';
import {expect, test} from '../support/serverTest';
import {TestClient} from '../support/testClient';

const feedSecret = 'f'.repeat(32);
const webTicket = {id: 'web-1', email: 'ada@example.com', name: 'Ada Quill'};
const newHolder = {email: 'new@example.com', name: 'New Holder', company: ''};

test.use({services: {feedSecret}});

const feedTickets = (server, ...tickets) =>
  new TestClient(server.url, feedSecret).call('feedTickets', {tickets});

test('of six tickets bought together and five transferred, each colleague sees only their own', async ({
  server,
}) => {
  const editor = await server.createEditor();
  const tickets = await Promise.all(
    range(6).map(() => server.createTicket({email: 'holder0@example.com'})),
  );
  await server.signIn('holder0@example.com');

  for (const index of range(1, 6)) {
    await editor.call('transferTicket', {
      ...newHolder,
      id: tickets[index].id,
      email: `holder${index}@example.com`,
    });
  }

  for (const [index, {id}] of tickets.entries()) {
    expect(
      await (
        await server.signIn(`holder${index}@example.com`)
      ).call('getMyTicket'),
    ).toMatchObject({id});
  }
});

test('a transfer carries over no QR code, profile or role', async ({
  server,
}) => {
  const [editor, previousHolder] = [
    await server.createEditor(),
    await server.createEditor({bio: 'Mine'}),
  ];

  await editor.call('transferTicket', {
    ...newHolder,
    id: previousHolder.ticket.id,
  });

  const holder = await server.signIn(newHolder.email);
  expect(await holder.call('getMe')).toMatchObject({
    role: 'attendee',
    bio: '',
    name: newHolder.name,
  });
  expect(holder.ticket.qrPayload).not.toBe(previousHolder.ticket.qrPayload);
  await expect(previousHolder.call('getMe')).rejects.toThrow('401 revoked');
});

test('an account stays open while any of its tickets is live', async ({
  server,
}) => {
  const user = await server.createUser();
  const {id} = await server.createTicket({email: user.email});

  await (await server.createEditor()).call('revokeTicket', user.ticket);

  expect(await user.call('getMyTicket')).toMatchObject({id, status: 'valid'});
});

test('a revoked account opens again when its address gets a ticket', async ({
  server,
}) => {
  const [editor, user] = [
    await server.createEditor(),
    await server.createUser({bio: 'Kept'}),
  ];
  await editor.call('revokeTicket', user.ticket);

  await editor.call('createWalkIn', {...newHolder, email: user.email});

  expect(await (await server.signIn(user.email)).call('getMe')).toMatchObject({
    bio: 'Kept',
  });
});

test('repeating a feed call changes nothing', async ({server}) => {
  expect(await feedTickets(server, webTicket)).toMatchObject({added: 1});
  expect(await feedTickets(server, webTicket)).toMatchObject({
    added: 0,
    unchanged: 1,
  });
});

test('the feed revokes a ticket', async ({server}) => {
  await feedTickets(server, webTicket);
  const holder = await server.signIn(webTicket.email);

  await feedTickets(server, {...webTicket, status: 'revoked'});

  await expect(holder.call('getMe')).rejects.toThrow('401 revoked');
});

for (const [name, fields] of [
  ['revokeTicket', {}],
  ['transferTicket', newHolder],
]) {
  test(`the desk’s ${name} survives a feed call, which reports the conflict`, async ({
    server,
  }) => {
    await feedTickets(server, webTicket);
    const holder = await server.signIn(webTicket.email);
    await (
      await server.createEditor()
    ).call(name, {...fields, id: holder.ticket.id});

    expect(await feedTickets(server, webTicket)).toMatchObject({
      conflicts: [{id: webTicket.id}],
    });
    await expect(holder.call('getMe')).rejects.toThrow('401 revoked');
  });
}

test.describe('with no feed secret', () => {
  test.use({services: {}});

  test('the feed is off', async ({server}) => {
    await expect(feedTickets(server, webTicket)).rejects.toThrow('401');
  });
});

test('after a transfer at the desk, the previous holder’s barcode no longer admits', async ({
  server,
}) => {
  const editor = await server.createEditor();
  await feedTickets(server, {...webTicket, barcode: 'OLD'});
  await editor.call('transferTicket', {
    ...newHolder,
    id: (await server.signIn(webTicket.email)).ticket.id,
  });

  await feedTickets(server, {...webTicket, barcode: 'OLD'});

  const entries = await editor.listItems('listDoorEntries', {});
  expect(entries.flatMap(entry => entry.codeHashes)).not.toContain(
    hashDoorCode('OLD'),
  );
});

test('editing one’s name does not change which of several tickets is shown', async ({
  server,
}) => {
  const buyer = await server.createUser();
  await server.createTicket({email: buyer.email, name: 'Colleague'});

  await buyer.call('updateMe', {name: 'Colleague'});

  expect(await buyer.call('getMyTicket')).toMatchObject({id: buyer.ticket.id});
});

test('a walk-in is refused for an address that already has a ticket', async ({
  server,
}) => {
  const editor = await server.createEditor();

  await expect(
    editor.call('createWalkIn', {...newHolder, email: editor.email}),
  ).rejects.toThrow('409 duplicate_ticket');
});
