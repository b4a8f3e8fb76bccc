import {emailSchema} from '@foyer/contract';
import {InvalidArgumentError, Option} from 'commander';
import type {ColumnMapping} from './input/columns';

export function parseEmailArgument(value: string): string {
  const result = emailSchema.safeParse(value);
  if (!result.success) {
    throw new InvalidArgumentError('Enter a valid e-mail address.');
  }
  return result.data;
}

function appendColumnMapping(
  value: string,
  mappings: ColumnMapping[] = [],
): ColumnMapping[] {
  const [field, ...headerParts] = value.split('=');
  if (!field || headerParts.length === 0) {
    throw new InvalidArgumentError('Write it as "field=Header".');
  }
  return [...mappings, {field: field.trim(), header: headerParts.join('=')}];
}

export function createColumnOption(): Option {
  return new Option(
    '--column <field=header>',
    'read a field from the column with this header (repeatable)',
  ).argParser(appendColumnMapping);
}

export function createSheetOption(): Option {
  return new Option('--sheet <name>', 'read this sheet of an XLSX workbook');
}

export function createDryRunOption(): Option {
  // Without "--" before it, npm consumes --dry-run and sets this variable instead.
  return new Option('--dry-run', 'report the changes without making them').env(
    'npm_config_dry_run',
  );
}
