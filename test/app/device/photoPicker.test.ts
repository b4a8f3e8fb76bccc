import ImageResizer from '@bam.tech/react-native-image-resizer';
import {limits} from '@foyer/contract';
import {FileSystem} from 'react-native-file-access';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {photoPicker} from '../../../src/device/photoPicker';

jest.mock('react-native-file-access', () =>
  require('react-native-file-access/jest/mock'),
);
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const PICKED_URI = 'file:///mock/tmp/original.heic';
const ENCODED_URI = 'file:///mock/CacheDir/encoded.jpg';
const PERSISTED_URI = 'file:///mock/DocumentDir/encoded.jpg';
const photo = {uri: PERSISTED_URI, width: 1600, height: 1200};

function listFiles() {
  return [...FileSystem.filesystem.keys()];
}

function mockEncoder(getSize) {
  ImageResizer.createResizedImage.mockImplementation(
    async (_uri, _width, _height, _format, quality) => {
      FileSystem.filesystem.set(ENCODED_URI, `quality ${quality}`);
      return {...photo, uri: ENCODED_URI, size: getSize(quality)};
    },
  );
}

beforeEach(() => {
  FileSystem.filesystem.clear();
  launchImageLibrary.mockImplementation(async () => {
    FileSystem.filesystem.set(PICKED_URI, 'original');
    return {assets: [{uri: PICKED_URI}]};
  });
  mockEncoder(() => limits.photoBytes);
});

test('re-encodes to JPEG without metadata or upscaling', async () => {
  await photoPicker.pickPhoto('library');
  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    PICKED_URI,
    1600,
    1600,
    'JPEG',
    85,
    0,
    null,
    false,
    {mode: 'contain', onlyScaleDown: true},
  );
});

test('keeps only the persisted copy', async () => {
  expect(await photoPicker.pickPhoto('library')).toEqual(photo);
  expect(listFiles()).toEqual([PERSISTED_URI]);
});

test('lowers the quality until the file is within the byte limit', async () => {
  mockEncoder(quality => (quality > 50 ? limits.photoBytes + 1 : 1000));
  await photoPicker.pickPhoto('library');
  expect(FileSystem.filesystem.get(PERSISTED_URI)).toBe('quality 50');
});

test('rejects and leaves no file when no quality is within the byte limit', async () => {
  mockEncoder(() => limits.photoBytes + 1);
  await expect(photoPicker.pickPhoto('library')).rejects.toThrow('exceeds');
  expect(listFiles()).toEqual([]);
});

test('resolves to null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValueOnce({didCancel: true});
  expect(await photoPicker.pickPhoto('library')).toBeNull();
});

test.each(['permission', 'camera_unavailable'])(
  'rejects with the error code %s',
  async errorCode => {
    launchCamera.mockResolvedValueOnce({errorCode});
    await expect(photoPicker.pickPhoto('camera')).rejects.toThrow(errorCode);
  },
);

test('appends a photo that was queued before the container moved', async () => {
  const form = {append: jest.fn()};
  await photoPicker.pickPhoto('library');
  await photoPicker.appendPhoto(form, 'file', {
    ...photo,
    uri: 'file:///previous/Documents/encoded.jpg',
  });
  expect(form.append).toHaveBeenCalledWith('file', {
    uri: PERSISTED_URI,
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

test('refuses to append a missing file', async () => {
  await expect(
    photoPicker.appendPhoto(new FormData(), 'file', photo),
  ).rejects.toThrow('does not exist');
});

test('deletes a photo once, however often it is asked', async () => {
  FileSystem.filesystem.set(PERSISTED_URI, 'photo');
  await photoPicker.deletePhoto(photo);
  await photoPicker.deletePhoto(photo);
  expect(FileSystem.unlink.mock.calls).toEqual([[PERSISTED_URI]]);
});
