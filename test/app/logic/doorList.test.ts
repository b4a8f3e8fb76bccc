import {hashDoorCode} from '@foyer/contract';
import {range} from 'es-toolkit';
import {unreachableFailure} from '../../../src/api/failure';
import {
  applyUnsentWrites,
  decideAdmission,
} from '../../../src/screens/Door/doorRules';
import {DoorList} from '../../../src/store/doorList';
import {createStandInServices} from '../support/standInServices';

function buildEntry(revision, fields = {}) {
  return {
    id: `ticket-${revision}`,
    revision,
    name: 'Ada',
    company: '',
    type: 'Delegate',
    codeHashes: [hashDoorCode(`code-${revision}`)],
    isRevoked: false,
    checkIn: null,
    ...fields,
  };
}

/** Serves `entries` in pages of 600, and fails once `pageLimit` pages have been served. */
function createPageFetcher(entries, pageLimit = Infinity) {
  let pageCount = 0;
  return async cursor => {
    pageCount += 1;
    const remaining = entries.filter(entry => entry.revision > Number(cursor));
    const page = {
      items: remaining.slice(0, 600),
      next: remaining.length > 600 ? 'more' : null,
      latestRevision: entries.at(-1).revision,
    };
    return pageCount > pageLimit ? {error: unreachableFailure} : {data: page};
  };
}

/** Syncs with each fetcher in turn, restarting after each. */
async function loadAfterSyncs(...fetchers) {
  const {storage} = createStandInServices('');
  for (const fetchPage of fetchers) {
    await (await DoorList.load(storage)).syncEntries(fetchPage, 1);
  }
  return DoorList.load(storage);
}

const decideCode = (list, code) =>
  decideAdmission(list.findByCode(code), list.status.isComplete);

const entries = range(1, 1401).map(revision => buildEntry(revision));

test('a sync that stopped half-way gives "list incomplete", never "unknown"', async () => {
  const list = await loadAfterSyncs(createPageFetcher(entries, 1));

  expect([decideCode(list, 'code-1'), decideCode(list, 'code-1400')]).toEqual([
    'admit',
    'listIncomplete',
  ]);
});

test('an interrupted sync continues after a restart and stores every ticket', async () => {
  const list = await loadAfterSyncs(
    createPageFetcher(entries, 1),
    createPageFetcher(entries, 2),
  );

  expect(entries.map(({id}) => list.findById(id))).toEqual(entries);
  expect(decideCode(list, 'nonsense')).toBe('unknown');
});

test('the old code of a transferred ticket no longer admits', async () => {
  const list = await loadAfterSyncs(
    createPageFetcher([buildEntry(1)]),
    createPageFetcher([buildEntry(2, {id: 'ticket-1'})]),
  );

  expect([decideCode(list, 'code-1'), decideCode(list, 'code-2')]).toEqual([
    'unknown',
    'admit',
  ]);
});

test('a server restored from an earlier backup replaces the list', async () => {
  const list = await loadAfterSyncs(
    createPageFetcher(entries),
    createPageFetcher(entries.slice(0, 2)),
  );

  expect(list.ticketCount).toBe(2);
});

test('an unsent undo cancels an unsent admission', () => {
  const admission = {
    name: 'recordDoorScan',
    request: {
      id: 'scan',
      ticketId: 'ticket-1',
      scannedAt: '2027-06-10T08:00:00Z',
    },
  };
  const undo = {name: 'undoDoorScan', request: {id: 'scan'}};

  expect(
    decideAdmission(applyUnsentWrites(entries[0], [admission]), true),
  ).toBe('alreadyIn');
  expect(
    decideAdmission(applyUnsentWrites(entries[0], [admission, undo]), true),
  ).toBe('admit');
});

test('a page that arrives after the list was cleared is discarded', async () => {
  const list = await loadAfterSyncs();

  await list.syncEntries(
    cursor =>
      list.clearEntries().then(() => createPageFetcher(entries)(cursor)),
    1,
  );

  expect(list.ticketCount).toBe(0);
});
