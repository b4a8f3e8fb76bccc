import {limits} from '@foyer/contract';
import {range} from 'es-toolkit';
import {mailUnreadMessagesJob} from '../../server/src/areas/messages/unreadMail';
import {expect, test} from '../support/serverTest';
import {getEventTime} from '../support/testEvent';

const sendText = (sender, recipient, idempotencyKey?) =>
  sender.call(
    'sendMessage',
    {recipientId: recipient.id, text: 'Private words'},
    idempotencyKey,
  );

async function runUnreadJobAt(server, clock) {
  server.clock.setNow(getEventTime(clock));
  await mailUnreadMessagesJob.run(server.context, {});
}

test('concurrent retries of a message store it once', async ({server}) => {
  const [sender, recipient] = await server.createUsers(2);

  const [message] = await Promise.all(
    range(5).map(() => sendText(sender, recipient, 'key')),
  );

  expect(
    await recipient.listItems('listMessages', {userId: sender.id}),
  ).toEqual([message]);
});

test('a message may have 2,000 characters but not 2,001', async ({server}) => {
  const [sender, {id: recipientId}] = await server.createUsers(2);

  await expect(
    sender.call('sendMessage', {recipientId, text: '😀'.repeat(2000)}),
  ).resolves.toMatchObject({recipientId});
  await expect(
    sender.call('sendMessage', {recipientId, text: 'x'.repeat(2001)}),
  ).rejects.toThrow('400');
});

test('a block stops an existing conversation in both directions', async ({
  server,
}) => {
  const [blocker, blocked] = await server.createUsers(2);
  await sendText(blocked, blocker);

  await blocker.call('blockUser', {userId: blocked.id});

  await expect(sendText(blocked, blocker)).rejects.toThrow('404');
  await expect(sendText(blocker, blocked)).rejects.toThrow('404');
});

test('new conversations are capped, and existing ones continue', async ({
  server,
}) => {
  const [sender, lastRecipient, ...recipients] = await server.createUsers(
    limits.newConversationsPerHour + 2,
  );
  await Promise.all(recipients.map(recipient => sendText(sender, recipient)));

  await expect(sendText(sender, lastRecipient)).rejects.toThrow(
    '429 too_many_conversations',
  );
  await expect(sendText(sender, recipients[0])).resolves.toHaveProperty('id');
});

test('messages unread for ten minutes cause one mail without their text', async ({
  server,
}) => {
  const [sender, recipient] = await server.createUsers(2);
  await sendText(sender, recipient);
  await runUnreadJobAt(server, '09:09');
  expect(await server.listMails()).toEqual([]);

  await sendText(sender, recipient);
  await runUnreadJobAt(server, '09:11');
  await runUnreadJobAt(server, '09:30');

  const mails = await server.listMails();
  expect(mails).toMatchObject([{to: recipient.email}]);
  expect(JSON.stringify(mails)).not.toMatch(
    new RegExp(`Private words|${sender.email}`),
  );
});

test('a message that was read causes no mail', async ({server}) => {
  const [sender, recipient] = await server.createUsers(2);
  const {sequence} = await sendText(sender, recipient);
  await recipient.call('markConversationRead', {userId: sender.id, sequence});

  await runUnreadJobAt(server, '09:11');

  expect(await server.listMails()).toEqual([]);
});

test('turning mail off stops the unread notice', async ({server}) => {
  await sendText(
    await server.createUser(),
    await server.createUser({receivesMail: false}),
  );

  await runUnreadJobAt(server, '09:11');

  expect(await server.listMails()).toEqual([]);
});

test('someone who writes and then blocks can still be blocked and reported', async ({
  server,
}) => {
  const [harasser, target] = await server.createUsers(2);
  await sendText(harasser, target);
  await harasser.call('blockUser', {userId: target.id});

  await target.call('createReport', {userId: harasser.id, reason: 'Abuse'});
  await target.call('blockUser', {userId: harasser.id});

  await harasser.call('unblockUser', {userId: target.id});
  await expect(sendText(harasser, target)).rejects.toThrow('404');
});
