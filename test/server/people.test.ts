import {limits} from '@foyer/contract';
import {orderBy, range, uniq} from 'es-toolkit';
import fc from 'fast-check';
import ICAL from 'ical.js';
import sql from 'sql-template-tag';
import {recomputeAllMatchesJob} from '../../server/src/areas/people/matches';
import {expect, test} from '../support/serverTest';

const searchNames = async (user, q) =>
  (await user.listItems('searchPeople', {q})).map(person => person.name);

test('search ignores case, accents and apostrophes in name, company and interests', async ({
  server,
}) => {
  const searcher = await server.createUser();
  await server.createUser({name: 'Someone Else'});
  await server.createUser({
    name: 'Zoë O’Brien',
    company: 'Łódź Søfart',
    interests: ['Café culture'],
  });

  for (const query of ['zoe obrien', "O'BRIEN Zoe", 'lodz sofart', 'cafe']) {
    expect(await searchNames(searcher, query), query).toEqual(['Zoë O’Brien']);
  }
});

test('search treats wildcard characters as text', async ({server}) => {
  const [searcher] = await server.createUsers(2);
  await server.createUser({name: '100% Person'});

  expect(await searchNames(searcher, '%')).toEqual(['100% Person']);
});

test('paging lists people who share a name exactly once', async ({server}) => {
  const [searcher, ...others] = await server.createUsers(limits.pageSize + 5);

  const firstPage = await searcher.call('searchPeople', {});
  const secondPage = await searcher.call('searchPeople', {
    cursor: firstPage.next,
  });

  expect(
    [...firstPage.items, ...secondPage.items].map(person => person.id),
  ).toEqual(others.map(user => user.id).sort());
  expect(secondPage.next).toBeNull();
});

const removals = {
  hides: ({person}) => person.call('updateMe', {inDirectory: false}),
  blocks: ({person, viewer}) => person.call('blockUser', {userId: viewer.id}),
  'is blocked': ({person, viewer}) =>
    viewer.call('blockUser', {userId: person.id}),
  'is revoked': ({person, editor}) =>
    editor.call('revokeTicket', person.ticket),
  'is suspended': ({person, editor}) =>
    editor.call('suspendUser', {userId: person.id}),
  'deletes the account': ({person}) => person.call('deleteMe'),
};

for (const [description, removePerson] of Object.entries(removals)) {
  test(`someone who ${description} leaves the directory and matches at once`, async ({
    server,
  }) => {
    const [viewer, person] = await Promise.all(
      range(2).map(() => server.createUser({interests: ['Chess']})),
    );
    const editor = await server.createEditor();
    const listAppearances = async () => [
      ...(await viewer.listItems('searchPeople', {})),
      ...(await viewer.listItems('listMatches')),
    ];
    expect(await listAppearances()).toHaveLength(2);

    await removePerson({viewer, person, editor});

    expect(await listAppearances()).toEqual([]);
  });
}

test('match scores agree with the plain formula', async ({server}) => {
  const users = await server.createUsers(4);
  const profileArbitrary = fc.record({
    interests: fc.subarray([
      'AI',
      'ai',
      'Data',
      'Éthique',
      'éthique',
      'Risk',
      'Law',
    ]),
    industry: fc.constantFrom(null, '', 'Retail', 'retail', 'Energy'),
  });
  function computeScore(own, other) {
    const [ownInterests, otherInterests] = [own, other].map(profile =>
      uniq(profile.interests.map(interest => interest.toLowerCase())),
    );
    const sharedCount = ownInterests.filter(interest =>
      otherInterests.includes(interest),
    ).length;
    const isSameIndustry =
      own.industry &&
      own.industry.toLowerCase() === other.industry?.toLowerCase();
    return (
      sharedCount / Math.max(ownInterests.length, 1) +
      (isSameIndustry ? 0.2 : 0)
    );
  }

  const property = fc.asyncProperty(
    fc.tuple(...users.map(() => profileArbitrary)),
    async profiles => {
      await Promise.all(
        users.map((user, index) => user.call('updateMe', profiles[index])),
      );
      const scores = users.map((user, index) => ({
        otherId: user.id,
        score: computeScore(profiles[0], profiles[index]),
      }));
      const expected = orderBy(
        scores.slice(1).filter(({score}) => score > 0),
        ['score', 'otherId'],
        ['desc', 'asc'],
      );
      expect(await users[0].listItems('listMatches')).toMatchObject(expected);
    },
  );
  await fc.assert(property, {seed: 1, numRuns: 30});
});

test('the nightly job stores each person’s best 50 matches', async ({
  server,
}) => {
  await Promise.all(
    range(52).map(() => server.createUser({interests: ['Chess']})),
  );
  await server.waitForJobs();
  await server.database.execute(sql`DELETE FROM matches`);

  await recomputeAllMatchesJob.run(server.context, {});
  await server.waitForJobs();

  expect(
    await server.database.queryOne(sql`SELECT count(*) FROM matches`),
  ).toEqual({count: 52 * 50});
});

test('contact details show only to connections, and only when shared', async ({
  server,
}) => {
  const viewer = await server.createUser();
  const owner = await server.createUser({
    contactPhone: '020 7946 0000',
    sharesContactDetails: true,
  });
  const getContact = async () =>
    (await viewer.call('getProfile', {id: owner.id})).contact;

  expect(await getContact()).toBeNull();
  await viewer.call('createConnection', owner.ticket);
  expect(await getContact()).toMatchObject({phone: '020 7946 0000'});
  await owner.call('updateMe', {sharesContactDetails: false});
  expect(await getContact()).toBeNull();
});

test('only the person who removed a connection can restore it', async ({
  server,
}) => {
  const [scanner, scanned] = await server.createUsers(2);
  await scanned.call(
    'removeConnection',
    await scanner.call('createConnection', scanned.ticket),
  );

  await expect(
    scanner.call('createConnection', scanned.ticket),
  ).rejects.toThrow('409 connection_removed');
  await expect(
    scanned.call('createConnection', scanner.ticket),
  ).resolves.toMatchObject({isNew: true});
});

test('a seller’s barcode makes no connection', async ({server}) => {
  await server.signIn((await server.createTicket({barcode: '1234'})).email);

  await expect(
    (await server.createUser()).call('createConnection', {qrPayload: '1234'}),
  ).rejects.toThrow('404 unknown_ticket');
});

test('a note on a connection is private', async ({server}) => {
  const [writer, other] = await server.createUsers(2);
  const {id} = await writer.call('createConnection', other.ticket);

  await writer.call('updateConnection', {id, note: 'Talks a lot'});

  expect(await other.listItems('listConnections')).toMatchObject([{note: ''}]);
});

test('a name cannot add properties to a vCard', async ({server}) => {
  const user = await server.createUser();
  const other = await server.createUser({
    name: 'Eve; Ünal\r\nTEL:666',
    company: 'A, B\nEMAIL:x@y.z',
    title: 'Boss\rURL:evil',
  });
  await user.call('createConnection', other.ticket);

  const text = Buffer.from(
    (await user.call('exportConnections', {})).base64,
    'base64',
  ).toString();

  expect(text).not.toMatch(/^(TEL|EMAIL|URL)/m);
  expect(ICAL.Component.fromString(text).getFirstPropertyValue('fn')).toMatch(
    /^Eve.? ?; Ünal/,
  );
});
