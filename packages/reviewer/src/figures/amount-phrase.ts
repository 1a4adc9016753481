import { NUMBER_WORD } from './numbers';
import { openingName } from './phrases';
import type { Figure } from './read-figures';

const CEILING =
  /\b(?:(?<!(?:goes|go|steps?|moves?|jumps?) )up to|(?:not|never) (?:to )?(?:exceed(?:ing)?|be more than)|not? more than|(?:maximum|max|cap)(?: \w+)? of|capped at|as (?:much|high) as|at most) $/;
const FLOOR = /\b(?:at least|not? less than|minimum(?: of)?) $/;

const PERIOD = String.raw`(?:(?:\d{1,4}|${NUMBER_WORD}|other)[- ])?(?:minute|min|hour|hr|day|night|week|wk|month|mo|quarter|semester|season|year|yr|annum|diem|mile)s?(?: left| remaining)?`;
const MODIFIER =
  '(?:(?:additional|extra|remaining|following|further|subsequent|calendar|business|billing|pay|rentable|square|late|lost|missing|[a-z]{3,12}ed) ){0,2}';
const OCCASION =
  'time|visit|load|occurrence|item|person|guest|gallon|pound|page|session|lesson|class|bag|trip|paycheck|statement|head|piece';
const RATE = new RegExp(
  String.raw`^(?: more| extra)?(?:(?: ?/ ?(?:per )?|,? per )(${MODIFIER}(?:${PERIOD}|(?!the\b|our\b|this\b)[a-z]{2,15}))| (an?|(?:for )?(?:each|every)) (${MODIFIER}(?:${PERIOD}|${OCCASION}))| (hourly|daily|weekly|monthly|quarterly|yearly|annual(?:ly)?))\b(?!'| (?:later|ahead|early|earlier)\b)`,
);
const LEADING_PERIOD =
  /(?<![\w-])(hourly|daily|weekly|monthly|quarterly|yearly|annual) (?:(?!an? |the |and |plus )[a-z-]{2,20} ){0,3}?(?:fees?|charge|dues|rent|rental|rate|payments?|salary|assessment|surcharge|tuition|installments|price)(?: of| is| are| will be| shall be|:)?[ .]{1,40}$/;

const PERIOD_NAMES: Record<string, string> = {
  min: 'minute',
  hr: 'hour',
  hourly: 'hour',
  diem: 'day',
  daily: 'day',
  wk: 'week',
  weekly: 'week',
  mo: 'month',
  monthly: 'month',
  quarterly: 'quarter',
  yr: 'year',
  annum: 'year',
  yearly: 'year',
  annual: 'year',
  annually: 'year',
  gb: 'GB',
  kwh: 'kWh',
};

const WHAT_IS_OWED =
  /^what(?:(?: is|'s) (?:left|owed|due|unpaid)| remains| you (?:still )?(?:owe|paid))\b/;

const limitOf = (before: string): string => {
  if (CEILING.test(before)) return 'up to ';
  return FLOOR.test(before) ? 'at least ' : '';
};

/** What a percent or multiple is taken of. */
const baseOf = ({
  kind,
  after,
}: Pick<Figure, 'kind' | 'after'>): { base: string; rest: string } => {
  const lead =
    kind === 'percent' || kind === 'multiple'
      ? /^ (?:of |(?=the |your |my |rent|price))/.exec(after)?.[0]
      : undefined;
  const name =
    lead &&
    (WHAT_IS_OWED.exec(after.slice(lead.length))?.[0] ?? openingName(after.slice(lead.length)));
  if (!name) return { base: '', rest: after };
  const lastWord = ` ${name.split(' ').at(-1)}`.toLowerCase();
  const rest = after.slice(after.indexOf(lastWord) + lastWord.length);
  // "Of the amount" says little without "of each transfer".
  const further = name === 'the amount' ? baseOf({ kind, after: rest }) : { base: '', rest };
  return { base: lead + name + further.base, rest: further.rest };
};

/** A sum with its limit, base and rate, as in "up to 5% of the balance per month", and the words left after it. */
export const phraseAmount = (figure: Figure): { text: string; rest: string } => {
  const { base, rest: afterBase } = baseOf(figure);
  let rest = afterBase;
  let rates = '';
  for (let rate = RATE.exec(rest); rate; rate = RATE.exec(rest)) {
    const [whole, perUnit, link = 'per', linkedUnit, adverb] = rate;
    const unit = perUnit ?? linkedUnit ?? adverb ?? '';
    rates += ` ${link} ${Object.hasOwn(PERIOD_NAMES, unit) ? PERIOD_NAMES[unit] : unit}`;
    rest = rest.slice(whole.length);
  }

  const leadingPeriod =
    !rates && figure.kind === 'money' && LEADING_PERIOD.exec(figure.before)?.[1];
  if (leadingPeriod) rates = ` per ${PERIOD_NAMES[leadingPeriod]}`;
  return { text: limitOf(figure.before) + figure.text + base + rates, rest };
};
