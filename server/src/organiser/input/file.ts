import {createReadStream} from 'node:fs';
import {buffer} from 'node:stream/consumers';
import {describeError} from '../../platform/errors';
import {InputError} from '../diagnostics';
import {cleanLine} from './text';

export const MEGABYTE = 1024 * 1024;

const MAX_FILE_BYTES = 20 * MEGABYTE;

const readFailures: Record<string, string> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a directory',
  EACCES: 'permission is denied',
};

export async function readInputFile(filePath: string): Promise<Buffer> {
  // `end` is inclusive, so at most one byte beyond the limit is read.
  const stream = createReadStream(filePath, {end: MAX_FILE_BYTES});
  const bytes = await buffer(stream).catch(error => {
    const reason = readFailures[error.code] ?? describeError(error);
    throw new InputError(`Cannot read ${filePath}: ${reason}.`);
  });
  if (bytes.length > MAX_FILE_BYTES) {
    throw new InputError(
      `${filePath} is larger than the limit of ${MAX_FILE_BYTES / MEGABYTE} MB.`,
    );
  }
  if (bytes.length === 0) {
    throw new InputError(`${filePath} is empty.`);
  }
  return bytes;
}

export function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw new InputError(
      'The file is not UTF-8 text. In Excel, use Save As and choose "CSV UTF-8" or ' +
        '"Excel Workbook (.xlsx)". In a text editor, save it with the encoding UTF-8.',
    );
  }
}

export function parseJson(bytes: Buffer): unknown {
  const text = decodeText(bytes);
  try {
    return JSON.parse(text.normalize());
  } catch (error) {
    throw new InputError(
      `The file is not valid JSON: ${cleanLine(describeError(error))}`,
    );
  }
}
