import type { Topic } from '@evenhand/api';
import type { Clause } from './clause';
import type { Entry } from './entry';
import { PLAYBOOK } from './playbook';

const FEE_NAMES: [Topic, RegExp][] = [
  ['late_fee', /^late (?:payment )?(?:fee|charge)$/],
  ['returned_payment_fee', /^(?:returned|bounced|dishonored) (?:check|payment)|^NSF/],
  ['early_termination_fee', /^early (?:termination|cancellation)/],
];

/** Kinds of fee are easily mistaken for one another, so a lone fee's own name or rate has the last word. */
export const entryFor = (topic: Topic, { amounts: [fee, ...others] }: Clause): Entry => {
  if (!topic.endsWith('_fee') || !fee || others.length > 0) return PLAYBOOK[topic];
  if (topic === 'admin_fee' && /\b(?:week|month|year)$/.test(fee.text))
    return PLAYBOOK.recurring_fee;

  const [named = topic] = FEE_NAMES.find(([, name]) => name.test(fee.name ?? '')) ?? [];
  return PLAYBOOK[named];
};
