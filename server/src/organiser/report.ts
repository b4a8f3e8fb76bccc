import {capitalize} from 'es-toolkit';

const MAX_LISTED_ITEMS = 100;
const MAX_QUOTED_LENGTH = 80;

export function quoteText(text: string): string {
  return JSON.stringify(
    text.length > MAX_QUOTED_LENGTH
      ? `${text.slice(0, MAX_QUOTED_LENGTH)}…`
      : text,
  );
}

export function truncateList(items: string[], maxLength: number): string[] {
  return items.length > maxLength
    ? [...items.slice(0, maxLength), `and ${items.length - maxLength} more`]
    : items;
}

/** Returns no lines when `items` is empty. */
export function formatSection(heading: string, items: string[]): string[] {
  if (items.length === 0) {
    return [];
  }
  return [
    `${heading} (${items.length}):`,
    ...truncateList(items, MAX_LISTED_ITEMS).map(item => `  ${item}`),
  ];
}

export function formatConflicts(conflicts: string[]): string[] {
  return formatSection('Conflicts with changes made in Foyer', conflicts);
}

/** Example: "3 added, 0 changed". */
export function formatTotals(totals: Record<string, number>): string {
  return Object.entries(totals)
    .map(([outcome, count]) => `${count} ${outcome}`)
    .join(', ');
}

export type Change<Outcome extends string = string> = {
  outcome: Outcome;
  label: string;
  /** The fields whose value in the file was not applied. */
  conflictingFields: string[];
};

/** Gives a total for each of `outcomes`, then lists the changed records and the conflicts. */
export function formatChanges<Outcome extends string>(
  heading: string,
  outcomes: readonly Outcome[],
  changes: Change<Outcome>[],
): string[] {
  const listLabels = (outcome: Outcome): string[] =>
    changes
      .filter(change => change.outcome === outcome)
      .map(change => change.label);
  const totals = Object.fromEntries(
    outcomes.map(outcome => [outcome, listLabels(outcome).length]),
  );
  const conflicts = changes
    .filter(change => change.conflictingFields.length > 0)
    .map(
      ({label, conflictingFields}) =>
        `${label} keeps the ${conflictingFields.join(', ')} set in the app.`,
    );
  return [
    `${heading}: ${formatTotals(totals)}.`,
    ...outcomes
      .filter(outcome => outcome !== 'unchanged')
      .flatMap(outcome =>
        formatSection(capitalize(outcome), listLabels(outcome)),
      ),
    ...formatConflicts(conflicts),
  ];
}
