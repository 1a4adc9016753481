import { layOut } from '../layout/lay-out';
import { median } from '../statistics';
import { judgeText } from '../text/judge-text';
import type { AnnotatedPage } from './annotations';
import { closeUpStruck, readMarkedUpWords } from './marked-up-text';
import { readArtwork, type Artwork } from './page-artwork';
import type { PdfWord } from './page-words';

export interface TextLayer {
  text: string;
  /**
   * An `illustrated` page's text is sound, but its pictures may hold more. A `sparse` page's may be
   * a short letter on a letterhead, or only what was typed onto a scan.
   */
  state: 'whole' | 'illustrated' | 'sparse' | 'unusable';
}

/** An unmapped character inside a word, as a broken ligature leaves. Bullets stand alone. */
const DAMAGED_WORD =
  /\p{Ll}(?![\t\n])[\p{Cc}\p{Co}\ufffd]|(?![\t\n])[\p{Cc}\p{Co}\ufffd]\p{Ll}|[a-z][ƟƩƫ]/u;
/** A symbol font's boxes and arrows, which may touch a word. */
const SYMBOL = /[\uf020-\uf0ff]/g;
const MIN_JUDGED_CHARACTERS = 60;
const PICTURE_SHARE = 0.12;
const SCAN_SHARE = 0.5;
const BACKDROP_SHARE = 0.9;
/** More than stamps and typed-in values add to a scan. */
const FULL_PAGE_CHARACTERS = 1200;
/** About two lines of letters drawn as outlines. */
const OUTLINED_TEXT_SEGMENTS = 3000;
/** About four degrees, as a share of a quarter turn. */
const STAMP_TILT = 0.045;

/** A crooked stamp's words would each fall into a different line of the text. */
const apartFromStamps = (words: PdfWord[]) => {
  if (words.every(({ tilt }) => tilt === 0)) return [words];
  const usual = median(words.map(({ tilt }) => tilt));
  const isStamp = ({ tilt }: PdfWord) => Math.abs(tilt - usual) > STAMP_TILT;
  return [words.filter((word) => !isStamp(word)), words.filter(isStamp)];
};

const judgeLayer = ({ imageShare, curveSegments }: Artwork, text: string): TextLayer['state'] => {
  const { length } = text.replace(/[\s_]/g, '');
  const isLanguage = ['english', 'foreign'].includes(judgeText(text));
  if (
    DAMAGED_WORD.test(text.replace(SYMBOL, ' ')) ||
    (!isLanguage && length >= MIN_JUDGED_CHARACTERS)
  )
    return 'unusable';

  if (imageShare > SCAN_SHARE && length < FULL_PAGE_CHARACTERS)
    return length < MIN_JUDGED_CHARACTERS ? 'unusable' : 'sparse';
  if (imageShare > PICTURE_SHARE && !isLanguage) return 'unusable';
  // A full page of text over a full-page image is a letterhead, or a scan already recognized.
  const hasPictures = imageShare > (isLanguage ? PICTURE_SHARE : 0) && imageShare < BACKDROP_SHARE;
  const hasOutlines =
    curveSegments > (isLanguage ? Math.max(OUTLINED_TEXT_SEGMENTS, length * 3) : 0);
  return hasPictures || hasOutlines ? 'illustrated' : 'whole';
};

export const readTextLayer = (page: AnnotatedPage): TextLayer => {
  const artwork = readArtwork(page);
  const text = readMarkedUpWords(page, artwork)
    .layers.flatMap(apartFromStamps)
    .sort((a, b) => b.length - a.length)
    .map((words) => closeUpStruck(layOut(words)))
    .filter(Boolean)
    .join('\n\n');
  return { text, state: judgeLayer(artwork, text) };
};
