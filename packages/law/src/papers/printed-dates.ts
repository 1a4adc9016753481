import { daySchema } from '@evenhand/api';
import { weekdayOf } from '../calendar/days';
import { DIGIT, has, loose, repairDigits } from './loose';
import { mentionsOf, type Mention } from './paper-text';

const MONTH_NAMES = [
  'january|jan|enero',
  'february|febrero|feb',
  'march|marzo|mar',
  'april|apr|abril',
  'mayo?',
  'june|junio|jun',
  'july|julio|jul',
  'august|aug|agosto',
  'september|septiembre|sept?',
  'october|octubre|oct',
  'november|noviembre|nov',
  'december|dec|diciembre',
];
const MONTHS = MONTH_NAMES.map((names) => loose(new RegExp(`^(${names})$`)));
const WEEKDAYS = ['sun', 'mon', 'tues', 'wednes', 'thurs', 'fri', 'satur'].map((name) =>
  loose(new RegExp(`${name}day (the )?$`)),
);

const MONTH = `(${MONTH_NAMES.join('|')})`;
// A lone digit just before may be the first half of a number that was split.
const LEADING = `(?<![\\d/$])(?!(?<=\\b[0-3Il][ ])${DIGIT}(?!\\d))(${DIGIT}{1,2}?)`;
const ORDINAL = '(?:[ ]?(?:st|nd|rd|th))?';
const YEAR = `(2[0O][ ]?${DIGIT}{2})(?!\\d)`;
const SLASH = '[ ]?[/.-][ ]?';
const DATE = loose(
  new RegExp(`${MONTH} (${DIGIT}{1,2}?)${ORDINAL} ${YEAR}`),
  new RegExp(`${LEADING}${ORDINAL} (?:day of |of |de )?${MONTH} (?:del? |A D )?${YEAR}`),
  new RegExp(
    `(?:\\b|(?=\\d))${LEADING}${SLASH}(${DIGIT}{1,2})${SLASH}(2[0O]${DIGIT}{2}|[23][1-9]|30)(?![\\d/-])`,
  ),
  /\b(20\d\d)-(\d\d)-(\d\d)\b/,
);
const REACH = 320;

const twoDigits = (digits: string) =>
  repairDigits(digits).replace(' ', '').slice(-2).padStart(2, '0');

const dayOf = ({ match, before }: Mention) => {
  // Each of the four spellings has its own three groups.
  const part = (...groups: number[]) => groups.map((group) => match[group]).find(Boolean) ?? '';
  const [month, date, year] = [part(1, 5, 7, 11), part(2, 4, 8, 12), part(3, 6, 9, 10)];
  const monthNumber = MONTHS.findIndex((names) => has(month, names)) + 1 || month;
  const { data: day } = daySchema.safeParse(
    `20${twoDigits(year)}-${twoDigits(String(monthNumber))}-${twoDigits(date)}`,
  );
  const weekday = WEEKDAYS.findIndex((name) => has(before, name));
  return day && (weekday < 0 || weekday === weekdayOf(day)) ? day : null;
};

export type PrintedDate = Mention & {
  /** Null where no such day exists, or it isn't the weekday printed beside it. */
  day: string | null;
};

export const printedDates = (text: string): PrintedDate[] =>
  mentionsOf(text.replace(/[ _]+/g, ' '), DATE, REACH).map((mention) => ({
    ...mention,
    day: dayOf(mention),
  }));
