import { z } from 'zod';
import { completeAddress } from './db/address';

const KEY = /^([\w-]{1,32}):([A-Za-z0-9+/]{43}=)$/;

const keySchema = z
  .string()
  .trim()
  .regex(KEY, 'must be name:secret pairs, each secret 32 bytes in base64')
  .transform((pair) => {
    const [name = '', secret = ''] = pair.split(':');
    return { name, secret: Buffer.from(secret, 'base64') };
  });

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const wholeNumber = z.coerce.number('must be a whole number').int().min(0);

const languageModelSchema = z.object({
  AI_BASE_URL: webAddress.optional(),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
});

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .transform((address) => completeAddress(address))
    .pipe(z.string('must be a postgresql:// address')),
  ENCRYPTION_KEYS: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.tuple([keySchema], keySchema))
    .refine((keys) => new Set(keys.map(({ name }) => name)).size === keys.length, 'repeats a name'),
  FILES_DIR: z.string(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp or smtps address' }),
  MAIL_FROM: z.string().includes('@', 'must hold an email address'),
  BILLING_SECRET: z.string().min(32, 'must be 32 characters or more'),
  ROLE: z.enum(['api', 'worker', 'both'], 'must be api, worker or both').default('both'),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber.max(65_535, 'must be 65535 at most').default(4000),
  PROXY_HOPS: wholeNumber.default(0),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
  CHECKOUT_URL: webAddress.optional(),
  PRO_MONTHLY_CENTS: wholeNumber.default(999),
  PRO_ANNUAL_CENTS: wholeNumber.default(7999),
  DOCUMENT_CENTS: wholeNumber.default(699),
  PUSH_RELAY_URL: webAddress.optional(),
  PUSH_RELAY_SECRET: z.string().optional(),
  COURT_FORMS_DIR: z.string().optional(),
});

type Environment = Record<string, string | undefined>;

/** Why the server cannot start, in one sentence that says what to do. */
export class StartupError extends Error {}

const parse = <Schema extends z.ZodType>(schema: Schema, environment: Environment) => {
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map(
    ({ path: [name = ''], message }) => `${String(name)} ${name in given ? message : 'is not set'}`,
  );
  throw new StartupError(`Check the settings: ${faults.join('; ')}.`);
};

export const readLanguageModelSettings = (environment: Environment) => {
  const { AI_BASE_URL, AI_MODEL, AI_API_KEY } = parse(languageModelSchema, environment);
  if (AI_BASE_URL && AI_MODEL) return { baseUrl: AI_BASE_URL, model: AI_MODEL, apiKey: AI_API_KEY };
  if (AI_BASE_URL || AI_MODEL)
    throw new StartupError('Set both AI_BASE_URL and AI_MODEL, or neither.');
  return null;
};

export const readSettings = (environment: Environment) => ({
  ...parse(settingsSchema, environment),
  languageModel: readLanguageModelSettings(environment),
});

export type Settings = ReturnType<typeof readSettings>;
