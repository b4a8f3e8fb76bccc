import {strToU8, unzipSync, zipSync} from 'fflate';
import {
  buildWorkbook,
  expect,
  listTickets,
  listValidEmails,
  test,
} from './organiserTest';

const frenchList = ['Nom,Courriel,Status', 'Zoé Marais,zoe@example.com,VIP'];

test('unknown headers are listed with the way to map them', async ({
  organiser,
}) => {
  await expect(organiser.importFile('tickets', frenchList)).rejects.toThrow(
    /--column "email=Your header".*\n.*"Nom", "Courriel"/,
  );
});

test('--column maps a header, or with no header skips a field', async ({
  organiser,
  database,
}) => {
  await organiser.importFile(
    'tickets',
    frenchList,
    '--column=email=Courriel',
    '--column=name=nom',
    '--column=status=',
  );

  expect(await listTickets(database)).toMatchObject([
    {name: 'Zoé Marais', email: 'zoe@example.com', isValid: true},
  ]);
});

test('a mistyped --column is refused', async ({organiser}) => {
  await expect(
    organiser.importFile(
      'tickets',
      frenchList,
      '--column=emial=Courriel',
      '--column=name=Non',
    ),
  ).rejects.toThrow(/no field called "emial".\nNo column has the header "Non"/);
});

test('--sheet chooses a workbook’s sheet', async ({organiser, database}) => {
  const workbook = await buildWorkbook({
    Invited: [['Email'], ['ada@example.com']],
    Booked: [['Email'], ['bo@example.com']],
  });

  await organiser.importFile('tickets', workbook, '--sheet=booked');

  expect(await listValidEmails(database)).toEqual(['bo@example.com']);
});

test('text that is not UTF-8 is refused with the way to save it', async ({
  organiser,
}) => {
  const bytes = Buffer.from('Name,Email\nZoë,zoe@example.com', 'latin1');

  await expect(organiser.importFile('tickets', bytes)).rejects.toThrow(
    'choose "CSV UTF-8"',
  );
});

test('a file over 20 MB is refused', async ({organiser}) => {
  const bytes = Buffer.alloc(20 * 1024 * 1024 + 1, 'a');

  await expect(organiser.importFile('tickets', bytes)).rejects.toThrow(
    'limit of 20 MB',
  );
});

test('a workbook that declares a gigabyte of content is refused', async ({
  organiser,
}) => {
  const workbook = Buffer.from(
    zipSync({'xl/workbook.xml': strToU8('<workbook/>')}, {level: 0}),
  );
  const uncompressedSizeOffset = workbook.lastIndexOf('PK\x01\x02') + 24;
  workbook.writeUInt32LE(2 ** 30, uncompressedSizeOffset);

  await expect(organiser.importFile('tickets', workbook)).rejects.toThrow(
    'expands to more than 200 MB',
  );
});

test('a workbook with a value in its very last cell is refused', async ({
  organiser,
}) => {
  const entries = unzipSync(await buildWorkbook({Guests: [['Email']]}));
  entries['xl/worksheets/sheet1.xml'] = strToU8(
    '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>',
  );

  await expect(
    organiser.importFile('tickets', zipSync(entries)),
  ).rejects.toThrow('10,000,000 cells');
});

test('a narrow table under a title keeps its semicolons', async ({
  organiser,
  database,
}) => {
  await organiser.importFile('tickets', [
    'Guests, June',
    'Name;Email',
    'Quill, Ada;ada@example.com',
  ]);

  expect(await listTickets(database)).toMatchObject([{name: 'Quill, Ada'}]);
});

test('a CSV file wider than a spreadsheet is refused', async ({organiser}) => {
  await expect(
    organiser.importFile('tickets', `Email${','.repeat(20_000)}`),
  ).rejects.toThrow('more rows or columns');
});
