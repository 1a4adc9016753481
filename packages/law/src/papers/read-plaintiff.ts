import { companyAtStart } from './business-words';
import { DEFENDANT_LINE, INLINE_VERSUS, VERSUS_LINE } from './caption';
import { endOfLast, has, loose, upTo } from './loose';
import { isName, nameAbove, nameBelow } from './name-block';
import { linesOf } from './paper-text';
import { capitalizedRunOf, leftColumnOf, tidyName, withoutDescription } from './party-name';

const ROLE = '(plaintiff|petitioner|claimant|judgment creditor)(s| \\(s\\))?';
const LABEL_BEFORE = loose(
  new RegExp(
    `(?<!(for|of|to) (the )?)${ROLE}( / [a-z]{6,12}( or in re)?| s name| name)?( \\([^)]{1,70}\\))?[ ]?[:;]( /s/)?`,
  ),
  new RegExp(`name of ${ROLE}:|sued by plaintiff|plaintiff being|that is suing\\) is:?`),
);
const LABEL_ALONE = loose(
  new RegExp(
    `(?<!(for|(?<!name )of|to|as|by|the|named) )${ROLE}(?=[,.]?($|\\t| ?[)§|:(/-])|, (vs?\\b|case|index)|,? (name|case|index|civil|vs?\\b|defendant))`,
  ),
);
const CLOSING_LABEL = loose(new RegExp(`${ROLE}[,:]`));
const WRAPPED_LAWYERS_LABEL = loose(/(attorneys?|counsel) for( the)?\n(?=plaintiff)/);
const DEFENDANT_LABEL = loose(/defendant|respondent/);
const IS_PLAINTIFF = loose(/\b(is|as) (the )?plaintiff\b(?!\.)/);
const IN_SENTENCE = loose(new RegExp(`${ROLE},?[ ](is[ ])?`));
// Columns may be parted by colons, or by section marks or brackets that were read as letters.
const ODD_DIVIDER = /^(?:plaintiffs?(?! :),?|-?vs?\.?-?|- ?against ?-) ([S$8IJl15:])(?: |$)/im;
const RUNS_INTO_NAME = /\b[a-z]{2,20} [a-z]{2,20},?(?: [A-Z&][\w&'.,-]{0,20}){1,8}(?<!\.)$/;
// A longer line is several run together, so what stood above a label is lost.
const LONGEST_CAPTION_LINE = 200;

/** A form's entries may be read before their labels, which puts the defendant under "Plaintiff:". */
const endsOnDefendantLabel = (lines: string[]) => {
  const at = lines.findIndex((line) => has(line, DEFENDANT_LINE) && line.endsWith(':'));
  return at >= 0 && at + 1 < lines.length && !lines.slice(at + 1).some(isName);
};

const afterLabel = (line: string, at: number, lines: string[]) => {
  const end = endOfLast(line, LABEL_BEFORE);
  if (end === 0) return null;
  const rest = line.slice(end).replace(/^[:\s]+/, '');
  if (!rest && endsOnDefendantLabel(lines.slice(at + 1, at + 6))) return null;
  const sideBySide = !leftColumnOf(rest) && has(rest, DEFENDANT_LABEL);
  return nameBelow([sideBySide ? '' : rest, ...lines.slice(at + 1, at + 5)], sideBySide);
};

const aboveLabel = (line: string, at: number, lines: string[]) => {
  if (line.length > LONGEST_CAPTION_LINE) return null;
  if (!has(line, LABEL_ALONE) && !has(line, VERSUS_LINE)) return null;
  if (has(line, VERSUS_LINE)) return nameAbove(lines, at - 1);
  const sideBySide = !leftColumnOf(line) && has(line, DEFENDANT_LABEL);
  const above = nameAbove(lines, at, sideBySide);
  if (above || has(line, CLOSING_LABEL)) return above;
  return nameBelow(lines.slice(at + 1, at + 3), sideBySide);
};

const afterLastWord = (words: string) =>
  words.slice(endOfLast(words, /[:\t]|\b(?!(?:of|and)\b)[a-z]{2,20}\b/g));

const beforeVersus = (line: string, at: number, lines: string[]) => {
  const lead = [INLINE_VERSUS, IS_PLAINTIFF].reduce(upTo, line);
  if (lead === line) return null;
  // In a sentence, the name may have begun on the line before.
  const before = lines[at - 1] ?? '';
  const words = RUNS_INTO_NAME.test(before) ? `${before} ${lead}` : lead;
  return tidyName(afterLastWord(withoutDescription(words)));
};

const inSentence = (line: string) => {
  const [role] = line.matchAll(IN_SENTENCE);
  const rest = role ? line.slice(role.index + role[0].length) : '';
  const run = capitalizedRunOf(upTo(rest, /\b(?!of|and)[a-z]{2}/));
  return rest.startsWith(run)
    ? tidyName(companyAtStart(run) || (/^, (sues|by)/.test(rest.slice(run.length - 1)) ? run : ''))
    : null;
};

/** Tries each way that papers name a plaintiff, the surest first. */
export const readPlaintiff = (text: string): string | null => {
  const divider = ODD_DIVIDER.exec(text)?.[1];
  const unwrapped = text.replace(WRAPPED_LAWYERS_LABEL, (label) => label.replaceAll('\n', ' '));
  const lines = linesOf(unwrapped).map((line) =>
    line
      .split(' ')
      .map((word) => (word === divider ? '|' : word))
      .join(' '),
  );
  for (const read of [afterLabel, aboveLabel, beforeVersus, inSentence]) {
    const name = lines.map(read).find(Boolean);
    if (name) return name;
  }
  return null;
};
