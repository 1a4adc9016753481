import type { OutlineLine, ProofPoint } from '@evenhand/api';

/** What a kind of case turns on, in any state. */
export type Proof = {
  /** The event that starts the time to sue. */
  startedBy: string;
  gather: string;
  questions: string;
  points: (Pick<ProofPoint, 'id' | 'text' | 'examples'> & { theirs?: boolean })[];
  /** The middle of the outline, which only the user can tell. */
  story: Pick<OutlineLine, 'id' | 'prompt' | 'hint'>[];
};
