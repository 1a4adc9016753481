import {
  centsSchema,
  codeRequestSchema,
  digitsOf,
  formatCents,
  MAX_PARAGRAPHS,
  PARAGRAPH_LABEL_LENGTH,
  PARAGRAPH_RESPONSES,
  parseCents,
  STATE_CODES,
  STATE_NAMES,
  type Answer,
  type FieldOption,
  type TemplateField,
} from '@evenhand/api';
import { z } from 'zod';
import { maskAccountNumbers } from './account-numbers';
import { describeUnprintable, tidyTyped } from './printable';
import { parseTypedDay } from './typed-day';

/** Neither is set for a question that was left empty. */
type Reading = { answer?: Answer; error?: string };

const SHORT_ANSWER = 254;
const YES_OR_NO = new Map([
  ...['yes', 'y', 'true', '1'].map((word) => [word, true] as const),
  ...['no', 'n', 'false', '0'].map((word) => [word, false] as const),
]);

const orError = (answer: Answer | null | undefined, error: string): Reading =>
  answer === null || answer === undefined ? { error } : { answer };

const bare = (text: string) => text.toLowerCase().replace(/[^a-z\d]/g, '');

const optionNamed = (typed: unknown, options: FieldOption[] = []) =>
  typeof typed === 'string'
    ? options.find(({ value, label }) => [value, label].map(bare).includes(bare(typed)))?.value
    : undefined;

const readMoney = (text: string): Reading => {
  const cents = parseCents(text);
  if (cents === null) return { error: 'Enter dollars and cents, like 1,200.50' };
  if (cents === 0) return { error: 'Enter an amount above $0' };
  return centsSchema.safeParse(cents).success
    ? { answer: formatCents(cents) }
    : { error: 'That amount is too large' };
};

const readPhone = (text: string): Reading => {
  if (/^\+[2-9][\d ().-]{6,20}$/.test(text)) return { answer: text };
  const [number = '', extension] = text.split(/ext|x|#/i).map(digitsOf);
  const parts = /^1?(\d{3})(\d{3})(\d{4})$/.exec(number);
  return orError(
    parts && `(${parts[1]}) ${parts[2]}-${parts[3]}${extension ? ` ext. ${extension}` : ''}`,
    'Enter all 10 digits, with the area code',
  );
};

const readZip = (text: string): Reading =>
  orError(
    /^(\d{5})[ –-]{0,3}(\d{4})?$/.exec(text)?.slice(1).filter(Boolean).join('-'),
    'Enter a 5-digit ZIP code',
  );

const readWritten = (text: string, field: TemplateField, today: string): Reading => {
  switch (field.kind) {
    case 'money':
      return readMoney(text);
    case 'phone':
      return readPhone(text);
    case 'zip':
      return readZip(text);
    case 'email':
      return orError(
        codeRequestSchema.shape.email.safeParse(text).data,
        'Enter a valid email address',
      );
    case 'state':
      return orError(
        optionNamed(
          text,
          STATE_CODES.map((value) => ({ value, label: STATE_NAMES[value] })),
        ),
        'Choose a state',
      );
    case 'date': {
      const day = parseTypedDay(text, today);
      if (day && field.past && day > today) return { error: 'This date cannot be in the future' };
      return orError(day, 'Enter a real date as month, day and year, like 11/30/2026');
    }
    case 'yes_no':
      return orError(YES_OR_NO.get(bare(text)), 'Choose yes or no');
    case 'choice':
      return orError(optionNamed(text, field.options), 'Choose one of the options offered');
    default:
      return {
        answer:
          field.accountDigits === undefined ? text : maskAccountNumbers(text, field.accountDigits),
      };
  }
};

const readChoices = (typed: unknown[], { options = [] }: TemplateField): Reading => {
  const chosen = typed.map((entry) => optionNamed(entry, options));
  if (chosen.includes(undefined)) return { error: 'Choose only from the options offered' };
  return { answer: options.map(({ value }) => value).filter((value) => chosen.includes(value)) };
};

const rowsSchema = z.array(
  z.object({
    paragraph: z.union([z.string().max(SHORT_ANSWER), z.number()]),
    response: z.string().nullish(),
  }),
);

const readResponses = (typed: unknown[], { options }: TemplateField): Reading => {
  const rows = rowsSchema.safeParse(typed).data?.map(({ paragraph, response }) => ({
    paragraph: tidyTyped(String(paragraph))
      .replace(/\n/g, ' ')
      .replace(/^(?:¶+|paragraphs?) ?|\.$/gi, ''),
    response: PARAGRAPH_RESPONSES.find((each) => each === optionNamed(response, options)) ?? null,
  }));
  if (!rows) return { error: 'Give a number and a response for each paragraph' };
  const seen = new Set<string>();
  for (const { paragraph, response } of rows) {
    if (!paragraph || paragraph.length > PARAGRAPH_LABEL_LENGTH)
      return { error: 'Give each paragraph a short number, like 3 or 7(a)' };
    if (seen.has(paragraph)) return { error: `Paragraph ${paragraph} is listed twice` };
    if (!response) return { error: `Choose a response to paragraph ${paragraph}` };
    const error = describeUnprintable(paragraph);
    if (error) return { error };
    seen.add(paragraph);
  }
  return { answer: rows };
};

/** Turns what was typed into the one form that is stored and printed. */
export const readAnswer = (field: TemplateField, typed: unknown, today: string): Reading => {
  const entries: unknown[] = [typed === '' ? [] : (typed ?? [])].flat();
  if (entries.length === 0) return {};
  if (entries.length > MAX_PARAGRAPHS) return { error: `List ${MAX_PARAGRAPHS} at most` };
  if (field.kind === 'choices') return readChoices(entries, field);
  if (field.kind === 'responses') return readResponses(entries, field);
  if (typeof typed === 'object') return { error: 'Give one answer, as text' };
  if (field.kind === 'money' && Number.isInteger(typed))
    return { error: `${typed} could be dollars or cents. Send dollars as text, like "1,200.50"` };

  const { maxLength = SHORT_ANSWER } = field;
  const trimmed = String(typed).trim();
  if (trimmed.length > maxLength)
    return { error: `Use ${maxLength.toLocaleString('en-US')} characters at most` };
  const tidy = tidyTyped(trimmed);
  const text = field.kind === 'long_text' ? tidy : tidy.replace(/\n+/g, ' ');
  if (!text) return {};
  const error = describeUnprintable(text);
  return error ? { error } : readWritten(text, field, today);
};
