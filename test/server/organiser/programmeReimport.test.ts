import {keyBy} from 'es-toolkit';
import {getAgenda} from '../../../server/src/areas/agenda/sessions';
import {getEventTime} from '../../support/testEvent';
import {expect, test} from './organiserTest';

const header = 'Stage,Start,End,Title,ID';
const opening = 'Hall,09:00,10:00,Opening';
const firstBreak = 'Hall,10:00,10:30,Break';
const panel = 'Hall,10:30,11:30,Panel';
const secondBreak = 'Hall,11:30,12:00,Break';

function importRows(organiser, ...rows) {
  return organiser.importFile('programme', [header, ...rows]);
}

async function getSessionsByTitle(database) {
  return keyBy((await getAgenda(database)).sessions, session => session.title);
}

test('reminders and questions survive a renamed, shuffled file with a changed title', async ({
  organiser,
  server,
  database,
}) => {
  await importRows(organiser, opening, firstBreak, panel, secondBreak);
  const sessionId = (await getSessionsByTitle(database)).Panel.id;
  const user = await server.createUser();
  await user.call('setReminder', {sessionId});
  await user.call('askQuestion', {sessionId, text: 'Why now?'});
  await organiser.writeInputFile('final.csv', [
    header,
    secondBreak,
    'Hall,10:30,11:30,Debate',
    opening,
    firstBreak,
  ]);

  const report = await organiser.runCommand(['programme', 'final.csv']);

  const {id} = (await getSessionsByTitle(database)).Debate;
  expect(report).toContain('0 added, 1 changed, 0 cancelled, 3 unchanged');
  expect(await user.listItems('listReminders')).toMatchObject([
    {sessionId: id},
  ]);
  expect(await user.listItems('listQuestions', {id})).toMatchObject([
    {text: 'Why now?'},
  ]);
});

test('two rows that share an id are both named, and nothing changes', async ({
  organiser,
  database,
}) => {
  await importRows(organiser, opening);
  const agenda = await getAgenda(database);

  await expect(
    importRows(organiser, `${opening},7`, `${firstBreak},8`, `${panel},7`),
  ).rejects.toThrow('row 2, row 4: These sessions share the id "7"');

  expect(await getAgenda(database)).toEqual(agenda);
});

for (const [key, firstRow, secondRow] of [
  ['id', `${opening},7`, 'Studio,15:00,16:00,Welcome,7'],
  ['title', opening, 'Studio,15:00,16:00,Opening'],
]) {
  test(`a moved session is matched by its ${key}`, async ({
    organiser,
    database,
  }) => {
    await importRows(organiser, firstRow);
    const {id} = (await getSessionsByTitle(database)).Opening;

    await importRows(organiser, secondRow);

    expect(await getAgenda(database)).toMatchObject({
      stages: [{name: 'Studio'}],
      sessions: [{id, startsAt: getEventTime('15:00')}],
    });
  });
}

test('a talk with a new id does not inherit the session in its slot', async ({
  organiser,
}) => {
  await importRows(organiser, `${opening},7`);

  expect(await importRows(organiser, 'Hall,09:00,10:00,Keynote,8')).toContain(
    '1 added, 0 changed, 1 cancelled',
  );
});

test('an omitted session is cancelled, and reinstated when it returns', async ({
  organiser,
  database,
}) => {
  await importRows(organiser, opening, panel);
  const session = (await getSessionsByTitle(database)).Panel;

  await importRows(organiser, opening);
  expect((await getSessionsByTitle(database)).Panel).toEqual({
    ...session,
    isCancelled: true,
  });

  await importRows(organiser, opening, panel);
  expect((await getSessionsByTitle(database)).Panel).toEqual(session);
});

test('a delay survives as a conflict while the session’s other fields change', async ({
  organiser,
  server,
  database,
}) => {
  await importRows(organiser, opening);
  const {id} = (await getSessionsByTitle(database)).Opening;
  const editor = await server.createEditor();
  await editor.call('delayStage', {fromSessionId: id, minutes: 10});

  const report = await importRows(organiser, 'Hall,09:00,10:00,Welcome');

  expect(report).toContain('"Welcome" keeps the time set in the app');
  expect((await getAgenda(database)).sessions).toMatchObject([
    {id, title: 'Welcome', startsAt: getEventTime('09:10')},
  ]);
});

test('the file’s time applies once a conflicting delay is undone', async ({
  organiser,
  server,
  database,
}) => {
  await importRows(organiser, opening);
  const {id} = (await getSessionsByTitle(database)).Opening;
  const editor = await server.createEditor();
  const delay = await editor.call('delayStage', {
    fromSessionId: id,
    minutes: 10,
  });
  await importRows(organiser, 'Hall,14:00,15:00,Opening');
  await editor.call('undoDelay', {id: delay.id});

  await importRows(organiser, 'Hall,14:00,15:00,Opening');

  expect((await getSessionsByTitle(database)).Opening.startsAt).toBe(
    getEventTime('14:00'),
  );
});

test('a session that an editor cancelled stays cancelled', async ({
  organiser,
  server,
  database,
}) => {
  await importRows(organiser, opening);
  const {id} = (await getSessionsByTitle(database)).Opening;
  const editor = await server.createEditor();
  await editor.call('updateSession', {id, isCancelled: true});

  await importRows(organiser, opening);

  expect((await getAgenda(database)).sessions).toMatchObject([
    {id, isCancelled: true},
  ]);
});

test('a session that an editor added is left alone', async ({
  organiser,
  server,
  database,
}) => {
  const session = await server.createSession({
    stage: 'Hall',
    title: 'Extra',
    start: '09:00',
  });

  await importRows(organiser, opening);

  expect((await getSessionsByTitle(database)).Extra).toEqual(session);
});

test('a running server tells phones of an import and serves the new agenda', async ({
  organiser,
  server,
}) => {
  const user = await server.createUser();
  const socket = await user.openSocket();
  await user.call('getAgenda');

  await importRows(organiser, opening);

  await socket.waitForEvent('programme.changed');
  expect((await user.call('getAgenda')).sessions).toHaveLength(1);
});
