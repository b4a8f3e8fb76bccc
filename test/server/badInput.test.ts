import {buildHttpRequest, limits} from '@foyer/contract';
import {range} from 'es-toolkit';
import fc from 'fast-check';
import {templateModel} from '../../dev/server/templateModel';
import {prepareEndpointCalls} from '../support/endpointCalls';
import {openTestPoll} from '../support/scenarios';
import {expect, test} from '../support/serverTest';
import {TestClient} from '../support/testClient';
import {getEventTime} from '../support/testEvent';

const feedSecret = 'f'.repeat(32);

test.use({
  services: {feedSecret, openers: {model: templateModel, concurrency: 1}},
});

const oddValueArbitrary = fc.oneof(
  fc.jsonValue({maxDepth: 2}),
  fc.string({unit: 'binary'}),
  fc.uuid(),
  fc.constantFrom(
    undefined,
    null,
    '',
    'a\0b',
    '\uD800',
    '%',
    '\\',
    "'; DROP TABLE users; --",
    'x'.repeat(5000),
    '😀'.repeat(100),
    '\u0001'.repeat(280),
    -1,
    2 ** 31,
    1e308,
    '0000-01-01T00:00:00Z',
    '2999-12-31T23:59:59+23:59',
    ['a\0'],
    [{}],
  ),
);

async function prepareClients(server) {
  const {owner, editor, sponsor, calls} = await prepareEndpointCalls(server);
  const clients = {
    editor,
    sponsor,
    feed: new TestClient(server.url, feedSecret),
  };
  return calls
    .filter(call => call.endpoint.request)
    .map(call => ({...call, client: clients[call.endpoint.access] ?? owner}));
}

test('no value of any field of any route causes a server error', async ({
  server,
}) => {
  for (const [index, {name, endpoint, request, client}] of (
    await prepareClients(server)
  ).entries()) {
    const fieldNames = Object.keys(endpoint.request.shape);
    const property = fc.asyncProperty(
      fc.constantFrom(...fieldNames),
      oddValueArbitrary,
      async (fieldName, value) => {
        // A URL cannot encode an unpaired surrogate.
        fc.pre(
          value !== '\uD800' ||
            (endpoint.method !== 'GET' &&
              !endpoint.path.includes(`:${fieldName}`)),
        );
        const {status} = await client.sendRequest(name, {
          ...request,
          [fieldName]: value,
        });
        expect(status, name).toBeLessThan(500);
      },
    );
    await fc.assert(property, {
      seed: index,
      numRuns: 6 * fieldNames.length,
      endOnFailure: true,
    });
  }
});

const malformedBodies = {
  'broken JSON': ['{"text":', 400],
  'a bare string': ['"text"', 400],
  'a deeply nested array': ['['.repeat(50_000) + ']'.repeat(50_000), 400],
  'a body over the size limit': [
    JSON.stringify({text: 'x'.repeat(limits.requestBodyBytes)}),
    413,
  ],
};

for (const [description, [body, expectedStatus]] of Object.entries(
  malformedBodies,
)) {
  test(`every write refuses ${description} with a message`, async ({
    server,
  }) => {
    for (const {name, endpoint, request, client} of (
      await prepareClients(server)
    ).filter(call => call.endpoint.method !== 'GET')) {
      const {method, url} = buildHttpRequest(endpoint, request);

      const response = await fetch(server.url + url, {
        method,
        body,
        headers: {
          authorization: `Bearer ${client.token}`,
          'content-type': 'application/json',
        },
      });

      expect(response.status, name).toBe(expectedStatus);
      expect(await response.json()).toEqual({
        error: expect.any(String),
        message: expect.any(String),
      });
    }
  });
}

test('a validation error names the field', async ({server}) => {
  const user = await server.createUser();

  await expect(user.call('updateMe', {bio: 'x'.repeat(501)})).rejects.toThrow(
    'bio: Use at most 500 characters.',
  );
});

test('a poll of the largest allowed size opens', async ({server}) => {
  const editor = await server.createEditor();
  const options = range(limits.optionCount).map(() =>
    '\u0001'.repeat(limits.optionLength),
  );
  const {id} = await editor.call('createPoll', {
    question: '\u0001'.repeat(limits.questionLength),
    options,
  });

  await expect(editor.call('openPoll', {id})).resolves.toMatchObject({
    status: 'open',
  });
});

test('arbitrary socket frames do not disturb other clients', async ({
  server,
}) => {
  const editor = await server.createEditor();
  const bystander = await (await server.createUser()).openSocket();
  const framesArbitrary = fc.array(
    fc.oneof(
      fc.json(),
      fc.string({unit: 'binary'}),
      fc.uint8Array({maxLength: 3000, size: 'max'}),
    ),
    {maxLength: 30, size: 'max'},
  );

  for (const frames of fc.sample(framesArbitrary, {seed: 1, numRuns: 20})) {
    const {socket} = await editor.openSocket();
    frames.forEach((frame, index) =>
      socket.send(frame, {binary: index % 2 === 0}),
    );
  }
  await openTestPoll(editor);

  expect(await bystander.waitForEvent('poll.opened')).toMatchObject({
    poll: {status: 'open'},
  });
});

test('a time with an offset that PostgreSQL rejects is converted to UTC', async ({
  server,
}) => {
  const sponsor = await server.createSponsor();

  expect(
    await sponsor.call('createSlot', {startsAt: '2027-06-11T02:00:00+16:00'}),
  ).toMatchObject({startsAt: getEventTime('11:00')});
});
