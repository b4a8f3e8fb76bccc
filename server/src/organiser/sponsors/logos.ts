import {hash} from 'node:crypto';
import path from 'node:path';
import {limits} from '@foyer/contract';
import sharp from 'sharp';
import {ApiError} from '../../platform/errors';
import {encodeImage, type EncodedImage} from '../../platform/images';
import {InputError} from '../diagnostics';
import {readInputFile} from '../input/file';
import {quoteText} from '../report';

export type Logo = {fileHash: string; image: EncodedImage};

/** An SVG read from a buffer has no base URI, so it cannot load another file. */
async function rasteriseIfSvg(bytes: Buffer): Promise<Buffer> {
  const {format} = await sharp(bytes).metadata();
  return format === 'svg'
    ? sharp(bytes)
        .resize(limits.photoPixels, limits.photoPixels, {fit: 'inside'})
        .png()
        .toBuffer()
    : bytes;
}

export async function loadLogo(
  logoPath: string,
  baseDirectory: string,
): Promise<Logo> {
  if (/^[a-z]+:\/\//i.test(logoPath)) {
    throw new InputError(
      `The logo ${quoteText(logoPath)} is a link. Save the image beside the sheet and give its file name.`,
    );
  }
  const bytes = await readInputFile(
    path.resolve(baseDirectory, logoPath.replaceAll('\\', '/')),
  );
  try {
    const image = await encodeImage(await rasteriseIfSvg(bytes), 'png');
    return {fileHash: hash('sha256', bytes), image};
  } catch (error) {
    const reason =
      error instanceof ApiError && error.code === 'too_large'
        ? error.message
        : 'It is not a PNG, JPEG, WebP or SVG image.';
    throw new InputError(
      `Cannot use the logo ${quoteText(logoPath)}. ${reason}`,
    );
  }
}
