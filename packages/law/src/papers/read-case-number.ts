import { CASE_NUMBER_LABEL } from './caption';
import { has, loose, repairDigits } from './loose';
import { winnerOf, type Vote } from './votes';

const PART = '[A-Z\\dlo]{1,20}';
const JOINED = `${PART}(?:(?: ?- ?|[/:.])${PART}){0,7}`;
const SPACED =
  '(?:\\d{2,4}[ -](?:[A-Z]{1,4}|M[\\dl])|[A-Z]{2,4}(?: ?\\d{2,4})?(?<!NO|BOX|ID|STE|APT|OF)) (?=\\d{2})';
const NUMBER = new RegExp(
  `(?<![\\w$,/-])(?:${SPACED})?${JOINED}(?: (?:SC|RC|CC|SP|CA|GC|NC)\\b(?: \\d\\d\\b)?)?(?![\\w/-]|,\\d)`,
  'g',
);
const OTHER_NUMBER =
  /^(\d\d?[/.-]\d\d?[/.-](\d\d|20\d\d)|(\d{3}[-.])?\d{3}[-.]\d{4}|(?!SC|CV)[A-Z]{2} \d{5}(-\d{4})?|\d+\.\d+|[A-Z-]{2,6}-\d{3}|\d\d?:\d\d(:\d\d)?([AP]M)?)$/;
const COURT_STYLE =
  /^(?=.{8})[\dA-Z -]{0,14}(?<![A-Z]{3})(CV|CIV|SC|CC|CA|LM|LA|AR|SP|LT|DC|JP|LC|M\d)[A-Z]{0,2}[ -]?\d/;
const OTHER_LABEL = loose(/(account|acct|loan|reference|our file|bar|invoice)( no| number)? #? $/);
const LINES_BELOW = 3;

const numbersIn = (line: string) =>
  [...line.matchAll(NUMBER)].filter(
    ({ index, 0: number }) =>
      number.replace(/\D/g, '').length >= 4 &&
      !OTHER_NUMBER.test(number) &&
      !has(line.slice(Math.max(0, index - 30), index), OTHER_LABEL),
  );

// A street number or ZIP code in the next column is shorter than this.
const standsApart = (line = '') =>
  numbersIn(line).find(
    ([number]) => number.length > 6 && !/^\d{5}-\d{4}$|^[A-Z]{3} \d\d \d{4}$/.test(number),
  );

const voteFor = (printed: string, weight: number): Vote<string> => {
  const value = printed
    .replace(/ ?- ?/g, '-')
    .replace(/(?<=C)l/, 'I')
    .replace(/(?<![A-Z])[Oo]+(?=[\dl])|(?<=\d)[Oo]+(?![A-Z])|l/g, repairDigits);
  // Of two readings of one number, the one with fewer stray letters among its digits is the truer.
  const flaws = Number(value !== printed) + (value.match(/\d[SIB]\d|[A-Z]O\d|5C|C1/g)?.length ?? 0);
  return { value, weight: weight / (1 + 4 * flaws) };
};

export const readCaseNumber = (text: string): string | null => {
  const lines = text.replace(/_/g, ' ').split('\n');
  const votes = lines.flatMap((line, at) => {
    const [label] = line.matchAll(CASE_NUMBER_LABEL);
    const styled = numbersIn(line).filter(([number]) => COURT_STYLE.test(number));
    if (!label) return styled.map(([number]) => voteFor(number, 2));

    const rest = line
      .slice(label.index + label[0].length)
      .replace(/^[\s.,:;#)]*(\([^)]{0,30}\)[\s:]*)?/, '');
    const beside = numbersIn(rest).find(({ index }) => index === 0) ?? styled[0];
    if (beside) return voteFor(beside[0], 4);
    const near = [line, lines[at + 1], lines[at - 1], ...lines.slice(at + 2, at + 1 + LINES_BELOW)]
      .map(standsApart)
      .find(Boolean);
    return near ? voteFor(near[0], 1) : [];
  });
  return winnerOf(votes);
};
