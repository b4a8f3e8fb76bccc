import {openSocket} from '../../../src/device/socket';

const CONNECTING = 0;
const OPEN = 1;
const listeners = {onMessage: jest.fn(), onClose: jest.fn()};
let webSocket;
let socket;

beforeEach(() => {
  webSocket = {readyState: CONNECTING, send: jest.fn(), close: jest.fn()};
  global.WebSocket = Object.assign(
    jest.fn(() => webSocket),
    {OPEN},
  );
  socket = openSocket('wss://foyer.example/live', 'secret', listeners);
});

test('sends the token as a bearer header', () => {
  expect(WebSocket).toHaveBeenCalledWith('wss://foyer.example/live', null, {
    headers: {Authorization: 'Bearer secret'},
  });
});

test('forwards a received frame', () => {
  webSocket.onmessage({data: 'ping'});
  expect(listeners.onMessage).toHaveBeenCalledWith('ping');
});

test('sends a frame only while the connection is open', () => {
  socket.send('first');
  webSocket.readyState = OPEN;
  socket.send('second');
  expect(webSocket.send.mock.calls).toEqual([['second']]);
});

test('reports the close code of a refused token', () => {
  webSocket.onclose({code: 4401});
  expect(listeners.onClose).toHaveBeenCalledWith(4401);
});

test('reports a closure without a code as 1006', () => {
  webSocket.onclose({});
  expect(listeners.onClose).toHaveBeenCalledWith(1006);
});

test('closes a connection that opens after it was cancelled', () => {
  socket.close();
  webSocket.onopen();
  expect(webSocket.close).toHaveBeenCalledTimes(2);
});
