import sql from 'sql-template-tag';
import {getEventTime} from '../../support/testEvent';
import {buildImage} from './organiserTest';

export const MARKER = 'personal-marker';

async function addNetworking(ada, bo, editor) {
  const photoKey = await ada.uploadPhoto(await buildImage('jpeg'));
  await ada.call('updateMe', {photoKey}, 'idempotency-key');
  await ada.call('listMatches');
  await ada.call('sendMessage', {recipientId: bo.id, text: MARKER});
  const connection = await ada.call('createConnection', {
    qrPayload: bo.ticket.qrPayload,
  });
  await ada.call('updateConnection', {id: connection.id, note: MARKER});
  const meeting = await ada.call('requestMeeting', {
    inviteeId: bo.id,
    startsAt: getEventTime('14:00'),
    place: MARKER,
  });
  await bo.call('acceptMeeting', {id: meeting.id});
  await bo.call('createReport', {userId: ada.id, reason: MARKER});
  await editor.call('blockUser', {userId: bo.id});
}

async function addStageActivity(ada, editor, sessionId) {
  await ada.call('setReminder', {sessionId});
  const question = await ada.call('askQuestion', {sessionId, text: MARKER});
  await editor.call('approveQuestion', {id: question.id});
  await editor.call('setUpvote', {id: question.id, isUpvoted: true});
  await editor.call('createAnnouncement', {text: MARKER});
  const poll = await editor.call('createPoll', {
    question: 'Which?',
    options: ['Buy', 'Build'],
  });
  await editor.call('openPoll', {id: poll.id});
  await ada.call('castVote', {id: poll.id, optionId: poll.options[0].id});
}

async function addSponsorActivity(ada, representative) {
  await representative.call('createSlot', {startsAt: getEventTime('15:00')});
  const lead = await representative.call('scanVisitor', {
    qrPayload: ada.ticket.qrPayload,
  });
  await representative.call('updateLead', {id: lead.id, note: MARKER});
  const {standCode} = await representative.call('saveQuiz', {
    questions: [{text: 'Which?', options: ['A', 'B'], correctIndex: 0}],
  });
  await ada.call('startQuiz', {standCode});
}

/** Puts a row in every table that can hold personal data, with MARKER in its free text. */
export async function addPersonalData(server) {
  const profile = {name: MARKER, bio: MARKER, interests: [MARKER]};
  const ada = await server.createUser(profile);
  const bo = await server.createUser(profile);
  const suspendedUser = await server.createUser(profile);
  const editor = await server.createEditor(profile);
  await addNetworking(ada, bo, editor);
  await addStageActivity(ada, editor, (await server.createSession()).id);
  await addSponsorActivity(ada, await server.createSponsor());
  await editor.call('suspendUser', {userId: suspendedUser.id});
  await editor.call('recordDoorScan', {
    id: 'door-scan',
    ticketId: ada.ticket.id,
    scannedAt: getEventTime('08:30'),
  });

  const email = `${MARKER}@example.com`;
  await server.anonymous.call('requestCode', {email});
  await server.waitForJobs();
  await server.anonymous.sendRequest('verifyCode', {email, code: 'wrong'});
  await server.database.execute(sql`
    SELECT FROM graphile_worker.add_job('unhandled', ${JSON.stringify({email})}::json)`);
}
