import Geolocation from '@react-native-community/geolocation';
import {location} from '../../../src/device/location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

const WATCH_ID = 1000;
const coords = {latitude: 51.5, longitude: -0.1, accuracy: 20, altitude: 11};
const listener = jest.fn();
let watch;
let unsubscribe;

beforeEach(() => {
  Geolocation.watchPosition.mockImplementation(
    (emitFix, emitError, options) => {
      watch = {emitFix, emitError, options};
      return WATCH_ID;
    },
  );
  unsubscribe = location.watchPosition(listener);
});

test('reports a fix with its accuracy and timestamp', () => {
  watch.emitFix({coords, timestamp: 1234});
  expect(listener).toHaveBeenCalledWith({
    latitude: 51.5,
    longitude: -0.1,
    accuracyMetres: 20,
    timestamp: 1234,
  });
});

test('sets no distance filter, so a stationary device reports fixes', () => {
  expect(watch.options.distanceFilter).toBe(0);
});

test('never prompts for the permission', () => {
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({skipPermissionRequests: true}),
  );
});

test('ignores a fix with a negative accuracy', () => {
  watch.emitFix({coords: {...coords, accuracy: -1}, timestamp: 1234});
  expect(listener).not.toHaveBeenCalled();
});

test.each([
  {code: 1, message: 'Permission denied'},
  {code: 2, message: 'Position unavailable'},
])('keeps watching after the error "$message"', error => {
  watch.emitError(error);
  watch.emitFix({coords, timestamp: 1234});
  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('clears the watch on unsubscribe', () => {
  unsubscribe();
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(WATCH_ID);
});
