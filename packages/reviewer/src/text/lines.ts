import { listMarkerOf } from './markers';

export interface Line {
  /** Free of markup. A table row keeps one tab between its cells. */
  text: string;
  pageIndex: number;
  followsBlank: boolean;
  isMarkedHeading: boolean;
}

const LINE_BREAK = /\r\n|[\n\r\f\v\u0085\u2028\u2029]/;
const INVISIBLE = /[^\P{C}\t]/gu;
const RULE = /^[-=*|:+\s]{3,}$/;
const MARKED_HEADING = /^#{1,6}\s/;
const DOTTED_LEADER = /(?:\. ?){5,}/g;
const INLINE_CLAUSE_NUMBER = / (?<=[.:!?)"”_] )(\d{1,2})\. (?=[A-Z])/g;
const SHORTEST_RUN_TOGETHER = 600;
const MOST_CELLS = 6;

const plainCharacters = (line: string): string =>
  /[^ -~‘’“”–—]/.test(line)
    ? line
        .replace(/[\uFB00-\uFB06]/g, (ligature) => ligature.normalize('NFKC'))
        .replace(/\u00AD$|[\u2010\u2011]/g, '-')
        .replace(/^[\uE000-\uF8FF]/, '•')
        .replace(INVISIBLE, '')
        .replace(/\p{Zs}/gu, ' ')
        .trim()
    : line;

const withoutMarkdown = (line: string): string =>
  /[#>*_`[\\|]/.test(line)
    ? line
        .replace(/^(?:> ?){1,4}|^#{1,6}\s/, '')
        .replace(/^\* /, '• ')
        .replace(/\\([^\w\s]|_)/g, '$1')
        .replace(/\*{2,3}|`/g, '')
        .replace(/(?<![\w*])(\*|__?)([^\s*_][^*_]{0,300})\1(?![\w*])/g, '$2')
        .replace(/!?\[([^[\]]{0,200})\]\(/g, '$1 (')
        .replace(/^\||\|$/g, '')
        .replace(line.startsWith('|') ? /\|/g : / \| /g, '\t')
        .trim()
    : line;

/** Wide gaps divide cells, unless there are so many that the line is justified prose. */
const withFoldedSpaces = (line: string): string => {
  if (!/\t| {2}/.test(line)) return line;
  const marker = listMarkerOf(line);
  const cells = line
    .slice(marker.length)
    .replace(/\s+/g, (gap) => (gap.length > 2 || gap.includes('\t') ? '\t' : ' '))
    .split('\t');
  const isProse =
    cells.length > MOST_CELLS || cells.slice(0, -1).some((cell) => cell.endsWith('.'));
  return `${marker.trim()} ${cells.join(isProse ? ' ' : '\t')}`.trim();
};

/** Pasted text can lose its line breaks, but its clauses still count up: "... due. 4. Pets ...". */
const splitAtClauseNumbers = (line: string): string[] => {
  if (line.length < SHORTEST_RUN_TOGETHER) return [line];
  const found = [...line.matchAll(INLINE_CLAUSE_NUMBER)];
  const numbers = new Set(found.map(([, number]) => Number(number)));
  const starts = found
    .filter(([, number]) => numbers.has(Number(number) - 1) || numbers.has(Number(number) + 1))
    .map(({ index }) => index);
  return [0, ...starts].map((start, index) => line.slice(start, starts[index]));
};

export const linesOf = (page: string, pageIndex: number): Line[] => {
  const lines: Line[] = [];
  let followsBlank = false;
  for (const raw of page.split(LINE_BREAK).flatMap(splitAtClauseNumbers)) {
    const plain = plainCharacters(raw.trim());
    const text = RULE.test(plain)
      ? ''
      : withFoldedSpaces(withoutMarkdown(plain).replace(DOTTED_LEADER, '\t'));
    if (text) {
      lines.push({ text, pageIndex, followsBlank, isMarkedHeading: MARKED_HEADING.test(plain) });
    }
    followsBlank = !text && lines.length > 0;
  }
  return lines;
};
