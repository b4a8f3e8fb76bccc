import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import sql, {join, raw} from 'sql-template-tag';
import writeXlsxFile from 'write-excel-file/node';
import {saveEvent} from '../../../server/src/areas/agenda/event';
import {runOrganiser} from '../../../server/src/organiser/program';
import {openDatabase} from '../../../server/src/platform/database';
import {createLogger} from '../../../server/src/platform/logger';
import {expect, test as serverTest} from '../../support/serverTest';
import {getEventTime, testEvent} from '../../support/testEvent';

export {expect};

export const EXAMPLES_DIRECTORY = path.join(
  __dirname,
  '../../../docs/examples',
);

function createOrganiser(databaseUrl, directory) {
  /** Resolves to the command's output, or rejects with its error output. */
  async function runCommand(commandArguments, {answer = ''} = {}) {
    let output = '';
    let errorOutput = '';
    const exitCode = await runOrganiser(commandArguments, {
      environment: {DATABASE_URL: databaseUrl},
      workingDirectory: directory,
      clock: {getNow: () => new Date(getEventTime('09:00'))},
      writeOutput: text => (output += text),
      writeError: text => (errorOutput += text),
      readAnswer: async () => answer,
    });
    if (exitCode !== 0) {
      throw new Error(errorOutput);
    }
    return output;
  }

  /** `content` is a buffer, a string or an array of lines. */
  async function writeInputFile(fileName, content) {
    const filePath = path.join(directory, fileName);
    await mkdir(path.dirname(filePath), {recursive: true});
    await writeFile(
      filePath,
      Array.isArray(content) ? content.join('\n') : content,
    );
  }

  async function importFile(command, content, ...options) {
    await writeInputFile('input', content);
    return runCommand([command, 'input', ...options]);
  }

  return {directory, runCommand, writeInputFile, importFile};
}

export const test = serverTest.extend({
  /** A connection to the test's database, which holds `testEvent`. */
  async database({databaseUrl}, provide) {
    const database = openDatabase(databaseUrl, createLogger('error'));
    await database.runTransaction(transaction =>
      saveEvent(transaction, testEvent),
    );
    await provide(database);
    await database.close();
  },

  /** Runs commands in this process. Each has its own connection, so `server` hears of it only by NOTIFY. */
  async organiser({databaseUrl, database: _database}, provide) {
    const directory = await mkdtemp(path.join(tmpdir(), 'foyer-organiser-'));
    await provide(createOrganiser(databaseUrl, directory));
    await rm(directory, {recursive: true});
  },
});

/** `sheets` maps each sheet's name to its rows. */
export function buildWorkbook(sheets) {
  return writeXlsxFile(
    Object.entries(sheets).map(([sheet, data]) => ({sheet, data})),
  ).toBuffer();
}

export function buildImage(format, background = 'teal') {
  return sharp({create: {width: 60, height: 30, channels: 3, background}})
    .toFormat(format)
    .toBuffer();
}

export function listTickets(database) {
  return database.queryRows(sql`
    SELECT id, email, name, title, company, type, barcode, qr_payload AS "qrPayload", revoked_at IS NULL AS "isValid"
    FROM tickets ORDER BY email, name, "isValid" DESC`);
}

export async function listValidEmails(database) {
  const tickets = await listTickets(database);
  return tickets.filter(ticket => ticket.isValid).map(ticket => ticket.email);
}

/** Maps the name of every table, the job queue's included, to its rows as text. */
export async function readAllTables(database) {
  const tables = await database.queryRows(sql`
    SELECT relid::regclass::text AS name FROM pg_stat_user_tables`);
  const columns = tables.map(({name}) =>
    raw(
      `ARRAY(SELECT record::text FROM ${name} record ORDER BY 1) AS "${name}"`,
    ),
  );
  return database.queryOne(sql`SELECT ${join(columns)}`);
}
