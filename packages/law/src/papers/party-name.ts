import { STATE_NAMES } from '@evenhand/api';
import {
  COMPANY_ENDING,
  companyAtStart,
  isTail,
  opensWithLegalForm,
  TRADE,
} from './business-words';
import { CASE_NUMBER_LABEL } from './caption';
import { endOfLast, has, loose, upTo } from './loose';

const STATE = `(${Object.values(STATE_NAMES).join('|').toLowerCase()})`;
const COLUMN_EDGE = /[\t§|}*]|(?<!\([^()]{0,40})\)|\s(?!\(U[.SA]{1,5}\))[:(\][]|[-_=]{4}/;
const OTHER_COLUMN = loose(
  /\bin the\b|(small claims |civil |alias |eviction |verified )?(summons|citation|complaint)\b|(for )?court use|electronically|(small claims|court) case|\b(division|DIV\b|dept|precinct|PCT|calendar) \w{1,3}(-\w\w?)?$/,
  /\b(?!court)\w{2,12}:|(street|mailing) address|(our )?(file|receipt|account|reference|filing) (no\b|number|#)|name of|^by\b|\bby [A-Z]\.|\bclerk\b|executive officer/,
  /\b((?<!(portfolio|series|fund)[ ])no|division|div|judge|dept|precinct|calendar|phone|telephone|address|date( \w{4,9})?|amount( claimed)?|(return|filing|hearing) date|filed)( \d|[.]?:|\. \w{0,22}\d)(?!\d{0,2},?[ ](LLC|INC|LP)\b)/,
  /\b(un)?limited (civil|jurisdiction)|\bcivil (action|case)|\bat law\b|(\d\. )?breach of|assigned (to|for)|\bHON\.|\bhonorable|jury (trial|demand)/,
  new RegExp(
    `\\b((fort|el|los|san|santa|st|new|palm|miami|contra|du) )?\\w{3,14} county, ${STATE}$`,
  ),
  /\b(plaintiff|petitioner|claimant|defendant|judgment creditor)|\b(notice|writ|motion|request) (of|to|for)\b|(default|final) judgment/,
  /\b(vs?|versus)\.?\s(?<![A-Z]\w{1,20} V\. (?=\w{1,30},?$))|-against|\S{0,12}\d{5}|\d\d?\/\d\d?\/\d\d/,
);
const DESCRIPTION = loose(
  /[,.;] \b(?<!\b[NPS]\.)an?\b(?![.&])|\b(as )?((?<!\b\w\.[ ]?)an? )?(assignee|successor|subrogee|in interest to)|(, as|\bas trustee|\bas agent)\b|\b(individually|et al|DBA|AKA|FKA)\b|\b[ADF]\/[BKSA]\/[AO]\b|doing business|, (by|its)\b|\band(\/or)?[ ]its\b/,
  /\b(A\/[AP]\/O|C\/O|T\/A|O\/B\/O|S\/B\/M|ASO|ASF)\b|\b(as servicer|trading as|on behalf of|(also|formerly|now) known|(not )?in (its|his|her)\b)/,
  new RegExp(`\\ban?\\s${STATE} (limited|corporation|statutory|banking|non profit)`),
);
const NAME_WORD = String.raw`(?:[\p{Lu}\d]|l(?=\p{Lu})|\(U[.SA]{1,5}\))[\p{L}\d.,'&/!-]{0,40}`;
const NAME_RUN = new RegExp(
  `(?:^(?:of|and|&) )?${NAME_WORD}(?: (?:(?:of|and|the|for|de|la|del|van|von|at|&) ){0,2}${NAME_WORD}){0,11}(?: (?:of(?: the)?|and|&)$)?`,
  'gu',
);
const NOT_A_NAME = loose(
  /\bcourt(s|of|in|at)?\b|county( of|[,.]|$)|^(the )?(state|commonwealth) of|judicial|in and for|division|\b(precinct|department|district|dist|conference|part \w{1,3})\b/,
  /^((name|instructions|the|your|to|and|in|for|of|circuit|first|notice|page|form|attorneys?|civil|small|claims?|action|case|number|law|filed|copy|original|service|debt|limited|seal|styled?|plaintiffs?|endorsed|conformed|received)\W{0,3}){1,4}$|consumer credit transaction|attorneys? for|\bESQ\b|\byou\b/,
  /courthouse|justice (center|of the peace)|hall of justice|\b(branch|venue)$|^(judge|magistrate|commissioner)\b|\bdeputy\b|demand(ante|ado)|last name/,
  new RegExp(`^${STATE}\\W?$`),
);
// A caption whose lines were joined or wrapped anew runs its labels and stamps into the name.
const STRAY_LABEL =
  /\b(?:(?:case|cause|index) no|plaintiff|summons|suite \d+)\b|(?:^|, )\d\d [AP]M\b|[a-z]\d{5}/i;
const TWO_PEOPLE = /^(\S{2,20} (?:\w\. )?\S{3,30}) \S{2,20} (?:\w\. )?\S{3,30}$/;
const KEPT_IN_CAPITALS = /^([^AEIOUY]+|USA?|NA|II+|IV|VI*|[A-Z]?FCU|HOA)$/;
const ABBREVIATED = /^(ST|MR|MRS|DR|JR|SR|LTD|MC)$/;

const MARGIN_TITLE = loose(/^instructions\b/);
const SENTENCE_START =
  /(?<=^|\. )\p{Lu}\p{Ll}{1,12} (?!(of|and|for|at|de|la|del|van|von) )(?=\p{Ll}{2})/gu;

/** A caption line without its margin and whatever the next column adds. */
export const leftColumnOf = (line: string): string =>
  [COLUMN_EDGE, CASE_NUMBER_LABEL, OTHER_COLUMN]
    .map((edge) => upTo(line.replace(MARGIN_TITLE, ''), edge).trim())
    .reduce((shortest, column) => (column.length < shortest.length ? column : shortest));

/** A name ends where the next column's other style of capitals begins. */
const ownWordsOf = (words: string) =>
  words
    .replace(/^(\P{Ll}{10,}) \p{Lu}\p{Ll}{2}.*/u, '$1')
    .replace(/(?<=\p{Ll}{3})(?<! and| the| for) (?!COU)\p{Lu}{5}.*/u, '');

export const isHeadingOrLabel = (words: string): boolean =>
  has(ownWordsOf(words), NOT_A_NAME) && !has(words, COMPANY_ENDING) && !has(words, TRADE);

/** The longest run of capitalized words, which leaves out a form's margin notes. */
export const capitalizedRunOf = (words: string): string =>
  (words.replace(SENTENCE_START, '').match(NAME_RUN) ?? []).reduce(
    (longest, run) => (run.length > longest.length ? run : longest),
    '',
  );

export const withoutDescription = (words: string): string => upTo(words, DESCRIPTION);

/** Where two parties stand side by side, the first, if anything shows where it ends. */
export const firstOfTwo = (line: string): string => {
  const column = leftColumnOf(line);
  if (column !== line) return column;
  const business = companyAtStart(line) || line.slice(0, endOfLast(line, TRADE));
  // An ending with nothing after it is the second party's.
  if (business) return /\p{L}/u.test(line.slice(business.length)) ? business : '';
  return TWO_PEOPLE.exec(line)?.[1] ?? '';
};

/** A comma ends a name, except before a legal form and in "Park, Jo" or "Ames, Bell & Cole". */
const upToComma = (words: string) => {
  const end = [...words.matchAll(/(?<= \S{1,40}), (?!\S{1,20}(?:,| &| and ))/gi)].find(
    ({ index }) => !opensWithLegalForm(words.slice(index + 2)),
  );
  return words.slice(0, end?.index);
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
  if (index > 0 && /^(OF|AND|THE|FOR|AT)$/i.test(word)) return word.toLowerCase();
  if (KEPT_IN_CAPITALS.test(word) && !ABBREVIATED.test(word)) return word;
  return word.charAt(0) + word.slice(1).toLowerCase();
};

/** The name as a person would type it, or null if the words aren't one. */
export const tidyName = (words: string): string | null => {
  const run = upToComma(
    capitalizedRunOf(withoutDescription(words)).replace(/[\p{L}\d]+/gu, repairWord),
  );
  const company = companyAtStart(run);
  const isOneOfTwo = /^,? and /i.test(run.slice(company.length));
  const name = (company && !isOneOfTwo ? company : ownWordsOf(run))
    .replace(/\b(inc|corp|ltd|jr|sr|N\.A|P\.[AC])$/i, '$&.')
    .replace(
      /( (of( the)?|and|&|as)|, \d{1,5}|[,/-]{1,3}|(?<!\b(inc|corp|co|ltd|jr|sr|\w))\.)$/i,
      '',
    );
  if (STRAY_LABEL.test(name) || isTail(name, 1) || /^(of|and|&) /i.test(name)) return null;
  if (!/\p{L}{3}/u.test(name) || isHeadingOrLabel(name) || /^\d+\.|, 20\d\d\b/.test(name))
    return null;
  return /\p{Lu}\p{Ll}{2}|\p{Ll}{4}/u.test(name)
    ? name
    : name.replace(/\p{L}+(?:'S\b)?/gu, inOrdinaryCapitals);
};
