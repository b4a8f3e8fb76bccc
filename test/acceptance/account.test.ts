import {drawHeadShot} from '../../dev/sample/drawings';
import {testLogins} from '../../dev/sample/testLogins';
import {expect, test} from '../support/browserTest';
import {openProfile, signInByCode, toggleReminder} from '../support/journeys';

const {attendee, secondAttendee, editor, newcomer} = testLogins;

test('onboarding saves the profile and head shot, and leaves the user hidden', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone();
  await signInByCode(phone, server, newcomer.email);
  await expect(phone.getField('Name')).toHaveValue(newcomer.name);

  await phone.choosePhoto('Choose photo', await drawHeadShot(0));
  await expect(phone.getControl('Remove head shot')).toBeVisible();
  await phone.tapControl(/^Industry/);
  await phone.tapControl('Energy', 'radio');
  await phone.tapControl('Agents', 'checkbox');
  await phone.tapButtons(
    'Continue',
    'Continue',
    'Allow notifications',
    'Finish',
  );

  await expect(phone.getText('Now and next')).toBeVisible();
  expect(
    await (await server.signIn(newcomer.email)).call('getMe'),
  ).toMatchObject({
    industry: 'Energy',
    interests: ['Agents'],
    photoKey: expect.any(String),
    inDirectory: false,
    acceptsMeetings: false,
  });
});

test('revoking the ticket signs the user out and clears the cache', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(attendee);
  const {id, qrPayload} = phone.user.ticket;
  await expect.poll(() => phone.readStorage()).toContain(qrPayload);

  await (await server.signIn(editor.email)).call('revokeTicket', {id});

  await expect(phone.getText('Your ticket is no longer valid')).toBeVisible();
  await expect.poll(() => phone.readStorage()).not.toContain(qrPayload);
});

for (const network of ['portal', 'hanging']) {
  test(`two restarts on a ${network} network keep the session and the ticket`, async ({
    openPhone,
  }) => {
    const phone = await openPhone(attendee);
    await expect
      .poll(() => phone.readStorage())
      .toContain(phone.user.ticket.qrPayload);
    await phone.setNetwork(network);

    for (let restartCount = 0; restartCount < 2; restartCount += 1) {
      await phone.page.reload();
      await phone.tapControl('My ticket');
      await expect(phone.getControl('Ticket QR code', 'img')).toBeVisible();
    }
  });
}

test('signing out warns of unsent items, then removes them and the reminders', async ({
  openPhone,
}) => {
  const phone = await openPhone(attendee);
  await expect(phone.getText('Now and next')).toBeVisible();
  await phone.setNetwork('offline');
  await toggleReminder(phone, 'Agents at work');
  await expect.poll(() => phone.listReminderAlarms()).toHaveLength(1);

  await phone.openTab('Home');
  await phone.tapButtons('Settings', 'Sign out');
  await expect(phone.getText('1 unsent item will be lost')).toBeVisible();
  await phone.confirmDialog('Sign out');

  await expect
    .poll(() => phone.getState())
    .toMatchObject({token: null, scheduled: []});
  await expect
    .poll(() => phone.readStorage())
    .not.toMatch(/setReminder|Thornley/);
});

test('leaving an edited profile asks before discarding it', async ({
  openPhone,
}) => {
  const phone = await openPhone(attendee);
  await phone.tapButtons('Settings', 'Edit profile');
  await phone.fillField('Job title', 'Chair');

  await phone.tapButtons('Back', 'Keep editing', 'Save');

  await expect(phone.getText(/^Chair · /)).toBeVisible();
});

test('a failed save keeps the form and can be repeated', async ({
  openPhone,
}) => {
  const phone = await openPhone(attendee);
  await phone.tapButtons('Settings', 'Edit profile');
  await phone.fillField('Job title', 'Chair');
  await phone.setNetwork('offline');

  await phone.tapControl('Save');
  await expect(phone.getText('Foyer cannot connect')).toBeVisible();
  await phone.setNetwork('online');
  await phone.tapControl('Save');

  await expect(phone.getText(/^Chair · /)).toBeVisible();
});

test('a privacy switch moves back when the change is not saved', async ({
  openPhone,
}) => {
  const phone = await openPhone(attendee);
  await phone.tapControl('Settings');
  await phone.setNetwork('offline');

  await phone.tapControl('Show me in the directory', 'switch');

  await expect(phone.getText('Foyer cannot connect')).toBeVisible();
  await expect(
    phone.getControl('Show me in the directory', 'switch'),
  ).toBeChecked();
});

test('a blocked person can be unblocked in Settings', async ({openPhone}) => {
  const phone = await openPhone(attendee);
  await openProfile(phone, secondAttendee.name);
  await phone.tapControl('Block');
  await phone.confirmDialog('Block');
  await expect(phone.getText('Nobody found')).toBeVisible();

  await phone.openTab('Home');
  await phone.tapButtons(
    'Settings',
    'Blocked people',
    `Unblock ${secondAttendee.name}`,
  );

  await expect(phone.getText('Nobody is blocked')).toBeVisible();
});

test('"Download my data" shares the account as JSON', async ({openPhone}) => {
  const phone = await openPhone(attendee);
  await phone.tapControl('Settings');

  const data = JSON.parse(await phone.readSharedFile('Download my data'));

  expect(data.account.email).toBe(attendee.email);
  expect(data.messages).toHaveLength(4);
});

test('deleting the account signs the user out', async ({openPhone}) => {
  const phone = await openPhone(attendee);

  await phone.tapButtons('Settings', 'Delete account', 'Delete');

  await expect(phone.getText('Welcome to Foyer')).toBeVisible();
  await expect(phone.user.call('getMe')).rejects.toThrow('401');
});

test('a crash caused by cached data is cleared by restarting', async ({
  openPhone,
}) => {
  const phone = await openPhone(attendee);
  await phone.page.addInitScript(() => {
    localStorage['app/a/persist:cache'] = localStorage[
      'app/a/persist:cache'
    ].replaceAll('speakers', 'damaged');
  });
  await phone.restartApp('speakers');

  await phone.tapControl('Restart Foyer');

  await expect(phone.getText('Now and next')).toBeVisible();
});
