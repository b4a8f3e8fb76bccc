import Papa from 'papaparse';
import {InputError} from '../diagnostics';

// A table copied from a chat or a Markdown page keeps the lines that fenced it.
const CODE_FENCE = /^```\w*$/gm;

function detectDelimiter(text: string): string {
  return Papa.parse(text, {
    preview: 1,
    skipEmptyLines: 'greedy',
    delimitersToGuess: [',', ';', '\t'],
  }).meta.delimiter;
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
    {delimiter, newline: '\n'},
  );
  const [error] = errors;
  if (error) {
    throw new InputError(
      `A quotation mark in row ${(error.row ?? 0) + 1} is misplaced or never closed.`,
    );
  }
  return data;
}
