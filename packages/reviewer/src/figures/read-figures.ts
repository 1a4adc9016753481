import { IDIOM, quantifyIdiom } from './idioms';
import { NUMBER, NUMBER_WORD, parseNumber } from './numbers';
import { dollars, percent, UNITS, type Quantity } from './units';

export interface Figure extends Quantity {
  start: number;
  end: number;
  /** The nearby words of the same sentence, in lower case, which show the figure's role. */
  before: string;
  after: string;
}

const REACH = 130;
const SENTENCE_BREAK = /[.!?](?<![.\s].|\b[a-z].|\binc.|\bno.)["')]?\s|\n ?\n/;

/** "A" counts as one in "for a year" and "a month's rent", but not in "$5 a month". */
const IMPLIED_ONE = String.raw`another\b|an(?=\s(?:extra|additional)\s)|a(?=\s(?:(?:week|month|year)(?:'?s\s|\sat\sa\stime)|full\s|further\s|whole\s))|a(?=\s(?:week|month|year)\b)(?<=\b(?:for|within|after|runs|lasts|least|than|until|and|over|give|us|have)\sa)`;

/** The repeat in "thirty (30) days" and "five percent (5%)". */
const ECHO = String.raw`\s{0,2}\((?:(?<=\d\s?\()${NUMBER_WORD}[a-z -]{0,50}|\s?(?:us\s?)?\$?\s?[\d.][\d,./ -]{0,16}(?:%|dollars|percent)?\s?)\)`;
const LEADING_ECHO = new RegExp(`^${ECHO}`);

/** In "30 to 60 days" the first number borrows the unit of the second. */
const RANGE_END = new RegExp(
  String.raw`^(?:-(?=\d)| (?:to|or|and|nor|but)(?: not?)?(?: (?:more|less|later|earlier|fewer) than)? )${NUMBER}(?:${ECHO})?(?=[ -]?(?:%|percent|(?:business )?days|weeks|months|years|hours|miles))`,
);

const LABEL = /(?:day|week|month|year|section|paragraph|item) $/;

const COUNT = new RegExp(
  String.raw`(?:(\$|\bus(?:d?\s?\$|d))\s?|(?:\b(?=\w)|(?=\.\d))(?<![\w/]|\d[.,]))(?:(${NUMBER})|${IDIOM}|${IMPLIED_ONE})(?:${ECHO})?`,
  'g',
);

/** The quantity that a count makes, and how much of the following text its unit takes. */
const measure = (count: RegExpExecArray, following: string): [Quantity, number] | null => {
  const [whole, currency, written = 'one', ...idioms] = count;
  const idiom = quantifyIdiom(idioms);
  if (idiom) return [idiom, 0];

  const value = parseNumber(written);
  if (currency) {
    if (!count[2]) return null;
    const [suffix = ''] =
      /^k\b|^ (?:(?:us )?dollars\b|usd\b|\(us(?:d| dollars)\))/.exec(following) ?? [];
    return [dollars(suffix === 'k' ? value * 1000 : value), suffix.length];
  }

  const isLabel = LABEL.test(count.input.slice(Math.max(0, count.index - 12), count.index));
  const range = isLabel ? null : RANGE_END.exec(following);
  const rest = following.slice(range?.[0].length).replace(/^[- ]{1,3}/, '');
  for (const [pattern, quantify] of UNITS) {
    const unit = pattern.exec(rest);
    const quantity = unit && quantify(value, unit, written);
    if (quantity)
      return [quantity, unit[0] && !range ? following.length - rest.length + unit[0].length : 0];
  }
  if (whole.includes('$')) return [dollars(value), 0];
  return whole.includes('%') ? [percent(value), 0] : null;
};

const fold = (text = '') => text.replace(/ ?\n ?/g, ' ');

/** Every sum, rate, length of time and distance in tidied text, in order. */
export const readFigures = (text: string, most = Infinity): Figure[] => {
  // "İ" is the one letter that grows in lower case, which would shift the offsets.
  const lower = text.replaceAll('İ', 'I').toLowerCase();
  const figures: Figure[] = [];
  let end = 0;

  for (const count of lower.matchAll(COUNT)) {
    if (figures.length >= most) break;
    const start = count.index;
    if (start < end) continue;
    const countEnd = start + count[0].length;
    const measured = measure(count, lower.slice(countEnd, countEnd + 70).replaceAll('\n', ' '));
    if (!measured) continue;

    end = countEnd + measured[1];
    end += LEADING_ECHO.exec(lower.slice(end, end + 60))?.[0].length ?? 0;
    figures.push({
      ...measured[0],
      start,
      end,
      before: fold(
        lower
          .slice(Math.max(0, start - REACH), start)
          .split(SENTENCE_BREAK)
          .at(-1),
      ),
      after: fold(lower.slice(end, end + REACH).split(SENTENCE_BREAK)[0]),
    });
  }
  return figures;
};

export const monthsOf = (duration: Quantity): number =>
  duration.months ?? Math.round((duration.value / 30) * 100) / 100;
