/** In points. `top` and `bottom` grow downward, like a word's baseline. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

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

/** Where a box lies once text that runs at so many quarter turns is upright. */
export const turnBox = <Turned extends Box>(box: Turned, turns: number): Turned =>
  turns % 4 === 0
    ? box
    : turnBox(
        { ...box, left: -box.bottom, top: box.left, right: -box.top, bottom: box.right },
        turns - 1,
      );

export const widthOf = ({ left, right }: Pick<Box, 'left' | 'right'>) => right - left;

export const heightOf = ({ top, bottom }: Box) => bottom - top;

export const centerOf = ({ left, right }: Pick<Box, 'left' | 'right'>) => (left + right) / 2;

export const middleOf = ({ top, bottom }: Box) => (top + bottom) / 2;

export const touches = (a: Box, b: Box, reach = 0) =>
  a.left < b.right + reach &&
  b.left < a.right + reach &&
  a.top < b.bottom + reach &&
  b.top < a.bottom + reach;

export const spansCenterOf = (outer: Box, inner: Box) =>
  outer.left < centerOf(inner) && centerOf(inner) < outer.right;
