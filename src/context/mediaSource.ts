import {createContext, useContext} from 'react';
import type {ImageSource} from './deviceTypes';

export type MediaSize = 'thumbnail' | 'full';

export type MediaSourceResolver = (key: string, size: MediaSize) => ImageSource;

export const MediaSourceContext = createContext<MediaSourceResolver | null>(
  null,
);

/** Returns the function that maps a media key to its authorised URL. */
export function useMediaSourceResolver(): MediaSourceResolver {
  const resolveMediaSource = useContext(MediaSourceContext);
  if (!resolveMediaSource) {
    throw new Error(
      'useMediaSourceResolver was called outside MediaSourceContext',
    );
  }
  return resolveMediaSource;
}
