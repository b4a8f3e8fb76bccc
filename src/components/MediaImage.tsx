import type {ReactElement} from 'react';
import type {AuthorisedImageProps} from '../context/deviceTypes';
import {type MediaSize, useMediaSourceResolver} from '../context/mediaSource';
import {useServices} from '../context/services';

type Props = Omit<AuthorisedImageProps, 'source'> & {
  mediaKey: string;
  size?: MediaSize;
};

/** Fills its parent with an image from the server. */
export function MediaImage({
  mediaKey,
  size = 'thumbnail',
  ...imageProps
}: Props): ReactElement {
  const {AuthorisedImage} = useServices().imageLoader;
  const resolveMediaSource = useMediaSourceResolver();
  return (
    <AuthorisedImage
      key={mediaKey}
      source={resolveMediaSource(mediaKey, size)}
      {...imageProps}
    />
  );
}
