import { neighbors } from '../lists';
import { sharesColumn } from './boxes';
import { pitch, sliceRows, spaceWidth, type Row } from './rows';

/** An empty upright strip with text on both sides, from row `start` up to but not including `end`. */
export interface Gutter {
  left: number;
  right: number;
  start: number;
  end: number;
}

const MIN_WIDTH_EMS = 0.7;
const SECTION_BREAK_EMS = 4;
const MARGIN_BREAK_EMS = 1.7;
const MARGIN_ROWS = 2;
const LONG_GUTTER_ROWS = 12;
/** Bounds the work on a page of scattered words. */
const MAX_STRIPS = 40;

export const gapsIn = ({ words, left, right, size }: Row) => {
  const gaps = [{ left: -Infinity, right: left }];
  let edge = left;
  for (const word of words) {
    if (word.left - edge >= size * MIN_WIDTH_EMS) gaps.push({ left: edge, right: word.left });
    edge = Math.max(edge, word.right);
  }
  return [...gaps, { left: right, right: Infinity }];
};

/** Follows every gap down the page, narrowing it, until a row closes it. */
const findStrips = (rows: Row[]) => {
  const closed: Gutter[] = [];
  let open: Gutter[] = [];
  rows.forEach((row, index) => {
    const gaps = gapsIn(row);
    const above = rows[index - 1] ?? row;
    const minWidth = Math.min(above.size, row.size) * MIN_WIDTH_EMS;
    const next: Gutter[] = [];
    const keep = (left: number, right: number, start: number) => {
      if (right - left < minWidth) return false;
      const isKnown = next.some(
        (older) => older.left <= left + minWidth && older.right >= right - minWidth,
      );
      if (!isKnown && next.length < MAX_STRIPS) next.push({ left, right, start, end: index + 1 });
      return true;
    };
    for (const strip of open) {
      const passages =
        pitch(above, row) > SECTION_BREAK_EMS
          ? []
          : gaps.filter((gap) =>
              keep(Math.max(strip.left, gap.left), Math.min(strip.right, gap.right), strip.start),
            );
      if (passages.length === 0) closed.push(strip);
    }
    for (const gap of gaps) keep(gap.left, gap.right, index);
    open = next;
  });
  return [...closed, ...open].filter((strip) => Number.isFinite(strip.right - strip.left));
};

/** Wide spaces in justified text line up by chance, but not for long. */
const isDeliberate = (rows: Row[], { left, right, start, end }: Gutter) => {
  const band = rows.slice(start, end);
  const beside = Math.min(
    band.filter((row) => row.left < left).length,
    band.filter((row) => row.right > right).length,
  );
  if (band.length < 2 || beside === 0) return false;
  if (beside >= LONG_GUTTER_ROWS) return true;
  return right - left >= spaceWidth(band) * (beside > 2 ? 3.2 : 5);
};

const isStretchOf = (part: Gutter, whole: Gutter) =>
  part.start >= whole.start && part.end <= whole.end && sharesColumn(part, whole);

/** Longest first, without those that are only a wider stretch of a longer one. */
export const findGutters = (rows: Row[]) =>
  findStrips(rows)
    .filter((strip) => isDeliberate(rows, strip))
    .sort((a, b) => b.end - b.start - (a.end - a.start))
    .slice(0, MAX_STRIPS)
    .filter(
      (gutter, index, all) => !all.slice(0, index).some((longer) => isStretchOf(gutter, longer)),
    );

/** The left and right limits of each column that the gutters make. */
export const columnLimits = (gutters: Gutter[]) =>
  neighbors([-Infinity, ...gutters.map(({ right }) => right).sort((a, b) => a - b), Infinity]);

export const columnsOf = (rows: Row[], gutters: Gutter[]) =>
  columnLimits(gutters).map((limits) => sliceRows(rows, ...limits));

/** Leaves out a header, footer or signature line that merely happens not to cross the gutter. */
export const withoutMargins = (rows: Row[], gutter: Gutter): Gutter => {
  const isInColumn = ({ words, size }: Row) =>
    words.some(
      (word) => word.right > gutter.left - size * 7 && word.left < gutter.right + size * 3,
    ) && !words.some((word) => word.text.includes('___'));
  const isMargin = (row: Row, distance: number) =>
    distance > MARGIN_BREAK_EMS * (isInColumn(row) ? 1.6 : 1);
  let { start, end } = gutter;
  neighbors(rows.slice(start, end)).forEach(([above, below], offset) => {
    const index = gutter.start + offset + 1;
    const distance = pitch(above, below);
    if (offset < MARGIN_ROWS && isMargin(above, distance)) start = index;
    else if (gutter.end - index <= MARGIN_ROWS && isMargin(below, distance))
      end = Math.min(end, index);
  });
  return { ...gutter, start, end };
};
