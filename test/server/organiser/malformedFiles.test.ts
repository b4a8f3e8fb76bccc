import {readFileSync} from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import {InputError} from '../../../server/src/organiser/diagnostics';
import {importEvent} from '../../../server/src/organiser/event';
import {importProgramme} from '../../../server/src/organiser/programme/importProgramme';
import {importSponsors} from '../../../server/src/organiser/sponsors/importSponsors';
import {importTickets} from '../../../server/src/organiser/tickets/importTickets';
import {
  buildWorkbook,
  EXAMPLES_DIRECTORY,
  expect,
  readAllTables,
  test,
} from './organiserTest';

const PARAMETERS = {seed: 20270610, numRuns: 50};

const insertionArbitrary = fc.oneof(
  fc.uint8Array({maxLength: 4}),
  fc.constantFrom(
    '"',
    ',',
    '\n',
    '\0',
    '\\ud800',
    '&#xD800;',
    '__proto__',
    '9'.repeat(400),
  ),
);

/** Replaces a span of `bytes`, possibly all the rest, with other bytes. */
function createDamagedFileArbitrary(bytes) {
  return fc
    .tuple(
      fc.nat(bytes.length),
      fc.oneof(fc.nat(12), fc.constant(bytes.length)),
      insertionArbitrary,
    )
    .map(([index, deletedLength, insertion]) =>
      Buffer.concat([
        bytes.subarray(0, index),
        Buffer.from(insertion),
        bytes.subarray(index + deletedLength),
      ]),
    );
}

/** Damage can leave a file valid, so a file is either imported or refused cleanly. */
async function assertCleanRefusals(
  {organiser, database},
  importFile,
  fileArbitrary,
) {
  const filePath = path.join(organiser.directory, 'input');
  let previousTables = await readAllTables(database);
  let refusalCount = 0;
  const property = fc.asyncProperty(fileArbitrary, async content => {
    await organiser.writeInputFile('input', content);
    const result = await database
      .runTransaction(transaction =>
        importFile(transaction, filePath, {}, new Date()),
      )
      .catch(error => error);
    const tables = await readAllTables(database);
    if (result instanceof Error) {
      refusalCount += 1;
      expect(result, result.stack).toBeInstanceOf(InputError);
      expect(tables).toEqual(previousTables);
    }
    previousTables = tables;
  });

  await fc.assert(property, PARAMETERS);
  expect(refusalCount).toBeGreaterThan(PARAMETERS.numRuns / 4);
}

for (const [fileName, importFile] of [
  ['event.json', importEvent],
  ['programme.csv', importProgramme],
  ['tickets.csv', importTickets],
  ['sponsors.csv', importSponsors],
]) {
  test(`a damaged ${fileName} gives a clear error and changes nothing`, async ({
    organiser,
    database,
  }) => {
    const bytes = readFileSync(path.join(EXAMPLES_DIRECTORY, fileName));

    await assertCleanRefusals(
      {organiser, database},
      importFile,
      createDamagedFileArbitrary(bytes),
    );
  });
}

test('a damaged workbook gives a clear error and changes nothing', async ({
  organiser,
  database,
}) => {
  const bytes = await buildWorkbook({Guests: [['Email'], ['ada@example.com']]});

  await assertCleanRefusals(
    {organiser, database},
    importTickets,
    createDamagedFileArbitrary(bytes),
  );
});

test('a wrong value in a JSON programme gives a clear error and changes nothing', async ({
  organiser,
  database,
}) => {
  const talk = {
    id: 1,
    title: 'Opening',
    abstract: '',
    date: '2027-06-10T09:00Z',
    duration: '00:30',
    persons: [],
  };
  const fileArbitrary = fc
    .tuple(
      fc.constantFrom(...Object.keys(talk)),
      fc.oneof(fc.jsonValue(), insertionArbitrary),
    )
    .map(([key, value]) => ({rooms: {Hall: [{...talk, [key]: value}]}}))
    .map(day => JSON.stringify({schedule: {conference: {days: [day]}}}));

  await assertCleanRefusals(
    {organiser, database},
    importProgramme,
    fileArbitrary,
  );
});
