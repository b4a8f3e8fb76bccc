import {formatUkClock, HOUR_MS} from '@foyer/contract';
import {getSampleTime} from '../../dev/sample/event';
import {testLogins} from '../../dev/sample/testLogins';
import {expect, setClocks, test} from '../support/browserTest';
import {toggleReminder} from '../support/journeys';

const {attendee, editor} = testLogins;

async function listAlarmTimes(phone) {
  return (await phone.listReminderAlarms())
    .map(alarm => formatUkClock(alarm.at))
    .sort();
}

test('Now and Next move with the clock', async ({openPhone, server}) => {
  const phone = await openPhone(attendee);
  await expect(phone.getControl(/From pilot to profit.*Now/)).toBeVisible();

  await setClocks(server, [phone], getSampleTime('11:05'));

  await expect(phone.getControl(/Agents at work.*Now/)).toBeVisible();
});

test('a phone whose clock is a day out still shows the right sessions', async ({
  openPhone,
}) => {
  const phone = await openPhone(attendee);

  await phone.shiftClock(-24 * HOUR_MS);
  await phone.page.reload();

  await expect(phone.getControl(/From pilot to profit.*Now/)).toBeVisible();
});

test('"Jump to now" scrolls to the current session', async ({
  openPhone,
  server,
}) => {
  server.clock.setNow(getSampleTime('15:35'));
  const phone = await openPhone(attendee);
  await phone.openTab('Agenda');

  await phone.tapControl('Jump to now');

  await expect(phone.getControl(/^15:30.*Debate/)).toBeInViewport();
});

test('a reminder set in New York is due at the same UK time in Tokyo', async ({
  openPhone,
}) => {
  const inNewYork = await openPhone({
    ...attendee,
    timezoneId: 'America/New_York',
  });
  await toggleReminder(inNewYork, 'Agents at work');
  await expect.poll(() => listAlarmTimes(inNewYork)).toEqual(['10:50']);

  const inTokyo = await openPhone({
    timezoneId: 'Asia/Tokyo',
    storageState: await inNewYork.page.context().storageState(),
  });
  await inTokyo.tapControl(/Next at 11:00 Agents at work/);

  await expect(inTokyo.getText('11:00–11:40 UK time')).toBeVisible();
  expect(await listAlarmTimes(inTokyo)).toEqual(['10:50']);
});

test('three reminders are scheduled again after the phone loses them', async ({
  openPhone,
}) => {
  const phone = await openPhone(attendee);
  for (const title of ['Agents at work', 'Lunch', 'Debate']) {
    await toggleReminder(phone, title);
  }
  await expect
    .poll(() => phone.user.listItems('listReminders'))
    .toHaveLength(3);

  await phone.updateState({scheduled: []});
  await phone.page.reload();

  await expect
    .poll(() => listAlarmTimes(phone))
    .toEqual(['10:50', '12:20', '15:20']);
});

for (const [title, answer] of [
  ['Welcome', 'This session has finished.'],
  ['Agents at work', 'This session starts in 4 minutes'],
]) {
  test(`the bell stays off and answers "${answer}"`, async ({
    openPhone,
    server,
  }) => {
    server.clock.setNow(getSampleTime('10:56'));
    const phone = await openPhone(attendee);

    await toggleReminder(phone, title);

    await expect(phone.getText(answer)).toBeVisible();
    await expect(phone.getControl(/Remind me/, 'switch')).not.toBeChecked();
  });
}

test('the bell explains a missing notification permission', async ({
  openPhone,
}) => {
  const phone = await openPhone(attendee);
  await phone.blockPermission('notifications');

  await toggleReminder(phone, 'Agents at work');

  await expect(phone.getText('Notifications are off for Foyer')).toBeVisible();
  expect(await phone.user.listItems('listReminders')).toEqual([]);
});

test('after one session moves and another is cancelled, one alarm remains at the new time', async ({
  openPhone,
}) => {
  const [phone, moderator] = await Promise.all([
    openPhone(attendee),
    openPhone(editor),
  ]);
  await toggleReminder(phone, 'Agents at work');
  await toggleReminder(phone, 'Regulation without');

  await moderator.tapButtons(
    'Editor console',
    'Programme',
    /Agents at work/,
    /^Starts/,
  );
  await moderator.fillField('Starts time', '11:20');
  await moderator.tapButtons('Save', /Regulation without/);
  await moderator.tapControl('Cancel this session', 'switch');
  await moderator.tapControl('Save');

  await expect.poll(() => listAlarmTimes(phone)).toEqual(['11:10']);
});

test('tapping a reminder opens its session', async ({openPhone}) => {
  const phone = await openPhone(attendee);
  await toggleReminder(phone, 'Agents at work');
  await expect.poll(() => phone.listReminderAlarms()).toHaveLength(1);

  await phone.page.evaluate(
    ([{id}]) => window.phone.sendSignal('press', id),
    await phone.listReminderAlarms(),
  );

  await expect(phone.getText('11:00–11:40 UK time')).toBeVisible();
});

test('a tablet shows the session beside the list', async ({openPhone}) => {
  const phone = await openPhone({
    ...attendee,
    viewport: {width: 820, height: 1100},
  });
  await phone.openTab('Agenda');

  await phone.tapControl(/From pilot to profit/);

  await expect(phone.getText('Three chief executives')).toBeInViewport();
  await expect(phone.getField('Search sessions or speakers')).toBeInViewport();
});
