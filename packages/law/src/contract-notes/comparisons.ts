import { formatCents } from '@evenhand/api';
import type { NotedClause } from './contract-rule';

export const DOUBTFUL = 'This clause may not be enforceable.';
export const DOUBTFUL_IF_PERSONAL =
  'If this contract is for personal or household use, this clause may not be enforceable.';
export const DOUBTFUL_IN_PART =
  'Any part of this clause that goes against that may not be enforceable.';
export const FEDERAL_OVERRIDE =
  'Federal law usually overrides such state limits, so the clause may still bind you.';

const OVER_LIMIT = 'so it may not be enforceable.';

const tenths = (value: number) => Math.round(value * 10) / 10;

export const depositAgainst =
  (capMonths: number, exceptionalMonths = capMonths) =>
  ({ figures: { amountCents }, glance: { monthlyPriceCents } }: NotedClause): string | false => {
    if (!amountCents || !monthlyPriceCents) return false;
    const cap = Math.round(monthlyPriceCents * capMonths);
    const limit = `At your rent the usual limit is ${formatCents(cap)}.`;
    // A smaller sum may be only part of the deposit, so it is never called lawful.
    if (amountCents <= cap) return limit;
    const opening = `${limit} This deposit is ${formatCents(amountCents)},`;
    return amountCents > monthlyPriceCents * exceptionalMonths
      ? `${opening} ${OVER_LIMIT}`
      : `${opening} so it may not be enforceable unless the exception applies.`;
  };

/** Speaks only of a fee over the cap: one under it may still grow by the day. */
export const lateFeeAgainst =
  (capPercent: number, capCents = Infinity) =>
  ({
    figures: { amountCents = 0, percent = 0 },
    glance: { monthlyPriceCents: rent },
    quote,
  }: NotedClause): string | false => {
    const sums = [amountCents, Math.round(((rent ?? 0) * percent) / 100)];
    const takesLesser =
      amountCents > 0 && percent > 0 && /lesser|whichever is (?:less|lower)/i.test(quote);
    const fee = takesLesser ? Math.min(...sums) : Math.max(...sums);
    const share = rent ? (fee / rent) * 100 : takesLesser ? 0 : percent;

    if (fee > capCents) return `This fee is ${formatCents(fee)}, ${OVER_LIMIT}`;
    return (
      share > capPercent &&
      `This fee is ${fee ? `${formatCents(fee)}, or ` : ''}${tenths(share)}% of the rent, ${OVER_LIMIT}`
    );
  };

export const feeAgainst =
  (capCents: number) =>
  ({ figures: { amountCents = 0 } }: NotedClause): string | false =>
    amountCents > capCents && `This fee is ${formatCents(amountCents)}, ${OVER_LIMIT}`;

/** The conditions and comparison of a rule that caps yearly interest. */
export const rateOver = (capPercent: number) => ({
  topics: ['penalty_rate'] as const,
  kinds: ['loan'] as const,
  when: ({ figures }: NotedClause) => (figures.percent ?? 0) > capPercent,
  comparison: ({ figures }: NotedClause) =>
    `This rate is ${figures.percent}% a year, so it may not be enforceable unless an exception applies.`,
});

/** The same, for a rule that sets the notice due before a landlord enters a home. */
export const entryNoticeUnder = (days: number) => ({
  topics: ['entry_without_notice'] as const,
  kinds: ['lease'] as const,
  comparison: ({ figures }: NotedClause) => (figures.noticeDays ?? 0) < days && DOUBTFUL_IN_PART,
});
