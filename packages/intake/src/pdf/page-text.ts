import { touches, type Box } from '../layout/boxes';
import { range } from '../lists';
import { createPlaceReader } from './character-places';
import { createComparisonCounter } from './page-limits';
import type { ListedPage } from './page-objects';
import { isLineEnd, toCharacter, turnedSide, type PdfWord } from './page-words';

/** Its box runs from the baseline to the height of a small letter. */
export interface Letter extends Box {
  index: number;
  text: string;
  object: number;
  word: PdfWord;
}

export type PageText = ReturnType<typeof indexText>;

const SMALL_LETTER_EMS = 0.5;
/** Letters taller than this, in points, are a watermark's. */
const MAX_LETTER_HEIGHT = 20;
/** About what callers go on to spend on each word or letter that they look up. */
const COMPARISONS_PER_FIND = 20;
const ROWS_PER_COMPARISON = 4;

const boxOf = ({ left, right, baseline, size }: PdfWord): Box => ({
  left,
  top: baseline - size * SMALL_LETTER_EMS,
  right,
  bottom: baseline,
});

/** Looks up the words that run in one direction, and their letters, by place. */
export const indexText = (
  pdfPage: ListedPage,
  textPage: number,
  words: PdfWord[],
  turn: number,
) => {
  const { direct: api } = pdfPage;
  const { readBox } = createPlaceReader(pdfPage, textPage);
  const rows: { baseline: number; words: PdfWord[] }[] = [];
  for (const word of words) {
    const row = rows[rows.length - 1];
    if (row?.baseline === word.baseline) row.words.push(word);
    else rows.push({ baseline: word.baseline, words: [word] });
  }

  const countComparisons = createComparisonCounter();

  const wordsIn = (box: Box) => {
    const found: PdfWord[] = [];
    for (const row of rows) {
      if (row.baseline <= box.top || row.baseline > box.bottom + MAX_LETTER_HEIGHT) continue;
      countComparisons(row.words.length);
      for (const word of row.words) if (touches(boxOf(word), box)) found.push(word);
    }
    countComparisons(rows.length / ROWS_PER_COMPARISON + found.length * COMPARISONS_PER_FIND);
    return found;
  };

  const objectAt = (index: number) => api.FPDFText_GetTextObject(textPage, index);

  const readLetters = (word: PdfWord) =>
    range(word.end - word.start).flatMap((offset): Letter[] => {
      const index = word.start + offset;
      const code = api.FPDFText_GetUnicode(textPage, index);
      if (isLineEnd(code)) return [];
      const object = objectAt(index);
      readBox(index);
      const [left, right] = [turnedSide(pdfPage, turn, 0), turnedSide(pdfPage, turn, 2)];
      return [{ ...boxOf(word), left, right, index, text: toCharacter(code), object, word }];
    });

  const known = new Map<PdfWord, Letter[]>();
  const lettersOf = (word: PdfWord) => {
    const letters = known.get(word) ?? readLetters(word);
    known.set(word, letters);
    countComparisons(letters.length * COMPARISONS_PER_FIND);
    return letters;
  };

  return { turn, words, wordsIn, objectAt, lettersOf, countComparisons };
};
