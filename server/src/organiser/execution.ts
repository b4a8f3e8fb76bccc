import type {Clock} from '../platform/clock';
import {
  openDatabase,
  type Database,
  type Transaction,
} from '../platform/database';
import {createLogger} from '../platform/logger';
import {migrateDatabase} from '../platform/migrate';
import {readDatabaseUrl} from '../platform/settings';

/** What an entry point hands to the command line. */
export type OrganiserServices = {
  environment: NodeJS.ProcessEnv;
  workingDirectory: string;
  clock: Clock;
  writeOutput(text: string): void;
  writeError(text: string): void;
  /** Resolves to '' when there is no terminal. */
  readAnswer(question: string): Promise<string>;
};

/** Resolves to the lines of the command's report. */
type Operation = (transaction: Transaction, now: Date) => Promise<string[]>;

class DryRunRollback extends Error {
  constructor(readonly reportLines: string[]) {
    super('Rolling back a dry run');
  }
}

/** Runs all of `operation` and rolls it back, so a preview cannot differ from the real run. */
function previewOperation(
  database: Database,
  operation: Operation,
  now: Date,
): Promise<string[]> {
  return database
    .runTransaction(async transaction => {
      throw new DryRunRollback(await operation(transaction, now));
    })
    .catch(error => {
      if (error instanceof DryRunRollback) {
        return [...error.reportLines, 'Dry run: nothing was changed.'];
      }
      throw error;
    });
}

/** Migrates the database, runs `operation` in one transaction and prints its report. */
export async function executeOperation(
  {environment, clock, writeOutput}: OrganiserServices,
  {dryRun}: {dryRun?: boolean},
  operation: Operation,
): Promise<void> {
  const databaseUrl = readDatabaseUrl(environment);
  await migrateDatabase(databaseUrl);
  const database = openDatabase(databaseUrl, createLogger('error'), 1);
  const now = clock.getNow();
  try {
    const reportLines = await (dryRun
      ? previewOperation(database, operation, now)
      : database.runTransaction(transaction => operation(transaction, now)));
    writeOutput(`${reportLines.join('\n')}\n`);
  } finally {
    await database.close();
  }
}
