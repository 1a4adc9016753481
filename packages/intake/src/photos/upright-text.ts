import { totalLength } from '../statistics';
import { heightOf, widthOf } from './blobs';
import { eraseRules } from './erase-rules';
import { toGray, toSharp, type GrayImage } from './gray-image';
import { readRegion } from './read-region';
import { findTextRegions, type TextRegion } from './text-regions';
import { uncurl } from './uncurl';

const SAMPLE_LINES = 4;
const SURE_WORD = 80;
/** This many letters in confident words settle it, and the other turns aren't tried. */
const SURE_LETTERS = 20;

const isOneLine = (region: TextRegion) =>
  heightOf(region) < region.letterHeight * 6 && widthOf(region) > heightOf(region) * 2;

const legibleLetters = async (regions: TextRegion[]) => {
  const lines = regions.filter(isOneLine);
  // The very widest may be the paper's edges.
  const start = Math.floor(lines.length / 4);
  let letters = 0;
  for (const line of lines.slice(start, start + SAMPLE_LINES)) {
    const sure = (await readRegion(line)).filter(({ confidence }) => confidence >= SURE_WORD);
    letters += totalLength(sure.flatMap(({ text }) => text.match(/[a-z]{4,}/i) ?? []));
    if (letters >= SURE_LETTERS) break;
  }
  return letters;
};

/** A page and its text, turned whichever way a sample of it reads best. */
export const findUprightText = async (straightened: GrayImage) => {
  let best = { page: straightened, regions: [] as TextRegion[], letters: -1 };
  for (const degrees of [0, 180, 90, 270]) {
    const turned =
      degrees === 0 ? straightened : await toGray(toSharp(straightened).rotate(degrees));
    const page = eraseRules(uncurl(turned));
    const regions = findTextRegions(page);
    const letters = await legibleLetters(regions);
    if (letters > best.letters) best = { page, regions, letters };
    if (letters >= SURE_LETTERS) break;
  }
  return best;
};
