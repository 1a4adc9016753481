import type { Topic } from '@evenhand/api';
import type { Clause } from './clause';

const FEE_NAMES: [Topic, RegExp][] = [
  ['late_fee', /^late (?:payment )?(?:fee|charge)$/],
  ['returned_payment_fee', /^(?:returned|bounced|dishonored) (?:check|payment)|^NSF/],
  ['early_termination_fee', /^early (?:termination|cancellation)/],
];
const KEPT_DEPOSIT =
  /(?:deposit|against damage|as security)\b[^.]{0,60}\b(?:keeps?|kept|retain|forfeit)/;

/** Kinds of fee are easily mistaken for one another, so a lone fee's own words have the last say. */
export const settleTopic = (topic: Topic, { amounts: [fee, ...others], has }: Clause): Topic => {
  if (!topic.endsWith('_fee') || !fee || others.length > 0) return topic;
  if (topic === 'admin_fee' && /\b(?:week|month|year)$/.test(fee.text)) return 'recurring_fee';
  if (topic === 'end_of_term_fee' && has(KEPT_DEPOSIT)) return 'non_refundable_payment';
  return FEE_NAMES.find(([, name]) => name.test(fee.name ?? ''))?.[0] ?? topic;
};
