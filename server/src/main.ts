import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {startServer} from './app';
import {systemClock} from './platform/clock';
import type {ServerServices} from './platform/context';
import {describeError} from './platform/errors';
import {createChatModel} from './platform/languageModel';
import {createLogger} from './platform/logger';
import {createSmtpMailer} from './platform/mailer';
import {migrateDatabase} from './platform/migrate';
import {readSettings, type Settings} from './platform/settings';
import {parseWalletCredentials} from './platform/walletCredentials';

function configureOpeners(settings: Settings): ServerServices['openers'] {
  if (!settings.OPENERS_URL) {
    return undefined;
  }
  return {
    model: createChatModel({
      baseUrl: settings.OPENERS_URL,
      model: settings.OPENERS_MODEL,
      apiKey: settings.OPENERS_API_KEY,
    }),
    concurrency: settings.OPENERS_CONCURRENCY,
  };
}

function configureWallet(settings: Settings): ServerServices['wallet'] {
  const {WALLET_CERTIFICATE_FILE, WALLET_KEY_FILE, WALLET_WWDR_FILE} = settings;
  if (!WALLET_CERTIFICATE_FILE || !WALLET_KEY_FILE || !WALLET_WWDR_FILE) {
    return undefined;
  }
  const certificates = {
    signerCert: readFileSync(WALLET_CERTIFICATE_FILE, 'utf8'),
    signerKey: readFileSync(WALLET_KEY_FILE, 'utf8'),
    signerKeyPassphrase: settings.WALLET_KEY_PASSPHRASE,
    wwdr: readFileSync(WALLET_WWDR_FILE, 'utf8'),
  };
  return parseWalletCredentials(certificates, systemClock.getNow());
}

async function runServer(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const mailer = createSmtpMailer(
    settings.SMTP_URL,
    settings.MAIL_FROM,
    logger,
  );
  const services: ServerServices = {
    clock: systemClock,
    logger,
    mailer,
    publicUrl: settings.PUBLIC_URL,
    openers: configureOpeners(settings),
    wallet: configureWallet(settings),
    feedSecret: settings.TICKET_FEED_SECRET,
  };

  await migrateDatabase(settings.DATABASE_URL);
  const server = await startServer(
    {
      databaseUrl: settings.DATABASE_URL,
      host: settings.HOST,
      port: settings.PORT,
      poolSize: settings.DATABASE_POOL_SIZE,
    },
    services,
  );
  logger.info({host: settings.HOST, port: server.port}, 'Server listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await server.stop();
  mailer.close();
  logger.info('Server stopped');
}

runServer().catch(error => {
  console.error(`Foyer cannot run. ${describeError(error)}`);
  process.exit(1);
});
