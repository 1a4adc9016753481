import { CASE_NUMBER_LABEL } from './caption';
import { has, loose, repairDigits } from './loose';
import { linesOf } from './paper-text';
import { winnerOf, type Vote } from './votes';

const PART = '(?:[A-Z\\dlo]|cv){1,22}';
// Where a number's own hyphens are tight, a spaced one starts the next part of a stamp.
const NEXT_FIELD = '(?<=\\w-\\w{1,22}) - [A-Z]{3}';
const JOINED = `${PART}(?:(?!${NEXT_FIELD})(?: ?- ?|[/:.])${PART}){0,7}`;
const SPACED =
  '(?:\\d[\\dO]{1,3}[ -](?:[A-Z]{1,4}|M[\\dl])|(?:C[VCA]|CIV|CV[A-Z]|SC|DC|LT|CACE|CO(?:CE|NO|SO|WE))(?: ?\\d{2,4})?) (?=\\d{2})';
const NUMBER = new RegExp(
  `(?<![\\w$,/-])(?:${SPACED})?${JOINED}(?: (?:SC|RC|CC|SP|CA|GC|NC)\\b(?: \\d\\d\\b)?)?(?![\\w/-]|,\\d)`,
  'g',
);
// Dates, phones, ZIP codes, statutes, form numbers and times.
const OTHER_NUMBER =
  /^(\d\d?[/.-]\d\d?[/.-](\d\d|20\d\d)|(\d{3}[-.])?\d{3}[-.]\d{4}|(?!SC|CV)[A-Z]{2} ?\d{5}(-\d{4})?|\d+\.\d+|[A-Z-]{2,6}-\d{3}|\d\d?:\d\d(:\d\d)?([AP]M)?)$/;
const COURT_STYLE =
  /^(?=.{8})[\dA-Z -]{0,14}(?<![A-Z]{3})(CV|CIV|SC|CC|CA|LM|LA|AR|SP|LT|DC|JP|LC|M\d)[A-Z]{0,2}[ -]?\d/;
// A year with a case type and a serial, as a clerk's stamp prints them without any label.
const STAMP_STYLE =
  /^((20)?[1-3]\d[ -]?[A-Z]{1,5}[ -]?\d{4}|(\d\d-)?20[1-3]\d-\d{4,8}-[A-Z]{2}|[A-Z]{1,4}-(20)?[1-3]\d-\d{5}|\d{4,7}\/20[1-3]\d|20[1-3]\d(-\d{5}|[1-6]\d{6})$)/;
const CASE_TYPE = /(?<=\d\d[ -]?)(ca|cc|sc|sp|lm|la|ar)(?=[ -]?\d{3})/gi;
const STAMP_LINES = 20;
const OTHER_LABEL = loose(
  /(account|acct|loan|reference|(our|firm|attorney|officer) file|bar|invoice|form|receipt|attorney|atty|firm|license|\bID|filing|envelope)( no| number)? #? $/,
);
// A lawyer's own number, unless it is in a court's style.
const FILE_LABEL = loose(/(?<!(court|action) )\b(file|matter)( no| number)? #? $/);
const BARE_LABEL = /\bN[Oo0][.,:]{1,2} ?$/;
const STRAY_LETTERS =
  /(?<=\d)[OoIS]{1,8}(?=[\dl])|(?<=\d)[OoI]{1,8}(?![A-Z])|(?<!(^|[^A-Z])[A-Z])[Oo]{1,8}(?=\d)|l/g;
const LINES_BELOW = 3;

const repair = (number: string) =>
  number
    .replace(/ ?- ?/g, '-')
    .replace(/(?<=C)l/, 'I')
    .replace(/(?<=^|[ -]|^(20)?2\d)5C(?![A-Z])/, 'SC')
    .replace(STRAY_LETTERS, repairDigits);

const isLabeledOtherwise = (number: string, before: string) =>
  has(before, OTHER_LABEL) || (has(before, FILE_LABEL) && !COURT_STYLE.test(number));

const numbersIn = (line: string) =>
  [...line.matchAll(NUMBER)].filter(
    ({ index, 0: number }) =>
      number.replace(/\D/g, '').length >= 4 &&
      !OTHER_NUMBER.test(repair(number)) &&
      !isLabeledOtherwise(number, line.slice(Math.max(0, index - 30), index)),
  );

// A street number or ZIP code in the next column is shorter than this.
const standsApart = (line = '') =>
  numbersIn(line).find(([number]) => number.length > 6 && !/^\d{5}-\d{4}$/.test(number));

// Of two readings of one number, the one that needs no repair is the truer.
const voteFor = (printed: string, weight: number): Vote<string> => {
  const value = repair(printed);
  return { value, weight: value === printed ? weight : weight / 5 };
};

const stampedIn = (lines: string[]) =>
  lines
    .slice(0, STAMP_LINES)
    .flatMap(numbersIn)
    .flatMap(([number]) => (STAMP_STYLE.test(repair(number)) ? voteFor(number, 1) : []));

export const readCaseNumber = (text: string): string | null => {
  const lines = linesOf(text.replace(/_/g, ' ').replace(CASE_TYPE, (type) => type.toUpperCase()));
  const votes = lines.flatMap((line, at) => {
    const [label] = line.matchAll(CASE_NUMBER_LABEL);
    const styled = numbersIn(line).filter(
      ({ index, 0: number }) =>
        COURT_STYLE.test(number) || (number.length > 6 && BARE_LABEL.test(line.slice(0, index))),
    );
    if (!label) return styled.map(([number]) => voteFor(number, 2));

    const rest = line
      .slice(label.index + label[0].length)
      .replace(/^[\s.,:;#)]*(\([^)]{0,30}\)[\s:]*)?/, '');
    const beside =
      numbersIn(rest).find(({ index }) => index === 0) ??
      (/^\d/.test(rest) ? undefined : styled[0]);
    if (beside) return voteFor(beside[0], 4);
    const near = [line, lines[at + 1], lines[at - 1], ...lines.slice(at + 2, at + 1 + LINES_BELOW)]
      .map(standsApart)
      .find(Boolean);
    return near ? voteFor(near[0], 1) : [];
  });
  return winnerOf(votes.length > 0 ? votes : stampedIn(lines));
};
