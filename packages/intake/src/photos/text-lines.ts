import { heightOf, middleOf, touches, widen, widthOf, type Box } from '../layout/boxes';
import { range } from '../lists';
import { quantile, sum } from '../statistics';
import { bridgeRuns, findBlobs, type Blob } from './blobs';
import { cutOut } from './cut-out';
import type { GrayImage } from './gray-image';
import { findLetters, MAX_TITLE, MIN_LETTER_HEIGHT } from './letters';
import { isRagged, withoutTexture } from './texture';

/** A line of text, or a table's cell. */
export interface TextLine {
  /** Letters that touch count as one. */
  letters: Box[];
  left: number;
  right: number;
  /** The height of the page's usual letter, in pixels. */
  letterHeight: number;
  /** A part of the page, without the other lines' ink. */
  cutOut: (box: Box) => GrayImage;
}

/** Bounds the work on a page that is mostly a picture. */
const MAX_LINES = 800;
/** No legible page holds more. */
const MAX_LETTERS = 30_000;
// The next three are in letter heights.
const MAX_SPACE = 2.5;
const MAX_MARK = 0.9;
const MARK_RISE = 0.5;

/** Letters are joined by their middles, since their tails reach into the lines around them. */
const chainLetters = (letters: Blob[], maxSpace: number) => {
  const middles = letters.flatMap((letter) => {
    const depth = Math.ceil(heightOf(letter) / 2);
    const top = Math.round(middleOf(letter) - depth / 2);
    return range(depth).map((row) => ({
      y: top + row,
      left: letter.left,
      right: letter.right,
      letter,
    }));
  });
  return findBlobs(bridgeRuns(middles, maxSpace)).map(({ runs, ...box }) => ({
    ...box,
    letters: [...new Set(runs.flatMap(({ parts }) => parts).map(({ letter }) => letter))],
  }));
};

const isDottedRule = (marks: Box[]) =>
  quantile(marks.map(heightOf), 0.8) <= MIN_LETTER_HEIGHT &&
  quantile(marks.map(widthOf), 0.8) < quantile(marks.map(widthOf), 0.2) * 1.5;

/** Fine print's small letters are no taller than commas or flecks, but they stand in level rows. */
const findFinePrint = (fine: Blob[], maxSpace: number) =>
  chainLetters(fine, maxSpace)
    .filter(({ letters }) => sum(letters.map(widthOf)) > maxSpace / 2 && !isRagged(letters, 1))
    .flatMap(({ letters }) => (isDottedRule(letters) ? [] : letters));

/** Finds the text on a level page, widest first. */
export const findTextLines = (page: GrayImage, minHeight?: number): TextLine[] => {
  const { letterHeight, letters, fine, specks, drawings } = findLetters(page, minHeight);
  if (letters.length > MAX_LETTERS) return [];
  const maxSpace = letterHeight * MAX_SPACE;
  const print = [...letters, ...findFinePrint(fine, maxSpace)];
  const chains = withoutTexture(chainLetters(print, maxSpace), letterHeight)
    .sort((a, b) => widthOf(b) - widthOf(a))
    .slice(0, MAX_LINES)
    .map((chain) => {
      const size = Math.min(quantile(chain.letters.map(heightOf), 0.9), letterHeight);
      return { ...chain, size, reach: widen(chain, size * MAX_MARK, size * MARK_RISE) };
    });
  // A comma or a quotation mark may be as tall as a letter, and yet miss its line's middle.
  const strays = chains.filter((chain, index) =>
    chains
      .slice(0, index)
      .some(
        ({ reach, size }) =>
          touches(reach, chain) &&
          chain.letters.every((letter) => heightOf(letter) < size * MAX_MARK),
      ),
  );
  const lines = chains.filter((chain) => !strays.includes(chain));
  const marks = [...specks, ...strays];

  return lines.map((line) => {
    const own = marks.filter((mark) => touches(mark, line.reach));
    const othersIn = (box: Box) =>
      lines
        .filter((other) => other !== line && touches(other, box))
        .flatMap(({ letters }) => letters);
    return {
      letters: line.letters,
      left: own.reduce((left, mark) => Math.min(left, mark.left), line.left),
      right: own.reduce((right, mark) => Math.max(right, mark.right), line.right),
      letterHeight,
      cutOut: (box) =>
        cutOut(page, box, [...drawings, ...othersIn(widen(box, 0, letterHeight * MAX_TITLE))]),
    };
  });
};
