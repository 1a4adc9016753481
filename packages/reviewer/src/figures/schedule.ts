import { MONTH_NAME } from './idioms';
import { capitalize } from './phrases';
import type { Amount } from './read-amounts';

const NAMED_MONTHS = new RegExp(
  String.raw`\b(?:each|every) ${MONTH_NAME}(?:(?:,| and|, and) ${MONTH_NAME}){0,3}\b`,
);
/** In "on top of monthly dues" the period belongs to the price. */
const PERIOD_OF_PRICE = /\b(?:monthly|weekly) (?:rent|dues|payments?|tuition|rate|price|fees?)/g;

const OTHER_SCHEDULES = [
  {
    cue: /twice (?:a|each|per) year|semi-?annual|every (?:six|6) months/,
    words: ' twice a year',
    timesAYear: 2,
  },
  {
    cue: /bi-?weekly|every (?:two|2) weeks|every other week/,
    words: ' every 2 weeks',
    timesAYear: 26,
  },
];

/** How often a sum falls due, by its own words or else those around it. */
export const periodOf = ({ text, before, after }: Amount): string | undefined =>
  text
    .split(/\b(?:per|an?|each|every) (?=.)/)
    .slice(1)
    .at(-1) ??
  /^[^$;]{0,60}?\b(?:each|every|per) (?:calendar )?(week|month|quarter)\b/.exec(after)?.[1] ??
  /(?<![\w-])(month|week)ly\b[^,;$]{0,50}$/.exec(before)?.[1] ??
  /\b(?:each|every) (?:calendar )?(week|month|quarter)\b[^;$]{0,130}$/.exec(before)?.[1];

export const TIMES_A_YEAR: ReadonlyMap<string | undefined, number> = new Map([
  ['day', 365],
  ['week', 52],
  ['month', 12],
  ['quarter', 4],
  ['year', 1],
]);

/** " each March and September", where the sentence says so and the fee has no rate of its own. */
export const namedMonthsOf = ({ text, before, after }: Amount): string => {
  const [months] = NAMED_MONTHS.exec(`${before.split('$').at(-1)} ${after.split('$')[0]}`) ?? [];
  return months && !/ per | an? /.test(text)
    ? ` ${months.replace(new RegExp(MONTH_NAME, 'g'), capitalize)}`
    : '';
};

/** How many times a year a fee falls due, and the words to add if its own don't say. */
export const scheduleOf = (fee: Amount): { words: string; timesAYear?: number } => {
  const months = namedMonthsOf(fee);
  if (months) return { words: months, timesAYear: months.split(/,? and |, /).length };

  const uneven = OTHER_SCHEDULES.find(({ cue }) =>
    cue.test(`${fee.before} ${fee.text}${fee.after}`),
  );
  if (uneven)
    return {
      words: uneven.cue.test(`${fee.text} ${fee.name}`) ? '' : uneven.words,
      timesAYear: uneven.timesAYear,
    };

  const period = periodOf({ ...fee, before: fee.before.replace(PERIOD_OF_PRICE, '') });
  const timesAYear = TIMES_A_YEAR.get(period);
  return {
    words:
      period && timesAYear && !fee.text.endsWith(period) && !fee.name?.includes(period)
        ? ` each ${period}`
        : '',
    timesAYear,
  };
};
