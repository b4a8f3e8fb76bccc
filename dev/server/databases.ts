import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import pg from 'pg';
import {describeError} from '../../server/src/platform/errors';

const UNKNOWN_DATABASE = '3D000';
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

export type ScratchDatabase = {
  name: string;
  url: string;
  drop(): Promise<void>;
};

/** Prefers the Unix socket, because a default installation asks for a password over TCP. */
function buildLocalDatabaseUrl(): string {
  const host =
    SOCKET_DIRECTORIES.find(directory =>
      existsSync(`${directory}/.s.PGSQL.5432`),
    ) ?? 'localhost';
  return `postgres://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(host)}/foyer_dev`;
}

export const devDatabaseUrl =
  process.env.DATABASE_URL || buildLocalDatabaseUrl();

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(devDatabaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

function throwSetupError(error: unknown): never {
  throw new Error(
    `Cannot use PostgreSQL (${describeError(error)}). Start it, or set DATABASE_URL to a user that may create databases, ` +
      'such as postgres://user:password@localhost:5432/foyer_dev',
  );
}

function runAdminStatement(statement: string): Promise<void> {
  return runStatement(buildDatabaseUrl('postgres'), statement).catch(
    throwSetupError,
  );
}

function createDatabase(
  name: string,
  templateName = 'template0',
): Promise<void> {
  return runAdminStatement(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${templateName} ENCODING 'UTF8'`,
  );
}

export function ensureDevDatabase(): Promise<void> {
  return runStatement(devDatabaseUrl, 'SELECT 1').catch(error =>
    error.code === UNKNOWN_DATABASE
      ? createDatabase(
          decodeURIComponent(new URL(devDatabaseUrl).pathname.slice(1)),
        )
      : throwSetupError(error),
  );
}

export async function createScratchDatabase(
  templateName?: string,
): Promise<ScratchDatabase> {
  const name = `foyer_scratch_${randomBytes(6).toString('hex')}`;
  await createDatabase(name, templateName);
  return {
    name,
    url: buildDatabaseUrl(name),
    drop: () => runAdminStatement(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
