import type { CaseInput, PrepPack } from '@evenhand/api';
import { lawOf } from '../states';
import type { Court } from '../states/types';

/** A saved case, or as much of one as a form holds so far. */
export type CaseFacts = Pick<CaseInput, 'type' | 'state'> & Partial<CaseInput>;

export const packKindOf = ({ type, role, servedOn }: CaseFacts): PrepPack['kind'] => {
  if (type === 'contract' || type === 'other') return 'settle_first';
  if (role === 'plaintiff') return 'small_claims_plaintiff';
  if (type === 'debt_lawsuit') return 'debt_defendant';
  return role === 'defendant' || servedOn ? 'small_claims_defendant' : 'small_claims_plaintiff';
};

export const isDefending = (facts: CaseFacts): boolean => packKindOf(facts).endsWith('defendant');

/** The court whose rules govern the case. With none of the state's named, the case's type decides. */
export const courtFor = (facts: CaseFacts): Court => {
  const { courts, unknownCourt, smallClaimsCourt } = lawOf(facts.state);
  const named = [...courts, unknownCourt, smallClaimsCourt].find(({ key }) => key === facts.court);
  if (!isDefending(facts)) return named?.smallClaimsPart ?? smallClaimsCourt;
  if (facts.type !== 'small_claims') return named ?? unknownCourt;
  return named?.smallClaimsPart ?? named ?? smallClaimsCourt;
};

/** Whether the summons itself calls a defendant to court. */
export const mustAttend = ({ response }: Court): boolean =>
  response.value === 'appear' || response.value === 'both';

const DAY_FIELDS = [
  'servedOn',
  'appearOn',
  'hearingOn',
  'filedOn',
  'aroseOn',
  'judgmentOn',
] as const;

/** A day in the year 26 or 9999 is a slip of the hand, so it is asked for again and not counted from. */
export const withPlausibleDays = (facts: CaseFacts): CaseFacts => {
  const slips = DAY_FIELDS.filter((field) => !/^(19|2)/.test(facts[field] ?? ''));
  return { ...facts, ...Object.fromEntries(slips.map((field) => [field, null])) };
};
