import {formatUkClock} from '@foyer/contract';
import {range} from 'es-toolkit';
import {expect, test} from '../support/serverTest';
import {getEventTime} from '../support/testEvent';

const listStartTimes = async client =>
  (await client.call('getAgenda')).sessions.map(session =>
    formatUkClock(session.startsAt),
  );

test('a delay moves only the rest of its own stage', async ({server}) => {
  const editor = await server.createEditor();
  await server.createSession({start: '09:00', end: '10:00'});
  const {id: fromSessionId} = await server.createSession({
    start: '10:00',
    end: '11:00',
  });
  await server.createSession({start: '11:00', end: '12:00'});
  await server.createSession({stage: 'Side', start: '12:00', end: '13:00'});

  await editor.call('delayStage', {fromSessionId, minutes: 15});

  expect(await listStartTimes(editor)).toEqual([
    '09:00',
    '10:15',
    '11:15',
    '12:00',
  ]);
});

test('two editors undoing one delay shift it back once', async ({server}) => {
  const editor = await server.createEditor();
  const {id} = await editor.call('delayStage', {
    fromSessionId: (await server.createSession()).id,
    minutes: 15,
  });

  await Promise.all(range(2).map(() => editor.sendRequest('undoDelay', {id})));

  expect(await listStartTimes(editor)).toEqual(['10:00']);
});

test('a session cannot end before it starts', async ({server}) => {
  const {id} = await server.createSession();

  await expect(
    (await server.createEditor()).call('updateSession', {
      id,
      endsAt: getEventTime('09:00'),
    }),
  ).rejects.toThrow('must end after it starts');
});

test('the agenda answers 304 until the programme changes', async ({server}) => {
  const user = await server.createUser();
  const {etag} = (await user.sendRequest('getAgenda')).headers;
  const revalidateAgenda = () =>
    fetch(`${server.url}/agenda`, {
      cache: 'no-cache',
      headers: {authorization: `Bearer ${user.token}`, 'if-none-match': etag},
    });

  expect((await revalidateAgenda()).status).toBe(304);
  await server.createSession();
  expect((await revalidateAgenda()).status).toBe(200);
});
