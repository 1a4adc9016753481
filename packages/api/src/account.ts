import { z } from 'zod';
import { LIMITS } from './limits';
import { stateSchema } from './states';
import { idSchema, instantSchema, textSchema, withFewAccents } from './values';

const emailSchema = z
  .string()
  .overwrite((typed) =>
    typed
      .replace(/\p{Cf}/gu, '')
      .trim()
      .toLowerCase(),
  )
  .pipe(z.email('Enter a valid email address').max(254, 'Enter a valid email address'));

/** Keeps the digits of a pasted "123 456". */
export const digitsOf = (typed: string): string =>
  withFewAccents(typed).normalize('NFKC').replace(/\D/g, '');

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeCheckSchema = z.object({
  email: emailSchema,
  code: z.string().overwrite(digitsOf).length(LIMITS.codeDigits, 'Wrong or expired code'),
  disclaimerAcceptedAt: z.iso.datetime({ offset: true, error: 'Accept the disclaimer first' }),
});

export const sessionSchema = z.object({ token: z.string() });

export const profileInputSchema = z.object({
  displayName: textSchema(LIMITS.titleCharacters).min(1, 'Enter your name'),
  state: stateSchema,
});

export const profileSchema = z.object({
  id: idSchema,
  userId: z.string(),
  email: z.string(),
  /** Null, like `state`, until Profile Setup is finished. */
  displayName: z.string().nullable(),
  state: stateSchema.nullable(),
  disclaimerAcceptedAt: instantSchema,
  freeScansUsed: z.int(),
  pushToken: z.string().nullable(),
  createdAt: instantSchema,
});

/** What this deployment does, so that the app can say where text goes before sending it. */
export const serviceInfoSchema = z.object({ usesLanguageModel: z.boolean() });

export type CodeCheck = z.infer<typeof codeCheckSchema>;
export type ProfileInput = z.infer<typeof profileInputSchema>;
export type Profile = z.infer<typeof profileSchema>;
