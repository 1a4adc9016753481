import { centerOf } from '../layout/boxes';
import type { Word } from '../layout/rows';
import { range } from '../lists';
import { median, quantile } from '../statistics';
import type { LitPage } from './page-cells';

type Place = Pick<Word, 'left' | 'baseline' | 'size'>;

/** In pixels. */
const STEP = 6;
/** The light rises this much within two steps at a sheet's edge, but not at a soft shadow's. */
const EDGE_RISE = { ofTable: 0.5, ofPaper: 0.22 };

/** The light of what lies behind the print at a place. */
export const groundOf = ({ lightAt }: LitPage, { left, baseline, size }: Place) =>
  quantile(
    range(9).map((at) => lightAt(left, baseline + ((at - 4) * size) / 2) || 0),
    0.75,
  );

/** Tells whether a point is on a dark table, by the sheet's edge on the way from it to the text. */
export const createTableTest = (page: LitPage, text: Word[]) => {
  const middle = { x: median(text.map(centerOf)), y: median(text.map((word) => word.baseline)) };
  const paper = median(text.map((word) => groundOf(page, word)));
  return (x: number, y: number, ground: number) => {
    const steps = Math.hypot(middle.x - x, middle.y - y) / STEP;
    const lights = range(steps).map(
      (at) =>
        page.lightAt(x + ((middle.x - x) * at) / steps, y + ((middle.y - y) * at) / steps) || 0,
    );
    let brightest = ground;
    return lights.some((light, at) => {
      brightest = Math.max(brightest, light);
      const rise = (lights[at + 2] ?? 0) - brightest;
      return rise > brightest * EDGE_RISE.ofTable && rise > paper * EDGE_RISE.ofPaper;
    });
  };
};
