import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import FastImage, {type Source} from 'react-native-fast-image';
import type {
  AuthorisedImageProps,
  ImageLoader,
  ImageSource,
} from '../context/deviceTypes';
import {isFileUri, resolvePersistedUri} from './files';

function buildSource({uri, token}: ImageSource): Source {
  if (isFileUri(uri)) {
    return {uri: resolvePersistedUri(uri)};
  }
  return token ? {uri, headers: {Authorization: `Bearer ${token}`}} : {uri};
}

function AuthorisedImage({
  source,
  resizeMode,
}: AuthorisedImageProps): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <FastImage
        source={buildSource(source)}
        // Clears a recycled list row, which would otherwise show its previous image.
        recyclingKey={source.uri}
        resizeMode={resizeMode}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export const imageLoader: ImageLoader = {
  AuthorisedImage,

  preloadImages(sources) {
    void FastImage.preload(sources.map(buildSource));
  },

  async clearCache() {
    await Promise.all([
      FastImage.clearMemoryCache(),
      FastImage.clearDiskCache(),
    ]);
  },
};
