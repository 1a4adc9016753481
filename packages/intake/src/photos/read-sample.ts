import { widthOf } from '../layout/boxes';
import { range } from '../lists';
import { sum, totalLength } from '../statistics';
import { sideBySide } from './letters';
import { toStrip } from './line-strip';
import { readLines, type RecognizedWord } from './read-lines';
import type { TextLine } from './text-lines';

const SAMPLE_LINES = 4;
const SURE_WORD = 0.8;
// The next two are in the network's columns. The first is several seconds of work.
const MAX_UNPROVEN = 50_000;
const SNIPPET = 250;
const SNIPPETS = 24;
/** In letter heights. */
const MIN_RISE = 0.2;
const MIN_UPRIGHT_ODDS = 1.5;

const sureWords = (lines: RecognizedWord[][]) =>
  lines.flat().filter(({ confidence }) => confidence >= SURE_WORD);

const countLetters = (words: RecognizedWord[]) =>
  totalLength(words.flatMap(({ text }) => text.match(/[a-z]{4,}/i) ?? []));

/** A pattern reads as one or two characters over and over. */
const isVaried = ({ text }: RecognizedWord) => new Set(text.match(/[a-z\d]/gi)).size > 3;

const columnsOf = (line: TextLine) => toStrip(line).width;

const startOf = (line: TextLine): TextLine => {
  const right = line.left + widthOf(line) * Math.min(SNIPPET / columnsOf(line), 1);
  return { ...line, right };
};

/** Picks at even steps along the lines laid end to end, so that flecks don't crowd out the text. */
const spreadOver = (lines: TextLine[]) => {
  let total = 0;
  const ends = lines.map((line) => (total += widthOf(line)));
  const picked = range(SNIPPETS).map((at) =>
    ends.findIndex((end) => end > (at * total) / SNIPPETS),
  );
  return lines.filter((_, index) => picked.includes(index));
};

/** A weave makes more lines than any page, so they are read only if words show among them. */
const probe = async (lines: TextLine[]) => {
  const snippets = spreadOver(lines).map(startOf);
  const words = sureWords(await readLines(snippets)).filter(isVaried);
  return { sample: [], unread: words.length > 0 ? lines : [], letters: countLetters(words) };
};

/** More letters rise above their neighbors than hang below them, unless the page is upside down. */
const looksUpright = (lines: TextLine[]) => {
  const countUneven = (edge: 'top' | 'bottom') =>
    lines.flatMap(({ letters, letterHeight }) =>
      sideBySide(letters).filter(([a, b]) => Math.abs(a[edge] - b[edge]) > letterHeight * MIN_RISE),
    ).length;
  return countUneven('top') > countUneven('bottom') * MIN_UPRIGHT_ODDS;
};

/**
 * Reads a little of a page, or all of one that looks upright. Gives the number of letters in a few
 * lines' confident words, and what is left to read.
 */
export const readSample = async (lines: TextLine[]) => {
  if (sum(lines.map(columnsOf)) > MAX_UNPROVEN) return probe(lines);
  // The very widest may be the paper's edges.
  const start = Math.min(Math.floor(lines.length / 4), SAMPLE_LINES);
  const sampleOf = <Line>(all: Line[]) => all.slice(start, start + SAMPLE_LINES);
  // A few lines cost half as much again by themselves as among the rest.
  if (looksUpright(lines)) {
    const read = await readLines(lines);
    return { sample: read, unread: [], letters: countLetters(sureWords(sampleOf(read))) };
  }
  const sample = await readLines(sampleOf(lines));
  const unread = lines.toSpliced(start, SAMPLE_LINES);
  return { sample, unread, letters: countLetters(sureWords(sample)) };
};
