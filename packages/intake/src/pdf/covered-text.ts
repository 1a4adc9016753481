import { spansCenterOf, touches, widen } from '../layout/boxes';
import { neighbors } from '../lists';
import type { GrayImage } from '../photos/gray-image';
import type { AnnotatedPage } from './annotations';
import { turnBox } from './boxes';
import { colorOf, type Artwork, type Shape } from './page-artwork';
import type { Letter, PageText } from './page-text';
import type { PdfWord } from './page-words';
import type { PdfPage } from './pdfium';
import { pixelsIn, rasterize } from './rasterize';
import { createWebBarTest } from './web-bars';

const PIXELS = 1_000_000;
const PAPER_WHITE = 0.95;
const MIN_PATCH_POINTS = 3;
/** A shape with nearly all of its words on top of it is a background painted after a footer. */
const MIN_COVERED_SHARE = 0.1;
const FRAME_POINTS = 3;
const MAX_OVERRUN_EMS = 4;
/** Fewer are only where a value overflows its blank. */
const MIN_OVERPRINTED_WORDS = 3;
const SIDES = ['left', 'top', 'right', 'bottom'] as const;

const isWhite = (page: PdfPage, shape: Shape) => {
  const { red, green, blue, opacity } = colorOf(page, shape);
  return Math.min(red, green, blue, opacity) > PAPER_WHITE;
};

const isFramed = (page: PdfPage, patch: Shape, shapes: Shape[]) =>
  shapes.some(
    (frame) =>
      frame.isStroked &&
      SIDES.every((side) => Math.abs(frame[side] - patch[side]) < FRAME_POINTS) &&
      !isWhite(page, { ...frame, kind: 'outline' }),
  );

const hides = (patch: Shape, letter: Letter) =>
  letter.text !== '_' &&
  spansCenterOf(patch, letter) &&
  patch.top < letter.top &&
  letter.bottom < patch.bottom + 1;

const cutsWord = (patch: Shape, letters: Letter[]) =>
  neighbors(letters).some(
    ([a, b]) => hides(patch, a) !== hides(patch, b) && /^\p{L}{2}/u.test(a.text + b.text),
  );

const fits = (patch: Shape, letters: Letter[]) =>
  SIDES.every((side) =>
    letters.some(
      (letter) => Math.abs(letter[side] - patch[side]) < letter.word.size * MAX_OVERRUN_EMS,
    ),
  );

/**
 * The letters that were whited out, as PDF editors do to change or remove them. What any other
 * patch hides still binds, so the words on that patch are an `overlay`, to be read apart.
 */
export const findCovered = (page: AnnotatedPage, artwork: Artwork, text: PageText) => {
  let webBarTest: ReturnType<typeof createWebBarTest> | undefined;
  const isWebBar = (patch: Shape) => (webBarTest ??= createWebBarTest(page, text))(patch);

  let image: GrayImage | undefined;
  const blank = new Map<Letter, boolean>();
  const looksBlank = (letter: Letter) => {
    if (!blank.has(letter)) {
      image ??= rasterize(page, PIXELS);
      const rows = pixelsIn(page, image, turnBox(widen(letter, -0.5), 4 - text.turn));
      blank.set(
        letter,
        rows.every((row) => row.every((pixel) => pixel > PAPER_WHITE * 255)),
      );
    }
    return blank.get(letter);
  };

  const judge = (patch: Shape): { whitedOut?: Letter[]; overlay?: PdfWord[] } => {
    const words = text.wordsIn(patch);
    const isOlder = ({ start }: PdfWord) =>
      artwork.isPaintedOver(patch, { object: text.objectAt(start) });
    const older = words.filter(isOlder).map(text.lettersOf);
    if (older.length <= words.length * MIN_COVERED_SHARE) return {};

    const typed = new Set(words.filter((word) => !isOlder(word)));
    const typedNear = (letter: Letter) =>
      (typed.size > 0 ? text.wordsIn(widen(letter, letter.word.size, letter.word.size)) : [])
        .filter((word) => typed.has(word) && word.size < letter.word.size * 2)
        .flatMap(text.lettersOf)
        .filter((other) => touches(other, letter, other.word.size * 0.3));
    const hidden = older.map((letters) => letters.filter((letter) => hides(patch, letter)));
    const isWhiteOut =
      isWhite(page, patch) &&
      fits(patch, older.flat()) &&
      !isWebBar(patch) &&
      !older.some((letters) => cutsWord(patch, letters)) &&
      !isFramed(page, patch, artwork.shapes);
    if (isWhiteOut) {
      // A patch may be clipped or see-through, so the page as shown has the last word.
      const isGone = (letter: Letter) => typedNear(letter).length > 0 || looksBlank(letter);
      return { whitedOut: hidden.filter((letters) => letters.every(isGone)).flat() };
    }
    const isOverprinted = (letter: Letter) =>
      /\p{L}/u.test(letter.text) && typedNear(letter).some((other) => spansCenterOf(other, letter));
    const overprinted = hidden.filter((letters) => letters.some(isOverprinted));
    return overprinted.length < MIN_OVERPRINTED_WORDS ? {} : { overlay: [...typed] };
  };

  const patches = artwork.shapes
    .filter(({ followsText, kind }) => followsText && kind === 'solid')
    .filter(({ thickness }) => thickness >= MIN_PATCH_POINTS)
    .map(judge);
  return {
    whitedOut: patches.flatMap(({ whitedOut = [] }) => whitedOut),
    overlay: patches.flatMap(({ overlay = [] }) => overlay),
  };
};
