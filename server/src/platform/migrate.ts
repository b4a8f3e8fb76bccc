import {runMigrations} from 'graphile-worker';
import {runner} from 'node-pg-migrate';
import pg from 'pg';
import {describeError} from './errors';
import {createQueueLogger} from './jobs';
import {resolveServerPath} from './paths';

/** Safe to run from several processes at once. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch(error => {
    throw new Error(
      `Cannot connect to the database in DATABASE_URL: ${describeError(error)}`,
    );
  });
  try {
    await client.query(
      `SELECT pg_advisory_lock(hashtextextended('migrations', 0))`,
    );
    await runner({
      dbClient: client,
      dir: resolveServerPath('migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: () => {},
    });
    await runMigrations({
      connectionString: databaseUrl,
      logger: createQueueLogger(),
    });
  } finally {
    await client.end();
  }
}
