import { formatCents } from '@evenhand/api';
import { countOf, formatNumber } from './numbers';

export interface Quantity {
  kind: 'money' | 'percent' | 'multiple' | 'payments' | 'duration' | 'distance' | 'date';
  /** By kind: cents, percent, times, months' worth, days, miles, or the day of the month. */
  value: number;
  /** As we would write it: "$85", "60 days", "2 months' rent". */
  text: string;
  /** A duration in calendar months, if it was given in months or years. */
  months?: number;
}

/** A pattern for the words that follow a number, and the quantity that the two make. */
type Unit = [RegExp, (count: number, match: RegExpExecArray, written: string) => Quantity | null];

const DAYS_IN: Record<string, number> = {
  minute: 1 / 1440,
  hour: 1 / 24,
  day: 1,
  night: 1,
  week: 7,
  month: 30,
  'billing cycle': 30,
  semester: 120,
  season: 180,
  year: 365,
};
const MONTHS_IN: Record<string, number> = { month: 1, year: 12 };
const SHORT_FORMS: Record<string, string> = {
  min: 'minute',
  hr: 'hour',
  wk: 'week',
  mo: 'month',
  yr: 'year',
};

const FILLER =
  '(?:(?:full|calendar|consecutive|successive|additional|further|more|extra|whole|free|missed|unpaid) ){0,2}';
const PAYMENT =
  'rent|rentals?|dues|fees?|tuition|pay|salary|wages|interest|payments?|charges|billings?|board|storage|premiums?|commissions?|compensation|worth(?! of (?:\\w+ )?(?:rent|dues|fees|notice))';

export const dollars = (count: number): Quantity => {
  const cents = Number(formatNumber(count * 100));
  const text = Number.isInteger(cents) ? formatCents(cents) : `$${formatNumber(count)}`;
  return { kind: 'money', value: cents, text };
};

export const percent = (value: number): Quantity => ({
  kind: 'percent',
  value,
  text: `${Math.round(value * 1e3) / 1e3}%`,
});

const ORDINAL_ENDINGS = ['st', 'nd', 'rd'];

export const dayOfMonth = (value: number): Quantity => ({
  kind: 'date',
  value,
  text: `the ${value}${(Math.floor(value / 10) !== 1 && ORDINAL_ENDINGS[(value % 10) - 1]) || 'th'}`,
});

export const duration = (count: number, name: string, isBusiness = false): Quantity => {
  const unit = SHORT_FORMS[name] ?? name;
  const months = MONTHS_IN[unit];
  return {
    kind: 'duration',
    value: count * (DAYS_IN[unit] ?? 1),
    text: countOf(count, isBusiness ? `business ${unit}` : unit),
    ...(months && { months: count * months }),
  };
};

const payments = (count: number, [, unit = '', noun]: RegExpExecArray): Quantity => {
  const span = count === 0.5 ? `half a ${unit}` : countOf(count, unit);
  return {
    kind: 'payments',
    value: count * (MONTHS_IN[unit] ?? (DAYS_IN[unit] ?? 1) / 30),
    text: `${span}${span.endsWith('s') ? "'" : "'s"} ${noun}`,
  };
};

/** The first that matches wins. */
export const UNITS: Unit[] = [
  [/^(?:(?:u\.?s\.? )?dollars?|bucks|usd)\b|^\$(?! ?\d)/, dollars],
  [/^(?:cents?\b|¢)/, (value) => ({ kind: 'money', value, text: countOf(value, 'cent') })],
  [/^(?:of (?:one|1) ?)?(?:%|per ?cent(?:um)?\b)/, percent],
  [
    /^(?:percentage )?points?\b(?! of)/,
    (value) => ({ kind: 'percent', value, text: countOf(value, 'percentage point') }),
  ],
  [
    new RegExp(
      String.raw`^(?:(?:of )?(?:a|one) )?${FILLER}(day|night|week|month|year)(?:'s|s'?|(?= of| rent| dues))(?: worth)?(?: of)?(?: the| your| my)?(?: then)?(?: (?!notice|to |or |and )[a-z-]{3,12}){0,2}? (${PAYMENT})\b`,
    ),
    payments,
  ],
  [
    new RegExp(
      String.raw`^${FILLER}(?:monthly|base) (?:rental (?=pay))?(payment|installment|rental|fee|charge)s?\b`,
    ),
    (value, [, noun]) => ({ kind: 'payments', value, text: countOf(value, `monthly ${noun}`) }),
  ],
  [
    new RegExp(
      String.raw`^(?:an? )?${FILLER}(business |working |banking )?(minute|min|hour|hr|day|week|wk|month|mo|billing cycle|semester|season|year|yr)s?\b(?![- ](?:old|of age|or older))( and a half)?`,
    ),
    (count, [words, business, unit = '', andAHalf]) =>
      /^an? /.test(words) && count >= 1
        ? null
        : duration(andAHalf ? count + 0.5 : count, unit, Boolean(business)),
  ],
  [
    /^(?:(?:air|driving|road|statute) )?miles?\b/,
    (value) => ({
      kind: 'distance',
      value,
      text: `${value.toLocaleString('en-US')} mile${value === 1 ? '' : 's'}`,
    }),
  ],
  [
    /^(?:times|x)(?= (?:the|that|your|my|its|what|rent|normal|regular|monthly|daily)\b)/,
    (value) => ({ kind: 'multiple', value, text: `${formatNumber(value)} times` }),
  ],

  [
    /^(?:st|nd|rd|th)\b(?! (?:day (?!of (?:the|each|every|any) (?:\w+ )?month)|month|year|week|anniv|floor|st\b|street|ave|part|visit|offen|viol|time|pay|birth|sess|less))/,
    (value) => (value <= 31 ? dayOfMonth(value) : null),
  ],
  [
    /^(?=(?:of|the|your|my|that|what|price|tuition|rent|down|is)\b|[.,;]|$)/,
    (value, _, written) =>
      value < 1 && /^(?:one.)?half|third|quarters|one.quarter|ths?$|\//.test(written)
        ? { kind: 'percent', value: value * 100, text: written }
        : null,
  ],
  [
    /^(?=of\b)/,
    (value, _, text) =>
      text === 'a quarter' ? { kind: 'percent', value: value * 100, text } : null,
  ],
];
