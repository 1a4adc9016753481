import { totalLength } from '../statistics';
import { eraseRules } from './erase-rules';
import { toGray, toSharp } from './gray-image';
import type { LitPage } from './page-cells';
import { readLines } from './read-lines';
import { findTextLines, type TextLine } from './text-lines';
import { uncurl } from './uncurl';

const SAMPLE_LINES = 4;
const SURE_WORD = 0.8;
/** This many letters in confident words settle it, and the other turns aren't tried. */
const SURE_LETTERS = 40;

const readSample = async (lines: TextLine[]) => {
  // The very widest may be the paper's edges.
  const start = Math.min(Math.floor(lines.length / 4), SAMPLE_LINES);
  const sample = await readLines(lines.slice(start, start + SAMPLE_LINES));
  const sure = sample.flat().filter(({ confidence }) => confidence >= SURE_WORD);
  return {
    sample,
    unread: lines.toSpliced(start, SAMPLE_LINES),
    letters: totalLength(sure.flatMap(({ text }) => text.match(/[a-z]{4,}/i) ?? [])),
  };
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
  const page = { ...turned, ...uncurl(turned) };
  return { page, ...(await readSample(findTextLines(eraseRules(page)))) };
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
