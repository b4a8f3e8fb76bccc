import {createServer as createViteServer} from 'vite';
import {startServer} from '../server/src/app';
import {findEvent, getEvent} from '../server/src/areas/agenda/event';
import {describeError} from '../server/src/platform/errors';
import {createLogger} from '../server/src/platform/logger';
import {migrateDatabase} from '../server/src/platform/migrate';
import {parseWalletCredentials} from '../server/src/platform/walletCredentials';
import {getMidMorning, sampleEvent} from './sample/event';
import {seedSampleEvent} from './sample/seed';
import {createAdjustableClock} from './server/adjustableClock';
import {devDatabaseUrl, ensureDevDatabase} from './server/databases';
import {createMemoryMailer} from './server/memoryMailer';
import {createPanelApi} from './server/panelApi';
import {templateModel} from './server/templateModel';
import {createViteConfig} from './server/viteConfig';
import {generateWalletCertificates} from './server/walletCertificates';

const HOST = '127.0.0.1';
const API_PORT = Number(process.env.PORT || 3000);
const PAGE_PORT = 5173;

async function runDevServer(): Promise<void> {
  await ensureDevDatabase();
  await migrateDatabase(devDatabaseUrl);

  const clock = createAdjustableClock(getMidMorning(sampleEvent));
  const mailer = createMemoryMailer(({to, subject}) =>
    console.log(`Mail to ${to}: ${subject}`),
  );
  const apiUrl = `http://${HOST}:${API_PORT}`;
  const {
    context: {database},
  } = await startServer(
    {databaseUrl: devDatabaseUrl, host: HOST, port: API_PORT},
    {
      clock,
      mailer,
      logger: createLogger('warn'),
      publicUrl: apiUrl,
      openers: {model: templateModel, concurrency: 4},
      wallet: parseWalletCredentials(generateWalletCertificates(), new Date()),
    },
  );

  if (!(await findEvent(database))) {
    console.log('Creating the sample event…');
    await database.runTransaction(transaction => seedSampleEvent(transaction));
  }
  clock.setNow(getMidMorning(await getEvent(database)));

  const vite = await createViteServer(
    createViteConfig({
      apiUrl,
      port: PAGE_PORT,
      panelApi: createPanelApi({database, clock, mailer}),
    }),
  );
  await vite.listen();
  const pageUrl = vite.resolvedUrls?.local[0];
  console.log(
    `\nFoyer is running.\n\n  Open       ${pageUrl}\n  App alone  ${pageUrl}app.html\n  API        ${apiUrl}\n`,
  );
}

runDevServer().catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${API_PORT} is in use. Set PORT to a free one.`
      : describeError(error),
  );
  process.exit(1);
});
