import {z} from 'zod';
import {cleanLine} from '../input/text';
import {quoteText} from '../report';

/** Exports give ids as strings or numbers, and absent text as null or no key. */
export const textSchema = z
  .union([z.string(), z.number()], 'Expected text.')
  .nullish()
  .transform(value => String(value ?? ''));

export const lineSchema = textSchema.transform(cleanLine);

/** JSON has no rows, so a session is named by its position in the file and its title. */
export function formatLocation(index: number, title: string): string {
  return `session ${index + 1} ${quoteText(title)}`;
}
