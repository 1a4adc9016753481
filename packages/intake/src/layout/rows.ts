import { neighbors } from '../lists';
import { median } from '../statistics';

/** A word on an upright page. `baseline` grows downward, and `size` is the type size: one em. */
export interface Word {
  text: string;
  left: number;
  right: number;
  baseline: number;
  size: number;
  /** False for a piece that may belong to the word before it. */
  followsSpace: boolean;
  /** Its place in the order that the file stores text in. A photo has none. */
  start?: number;
  /** How sure recognition was of it, from 0 to 1. A PDF's own text has none. */
  confidence?: number;
}

/** Words that share a baseline, from left to right. */
export interface Row {
  words: Word[];
  left: number;
  right: number;
  baseline: number;
  size: number;
}

/** A row with fewer may be a heading or a table's cell. */
export const MIN_PROSE_WORDS = 6;
const SAME_ROW_EMS = 0.5;
/** Or a line of the next column, set between two lines of this one, would chain them together. */
const MAX_ROW_DEPTH_EMS = 0.7;

export const toRow = (words: Word[]): Row => {
  const longest = words.reduce((a, b) => (b.text.length > a.text.length ? b : a));
  return {
    words: words.sort((a, b) => a.left - b.left),
    left: words.reduce((left, word) => Math.min(left, word.left), Infinity),
    right: words.reduce((right, word) => Math.max(right, word.right), -Infinity),
    baseline: longest.baseline,
    size: longest.size,
  };
};

export const groupIntoRows = (words: Word[]): Row[] => {
  const groups: { words: Word[]; top: Word; anchor: Word }[] = [];
  for (const word of words.toSorted((a, b) => a.baseline - b.baseline)) {
    const group = groups.at(-1);
    if (group && sharesRow(group.anchor, word) && pitch(group.top, word) < MAX_ROW_DEPTH_EMS) {
      group.words.push(word);
      if (word.text.length > group.anchor.text.length) group.anchor = word;
    } else {
      groups.push({ words: [word], top: word, anchor: word });
    }
  }
  return groups.map((group) => toRow(group.words));
};

export const withoutWords = (rows: Row[], words: Word[]) => {
  if (words.length === 0) return rows;
  const unwanted = new Set(words);
  return groupIntoRows(rows.flatMap((row) => row.words.filter((word) => !unwanted.has(word))));
};

type Placed = Pick<Word, 'baseline' | 'size'>;

/** The distance from one baseline down to another, in ems. A large title counts for little. */
export const pitch = (above: Placed, below: Placed) =>
  (below.baseline - above.baseline) /
  Math.min(Math.max(above.size, below.size), 1.6 * Math.min(above.size, below.size));

export const stepOf = ([above, below]: [Row, Row]) => below.baseline - above.baseline;

export const sharesRow = (a: Placed, b: Placed) => Math.abs(pitch(a, b)) < SAME_ROW_EMS;

/** The usual width of a space, leaving out gaps too wide to be one. */
export const spaceWidth = (rows: Row[]) =>
  median(
    rows.flatMap(({ words, size }) =>
      neighbors(words)
        .map(([a, b]) => b.left - a.right)
        .filter((gap) => gap > size * 0.1 && gap < size * 1.5),
    ),
  );

/** The parts of the rows that start between two vertical lines. */
export const sliceRows = (rows: Row[], left: number, right: number) =>
  groupIntoRows(
    rows.flatMap((row) => row.words.filter((word) => word.left >= left && word.left < right)),
  );
