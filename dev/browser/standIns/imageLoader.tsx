import {noop} from 'es-toolkit';
import {type ReactElement, useEffect, useState} from 'react';
import type {
  AuthorisedImageProps,
  ImageLoader,
  ImageSource,
} from '../../../src/context/deviceTypes';
import type {SimulatedPhone} from '../simulatedPhone';
import {canReachServer} from './network';

const CACHE_NAME = 'images';

const objectUrls = new Map<string, Promise<string>>();

/** Fetches the image, because an img element cannot send a bearer header. */
async function fetchImage(
  {uri, token}: ImageSource,
  isOnline: boolean,
): Promise<string> {
  const cache = await caches.open(CACHE_NAME);
  const request = new Request(uri, {
    headers: {authorization: `Bearer ${token}`},
  });
  if (isOnline && !(await cache.match(request))) {
    await cache.add(request);
  }
  return URL.createObjectURL(
    await ((await cache.match(request)) as Response).blob(),
  );
}

export function createBrowserImageLoader(phone: SimulatedPhone): ImageLoader {
  function loadImage(source: ImageSource): Promise<string> {
    if (!source.token) {
      return Promise.resolve(source.uri);
    }
    const objectUrl =
      objectUrls.get(source.uri) ?? fetchImage(source, canReachServer(phone));
    objectUrls.set(source.uri, objectUrl);
    objectUrl.catch(() => objectUrls.delete(source.uri));
    return objectUrl;
  }

  function AuthorisedImage({
    source: {uri, token},
    resizeMode,
  }: AuthorisedImageProps): ReactElement | null {
    const [src, setSrc] = useState<string>();
    useEffect(() => {
      loadImage({uri, token}).then(setSrc, noop);
    }, [uri, token]);
    return src ? (
      <img
        alt=""
        src={src}
        width="100%"
        height="100%"
        style={{objectFit: resizeMode}}
      />
    ) : null;
  }

  return {
    AuthorisedImage,
    preloadImages: sources => sources.forEach(loadImage),
    async clearCache() {
      objectUrls.clear();
      await caches.delete(CACHE_NAME);
    },
  };
}
