import { totalLength } from '../statistics';
import { heightOf, widthOf } from './blobs';
import { eraseRules } from './erase-rules';
import { toGray, toSharp } from './gray-image';
import type { LitPage } from './page-cells';
import { readRegion, type RecognizedWord } from './read-region';
import { findTextRegions, type TextRegion } from './text-regions';
import { uncurl } from './uncurl';

const SAMPLE_LINES = 4;
const SURE_WORD = 80;
/** This many letters in confident words settle it, and the other turns aren't tried. */
const SURE_LETTERS = 20;

const isOneLine = (region: TextRegion) =>
  heightOf(region) < region.letterHeight * 6 && widthOf(region) > heightOf(region) * 2;

const readSample = async (regions: TextRegion[]) => {
  const lines = regions.filter(isOneLine);
  // The very widest may be the paper's edges.
  const start = Math.floor(lines.length / 4);
  const sample = new Map<TextRegion, RecognizedWord[]>();
  let letters = 0;
  for (const line of lines.slice(start, start + SAMPLE_LINES)) {
    const words = await readRegion(line);
    sample.set(line, words);
    const sure = words.filter(({ confidence }) => confidence >= SURE_WORD);
    letters += totalLength(sure.flatMap(({ text }) => text.match(/[a-z]{4,}/i) ?? []));
    if (letters >= SURE_LETTERS) break;
  }
  return { sample, letters };
};

const turn = async (page: LitPage, degrees: 90 | 180 | 270): Promise<LitPage> => {
  const { width, height, lightAt } = page;
  const turnedLight: Record<typeof degrees, typeof lightAt> = {
    90: (x, y) => lightAt(y, height - x),
    180: (x, y) => lightAt(width - x, height - y),
    270: (x, y) => lightAt(width - y, x),
  };
  return { ...(await toGray(toSharp(page).rotate(degrees))), lightAt: turnedLight[degrees] };
};

const tryTurn = async (turned: LitPage) => {
  const page = { ...turned, ...eraseRules(uncurl(turned)) };
  const regions = findTextRegions(page);
  return { page, regions, ...(await readSample(regions)) };
};

/** A page and its text, turned whichever way a sample of it reads best. */
export const findUprightText = async (straightened: LitPage) => {
  let best = await tryTurn(straightened);
  for (const degrees of [180, 90, 270] as const) {
    if (best.letters >= SURE_LETTERS) break;
    const other = await tryTurn(await turn(straightened, degrees));
    if (other.letters > best.letters) best = other;
  }
  return best;
};
