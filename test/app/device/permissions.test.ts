import {checkMultiple, requestMultiple} from 'react-native-permissions';
import {createPermissions} from '../../../src/device/permissions';
import {describeOn} from '../support/platforms';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

let permissions;

beforeEach(() => {
  permissions = createPermissions();
});

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('maps the system status %s to %s', async (systemStatus, expected) => {
  requestMultiple.mockResolvedValueOnce({camera: systemStatus});
  expect(await permissions.requestPermission('camera')).toBe(expected);
});

test('reads a status without prompting', async () => {
  expect(await permissions.getStatus('camera')).toBe('granted');
  expect(requestMultiple).not.toHaveBeenCalled();
});

test('rejects when the system request fails', async () => {
  requestMultiple.mockRejectedValueOnce(new Error('No activity'));
  await expect(permissions.requestPermission('camera')).rejects.toThrow(
    'No activity',
  );
});

describeOn('ios', () => {
  test('requests write-only calendar access', async () => {
    await permissions.requestPermission('calendar');
    expect(requestMultiple).toHaveBeenCalledWith([
      'ios.permission.CALENDARS_WRITE_ONLY',
    ]);
  });
});

describeOn('android', () => {
  test('requests fine and coarse location together', async () => {
    await permissions.requestPermission('location');
    expect(requestMultiple).toHaveBeenCalledWith([
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ]);
  });

  test('does not count approximate location as granted', async () => {
    requestMultiple.mockResolvedValueOnce({fine: 'denied', coarse: 'granted'});
    expect(await permissions.requestPermission('location')).toBe('requestable');
  });

  test.each([
    ['denied', 'blocked'],
    ['granted', 'granted'],
  ])(
    'after a blocked request, reads %s as %s',
    async (systemStatus, expected) => {
      requestMultiple.mockResolvedValueOnce({camera: 'blocked'});
      await permissions.requestPermission('camera');
      checkMultiple.mockResolvedValueOnce({camera: systemStatus});
      expect(await permissions.getStatus('camera')).toBe(expected);
    },
  );
});
