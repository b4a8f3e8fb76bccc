import {randomUUID} from 'node:crypto';
import {chunk, countBy, sortBy, uniq} from 'es-toolkit';
import fc from 'fast-check';
import ICAL from 'ical.js';
import {
  arrangeTestMeeting,
  createTestSlot,
  requestTestMeeting,
} from '../support/scenarios';
import {expect, test} from '../support/serverTest';
import {getEventTime} from '../support/testEvent';

function parseCalendarEvent(text) {
  return new ICAL.Event(
    ICAL.Component.fromString(text).getFirstSubcomponent('vevent'),
  );
}

test('a request to someone who has not opted in is refused', async ({
  server,
}) => {
  await expect(
    requestTestMeeting(
      await server.createUser(),
      await server.createUser({acceptsMeetings: false}),
    ),
  ).rejects.toThrow('meetings_disabled');
});

test('a request must be for a future quarter-hour slot within event hours', async ({
  server,
}) => {
  const [requester, invitee] = await server.createUsers(2);

  for (const clock of ['08:45', '11:05', '18:00']) {
    await expect(
      requestTestMeeting(requester, invitee, clock),
      clock,
    ).rejects.toThrow('400 invalid_slot');
  }
});

test('only the invitee can accept', async ({server}) => {
  const [requester, invitee, stranger] = await server.createUsers(3);
  const {id} = await requestTestMeeting(requester, invitee);

  await expect(requester.call('acceptMeeting', {id})).rejects.toThrow('403');
  await expect(stranger.call('acceptMeeting', {id})).rejects.toThrow('404');
});

test('a request expires when its start time passes', async ({server}) => {
  const [requester, invitee] = await server.createUsers(2);
  const {id} = await requestTestMeeting(requester, invitee);

  server.clock.setNow(getEventTime('11:00'));

  expect(await requester.listItems('listMeetings')).toMatchObject([
    {status: 'expired'},
  ]);
  await expect(invitee.call('acceptMeeting', {id})).rejects.toThrow(
    'This request has expired',
  );
});

for (const name of ['declineMeeting', 'cancelMeeting']) {
  test(`a request cannot be accepted after ${name}`, async ({server}) => {
    const [requester, invitee] = await server.createUsers(2);
    const {id} = await invitee.call(
      name,
      await requestTestMeeting(requester, invitee),
    );

    await expect(invitee.call('acceptMeeting', {id})).rejects.toThrow(
      '409 stale_state',
    );
  });
}

test('a sender may have ten requests pending', async ({server}) => {
  const [requester, ...invitees] = await server.createUsers(13);

  const results = await Promise.allSettled(
    invitees.map(invitee => requestTestMeeting(requester, invitee)),
  );

  expect(countBy(results, result => result.status)).toEqual({
    fulfilled: 10,
    rejected: 2,
  });
});

test('50 people racing for one slot give exactly one booking', async ({
  server,
}) => {
  const {id} = await createTestSlot(await server.createSponsor());

  const responses = await Promise.all(
    (await server.createUsers(50)).map(user =>
      user.sendRequest('bookSlot', {id}),
    ),
  );

  expect(countBy(responses, ({data}) => data.error ?? data.status)).toEqual({
    accepted: 1,
    slot_taken: 49,
  });
});

test('the winner’s retry of a booking succeeds', async ({server}) => {
  const user = await server.createUser();
  const {id} = await createTestSlot(await server.createSponsor());
  const booking = await user.call('bookSlot', {id});

  expect(await user.call('bookSlot', {id})).toEqual(booking);
});

test('an attendee has one booking per sponsor', async ({server}) => {
  const [user, sponsor] = [
    await server.createUser(),
    await server.createSponsor(),
  ];
  await user.call('bookSlot', await createTestSlot(sponsor, '11:00'));

  await expect(
    user.call('bookSlot', await createTestSlot(sponsor, '12:00')),
  ).rejects.toThrow('409 already_booked');
});

test('a demo clashes with a peer meeting', async ({server}) => {
  const [user, peer] = await server.createUsers(2);
  await arrangeTestMeeting(peer, user);

  await expect(
    user.call('bookSlot', await createTestSlot(await server.createSponsor())),
  ).rejects.toThrow('409 clash');
});

const departures = {
  blocking: ({user, sponsor}) => user.call('blockUser', {userId: sponsor.id}),
  revoking: async ({user, server}) =>
    (await server.createEditor()).call('revokeTicket', user.ticket),
  deleting: ({user}) => user.call('deleteMe'),
};

for (const [description, removeUser] of Object.entries(departures)) {
  test(`${description} frees the slots of a meeting and a demo`, async ({
    server,
  }) => {
    const [user, sponsor] = [
      await server.createUser(),
      await server.createSponsor(),
    ];
    await user.call('bookSlot', await createTestSlot(sponsor, '11:00'));
    await createTestSlot(sponsor, '12:00');
    await arrangeTestMeeting(user, sponsor, '12:00');
    expect(await sponsor.listItems('listMySlots')).toMatchObject([
      {booked: true},
      {booked: true},
    ]);

    await removeUser({user, sponsor, server});

    expect(await sponsor.listItems('listMySlots')).toMatchObject([
      {booked: false},
      {booked: false},
    ]);
  });
}

