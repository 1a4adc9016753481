import type { CaseCheck, PrepAction } from '@evenhand/api';
import type { Source } from '../../sources';
import type { Situation } from '../situation';

type Finding = Pick<CaseCheck, 'tone' | 'title' | 'text'> & {
  sources?: (Source | undefined)[];
  action?: PrepAction;
};

/** Null when it has nothing to say about the case. */
export type Check = (situation: Situation) => Finding | null;
