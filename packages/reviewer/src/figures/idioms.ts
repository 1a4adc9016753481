import { parseNumber } from './numbers';
import { capitalize } from './phrases';
import { dayOfMonth, duration, type Quantity } from './units';

export const MONTH_NAME =
  '(?:january|february|march|april|may|june|july|august|september|october|november|december)';

const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth'.split(
    ' ',
  );
const TENS = '(?:twent|thirt|fort|sixt|ninet)';
const ORDINAL = String.raw`(?:(?:${TENS}y-)?(?:${ORDINALS.join('|')})|${TENS}ieth|\d{1,3}(?:st|nd|rd|th))(?: \(\d{1,3}\w\w\))?`;

const rankOf = (written: string): number =>
  (written.split(' ')[0] ?? '')
    .split('-')
    .reduce(
      (rank, word) =>
        rank +
        (ORDINALS.indexOf(word) + 1 ||
          parseInt(word, 10) ||
          parseNumber(word.replace('ieth', 'y'))),
      0,
    );

const times =
  (value: number) =>
  (text: string): Quantity => ({ kind: 'multiple', value, text });

/** Figures that aren't a number and a unit. */
const IDIOMS: [source: string, (written: string) => Quantity][] = [
  [
    String.raw`twice(?=\s(?:the|that|your|my|what|as)\b)|double\b(?![-\s](?:net|room|check|occup))`,
    times(2),
  ],
  [String.raw`(?:triple|treble)\b(?![-\s](?:net|room))`, times(3)],
  ['time[- ]and[- ]a[- ]half', times(1.5)],
  [`${ORDINAL} anniversary`, (written) => duration(rankOf(written), 'year')],
  [
    String.raw`(?<=\b(?:after|by|on|before) the )${ORDINAL}(?= (?:day )?of (?:the|each|every|any) (?:\w+ )?month|[.,;]| (?:and|is|will|shall|grows|costs|incurs|adds)\b)`,
    (written) => dayOfMonth(rankOf(written)),
  ],
  [
    String.raw`(?!first|1st)${ORDINAL} day(?= (?:before|preceding|prior|after|following)\b)`,
    (written) => duration(rankOf(written), 'day'),
  ],
  [
    String.raw`(?!first|1st)${ORDINAL} (?:day|week|month)\b`,
    (written) => ({
      kind: 'date',
      value: rankOf(written),
      text: `${written.split(' ').at(-1)} ${rankOf(written)}`,
    }),
  ],
  [
    String.raw`(?:${MONTH_NAME}|(?:jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)\.?) [1-3]?\d(?:st|nd|rd|th)?\b(?![%)]|\.\d| days)(?:, \d{4})?`,
    (written) => ({
      kind: 'date',
      value: Number(/\d+/.exec(written)?.[0]),
      text: capitalize(written),
    }),
  ],
];

/** The source of a pattern with one group for each idiom. */
export const IDIOM = IDIOMS.map(([source]) => `(${source})`).join('|');

export const quantifyIdiom = (groups: (string | undefined)[]): Quantity | undefined => {
  const index = groups.findIndex(Boolean);
  return IDIOMS[index]?.[1](groups[index] ?? '');
};
