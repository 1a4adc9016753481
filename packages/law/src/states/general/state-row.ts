import type { Mark } from '../../sources';

/** A citation that starts with § is to the row's code. */
export type Cell<Figure> = [figure: Figure, citation: string, mark: Mark, note?: string];

export type StateRow = {
  code: string;
  court: string;
  /** The small claims limit, in dollars. */
  limit: Cell<number>;
  /** The time to sue on a written contract: the shorter period, where there are two. */
  years: Cell<number>;
  yearsAtMost?: number;
  /** The time to return a deposit, in words. */
  deposit: Cell<string | null>;
};
