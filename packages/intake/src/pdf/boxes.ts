import type { Box } from '../layout/boxes';
import { range } from '../lists';
import { scratchFloat, type Pdfium } from './pdfium';

export interface Point {
  x: number;
  y: number;
}

/** The box around points in the file's own coordinates, which grow upward. */
export const boxAround = (points: Point[]): Box => {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, -y);
    box.right = Math.max(box.right, x);
    box.bottom = Math.max(box.bottom, -y);
  }
  return box;
};

/** The box around the corners that the last call answered with. */
export const scratchBox = (pdfium: Pdfium, corners: number) => {
  const at = (index: number) => scratchFloat(pdfium, index);
  return boxAround(range(corners).map((corner) => ({ x: at(corner * 2), y: at(corner * 2 + 1) })));
};

/** Where a box lies once text that runs at so many quarter turns is upright. */
export const turnBox = <Turned extends Box>(box: Turned, turns: number): Turned =>
  turns % 4 === 0
    ? box
    : turnBox(
        { ...box, left: -box.bottom, top: box.left, right: -box.top, bottom: box.right },
        turns - 1,
      );
