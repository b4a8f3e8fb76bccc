import {maxBy} from 'es-toolkit';
import Papa from 'papaparse';
import {InputError} from '../diagnostics';

// A tie goes to the first, which is the least likely to be part of the text.
const DELIMITERS = ['\t', ';', ','] as const;
const SAMPLE_LENGTH = 50_000;

// The size of an Excel sheet.
const MAX_ROW_COUNT = 1_048_576;
const MAX_COLUMN_COUNT = 16_384;

// A table copied from a chat or a Markdown page keeps the lines that fenced it.
const CODE_FENCE = /^```\w*$/gm;

/** Returns the delimiter found on most lines. Papa Parse's guess fails on a narrow table under a title. */
function detectDelimiter(text: string): string {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .replace(/"[^"]*("|$)/g, '')
    .split('\n');
  return maxBy(
    DELIMITERS,
    delimiter => lines.filter(line => line.includes(delimiter)).length,
  );
}

/** Papa Parse takes a quote as literal text unless it directly follows the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  const quotedField = new RegExp(`(^|${delimiter}) *((?:"[^"]*")+)`, 'gm');
  return text.replace(quotedField, '$1$2');
}

/** Keeps empty rows, so that an index gives the row number that a spreadsheet shows. */
export function parseCsv(fileText: string): string[][] {
  const text = fileText.replace(/\r\n?/g, '\n').replace(CODE_FENCE, '');
  const delimiter = detectDelimiter(text);
  const {data, errors} = Papa.parse<string[]>(
    removeSpacesBeforeQuotes(text, delimiter),
    {delimiter, newline: '\n', preview: MAX_ROW_COUNT + 1},
  );
  const [error] = errors;
  if (error) {
    throw new InputError(
      `A quotation mark in row ${(error.row ?? 0) + 1} is misplaced or never closed.`,
    );
  }
  if (
    data.length > MAX_ROW_COUNT ||
    data.some(row => row.length > MAX_COLUMN_COUNT)
  ) {
    throw new InputError(
      'The file has more rows or columns than a spreadsheet can hold.',
    );
  }
  return data;
}
