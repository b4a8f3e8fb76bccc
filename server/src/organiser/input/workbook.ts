import {formatCount, MINUTE_MS} from '@foyer/contract';
import {sumBy} from 'es-toolkit';
import {unzipSync} from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import {InputError} from '../diagnostics';
import {MEGABYTE} from './file';

const MAX_EXPANDED_BYTES = 200 * MEGABYTE;
const MAX_CELL_COUNT = 10_000_000;

// A time of day with no date is stored on the workbook's epoch, in 1899 or 1904.
const LATEST_EPOCH_YEAR = 1904;

// The address in the opening tag of a row ("7") or of a cell with content ("AB7").
const ADDRESS_ATTRIBUTE = /\sr=["'](?:(\d+)["']|([A-Z]+)\d+["'][^<>/]*>)/g;

export type Sheet = {name: string; rows: string[][]};

function getColumnNumber(letters: string): number {
  return [...letters].reduce(
    (number, letter) => number * 26 + (parseInt(letter, 36) - 9),
    0,
  );
}

/** Counts the empty cells too, because the reader allocates the whole rectangle. */
function countCells(xml: Uint8Array): number {
  let rowCount = 0;
  let columnCount = 1;
  const addresses = new TextDecoder().decode(xml).matchAll(ADDRESS_ATTRIBUTE);
  for (const [, rowNumber = 0, columnLetters = ''] of addresses) {
    rowCount = Math.max(rowCount, Number(rowNumber));
    columnCount = Math.max(columnCount, getColumnNumber(columnLetters));
  }
  return rowCount * columnCount;
}

function assertWithinExpansionLimits(bytes: Buffer): void {
  let expandedBytes = 0;
  const entries = unzipSync(bytes, {
    filter({name, originalSize}) {
      expandedBytes += originalSize;
      if (expandedBytes > MAX_EXPANDED_BYTES) {
        throw new InputError(
          `The workbook expands to more than ${MAX_EXPANDED_BYTES / MEGABYTE} MB. Save the sheet as "CSV UTF-8".`,
        );
      }
      return name.endsWith('.xml');
    },
  });
  if (sumBy(Object.values(entries), countCells) > MAX_CELL_COUNT) {
    throw new InputError(
      `The workbook expands to more than ${formatCount(MAX_CELL_COUNT, 'cell')}. Copy the table into a new workbook.`,
    );
  }
}

function formatCell(value: unknown): string {
  if (value instanceof Date) {
    // The reader returns the sheet's wall-clock time as UTC, with floating-point error.
    const timestamp = new Date(
      Math.round(value.getTime() / MINUTE_MS) * MINUTE_MS,
    ).toISOString();
    const clock = timestamp.slice(11, 16);
    return value.getUTCFullYear() > LATEST_EPOCH_YEAR
      ? `${timestamp.slice(0, 10)} ${clock}`
      : clock;
  }
  // A spreadsheet keeps 15 digits. The exponent marks a longer number as rounded.
  if (typeof value === 'number' && value >= 1e15) {
    return value.toExponential();
  }
  return String(value ?? '');
}

export function isZipArchive(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
}

export async function parseWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    assertWithinExpansionLimits(bytes);
    // Unlike the Node entry point, the universal one inflates no more than the sizes checked above.
    const sheets = await readXlsxFile(new Uint8Array(bytes).buffer);
    return sheets.map(({sheet, data}) => ({
      name: sheet,
      rows: data.map(row => row.map(formatCell)),
    }));
  } catch (error) {
    throw error instanceof InputError
      ? error
      : new InputError(
          'The file is damaged or is not an XLSX workbook. Save it as "Excel Workbook (.xlsx)" or "CSV UTF-8".',
        );
  }
}
