import ScreenBrightness from 'react-native-screen-brightness';
import {createBrightness} from '../../../src/device/brightness';
import {describeOn} from '../support/platforms';

jest.mock('react-native-screen-brightness', () => ({
  getBrightness: jest.fn(),
  setBrightness: jest.fn(),
  setAppBrightness: jest.fn(),
}));

const USER_LEVEL = 0.4;
let brightness;
let systemLevel;

beforeEach(() => {
  brightness = createBrightness();
  systemLevel = USER_LEVEL;
  ScreenBrightness.getBrightness.mockImplementation(async () => systemLevel);
  ScreenBrightness.setBrightness.mockImplementation(async level => {
    systemLevel = level;
  });
});

describeOn('ios', () => {
  test('sets the maximum level', async () => {
    await brightness.maximiseBrightness();
    expect(systemLevel).toBe(1);
  });

  test("restores the user's level after overlapping calls", async () => {
    await Promise.all([
      brightness.maximiseBrightness(),
      brightness.restoreBrightness(),
      brightness.maximiseBrightness(),
      brightness.maximiseBrightness(),
      brightness.restoreBrightness(),
    ]);
    expect(systemLevel).toBe(USER_LEVEL);
  });

  test('restores nothing before the level was maximised', async () => {
    await brightness.restoreBrightness();
    expect(ScreenBrightness.setBrightness).not.toHaveBeenCalled();
  });

  test('accepts a call after a failed one', async () => {
    ScreenBrightness.getBrightness.mockRejectedValueOnce(
      new Error('No screen'),
    );
    await expect(brightness.maximiseBrightness()).rejects.toThrow('No screen');
    await brightness.maximiseBrightness();
    expect(systemLevel).toBe(1);
  });
});

describeOn('android', () => {
  test('sets and removes a window override, never the system level', async () => {
    await brightness.maximiseBrightness();
    await brightness.restoreBrightness();
    expect(ScreenBrightness.setAppBrightness.mock.calls).toEqual([[1], [-1]]);
    expect(ScreenBrightness.setBrightness).not.toHaveBeenCalled();
  });

  test('rejects when the app has no window', async () => {
    ScreenBrightness.setAppBrightness.mockRejectedValueOnce(
      new Error('No window'),
    );
    await expect(brightness.maximiseBrightness()).rejects.toThrow('No window');
  });
});
