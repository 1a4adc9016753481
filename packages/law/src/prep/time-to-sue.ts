import { plusDays, plusYears } from '../calendar/days';
import type { ClaimKind, DebtKind, Limitation, StateFacts } from '../states/types';
import type { Situation } from './situation';

type Periods = (keyof StateFacts['limitations'])[];

const CONTRACTS: Periods = ['written', 'oral'];

const BY_DEBT: Record<DebtKind, Periods> = {
  credit_card: ['creditCard'],
  medical: ['medical'],
  loan: ['consumerLoan'],
  other: CONTRACTS,
};

const BY_CLAIM: Record<ClaimKind, Periods> = {
  deposit: CONTRACTS,
  unpaid_loan: CONTRACTS,
  bad_work: CONTRACTS,
  damage: ['propertyDamage'],
  refund: [...CONTRACTS, 'goods'],
  other: CONTRACTS,
};

/** Every period that could govern the claim. Empty where we have none for its kind. */
export const limitationsFor = ({ facts, kind, law }: Situation): Limitation[] => {
  const { limitations } = law.facts;
  const debtPeriods: Periods = facts.debtKind ? BY_DEBT[facts.debtKind] : ['creditCard', 'written'];
  const periods = kind === 'debt_defendant' ? debtPeriods : BY_CLAIM[facts.claimKind ?? 'other'];
  const known = [...new Set(periods.flatMap((period) => limitations[period] ?? []))];
  return known.length > 0 || periods.includes('propertyDamage') ? known : [limitations.written];
};

/** When the time to sue ends, on the shortest and the longest reading. */
export const timeToSueEnds = (
  situation: Situation,
): { earliest: string; latest: string } | null => {
  const { aroseOn } = situation.facts;
  const years = limitationsFor(situation).flatMap(({ value }) => [
    value.atLeast ?? value.years,
    value.atMost ?? value.years,
  ]);
  if (!aroseOn || years.length === 0) return null;
  return {
    earliest: plusYears(aroseOn, Math.min(...years)),
    latest: plusYears(aroseOn, Math.max(...years)),
  };
};

/** The landlord's last day to return a deposit, where it can be counted from moving out. */
export const depositDue = ({
  facts,
  law,
  kind,
}: Situation): { on: string; days: number } | null => {
  const days = law.facts.deposit.daysWithClaim ?? law.facts.deposit.returnDays.value;
  if (kind === 'debt_defendant' || facts.claimKind !== 'deposit' || !facts.aroseOn || !days)
    return null;
  return { on: plusDays(facts.aroseOn, days), days };
};
