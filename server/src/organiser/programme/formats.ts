import {isPlainObject} from 'es-toolkit';
import {InputError, type Diagnostics} from '../diagnostics';
import {parseJson, readInputFile} from '../input/file';
import type {TableOptions} from '../input/table';
import type {ProgrammeEntry} from './entry';
import {parseFrabSchedule} from './frabFormat';
import {parseSessionizeAll, parseSessionizeGrid} from './sessionizeFormat';
import {parseSheetProgramme} from './sheetFormat';

/** The content counts too, because a file saved from an API's URL has no extension. */
function isJsonFile(filePath: string, bytes: Buffer): boolean {
  return (
    /\.json$/i.test(filePath) ||
    /^[\s[]*\{/.test(bytes.toString('utf8', 0, 100))
  );
}

function parseJsonProgramme(document: unknown): ProgrammeEntry[] {
  if (Array.isArray(document)) {
    return parseSessionizeGrid(document);
  }
  if (isPlainObject(document) && 'sessions' in document) {
    return parseSessionizeAll(document);
  }
  if (isPlainObject(document) && 'schedule' in document) {
    return parseFrabSchedule(document);
  }
  throw new InputError(
    'The JSON is not a Sessionize export (All or GridSmart) or a pretalx or frab schedule.',
  );
}

export async function readProgrammeFile(
  filePath: string,
  options: TableOptions,
  diagnostics: Diagnostics,
): Promise<ProgrammeEntry[]> {
  const bytes = await readInputFile(filePath);
  return isJsonFile(filePath, bytes)
    ? parseJsonProgramme(parseJson(bytes))
    : parseSheetProgramme(bytes, options, diagnostics);
}
