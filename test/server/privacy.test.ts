import {randomUUID} from 'node:crypto';
import {noop, pick} from 'es-toolkit';
import sql from 'sql-template-tag';
import {templateModel} from '../../dev/server/templateModel';
import {prepareEndpointCalls} from '../support/endpointCalls';
import {createTestImage, requestTestMeeting} from '../support/scenarios';
import {expect, test} from '../support/serverTest';
import {getEventTime} from '../support/testEvent';

const MARKER = 'xyzzy';

test.use({services: {openers: {model: templateModel, concurrency: 1}}});

/** Creates a user with the marker in every field, who then takes part in everything. */
async function createMarkedUser(
  server,
  {owner, editor, sponsor, calls},
  inDirectory,
) {
  const getRequest = name => calls.find(call => call.name === name).request;
  const user = await server.createUser({
    name: `Test ${MARKER}`,
    title: MARKER,
    company: MARKER,
    bio: MARKER,
    industry: MARKER,
    interests: [MARKER, 'Chess'],
    contactEmail: `${MARKER}@example.com`,
    sharesContactDetails: true,
    inDirectory,
  });
  const photoKey = await user.uploadPhoto(
    await createTestImage().jpeg().toBuffer(),
  );
  await user.call('updateMe', {photoKey});
  for (const name of [
    'castVote',
    'startQuiz',
    'submitQuiz',
    'createConnection',
  ]) {
    await user.call(name, getRequest(name));
  }
  await user.call('sendMessage', {...getRequest('sendMessage'), text: MARKER});
  await editor.call(
    'approveQuestion',
    await user.call('askQuestion', getRequest('askQuestion')),
  );
  await sponsor.call('scanVisitor', user.ticket);
  if (inDirectory) {
    await owner.call('listMatches');
    await user.call('createConnection', owner.ticket);
    await user.call('sendMessage', {
      recipientId: owner.id,
      text: MARKER,
      photoKey,
    });
    await user.call('requestMeeting', {
      inviteeId: owner.id,
      startsAt: getEventTime('16:00'),
      place: MARKER,
      note: MARKER,
    });
  }
  return Object.assign(user, {photoKey});
}

const concealments = {
  hidden: noop,
  blocked: (user, {owner}) => user.call('blockUser', {userId: owner.id}),
  deleted: user => user.call('deleteMe'),
  revoked: (user, {editor}) => editor.call('revokeTicket', user.ticket),
};

for (const [state, concealUser] of Object.entries(concealments)) {
  test(`no response or event reveals a ${state} person`, async ({server}) => {
    const world = await prepareEndpointCalls(server);
    const {owner: stranger, calls} = world;
    await stranger.call('updateMe', {interests: ['Chess']});
    const earlyLive = await stranger.openSocket();
    const user = await createMarkedUser(server, world, state !== 'hidden');
    const live = state === 'hidden' ? earlyLive : await stranger.openSocket();
    await concealUser(user, world);
    const targetFields = {
      id: user.id,
      userId: user.id,
      recipientId: user.id,
      inviteeId: user.id,
      key: user.photoKey,
      q: MARKER,
      profileIds: [stranger.id, user.id],
    };

    for (const {name, request} of calls) {
      for (const fields of [
        request,
        pick({...request, ...targetFields}, Object.keys(request)),
      ]) {
        const {data} = await stranger.sendRequest(name, fields);
        expect
          .soft(
            JSON.stringify(data) + Buffer.from(data.base64 ?? '', 'base64'),
            name,
          )
          .not.toContain(MARKER);
      }
    }
    expect(JSON.stringify(live.events)).not.toContain(MARKER);
  });
}

test('a hidden person answers exactly like an unknown id', async ({server}) => {
  const [stranger, hidden] = [
    await server.createUser(),
    await server.createUser({inDirectory: false}),
  ];
  const getAnswer = async (name, id) => {
    const request = {
      id,
      userId: id,
      recipientId: id,
      inviteeId: id,
      profileIds: [stranger.id, id],
      text: 'Hi',
      reason: 'Hi',
      place: 'Hall',
      startsAt: getEventTime('11:00'),
    };
    return pick(await stranger.sendRequest(name, request), ['status', 'data']);
  };

  for (const name of [
    'getProfile',
    'listMessages',
    'listBusySlots',
    'sendMessage',
    'requestMeeting',
    'blockUser',
    'createReport',
    'suggestOpeners',
  ]) {
    expect(await getAnswer(name, hidden.id), name).toEqual({
      ...(await getAnswer(name, randomUUID())),
      status: 404,
    });
  }
});

