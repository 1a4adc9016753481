import type { Flag, Topic } from '@evenhand/api';

/** Two clauses of these topics can be about quite different things, such as two unrelated fees. */
const BROAD_TOPICS: ReadonlySet<Topic> = new Set([
  'admin_fee',
  'recurring_fee',
  'usage_fee',
  'end_of_term_fee',
  'rule_fine',
  'non_refundable_payment',
  'pass_through_costs',
  'rights_waiver',
]);

const RELATED_WORDING = 0.3;
const SAME_WORDING = 0.7;

const FILLER = new Set(
  'the and any for shall will may must pay with that this you your our tenant member customer fee charge per each every month monthly year'.split(
    ' ',
  ),
);

const withWords = (flag: Flag) => ({
  flag,
  words: new Set(
    flag.quote
      .toLowerCase()
      .match(/[a-z]{3,}/g)
      ?.filter((word) => !FILLER.has(word)),
  ),
});

const overlapOf = (first: Set<string>, second: Set<string>): number =>
  (2 * [...first].filter((word) => second.has(word)).length) / (first.size + second.size || 1);

const overlapNeeded = (before: Flag, after: Flag): number => {
  if (before.topic === after.topic) return BROAD_TOPICS.has(before.topic) ? RELATED_WORDING : 0;
  return before.category === after.category ? SAME_WORDING : Infinity;
};

/** Maps each earlier flag to its later version. The closest pairs are settled first. */
export const pairFlags = (before: Flag[], after: Flag[]): Map<Flag, Flag> => {
  const later = after.map(withWords);
  const candidates = before.map(withWords).flatMap((old) =>
    later.flatMap((next) => {
      const overlap = overlapOf(old.words, next.words);
      if (overlap < overlapNeeded(old.flag, next.flag)) return [];
      const closeness = overlap + Number(old.flag.topic === next.flag.topic);
      return [{ old: old.flag, next: next.flag, closeness }];
    }),
  );

  const successors = new Map<Flag, Flag>();
  const taken = new Set<Flag>();
  for (const { old, next } of candidates.sort((a, b) => b.closeness - a.closeness)) {
    if (successors.has(old) || taken.has(next)) continue;
    successors.set(old, next);
    taken.add(next);
  }
  return successors;
};
