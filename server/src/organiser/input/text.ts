import {normaliseSearchText} from '@foyer/contract';

// Soft hyphens, zero-width spaces and direction marks arrive with pasted text.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060]/g;

/** Composes accents, and reduces each run of white space or control characters to one space. */
export function cleanLine(text: string): string {
  return text
    .normalize()
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function cleanLines(text: string): string {
  return text.split('\n').map(cleanLine).join('\n').trim();
}

/** Two spellings of a name or title have the same key if they differ only in case, accents, spacing or a final full stop. */
export function getNameKey(name: string): string {
  return normaliseSearchText(cleanLine(name).normalize('NFKC')).replace(
    /\.$/,
    '',
  );
}

/** Reduces a header or status to letters and digits: "Barcode #" equals "barcode_number". */
export function getKeywordKey(keyword: string): string {
  return getNameKey(keyword)
    .replaceAll('#', 'number')
    .replace(/[^\p{L}\p{N}]/gu, '');
}
