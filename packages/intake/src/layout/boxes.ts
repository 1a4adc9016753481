/** `top` and `bottom` grow downward, like a word's baseline. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

type Span = Pick<Box, 'left' | 'right'>;

export const widthOf = ({ left, right }: Span) => right - left;

export const heightOf = ({ top, bottom }: Box) => bottom - top;

export const centerOf = ({ left, right }: Span) => (left + right) / 2;

export const middleOf = ({ top, bottom }: Box) => (top + bottom) / 2;

export const touches = (a: Box, b: Box, reach = 0) =>
  a.left < b.right + reach &&
  b.left < a.right + reach &&
  a.top < b.bottom + reach &&
  b.top < a.bottom + reach;

export const sharesColumn = (a: Span, b: Span) => a.left < b.right && b.left < a.right;

export const spansCenterOf = (outer: Span, inner: Span) =>
  outer.left < centerOf(inner) && centerOf(inner) < outer.right;

export const widen = (box: Box, across: number, down = 0): Box => ({
  left: box.left - across,
  right: box.right + across,
  top: box.top - down,
  bottom: box.bottom + down,
});
