import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {getVoteCount} from '@foyer/contract';
import {chunk, noop} from 'es-toolkit';
import {runRehearsal} from '../../bench/rehearsal/rehearsal';
import {createVenue} from '../../bench/support/population';
import {
  runOrganiserCommand,
  startProductionServer,
} from '../../bench/support/processes';
import {startSmtpSink, waitForSignInCode} from '../../bench/support/smtpSink';
import {ApiClient} from '../../dev/server/apiClient';
import {createScratchDatabase} from '../../dev/server/databases';
import {openDatabase} from '../../server/src/platform/database';
import {createLogger} from '../../server/src/platform/logger';
import {expect, test as browserTest} from '../support/browserTest';
import {signInByCode} from '../support/journeys';
import {openTestPoll} from '../support/scenarios';

const test = browserTest.extend({
  /** The built server on an empty database, sending mail to a local SMTP server. */
  async production({}, provide) {
    const database = await createScratchDatabase();
    const smtp = await startSmtpSink();
    const serverProcess = await startProductionServer(database.url, smtp.url);
    await provide({databaseUrl: database.url, smtp, serverProcess});
    await serverProcess.stop();
    await smtp.stop();
    await database.drop();
  },

  apiUrl: ({production}, provide) => provide(production.serverProcess.url),
});

test('an organiser imports the example files, and a ticket holder signs in by e-mail', async ({
  production,
  openPhone,
}) => {
  for (const fileName of ['event.json', 'programme.csv', 'tickets.csv']) {
    runOrganiserCommand(
      production.databaseUrl,
      path.parse(fileName).name,
      `docs/examples/${fileName}`,
    );
  }
  const phone = await openPhone();

  await signInByCode(
    phone,
    {readSignInCode: email => waitForSignInCode(production.smtp, email)},
    'ada@example.com',
  );
  await phone.tapButtons('Continue', 'Continue', 'Finish');
  await phone.openTab('Agenda');

  await expect(phone.getText('What a board should ask about AI')).toBeVisible();
});

test('the server names a missing setting and refuses to start', () => {
  const env = {
    DATABASE_URL: 'postgres://localhost/unused',
    MAIL_FROM: 'foyer@example.com',
    PUBLIC_URL: 'https://foyer.example',
  };

  const {status, stderr} = spawnSync(
    process.execPath,
    ['server/dist/main.js'],
    {env, encoding: 'utf8'},
  );

  expect([status, stderr]).toEqual([
    1,
    expect.stringContaining('SMTP_URL: is not set'),
  ]);
});

test('the server exits cleanly on SIGTERM', async ({production}) => {
  expect(await production.serverProcess.stop('SIGTERM')).toBe(0);
});

test('2,000 people sign in and vote from one IP address, and nobody is refused', async ({
  production: {databaseUrl, smtp, serverProcess},
}) => {
  test.slow();
  const database = openDatabase(databaseUrl, createLogger('error'));
  const {tickets, editors} = await database
    .runTransaction(transaction => createVenue(transaction, 2000))
    .finally(() => database.close());
  const createClient = token => new ApiClient(serverProcess.url, token);
  const editor = createClient(editors[0].token);
  const {id, options} = await openTestPoll(editor);
  const batches = chunk(tickets, 100);

  for (const batch of batches) {
    await Promise.all(
      batch.map(({email}) => createClient().call('requestCode', {email})),
    );
  }
  for (const batch of batches) {
    await Promise.all(
      batch.map(async ({email}) => {
        const {token} = await createClient().call('verifyCode', {
          email,
          code: await waitForSignInCode(smtp, email),
        });
        await createClient(token).call('castVote', {
          id,
          optionId: options[0].id,
        });
      }),
    );
  }

  expect(getVoteCount(await editor.call('closePoll', {id}))).toBe(2000);
});

test('a small rehearsal passes every check', async () => {
  test.slow();

  const checks = await runRehearsal(24, noop);

  expect(checks.filter(check => !check.isPassed)).toEqual([]);
});
