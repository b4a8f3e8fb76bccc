import {HOUR_MS} from '@foyer/contract';
import {isInArrivalZone} from '../../../src/sync/arrivalZone';

const venue = {latitude: 51.5, longitude: -0.1};

test.each([
  ['190 m north', {latitude: 51.50171}, true],
  ['210 m north', {latitude: 51.50189}, false],
  ['190 m east', {longitude: -0.09726}, true],
  ['210 m east', {longitude: -0.09696}, false],
  ['at the venue but vague', {accuracyMetres: 500}, false],
  ['at the venue but stale', {timestamp: -HOUR_MS}, false],
])('a position %s', (_description, fields, expected) => {
  expect(
    isInArrivalZone(
      {...venue, accuracyMetres: 10, timestamp: 0, ...fields},
      venue,
      0,
    ),
  ).toBe(expected);
});
