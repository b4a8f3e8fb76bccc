import {limits} from '@foyer/contract';
import {addMinutes} from 'date-fns';
import {range} from 'es-toolkit';
import sql from 'sql-template-tag';
import {mailCodeJob} from '../../server/src/areas/auth/codeMail';
import {expect, test} from '../support/serverTest';
import {TestClient} from '../support/testClient';

const email = 'ada@example.com';

async function requestCode(server, address = email) {
  await server.anonymous.call('requestCode', {email: address});
  return server.readSignInCode(address);
}

function verifyCode(server, code, address = email) {
  return server.anonymous.call('verifyCode', {email: address, code});
}

function advanceMinutes({clock}, minutes) {
  clock.setNow(addMinutes(clock.getNow(), minutes));
}

test.beforeEach(({server}) =>
  server.createTicket({email, name: 'Ada Quill', company: 'Quill & Co'}),
);

test('a new account is prefilled from the ticket and private by default', async ({
  server,
}) => {
  const {user} = await verifyCode(server, await requestCode(server));

  expect(user).toMatchObject({
    name: 'Ada Quill',
    company: 'Quill & Co',
    role: 'attendee',
    inDirectory: false,
    acceptsMeetings: false,
    arrivalDetection: false,
  });
});

test('an address is trimmed and compared without case', async ({server}) => {
  const {user} = await verifyCode(
    server,
    await requestCode(server),
    ' ADA@Example.com ',
  );

  expect(user.email).toBe(email);
});

test('an address without a ticket learns so only after a correct code', async ({
  server,
}) => {
  const code = await requestCode(server, 'nobody@example.com');

  await expect(
    verifyCode(server, 'wrong', 'nobody@example.com'),
  ).rejects.toThrow('400 invalid_code');
  await expect(verifyCode(server, code, 'nobody@example.com')).rejects.toThrow(
    '404 no_ticket',
  );
});

test('mail to an address without a ticket is capped', async ({server}) => {
  await Promise.all(
    range(5).map(() =>
      server.anonymous.call('requestCode', {email: 'nobody@example.com'}),
    ),
  );

  const mails = await server.listMails('nobody@example.com');
  expect(mails).toHaveLength(limits.noTicketMailsPerAddressPerHour);
  expect(mails[0].text).toContain('No ticket was found');
});

test('a code delayed by eight minutes works once after a resend', async ({
  server,
}) => {
  const firstCode = await requestCode(server);
  advanceMinutes(server, 8);
  await requestCode(server);

  await expect(verifyCode(server, firstCode)).resolves.toHaveProperty('token');
  await expect(verifyCode(server, firstCode)).rejects.toThrow('invalid_code');
});

test('an expired code gives no token', async ({server}) => {
  const code = await requestCode(server);
  advanceMinutes(server, 15);

  await expect(verifyCode(server, code)).rejects.toThrow('invalid_code');
});

test('an empty code gives no token', async ({server}) => {
  await requestCode(server);

  await expect(verifyCode(server, '')).rejects.toThrow('400 invalid_request');
});

test('another person’s code gives no token', async ({server}) => {
  await server.createTicket({email: 'other@example.com'});

  await expect(
    verifyCode(server, await requestCode(server, 'other@example.com')),
  ).rejects.toThrow('invalid_code');
});

test('concurrent guesses get five tries in total', async ({server}) => {
  const code = await requestCode(server);

  const responses = await Promise.all(
    range(20).map(() =>
      server.anonymous.sendRequest('verifyCode', {email, code: 'wrong'}),
    ),
  );

  expect(responses.filter(response => response.status === 400)).toHaveLength(5);
  await expect(verifyCode(server, code)).rejects.toThrow('429 rate_limited');
});

test('the lockout ends after 15 minutes', async ({server}) => {
  await Promise.all(
    range(5).map(() =>
      server.anonymous.sendRequest('verifyCode', {email, code: 'wrong'}),
    ),
  );
  advanceMinutes(server, 15);

  await expect(
    verifyCode(server, await requestCode(server)),
  ).resolves.toHaveProperty('token');
});

test('codes and tokens are neither stored nor logged', async ({server}) => {
  const unusedCode = await requestCode(server);
  const {token} = await verifyCode(server, await requestCode(server));
  await new TestClient(server.url, token).call('getMe');

  const secrets = await server.database.queryRows(
    sql`SELECT unnest(code_hashes) FROM sign_in_codes UNION SELECT token_hash FROM auth_tokens`,
  );
  const recordedText = JSON.stringify(secrets) + server.logLines.join();
  expect(recordedText).not.toMatch(
    new RegExp(`\\b${unusedCode}\\b|${token}|${email}`),
  );
});

test('signing out invalidates only that token', async ({server}) => {
  const [phone, tablet] = [
    await server.signIn(email),
    await server.signIn(email),
  ];

  await phone.call('signOut');

  await expect(phone.call('getMe')).rejects.toThrow('401 unauthenticated');
  await expect(tablet.call('getMe')).resolves.toMatchObject({email});
});

test('retrying the mail job keeps the code of its previous attempt valid', async ({
  server,
}) => {
  const code = await requestCode(server);

  await mailCodeJob.run(
    server.context,
    await server.database.queryOne(
      sql`SELECT id AS "requestId" FROM sign_in_codes`,
    ),
  );

  await expect(verifyCode(server, code)).resolves.toHaveProperty('token');
});
