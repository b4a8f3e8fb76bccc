import {getEvent} from '../../../server/src/areas/agenda/event';
import {testEvent} from '../../support/testEvent';
import {expect, test} from './organiserTest';

function importEvent(organiser, changes) {
  return organiser.importFile(
    'event',
    JSON.stringify({...testEvent, ...changes}),
  );
}

test('the event file replaces the event’s details', async ({
  organiser,
  database,
}) => {
  await importEvent(organiser, {name: 'Renamed Summit'});

  expect(await getEvent(database)).toEqual({
    ...testEvent,
    name: 'Renamed Summit',
  });
});

test('each missing or invalid key is named', async ({organiser}) => {
  await expect(
    importEvent(organiser, {name: undefined, opensAt: '8am'}),
  ).rejects.toThrow(/name: This is missing.\nopensAt: .*"8am"/);
});

test('a misspelt optional key is reported', async ({organiser}) => {
  expect(await importEvent(organiser, {intrests: []})).toContain(
    'Unknown keys, ignored (1):\n  "intrests"',
  );
});

test('a change of date reports the sessions left on the old day', async ({
  organiser,
}) => {
  await organiser.importFile('programme', ['Start,Title', '10:00,Opening']);

  expect(await importEvent(organiser, {date: '2027-06-17'})).toContain(
    '1 session on another day',
  );
});
