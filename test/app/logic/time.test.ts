import {formatUkClock, getEventPhase, listSlotTimes} from '@foyer/contract';
import {
  planNotifications,
  reconcileNotifications,
} from '../../../src/sync/notificationPlan';
import {createStandInServices} from '../support/standInServices';

describe.each([
  ['March', '2027-03-29', '2027-03-28T23:00:00Z', '2027-03-29T09:00:00.000Z'],
  ['October', '2027-11-01', '2027-11-01T00:00:00Z', '2027-11-01T10:00:00.000Z'],
])(
  'the day after the clocks change in %s',
  (_month, date, midnight, tenOClock) => {
    const event = {
      date,
      opensAt: '10:00',
      closesAt: '11:00',
      venue: {name: 'Hall'},
    };

    test('the event day starts at midnight in London', () => {
      expect(
        [-1, 0].map(offsetMs =>
          getEventPhase(event, Date.parse(midnight) + offsetMs),
        ),
      ).toEqual(['before', 'during']);
    });

    test('slots start at the opening time', () => {
      expect(listSlotTimes(event)[0]).toBe(tenOClock);
      expect(listSlotTimes(event).map(formatUkClock)).toEqual([
        '10:00',
        '10:15',
        '10:30',
        '10:45',
      ]);
    });

    test('a reminder for 10:00 is due at 09:50', () => {
      const agenda = {
        event,
        stages: [],
        sessions: [{id: 'a', startsAt: tenOClock}],
      };

      const [, reminder] = planNotifications({
        agenda,
        reminderLeads: new Map([['a', 10]]),
        meetings: [],
      });

      expect(formatUkClock(reminder.dueAt)).toBe('09:50');
    });
  },
);

describe('reconciling notifications', () => {
  const planned = {
    id: 'session:a',
    dueAt: 50_000,
    expiresAt: 60_000,
    title: 'Title',
    body: 'Body',
  };

  test('a wrong phone clock shifts the alarm by the same amount', async () => {
    const {notifier} = createStandInServices('');

    await reconcileNotifications(notifier, [planned], 0, 20_000);

    expect(await notifier.listScheduled()).toMatchObject([
      {at: new Date(30_000)},
    ]);
  });

  test('a delivered notification is not scheduled again', async () => {
    const {notifier} = createStandInServices('');

    await reconcileNotifications(notifier, [planned], 55_000, 0);

    expect(await notifier.listScheduled()).toEqual([]);
  });

  test('a session moved earlier than its alarm notifies at once', async () => {
    const {notifier} = createStandInServices('');
    await notifier.schedule(planned.id, new Date(90_000), 'Title', 'Body');

    await reconcileNotifications(notifier, [planned], 55_000, 0);

    expect(await notifier.listScheduled()).toMatchObject([
      {at: new Date(50_000)},
    ]);
  });
});
