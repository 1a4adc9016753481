import { AppError } from '@evenhand/api';
import { paintOf } from './page-artwork';
import {
  areaScale,
  matrixOf,
  pageArea,
  PATH,
  TEXT,
  type ListedPage,
  type Matrix,
} from './page-objects';
import { scratchFloat, type PdfPage } from './pdfium';

// PDFium can't be stopped in mid-call, so what would make a call slow is counted beforehand.

/** A site plan may have one for each label. */
const MAX_ANNOTATIONS = 5000;
/** Some programs store each letter as a piece of its own. */
const MAX_TEXT_PIECES = 100_000;
/** PDFium compares each piece with all those before it on its line. This allows microprint. */
const MAX_PIECES_IN_LINE = 3000;
/** About as many as a whole scan may hold. */
const MAX_WORDS = 60_000;
/** How many times over the things on a page may cover it. */
const MAX_COATS = 500;
const FINE_PEN_POINTS = 2;
/** What a fine line, as in a plan's hatching, costs beside a shape that fills its bounds. */
const FINE_LINE_SHARE = 0.05;
/** Each mark is compared with what is near it. This allows a page that is struck word by word. */
const MAX_COMPARISONS = 20_000_000;

const checkCount = (count: number, limit: number) => {
  if (count > limit) {
    throw new AppError(
      'file_too_large',
      'A page of this PDF has too much on it. Send a simpler copy or photos of the pages.',
    );
  }
};

const boundsOf = (pdfPage: PdfPage, object: number) => {
  const { direct: api, scratch } = pdfPage;
  api.FPDFPageObj_GetBounds(object, scratch, scratch + 4, scratch + 8, scratch + 12);
  const bottom = scratchFloat(pdfPage, 1);
  const width = scratchFloat(pdfPage, 2) - scratchFloat(pdfPage, 0);
  return { bottom, width, height: scratchFloat(pdfPage, 3) - bottom };
};

export const checkBeforeReading = (pdfPage: ListedPage) => {
  checkCount(pdfPage.direct.FPDFPage_GetAnnotCount(pdfPage.page), MAX_ANNOTATIONS);
  let pieces = 0;
  let line: { group?: Matrix; bottom: number; pieces: number } = { bottom: 0, pieces: 0 };
  for (const { object, type, outer: group } of pdfPage.objects) {
    if (type !== TEXT) continue;
    const { bottom, height } = boundsOf(pdfPage, object);
    if (group !== line.group || Math.abs(bottom - line.bottom) > height)
      line = { group, bottom, pieces: 0 };
    checkCount(++line.pieces, MAX_PIECES_IN_LINE);
    checkCount(++pieces, MAX_TEXT_PIECES);
  }
};

const isFineLine = (pdfPage: PdfPage, path: number, outer: Matrix) => {
  const { kind, pen } = paintOf(pdfPage, path, matrixOf(pdfPage, path, outer));
  return kind === 'outline' && pen < FINE_PEN_POINTS;
};

export const checkBeforeDrawing = (pdfPage: ListedPage) => {
  const area = pageArea(pdfPage);
  let coats = 0;
  for (const { object, type, outer } of pdfPage.objects) {
    const { width, height } = boundsOf(pdfPage, object);
    const share = type === PATH && isFineLine(pdfPage, object, outer) ? FINE_LINE_SHARE : 1;
    coats += share * Math.min((width * height * areaScale(outer)) / area, 1);
    checkCount(coats, MAX_COATS);
  }
};

export const checkWordCount = (words: number) => checkCount(words, MAX_WORDS);

export const createComparisonCounter = () => {
  let total = 0;
  return (comparisons: number) => checkCount((total += comparisons), MAX_COMPARISONS);
};
