/** A stretch of the contract's text; `end` is excluded. */
export interface Span {
  start: number;
  end: number;
}

export const cut = (text: string, { start, end }: Span): string => text.slice(start, end);

export const overlapOf = (a: Span, b: Span): number =>
  Math.max(0, Math.min(a.end, b.end) - Math.max(a.start, b.start));
