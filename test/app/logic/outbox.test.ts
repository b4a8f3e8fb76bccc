import {
  errorCatalogue,
  HOUR_MS,
  IDEMPOTENCY_HEADER,
  SERVER_TIME_HEADER,
} from '@foyer/contract';
import axios from 'axios';
import {delay, groupBy, noop, pick} from 'es-toolkit';
import fc from 'fast-check';
import {createStore} from '../../../src/store/createStore';
import {enqueueWrite} from '../../../src/store/outboxSlice';
import {startOutboxSender} from '../../../src/sync/outboxSender';
import {createStandInServices} from '../support/standInServices';

const [userId, ...recipientIds] = [1, 2, 3].map(
  digit => `00000000-0000-0000-0000-00000000000${digit}`,
);

/** Answers POST /messages once per idempotency key. `selectFault` chooses what goes wrong with each request. */
function installMessageServer(selectFault) {
  const messagesByKey = new Map();
  axios.defaults.adapter = async config => {
    const request = JSON.parse(config.data);
    const fault = selectFault(request);
    const headers = {[SERVER_TIME_HEADER]: Date.now()};
    await delay(100);
    if (fault === 'lostRequest') {
      throw new Error('Network Error');
    }
    if (fault === 'portal') {
      return {status: 401, headers: {}, data: '<h1>Wi-Fi</h1>'};
    }
    if (fault in errorCatalogue) {
      return {
        status: errorCatalogue[fault].status,
        headers,
        data: {error: fault, message: 'Reason'},
      };
    }
    const key = config.headers[IDEMPOTENCY_HEADER];
    const message = {
      ...request,
      id: userId,
      sequence: messagesByKey.size,
      senderId: userId,
      photoKey: null,
      createdAt: '2027-06-10T09:00:00Z',
    };
    messagesByKey.set(key, messagesByKey.get(key) ?? message);
    if (fault === 'lostReply') {
      throw new Error('Network Error');
    }
    return {status: 200, headers, data: messagesByKey.get(key)};
  };
  return () =>
    [...messagesByKey.values()].map(message =>
      pick(message, ['recipientId', 'text']),
    );
}

/** After `killApp`, the app's pending callbacks can no longer write to `storage`. */
async function launchApp(storage = createStandInServices('').storage) {
  const services = {...createStandInServices(''), storage: {...storage}};
  await services.tokenStore.writeToken('token');
  const store = createStore(services);
  await jest.advanceTimersByTimeAsync(10);
  const stopSender = startOutboxSender(store);
  return {
    storage,
    listItems: () => store.getState().outbox.items,
    sendMessage: request =>
      store.dispatch(
        enqueueWrite({
          name: 'sendMessage',
          request,
          orderingKey: request.recipientId,
        }),
      ),
    killApp() {
      stopSender();
      services.storage.setItem = async () => {};
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('random failures, lost replies and restarts lose, double and reorder nothing', () => {
  const faultsArbitrary = fc.array(
    fc.constantFrom(
      'none',
      'lostRequest',
      'lostReply',
      'portal',
      'unavailable',
      'rate_limited',
    ),
    {maxLength: 30, size: 'max'},
  );
  const stepsArbitrary = fc.array(
    fc.tuple(
      fc.constantFrom('restart', ...recipientIds),
      fc.integer({min: 10, max: 400}),
    ),
    {maxLength: 20, size: 'max'},
  );

  const property = fc.asyncProperty(
    faultsArbitrary,
    stepsArbitrary,
    async (faults, steps) => {
      const remainingFaults = [...faults];
      const listReceived = installMessageServer(() => remainingFaults.shift());
      const sentMessages = [];
      let app = await launchApp();

      for (const [action, pauseMs] of steps) {
        if (action === 'restart') {
          app.killApp();
          app = await launchApp(app.storage);
        } else {
          sentMessages.push({
            recipientId: action,
            text: `Message ${sentMessages.length}`,
          });
          app.sendMessage(sentMessages.at(-1));
        }
        await jest.advanceTimersByTimeAsync(pauseMs);
      }
      await jest.advanceTimersByTimeAsync(HOUR_MS);

      expect(groupBy(listReceived(), message => message.recipientId)).toEqual(
        groupBy(sentMessages, message => message.recipientId),
      );
      expect(app.listItems()).toEqual([]);
      app.killApp();
    },
  );
  return fc.assert(property, {seed: 1, numRuns: 60});
}, 60_000);

test('a stuck item does not hold up another conversation', async () => {
  const listReceived = installMessageServer(({text}) =>
    text === 'Stuck' ? 'internal' : 'none',
  );
  const app = await launchApp();

  app.sendMessage({recipientId: recipientIds[0], text: 'Stuck'});
  app.sendMessage({recipientId: recipientIds[1], text: 'Other'});
  await jest.advanceTimersByTimeAsync(1000);

  expect(listReceived()).toMatchObject([{text: 'Other'}]);
});

test('a refused item keeps its reason and lets the next one through', async () => {
  const listReceived = installMessageServer(({text}) =>
    text === 'Refused' ? 'not_found' : 'none',
  );
  const app = await launchApp();

  app.sendMessage({recipientId: recipientIds[0], text: 'Refused'});
  app.sendMessage({recipientId: recipientIds[0], text: 'Next'});
  await jest.advanceTimersByTimeAsync(1000);

  expect(app.listItems()).toMatchObject([{refusal: {message: 'Reason'}}]);
  expect(listReceived()).toMatchObject([{text: 'Next'}]);
});

test('an item stays queued when the server signs the user out', async () => {
  installMessageServer(() => 'revoked');
  const app = await launchApp();

  app.sendMessage({recipientId: recipientIds[0], text: 'Kept'});
  await jest.advanceTimersByTimeAsync(200);

  expect(app.listItems().map(item => item.refusal)).toEqual([undefined]);
});

test('an outbox stored in format 1 is sent even when the cache is damaged', async () => {
  const listReceived = installMessageServer(() => 'none');
  const {storage} = createStandInServices('');
  const items = `[{"id":"a","name":"sendMessage","request":{"recipientId":"${recipientIds[0]}","text":"Stored"}}]`;
  await storage.setItem(
    'persist:outbox',
    JSON.stringify({items, _persist: '{"version":1,"rehydrated":true}'}),
  );
  await storage.setItem('persist:cache', '{"queries":"{truncated');
  jest.spyOn(console, 'log').mockImplementationOnce(noop);

  await launchApp(storage);
  await jest.advanceTimersByTimeAsync(1000);

  expect(listReceived()).toMatchObject([{text: 'Stored'}]);
});
