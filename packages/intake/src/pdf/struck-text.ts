import { heightOf, middleOf, spansCenterOf, touches, widthOf, type Box } from '../layout/boxes';
import { sharesRow, type Word } from '../layout/rows';
import { shareOf } from '../statistics';
import type { AnnotatedPage } from './annotations';
import { isBlank, mayBeBlank } from './blanks';
import { turnBox } from './boxes';
import { colorOf, PIXEL_POINTS, type Artwork, type Shape } from './page-artwork';
import type { Letter, PageText } from './page-text';

/** A line any lower above the baseline is an underline or a blank. */
const MIN_RISE_EMS = 0.17;
/** A broader pen is a highlighter. */
const MAX_THICKNESS_EMS = 0.22;
const MAX_WAVER_EMS = 0.6;
const MAX_DASH_EMS = 1.5;
const MIN_DARKNESS = 0.35;
const MIN_STRUCK_SHARE = 0.7;
const CORNER_POINTS = 0.6;
const MAX_RULE_POINTS = 4;
/** How far a line may run on past the letters that it strikes. */
const OVERRUN_EMS = { exact: 0.06, oneSpace: 0.35, widestSpace: 0.65, byHand: 1.2, inRed: 4 };

const isSameLength = (a: Box, b: Box) => Math.abs(widthOf(a) - widthOf(b)) < 0.2;

/** A program can strike part of a word. A line drawn by hand takes each word whole or not at all. */
const lettersAlong = (line: Box, text: PageText, canStrike: (word: Word) => boolean) => {
  const level = middleOf(line);
  const crossed = (left: number, right: number) =>
    text.wordsIn({ left, top: level, right, bottom: level }).filter(canStrike);
  const words = crossed(line.left, line.right).map(text.lettersOf);
  if (words.length === 0) return [];

  const isAtLetterEdge = (end: number) =>
    crossed(end - PIXEL_POINTS, end + PIXEL_POINTS)
      .flatMap(text.lettersOf)
      .some(({ left, right }) =>
        [left, right].some((edge) => Math.abs(edge - end) < PIXEL_POINTS),
      ) || crossed(end, Infinity).length === 0;
  const isCrossed = (letter: Letter) => spansCenterOf(line, letter);
  return isAtLetterEdge(line.left) && isAtLetterEdge(line.right)
    ? words.flat().filter(isCrossed)
    : words.filter((letters) => shareOf(letters, isCrossed) >= MIN_STRUCK_SHARE).flat();
};

const runsThrough = (line: Shape, { baseline, size }: Word) =>
  baseline - middleOf(line) > size * MIN_RISE_EMS &&
  line.thickness < size * MAX_THICKNESS_EMS &&
  heightOf(line) < size * MAX_WAVER_EMS;

/** A side of a box, or one of the short strokes that a signature is saved as. */
const isPartOfDrawing = (line: Shape, joined: Shape[]) =>
  joined.some(
    (other) =>
      (widthOf(other) < MAX_RULE_POINTS && heightOf(other) > MAX_RULE_POINTS) ||
      (other.kind === 'outline' && heightOf(other) > 0 && !spansCenterOf(other, line)),
  );

/** Where lines are set close, an underline runs through the line below. */
const underlinesRowAbove = (line: Shape, { word }: Letter, text: PageText) => {
  const level = middleOf(line);
  return text
    .wordsIn({ ...line, top: level - (word.baseline - level), bottom: level })
    .some((above) => above.baseline < level && !sharesRow(above, word));
};

/** Tells a strike from a rule, a blank or a highlight that happens to cross the letters. */
const isStrike = (page: AnnotatedPage, artwork: Artwork, line: Shape, letters: Letter[]) => {
  const size = Math.min(...letters.map(({ word }) => word.size));
  const { red, green, blue, opacity } = colorOf(page, line);
  const darkness = (1 - 0.3 * red - 0.6 * green - 0.1 * blue) * opacity;
  const alike = artwork.shapes.filter((other) => isSameLength(other, line));
  const isDash =
    widthOf(line) < size * MAX_DASH_EMS &&
    alike.some(
      (other) =>
        other.top === line.top && other.left !== line.left && touches(other, line, size * 0.7),
    );
  const joined = artwork.shapes.filter((other) => touches(other, line, CORNER_POINTS));
  if (darkness < MIN_DARKNESS || isDash || isPartOfDrawing(line, joined)) return false;

  const overrun =
    Math.max(
      Math.abs(Math.min(...letters.map(({ left }) => left)) - line.left),
      Math.abs(Math.max(...letters.map(({ right }) => right)) - line.right),
    ) / size;
  // Blanks and ruled paper are there before the text is. So is a leader, hidden behind its labels.
  if (!letters.every((letter) => artwork.isPaintedOver(line, letter))) {
    const hidesLine = (ground: Shape) =>
      ground.thickness > MAX_RULE_POINTS && artwork.isPaintedOver(ground, line);
    return overrun < OVERRUN_EMS.exact && !joined.some(hidesLine);
  }
  const isOneOfSet = alike.filter((other) => other.left === line.left).length > 2;
  if (isOneOfSet) return overrun < OVERRUN_EMS.oneSpace;
  if (red > 2 * Math.max(green, blue)) return overrun < OVERRUN_EMS.inRed;
  return overrun < (mayBeBlank(line, letters) ? OVERRUN_EMS.widestSpace : OVERRUN_EMS.byHand);
};

/** The letters of each stretch that is struck out. In any doubt, text is live. */
export const findStruck = (page: AnnotatedPage, artwork: Artwork, text: PageText): Letter[][] => {
  const marked = page.annotations.strikes.map((box) =>
    lettersAlong(turnBox(box, text.turn), text, () => true),
  );
  const drawn = artwork.shapes
    .filter((shape) => widthOf(shape) > heightOf(shape))
    .map((line) => {
      const letters = lettersAlong(line, text, (word) => runsThrough(line, word));
      if (!letters[0] || underlinesRowAbove(line, letters[0], text)) return [];
      text.countComparisons(artwork.shapes.length * 2);
      const isStruck =
        isStrike(page, artwork, line, letters) && !isBlank(line, letters, artwork, text);
      return isStruck ? letters : [];
    });
  return [...marked, ...drawn].filter((letters) => letters.length > 0);
};
