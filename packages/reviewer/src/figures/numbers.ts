const ONES = 'one two three four five six seven eight nine'.split(' ');
const TEENS =
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const WORD_VALUES = new Map([
  ...[...ONES, ...TEENS].map((word, index) => [word, index + 1] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
  ['a', 1],
]);
const SCALES: Record<string, number> = { thousand: 1e3, million: 1e6 };
const PARTS: Record<string, number> = {
  half: 2,
  third: 3,
  quarter: 4,
  fourth: 4,
  fifth: 5,
  sixth: 6,
  tenth: 10,
  twelfth: 12,
};

const anyOf = (words: string[]) => String.raw`(?:${words.join('|')})\b`;
export const NUMBER_WORD = `${anyOf([...TENS, ...TEENS, ...ONES])}(?!(?<=ty)-(?:first|second|third|[a-z]{3,5}th))`;
// A flat run of words: nesting hundreds inside thousands makes the pattern slow to compile.
const NEXT_WORD = String.raw`[-\s](?:hundred|thousand|million)\b|(?<=ty)[-\s]{1,4}${anyOf(ONES)}|(?<=hundred|thousand|million),?[-\s](?:and\s)?${NUMBER_WORD}`;
const WHOLE_IN_WORDS = String.raw`(?:${NUMBER_WORD}|a(?=\s(?:hundred|thousand)))(?:${NEXT_WORD}){0,12}`;
const FRACTION_IN_WORDS = String.raw`(?:(?:a|one|two|three)[-\s]{1,2}(?:half|thirds?|quarters?|fourths?)|one-(?:fifth|sixth|tenth|twelfth)|half)\b`;
const FRACTION_IN_DIGITS = String.raw`[1-3]/[2-4](?![\d/])`;

/** The source of a pattern for one number, in digits or words. */
export const NUMBER = `(?:${[
  FRACTION_IN_DIGITS,
  String.raw`(?:\d{1,3}(?:,\d{3}){1,3}|\d{1,9}|(?<!\.)(?=\.\d))(?:\.\d{1,4})?(?!\d)(?:[-\s]${FRACTION_IN_DIGITS}|\smillion\b)?`,
  FRACTION_IN_WORDS,
  String.raw`${WHOLE_IN_WORDS}(?:[-\s]and[-\s](?:${FRACTION_IN_WORDS}|(?:no|xx|\d\d)/100(?:ths)?))?`,
].join('|')})`;

const LAST_FRACTION =
  /(?:\b(a|one|two|three)[-\s]{1,2})?(half|third|quarter|[a-z]{3,5}th)s?$|(\d{1,2}|no|xx)\/(\d{1,3})(?:ths)?$/;

const wholeOf = (written: string): number => {
  let total = 0;
  let group = 0;
  for (const word of written.replaceAll(',', '').split(/[-\s]+/)) {
    const scale = SCALES[word];
    if (scale) {
      total += group * scale;
      group = 0;
    } else if (word === 'hundred') group *= 100;
    else group += WORD_VALUES.get(word) ?? (Number(word) || 0);
  }
  return total + group;
};

/** The value of text that `NUMBER` matched. */
export const parseNumber = (written: string): number => {
  const lower = written.toLowerCase();
  const fraction = LAST_FRACTION.exec(lower);
  if (!fraction) return wholeOf(lower);

  const [, count = 'one', part = '', numerator, denominator] = fraction;
  const share = wholeOf(numerator ?? count) / (PARTS[part] ?? Number(denominator));
  return wholeOf(lower.slice(0, fraction.index)) + share;
};

export const formatNumber = (value: number): string => String(Math.round(value * 1e4) / 1e4);

/** "1 day", "30 days". */
export const countOf = (value: number, noun: string): string =>
  `${formatNumber(value)} ${noun}${value === 1 ? '' : 's'}`;
