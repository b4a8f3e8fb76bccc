import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {mapValues} from 'es-toolkit';
import {createScratchDatabase} from '../../../dev/server/databases';
import {EXAMPLES_DIRECTORY, expect, readAllTables, test} from './organiserTest';

const exampleCommands = [
  'event.json',
  'programme.csv',
  'tickets.csv',
  'sponsors.csv',
].map(fileName => [
  path.parse(fileName).name,
  path.join(EXAMPLES_DIRECTORY, fileName),
]);

function spawnOrganiser(databaseUrl, npmArguments) {
  return spawnSync('npm', ['run', '--silent', 'organiser', ...npmArguments], {
    cwd: EXAMPLES_DIRECTORY,
    env: {...process.env, DATABASE_URL: databaseUrl},
    encoding: 'utf8',
  });
}

test('the documented examples import', async ({organiser, database}) => {
  for (const command of exampleCommands) {
    await organiser.runCommand(command);
  }

  expect(
    mapValues(await readAllTables(database), rows => rows.length),
  ).toMatchObject({stages: 2, sessions: 4, tickets: 4, sponsors: 2});
});

for (const command of exampleCommands) {
  test(`${command[0]} --dry-run gives the real report and changes nothing`, async ({
    organiser,
    database,
  }) => {
    const tables = await readAllTables(database);

    const preview = await organiser.runCommand([...command, '--dry-run']);

    expect(await readAllTables(database)).toEqual(tables);
    expect(preview).toBe(
      `${await organiser.runCommand(command)}Dry run: nothing was changed.\n`,
    );
  });
}

test('npm run organiser migrates a new database and reads a file in the caller’s directory', async () => {
  const emptyDatabase = await createScratchDatabase();

  const result = spawnOrganiser(emptyDatabase.url, [
    '--',
    'event',
    'event.json',
  ]);
  await emptyDatabase.drop();

  expect(result).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('Northlight AI Forum'),
  });
});

test('--dry-run holds when npm consumes the option', ({databaseUrl}) => {
  const {stdout} = spawnOrganiser(databaseUrl, [
    'event',
    'event.json',
    '--dry-run',
  ]);

  expect(stdout).toContain('Dry run: nothing was changed.');
});

test('a failure exits with 1 and a message, without a stack trace', () => {
  const {status, stderr} = spawnOrganiser('', ['--', 'event', 'event.json']);

  expect(status).toBe(1);
  expect(stderr).toContain('DATABASE_URL: is not set');
  expect(stderr).not.toMatch(/^\s+at /m);
});
