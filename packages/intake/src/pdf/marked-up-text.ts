import type { Box } from '../layout/boxes';
import { sum } from '../statistics';
import { findCorrection, placeInsertion } from './added-text';
import type { AnnotatedPage } from './annotations';
import { turnBox } from './boxes';
import { findCovered } from './covered-text';
import { asWord, findDrawnOver, signsUnder } from './form-boxes';
import { undoLetterSpacing } from './letter-spacing';
import type { Artwork } from './page-artwork';
import { checkWordCount } from './page-limits';
import { indexText, type Letter, type PageText } from './page-text';
import { collectWords, withTextPage, type Edits, type PdfWord } from './page-words';
import { findStruck } from './struck-text';

/** Holds a struck letter's place during layout, where a gap would pass for a table's. */
const STRUCK = '\ufffc';
const STRUCK_STRETCH = /\s{0,2}\ufffc[\s\ufffc]*/g;
const FRINGE_POINTS = 0.4;

/** From the tops of the tall letters to the tails of the low ones. */
const inkBox = (letters: Letter[]): Box => ({
  left: Math.min(...letters.map(({ left }) => left)) - FRINGE_POINTS,
  top: Math.min(...letters.map(({ word }) => word.baseline - word.size * 0.8)),
  right: Math.max(...letters.map(({ right }) => right)) + FRINGE_POINTS,
  bottom: Math.max(...letters.map(({ word }) => word.baseline + word.size * 0.25)),
});

/** Records the edits to the text that runs in one direction. */
const applyMarkup = (page: AnnotatedPage, unturned: Artwork, text: PageText, edits: Edits) => {
  const upright = <Item extends Box>(items: Item[]) =>
    items.map((item) => turnBox(item, text.turn));
  const artwork = { ...unturned, shapes: upright(unturned.shapes) };
  const replace = (letters: Letter[], edit: string) =>
    letters.forEach(({ index }) => edits.set(index, edit));
  const shown = (letter: Letter) => edits.get(letter.index) ?? letter.text;

  const struck = findStruck(page, artwork, text);
  replace(struck.flat(), STRUCK);
  for (const letters of struck) {
    const [first] = letters;
    const typed = first ? findCorrection(first, inkBox(letters), artwork, text) : [];
    if (typed.length === 0 || typed.some(({ start }) => edits.has(start))) continue;
    replace(typed.flatMap(text.lettersOf), '');
    replace(letters.slice(0, 1), typed.map((word) => word.text).join(' '));
  }
  replace(findDrawnOver(artwork, text), '•');
  const { whitedOut, overlay } = findCovered(page, artwork, text);
  replace(whitedOut, '');
  for (const caret of upright(page.annotations.insertions)) {
    const insertion = placeInsertion(caret, text, shown);
    if (insertion) replace([insertion.letter], insertion.text);
  }
  const boxes = upright(page.annotations.checkBoxes);
  for (const box of boxes) replace(signsUnder(box, text), '');
  return {
    overlay,
    checkBoxes: boxes.flatMap((box) => asWord(box, text)),
    struckBoxes: struck.map((letters) => turnBox(inkBox(letters), 4 - text.turn)),
  };
};

/** A page's words as its markup leaves them, in layers that are read apart, and the struck places. */
export const readMarkedUpWords = (page: AnnotatedPage, artwork: Artwork) =>
  withTextPage(page, (textPage) => {
    const printed = collectWords(page, textPage);
    checkWordCount(sum(printed.map((words) => words.length)));
    const edits: Edits = new Map();
    const markup = printed.map((words, turn) =>
      words.length > 0
        ? applyMarkup(page, artwork, indexText(page, textPage, words, turn), edits)
        : undefined,
    );
    const edited = edits.size > 0 ? collectWords(page, textPage, edits) : printed;
    const followsTypedSpace = ({ followsSpace, start }: PdfWord) =>
      followsSpace && !page.direct.FPDFText_IsGenerated(textPage, start - 1);
    for (const words of edited) undoLetterSpacing(words, followsTypedSpace);
    const overlay = new Set(
      markup.flatMap((found) => found?.overlay ?? []).map(({ start }) => start),
    );
    return {
      layers: edited.flatMap((words, turn) => [
        words.filter(({ start }) => !overlay.has(start)).concat(markup[turn]?.checkBoxes ?? []),
        words.filter(({ start }) => overlay.has(start)),
      ]),
      struckBoxes: markup.flatMap((found) => found?.struckBoxes ?? []),
    };
  });

/** Takes struck letters out of text that is laid out, with the spacing that they leave over. */
export const closeUpStruck = (text: string) =>
  text
    .replace(STRUCK_STRETCH, (stretch, index: number) => {
      const isMidSentence = /[\p{Ll},][^\n]/u.test(text.slice(index - 1, index + 1));
      const breaks = isMidSentence && !stretch.includes('\t') ? ['\n\n'] : ['\n\n', '\n', '\t'];
      const end = index + stretch.length;
      const isSpaced =
        stretch.trim() !== stretch && !/^[.,;:)](?!\d)/.test(text.slice(end, end + 2));
      return breaks.find((gap) => stretch.includes(gap)) ?? (isSpaced ? ' ' : '');
    })
    .trim();
