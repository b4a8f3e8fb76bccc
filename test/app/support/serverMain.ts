// Runs the real server for serverProcess.ts. React Native's Jest environment cannot load it.
import {once} from 'node:events';
import {expect} from '@playwright/test';
import {createScratchDatabase} from '../../../dev/server/databases';
import {createMemoryMailer} from '../../../dev/server/memoryMailer';
import {saveEvent} from '../../../server/src/areas/agenda/event';
import {migrateDatabase} from '../../../server/src/platform/migrate';
import {getEventTime, testEvent} from '../../support/testEvent';
import {startTestServer} from '../../support/testServer';
import {scenario} from './scenario';

const CODE_PATTERN = /^\d{6}/;
const mailer = createMemoryMailer();

/** Creates an attendee who has a message and a meeting request from a peer. */
async function createAttendee(server, peer, profile) {
  const {id, email, ticket} = await server.createUser({
    name: scenario.attendeeName,
    ...profile,
  });
  await peer.call('sendMessage', {recipientId: id, text: scenario.messageText});
  await peer.call('requestMeeting', {
    inviteeId: id,
    startsAt: getEventTime('14:00'),
    place: scenario.meetingPlace,
  });
  return {email, qrPayload: ticket.qrPayload};
}

async function waitForSignInCode(email) {
  const findCode = () =>
    mailer.mails
      .findLast(({to, subject}) => to === email && CODE_PATTERN.test(subject))
      ?.subject.match(CODE_PATTERN)[0];
  await expect.poll(findCode).toBeDefined();
  return findCode();
}

async function serveUntilDisconnect(databaseUrl) {
  await migrateDatabase(databaseUrl);
  const server = await startTestServer(databaseUrl, {mailer});
  await server.database.runTransaction(transaction =>
    saveEvent(transaction, testEvent),
  );
  await server.createSession({
    title: scenario.sessionTitle,
    start: '09:00',
    end: '09:45',
  });
  const peer = await server.createUser({name: scenario.peerName});

  const commands = {
    createAttendee: profile => createAttendee(server, peer, profile),
    waitForSignInCode,
  };
  process.on('message', async ({command, argument}) =>
    process.send(await commands[command](argument)),
  );
  process.send(server.url);

  await once(process, 'disconnect');
  await server.stop();
}

async function runServer() {
  const database = await createScratchDatabase();
  await serveUntilDisconnect(database.url).finally(database.drop);
}

void runServer();