test('random concurrent requests, accepts, cancels and bookings never double-book or deadlock', async ({
  server,
}) => {
  const clocks = ['11:00', '11:15'];
  const operationArbitrary = fc.record({
    kind: fc.constantFrom(
      'request',
      'request',
      'acceptMeeting',
      'acceptMeeting',
      'cancelMeeting',
      'book',
    ),
    actorIndex: fc.nat(3),
    targetIndex: fc.nat(99),
  });
  let acceptedCount = 0;

  const property = fc.asyncProperty(
    fc.array(operationArbitrary, {minLength: 60, maxLength: 60}),
    async operations => {
      const sponsor = await server.createSponsor(randomUUID());
      const users = [sponsor, ...(await server.createUsers(3))];
      const slots = await Promise.all(
        clocks.map(clock => createTestSlot(sponsor, clock)),
      );
      const meetings = [];
      function sendOperation({kind, actorIndex, targetIndex}) {
        const meeting = meetings[targetIndex % meetings.length];
        if (kind === 'book') {
          return users[actorIndex].sendRequest(
            'bookSlot',
            slots[targetIndex % 2],
          );
        }
        return kind === 'request' || !meeting
          ? users[actorIndex].sendRequest('requestMeeting', {
              inviteeId: users[targetIndex % 4].id,
              startsAt: slots[Math.floor(targetIndex / 50)].startsAt,
              place: 'Hall',
            })
          : users
              .find(user => user.id === meeting.inviteeId)
              .sendRequest(kind, {id: meeting.id});
      }

      for (const round of chunk(operations, 15)) {
        const responses = await Promise.all(round.map(sendOperation));
        // A deadlock would be answered with 503.
        expect(responses.filter(response => response.status >= 500)).toEqual(
          [],
        );
        meetings.push(
          ...responses
            .filter(response => response.status === 200)
            .map(response => response.data),
        );
        for (const user of users) {
          const busyTimes = (await user.listItems('listMeetings'))
            .filter(({status}) => status === 'accepted')
            .map(({startsAt}) => startsAt);
          expect(busyTimes).toEqual(uniq(busyTimes));
          acceptedCount += busyTimes.length;
        }
      }
    },
  );
  await fc.assert(property, {seed: 1, numRuns: 8, endOnFailure: true});
  expect(acceptedCount).toBeGreaterThan(50);
});

test('two meetings with one person export with the right times and different UIDs', async ({
  server,
}) => {
  const [requester, invitee] = [
    await server.createUser(),
    await server.createUser({name: 'Eve; Ünal,\nEND:VEVENT'}),
  ];
  const events = [];

  for (const clock of ['11:00', '15:30']) {
    const {id} = await arrangeTestMeeting(requester, invitee, clock);
    events.push(
      parseCalendarEvent(
        Buffer.from(
          (await requester.call('exportMeeting', {id})).base64,
          'base64',
        ).toString(),
      ),
    );
  }

  expect(events.map(event => `${event.startDate}/${event.endDate}`)).toEqual([
    '2027-06-10T10:00:00Z/2027-06-10T10:15:00Z',
    '2027-06-10T14:30:00Z/2027-06-10T14:45:00Z',
  ]);
  expect(events[0].uid).not.toBe(events[1].uid);
  expect(events[0].summary).toBe('Meeting with Eve; Ünal,\nEND:VEVENT');
});

test('a mailed cancellation keeps the UID of the confirmation', async ({
  server,
}) => {
  const [requester, invitee] = await server.createUsers(2);

  await invitee.call(
    'cancelMeeting',
    await arrangeTestMeeting(requester, invitee),
  );

  const calendars = sortBy(
    (await server.listMails(requester.email)).map(mail => mail.calendar),
    ['method'],
  );
  const [cancellation, confirmation] = calendars.map(calendar =>
    parseCalendarEvent(calendar.content),
  );
  expect(calendars.map(calendar => calendar.method)).toEqual([
    'CANCEL',
    'PUBLISH',
  ]);
  expect([cancellation.uid, cancellation.sequence]).toEqual([
    confirmation.uid,
    confirmation.sequence + 1,
  ]);
});

test('meeting mail never holds the other person’s address', async ({
  server,
}) => {
  const [requester, invitee] = await server.createUsers(2);

  await requester.call(
    'cancelMeeting',
    await arrangeTestMeeting(requester, invitee),
  );

  const mails = await server.listMails(invitee.email);
  expect(mails).toHaveLength(3);
  expect(JSON.stringify(mails)).not.toContain(requester.email);
});

test('a demo that has passed does not prevent another booking', async ({
  server,
}) => {
  const [user, sponsor] = [
    await server.createUser(),
    await server.createSponsor(),
  ];
  await user.call('bookSlot', await createTestSlot(sponsor, '10:00'));
  server.clock.setNow(getEventTime('10:15'));

  await expect(
    user.call('bookSlot', await createTestSlot(sponsor, '12:00')),
  ).resolves.toMatchObject({status: 'accepted'});
});
