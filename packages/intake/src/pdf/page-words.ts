import type { Word } from '../layout/rows';
import { checkRawLength } from '../refusals';
import { createPlaceReader } from './character-places';
import type { ListedPage } from './page-objects';
import { scratchDouble, scratchFloat, type PdfPage } from './pdfium';

export interface PdfWord extends Word {
  /** Its characters' places in the page's text, from `start` up to but not including `end`. */
  start: number;
  end: number;
  /** Its angle from the nearest quarter turn, as a share of one. */
  tilt: number;
  /** The sum of the gaps between its letters. */
  slack: number;
}

/** What to read in place of the character at each place. */
export type Edits = Map<number, string>;

const LINE_END_HYPHEN = 2;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const DIGIT_ZERO = 0x30;
const UNDERSCORE = 0x5f;
const INKLESS_HEIGHT = 0.05;
const MAX_LETTER_GAP_EMS = 0.3;
const MAX_SPACE_EMS = 0.7;
const MAX_RISE_EMS = 0.22;
const QUARTER_TURN = Math.PI / 2;
/** Text tilted further than this share of a quarter turn is a watermark. */
const MAX_TILT = 0.2;

const isSpace = (code: number) => code === 0x20 || code === 0xa0 || code === 0x09;

export const isLineEnd = (code: number) => code === CARRIAGE_RETURN || code === LINE_FEED;

export const toCharacter = (code: number) => {
  if (code === LINE_END_HYPHEN) return '-';
  return code > 0x10ffff ? '\ufffd' : String.fromCodePoint(code);
};

/** A box holds left, top, right and bottom, and each quarter turn moves them one place along. */
export const turnedSide = (pdfPage: PdfPage, turn: number, side: number) =>
  scratchFloat(pdfPage, (side + 4 - turn) % 4) * (turn < 2 ? 1 : -1);

/**
 * The page's words for each of the four directions that text can run in, placed as they would be
 * with that direction turned upright.
 */
export const collectWords = (pdfPage: ListedPage, textPage: number, edits?: Edits) => {
  const { direct: api, scratch } = pdfPage;
  const { readOrigin, readBox } = createPlaceReader(pdfPage, textPage);
  const wordsByTurn: PdfWord[][] = [[], [], [], []];
  let turn = 0;
  let last: { word: Word; baseline: number } | undefined;

  const boxSide = (side: number) => turnedSide(pdfPage, turn, side);

  const startWord = (index: number, followsSpace: boolean) => {
    api.FPDFText_GetMatrix(textPage, index, scratch);
    const turns = Math.atan2(scratchFloat(pdfPage, 1), scratchFloat(pdfPage, 0)) / QUARTER_TURN;
    const scale = Math.hypot(scratchFloat(pdfPage, 2), scratchFloat(pdfPage, 3));
    turn = (Math.round(turns) + 4) % 4;
    readOrigin(index);
    const baseline = scratchDouble(pdfPage, 1 - (turn % 2)) * (turn === 1 || turn === 2 ? 1 : -1);
    readBox(index);
    const height = Math.abs(boxSide(1) - boxSide(3));
    const statedSize = Math.abs(api.FPDFText_GetFontSize(textPage, index)) * scale;
    // Bitmap fonts state their size in units of their own.
    const size = Math.max(statedSize < height / 3 ? height * 1.4 : statedSize, 1);
    const tilt = turns - Math.round(turns);
    const [left, right] = [boxSide(0), boxSide(2)];
    const word = {
      text: '',
      left,
      right,
      baseline,
      size,
      followsSpace,
      start: index,
      end: index,
      tilt,
      slack: 0,
    };
    // The text layer of a crooked scan slopes, so a line keeps the baseline that it began with.
    if (
      last &&
      Math.abs(word.left - last.word.right) < size * MAX_SPACE_EMS &&
      Math.abs(baseline - last.baseline) < size * MAX_RISE_EMS
    ) {
      word.baseline = last.word.baseline;
    }
    last = { word, baseline };
    if (Math.abs(tilt) < MAX_TILT) wordsByTurn[turn]?.push(word);
    return word;
  };

  // Some Mac programs leave a font's space unmapped, so that it reads as "!" or the like.
  const isDisguisedSpace = (index: number, code: number) =>
    code < DIGIT_ZERO &&
    api.FPDFText_GetCharBox(textPage, index, scratch, scratch + 8, scratch + 16, scratch + 24) &&
    scratchDouble(pdfPage, 3) - scratchDouble(pdfPage, 2) < INKLESS_HEIGHT;

  let word: PdfWord | undefined;
  const previous = { code: 0, left: 0, bottom: 0 };

  // A shadow or an outline repeats each letter. A ligature's "ff" shares a place too, in one object.
  const isSecondPrinting = (index: number, { size, end }: PdfWord) => {
    const isShifted = Math.abs(boxSide(3) - previous.bottom) > size * 0.02;
    return (
      Math.abs(boxSide(0) - previous.left) < size * (isShifted ? 0.16 : 0.07) &&
      api.FPDFText_GetTextObject(textPage, index) !== api.FPDFText_GetTextObject(textPage, end - 1)
    );
  };

  const count = api.FPDFText_CountChars(textPage);
  checkRawLength(count);
  for (let index = 0; index < count; index++) {
    const code = api.FPDFText_GetUnicode(textPage, index);
    // PDFium's guesses at line ends are wrong on turned pages, so position decides those.
    if (isLineEnd(code)) continue;
    const edit = edits?.get(index);
    if (edit === '' || isSpace(code) || isDisguisedSpace(index, code)) {
      word = undefined;
      continue;
    }
    readBox(index);
    if (code === previous.code && word && isSecondPrinting(index, word)) continue;
    let left = boxSide(0);
    if (
      !word ||
      left - word.right > word.size * MAX_LETTER_GAP_EMS ||
      previous.left - left > word.size * MAX_LETTER_GAP_EMS ||
      Math.abs(boxSide(3) - previous.bottom) > word.size * MAX_RISE_EMS ||
      (code === UNDERSCORE) !== (previous.code === UNDERSCORE)
    ) {
      word = startWord(index, !word);
      left = word.left;
    } else if (left > previous.left) {
      word.slack += left - word.right;
    }
    word.text += edit ?? toCharacter(code);
    word.end = index + 1;
    word.right = Math.max(word.right, boxSide(2));
    previous.code = code;
    previous.left = left;
    previous.bottom = boxSide(3);
  }
  return wordsByTurn;
};

export const withTextPage = <Result>(pdfPage: PdfPage, use: (textPage: number) => Result) => {
  const textPage = pdfPage.api.FPDFText_LoadPage(pdfPage.page);
  try {
    return use(textPage);
  } finally {
    pdfPage.api.FPDFText_ClosePage(textPage);
  }
};
