import pg from 'pg';
import type {Logger} from 'pino';
import {BUS_CHANNEL, type Bus} from './bus';
import {repeatUntilStopped, type Stoppable} from './repeat';

const PROBE_INTERVAL_MS = 1000;
const PROBE_TIMEOUT_MS = 5000;

/** Feeds `bus` from a dedicated LISTEN connection, which is probed and reopened when lost. */
export async function startBusListener(
  databaseUrl: string,
  bus: Bus,
  logger: Logger,
): Promise<Stoppable> {
  let client: pg.Client | undefined;

  async function connectClient(): Promise<void> {
    const newClient = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: PROBE_TIMEOUT_MS,
      query_timeout: PROBE_TIMEOUT_MS,
    });
    client = newClient;
    newClient.on(
      'notification',
      ({payload}) => payload && bus.receivePayload(payload),
    );
    newClient.on(
      'error',
      error => client === newClient && discardClient(error),
    );
    await newClient.connect();
    await newClient.query(`LISTEN ${BUS_CHANNEL}`);
    bus.setConnected(true);
  }

  function discardClient(error: unknown): void {
    logger.warn({error}, 'LISTEN connection lost');
    void client?.end();
    client = undefined;
    bus.setConnected(false);
  }

  await connectClient();
  const probing = repeatUntilStopped(
    () =>
      (client ? client.query('SELECT 1') : connectClient()).catch(
        discardClient,
      ),
    PROBE_INTERVAL_MS,
  );
  return {
    async stop() {
      await probing.stop();
      await client?.end();
    },
  };
}
