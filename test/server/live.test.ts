import {UNAUTHORISED_CLOSE_CODE} from '@foyer/contract';
import {range} from 'es-toolkit';
import sql from 'sql-template-tag';
import {createAnnouncement} from '../../server/src/areas/agenda/announcements';
import {openTestPoll} from '../support/scenarios';
import {expect, test} from '../support/serverTest';
import {TestClient} from '../support/testClient';
import {startTestServer} from '../support/testServer';

test('a poll opened on one server reaches a client of another', async ({
  server,
}) => {
  const otherServer = await startTestServer(server.databaseUrl);
  const live = await (await otherServer.createUser()).openSocket();

  const poll = await openTestPoll(await server.createEditor());

  expect(await live.waitForEvent('poll.opened')).toEqual({
    type: 'poll.opened',
    poll,
  });
  await otherServer.stop();
});

test('a socket with an unknown token is closed before any event', async ({
  server,
}) => {
  const live = await new TestClient(server.url, 'unknown').openSocket();

  expect([await live.closeCode, live.events]).toEqual([
    UNAUTHORISED_CLOSE_CODE,
    [],
  ]);
});

test('revoking a ticket closes its holder’s socket', async ({server}) => {
  const user = await server.createUser();
  const live = await user.openSocket();

  await (await server.createEditor()).call('revokeTicket', user.ticket);

  expect(await live.closeCode).toBe(UNAUTHORISED_CLOSE_CODE);
});

test('a bystander receives nothing about others’ messages or pending questions', async ({
  server,
}) => {
  const [sender, recipient, bystander] = await server.createUsers(3);
  const session = await server.createSession();
  const live = await bystander.openSocket();

  await sender.call('sendMessage', {recipientId: recipient.id, text: 'Hello'});
  await sender.call('askQuestion', {sessionId: session.id, text: 'Why?'});
  await openTestPoll(await server.createEditor());

  await live.waitForEvent('poll.opened');
  expect(live.events.map(event => event.type)).toEqual([
    'ready',
    'poll.opened',
  ]);
});

test('votes within one second produce one tally', async ({server}) => {
  const voters = await server.createUsers(5);
  const poll = await openTestPoll(await server.createEditor());
  const live = await voters[0].openSocket();

  await Promise.all(
    voters.map(voter =>
      voter.call('castVote', {id: poll.id, optionId: poll.options[1].id}),
    ),
  );

  await live.waitForEvent('poll.tally');
  expect(live.listEvents('poll.tally')).toEqual([
    {type: 'poll.tally', pollId: poll.id, votes: [0, 5]},
  ]);
});

test('a client that stops answering heartbeats is dropped, and one that answers is kept', async ({
  server,
}) => {
  const fastServer = await startTestServer(
    server.databaseUrl,
    {},
    {heartbeatIntervalMs: 100},
  );
  const user = await fastServer.createUser();
  const responsive = await user.openSocket();
  responsive.socket.on('message', () =>
    responsive.socket.send('{"type":"pong"}'),
  );

  await (
    await user.openSocket()
  ).closeCode;

  expect(responsive.socket.readyState).toBe(responsive.socket.OPEN);
  await fastServer.stop();
});

test('a revocation missed while the database connections were cut still takes effect', async ({
  server,
}) => {
  const user = await server.createUser();
  const live = await user.openSocket();
  await server.waitForJobs();

  await server.database.execute(sql`UPDATE users SET is_revoked = true`);
  await server.database.execute(
    sql`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()`,
  );

  await live.closeCode;
  await expect(user.call('getMe')).rejects.toThrow('401 revoked');
});

test('events that exceed one notification all reach another server, in order', async ({
  server,
}) => {
  const otherServer = await startTestServer(server.databaseUrl);
  const live = await (await otherServer.createUser()).openSocket();
  const texts = range(12).map(index => `${index}\n'\\${'€'.repeat(490)}`);

  await server.database.runTransaction(async transaction => {
    for (const text of texts) {
      await createAnnouncement(transaction, text, server.clock.getNow());
    }
  });

  await expect
    .poll(() =>
      live.listEvents('announcement.new').map(event => event.announcement.text),
    )
    .toEqual(texts);
  await otherServer.stop();
});
