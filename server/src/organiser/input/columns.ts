import {InputError} from '../diagnostics';
import {quoteText, truncateList} from '../report';
import {cleanLine, getKeywordKey} from './text';

const MAX_LISTED_HEADERS = 80;

export type Layout<Field extends string> = {
  /** Each field's headers, best first. */
  headers: Record<Field, string[]>;
  requiredFields: NoInfer<Field>[];
  /** These keep their line breaks, and read numbered columns ("Speaker 2") as further lines. */
  multilineFields: NoInfer<Field>[];
};

/** One --column option. An empty `header` means that the field is not read. */
export type ColumnMapping = {field: string; header: string};

function listFields<Field extends string>(layout: Layout<Field>): Field[] {
  return Object.keys(layout.headers) as Field[];
}

function findColumn(keys: string[], header: string): number[] {
  const index = keys.indexOf(getKeywordKey(header));
  return header && index >= 0 ? [index] : [];
}

function findNumberedColumns(keys: string[], header: string): number[] {
  const expectedKey = getKeywordKey(header);
  return [...keys.entries()]
    .filter(([, key]) => key.replace(/\d/g, '') === expectedKey)
    .sort(([, first], [, second]) =>
      first.localeCompare(second, 'en', {numeric: true}),
    )
    .map(([index]) => index);
}

/** Maps each field that has a column in `headerRow` to the indexes of its columns. */
export function matchColumns<Field extends string>(
  headerRow: string[],
  layout: Layout<Field>,
  mappings: ColumnMapping[],
): Map<Field, number[]> {
  const keys = headerRow.map(getKeywordKey);

  function findFieldIndexes(field: Field): number[] {
    const fieldMappings = mappings.filter(mapping => mapping.field === field);
    if (fieldMappings.length > 0) {
      return fieldMappings.flatMap(({header}) => findColumn(keys, header));
    }
    const findIndexes = layout.multilineFields.includes(field)
      ? findNumberedColumns
      : findColumn;
    const candidates = layout.headers[field].map(header =>
      findIndexes(keys, header),
    );
    return candidates.find(indexes => indexes.length > 0) ?? [];
  }

  return new Map(
    listFields(layout)
      .map(field => [field, findFieldIndexes(field)] as const)
      .filter(([, indexes]) => indexes.length > 0),
  );
}

/** Lists why `headerRow` cannot be the header of a table with `layout`. */
function listHeaderProblems<Field extends string>(
  headerRow: string[],
  layout: Layout<Field>,
  mappings: ColumnMapping[],
): string[] {
  const keys = headerRow.map(getKeywordKey);
  const columns = matchColumns(headerRow, layout, mappings);
  return [
    ...mappings
      .filter(({field}) => !Object.hasOwn(layout.headers, field))
      .map(({field}) => `There is no field called ${quoteText(field)}.`),
    ...mappings
      .filter(({header}) => header && !keys.includes(getKeywordKey(header)))
      .map(({header}) => `No column has the header ${quoteText(header)}.`),
    ...layout.requiredFields
      .filter(field => !columns.has(field))
      .map(
        field =>
          `No ${field} column was found. Give it the header "${layout.headers[field][0]}" in a row above the data, or add --column "${field}=Your header".`,
      ),
  ];
}

function formatHeaders(headerRow: string[]): string {
  const headers = headerRow.map(cleanLine).filter(Boolean).map(quoteText);
  return truncateList(headers, MAX_LISTED_HEADERS).join(', ');
}

export function assertValidHeader<Field extends string>(
  headerRow: string[],
  layout: Layout<Field>,
  mappings: ColumnMapping[],
): void {
  const problems = listHeaderProblems(headerRow, layout, mappings);
  if (problems.length > 0) {
    throw new InputError(
      [
        ...problems,
        `Headers in the file: ${formatHeaders(headerRow) || 'none'}`,
        `Fields: ${listFields(layout).join(', ')}`,
      ].join('\n'),
    );
  }
}
