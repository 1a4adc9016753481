import type { Word } from '../layout/rows';
import { checkRawLength } from '../refusals';
import { scratchDouble, scratchFloat, type PdfPage } from './pdfium';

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

const toCharacter = (code: number) => {
  if (code === LINE_END_HYPHEN) return '-';
  return code > 0x10ffff ? '\ufffd' : String.fromCodePoint(code);
};

const collectWords = (pdfPage: PdfPage, textPage: number) => {
  const { direct: api, scratch } = pdfPage;
  const wordsByTurn: Word[][] = [[], [], [], []];
  let turn = 0;
  let last: { word: Word; baseline: number } | undefined;

  // A box holds left, top, right and bottom, and each quarter turn moves them one place along.
  const boxSide = (side: number) =>
    scratchFloat(pdfPage, (side + 4 - turn) % 4) * (turn < 2 ? 1 : -1);

  const startWord = (index: number, followsSpace: boolean) => {
    api.FPDFText_GetMatrix(textPage, index, scratch);
    const turns = Math.atan2(scratchFloat(pdfPage, 1), scratchFloat(pdfPage, 0)) / QUARTER_TURN;
    const scale = Math.hypot(scratchFloat(pdfPage, 2), scratchFloat(pdfPage, 3));
    turn = (Math.round(turns) + 4) % 4;
    api.FPDFText_GetCharOrigin(textPage, index, scratch, scratch + 8);
    const baseline = scratchDouble(pdfPage, 1 - (turn % 2)) * (turn === 1 || turn === 2 ? 1 : -1);
    api.FPDFText_GetLooseCharBox(textPage, index, scratch);
    const height = Math.abs(boxSide(1) - boxSide(3));
    const statedSize = Math.abs(api.FPDFText_GetFontSize(textPage, index)) * scale;
    // Bitmap fonts state their size in units of their own.
    const size = Math.max(statedSize < height / 3 ? height * 1.4 : statedSize, 1);
    const word = { text: '', left: boxSide(0), right: boxSide(2), baseline, size, followsSpace };
    // The text layer of a crooked scan slopes, so a line keeps the baseline that it began with.
    if (
      last &&
      Math.abs(word.left - last.word.right) < size * MAX_SPACE_EMS &&
      Math.abs(baseline - last.baseline) < size * MAX_RISE_EMS
    ) {
      word.baseline = last.word.baseline;
    }
    last = { word, baseline };
    if (Math.abs(turns - Math.round(turns)) < MAX_TILT) wordsByTurn[turn]?.push(word);
    return word;
  };

  // Some Mac programs leave a font's space unmapped, so that it reads as "!" or the like.
  const isDisguisedSpace = (index: number, code: number) =>
    code < DIGIT_ZERO &&
    api.FPDFText_GetCharBox(textPage, index, scratch, scratch + 8, scratch + 16, scratch + 24) &&
    scratchDouble(pdfPage, 3) - scratchDouble(pdfPage, 2) < INKLESS_HEIGHT;

  let word: Word | undefined;
  let previous = { code: 0, left: 0, bottom: 0 };
  const count = api.FPDFText_CountChars(textPage);
  checkRawLength(count);
  for (let index = 0; index < count; index++) {
    const code = api.FPDFText_GetUnicode(textPage, index);
    // PDFium's guesses at line ends are wrong on turned pages, so position decides those.
    if (code === CARRIAGE_RETURN || code === LINE_FEED) continue;
    if (isSpace(code) || isDisguisedSpace(index, code)) {
      word = undefined;
      continue;
    }
    api.FPDFText_GetLooseCharBox(textPage, index, scratch);
    if (
      !word ||
      boxSide(0) - word.right > word.size * MAX_LETTER_GAP_EMS ||
      previous.left - boxSide(0) > word.size * MAX_LETTER_GAP_EMS ||
      Math.abs(boxSide(3) - previous.bottom) > word.size * MAX_RISE_EMS ||
      (code === UNDERSCORE) !== (previous.code === UNDERSCORE)
    ) {
      word = startWord(index, !word);
    }
    word.text += toCharacter(code);
    word.right = Math.max(word.right, boxSide(2));
    previous = { code, left: boxSide(0), bottom: boxSide(3) };
  }
  return wordsByTurn;
};

/**
 * The page's words for each of the four directions that text can run in, placed as they would be
 * with that direction turned upright.
 */
export const readWords = (pdfPage: PdfPage): Word[][] => {
  const textPage = pdfPage.api.FPDFText_LoadPage(pdfPage.page);
  try {
    return collectWords(pdfPage, textPage);
  } finally {
    pdfPage.api.FPDFText_ClosePage(textPage);
  }
};
