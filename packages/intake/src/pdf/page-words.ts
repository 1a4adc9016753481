import type { Word } from '../layout/rows';
import { checkRawLength } from '../refusals';
import { scratchDouble, scratchFloat, type PdfPage } from './pdfium';

const LINE_END_HYPHEN = 2;
const UNDERSCORE = 0x5f;
const QUARTER_TURN = Math.PI / 2;
/** Text tilted further than this share of a quarter turn is a watermark. */
const MAX_TILT = 0.2;

const isSpace = (code: number) =>
  code === 0x20 || code === 0xa0 || code === 0x0d || code === 0x0a || code === 0x09;

const toCharacter = (code: number) => {
  if (code === LINE_END_HYPHEN) return '-';
  return code > 0x10ffff ? '\ufffd' : String.fromCodePoint(code);
};

const collectWords = (pdfPage: PdfPage, textPage: number) => {
  const { api, scratch } = pdfPage;
  const wordsByTurn: Word[][] = [[], [], [], []];
  let turn = 0;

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
    if (Math.abs(turns - Math.round(turns)) < MAX_TILT) wordsByTurn[turn]?.push(word);
    return word;
  };

  let word: Word | undefined;
  let previousCode = 0;
  const count = api.FPDFText_CountChars(textPage);
  checkRawLength(count);
  for (let index = 0; index < count; index++) {
    const code = api.FPDFText_GetUnicode(textPage, index);
    if (isSpace(code)) {
      // PDFium's own guesses at line ends are wrong on turned pages, so position decides those.
      if (code === 0x20 || !api.FPDFText_IsGenerated(textPage, index)) word = undefined;
      continue;
    }
    api.FPDFText_GetLooseCharBox(textPage, index, scratch);
    if (
      !word ||
      boxSide(0) > word.right + word.size * 0.3 ||
      boxSide(0) < Math.max(word.left - word.size * 0.1, word.right - word.size * 1.2) ||
      (code === UNDERSCORE) !== (previousCode === UNDERSCORE)
    ) {
      word = startWord(index, !word);
    }
    word.text += toCharacter(code);
    word.right = Math.max(word.right, boxSide(2));
    previousCode = code;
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
