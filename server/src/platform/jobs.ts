import {noop} from 'es-toolkit';
import {
  Logger as QueueLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import sql from 'sql-template-tag';
import type {ServerContext} from './context';
import {createPool, type Queryable} from './database';
import {repeatUntilStopped, type Stoppable} from './repeat';

const CONCURRENCY = 8;
const RECOVERY_INTERVAL_MS = 5000;
const MAX_RETRY_DELAY_SECONDS = 30;
const MAX_ATTEMPTS = 200;

const ABANDONED_LOCK_SECONDS = 30;

/** A job runs at least once, and must finish within ABANDONED_LOCK_SECONDS. */
export type Job<Payload = object> = {
  name: string;
  /** Crontab expression in UTC, for a job that also runs on a schedule. */
  schedule?: string;
  /** Higher numbers run later. The default is 0. */
  priority?: number;
  run(context: ServerContext, payload: Payload): Promise<void>;
};

/** Discards the library's output, which quotes error messages. `startJobRunner` logs failures. */
export function createQueueLogger(): QueueLogger {
  return new QueueLogger(() => () => {});
}

export async function enqueueJob<Payload>(
  transaction: Queryable,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await transaction.execute(sql`
    SELECT FROM graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json,
      max_attempts => ${MAX_ATTEMPTS}, priority => ${job.priority ?? 0})`);
}

/**
 * By default the queue keeps a crashed worker's jobs locked for four hours and
 * backs off exponentially. A sign-in code is useful for only a few minutes.
 */
async function recoverJobs(database: Queryable): Promise<void> {
  await database.execute(sql`
    SELECT graphile_worker.force_unlock_workers(array_agg(locked_by))
    FROM graphile_worker.jobs
    WHERE locked_at < now() - make_interval(secs => ${ABANDONED_LOCK_SECONDS})`);
  await database.execute(sql`
    SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now() + make_interval(secs => ${MAX_RETRY_DELAY_SECONDS}))
    FROM graphile_worker.jobs
    WHERE attempts BETWEEN 1 AND max_attempts - 1
      AND run_at > now() + make_interval(secs => ${MAX_RETRY_DELAY_SECONDS})`);
}

export async function startJobRunner(
  databaseUrl: string,
  context: ServerContext,
  jobs: Job<never>[],
): Promise<Stoppable> {
  const {database, logger} = context;

  function createTask(job: Job<never>): Task {
    return payload =>
      job.run(context, payload as never).catch(error => {
        logger.warn({job: job.name, error}, 'Job failed');
        throw error;
      });
  }

  const pool = createPool(
    {connectionString: databaseUrl, max: CONCURRENCY},
    logger,
  );
  const options: RunnerOptions = {
    pgPool: pool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: createQueueLogger(),
    taskList: Object.fromEntries(jobs.map(job => [job.name, createTask(job)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({name, schedule}) =>
        schedule ? [{task: name, match: schedule}] : [],
      ),
    ),
    // Unbatched, a failure to record a job's outcome is an unhandled rejection, which ends the process.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
  };
  let runner: Runner | undefined;

  // The runner stops itself when it cannot record an outcome, so it is restarted here.
  async function superviseRunner(): Promise<void> {
    if (!runner) {
      runner = await run(options);
      runner.promise.catch(noop).finally(() => (runner = undefined));
    }
    await recoverJobs(database);
  }

  await superviseRunner();
  const supervision = repeatUntilStopped(
    () =>
      superviseRunner().catch(error =>
        logger.warn({error}, 'Job supervision failed'),
      ),
    RECOVERY_INTERVAL_MS,
  );

  return {
    async stop() {
      await supervision.stop();
      await runner?.stop();
      await pool.end();
    },
  };
}
