import { daySchema } from '@evenhand/api';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const FILLER = /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|st|nd|rd|th|of|the|day)$/;

const monthNumberOf = (word: string) =>
  word.length < 3 ? 0 : MONTHS.findIndex((month) => month.startsWith(word)) + 1;

const fullYear = (year: string, today: string) => {
  if (year.length !== 2) return year;
  return `${2000 + Number(year) > Number(today.slice(0, 4)) + 1 ? 19 : 20}${year}`;
};

/** Reads "2026-11-30", "11/30/26" and "Nov. 30th, 2026" alike. Numbers go month first, as in the US. */
export const parseTypedDay = (typed: string, today: string): string | null => {
  const parts = (typed.toLowerCase().match(/[a-z]+|\d+/g) ?? []).filter(
    (part) => !FILLER.test(part),
  );
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) return null;
  const yearLast = monthNumberOf(second) ? [third, second, first] : [third, first, second];
  const [year = '', month = '', date = ''] = /^\d{4}$/.test(first) ? parts : yearLast;
  const twoDigits = [String(monthNumberOf(month) || month), date].map((part) =>
    part.padStart(2, '0'),
  );
  const { data: day } = daySchema.safeParse([fullYear(year, today), ...twoDigits].join('-'));
  return day && /^(19|20)/.test(day) ? day : null;
};
