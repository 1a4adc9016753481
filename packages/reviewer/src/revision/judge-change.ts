import type { Figures, Flag, Topic } from '@evenhand/api';

/** In these the user receives the notice or grace period, so a longer one is better. */
const NOTICE_TO_USER: ReadonlySet<Topic> = new Set([
  'late_fee',
  'price_escalator',
  'unilateral_change',
  'unilateral_termination',
  'entry_without_notice',
  'acceleration',
  'self_help_seizure',
]);

/** Each figure as a burden, so that a smaller number is always better for the user. */
const burdensOf = (topic: Topic, figures: Figures): (number | undefined)[] => {
  const { amountCents, percent, miles, termMonths, noticeDays, optOutDays = 0 } = figures;
  return [
    amountCents,
    percent,
    miles,
    termMonths && topic === 'shortened_claim_period' ? -termMonths : termMonths,
    NOTICE_TO_USER.has(topic) ? -(noticeDays ?? 0) : noticeDays,
    -optOutDays,
  ];
};

/** At the same severity, one worse figure outweighs better ones, so that the user looks again. */
export const judgeChange = (before: Flag, after: Flag): 'softened' | 'unchanged' | 'worsened' => {
  if (after.severity !== before.severity) {
    return after.severity < before.severity ? 'softened' : 'worsened';
  }
  const earlier = burdensOf(before.topic, before.figures);
  const shifts = burdensOf(before.topic, after.figures).map((burden, index) =>
    burden === undefined ? 0 : burden - (earlier[index] ?? burden),
  );
  if (shifts.some((shift) => shift > 0)) return 'worsened';
  return shifts.some((shift) => shift < 0) ? 'softened' : 'unchanged';
};
