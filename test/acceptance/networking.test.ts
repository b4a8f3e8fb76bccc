import {range} from 'es-toolkit';
import {drawHeadShot} from '../../dev/sample/drawings';
import {getSampleTime} from '../../dev/sample/event';
import {testLogins} from '../../dev/sample/testLogins';
import {expect, test} from '../support/browserTest';
import {openProfile} from '../support/journeys';
import {arrangeTestMeeting, requestTestMeeting} from '../support/scenarios';

const {attendee, secondAttendee, editor} = testLogins;

async function openThread(phone, name) {
  await openProfile(phone, name);
  await phone.tapControl('Message');
}

async function sendText(phone, text) {
  await phone.fillField('Message', text);
  await phone.tapControl('Send');
}

test('a message arrives live and counts as unread until it is opened', async ({
  openPhone,
}) => {
  const [sender, recipient] = await Promise.all([
    openPhone(attendee),
    openPhone(secondAttendee),
  ]);
  await openThread(sender, secondAttendee.name);

  await sendText(sender, 'Coffee at eleven?');
  await recipient.tapControl('Messages, 2 new', 'tab');
  await recipient.tapControl(/Coffee at eleven/);
  await sendText(recipient, 'Gladly.');

  await expect(sender.getText('Gladly.')).toBeVisible();
  await recipient.tapControl('Back');
  await expect(recipient.getControl('Messages, 1 new', 'tab')).toBeVisible();
});

test('a photo and a text written offline survive a restart and arrive in order', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(attendee);
  await openThread(phone, secondAttendee.name);
  await phone.setNetwork('offline');
  await phone.choosePhoto('Choose a photo', await drawHeadShot(1));
  await expect(phone.getControl('Remove photo')).toBeVisible();
  await sendText(phone, 'First');
  await sendText(phone, 'Second');

  await phone.restartApp('Second');
  await phone.setNetwork('online');

  const recipient = await server.signIn(secondAttendee.email);
  await expect
    .poll(() => recipient.listItems('listMessages', {userId: phone.user.id}))
    .toMatchObject([
      {text: 'Second'},
      {text: 'First', photoKey: expect.any(String)},
    ]);
});

test('the full photo loads only when it is enlarged', async ({openPhone}) => {
  const phone = await openPhone(attendee);
  const fullSizeUrls = [];
  phone.page.on(
    'request',
    request =>
      request.url().includes('size=full') && fullSizeUrls.push(request.url()),
  );
  await openThread(phone, secondAttendee.name);
  await phone.choosePhoto('Choose a photo', await drawHeadShot(1));
  await phone.tapControl('Send');
  await expect(phone.getControl('Enlarge photo').locator('img')).toBeVisible();
  expect(fullSizeUrls).toEqual([]);

  await phone.tapControl('Enlarge photo');

  await expect.poll(() => fullSizeUrls).toHaveLength(1);
});

test('a long thread opens at its end and pages back to its start', async ({
  openPhone,
  server,
}) => {
  const [sender, reader] = await Promise.all([
    server.signIn(secondAttendee.email),
    server.signIn(attendee.email),
  ]);
  for (const index of range(100)) {
    await sender.call('sendMessage', {
      recipientId: reader.id,
      text: `Line ${index}.`,
    });
  }
  const phone = await openPhone(attendee);
  await openThread(phone, secondAttendee.name);
  await expect(phone.getText('Line 99.')).toBeInViewport();

  await phone.getText('Line 99.').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, -1500);
    await expect(phone.getText('Line 0.')).toBeInViewport({timeout: 100});
  }).toPass({intervals: [0], timeout: 15_000});

  expect(await phone.getText(/^Line \d+/).count()).toBeLessThan(50);
});

test.describe('with no language model', () => {
  test.use({services: {openers: undefined}});

  test('"Suggestions unavailable" leaves the composer usable', async ({
    openPhone,
  }) => {
    const phone = await openPhone(attendee);
    await openThread(phone, secondAttendee.name);

    await phone.tapControl('Suggest openers');
    await expect(phone.getText('Suggestions unavailable')).toBeVisible();
    await sendText(phone, 'My own words');

    await expect(phone.getText(/^Sent 10:/)).toBeVisible();
  });
});

test('each code that makes no connection gets its own verdict', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(attendee);
  const revokedTicket = await server.createTicket({
    revokedAt: getSampleTime('08:00').toISOString(),
  });
  await phone.openTab('People');
  await phone.tapControl('Scan ticket');

  for (const [code, verdict] of [
    [phone.user.ticket.qrPayload, /^Your own ticket/],
    [revokedTicket.qrPayload, /^Ticket not valid/],
    ['https://example.com', /^Not a Foyer ticket/],
  ]) {
    await phone.scanCode(code);
    await expect(phone.getText(verdict)).toBeVisible();
  }
});

test('a scan made offline connects later', async ({openPhone, server}) => {
  const phone = await openPhone(attendee);
  await phone.openTab('People');
  await phone.openTab('Connections');
  await phone.tapControl('Scan ticket');
  await phone.setNetwork('offline');

  await phone.scanCode(
    (await server.signIn(secondAttendee.email)).ticket.qrPayload,
  );
  await expect(phone.getText('Scan saved')).toBeVisible();
  await phone.tapControl('Back');
  await phone.setNetwork('online');

  await expect(phone.getText(secondAttendee.name)).toBeVisible();
});

