import { CATEGORY_OF_TOPIC, type Topic } from '@evenhand/api';
import { cut } from '../text/span';
import type { Hit } from './hits';

/** A hit with what tells one fee from another. */
export interface Statement extends Hit {
  sums: string[];
  feeNames: string[];
}

const SUM = /\$ ?\d(?:,?\d){0,12}(?:\.\d\d)?|\d{1,3}(?:\.\d{1,3})? ?%/g;
const FEE_NAME =
  /\b(?!(?:th|such|additional|other|monthly|will|shall))[a-z]{4,20}(?= (?:fee|charge|surcharge))/g;

/** A contract has one late fee, but may have any number of these. */
const MANY_PER_CONTRACT: Topic[] = [
  'admin_fee',
  'recurring_fee',
  'usage_fee',
  'end_of_term_fee',
  'rule_fine',
];
const RENEWALS: Topic[] = ['term_renewal', 'recurring_billing'];

export const statementOf = (text: string, hit: Hit): Statement => {
  const quote = cut(text, hit).toLowerCase();
  const sums = (quote.match(SUM) ?? []).map((sum) => sum.replace(/[ ,]|\.00$/g, ''));
  return { ...hit, sums, feeNames: quote.match(FEE_NAME) ?? [] };
};

const shareAny = (a: string[], b: string[]): boolean => a.some((item) => b.includes(item));

const disagree = (a: string[], b: string[]): boolean =>
  a.length > 0 && b.length > 0 && !shareAny(a, b);

export const isSameTerm = (a: Statement, b: Statement): boolean => {
  const category = CATEGORY_OF_TOPIC[a.topic];
  if (category !== CATEGORY_OF_TOPIC[b.topic]) return false;
  if (category === 'personal_guarantee') return true;
  if (a.topic !== b.topic) return RENEWALS.includes(a.topic) && RENEWALS.includes(b.topic);
  if (category !== 'hidden_fee') return true;
  if (MANY_PER_CONTRACT.includes(a.topic)) {
    return !disagree(a.feeNames, b.feeNames) && !disagree(a.sums, b.sums);
  }
  return a.clause === b.clause || !disagree(a.sums, b.sums);
};
