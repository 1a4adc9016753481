import { z } from 'zod';

/** The finer kinds of flag under each category. */
export const TOPICS_BY_CATEGORY = {
  auto_renewal: ['term_renewal', 'recurring_billing', 'trial_conversion'],
  arbitration: ['binding_arbitration'],
  non_compete: ['non_competition', 'customer_non_solicit', 'staff_non_solicit', 'exclusivity'],
  personal_guarantee: ['personal_guaranty', 'cosigner_liability'],
  hidden_fee: [
    'early_termination_fee',
    'cancellation_fee',
    'late_fee',
    'returned_payment_fee',
    'admin_fee',
    'recurring_fee',
    'usage_fee',
    'end_of_term_fee',
    'rule_fine',
    'non_refundable_payment',
    'price_escalator',
    'penalty_rate',
    'pass_through_costs',
    'prepayment_penalty',
    'repayment_clawback',
    'holdover_charge',
  ],
  one_sided: [
    'liability_limit',
    'unilateral_termination',
    'unilateral_change',
    'content_removal',
    'injury_release',
    'warranty_disclaimer',
    'one_way_indemnity',
    'one_way_attorney_fees',
    'jury_waiver',
    'class_waiver',
    'entry_without_notice',
    'confession_of_judgment',
    'acceleration',
    'rights_waiver',
    'repair_shift',
    'self_help_seizure',
    'setoff',
    'ip_grab',
    'likeness_release',
    'shortened_claim_period',
    'gag_clause',
    'one_way_injunction',
  ],
  other: ['large_deposit', 'data_sale'],
} as const;

export type Category = keyof typeof TOPICS_BY_CATEGORY;
export type Topic = (typeof TOPICS_BY_CATEGORY)[Category][number];

export const CATEGORIES = Object.keys(TOPICS_BY_CATEGORY) as Category[];
export const TOPICS: Topic[] = Object.values(TOPICS_BY_CATEGORY).flat();

export const categorySchema = z.enum(CATEGORIES);
export const topicSchema = z.enum(TOPICS);

export const CATEGORY_OF_TOPIC = Object.fromEntries(
  CATEGORIES.flatMap((category) => TOPICS_BY_CATEGORY[category].map((topic) => [topic, category])),
) as Record<Topic, Category>;

export const CATEGORY_LABELS: Record<Category, string> = {
  auto_renewal: 'Automatic renewal',
  arbitration: 'Binding arbitration',
  non_compete: 'Non-compete',
  personal_guarantee: 'Personal guarantee',
  hidden_fee: 'Hidden fee',
  one_sided: 'One-sided term',
  other: 'Other',
};
