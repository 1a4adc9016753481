import type { Figures, Flag } from '@evenhand/api';
import type { Clause } from './clause';

/** A sentence that doesn't apply is left falsy, and dropped. */
export type Sentences = (string | false | null | undefined)[];

export interface Reading {
  /** 1 routine, 2 worth knowing, 3 worth asking to change, 4 serious, 5 severe. */
  severity: number;
  /** What this clause says. Figures that these leave out are added in neutral words. */
  says: Sentences;
  ask: string;
  /** Written with "may", "will" and "must", which agree with any party's name. */
  replacement: Sentences;
  figures?: Figures;
  reminder?: Flag['reminder'];
}

export interface Entry {
  title: string;
  /** Other names that people search for. */
  alsoCalled: string;
  /** Why such a term matters, in words that hold for every clause of the topic. */
  why: string;
  /** Set where contracts often let the user opt out: the thing opted out of. */
  optOutOf?: string;
  read: (clause: Clause) => Reading;
}
