import type { Outcome } from './score';

const ratio = (part: number, whole: number): number | null =>
  whole === 0 ? null : Number((part / whole).toFixed(3));

export const summarize = (outcomes: Outcome[]) => {
  const count = (result: Outcome['result']) =>
    outcomes.filter((outcome) => outcome.result === result).length;
  const [found, missed, wrong] = [count('found'), count('missed'), count('false')];
  return {
    found,
    missed,
    false: wrong,
    recall: ratio(found, found + missed),
    F1: ratio(2 * found, 2 * found + missed + wrong),
  };
};

/** Prints a row for each group and one for all, beside the keyword baseline's F1 if there is one. */
export const printReport = (title: string, outcomes: Outcome[], baseline?: Outcome[]): void => {
  const groups = [...new Set(outcomes.map((outcome) => outcome.group))].sort();
  const rowOf = (group: string) => {
    const isInGroup = (outcome: Outcome) => group === 'all' || outcome.group === group;
    const keywords = baseline && { 'keyword F1': summarize(baseline.filter(isInGroup)).F1 };
    return { ...summarize(outcomes.filter(isInGroup)), ...keywords };
  };
  console.log(`\n${title}`);
  console.table(Object.fromEntries([...groups, 'all'].map((group) => [group, rowOf(group)])));
};
