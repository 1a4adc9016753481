import { spansCenterOf, touches, widen } from '../layout/boxes';
import { neighbors } from '../lists';
import type { GrayImage } from '../photos/gray-image';
import { turnBox } from './boxes';
import { colorOf, type Artwork, type Shape } from './page-artwork';
import type { Letter, PageText } from './page-text';
import type { PdfWord } from './page-words';
import type { PdfPage } from './pdfium';
import { pixelsIn, rasterize } from './rasterize';

const PIXELS = 1_000_000;
const PAPER_WHITE = 0.95;
const MIN_PATCH_POINTS = 3;
/** A shape with nearly all of its words on top of it is a background painted after a footer. */
const MIN_COVERED_SHARE = 0.1;
const FRAME_POINTS = 3;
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

/** Letters that were whited out, as PDF editors do to change or remove them. */
export const findCovered = (page: PdfPage, artwork: Artwork, text: PageText): Letter[] => {
  let image: GrayImage | undefined;
  const looksBlank = (letter: Letter) => {
    const core = { ...letter, left: letter.left + 0.5, right: letter.right - 0.5 };
    image ??= rasterize(page, PIXELS);
    return pixelsIn(page, image, turnBox(core, 4 - text.turn)).every((row) =>
      row.every((pixel) => pixel > PAPER_WHITE * 255),
    );
  };

  const lettersUnder = (patch: Shape) => {
    const words = text.wordsIn(patch);
    const isOlder = ({ start }: PdfWord) =>
      artwork.isPaintedOver(patch, { object: text.objectAt(start) });
    const older = words.filter(isOlder).map(text.lettersOf);
    if (older.length <= words.length * MIN_COVERED_SHARE) return [];
    // A stamp or a note lands anywhere, and what it hides still binds.
    if (older.some((letters) => cutsWord(patch, letters))) return [];
    if (isFramed(page, patch, artwork.shapes)) return [];

    const typed = new Set(words.filter((word) => !isOlder(word)));
    const isTypedOver = (letter: Letter) =>
      typed.size > 0 &&
      text
        .wordsIn(widen(letter, letter.word.size, letter.word.size))
        .filter((word) => typed.has(word))
        .flatMap(text.lettersOf)
        .some(
          (other) =>
            other.word.size < letter.word.size * 2 && touches(other, letter, other.word.size * 0.3),
        );
    // A patch may be clipped or see-through, so the page as shown has the last word.
    return older
      .map((letters) => letters.filter((letter) => hides(patch, letter)))
      .filter((hidden) => hidden.every((letter) => isTypedOver(letter) || looksBlank(letter)))
      .flat();
  };

  return artwork.shapes
    .filter(({ followsText, kind }) => followsText && kind === 'solid')
    .filter((shape) => shape.thickness >= MIN_PATCH_POINTS && isWhite(page, shape))
    .flatMap(lettersUnder);
};
