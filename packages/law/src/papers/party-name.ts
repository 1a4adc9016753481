import { CASE_NUMBER_LABEL } from './caption';
import { has, loose, upTo } from './loose';

const COLUMN_EDGE = /[\t§|}*]|(?<!\([^()]{0,40})\)|\s[:(\][]|\sS$|[-_=]{4}/;
const OTHER_COLUMN = loose(
  /\bin the\b|(small claims |civil |alias |eviction |verified )?(summons|citation|complaint)\b|for court use|electronically/,
  /\b(no|division|div|judge|dept|precinct|calendar|phone|telephone|address|date( \w{4,9})?|amount( claimed)?|(return|filing|hearing) date|filed)( \d|[.]?:|\. \w*\d)/,
  /\b(plaintiff|petitioner|claimant|defendant|judgment creditor)|\b(notice|writ|motion|request) (of|to|for)\b|(default|final) judgment/,
  /\b(vs?|versus)\.?\s(?<![A-Z]\w+ V\. (?=\w+,?$))|-against|\S{0,12}\d{5}|\d\d?\/\d\d?\/\d\d/,
);
const DESCRIPTION = loose(
  /[,.;] \ban?\b(?![.&])|\b(as )?(assignee|successor)|\b(AS|individually|et al|DBA|AKA|FKA)\b|\b[ADF]\/[BKSA]\/[AO]\b|doing business|, (by|its)\b/,
);
const COMPANY_ENDING =
  /\b(L\.?L\.?[CP]|P?LLC|L\.?P|[Il]nc|Corp(oration)?|Ltd|N\.A|P\.C|FSB|Credit Union)\b\.?/gi;
const NAME_RUN =
  /(?:[\p{Lu}\d]|l(?=\p{Lu}))[\p{L}\d.,'&/!-]{0,40}(?: (?:(?:of|and|the|de|la|del|van|von|at|&) ){0,2}(?:[\p{Lu}\d]|l(?=\p{Lu}))[\p{L}\d.,'&/!-]{0,40}){0,11}(?: (?:of|and|&)$)?/gu;
const NOT_A_NAME = loose(
  /\bcourts?\b(?! (apartments|LLC|LP|holdings))|county( of|,|$)|^(the )?(state|commonwealth) of|judicial|\b(division|precinct|department|district|part \w{1,3})\b/,
  /^(name|instructions|enter|the|you|your|to|and|first|notice|page|form|attorneys?)\W*$|consumer credit transaction|attorneys? for|\bESQ\b|\byou\b/,
);
const KEPT_IN_CAPITALS = /^([^AEIOUY]+|USA?|NA|II+|IV|VI*|[A-Z]?FCU|HOA)$/;
const ABBREVIATED = /^(ST|MR|MRS|DR|JR|SR|LTD|MC)$/;

/** A caption line without its margin number and whatever the next column adds. */
export const leftColumnOf = (line: string): string =>
  [COLUMN_EDGE, CASE_NUMBER_LABEL, OTHER_COLUMN]
    .reduce(upTo, line.replace(/^\d{1,2}(\s|$)/, ''))
    .trim();

export const isHeadingOrLabel = (words: string): boolean =>
  has(words, NOT_A_NAME) && !has(words, COMPANY_ENDING);

/** The longest run of capitalized words, which leaves out a form's margin notes. */
export const capitalizedRunOf = (words: string): string =>
  (words.match(NAME_RUN) ?? []).reduce(
    (longest, run) => (run.length > longest.length ? run : longest),
    '',
  );

export const withoutDescription = (words: string): string => upTo(words, DESCRIPTION);

/** The words through the first "LLC", "Inc." or the like, or nothing. */
export const companyAtStart = (words: string): string => {
  const [ending] = words.matchAll(COMPANY_ENDING);
  return ending ? words.slice(0, ending.index + ending[0].length) : '';
};

const repairWord = (word: string) => {
  if (!/^[015]?\p{L}[\p{L}015]+$/u.test(word) || /^(1st|5th)$/i.test(word)) return word;
  const inCapitals = /^[\p{Lu}015l]{3,}$/u.test(word) && !/^.ll$/.test(word);
  const repaired = word.replace(/0/g, 'o').replace(/5/g, 's');
  if (inCapitals) return repaired.replace(/[1l]/g, 'I').toUpperCase();
  return repaired
    .replace(/1/g, 'l')
    .replace(/^./, (first) => (/^\d/.test(word) ? first.toUpperCase() : first));
};

const inOrdinaryCapitals = (word: string, index: number) => {
  if (index > 0 && /^(OF|AND|THE|AT)$/.test(word)) return word.toLowerCase();
  if (KEPT_IN_CAPITALS.test(word) && !ABBREVIATED.test(word)) return word;
  return word.charAt(0) + word.slice(1).toLowerCase();
};

/** The name as a person would type it, or null if the words aren't one. */
export const tidyName = (words: string): string | null => {
  const name = capitalizedRunOf(withoutDescription(words))
    .replace(/[\p{L}\d]+/gu, repairWord)
    .replace(/( (of|and|&)|[,/-]{1,3}|(?<!\b(inc|corp|co|ltd|jr|sr|\w))\.)$/i, '');
  if (!/\p{L}{3}/u.test(name) || isHeadingOrLabel(name)) return null;
  return /\p{Ll}{3}/u.test(name) ? name : name.replace(/\p{L}+('S\b)?/gu, inOrdinaryCapitals);
};
