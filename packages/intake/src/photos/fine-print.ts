import { widthOf } from '../layout/boxes';
import { pitch, sharesRow, toRow, type Row } from '../layout/rows';
import { neighbors } from '../lists';
import { quantile, shareOf } from '../statistics';
import { groundOf } from './ground';
import type { LitPage } from './page-cells';
import { isDoubtful, isLikely, type RecognizedWord } from './read-lines';

/** An em, in pixels. Larger lines that can't be read may be handwriting or another script. */
const MAX_SIZE = 16;
// The next two are in ems.
const MIN_WIDTH = 15;
const MAX_PITCH = 2.5;
/** A darker ground than this share of the text's is the table, whose grain runs in rows too. */
const MIN_LIGHT = 0.85;
/** In pixels: about two thirds of an inch, where a printer puts its form number and address. */
const FOOT_MARGIN = 130;

/**
 * Whether print too small to read runs over two lines, or over three in the margin at the sheet's
 * foot. One alone may be a dotted rule.
 */
export const hasIllegibleFinePrint = (page: LitPage, lines: RecognizedWord[][]) => {
  const grounds = lines.flatMap((line) =>
    line.filter(isLikely).map((word) => groundOf(page, word)),
  );
  const minLight = quantile(grounds, 0.25) * MIN_LIGHT;
  const rows = lines
    .filter((line) => shareOf(line, isDoubtful) > 0.4)
    .map(toRow)
    .filter((row) => row.size <= MAX_SIZE && widthOf(row) > row.size * MIN_WIDTH)
    .filter((row) => groundOf(page, row) > minLight)
    .sort((a, b) => a.baseline - b.baseline);
  const pairs = neighbors(rows).filter((pair) => !sharesRow(...pair) && pitch(...pair) < MAX_PITCH);
  const isAboveMargin = (row: Row) =>
    groundOf(page, { ...row, baseline: row.baseline + FOOT_MARGIN }) > minLight;
  return pairs.length > 1 || pairs.some(([, lower]) => isAboveMargin(lower));
};
