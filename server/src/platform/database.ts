import type {LiveEvent, ResourceName} from '@foyer/contract';
import {chunk, memoize} from 'es-toolkit';
import pg from 'pg';
import type {Logger} from 'pino';
import sql, {type Sql} from 'sql-template-tag';
import {
  Bus,
  BUS_CHANNEL,
  type Audience,
  type BusMessage,
  type Signal,
} from './bus';
import {hashText} from './secrets';

// Keeps each message within one NOTIFY payload.
const USER_IDS_PER_MESSAGE = 100;

// Rows use the contract's types: ISO strings for times and numbers for counts.
const {INT8, TIMESTAMPTZ} = pg.types.builtins;
const parseTimestamp: (value: string) => Date =
  pg.types.getTypeParser(TIMESTAMPTZ);
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(TIMESTAMPTZ, value => parseTimestamp(value).toISOString());

// Every statement is prepared, so its text must not vary with input: pass lists as arrays.
const getStatementName = memoize(hashText);

export function createPool(config: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: 8000,
    keepAlive: true,
    ...config,
  });
  pool.on('error', error =>
    logger.warn({error}, 'Idle database connection lost'),
  );
  // Without a listener, losing a checked-out connection would end the process.
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

export class Queryable {
  constructor(private readonly connection: pg.Pool | pg.PoolClient) {}

  async queryRows<Row>({text, values}: Sql): Promise<Row[]> {
    const {rows} = await this.connection.query({
      name: getStatementName(text),
      text,
      values,
    });
    return rows;
  }

  async queryFirst<Row>(query: Sql): Promise<Row | undefined> {
    return (await this.queryRows<Row>(query))[0];
  }

  async queryOne<Row>(query: Sql): Promise<Row> {
    const row = await this.queryFirst<Row>(query);
    if (row === undefined) {
      throw new Error(
        'Expected the query to return one row, but it returned none',
      );
    }
    return row;
  }

  async hasRows(query: Sql): Promise<boolean> {
    return (await this.queryRows(query)).length > 0;
  }

  async execute(query: Sql): Promise<void> {
    await this.queryRows(query);
  }
}

export class Transaction extends Queryable {
  /** Delivered only if the transaction commits. */
  readonly busMessages: BusMessage[] = [];

  publishEvent(audience: Audience, event: LiveEvent): void {
    if (typeof audience === 'object' && 'userIds' in audience) {
      for (const userIds of chunk(audience.userIds, USER_IDS_PER_MESSAGE)) {
        this.busMessages.push({audience: {userIds}, event});
      }
    } else {
      this.busMessages.push({audience, event});
    }
  }

  /** Tells the apps of `audience` to refetch `resources`. */
  publishChange(audience: Audience, ...resources: ResourceName[]): void {
    this.publishEvent(audience, {type: 'resources.changed', resources});
  }

  publishSignal(signal: Signal, id: string): void {
    this.busMessages.push({signal, id});
  }

  /** Serialises the transactions that use the same `lockName`. */
  async acquireLock(lockName: string): Promise<void> {
    await this.execute(
      sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`,
    );
  }

  /** Waits for, and excludes, only the holders of `acquireLock(lockName)`. */
  async acquireSharedLock(lockName: string): Promise<void> {
    await this.execute(
      sql`SELECT pg_advisory_xact_lock_shared(hashtextextended(${lockName}, 0))`,
    );
  }
}

export class Database extends Queryable {
  readonly bus = new Bus();

  constructor(private readonly pool: pg.Pool) {
    super(pool);
  }

  async runTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect();
    const transaction = new Transaction(client);
    let result: Result;
    try {
      await client.query('BEGIN');
      result = await work(transaction);
      await client.query(this.buildCommitStatement(transaction));
      client.release();
    } catch (error) {
      // Releasing with an error destroys the connection.
      await client
        .query('ROLLBACK')
        .then(() => client.release(), client.release);
      throw error;
    }
    // Delivered before the caller responds, so this process never serves a stale cache.
    transaction.busMessages.forEach(message =>
      this.bus.deliverMessage(message),
    );
    return result;
  }

  close(): Promise<void> {
    return this.pool.end();
  }

  /** Notifies other processes and commits, in one round trip. */
  private buildCommitStatement({busMessages}: Transaction): string {
    const notifications = this.bus
      .encodePayloads(busMessages)
      .map(payload => `NOTIFY ${BUS_CHANNEL}, ${pg.escapeLiteral(payload)}`);
    return [...notifications, 'COMMIT'].join(';');
  }
}

export function openDatabase(
  databaseUrl: string,
  logger: Logger,
  poolSize = 10,
): Database {
  // JIT compilation takes longer than any of these queries does without it.
  return new Database(
    createPool(
      {
        connectionString: databaseUrl,
        max: poolSize,
        types,
        options: '-c jit=off',
      },
      logger,
    ),
  );
}
