import { heightOf, middleOf, spansCenterOf, touches, widen } from '../layout/boxes';
import { pitch, sharesRow, type Word } from '../layout/rows';
import { PIXEL_POINTS, type Artwork, type Shape } from './page-artwork';
import type { Letter, PageText } from './page-text';
import type { PdfWord } from './page-words';

/** What is typed into a blank, such as a sum or a date. */
const MAX_VALUE_WORDS = 3;
/** How far a blank's line may lie under the baseline of its label. */
const DROP_EMS = { min: -0.05, max: 0.45 };
/** A word any further from the line may be in another column. */
const LABEL_GAP_EMS = 0.8;
const SAME_LINE_EMS = 0.8;
const NEXT_LINE_EMS = 1.2;
const NEARBY_EMS = 3;
const MIDWAY_EMS = 0.15;
const MIN_LABEL_SIZE = 0.9;

const wordsOf = (letters: Letter[]) => new Set(letters.map(({ word }) => word));

const isRuled = (line: Shape) => heightOf(line) <= line.thickness;

export const mayBeBlank = (line: Shape, letters: Letter[]) =>
  isRuled(line) && wordsOf(letters).size <= MAX_VALUE_WORDS;

const standsOn = (line: Shape, word: Word) => {
  const drop = (middleOf(line) - word.baseline) / word.size;
  return drop > DROP_EMS.min && drop < DROP_EMS.max;
};

/** Where there is a blank already, another line is a strike. */
const hasSecondLine = (line: Shape, { size }: Word, row: Word[], shapes: Shape[]) =>
  row.some((word) => word.text.startsWith('_') && spansCenterOf(word, line)) ||
  shapes.some(
    (other) =>
      (other.left !== line.left || other.top !== line.top) &&
      heightOf(other) < size / 2 &&
      spansCenterOf(other, line) &&
      touches(other, line, size / 2),
  );

/** A program ends its strike exactly where the letters do, but for a space at one end. */
const countFlushEnds = (line: Shape, letters: Letter[]) =>
  (['left', 'right'] as const).filter((side) =>
    letters.some((letter) => Math.abs(letter[side] - line[side]) < PIXEL_POINTS),
  ).length;

/** A footnote's mark, or the upper line of a cell that a table centers the value beside. */
const isMerelyRaised = (label: Word, value: Word, row: Word[]) =>
  label.size < value.size * MIN_LABEL_SIZE ||
  row.some((below) => Math.abs(pitch(label, value) - pitch(value, below)) < MIDWAY_EMS);

/** Whether a line through letters is a blank that they were typed too low on. */
export const isBlank = (line: Shape, letters: Letter[], artwork: Artwork, text: PageText) => {
  const [first] = letters;
  if (!first || !isRuled(line)) return false;
  const { word: value } = first;
  const crossed = wordsOf(letters);
  const othersWithin = (across: number, down: number) =>
    text
      .wordsIn(widen(line, across * value.size, down * value.size))
      .filter((word) => !crossed.has(word));
  const isLabel = (word: Word) => standsOn(line, word);
  const beside = othersWithin(LABEL_GAP_EMS, SAME_LINE_EMS).filter(
    (word) => isLabel(word) || sharesRow(word, value),
  );
  const flushEnds = countFlushEnds(line, letters);
  if (!beside.every(isLabel) || (flushEnds === 2 && beside.length < 2)) return false;
  const row = othersWithin(Infinity, SAME_LINE_EMS);
  if (hasSecondLine(line, value, row, artwork.shapes)) return false;

  const labels = row.filter(isLabel);
  const nextLines = othersWithin(0, NEXT_LINE_EMS);
  const isShortValue =
    mayBeBlank(line, letters) && !nextLines.some(({ left }) => left === value.left);
  // Printed text is stored in reading order, and a form's values before or after it all.
  const isOutOfOrder = (word: PdfWord) =>
    artwork.isPaintedOver({ object: text.objectAt(word.start) }, first) ===
    (isLabel(word) ? word.left < value.left : word.baseline < value.baseline);
  if ([...labels, ...othersWithin(0, NEARBY_EMS)].some(isOutOfOrder)) {
    const hasCaption = nextLines.some(({ size }) => size < value.size);
    return labels.length > 0 || (hasCaption && isShortValue);
  }
  return (
    isShortValue &&
    (flushEnds === 0 || (flushEnds === 1 && beside.length > 0)) &&
    labels.some((label) => !isMerelyRaised(label, value, row))
  );
};
