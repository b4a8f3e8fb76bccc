import sharp from 'sharp';
import sql from 'sql-template-tag';
import {buildImage, expect, test} from './organiserTest';

const header = 'Name,Logo,Stand,Website,Description';
const svg =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 20 10"><rect width="20" height="10" fill="teal"/></svg>';

function listSponsors(database) {
  return database.queryRows(sql`SELECT * FROM sponsors ORDER BY name`);
}

test('a sponsor gets a plain description and a working link', async ({
  organiser,
  database,
}) => {
  await organiser.importFile('sponsors', [
    header,
    'Kestrel,,A1,www.kestrel.example,**Audit** trails',
  ]);

  expect(await listSponsors(database)).toMatchObject([
    {
      name: 'Kestrel',
      stand: 'A1',
      description: 'Audit trails',
      links: [{label: 'Website', url: 'https://www.kestrel.example'}],
    },
  ]);
});

test('logos in each format are read relative to the sheet and served as PNG', async ({
  organiser,
  server,
}) => {
  const formats = ['png', 'jpeg', 'webp', 'svg'];
  for (const format of formats) {
    await organiser.writeInputFile(
      `pack/logos/logo.${format}`,
      format === 'svg' ? svg : await buildImage(format),
    );
  }
  await organiser.writeInputFile('pack/sponsors.csv', [
    header,
    ...formats.map(format => `${format},logos/logo.${format}`),
  ]);

  await organiser.runCommand(['sponsors', 'pack/sponsors.csv']);

  const user = await server.createUser();
  const sponsors = await user.listItems('listSponsors');
  expect(sponsors).toHaveLength(formats.length);
  for (const {logoKey} of sponsors) {
    const {format, width, height} = await sharp(
      await user.call('getMedia', {key: logoKey}),
    ).metadata();
    expect([format, width / height]).toEqual(['png', 2]);
  }
});

test('a logo is replaced only when its file changes', async ({
  organiser,
  database,
}) => {
  const lines = [header, 'Kestrel,logo.png'];
  const listMedia = () => database.queryRows(sql`SELECT key FROM media`);
  await organiser.writeInputFile('logo.png', await buildImage('png'));
  await organiser.importFile('sponsors', lines);
  const [originalLogo] = await listMedia();

  await organiser.importFile('sponsors', lines);
  expect(await listMedia()).toEqual([originalLogo]);

  await organiser.writeInputFile('logo.png', await buildImage('png', 'red'));
  await organiser.importFile('sponsors', lines);
  expect(await listMedia()).toEqual([
    expect.not.objectContaining(originalLogo),
  ]);
});

test('a representative’s edit survives as a conflict while other fields change', async ({
  organiser,
  server,
  database,
}) => {
  await organiser.importFile('sponsors', [header, 'Kestrel,,A1,,First text']);
  const [{id}] = await listSponsors(database);
  const representative = await server.createUser({
    role: 'sponsor',
    sponsorId: id,
  });
  await representative.call('updateSponsor', {
    description: 'Our text',
    stand: 'A1',
    links: [],
  });

  const report = await organiser.importFile('sponsors', [
    header,
    'KESTREL,,B2,,Second text',
  ]);

  expect(report).toContain('KESTREL keeps the description set in the app');
  expect(await listSponsors(database)).toMatchObject([
    {id, description: 'Our text', stand: 'B2'},
  ]);
});

test('a missing sponsor is removed only on request, and not while it has a representative', async ({
  organiser,
  database,
}) => {
  await organiser.importFile('sponsors', [
    header,
    'Kestrel',
    'Kestril',
    'Marlpit',
  ]);
  await organiser.runCommand([
    'role',
    'bo@example.com',
    'sponsor',
    '--sponsor=Marlpit',
  ]);

  await organiser.importFile('sponsors', [header, 'Kestrel']);
  expect(await listSponsors(database)).toHaveLength(3);

  await organiser.importFile(
    'sponsors',
    [header, 'Kestrel'],
    '--remove-missing',
  );
  expect(await listSponsors(database)).toMatchObject([
    {name: 'Kestrel'},
    {name: 'Marlpit'},
  ]);
});

for (const [fault, row, expectedMessage] of [
  ['a logo URL', 'Marlpit,https://marlpit.example/a.png', /row 3: .*is a link/],
  ['a missing logo', 'Marlpit,absent.png', /row 3: .*no such file/],
  ['a logo that is not an image', 'Marlpit,input', /row 3: .*not a PNG/],
  ['a non-HTTP website', 'Marlpit,,,ftp://marlpit.example', /row 3: .*https/],
  ['a repeated name', 'kestrel', /row 2, row 3: .*more than once/],
]) {
  test(`${fault} stops the sponsor import`, async ({organiser, database}) => {
    await expect(
      organiser.importFile('sponsors', [header, 'Kestrel', row]),
    ).rejects.toThrow(expectedMessage);

    expect(await listSponsors(database)).toEqual([]);
  });
}
