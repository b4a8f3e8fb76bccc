import {randomUUID} from 'node:crypto';
import {endpoints} from '@foyer/contract';
import {pick, sortBy} from 'es-toolkit';
import {
  createTestImage,
  createTestQuiz,
  createTestSlot,
  openTestPoll,
  requestTestMeeting,
} from './scenarios';
import {getEventTime} from './testEvent';

/**
 * Creates one record of each kind, and returns a valid request for every endpoint,
 * with a client of each role. `owner` takes part in whatever an attendee can own.
 */
export async function prepareEndpointCalls(server) {
  const [owner, peer] = await server.createUsers(2);
  const editor = await server.createEditor();
  const sponsor = await server.createSponsor();
  const session = await server.createSession();
  const sessionId = session.id;
  const poll = await openTestPoll(editor);
  const question = await owner.call('askQuestion', {sessionId, text: 'Why?'});
  const quiz = await createTestQuiz(sponsor);
  const ticket = await server.createTicket();
  const startsAt = getEventTime('14:00');

  const idsByPathSegment = {
    sessions: sessionId,
    stages: session.stageId,
    polls: poll.id,
    questions: question.id,
    quizzes: quiz.id,
    tickets: ticket.id,
    people: peer.id,
    sponsors: sponsor.sponsorId,
    meetings: (await requestTestMeeting(peer, owner)).id,
    connections: (await owner.call('createConnection', peer.ticket)).id,
    leads: (await sponsor.call('scanVisitor', owner.ticket)).id,
    'sponsor-slots': (await createTestSlot(sponsor, '12:00')).id,
  };

  // Fields of the same name mean the same in every request, so one set of values serves them all.
  const fields = {
    ...session,
    ...quiz,
    sessionId,
    startsAt,
    endsAt: getEventTime('15:00'),
    scannedAt: startsAt,
    fromSessionId: sessionId,
    nowSessionId: sessionId,
    nextSessionId: null,
    minutes: 5,
    email: 'someone@example.com',
    code: '123456',
    name: 'Name',
    company: 'Company',
    text: 'Text',
    note: 'Note',
    reason: 'Reason',
    place: 'Place',
    q: 'test',
    question: 'Question?',
    options: ['A', 'B'],
    optionId: poll.options[0].id,
    isUpvoted: true,
    answers: [0, 0],
    userId: peer.id,
    recipientId: peer.id,
    inviteeId: peer.id,
    profileIds: [owner.id, peer.id],
    sequence: 1,
    qrPayload: peer.ticket.qrPayload,
    ticketId: ticket.id,
    token: 'unknown',
    consent: 'email',
    stand: 'A2',
    links: [],
    key: await owner.uploadPhoto(await createTestImage().jpeg().toBuffer()),
    tickets: [{id: 'web-1', email: 'feed@example.com'}],
  };

  const calls = Object.entries(endpoints).map(([name, endpoint]) => {
    const id = idsByPathSegment[endpoint.path.split('/')[1]] ?? randomUUID();
    return {
      name,
      endpoint,
      request: pick(
        {...fields, id},
        Object.keys(endpoint.request?.shape ?? {}),
      ),
    };
  });
  // These two end the caller's session, so they come last.
  return {
    owner,
    editor,
    sponsor,
    calls: sortBy(calls, [({name}) => ['signOut', 'deleteMe'].includes(name)]),
  };
}
