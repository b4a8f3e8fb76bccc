import type {z} from 'zod';
import {formatIssue} from '../platform/errors';
import {formatSection, quoteText, truncateList} from './report';

const MAX_LOCATIONS = 20;
const MAX_ISSUES = 20;

/** A fault in a file or an argument. Its message tells the organiser what to correct. */
export class InputError extends Error {}

/** `location` names a record's position in its file, such as "row 7". */
export type Located = {location: string};

function formatLocations(locations: string[]): string {
  return truncateList(locations, MAX_LOCATIONS).join(', ');
}

function describeIssue(issue: z.core.$ZodIssue): string {
  return typeof issue.input === 'string' && issue.input
    ? `${formatIssue(issue)} (found ${quoteText(issue.input)})`
    : formatIssue(issue);
}

export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input, {
    reportInput: true,
    error: issue =>
      issue.input === undefined ? 'This is missing.' : undefined,
  });
  if (!result.success) {
    const messages = result.error.issues.map(describeIssue);
    throw new InputError(truncateList(messages, MAX_ISSUES).join('\n'));
  }
  return result.data;
}

/** Collects a file's problems, which stop the import, and its notes, which do not. */
export class Diagnostics {
  private readonly problems: string[] = [];
  private readonly locationsByNote = new Map<string, string[]>();

  addProblem(records: Located[], message: string): void {
    const locations = formatLocations(records.map(record => record.location));
    for (const line of message.split('\n')) {
      this.problems.push(`${locations}: ${line}`);
    }
  }

  addNote({location}: Located, note: string): void {
    const locations = this.locationsByNote.get(note) ?? [];
    locations.push(location);
    this.locationsByNote.set(note, locations);
  }

  /** Omits each record for which `parseRecord` returns undefined or throws an InputError, which becomes a problem. */
  parseRecords<Input extends Located, Output>(
    records: Input[],
    parseRecord: (record: Input) => Output | undefined,
  ): Output[] {
    return records.flatMap(record => {
      try {
        return parseRecord(record) ?? [];
      } catch (error) {
        this.addError(record, error);
        return [];
      }
    });
  }

  /** Rethrows `error` unless it is an InputError. */
  addError(record: Located, error: unknown): void {
    if (!(error instanceof InputError)) {
      throw error;
    }
    this.addProblem([record], error.message);
  }

  assertNoProblems(): void {
    if (this.problems.length > 0) {
      throw new InputError(
        formatSection('Problems in the file', this.problems).join('\n'),
      );
    }
  }

  formatNotes(): string[] {
    return [...this.locationsByNote].map(
      ([note, locations]) =>
        `${note} (${locations.length}): ${formatLocations(locations)}`,
    );
  }
}
