import {z} from 'zod';
import {formatIssue} from './errors';

const requiredSchema = z.string('is not set');

const databaseSettingsSchema = z.object({
  DATABASE_URL: requiredSchema.regex(
    /^postgres(ql)?:\/\//,
    'must start with postgres://',
  ),
});

const httpUrlSchema = z
  .url({protocol: /^https?$/, error: 'must be an http(s) URL'})
  .transform(url => url.replace(/\/+$/, ''));

const settingsSchema = databaseSettingsSchema
  .extend({
    SMTP_URL: requiredSchema.pipe(
      z.url({
        protocol: /^smtps?$/,
        error: 'must be an smtp:// or smtps:// URL',
      }),
    ),
    MAIL_FROM: requiredSchema.includes('@', 'must contain an e-mail address'),
    PUBLIC_URL: requiredSchema.pipe(httpUrlSchema),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
    OPENERS_URL: httpUrlSchema.optional(),
    OPENERS_MODEL: z.string().optional(),
    OPENERS_API_KEY: z.string().optional(),
    OPENERS_CONCURRENCY: z.coerce.number().int().min(1).default(4),
    TICKET_FEED_SECRET: z
      .string()
      .min(32, 'must have at least 32 characters')
      .optional(),
    WALLET_CERTIFICATE_FILE: z.string().optional(),
    WALLET_KEY_FILE: z.string().optional(),
    WALLET_KEY_PASSPHRASE: z.string().optional(),
    WALLET_WWDR_FILE: z.string().optional(),
  })
  .refine(({WALLET_CERTIFICATE_FILE, WALLET_KEY_FILE, WALLET_WWDR_FILE}) => {
    const files = [WALLET_CERTIFICATE_FILE, WALLET_KEY_FILE, WALLET_WWDR_FILE];
    return files.every(Boolean) || !files.some(Boolean);
  }, 'WALLET_CERTIFICATE_FILE, WALLET_KEY_FILE and WALLET_WWDR_FILE must be set together');

export type Settings = z.infer<typeof settingsSchema>;

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value,
  );
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    throw new Error(
      ['Invalid settings:', ...result.error.issues.map(formatIssue)].join(
        '\n  ',
      ),
    );
  }
  return result.data;
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  return parseEnvironment(settingsSchema, environment);
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseSettingsSchema, environment).DATABASE_URL;
}
