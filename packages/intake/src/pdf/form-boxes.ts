import { centerOf, heightOf, middleOf, spansCenterOf, touches, widthOf } from '../layout/boxes';
import { sharesRow, type Word } from '../layout/rows';
import { EMPTY_BOX, EMPTY_BOX_SIGN, TICKED_BOX } from '../text/check-boxes';
import type { Annotations } from './annotations';
import type { Artwork, Shape } from './page-artwork';
import type { PageText } from './page-text';
import type { PdfWord } from './page-words';

type CheckBox = Annotations['checkBoxes'][number];

const LABEL_REACH_POINTS = 40;
const MIN_TICK_EMS = 0.25;
const MAX_TICK_EMS = 3;
const OPENS_BOX = new RegExp(`^(?:\\[[_\\]]*$|${EMPTY_BOX_SIGN.source})`, 'u');

/** The box printed under a form's check box, and the symbol that draws its tick. */
export const signsUnder = (box: CheckBox, text: PageText) =>
  text
    .wordsIn(box)
    .filter((word) => /^(?:.|[[\]_]+)$/u.test(word.text))
    .flatMap(text.lettersOf)
    .filter((letter) => spansCenterOf(box, letter));

/** A form's check box as a word on the line of its label, if it has one. */
export const asWord = (box: CheckBox, text: PageText): PdfWord[] => {
  const center = centerOf(box);
  const drop = ({ baseline, size }: Word) => Math.abs(baseline - size * 0.3 - middleOf(box));
  const [label] = text
    .wordsIn({ ...box, right: box.right + LABEL_REACH_POINTS })
    .filter((word) => word.left > center)
    .sort((a, b) => drop(a) - drop(b) || a.left - b.left);
  if (!label) return [];
  const right = Math.min(box.right, label.left - label.size * 0.25);
  return [{ ...label, text: box.isTicked ? TICKED_BOX : EMPTY_BOX, left: box.left, right }];
};

/** Printed boxes with something drawn or typed askew over them, which may or may not be a tick. */
export const findDrawnOver = (artwork: Artwork, text: PageText) =>
  text.words
    .filter((word) => OPENS_BOX.test(word.text))
    .flatMap((word) => text.lettersOf(word).slice(0, 1))
    .filter((sign) => {
      const { size } = sign.word;
      const inside = { ...sign, top: sign.bottom - size * 0.8, right: sign.left + size * 0.8 };
      const isDrawnTick = (mark: Shape) =>
        touches(mark, inside) &&
        Math.min(widthOf(mark), heightOf(mark)) > size * MIN_TICK_EMS &&
        Math.max(widthOf(mark), heightOf(mark)) < size * MAX_TICK_EMS &&
        artwork.isPaintedOver(mark, sign);
      text.countComparisons(artwork.shapes.length);
      return (
        artwork.shapes.some(isDrawnTick) ||
        text.wordsIn(inside).some((word) => word.text.length <= 3 && !sharesRow(word, sign.word))
      );
    });
