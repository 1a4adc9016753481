import { STATE_CODES } from '@evenhand/api';
import { companyAtStart, namesBusiness } from './business-words';
import { COURT_NAME, DEFENDANT_LINE, VERSUS_LINE } from './caption';
import { has, loose, upTo } from './loose';
import {
  capitalizedRunOf,
  firstOfTwo,
  isHeadingOrLabel,
  leftColumnOf,
  tidyName,
  withoutDescription,
} from './party-name';
import { joinWrapped, needEachOther } from './wrapped-name';

const FIELD_NOTE = loose(/^\([^)]{0,60}\)[:;.]?|^name[:;]/);
const ADDRESS = loose(
  /^((?!20\d\d-)\d{1,6}(-\d+)?[ ](?!.{0,80}\b(LLC|LP|INC|CORP)\b)\w|P O box|C\/O\b|\(\d{3}\))/,
  new RegExp(`, (?!PA|CO)(${STATE_CODES.join('|')})$`),
);
const RULE = /^[-_= ]{6}|^[xX]$/;
const MIXED_CASE = /^\P{Ll}{0,9}\p{Ll}{2}/u;
const BLOCK_LINES = 12;

const nameIn = (lines: string[], { sideBySide = false, followsLabel = false } = {}) => {
  // An address above the name is the court's.
  const first = lines.findIndex((line) => !has(leftColumnOf(line), ADDRESS));
  const block = first < 0 ? [] : lines.slice(first);
  if (sideBySide) return tidyName(firstOfTwo(block[0] ?? ''));
  const filled = block.filter(leftColumnOf);
  const parts = withoutDescription(upTo(filled.map(leftColumnOf).join('\n'), ADDRESS))
    .split('\n')
    .map((column, at) => ({
      words: capitalizedRunOf(column),
      isInCaption: followsLabel || leftColumnOf(filled[at] ?? '') !== filled[at],
    }))
    .filter(({ words }) => words && !isHeadingOrLabel(words));
  // A name that wraps keeps one style of capitals, which tells its lines from their neighbors.
  const surest = parts.find(({ words }) => companyAtStart(words).length > 8) ?? parts[0];
  const isMixed = MIXED_CASE.test(surest?.words ?? '');
  const own = parts.filter(
    ({ words }) =>
      words.length < 6 || !/\p{L}{4}/u.test(words) || MIXED_CASE.test(words) === isMixed,
  );
  return tidyName(joinWrapped(own));
};

const isEdge = (line: string) => {
  const column = leftColumnOf(line);
  return (
    RULE.test(line) ||
    isHeadingOrLabel(withoutDescription(column)) ||
    (!column && /^\p{L}/u.test(line))
  );
};

/** Where two columns are read by turns, a line of the right one can fall inside a name. */
const goesOnAbove = (above: string, below: string, isByTurns: boolean) => {
  const column = leftColumnOf(above);
  if (!column || isEdge(above) || has(column, ADDRESS)) return false;
  return (
    (isByTurns && leftColumnOf(below) === below && !companyAtStart(column)) ||
    withoutDescription(column) !== column ||
    needEachOther(column, leftColumnOf(below))
  );
};

/** The name in the lines that end with the one at `at`. */
export const nameAbove = (lines: string[], at: number, sideBySide = false): string | null => {
  const upward = lines.slice(Math.max(0, at - BLOCK_LINES), at + 1).reverse();
  const block: string[] = [];
  let isByTurns = false;
  for (const [step, line] of upward.entries()) {
    const column = leftColumnOf(line);
    if (!isEdge(line)) {
      if (column) block.unshift(line);
      continue;
    }
    isByTurns ||= block[0] ? !column && !has(line, COURT_NAME) : step > 0;
    const above = upward[step + 1] ?? '';
    const isTop = block[0]
      ? RULE.test(line) || !goesOnAbove(above, block[0], isByTurns)
      : column && !leftColumnOf(above).endsWith(',');
    if (isTop) break;
  }
  return nameIn(block, { sideBySide });
};

export const isName = (line: string): boolean => tidyName(leftColumnOf(line)) !== null;

const continues = (above: string, line: string) => {
  const words = leftColumnOf(line);
  if (line.includes(':') || companyAtStart(above)) return false;
  return namesBusiness(capitalizedRunOf(words)) || needEachOther(above, words);
};

/** The first name in the lines that follow a label. */
export const nameBelow = (lines: string[], sideBySide: boolean): string | null => {
  const entry = lines.map((line) => line.replace(FIELD_NOTE, '').trim()).join('\n');
  const filled = withoutDescription([VERSUS_LINE, DEFENDANT_LINE].reduce(upTo, entry))
    .split('\n')
    .filter((line) => !isEdge(line) && capitalizedRunOf(leftColumnOf(line)));
  const start = filled.findIndex(isName);
  const block = start < 0 ? [] : filled.slice(start);
  const end = block.findIndex((line, at) => at > 0 && !continues(block[at - 1] ?? '', line));
  // A filing stamp's "Jo Park," can stand beside the label, with the plaintiff on the next line.
  if (end === 1 && block[0]?.endsWith(',') && !namesBusiness(block[0])) return null;
  return nameIn(end < 0 ? block : block.slice(0, end), { sideBySide, followsLabel: true });
};
