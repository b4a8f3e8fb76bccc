import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';
import {createScratchDatabase} from '../../../dev/server/databases';
import {migrateDatabase} from '../../../server/src/platform/migrate';
import {TestClient} from '../../support/testClient';
import {startTestServer} from '../../support/testServer';
import {buildImage, expect, test as organiserTest} from './organiserTest';

const runProgram = promisify(execFile);

const test = organiserTest.extend({
  async emptyDatabaseUrl({}, provide) {
    const database = await createScratchDatabase();
    await provide(database.url);
    await database.drop();
  },
});

test('a server on a restored dump serves the same ticket and photo to the same token', async ({
  organiser,
  server,
  emptyDatabaseUrl,
}) => {
  await organiser.importFile('tickets', [
    'Name,Email',
    'Zoë Marsh,zoe@example.com',
  ]);
  const user = await server.signIn('zoe@example.com');
  const key = await user.uploadPhoto(await buildImage('jpeg'));
  const photo = await user.call('getMedia', {key});
  const dumpPath = path.join(organiser.directory, 'event.dump');

  await runProgram('pg_dump', [
    '--format=custom',
    `--file=${dumpPath}`,
    server.databaseUrl,
  ]);
  await runProgram('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${emptyDatabaseUrl}`,
    dumpPath,
  ]);

  await migrateDatabase(emptyDatabaseUrl);
  const restoredServer = await startTestServer(emptyDatabaseUrl);
  try {
    const restoredUser = new TestClient(restoredServer.url, user.token);
    expect(await restoredUser.call('getMyTicket')).toEqual(user.ticket);
    expect(await restoredUser.call('getMedia', {key})).toEqual(photo);
  } finally {
    await restoredServer.stop();
  }
});
