import { layOut } from '../layout/lay-out';
import { judgeText } from '../text/judge-text';
import { measureArtwork } from './page-artwork';
import { readWords } from './page-words';
import type { PdfPage } from './pdfium';

export interface TextLayer {
  text: string;
  /** An `illustrated` page's text is sound, but its pictures may hold more. */
  state: 'whole' | 'illustrated' | 'unusable';
}

/** An unmapped character inside a word, as a broken ligature leaves. Bullets stand alone. */
const DAMAGED_WORD =
  /\p{Ll}(?![\t\n])[\p{Cc}\p{Co}\ufffd]|(?![\t\n])[\p{Cc}\p{Co}\ufffd]\p{Ll}|[a-z][ƟƩƫ]/u;
const MIN_JUDGED_CHARACTERS = 20;
const PICTURE_SHARE = 0.12;
const SCAN_SHARE = 0.5;
const BACKDROP_SHARE = 0.9;
const STAMP_CHARACTERS = 600;
/** About two lines of letters drawn as outlines. */
const OUTLINED_TEXT_SEGMENTS = 3000;

const isBroken = (text: string) => {
  if (DAMAGED_WORD.test(text)) return true;
  const verdict = judgeText(text);
  return text.length >= MIN_JUDGED_CHARACTERS && verdict !== 'english' && verdict !== 'foreign';
};

const judgeLayer = (page: PdfPage, text: string): TextLayer['state'] => {
  if (isBroken(text)) return 'unusable';
  const { imageShare, curveSegments } = measureArtwork(page);
  if (text.length < MIN_JUDGED_CHARACTERS && imageShare + curveSegments > 0) return 'unusable';
  if (text.length <= STAMP_CHARACTERS && imageShare > SCAN_SHARE) return 'unusable';
  // A full page of text over a full-page image is a letterhead, or a scan already recognized.
  const hasPictures = imageShare > PICTURE_SHARE && imageShare < BACKDROP_SHARE;
  const hasOutlines = curveSegments > Math.max(OUTLINED_TEXT_SEGMENTS, text.length * 3);
  return hasPictures || hasOutlines ? 'illustrated' : 'whole';
};

export const readTextLayer = (page: PdfPage): TextLayer => {
  const text = readWords(page)
    .sort((a, b) => b.length - a.length)
    .map(layOut)
    .filter(Boolean)
    .join('\n\n');
  return { text, state: judgeLayer(page, text) };
};
