import {limits} from '@foyer/contract';
import sql from 'sql-template-tag';
import {getSampleTime} from '../../dev/sample/event';
import {testLogins} from '../../dev/sample/testLogins';
import {expect, setClocks, test} from '../support/browserTest';
import {
  enableArrivalDetection,
  openCurrentQuestions,
  openProfile,
  searchDirectoryFor,
  signInByCode,
  toggleReminder,
} from '../support/journeys';
import {decodeQrCode} from '../support/testPhone';

const {attendee, secondAttendee, editor} = testLogins;

test('check 1: an address with no ticket sees "No ticket found" and gets no access', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone();

  await signInByCode(phone, server, 'stranger@example.com');

  await expect(phone.getText('No ticket found for this address')).toBeVisible();
  await expect(
    phone.getControl('Get a ticket on the event website'),
  ).toBeVisible();
  expect((await phone.getState()).token).toBeNull();
});

test('check 2: the ticket shows its QR code after a cold start in aeroplane mode', async ({
  openPhone,
}) => {
  const phone = await openPhone(attendee);
  const {qrPayload} = phone.user.ticket;
  await expect.poll(() => phone.readStorage()).toContain(qrPayload);

  await phone.setNetwork('offline');
  await phone.page.reload();
  await phone.tapControl('My ticket');

  await expect(phone.getText('You are offline')).toBeVisible();
  expect(await decodeQrCode(await phone.page.screenshot())).toBe(qrPayload);
});

test('check 3: a phone in New York shows a 10:00 session as 10:00 UK time', async ({
  openPhone,
}) => {
  const phone = await openPhone({...attendee, timezoneId: 'America/New_York'});

  await phone.openTab('Agenda');

  await expect(phone.getControl(/From pilot to profit/)).toContainText('10:00');
  await expect(phone.getText('sessions · UK time')).toBeVisible();
});

test('check 4: a reminder notifies ten minutes before the session', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(attendee);
  await toggleReminder(phone, 'Agents at work');
  await expect.poll(() => phone.listReminderAlarms()).toHaveLength(1);

  await setClocks(server, [phone], getSampleTime('10:49'));
  await expect(
    phone.getControl(/Remind me: Agents at work/, 'switch'),
  ).toBeChecked();
  expect((await phone.getState()).delivered).toEqual([]);
  await setClocks(server, [phone], getSampleTime('10:50'));

  await expect
    .poll(() => phone.getState())
    .toMatchObject({
      delivered: [
        {
          title: 'Agents at work: who is accountable?',
          body: 'Starts at 11:00 UK time · Main Hall',
        },
      ],
    });
});

test('check 5: a user who turns the directory off cannot be found', async ({
  openPhone,
}) => {
  const [phone, otherPhone] = await Promise.all([
    openPhone(attendee),
    openPhone(secondAttendee),
  ]);
  expect(
    await otherPhone.user.listItems('searchPeople', {q: attendee.name}),
  ).toHaveLength(1);

  await phone.tapControl('Settings');
  await phone.tapControl('Show me in the directory', 'switch');
  await expect
    .poll(() => phone.user.call('getMe'))
    .toMatchObject({inDirectory: false});
  await searchDirectoryFor(otherPhone, attendee.name);

  await expect(otherPhone.getText('Nobody found')).toBeVisible();
});

test('check 6: an accepted meeting shows head shot and place, and a clashing request cannot be accepted', async ({
  openPhone,
  server,
}) => {
  const [requester, invitee] = await Promise.all([
    openPhone(attendee),
    openPhone(secondAttendee),
  ]);
  await (
    await server.signIn(editor.email)
  ).call('requestMeeting', {
    inviteeId: invitee.user.id,
    startsAt: getSampleTime('12:00').toISOString(),
    place: 'Stairs',
  });
  await openProfile(requester, secondAttendee.name);
  await requester.tapControl('Request meeting');
  await requester.tapControl('12:00', 'radio');
  await requester.tapControl('River terrace', 'radio');
  await requester.tapButtons('Send request for 12:00', 'Back');
  await requester.openTab('Meetings');

  await invitee.openTab('Meetings');
  await invitee.tapControl(`Accept ${attendee.name}`);

  const meeting = requester.getControl(
    /Idris.*12:00–12:15.*River terrace.*Confirmed/,
  );
  await expect(meeting.locator('img')).toHaveJSProperty(
    'naturalWidth',
    limits.thumbnailPixels,
  );
  await invitee.shiftClock(1000);
  await invitee.tapControl(`Accept ${editor.name}`);
  await expect(
    invitee.getText('That time clashes with another meeting.'),
  ).toBeVisible();
  await expect(invitee.getControl('Suggest another time')).toBeVisible();
});

