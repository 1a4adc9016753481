import { touches, type Box } from '../layout/boxes';
import type { Word } from '../layout/rows';
import { median, shareOf } from '../statistics';
import { eraseRules } from './erase-rules';
import { evenLighting } from './even-lighting';
import { plainImage, WHITE, type GrayImage } from './gray-image';
import type { LitPage } from './page-cells';
import { isDoubtful, isLikely, readLines, type RecognizedWord } from './read-lines';
import { findTextLines } from './text-lines';

const SHRINK = 4;
/** A headline's letters are this many ems of the usual type tall, or else this many pixels. */
const MIN_EMS = 2;
const MIN_PIXELS = 80;

const boxOf = ({ left, right, baseline, size }: Word): Box => ({
  left,
  right,
  top: baseline - size * 0.75,
  bottom: baseline,
});

const scaled = (word: RecognizedWord, scale: number) => ({
  ...word,
  left: word.left * scale,
  right: word.right * scale,
  baseline: word.baseline * scale,
  size: word.size * scale,
});

/** A small copy of the page, lit anew and without the given words. */
const shrink = async (page: LitPage, without: RecognizedWord[]): Promise<GrayImage> => {
  const unlit = plainImage(Math.ceil(page.width / SHRINK), Math.ceil(page.height / SHRINK));
  const { pixels, width, height } = unlit;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) pixels[y * width + x] = page.lightAt(x * SHRINK, y * SHRINK);
  }
  const small = await evenLighting(unlit);
  for (const word of without) {
    const { left, right, top, bottom } = boxOf(scaled(word, 1 / SHRINK));
    for (let y = Math.max(Math.floor(top), 0); y <= bottom; y++)
      small.pixels.fill(WHITE, y * width + Math.max(left, 0), y * width + right + 1);
  }
  return small;
};

const isWordLike = ({ text }: Word) => /[\p{L}\d$%]{2}/u.test(text);

const readsWell = (line: RecognizedWord[]) =>
  line.some((word) => isLikely(word) && isWordLike(word)) && shareOf(line, isDoubtful) <= 0.5;

/**
 * Adds the type that is too large to read at full size, where its letters pass for drawings and
 * their strokes for rules or shadows. It replaces whatever was read in its place.
 */
export const withHeadlines = async (page: LitPage, lines: RecognizedWord[][]) => {
  const words = lines.flat();
  const least = Math.min(median(words.map(({ size }) => size)) * MIN_EMS, MIN_PIXELS);
  const body = new Set(
    lines.filter(readsWell).flatMap((line) => line.filter(({ size }) => size < least)),
  );
  const small = eraseRules(await shrink(page, [...body]));
  // A lone shape is a logo or a piece of the paper's edge.
  const found = findTextLines(small, least / SHRINK).filter(({ letters }) => letters.length > 1);
  const headlines = (await readLines(found))
    .filter(readsWell)
    .flatMap((line) => line.map((word) => scaled(word, SHRINK)))
    .filter((word) => word.size >= least && (isLikely(word) || isWordLike(word)));
  const isReplaced = (word: RecognizedWord) =>
    !body.has(word) && headlines.some((headline) => touches(boxOf(headline), boxOf(word)));
  return [...words.filter((word) => !isReplaced(word)), ...headlines];
};
