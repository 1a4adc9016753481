import { STATE_CODES } from '@evenhand/api';
import { INLINE_VERSUS, VERSUS_LINE } from './caption';
import { endOfLast, has, loose, upTo } from './loose';
import { linesOf } from './paper-text';
import {
  capitalizedRunOf,
  companyAtStart,
  firstOfTwo,
  isHeadingOrLabel,
  leftColumnOf,
  tidyName,
  withoutDescription,
} from './party-name';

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
const DEFENDANT_LABEL = loose(/defendant|respondent/);
const DEFENDANT_LINE = loose(/^(defendant|respondent)/);
const FIELD_NOTE = loose(/^\([^)]{0,60}\)[:;.]?|^name[:;]/);
const ADDRESS = loose(
  /^(\d{1,6}(-\d+)?[ ](?!.*\b(LLC|LP|INC|CORP)\b)\w|P O box|C\/O\b|\(\d{3}\))/,
  new RegExp(`, (?!PA|CO)(${STATE_CODES.join('|')})$`),
);
const RULE = /^[-_= ]{6}|^[xX]$/;
const IS_PLAINTIFF = loose(/\b(is|as) (the )?plaintiff\b(?!\.)/);
const IN_SENTENCE = loose(new RegExp(`${ROLE},?[ ](is[ ])?`));
// Columns may be parted by colons, or by section marks or brackets that were read as letters.
const ODD_DIVIDER = /^(?:plaintiffs?(?! :),?|-?vs?\.?-?|- ?against ?-) ([S$8IJl15:])(?: |$)/im;
const MIXED_CASE = /^\P{Ll}{0,9}\p{Ll}{2}/u;
const BLOCK_LINES = 7;
// A longer line is several run together, so what stood above a label is lost.
const LONGEST_CAPTION_LINE = 200;

const nameIn = (lines: string[], sideBySide: boolean) => {
  // An address above the name is the court's.
  const first = lines.findIndex((line) => !has(leftColumnOf(line), ADDRESS));
  const block = first < 0 ? [] : lines.slice(first);
  if (sideBySide) return tidyName(firstOfTwo(block[0] ?? ''));
  const columns = block.map(leftColumnOf).filter(Boolean).join('\n');
  const runs = withoutDescription(upTo(columns, ADDRESS)).split('\n').map(capitalizedRunOf);
  const parts = runs.filter((run) => run && !isHeadingOrLabel(run));
  // A name that wraps keeps one style of capitals, which tells its lines from their neighbors.
  const surest = parts.find((part) => companyAtStart(part).length > 8) ?? parts[0] ?? '';
  const isOwn = (part: string) =>
    part.length < 6 || MIXED_CASE.test(part) === MIXED_CASE.test(surest);
  return tidyName(parts.filter(isOwn).join(' '));
};

const blockAbove = (lines: string[], at: number) => {
  const above = lines.slice(Math.max(0, at - BLOCK_LINES), at + 1);
  const block: string[] = [];
  for (const line of above.reverse()) {
    const column = leftColumnOf(line);
    const isEdge =
      RULE.test(line) ||
      isHeadingOrLabel(withoutDescription(column)) ||
      (!column && /^\p{L}/u.test(line));
    if (isEdge && block.length > 0) break;
    if (column && !isEdge) block.unshift(line);
    else if (column) break;
  }
  return block;
};

const blockBelow = (lines: string[]) => {
  const [first = '', second = ''] = [VERSUS_LINE, DEFENDANT_LINE]
    .reduce(upTo, lines.join('\n'))
    .split('\n')
    .map((line) => line.replace(FIELD_NOTE, '').trim())
    .filter((line) => tidyName(leftColumnOf(line)));
  const wraps =
    !companyAtStart(first) && !second.includes(':') && companyAtStart(leftColumnOf(second));
  return wraps ? [first, second] : [first];
};

const afterLabel = (line: string, at: number, lines: string[]) => {
  const end = endOfLast(line, LABEL_BEFORE);
  if (end === 0) return null;
  const rest = line.slice(end).replace(/^[:\s]+/, '');
  const sideBySide = !leftColumnOf(rest) && has(rest, DEFENDANT_LABEL);
  return nameIn(blockBelow([sideBySide ? '' : rest, ...lines.slice(at + 1, at + 4)]), sideBySide);
};

const aboveLabel = (line: string, at: number, lines: string[]) => {
  if (line.length > LONGEST_CAPTION_LINE) return null;
  if (!has(line, LABEL_ALONE) && !has(line, VERSUS_LINE)) return null;
  if (has(line, VERSUS_LINE)) return nameIn(blockAbove(lines, at - 1), false);
  const sideBySide = !leftColumnOf(line) && has(line, DEFENDANT_LABEL);
  return (
    nameIn(blockAbove(lines, at), sideBySide) ??
    nameIn(blockBelow(lines.slice(at + 1, at + 3)), sideBySide)
  );
};

const beforeVersus = (line: string) => {
  const lead = [INLINE_VERSUS, IS_PLAINTIFF].reduce(upTo, line);
  if (lead === line) return null;
  return tidyName(lead.slice(endOfLast(lead, /[:\t]|\b(?!of|and)[a-z]{2,20}\b/g)));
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
  const lines = linesOf(text).map((line) =>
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
