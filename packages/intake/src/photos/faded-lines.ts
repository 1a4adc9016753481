import type { Word } from '../layout/rows';
import { median } from '../statistics';
import { WHITE, type GrayImage } from './gray-image';

const MIN_WORDS = 4;
const MIN_FADING = 70;
/** Too pale to read, yet darker than clean paper. */
const TRACE = 225;

/** On the word's line, over one em from `left`. */
const darkestFrom = ({ pixels, width }: GrayImage, left: number, { baseline, size }: Word) => {
  let darkest = WHITE;
  for (let y = Math.round(baseline - size / 2); y < baseline; y++) {
    const start = y * width + Math.round(left);
    for (let x = 0; x < size; x++) darkest = Math.min(darkest, pixels[start + x] ?? WHITE);
  }
  return darkest;
};

/** Whether a line grows pale at an end and goes on as a trace, as it does into glare or blur. */
export const fadesAway = (page: GrayImage, line: Word[]) => {
  const words = line.filter(({ text }) => /^\p{L}{2,}.?$/u.test(text));
  const [first, last] = [line[0], line.at(-1)];
  if (!first || !last || words.length < MIN_WORDS) return false;
  const usual = median(words.map((word) => darkestFrom(page, word.left, word)));
  const fadesAt = (word: Word, end: number, beyond: number) =>
    /\p{L}/u.test(word.text) &&
    darkestFrom(page, end, word) > usual + MIN_FADING &&
    darkestFrom(page, beyond, word) < TRACE;
  return (
    fadesAt(first, first.left, first.left - first.size * 1.3) ||
    fadesAt(last, last.right - last.size, last.right + last.size * 0.3)
  );
};
