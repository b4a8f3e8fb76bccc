import {subDays} from 'date-fns';
import {getSampleTime, sampleEvent} from '../../dev/sample/event';
import {testLogins} from '../../dev/sample/testLogins';
import {expect, setClocks, test} from '../support/browserTest';
import {enableArrivalDetection} from '../support/journeys';
import {decodeQrCode} from '../support/testPhone';

const {attendee, editor} = testLogins;
const {venue} = sampleEvent;

async function openDoor(phone) {
  await phone.tapButtons('Editor console', /Door/);
  await expect(phone.getText('Synced')).toBeVisible();
}

test('the ticket is at full brightness only while it is open', async ({
  openPhone,
}) => {
  const phone = await openPhone(attendee);

  await phone.tapControl('My ticket');
  await expect.poll(() => phone.getState()).toMatchObject({isBright: true});
  await phone.tapControl('Back');

  await expect.poll(() => phone.getState()).toMatchObject({isBright: false});
});

test('with no certificate, "Add to Wallet" offers the ticket as an image', async ({
  openPhone,
}) => {
  const phone = await openPhone(attendee);

  await phone.tapButtons('My ticket', 'Add to Wallet');

  expect(await decodeQrCode(await phone.readSharedFile('Share image'))).toBe(
    phone.user.ticket.qrPayload,
  );
});

test('arrival notifies once, and opens the ticket only after the open form closes', async ({
  openPhone,
}) => {
  const phone = await openPhone(attendee);
  await enableArrivalDetection(phone);
  await phone.tapButtons('Settings', 'Allow notifications', 'Edit profile');

  await phone.reportPosition(venue);
  await phone.reportPosition(venue);
  await expect
    .poll(() => phone.getState())
    .toMatchObject({delivered: [{id: 'ticket:arrival'}], isLocating: false});
  await expect(phone.getField('Job title')).toBeVisible();
  await phone.tapControl('Back');

  await expect(phone.getControl('Ticket QR code', 'img')).toBeVisible();
});

test('the location is not read while arrival detection is off', async ({
  openPhone,
}) => {
  const phone = await openPhone(attendee);
  await enableArrivalDetection(phone);

  await phone.tapControl('Settings');
  await phone.tapControl('Arrival detection', 'switch');

  await expect.poll(() => phone.getState()).toMatchObject({isLocating: false});
});

test('the location is not read outside the event day', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(attendee);
  await enableArrivalDetection(phone);

  await setClocks(server, [phone], subDays(getSampleTime('23:50'), 1));

  await expect.poll(() => phone.getState()).toMatchObject({isLocating: false});
});

test('the door decides offline after a restart, and the ticket later reads "Checked in"', async ({
  openPhone,
}) => {
  const [lane, holder] = await Promise.all([
    openPhone(editor),
    openPhone(attendee),
  ]);
  await holder.tapControl('My ticket');
  await openDoor(lane);
  await lane.setNetwork('offline');
  await lane.restartApp('getMe');
  await openDoor(lane);

  for (const [code, verdict] of [
    [holder.user.ticket.qrPayload, 'Admitted'],
    ['SAMPLE-0000', 'Already in'],
    ['SAMPLE-0201', 'Ticket revoked'],
    ['nonsense', 'Unknown code'],
  ]) {
    await lane.scanCode(code);
    await expect(lane.getText(verdict)).toBeVisible();
  }
  await expect(lane.getText('1 unsent scan')).toBeVisible();
  await lane.setNetwork('online');

  await expect(holder.getText('Checked in')).toBeVisible();
});

test('a door that never synced says "List incomplete" instead of refusing', async ({
  openPhone,
}) => {
  const lane = await openPhone(editor);
  await lane.tapControl('Editor console');
  await lane.setNetwork('offline');
  await lane.tapControl(/Door/);

  await lane.scanCode('SAMPLE-0000');

  await expect(
    lane.getText('This phone does not have every ticket yet'),
  ).toBeVisible();
});

test('without the camera, staff find "zoe obrien", admit her and undo it', async ({
  openPhone,
}) => {
  const lane = await openPhone(editor);
  await lane.blockPermission('camera');
  await openDoor(lane);
  await lane.tapControl('Find by name');

  await lane.fillField('Name or company', 'zoe obrien');
  await lane.tapControl('Admit Zoë O’Brien');
  await expect
    .poll(() => lane.user.call('getOverview'))
    .toMatchObject({checkedInCount: 141});
  await lane.shiftClock(1000);
  await lane.tapControl('Undo check-in');

  await expect
    .poll(() => lane.user.call('getOverview'))
    .toMatchObject({checkedInCount: 140});
});

test('the desk adds a walk-in, then transfers, revokes, restores and checks in the ticket', async ({
  openPhone,
}) => {
  const desk = await openPhone(editor);
  await desk.tapButtons('Editor console', /Ticket desk/);
  await desk.fillField('Name, company or e-mail', 'latecomer');

  for (const [openLabel, name, submitLabel] of [
    ['Add a walk-in', 'Una', 'Add ticket'],
    ['Transfer', 'Ivo', 'Transfer ticket'],
  ]) {
    await desk.tapControl(openLabel);
    await desk.fillField('Name', `${name} Latecomer`);
    await desk.fillField('E-mail address', `${name}@example.com`);
    await desk.tapControl(submitLabel);
    await expect(desk.getText(`${name} Latecomer`)).toBeVisible();
  }
  await desk.tapButtons('Revoke', 'Revoke it', 'Restore', 'Check in');

  await expect(desk.getText('Checked in')).toBeVisible();
});
