import type { Flag, FlagChange } from '@evenhand/api';
import { judgeChange } from './judge-change';
import { pairFlags } from './pair-flags';

/** What became of each earlier flag, in their order, followed by the flags that are new. */
export const compareRevisions = (before: Flag[], after: Flag[]): FlagChange[] => {
  const successors = pairFlags(before, after);
  const kept = new Set(successors.values());

  return [
    ...before.map((flag): FlagChange => {
      const successor = successors.get(flag);
      return successor
        ? { change: judgeChange(flag, successor), before: flag, after: successor }
        : { change: 'removed', before: flag, after: null };
    }),
    ...after
      .filter((flag) => !kept.has(flag))
      .map((flag): FlagChange => ({ change: 'new', before: null, after: flag })),
  ];
};
