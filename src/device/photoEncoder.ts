import ImageResizer from '@bam.tech/react-native-image-resizer';
import {limits} from '@foyer/contract';
import type {LocalPhoto} from '../context/deviceTypes';
import {deleteFile, persistFile} from './files';

const JPEG_QUALITIES = [85, 70, 50, 30];
const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

/** Re-encodes every source, since even a small one can be HEIC or hold GPS metadata. */
export async function encodePhoto(sourceUri: string): Promise<LocalPhoto> {
  for (const quality of JPEG_QUALITIES) {
    const {uri, size, width, height} = await ImageResizer.createResizedImage(
      sourceUri,
      limits.photoPixels,
      limits.photoPixels,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      DEFAULT_OUTPUT_DIRECTORY,
      KEEP_METADATA,
      {mode: 'contain', onlyScaleDown: true},
    );
    if (size <= limits.photoBytes) {
      return {uri: await persistFile(uri), width, height};
    }
    await deleteFile(uri);
  }
  throw new Error(
    `The photo exceeds ${limits.photoBytes} bytes at every JPEG quality`,
  );
}
