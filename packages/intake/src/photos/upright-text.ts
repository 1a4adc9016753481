import { eraseRules } from './erase-rules';
import { toGray, toSharp } from './gray-image';
import type { LitPage } from './page-cells';
import { readSample } from './read-sample';
import { findTextLines } from './text-lines';
import { uncurl } from './uncurl';

/** This many letters in confident words settle it, and the other turns aren't tried. */
const SURE_LETTERS = 40;

const turn = async (page: LitPage, degrees: 90 | 180 | 270): Promise<LitPage> => {
  const { width, height, lightAt } = page;
  const turnedLight: Record<typeof degrees, typeof lightAt> = {
    90: (x, y) => lightAt(y, height - x),
    180: (x, y) => lightAt(width - x, height - y),
    270: (x, y) => lightAt(width - y, x),
  };
  return { ...(await toGray(toSharp(page).rotate(degrees))), lightAt: turnedLight[degrees] };
};

/** A page and its text, the way it lies. */
export const findText = async (turned: LitPage) => {
  const page = { ...turned, ...uncurl(turned) };
  return { page, ...(await readSample(findTextLines(eraseRules(page)))) };
};

/** A page and its text, turned whichever way a sample of it reads best. */
export const findUprightText = async (straightened: LitPage) => {
  let best = await findText(straightened);
  for (const degrees of [180, 90, 270] as const) {
    if (best.letters >= SURE_LETTERS) break;
    const other = await findText(await turn(straightened, degrees));
    if (other.letters > best.letters) best = other;
  }
  return best;
};
