import {mapValues, maxBy, without} from 'es-toolkit';
import {InputError, type Diagnostics, type Located} from '../diagnostics';
import {quoteText} from '../report';
import {
  assertValidHeader,
  matchColumns,
  type ColumnMapping,
  type Layout,
} from './columns';
import {parseCsv} from './csv';
import {decodeText} from './file';
import {cleanLine, cleanLines, getNameKey} from './text';
import {isZipArchive, parseWorkbook, type Sheet} from './workbook';

const HEADER_SEARCH_ROW_COUNT = 30;

export type TableOptions = {column?: ColumnMapping[]; sheet?: string};

export type Table = {
  header: string[];
  rows: (Located & {values: string[]})[];
  mappings: ColumnMapping[];
};

export type Row<Field extends string> = Located & {
  cells: Record<Field, string>;
  /** False when the row has fewer cells than the header. */
  isComplete: boolean;
};

async function parseSheets(
  bytes: Buffer,
  sheetName?: string,
): Promise<Sheet[]> {
  if (!isZipArchive(bytes)) {
    return [{name: '', rows: parseCsv(decodeText(bytes))}];
  }
  const sheets = await parseWorkbook(bytes);
  if (!sheetName) {
    return sheets;
  }
  const sheet = sheets.find(
    ({name}) => getNameKey(name) === getNameKey(sheetName),
  );
  if (!sheet) {
    const names = sheets.map(({name}) => quoteText(name)).join(', ');
    throw new InputError(
      `No sheet is called ${quoteText(sheetName)}. The sheets are ${names}.`,
    );
  }
  return [sheet];
}

function countValues(values: string[]): number {
  return values.filter(value => value.trim()).length;
}

/** Finds the table in a CSV or XLSX file. Its header is the row that matches most of `layout`. */
export async function findTable<Field extends string>(
  bytes: Buffer,
  layout: Layout<Field>,
  {column: mappings = [], sheet: sheetName}: TableOptions,
  diagnostics: Diagnostics,
): Promise<Table> {
  const sheets = await parseSheets(bytes, sheetName);
  const candidates = sheets.flatMap(sheet =>
    sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((header, headerIndex) => ({
      sheet,
      header,
      headerIndex,
      matchCount: matchColumns(header, layout, mappings).size,
    })),
  );
  // When no header is recognised, the widest row is the one to quote in the error.
  const best = candidates.some(({matchCount}) => matchCount > 0)
    ? maxBy(candidates, ({matchCount}) => matchCount)
    : maxBy(candidates, ({header}) => countValues(header));
  if (!best) {
    throw new InputError('The file has no rows.');
  }
  assertValidHeader(best.header, layout, mappings);

  for (const {name, rows} of without(sheets, best.sheet)) {
    if (rows.length > 0) {
      diagnostics.addNote(
        {location: quoteText(name)},
        'Sheets not read; choose one with --sheet',
      );
    }
  }
  const rows = best.sheet.rows
    .map((values, index) => ({location: `row ${index + 1}`, values}))
    .slice(best.headerIndex + 1)
    .filter(({values}) => values.some(value => value.trim()));
  if (rows.length === 0) {
    throw new InputError('The file has no rows below its header.');
  }
  return {header: best.header, rows, mappings};
}

/** A field with no column reads as ''. */
export function readRows<Field extends string>(
  {header, rows, mappings}: Table,
  layout: Layout<Field>,
  diagnostics: Diagnostics,
): Row<Field>[] {
  const columns = matchColumns(header, layout, mappings);
  const emptyCells = mapValues(layout.headers, () => '');
  return diagnostics.parseRecords(rows, ({location, values}) => {
    if (values.length > header.length) {
      throw new InputError(
        `It has ${values.length} cells, but the header has ${header.length}. Put quotation marks around text that contains the separator.`,
      );
    }
    const cells = {...emptyCells};
    for (const [field, indexes] of columns) {
      const text = indexes.map(index => values[index]).join('\n');
      cells[field] = layout.multilineFields.includes(field)
        ? cleanLines(text)
        : cleanLine(text);
    }
    return {location, cells, isComplete: values.length === header.length};
  });
}

/** Reports the columns that `layout` does not read, so that a misnamed one is noticed. */
export function noteUnreadColumns<Field extends string>(
  {header, mappings}: Table,
  layout: Layout<Field>,
  diagnostics: Diagnostics,
): void {
  const readIndexes = [
    ...matchColumns(header, layout, mappings).values(),
  ].flat();
  header.map(cleanLine).forEach((name, index) => {
    if (name && !readIndexes.includes(index)) {
      diagnostics.addNote(
        {location: quoteText(name)},
        'Columns not read; map one with --column',
      );
    }
  });
}
