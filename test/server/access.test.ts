import {limits} from '@foyer/contract';
import {chunk, range, uniqBy} from 'es-toolkit';
import {setUserRole} from '../../server/src/areas/account/roles';
import {prepareEndpointCalls} from '../support/endpointCalls';
import {expect, test} from '../support/serverTest';
import {TestClient} from '../support/testClient';

const feedSecret = 'f'.repeat(32);

test.use({services: {feedSecret}});

// Written out independently of the endpoint table, so that loosening a route there fails here.
const pathRules = [
  [/^GET \/(health|event|projector)|^POST \/auth\/(code|verify)/, 'public'],
  [/^PUT \/feed/, 'feed'],
  [/ \/(sponsor\/|leads|sponsor-slots(?!\/:id\/book))/, 'sponsor'],
  [
    / \/(overview|door|stages|delays|suspensions|poll-drafts|tickets(?!\/me))/,
    'editor',
  ],
  [
    /^(?!GET)\w+ \/(sessions|announcements|polls(?!\/:id\/votes))|^POST \/questions\/:id|^(GET|DELETE) \/reports/,
    'editor',
  ],
  [
    /^GET \/(people|matches|connections\/vcards)|^POST \/(questions|connections|messages|ai\/openers|meetings)$|\/(upvote|accept|book)$/,
    'networking',
  ],
  [/./, 'user'],
];

// The refusal for each kind of route. A kind that is not listed is allowed.
const refusalsByCaller = {
  signedOut: {
    user: 'unauthenticated',
    networking: 'unauthenticated',
    editor: 'unauthenticated',
    sponsor: 'unauthenticated',
    feed: 'unauthenticated',
  },
  website: {
    user: 'unauthenticated',
    networking: 'unauthenticated',
    editor: 'unauthenticated',
    sponsor: 'unauthenticated',
  },
  revoked: {
    user: 'revoked',
    networking: 'revoked',
    editor: 'revoked',
    sponsor: 'revoked',
    feed: 'unauthenticated',
  },
  suspended: {
    networking: 'suspended',
    editor: 'forbidden',
    sponsor: 'forbidden',
    feed: 'unauthenticated',
  },
  attendee: {
    editor: 'forbidden',
    sponsor: 'forbidden',
    feed: 'unauthenticated',
  },
  editor: {sponsor: 'forbidden', feed: 'unauthenticated'},
  sponsor: {editor: 'forbidden', feed: 'unauthenticated'},
};

for (const [callerName, refusals] of Object.entries(refusalsByCaller)) {
  test(`every route admits or refuses the caller "${callerName}" as it should`, async ({
    server,
  }) => {
    const {owner, editor, sponsor, calls} = await prepareEndpointCalls(server);
    if (callerName === 'revoked') {
      await editor.call('revokeTicket', owner.ticket);
    } else if (callerName === 'suspended') {
      await editor.call('suspendUser', {userId: owner.id});
    }
    let client =
      {
        signedOut: server.anonymous,
        website: new TestClient(server.url, feedSecret),
        editor,
        sponsor,
      }[callerName] ?? owner;

    for (const {name, endpoint, request} of calls) {
      const {status, data} = await client.sendRequest(
        name,
        name === 'suggestOpeners' ? {} : request,
      );

      const [, kind] = pathRules.find(([pattern]) =>
        pattern.test(`${endpoint.method} ${endpoint.path}`),
      );
      const refusal =
        status === 401 || status === 403
          ? (data.error ?? JSON.parse(data).error)
          : undefined;
      expect.soft(refusal, name).toBe(refusals[kind]);
      expect
        .soft(data.message ?? '', name)
        .not.toMatch(/No endpoint|went wrong/);
      if (name === 'signOut' && status === 200) {
        client = await server.signIn(client.email);
      }
    }
  });
}

test('a role change applies to the next request', async ({server}) => {
  const editor = await server.createEditor();
  await editor.call('getOverview');

  await server.database.runTransaction(transaction =>
    setUserRole(
      transaction,
      editor.id,
      'attendee',
      null,
      server.clock.getNow(),
    ),
  );

  await expect(editor.call('getOverview')).rejects.toThrow('403 forbidden');
});

test('writes past the per-account limit are refused, and other accounts are not', async ({
  server,
}) => {
  const [flooder, neighbour] = await server.createUsers(2);
  for (const batch of chunk(range(limits.writesPerMinute), 50)) {
    await Promise.all(batch.map(() => flooder.sendRequest('blockUser', {})));
  }

  await expect(flooder.call('updateMe', {})).rejects.toThrow(
    '429 rate_limited',
  );
  await expect(neighbour.call('updateMe', {})).resolves.toMatchObject({
    id: neighbour.id,
  });
});

test('concurrent writes with one idempotency key happen once', async ({
  server,
}) => {
  const editor = await server.createEditor();

  const responses = await Promise.all(
    range(5).map(() =>
      editor.call('createAnnouncement', {text: 'Lunch'}, 'key'),
    ),
  );

  expect(await editor.listItems('listAnnouncements')).toEqual(
    uniqBy(responses, response => response.id),
  );
  expect(uniqBy(responses, response => response.id)).toHaveLength(1);
});

test('an idempotency key cannot be reused for a different request', async ({
  server,
}) => {
  const editor = await server.createEditor();
  await editor.call('createAnnouncement', {text: 'Lunch'}, 'key');

  await expect(
    editor.call('createAnnouncement', {text: 'Tea'}, 'key'),
  ).rejects.toThrow('409 idempotency_key_reused');
});
