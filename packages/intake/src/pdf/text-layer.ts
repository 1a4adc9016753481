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
const MIN_JUDGED_CHARACTERS = 60;
const PICTURE_SHARE = 0.12;
const SCAN_SHARE = 0.5;
const BACKDROP_SHARE = 0.9;
/** More than stamps and typed-in values add to a scan. */
const FULL_PAGE_CHARACTERS = 1200;
/** About two lines of letters drawn as outlines. */
const OUTLINED_TEXT_SEGMENTS = 3000;

const judgeLayer = (page: PdfPage, text: string): TextLayer['state'] => {
  const { length } = text.replace(/[\s_]/g, '');
  const isLanguage = ['english', 'foreign'].includes(judgeText(text));
  if (DAMAGED_WORD.test(text) || (!isLanguage && length >= MIN_JUDGED_CHARACTERS))
    return 'unusable';

  const { imageShare, curveSegments } = measureArtwork(page);
  if (imageShare > SCAN_SHARE && length < FULL_PAGE_CHARACTERS) return 'unusable';
  if (imageShare > PICTURE_SHARE && !isLanguage) return 'unusable';
  // A full page of text over a full-page image is a letterhead, or a scan already recognized.
  const hasPictures = imageShare > (isLanguage ? PICTURE_SHARE : 0) && imageShare < BACKDROP_SHARE;
  const hasOutlines =
    curveSegments > (isLanguage ? Math.max(OUTLINED_TEXT_SEGMENTS, length * 3) : 0);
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
