import {formatUkRange} from '@foyer/contract';
import {expect, test} from '@playwright/test';
import {convertToPlainText} from '../../../server/src/organiser/input/markup';
import {parseDate} from '../../../server/src/organiser/programme/dates';
import {parseSessionTimes} from '../../../server/src/organiser/programme/sessionTimes';
import {testEvent} from '../../support/testEvent';

function parseTimes(fields) {
  return parseSessionTimes(
    {date: '', end: '', duration: '', ...fields},
    testEvent.date,
  );
}

for (const text of [
  '2027-06-11',
  '11/06/27',
  '11.6.2027',
  '11-Jun-27',
  'Friday 11th June',
  'June 11, 2027',
  'Fri',
  '46549',
]) {
  test(`the date "${text}" is 11 June 2027`, () => {
    expect(parseDate(text, testEvent.date)).toBe('2027-06-11');
  });
}

for (const start of [
  '14:00',
  '14.00',
  '1400',
  '14:00:00',
  '2:00 p.m.',
  '2PM',
  '0.583333',
  '46548.583333',
  '10/06/2027 2:00 PM',
  '2027-06-10T14:00:00.000',
  '2027-06-10 13:00:00 UTC',
  '2027-06-10T09:00-04:00',
]) {
  test(`the start "${start}" is 14:00 UK time`, () => {
    expect(parseTimes({start}).startsAt).toEqual(new Date('2027-06-10T13:00Z'));
  });
}

for (const [fields, expectedRange] of [
  [{start: '11:00 - 12.00'}, '11:00–12:00'],
  [{start: '2027-06-10 09:00-10:00'}, '09:00–10:00'],
  [{start: '2–3pm'}, '14:00–15:00'],
  [{start: '11 to 1 pm'}, '11:00–13:00'],
  [{start: '09:00', duration: '1h 30m'}, '09:00–10:30'],
  [{start: '09:00', duration: '120'}, '09:00–11:00'],
  [{start: '09:00', duration: '00:45:00'}, '09:00–09:45'],
  [{start: '8:00', end: '9:00 pm'}, '08:00–21:00'],
]) {
  test(`${JSON.stringify(fields)} is ${expectedRange}`, () => {
    const {startsAt, endsAt} = parseTimes(fields);

    expect(formatUkRange(startsAt, endsAt)).toBe(expectedRange);
  });
}

test('an end just after midnight is on the next day', () => {
  expect(parseTimes({start: '22:00', end: '01:30'}).endsAt).toEqual(
    new Date('2027-06-11T00:30Z'),
  );
});

for (const [fields, expectedMessage] of [
  [{start: '2:00'}, 'morning or afternoon'],
  [{start: '9.5'}, 'Cannot read the time "9.5"'],
  [{start: '25:00'}, 'Cannot read the time "25:00"'],
  [{start: '09:00', date: '6/17/2027'}, 'Write it day first'],
  [{start: '2027-02-30T09:00Z'}, 'does not exist'],
  [{start: '09:00', duration: '45:00'}, 'Cannot read the duration "45:00"'],
]) {
  test(`${JSON.stringify(fields)} is refused`, () => {
    expect(() => parseTimes(fields)).toThrow(expectedMessage);
  });
}

for (const [markup, expectedText] of [
  ['<p>Costs &amp; <b>risks</b></p><script>run()</script>', 'Costs & risks'],
  ['## Topics\n- **Costs**\n- Risks', 'Topics\n\n• Costs\n• Risks'],
  ['[Slides](https://a.example/s)', 'Slides (https://a.example/s)'],
  ['List<Item> if a < b\nwww.a.example', 'List<Item> if a < b\nwww.a.example'],
]) {
  test(`the description ${JSON.stringify(markup)} becomes plain text`, () => {
    expect(convertToPlainText(markup)).toBe(expectedText);
  });
}
