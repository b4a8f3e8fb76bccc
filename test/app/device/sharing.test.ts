import {FileSystem} from 'react-native-file-access';
import Share from 'react-native-share';
import {sharing} from '../../../src/device/sharing';

jest.mock('react-native-file-access', () =>
  require('react-native-file-access/jest/mock'),
);
jest.mock('react-native-share', () => ({open: jest.fn()}));

const file = {
  fileName: 'meeting.ics',
  contentType: 'text/calendar',
  base64: 'QkVHSU4=',
};

async function dismissShareSheet({failOnCancel = true}) {
  if (failOnCancel) {
    throw new Error('User did not share');
  }
}

test('shares a cache file with the given name, type and content', async () => {
  await sharing.shareFile(file);
  expect(FileSystem.writeFile).toHaveBeenCalledWith(
    '/mock/CacheDir/meeting.ics',
    file.base64,
    'base64',
  );
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({
      url: 'file:///mock/CacheDir/meeting.ics',
      type: 'text/calendar',
    }),
  );
});

test('replaces characters that are reserved in a path or URL', async () => {
  await sharing.shareFile({...file, fileName: 'A/B #1.csv'});
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({url: 'file:///mock/CacheDir/A-B-1.csv'}),
  );
});

test('resolves when the user dismisses a file share', async () => {
  Share.open.mockImplementationOnce(dismissShareSheet);
  await expect(sharing.shareFile(file)).resolves.toBeUndefined();
});

test('resolves when the user dismisses a text share', async () => {
  Share.open.mockImplementationOnce(dismissShareSheet);
  await expect(sharing.shareText('Hello')).resolves.toBeUndefined();
});

test('opens no share sheet when the file cannot be written', async () => {
  FileSystem.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(sharing.shareFile(file)).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
});
