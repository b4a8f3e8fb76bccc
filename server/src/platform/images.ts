import {limits} from '@foyer/contract';
import sharp from 'sharp';
import {ApiError} from './errors';

const MAX_INPUT_PIXELS = 25_000_000;

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

// libvips would otherwise keep decoded photos in memory.
sharp.cache(false);

export type EncodedImage = {
  contentType: string;
  image: Buffer;
  thumbnail: Buffer;
};

async function assertAcceptedImage(input: Buffer): Promise<void> {
  const {format, width, height} = await sharp(input, {
    limitInputPixels: false,
  }).metadata();
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new ApiError('invalid_image');
  }
  if (width * height > MAX_INPUT_PIXELS) {
    throw new ApiError(
      'too_large',
      `That image is ${width} × ${height} pixels. The limit is 25 megapixels.`,
    );
  }
}

/** Scales down and re-encodes `input`, which discards all metadata, GPS data included. */
export async function encodeImage(
  input: Buffer,
  format: 'jpeg' | 'png',
): Promise<EncodedImage> {
  function resizeTo(pixels: number): Promise<Buffer> {
    return sharp(input)
      .autoOrient()
      .resize(pixels, pixels, {fit: 'inside', withoutEnlargement: true})
      .flatten({background: 'white'})
      .toFormat(format)
      .toBuffer();
  }

  try {
    await assertAcceptedImage(input);
    const [image, thumbnail] = await Promise.all([
      resizeTo(limits.photoPixels),
      resizeTo(limits.thumbnailPixels),
    ]);
    return {contentType: `image/${format}`, image, thumbnail};
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('invalid_image');
  }
}
