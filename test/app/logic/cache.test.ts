import {range} from 'es-toolkit';
import {mergeNewestPage} from '../../../src/api/messages';
import {
  MAX_PERSISTED_CHARACTERS,
  selectPersistedQueries,
} from '../../../src/store/persistedQueries';

const ticketQuery = {
  endpointName: 'getMyTicket',
  status: 'fulfilled',
  fulfilledTimeStamp: 0,
  data: {qrPayload: 'foyer:a'},
};

test('the persisted cache stays bounded and keeps the ticket', () => {
  const profileQueries = range(1, 500).map(index => [
    index,
    {
      endpointName: 'getProfile',
      fulfilledTimeStamp: index,
      data: 'x'.repeat(50_000),
    },
  ]);

  const persisted = selectPersistedQueries({
    ...Object.fromEntries(profileQueries),
    ticket: ticketQuery,
  });

  expect(JSON.stringify(persisted).length).toBeLessThanOrEqual(
    MAX_PERSISTED_CHARACTERS,
  );
  expect(Object.keys(persisted)).toEqual(
    expect.arrayContaining(['ticket', '499']),
  );
});

test('data that is being refetched is persisted as settled', () => {
  expect(
    selectPersistedQueries({ticket: {...ticketQuery, status: 'pending'}}),
  ).toEqual({ticket: ticketQuery});
});

describe('merging the newest page of a thread', () => {
  const buildPage = (sequences, next) => ({
    items: sequences.map(sequence => ({sequence})),
    next,
  });

  test('keeps older messages that it overlaps', () => {
    expect(
      mergeNewestPage(buildPage([3, 2, 1], null), buildPage([4, 3], '3')),
    ).toEqual(buildPage([4, 3, 2, 1], null));
  });

  test('drops older messages that a gap separates from it', () => {
    expect(
      mergeNewestPage(buildPage([2, 1], null), buildPage([9, 8], '8')),
    ).toEqual(buildPage([9, 8], '8'));
  });
});
