import {testLogins} from '../../dev/sample/testLogins';
import {expect, test} from '../support/browserTest';
import {openCurrentQuestions} from '../support/journeys';
import {openTestPoll} from '../support/scenarios';
import {listAxeViolations} from '../support/screenAudit';

const {attendee, editor} = testLogins;

async function voteOffline(phone) {
  await phone.tapControl(/Live poll/);
  await expect.poll(() => phone.readStorage()).toContain('None yet');
  await phone.setNetwork('offline');
  await phone.tapControl('None yet', 'radio');
  await phone.tapControl('Vote');
}

test('a vote cast offline survives a restart and is counted', async ({
  openPhone,
}) => {
  const phone = await openPhone(attendee);
  await voteOffline(phone);
  await phone.restartApp('castVote');
  await expect(phone.getText('1 item waiting to send')).toBeVisible();

  await phone.setNetwork('online');

  await expect(phone.getControl(/119 votes.*See the results/)).toBeVisible();
});

test('a queued vote that arrives after the poll closed says so', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(attendee);
  await voteOffline(phone);
  const moderator = await server.signIn(editor.email);
  await moderator.call(
    'closePoll',
    (await moderator.listItems('listPolls'))[0],
  );

  await phone.setNetwork('online');

  await expect(
    phone.getText('Not sent. The poll closed before your vote arrived.'),
  ).toBeVisible();
});

test('a poll opened while the phone was offline appears on reconnecting', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(attendee);
  await expect(phone.getText('Live poll')).toBeVisible();
  await phone.setNetwork('offline');
  await openTestPoll(await server.signIn(editor.email));

  await phone.setNetwork('online');

  await expect(phone.getText('Tea or coffee?')).toBeVisible();
});

test('where sockets are blocked, polling delivers a new poll', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(attendee);
  await phone.setNetwork('noSockets');
  await phone.page.clock.install();
  await phone.page.reload({waitUntil: 'networkidle'});
  await openTestPoll(await server.signIn(editor.email));

  await phone.page.clock.fastForward(30_000);

  await expect(phone.getText('Tea or coffee?')).toBeVisible();
});

test('an upvote can be given and taken back', async ({openPhone}) => {
  const phone = await openPhone(attendee);
  await openCurrentQuestions(phone);

  await phone.tapControl('Upvote, 21 so far', 'switch');
  await expect(phone.getControl('Upvote, 22 so far', 'switch')).toBeChecked();
  await phone.tapControl('Upvote, 22 so far', 'switch');

  await expect(
    phone.getControl('Upvote, 21 so far', 'switch'),
  ).not.toBeChecked();
});

test('an editor writes a poll', async ({openPhone}) => {
  const phone = await openPhone(editor);
  await phone.tapButtons(
    'Editor console',
    /Polls/,
    'New poll',
    'Add an option',
  );
  for (const [label, text] of Object.entries({
    Question: 'Lunch?',
    'Option 1': 'Soup',
    'Option 2': 'Stew',
    'Option 3': 'Salad',
  })) {
    await phone.fillField(label, text);
  }

  await phone.tapButtons('Remove option 2', 'Save draft');

  await expect(phone.getText('Soup · Salad')).toBeVisible();
});

test('a delay and its undo reach an attendee’s Home', async ({openPhone}) => {
  const [phone, moderator] = await Promise.all([
    openPhone(attendee),
    openPhone(editor),
  ]);
  await moderator.tapButtons(
    'Editor console',
    'Stage controls',
    'Delay this stage',
  );
  await expect(moderator.getText('11:00 → 11:10')).toBeVisible();

  await moderator.tapControl('Delay by 10 minutes');
  await expect(phone.getControl(/Next at 11:10 Agents/)).toBeVisible();
  await moderator.tapControl('Undo the 10-minute delay');

  await expect(phone.getControl(/Next at 11:00 Agents/)).toBeVisible();
});

test('an override holds on an attendee’s Home until it is cleared', async ({
  openPhone,
}) => {
  const [phone, moderator] = await Promise.all([
    openPhone(attendee),
    openPhone(editor),
  ]);

  await moderator.tapButtons('Editor console', 'Stage controls', /^Now:/);
  await moderator.tapControl('12:30 Lunch', 'radio');
  await expect(phone.getControl(/^Lunch Now/)).toBeVisible();
  await moderator.tapControl('Follow the timetable');

  await expect(phone.getControl(/From pilot to profit.*Now/)).toBeVisible();
});

test('an announcement appears on an attendee’s Home', async ({openPhone}) => {
  const [phone, moderator] = await Promise.all([
    openPhone(attendee),
    openPhone(editor),
  ]);
  await moderator.tapButtons(
    'Editor console',
    'Announcements',
    'New announcement',
  );

  await moderator.fillField('Announcement', 'The terrace is open.');
  await moderator.tapControl('Publish to everyone');

  await expect(phone.getText(/^The terrace is open/)).toBeVisible();
});

test('a question that moves under the editor’s finger is briefly locked', async ({
  openPhone,
}) => {
  const phone = await openPhone(editor);
  await phone.tapButtons('Editor console', /Question queue/);
  await expect(phone.getText('Waiting (2)')).toBeVisible();
  // Opened from the cache, the list counts as settled at once.
  await phone.tapButtons('Back', /Question queue/);
  const lockedCard = phone.page.waitForFunction(
    () =>
      document.body.innerText.includes('Waiting (1)') &&
      document.querySelector('[aria-label="Reject"]:disabled'),
  );

  await phone.tapControl('Approve');

  await expect(lockedCard).resolves.toBeTruthy();
  await expect(phone.getControl('Reject')).toBeEnabled();
});

test.describe('projector', () => {
  async function openProjector(page, server) {
    const moderator = await server.signIn(editor.email);
    const session = (await moderator.call('getAgenda')).sessions.find(
      ({title}) => title.startsWith('From pilot'),
    );
    const {projectorUrl} = await moderator.call('createProjectorLink', {
      id: session.stageId,
    });
    await page.goto(server.url + new URL(projectorUrl).pathname);
    return {moderator, session};
  }

  test('shows markup in a question as text', async ({page, server}) => {
    const {moderator, session} = await openProjector(page, server);
    const text = '<img src=x onerror="document.title=1"> & <b>bold</b>?';
    const {id} = await moderator.call('askQuestion', {
      sessionId: session.id,
      text,
    });

    await moderator.call('approveQuestion', {id});
    await moderator.call('stageQuestion', {id});

    await expect(page.locator('.on-stage p')).toHaveText(text);
    await expect(page.locator('img')).toHaveCount(0);
  });

  test('shows approved content only, until its link is revoked', async ({
    page,
    server,
  }) => {
    const {moderator, session} = await openProjector(page, server);
    await expect(page.locator('main')).toContainText(
      'Which cost surprised you most',
    );
    await expect(page.locator('main')).not.toContainText('£100,000');

    await moderator.call('revokeProjectorLink', {id: session.stageId});

    await expect(page.locator('main')).toHaveText(
      /^\s*This projector link is no longer valid/,
    );
  });

  test('recovers from a dropped connection', async ({page, server}) => {
    const {moderator} = await openProjector(page, server);
    await page.context().setOffline(true);
    await expect(page.getByText('Reconnecting')).toBeVisible();
    await openTestPoll(moderator);

    await page.context().setOffline(false);

    await expect(page.getByText('Tea or coffee?')).toBeVisible();
    await expect(page.getByText('Reconnecting')).toBeHidden();
  });

  test('passes axe', async ({page, server}) => {
    await openProjector(page, server);

    expect(await listAxeViolations(page)).toEqual([]);
  });
});
