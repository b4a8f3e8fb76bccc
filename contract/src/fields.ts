import {z} from 'zod';
import {limits} from './limits';

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNPAIRED_SURROGATE = /[\uD800-\uDFFF]/u;

const storableStringSchema = z
  .string()
  .trim()
  .refine(
    value => !value.includes('\0') && !UNPAIRED_SURROGATE.test(value),
    'Remove the unsupported characters.',
  );

export function createTextSchema(maxLength: number): z.ZodString {
  return storableStringSchema.max(
    maxLength,
    `Use at most ${maxLength} characters.`,
  );
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, 'This cannot be empty.');
}

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString>}> {
  return z.object({items: z.array(itemSchema), next: z.string().nullable()});
}

export type List<Item> = {items: Item[]; next: string | null};

export const idSchema = z.guid().toLowerCase();

export const idRequestSchema = z.object({id: idSchema});

export const emptySchema = z.object({});

export const timeSchema = z.iso
  .datetime({offset: true, abort: true})
  .refine(value => value.startsWith('2'), 'The year is out of range.')
  .overwrite(value => new Date(value).toISOString());

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, {abort: true})
  .regex(z.regexes.html5Email, {
    error: 'Enter a valid e-mail address.',
    abort: true,
  })
  .regex(/@.+\./, 'Enter a valid e-mail address.');

export const webUrlSchema = createTextSchema(limits.linkLength).check(
  z.url({
    protocol: /^https?$/,
    error: 'Enter a full link that starts with https://',
  }),
);

export const fileSchema = z
  .object({
    fileName: z.string(),
    contentType: z.string(),
    base64: z.string(),
  })
  .meta({id: 'File'});

export type EncodedFile = z.infer<typeof fileSchema>;
