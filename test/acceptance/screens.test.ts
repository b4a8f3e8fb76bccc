import {addDays} from 'date-fns';
import {pick} from 'es-toolkit';
import {getSampleTime} from '../../dev/sample/event';
import {testLogins} from '../../dev/sample/testLogins';
import {expect, test} from '../support/browserTest';
import {auditScreen} from '../support/screenAudit';

const {attendee, editor, sponsor, newcomer} = testLogins;

/** Each step taps its buttons, or opens a tab, and names the screen that it reaches. */
async function auditSteps(phone, steps) {
  for (const [name, ...actions] of steps) {
    for (const action of actions) {
      await (action.tab ? phone.openTab(action.tab) : phone.tapControl(action));
    }
    await auditScreen(phone, name);
  }
}

test.describe('every screen passes axe and fits each width and text size', () => {
  test.slow();

  test('signing in and onboarding', async ({openPhone, server}) => {
    const phone = await openPhone();
    await phone.fillField('E-mail address', newcomer.email);
    await auditSteps(phone, [['sign-in'], ['code', 'Send me a code']]);
    await phone.fillField(
      'Sign-in code',
      await server.readSignInCode(newcomer.email),
    );
    await expect(phone.getField('Name')).toBeVisible();
    await auditSteps(phone, [
      ['onboarding-profile'],
      ['onboarding-privacy', 'Continue'],
      ['onboarding-day', 'Continue'],
    ]);
  });

  test('home, the ticket and the agenda', async ({openPhone}) => {
    await auditSteps(await openPhone(attendee), [
      ['home', {tab: 'Home'}],
      ['poll', /Live poll/],
      ['ticket', 'Back', 'My ticket'],
      ['agenda', 'Back', {tab: 'Agenda'}],
      ['session', {tab: 'Main Hall'}, /From pilot to profit/],
      ['session-questions', {tab: 'Q&A'}],
      ['session-polls', {tab: 'Polls'}],
    ]);
  });

  test('home before and after the day', async ({openPhone, server}) => {
    for (const [name, days, text] of [
      ['home-before', -3, 'Doors open in'],
      ['home-after', 1, 'Thank you for coming'],
    ]) {
      server.clock.setNow(addDays(getSampleTime('14:00'), days));
      const phone = await openPhone(attendee);
      await expect(phone.getText(text)).toBeVisible();
      await auditScreen(phone, name);
    }
  });

  test('people and messages', async ({openPhone}) => {
    await auditSteps(await openPhone(attendee), [
      ['directory', {tab: 'People'}],
      ['matches', {tab: 'Matches'}],
      ['connections', {tab: 'Connections'}],
      ['profile', /Ingrid/],
      ['meeting-request', 'Request meeting'],
      ['report', 'Close', 'Report'],
      ['block-dialog', 'Close', 'Block'],
      ['scanner', 'Not now', 'Back', 'Scan ticket'],
      ['conversations', 'Back', {tab: 'Messages'}],
      ['thread', /Ingrid/],
      ['openers', 'Suggest openers'],
    ]);
  });

  test('meetings and sponsors', async ({openPhone}) => {
    const phone = await openPhone(attendee);
    await auditSteps(phone, [
      ['meetings', {tab: 'Meetings'}],
      ['meeting', /Ingrid/],
      ['sponsors', 'Back', 'Book a sponsor demo'],
      ['sponsor', /Quillon/],
      ['booking', 'Book demo'],
      ['scan-stand', 'Close', /Play the stand quiz/],
    ]);
    await phone
      .getField('Sample code')
      .selectOption({label: 'Stand code: Quillon Data'});
    await phone.tapControl('Hallucination', 'radio');
    await auditSteps(phone, [
      ['quiz'],
      ['leaderboard', 'Back', 'Back', 'Back', {tab: 'Home'}, 'Leaderboard'],
    ]);
  });

  test('settings', async ({openPhone, server}) => {
    const phone = await openPhone(attendee);
    await (
      await server.signIn(sponsor.email)
    ).call('scanVisitor', phone.user.ticket);
    await expect(phone.getControl('No thanks')).toBeVisible();
    await auditSteps(phone, [
      ['consent-banner'],
      ['settings', 'No thanks', 'Settings'],
      ['edit-profile', 'Edit profile'],
      ['contact-details', 'Back', /Contact details/],
      ['who-has-my-details', 'Back', 'Who has my details'],
      ['blocked', 'Back', 'Blocked people'],
      ['delete-dialog', 'Back', 'Delete account'],
    ]);
  });

  test('the editor’s stage tools', async ({openPhone}) => {
    await auditSteps(await openPhone(editor), [
      ['editor-console', 'Editor console'],
      ['question-queue', /Question queue/],
      ['approved-questions', {tab: 'Approved'}],
      ['editor-polls', 'Back', /Polls/],
      ['edit-poll', 'Edit poll'],
      ['stage-controls', 'Back', 'Back', 'Stage controls', 'Create a link'],
      ['delay', 'Delay this stage'],
      ['programme', 'Close', 'Back', 'Programme'],
      ['edit-session', /From pilot/],
    ]);
  });

  test('the editor’s desk and door', async ({openPhone, server}) => {
    const reporter = await server.signIn(attendee.email);
    await reporter.call('createReport', {
      userId: (await server.signIn(sponsor.email)).id,
      reason: 'Sent me six sales pitches.',
    });
    const phone = await openPhone(editor);
    await auditSteps(phone, [
      ['announcements', 'Editor console', 'Announcements'],
      ['reports', 'Back', /Reports/],
      ['ticket-desk', 'Back', /Ticket desk/],
      ['transfer', 'Transfer', 'Transfer ticket'],
    ]);
    await phone.tapButtons('Back', 'Back', /Door/);
    await expect(phone.getText('Synced')).toBeVisible();
    await phone.scanCode(reporter.ticket.qrPayload);
    await auditScreen(phone, 'door');
    await phone.tapControl('Find by name');
    await phone.fillField('Name or company', 'zoe');
    await expect(phone.getControl(/Admit/)).toBeVisible();
    await auditScreen(phone, 'door-search');
  });

  test('the sponsor console', async ({openPhone}) => {
    await auditSteps(await openPhone(sponsor), [
      ['sponsor-console', 'Sponsor console'],
      ['edit-sponsor', 'Edit sponsor profile'],
      ['leads', 'Back', /Leads/],
      ['bookings', 'Back', /Bookings/],
      ['slots', 'Back', 'Demo slots'],
      ['add-slots', 'Add slots', /^From/],
      ['stand-quiz', 'Close', 'Back', 'Stand quiz'],
    ]);
  });

  test('empty states', async ({openPhone, server}) => {
    await auditSteps(
      await openPhone(pick(await server.createSponsor(), ['email'])),
      [
        ['empty-reminders', {tab: 'Agenda'}, {tab: 'My reminders'}],
        ['empty-matches', {tab: 'People'}, {tab: 'Matches'}],
        ['empty-connections', {tab: 'Connections'}],
        ['empty-conversations', {tab: 'Messages'}],
        ['empty-meetings', {tab: 'Meetings'}],
        ['empty-leads', {tab: 'Home'}, 'Sponsor console', /Leads/],
        ['empty-slots', 'Back', 'Demo slots'],
        ['edit-quiz', 'Back', 'Stand quiz', 'Write a quiz'],
      ],
    );
  });

  test('offline and failed states', async ({openPhone}) => {
    const phone = await openPhone(attendee);
    await phone.tapControl(/Live poll/);
    await phone.setNetwork('offline');
    await phone.blockPermission('camera');
    await phone.tapControl('None yet', 'radio');
    await auditSteps(phone, [
      ['offline-vote', 'Vote'],
      ['offline-outbox', /You are offline/],
      ['offline-directory', 'Back', 'Back', {tab: 'People'}],
      ['camera-refused', 'Scan ticket'],
    ]);
  });

  test('a loading state', async ({openPhone}) => {
    const phone = await openPhone(attendee);
    await phone.openTab('Agenda');
    await phone.setNetwork('hanging');
    await phone.openTab('People');
    await auditScreen(phone, 'loading-directory', {spinnerCount: 1});
  });

  test('very long, accented and right-to-left names', async ({
    openPhone,
    server,
  }) => {
    const viewer = await server.signIn(attendee.email);
    const names = [
      `Aaliyah-${'Wolfeschlegelstein'.repeat(5)}`,
      'Aaron Żółć-Ångström de la Peña Nguyễn',
      'عبد الرحمن بن محمد الهاشمي',
    ];
    for (const name of names) {
      const user = await server.createUser({
        name,
        title: name,
        company: name,
        bio: name,
        interests: [name.slice(0, 60)],
      });
      await user.call('sendMessage', {recipientId: viewer.id, text: name});
      await user.call('requestMeeting', {
        inviteeId: viewer.id,
        startsAt: getSampleTime('11:00').toISOString(),
        place: name,
      });
    }
    await auditSteps(await openPhone(attendee), [
      ['long-meetings', {tab: 'Meetings'}],
      ['long-conversations', {tab: 'Messages'}],
      ['long-directory', {tab: 'People'}],
      ['long-profile', /Aaliyah/],
      ['long-thread', 'Message'],
    ]);
  });
});
