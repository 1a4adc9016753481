import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();
export const daySchema = z.iso.date('Enter a real date');
/** `HH:mm` on the court's clock. */
export const timeSchema = z.iso.time({ precision: -1, error: 'Enter a real time' });
export const instantSchema = z.iso.datetime({ offset: true });
export const centsSchema = z.int().min(0).max(2_000_000_000, 'That amount is too large');

/** Call before `normalize`, which sorts each run of accents in quadratic time. */
export const withFewAccents = (text: string): string =>
  text.replace(/([\p{M}\uFF9E\uFF9F]{8})[\p{M}\uFF9E\uFF9F]+/gu, '$1');

/** Trimmed text. NUL is dropped, since pasted text can hold it and PostgreSQL cannot. */
export const textSchema = (maxLength: number) =>
  z
    .string()
    .overwrite((text) => withFewAccents(text.replaceAll('\0', '')).normalize('NFC').trim())
    .max(maxLength, `Use ${maxLength.toLocaleString('en-US')} characters at most`);

/** May be left out of a request, and is null in a reply. */
export const orNull = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().default(null);
