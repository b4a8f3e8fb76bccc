import {eventSchema, parseUkTime} from '@foyer/contract';

export const testEvent = eventSchema.parse({
  name: 'Test Summit',
  date: '2027-06-10',
  opensAt: '08:00',
  closesAt: '18:00',
  website: 'https://summit.example',
  venue: {
    name: 'Test Hall',
    address: '1 Test Street, London',
    latitude: 51.5,
    longitude: -0.1,
  },
});

/** Returns the ISO time of a UK `clock` time ("10:00") on the event's day. */
export function getEventTime(clock) {
  return parseUkTime(testEvent.date, clock).toISOString();
}
