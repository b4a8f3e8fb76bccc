import {render, screen} from '@testing-library/react-native';
import {NativeModules} from 'react-native';
import {imageLoader} from '../../../src/device/imageLoader';

jest.mock('react-native-file-access', () =>
  require('react-native-file-access/jest/mock'),
);

const {AuthorisedImage} = imageLoader;
const source = {uri: 'https://foyer.example/media/key', token: 'secret'};
const nativeSource = {
  uri: source.uri,
  headers: {Authorization: 'Bearer secret'},
};
const nativeModule = {
  preload: jest.fn(),
  clearMemoryCache: jest.fn(),
  clearDiskCache: jest.fn(),
};
NativeModules.FastImageView = nativeModule;

function getNativeImage() {
  return screen.UNSAFE_getByType('FastImageView');
}

test('requests the image with a bearer header', () => {
  render(<AuthorisedImage source={source} resizeMode="cover" />);
  expect(getNativeImage().props.source).toEqual(nativeSource);
});

test('loads a local photo from the current container', () => {
  render(
    <AuthorisedImage
      source={{uri: 'file:///previous/photo.jpg'}}
      resizeMode="cover"
    />,
  );
  expect(getNativeImage().props.source).toEqual({
    uri: 'file:///mock/DocumentDir/photo.jpg',
  });
});

test('preloads with a bearer header', () => {
  imageLoader.preloadImages([source]);
  expect(nativeModule.preload).toHaveBeenCalledWith([nativeSource]);
});

test('clears the disk cache even when clearing the memory cache fails', async () => {
  nativeModule.clearMemoryCache.mockRejectedValueOnce(new Error('No activity'));
  await expect(imageLoader.clearCache()).rejects.toThrow('No activity');
  expect(nativeModule.clearDiskCache).toHaveBeenCalledTimes(1);
});