test('a private note shows in Connections after going back', async ({
  openPhone,
}) => {
  const phone = await openPhone(attendee);
  await phone.openTab('People');
  await phone.openTab('Connections');
  await phone.tapButtons(/Ingrid/, /Private note/);

  await phone.fillField('Private note', 'Send the checklist');
  await phone.tapButtons('Save note', 'Back');

  await expect(phone.getText('Your note: Send the checklist')).toBeVisible();
});

test('a meeting is added to the phone’s calendar', async ({openPhone}) => {
  const phone = await openPhone(attendee);

  await phone.tapButtons(/Ingrid.*Confirmed/, 'Add to calendar');

  await expect
    .poll(async () => (await phone.getState()).handOffs[0])
    .toMatch(/Meeting with Ingrid.*11:45–12:00, River terrace/);
});

test('without calendar permission, a calendar file is shared', async ({
  openPhone,
}) => {
  const phone = await openPhone(attendee);
  await phone.blockPermission('calendar');
  await phone.tapControl(/Ingrid.*Confirmed/);

  expect(String(await phone.readSharedFile('Add to calendar'))).toContain(
    'DTSTART:20270610T104500Z',
  );
});

test('meetings and their head shots open offline', async ({openPhone}) => {
  const phone = await openPhone(attendee);
  await expect.poll(() => phone.readStorage()).toContain('Comparing notes');
  await phone.page.waitForLoadState('networkidle');
  await phone.setNetwork('offline');

  await phone.page.reload();
  await phone.openTab('Meetings');

  await expect(phone.getControl(/UK time/).locator('img')).toHaveCount(3);
});

test('"Suggest another time" replaces a clashing request', async ({
  openPhone,
  server,
}) => {
  const [invitee, requester, other] = await Promise.all(
    [attendee, secondAttendee, editor].map(({email}) => server.signIn(email)),
  );
  await requestTestMeeting(requester, invitee, '12:00');
  await arrangeTestMeeting(other, invitee, '12:00');
  const phone = await openPhone(attendee);
  await phone.openTab('Meetings');

  await phone.tapButtons(
    `Accept ${secondAttendee.name}`,
    'Suggest another time',
    'Send request for 10:30',
  );

  await expect(
    phone.getControl(/Idris.*10:30.*Awaiting an answer/),
  ).toBeVisible();
  await expect(phone.getControl(/Idris.*12:00.*Declined/)).toBeVisible();
});

test('someone scanned while offline is told on reconnecting', async ({
  openPhone,
  server,
}) => {
  const [scanner, holder] = await Promise.all([
    server.signIn(secondAttendee.email),
    server.signIn(attendee.email),
  ]);
  await scanner.call('createConnection', holder.ticket);

  const phone = await openPhone(attendee);

  await expect(
    phone.getText(`${secondAttendee.name} scanned your ticket`),
  ).toBeVisible();
});

test('a message that arrives while its thread is closed can be read offline', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(attendee);
  await openThread(phone, secondAttendee.name);
  await sendText(phone, 'Where are you?');
  await phone.tapControl('Back');
  await (
    await server.signIn(secondAttendee.email)
  ).call('sendMessage', {recipientId: phone.user.id, text: 'Atrium'});
  await expect
    .poll(async () => (await phone.readStorage()).match(/text\W+Atrium/g))
    .toHaveLength(2);

  await phone.setNetwork('offline');
  await phone.tapControl('Message');

  await expect(phone.getText(/^(Where are you\?|Atrium)$/)).toHaveCount(2);
});

test('a profile that the server has refused leaves the phone’s cache', async ({
  openPhone,
  server,
}) => {
  const other = await server.createUser({
    name: 'Quentin',
    bio: 'Private biography',
  });
  const phone = await openPhone(attendee);
  await openProfile(phone, 'Quentin');
  await expect.poll(() => phone.readStorage()).toContain('Private biography');

  await other.call('blockUser', {userId: phone.user.id});
  await phone.tapButtons('Back', /Quentin/);

  await expect(phone.getText('Not available')).toBeVisible();
  await expect
    .poll(() => phone.readStorage())
    .not.toContain('Private biography');
});

test('closing a sheet with typed text asks first', async ({openPhone}) => {
  const phone = await openPhone(attendee);
  await openProfile(phone, secondAttendee.name);
  await phone.tapControl('Report');
  await phone.fillField('What is wrong?', 'Spam');

  await phone.tapButtons('Close', 'Keep editing');

  await expect(phone.getField('What is wrong?')).toHaveValue('Spam');
});

test('a cancellation by the other person is announced on any screen', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(attendee);
  const other = await server.signIn(secondAttendee.email);
  const meeting = await arrangeTestMeeting(other, phone.user, '12:00');
  await expect(phone.getControl(/Idris.*Confirmed/)).toBeVisible();
  await phone.openTab('People');

  await other.call('cancelMeeting', meeting);

  await expect(
    phone.getText(`Meeting with ${secondAttendee.name} at 12:00 cancelled`),
  ).toBeInViewport();
});
