import {startSmtpSink} from '../../bench/support/smtpSink';
import {createLogger} from '../../server/src/platform/logger';
import {createSmtpMailer} from '../../server/src/platform/mailer';
import {expect, test} from '../support/serverTest';

const mail = {to: 'ada@example.com', subject: 'Hello', text: 'Hello'};

async function sendThroughSmtp(message, buildUrl = url => url) {
  const smtp = await startSmtpSink();
  const mailer = createSmtpMailer(
    buildUrl(smtp.url),
    'foyer@example.com',
    createLogger('error'),
  );
  await mailer.sendMail(message).finally(() => {
    mailer.close();
    return smtp.stop();
  });
  return smtp.listMails(message.to)[0];
}

test('a line break in a subject adds no header', async () => {
  const received = await sendThroughSmtp({
    ...mail,
    subject: 'Meeting with Eve\r\nBcc: spy@example.com',
  });

  expect(received.subject).toBe('Meeting with Eve Bcc: spy@example.com');
});

test('a calendar is attached as a file', async () => {
  const received = await sendThroughSmtp({
    ...mail,
    calendar: {method: 'PUBLISH', content: 'BEGIN:VCALENDAR'},
  });

  expect(received.attachments.map(attachment => attachment.filename)).toContain(
    'meeting.ics',
  );
});

test('a password is never sent to a server without TLS', async () => {
  await expect(
    sendThroughSmtp(mail, url => url.replace('//', '//user:secret@')),
  ).rejects.toThrow(/STARTTLS/);
});