test('check 7: a question reaches other attendees only after an editor approves it', async ({
  openPhone,
}) => {
  const text = 'Would you fund it again?';
  const [author, reader, moderator] = await Promise.all(
    [attendee, secondAttendee, editor].map(openPhone),
  );
  await Promise.all([author, reader].map(openCurrentQuestions));
  await moderator.tapButtons('Editor console', /Question queue/);

  await author.fillField('Your question', text);
  await author.tapControl('Submit question');
  await expect(author.getText('Awaiting approval')).toBeVisible();
  await expect(moderator.getText(text)).toBeVisible();
  await expect(reader.getText(text)).toHaveCount(0);
  await moderator.getControl('Approve').last().click();

  await expect(reader.getText(text)).toBeVisible();
  await expect(author.getText('Awaiting approval')).toHaveCount(0);
});

test('check 8: an opened poll is on a second phone’s Home within 3 seconds, and a second vote is rejected', async ({
  openPhone,
}) => {
  const [phone, moderator] = await Promise.all([
    openPhone(attendee),
    openPhone(editor),
  ]);
  await moderator.tapButtons('Editor console', /Polls/, 'Open poll');

  await expect(
    phone.getText('What holds your organisation back most?'),
  ).toBeVisible({timeout: 3000});
  await phone.tapControl(/What holds your organisation back/);
  await phone.tapControl('Skills', 'radio');
  await phone.tapControl('Vote');

  await expect(phone.getText('Skills · Your vote')).toBeVisible();
  const [poll] = await phone.user.listItems('listPolls');
  await expect(
    phone.user.call('castVote', {id: poll.id, optionId: poll.options[0].id}),
  ).rejects.toThrow('409 already_voted');
});

test('check 9: three openers are labelled "AI generated" and nothing is sent until Send', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(attendee);
  const recipient = await server.signIn(secondAttendee.email);
  const listReceived = () =>
    recipient.listItems('listMessages', {userId: phone.user.id});
  await openProfile(phone, secondAttendee.name);

  await phone.tapButtons('Message', 'Suggest openers');
  await expect(phone.getText('AI generated')).toHaveCount(3);
  await phone.tapControl(/AI generated/);
  await expect(phone.getField('Message')).toHaveValue(/^Hello Idris/);
  expect(await listReceived()).toEqual([]);
  await phone.fillField('Message', 'Hello Idris, edited.');
  await phone.tapControl('Send');

  await expect
    .poll(listReceived)
    .toMatchObject([{text: 'Hello Idris, edited.'}]);
});

test('check 10: scanning a ticket connects both people, and a rescan adds no duplicate', async ({
  openPhone,
}) => {
  const [scanner, holder] = await Promise.all([
    openPhone(attendee),
    openPhone(secondAttendee),
  ]);
  await holder.tapControl('My ticket');
  const ticketImage = await holder
    .getControl('Ticket QR code', 'img')
    .screenshot();
  await scanner.openTab('People');
  await scanner.tapControl('Scan ticket');

  await scanner.scanImage(ticketImage);
  await expect(scanner.getText(/^Connected$/)).toBeVisible();
  await expect(
    holder.getText(`${attendee.name} scanned your ticket`),
  ).toBeVisible();
  await scanner.scanImage(ticketImage);
  await expect(scanner.getText('Already connected')).toBeVisible();

  for (const [phone, other] of [
    [scanner, secondAttendee],
    [holder, attendee],
  ]) {
    await phone.tapControl('Back');
    await phone.openTab('People');
    await phone.openTab('Connections');
    await expect(phone.getControl(new RegExp(other.name))).toHaveCount(1);
  }
});

test('check 11: entering the venue zone opens the ticket, and the position is neither sent nor stored', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(attendee);
  const traffic = [];
  phone.page.on('request', request =>
    traffic.push(
      request.url(),
      request.postData(),
      JSON.stringify(request.headers()),
    ),
  );
  phone.page.on('websocket', socket =>
    socket.on('framesent', frame => traffic.push(frame.payload)),
  );
  await phone.page.reload();
  await enableArrivalDetection(phone);

  await phone.reportPosition({latitude: 51.507913, longitude: -0.099271});

  await expect(phone.getControl('Ticket QR code', 'img')).toBeVisible();
  await expect.poll(() => phone.readStorage()).toMatch(/arrivalDate\W+2027/);
  const {tables} = await server.database.queryOne(
    sql`SELECT database_to_xml(true, true, '')::text AS tables`,
  );
  for (const text of [
    traffic.join(),
    server.logLines.join(),
    tables,
    await phone.readStorage(),
  ]) {
    expect(/51\.5079|0\.0992/.test(text)).toBe(false);
  }
});

test('check 12: booking a sponsor slot that was just booked shows "Slot just taken"', async ({
  openPhone,
}) => {
  const [first, second] = await Promise.all([
    openPhone(attendee),
    openPhone(secondAttendee),
  ]);
  for (const phone of [first, second]) {
    await phone.tapButtons('Sponsors', /Quillon/, 'Book demo');
    await phone.tapControl('14:00', 'radio');
  }

  await first.tapControl('Book 14:00');
  await expect(first.getControl('Your demo at 14:00')).toBeVisible();
  await second.tapControl('Book 14:00');

  await expect(second.getText('Slot just taken')).toBeVisible();
  await expect(second.getControl('14:00', 'radio')).toBeDisabled();
});