const contacts = {
  'a message': (hidden, other) =>
    hidden.call('sendMessage', {recipientId: other.id, text: 'Hello'}),
  'a scan': (hidden, other) => other.call('createConnection', hidden.ticket),
  'a meeting request': requestTestMeeting,
};

for (const [description, makeContact] of Object.entries(contacts)) {
  test(`${description} shows a hidden person’s profile but does not list them`, async ({
    server,
  }) => {
    const [other, hidden] = [
      await server.createUser(),
      await server.createUser({inDirectory: false}),
    ];

    await makeContact(hidden, other);

    await expect(
      other.call('getProfile', {id: hidden.id}),
    ).resolves.toMatchObject({id: hidden.id});
    expect(await other.listItems('searchPeople', {})).toEqual([]);
  });
}

test('deleting an account leaves its marker and address in no table but the ticket’s', async ({
  server,
}) => {
  const world = await prepareEndpointCalls(server);
  const user = await createMarkedUser(server, world, true);
  await world.owner.call('createConnection', user.ticket, 'stored-response');
  await world.owner.call('blockUser', {userId: user.id});

  await user.call('deleteMe');

  const {xml} = await server.database.queryOne(
    sql`SELECT schema_to_xml('public', true, false, '')::text AS xml`,
  );
  expect(
    xml
      .replace(/<tickets>.*<\/tickets>/s, '')
      .match(new RegExp(`.*(${MARKER}|${user.email}).*`)),
  ).toBeNull();
});

test('signing up again escapes no block', async ({server}) => {
  const [blocker, blocked] = await server.createUsers(2);
  await blocker.call('blockUser', {userId: blocked.id});

  await blocked.call('deleteMe');

  await expect(
    (await server.signIn(blocked.email)).call('getProfile', {id: blocker.id}),
  ).rejects.toThrow('404');
});

test('signing up again escapes no suspension', async ({server}) => {
  const user = await server.createUser();
  await (await server.createEditor()).call('suspendUser', {userId: user.id});

  await user.call('deleteMe');

  await expect(
    (await server.signIn(user.email)).call('searchPeople', {}),
  ).rejects.toThrow('403 suspended');
});

test('a token from before a deletion does not open the new account', async ({
  server,
}) => {
  const user = await server.createUser();
  await user.call('deleteMe');

  await (await server.signIn(user.email)).call('getMe');

  await expect(user.call('getMe')).rejects.toThrow('401');
});

test('a report keeps only the reported message after its author is deleted', async ({
  server,
}) => {
  const [author, reporter] = await server.createUsers(2);
  const editor = await server.createEditor();
  const photoKey = await author.uploadPhoto(
    await createTestImage().jpeg().toBuffer(),
  );
  await author.call('sendMessage', {recipientId: reporter.id, text: 'Private'});
  const message = await author.call('sendMessage', {
    recipientId: reporter.id,
    text: 'Rude',
    photoKey,
  });
  await reporter.call('createReport', {
    userId: author.id,
    messageId: message.id,
    reason: 'Abuse',
  });

  await author.call('deleteMe');

  const reports = await editor.listItems('listReports');
  expect(reports).toMatchObject([{content: 'Rude', reason: 'Abuse'}]);
  expect(
    (await editor.sendRequest('getMedia', {key: reports[0].photoKey})).status,
  ).toBe(200);
});

test('a block still protects its maker after they sign up again', async ({
  server,
}) => {
  const [blocker, blocked] = await server.createUsers(2);
  await blocker.call('blockUser', {userId: blocked.id});

  await blocker.call('deleteMe');
  await (
    await server.signIn(blocker.email)
  ).call('updateMe', {inDirectory: true});

  expect(await blocked.listItems('searchPeople', {})).toEqual([]);
});
