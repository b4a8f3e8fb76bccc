import {setTimeout as sleep} from 'node:timers/promises';
import pg from 'pg';
import type {Logger} from 'pino';
import {BUS_CHANNEL, type Bus} from './bus';

const PROBE_INTERVAL_MS = 1000;
const PROBE_TIMEOUT_MS = 5000;

export type BusListener = {stop(): Promise<void>};

/** Feeds `bus` from a dedicated LISTEN connection, which is probed and reopened when lost. */
export async function startBusListener(
  databaseUrl: string,
  bus: Bus,
  logger: Logger,
): Promise<BusListener> {
  const stopController = new AbortController();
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

  async function probeUntilStopped(): Promise<void> {
    const {signal} = stopController;
    while (!signal.aborted) {
      await (client ? client.query('SELECT 1') : connectClient()).catch(
        discardClient,
      );
      await sleep(PROBE_INTERVAL_MS, undefined, {signal}).catch(() => {});
    }
    await client?.end();
  }

  await connectClient();
  const probing = probeUntilStopped();
  return {
    stop() {
      stopController.abort();
      return probing;
    },
  };
}
