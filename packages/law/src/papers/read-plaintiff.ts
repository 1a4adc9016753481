import { VERSUS_LINE } from './caption';
import { endOfLast, has, loose, upTo } from './loose';
import {
  capitalizedRunOf,
  companyAtStart,
  isHeadingOrLabel,
  leftColumnOf,
  tidyName,
  withoutDescription,
} from './party-name';

const ROLE = '(plaintiff|petitioner|claimant|judgment creditor)(s| \\(s\\))?';
const LABEL_BEFORE = loose(
  new RegExp(
    `(?<!(for|of|to) (the )?)${ROLE}( / [a-z ()]{6,20}| s name| name| \\(name\\))?[ ]?[:;]( /s/)?`,
  ),
  new RegExp(`name of ${ROLE}:|sued by plaintiff|that is suing\\) is:?`),
);
const LABEL_ALONE = loose(
  new RegExp(
    `(?<!(for|of|to|as|by|the|named) )${ROLE}(?=[,.]?($|\\t| ?[)§|:(/-])|, (vs?\\b|case|index)|,? (name|case|index|civil|vs?\\b|defendant))`,
  ),
);
const DEFENDANT_LABEL = loose(/defendant|respondent/);
const FIELD_NOTE = loose(/^\s?\([^)]{0,60}\):?|^\s?name:/);
const ADDRESS = loose(
  /^(\d{1,6}(-\d+)?[ ](?!.*\b(LLC|LP|INC|CORP)\b)\w|P O box|C\/O\b|\(\d{3}\))|, [A-Z]{2}$/,
);
const RULE = /^[-_= ]{6}|^[xX]$/;
const INLINE_VERSUS =
  /,? (?:[Pp]laintiffs?,? |PLAINTIFFS?,? )?(?:vs?\.?|V[Ss]\.?|versus|-against-)\s/;
const IN_SENTENCE = loose(new RegExp(`${ROLE},?[ ](is[ ])?`));
const BLOCK_LINES = 7;

/** Where two parties stand side by side, only a company's ending or a wide gap shows where the first ends. */
const firstOfTwo = (line: string) =>
  line.includes('\t') ? leftColumnOf(line) : companyAtStart(line);

const nameIn = (block: string[], sideBySide: boolean) => {
  if (sideBySide) return tidyName(firstOfTwo(block[0] ?? ''));
  const columns = block.map(leftColumnOf).filter(Boolean).join('\n');
  const runs = withoutDescription(upTo(columns, ADDRESS)).split('\n').map(capitalizedRunOf);
  return tidyName(runs.filter((run) => run && !isHeadingOrLabel(run)).join(' '));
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
  const [first = '', second = ''] = lines
    .map((line) => line.replace(FIELD_NOTE, '').trim())
    .filter(leftColumnOf);
  const wraps =
    !companyAtStart(first) && !second.includes(':') && companyAtStart(leftColumnOf(second));
  return wraps ? [first, second] : [first];
};

const afterLabel = (line: string, at: number, lines: string[]) => {
  const end = endOfLast(line, LABEL_BEFORE);
  if (end === 0) return null;
  const rest = line.slice(end).replace(/^[:\s]+/, '');
  const sideBySide = !leftColumnOf(rest) && has(rest, DEFENDANT_LABEL);
  return nameIn(blockBelow([rest, ...lines.slice(at + 1, at + 4)]), sideBySide);
};

const aboveLabel = (line: string, at: number, lines: string[]) => {
  if (!has(line, LABEL_ALONE) && !has(line, VERSUS_LINE)) return null;
  const sideBySide =
    has(line, DEFENDANT_LABEL) && !INLINE_VERSUS.test(line) && !has(line, VERSUS_LINE);
  const above = nameIn(blockAbove(lines, has(line, VERSUS_LINE) ? at - 1 : at), sideBySide);
  if (above || has(line, VERSUS_LINE)) return above;
  const below = upTo(upTo(lines.slice(at + 1, at + 3).join('\n'), VERSUS_LINE), DEFENDANT_LABEL);
  return nameIn(blockBelow(below.split('\n')), sideBySide);
};

const beforeVersus = (line: string) => {
  if (!INLINE_VERSUS.test(line)) return null;
  const lead = upTo(line, INLINE_VERSUS);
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
  const lines = text.split('\n').map((line) => line.slice(0, 300));
  const [name] = [afterLabel, aboveLabel, beforeVersus, inSentence].flatMap((read) =>
    lines.flatMap((line, at) => read(line, at, lines) ?? []),
  );
  return name ?? null;
};
