import {HEARTBEAT_INTERVAL_MS} from '@foyer/contract';
import {noop, range} from 'es-toolkit';
import fc from 'fast-check';
import {startLiveConnection} from '../../../src/sync/liveConnection';

function startConnection() {
  const sockets = [];
  const onEvent = jest.fn();
  function openSocket(listeners) {
    sockets.push({...listeners, send: jest.fn(), close: jest.fn()});
    return sockets.at(-1);
  }
  startLiveConnection({openSocket, onEvent, onUnauthorised: noop});
  return {sockets, onEvent};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a ping is answered', () => {
  const {sockets} = startConnection();

  sockets[0].onMessage('{"type":"ping"}');

  expect(sockets[0].send).toHaveBeenCalledWith('{"type":"pong"}');
});

test('a socket that misses two heartbeats is replaced', () => {
  const {sockets} = startConnection();
  sockets[0].onMessage('{"type":"ready"}');

  jest.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS + 10_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('phones that lose their sockets together reconnect over several seconds', () => {
  const connections = range(400).map(startConnection);
  const countReconnected = () =>
    connections.filter(({sockets}) => sockets.length > 1).length;
  connections.forEach(({sockets}) => sockets[0].onClose(1006));

  jest.advanceTimersByTime(2250);

  expect(countReconnected()).toBeGreaterThan(100);
  expect(countReconnected()).toBeLessThan(300);
});

test('malformed frames and unknown events are ignored', () => {
  const {sockets, onEvent} = startConnection();

  for (const frame of [
    '{"type":"later.event"}',
    '{"type":"poll.opened"}',
    ...fc.sample(fc.oneof(fc.json(), fc.string()), {seed: 1, numRuns: 200}),
  ]) {
    sockets[0].onMessage(frame);
  }

  expect(onEvent).not.toHaveBeenCalled();
});
