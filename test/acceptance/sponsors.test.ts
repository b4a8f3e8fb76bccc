import {testLogins} from '../../dev/sample/testLogins';
import {setUserRole} from '../../server/src/areas/account/roles';
import {expect, test} from '../support/browserTest';
import {decodeQrCode} from '../support/testPhone';

const {attendee, sponsor} = testLogins;

test('sponsor messages wait for the open form, then show as one banner', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(attendee);
  await phone.tapButtons('Settings', 'Edit profile');

  for (const representative of [
    await server.signIn(sponsor.email),
    await server.createSponsor('Second Sponsor'),
  ]) {
    await representative.call('sendMessage', {
      recipientId: phone.user.id,
      text: 'Visit our stand',
    });
  }
  await expect.poll(() => phone.readStorage()).toContain('Second Sponsor');
  await expect(phone.getText(/Messages? from/)).toHaveCount(0);
  await phone.tapControl('Back');

  await expect(
    phone.getText('Messages from Second Sponsor, Quillon Data'),
  ).toBeVisible();
});

test('a quiz started with a typed code resumes after a restart and is scored', async ({
  openPhone,
  server,
}) => {
  const {quiz} = await (await server.signIn(sponsor.email)).call('getMyQuiz');
  const phone = await openPhone(attendee);
  await phone.tapButtons('Sponsors', 'Scan a stand code', 'Type the code');
  await phone.fillField('Stand code', quiz.standCode.toLowerCase());
  await phone.tapControl('Start quiz');
  await phone.tapControl('Hallucination', 'radio');

  await phone.restartApp('Hallucination');
  await phone.tapButtons('Sponsors', /Quillon/, /Continue the quiz/);
  await phone.tapControl('A weather forecast', 'radio');
  await phone.tapControl('Next');
  await phone.tapControl('Generation', 'radio');
  await phone.tapControl('Finish');

  await expect(phone.getText('You scored 2 of 3')).toBeVisible();
  await phone.tapControl('See the leaderboard');
  await expect(phone.getText(`${attendee.name} (you)`).last()).toBeInViewport();
});

test('a scanned visitor can share their address and later withdraw', async ({
  openPhone,
}) => {
  const [visitor, stand] = await Promise.all([
    openPhone(attendee),
    openPhone(sponsor),
  ]);
  await stand.tapButtons('Sponsor console', 'Scan a visitor');
  await stand.scanCode(visitor.user.ticket.qrPayload);
  await expect(stand.getText('Lead added')).toBeVisible();
  await stand.tapButtons('Back', /Leads/);

  await visitor.tapControl('Share e-mail');
  await expect(stand.getText(attendee.email)).toBeVisible();
  await visitor.tapButtons('Settings', 'Who has my details', 'Withdraw');
  await expect(
    visitor.getText('already exported cannot be recalled'),
  ).toBeVisible();
  await visitor.confirmDialog('Withdraw');

  await expect(stand.getText(attendee.name)).toHaveCount(0);
});

test('a removed representative’s phone closes the console and drops the leads', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(sponsor);
  await phone.tapButtons('Sponsor console', /Leads/);
  await expect.poll(() => phone.readStorage()).toContain('listLeads');

  await server.database.runTransaction(transaction =>
    setUserRole(
      transaction,
      phone.user.id,
      'attendee',
      null,
      server.clock.getNow(),
    ),
  );

  await expect(phone.getText('Now and next')).toBeVisible();
  await expect.poll(() => phone.readStorage()).not.toContain('listLeads');
});

test('a representative offers a range of slots', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({email: (await server.createSponsor()).email});
  await phone.tapButtons(
    'Sponsor console',
    'Demo slots',
    'Add slots',
    /^Until/,
  );

  await phone.fillField('Until time', '11:15');
  await phone.tapControl('Offer these slots');

  await expect(phone.getControl(/^Remove the/)).toHaveCount(3);
});

test('a representative cancels a booking with a reason', async ({
  openPhone,
}) => {
  const phone = await openPhone(sponsor);
  await phone.tapButtons(
    'Sponsor console',
    /Bookings/,
    /Confirmed/,
    'Cancel demo',
  );

  await phone.fillField('Reason (optional)', 'Our demo machine is down.');
  await phone.tapControl('Yes, cancel it');

  await expect(phone.getText('Reason for cancelling')).toBeVisible();
});

test('a representative writes a quiz and shares its stand code', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({email: (await server.createSponsor()).email});
  await phone.tapButtons('Sponsor console', 'Stand quiz', 'Write a quiz');
  for (const [label, text] of Object.entries({
    'Question 1': 'Two plus two?',
    'Option 1': 'Three',
    'Option 2': 'Four',
  })) {
    await phone.fillField(label, text);
  }
  await phone.tapControl('Four', 'radio');

  await phone.tapControl('Save');
  const standCode = await decodeQrCode(
    await phone.readSharedFile('Share the code to print'),
  );

  expect((await phone.user.call('getMyQuiz')).quiz).toMatchObject({
    standCode,
    questions: [{correctIndex: 1}],
  });
});

test('a note written offline reaches the lead later', async ({openPhone}) => {
  const phone = await openPhone(sponsor);
  await phone.tapButtons('Sponsor console', /Leads/, /Tap to add a note/);
  await phone.setNetwork('offline');
  await phone.fillField('Note', 'Wants a quote');
  await phone.tapControl('Save note');

  await phone.setNetwork('online');

  await expect
    .poll(() => phone.user.listItems('listLeads'))
    .toContainEqual(expect.objectContaining({note: 'Wants a quote'}));
});
