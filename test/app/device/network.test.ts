import {waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {network} from '../../../src/device/network';

// Only the native module is replaced, so the library's reachability check is under test.
jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => ({type: 'wifi', isConnected: true}),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const fetchSpy = jest.spyOn(global, 'fetch').mockResolvedValue({status: 204});
const listener = jest.fn();
let unsubscribe;

function emitState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

beforeEach(async () => {
  unsubscribe = network.subscribe(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());
});

afterEach(() => unsubscribe());

test('sends no reachability request', () => {
  emitState({type: 'wifi', isConnected: true});
  expect(fetchSpy).not.toHaveBeenCalled();
});

test.each([
  [{type: 'none', isConnected: false}, false],
  [{type: 'unknown', isConnected: null}, true],
  [{type: 'wifi', isConnected: true, isInternetReachable: false}, true],
])('reports %j as %s', (state, expected) => {
  emitState(state);
  expect(listener).toHaveBeenLastCalledWith(expected);
});

test('reports nothing after unsubscribing', () => {
  unsubscribe();
  listener.mockClear();
  emitState({type: 'none', isConnected: false});
  expect(listener).not.toHaveBeenCalled();
});
