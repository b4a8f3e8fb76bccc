import {UNAUTHORISED_CLOSE_CODE} from '@foyer/contract';
import {omit, pick, pickBy} from 'es-toolkit';
import sql from 'sql-template-tag';
import {queryPolls} from '../../../server/src/areas/polls/polls';
import {
  buildImage,
  expect,
  listTickets,
  readAllTables,
  test,
} from './organiserTest';
import {addPersonalData, MARKER} from './personalData';

// A new table fails the first test until it is listed here, or is filled by addPersonalData and erased.
const IMPERSONAL_TABLES = [
  'migrations',
  'event',
  'stages',
  'sessions',
  'delays',
  'polls',
  'poll_options',
  'sponsors',
  'quizzes',
  'profile_revision',
  'graphile_worker.migrations',
  'graphile_worker._private_tasks',
  'graphile_worker._private_job_queues',
  'graphile_worker._private_known_crontabs',
];

test('erase leaves no personal data in any table', async ({
  organiser,
  server,
  database,
}) => {
  await addPersonalData(server);
  const personalTables = omit(await readAllTables(database), IMPERSONAL_TABLES);
  expect(pickBy(personalTables, rows => rows.length === 0)).toEqual({});

  await organiser.runCommand(['erase', '--yes']);

  const tables = await readAllTables(database);
  expect(JSON.stringify(tables)).not.toContain(MARKER);
  expect(
    pickBy(omit(tables, IMPERSONAL_TABLES), rows => rows.length > 0),
  ).toEqual({});
});

test('erase keeps the totals of a poll that was still open', async ({
  organiser,
  server,
  database,
}) => {
  await addPersonalData(server);

  await organiser.runCommand(['erase', '--yes']);

  expect(await queryPolls(database, sql`true`)).toMatchObject([
    {status: 'closed', options: [{votes: 1}, {votes: 0}]},
  ]);
});

test('erase keeps the event, programme, sponsors and logos', async ({
  organiser,
  database,
}) => {
  await organiser.writeInputFile('logo.png', await buildImage('png'));
  await organiser.importFile('sponsors', ['Name,Logo', 'Kestrel,logo.png']);
  await organiser.importFile('programme', ['Start,Title', '10:00,Opening']);
  const expectedTables = pick(await readAllTables(database), [
    'event',
    'sessions',
    'sponsors',
    'media',
  ]);

  await organiser.runCommand(['erase', '--yes']);

  expect(await readAllTables(database)).toMatchObject(expectedTables);
});

test('a running server stops accepting an erased token that it had cached', async ({
  organiser,
  server,
}) => {
  const user = await server.createUser();
  const socket = await user.openSocket();
  await user.call('getAgenda');

  await organiser.runCommand(['erase', '--yes']);

  expect(await socket.closeCode).toBe(UNAUTHORISED_CLOSE_CODE);
  await expect(user.call('getAgenda')).rejects.toThrow('401 unauthenticated');
});

test('without --yes, erase needs the confirmation word', async ({
  organiser,
  database,
}) => {
  await organiser.importFile('tickets', ['Email', 'ada@example.com']);

  await expect(organiser.runCommand(['erase'], {answer: 'y'})).rejects.toThrow(
    'not confirmed',
  );
  expect(await listTickets(database)).toHaveLength(1);

  await organiser.runCommand(['erase'], {answer: 'erase'});
  expect(await listTickets(database)).toEqual([]);
});
