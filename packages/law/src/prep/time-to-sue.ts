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
  bad_work: [...CONTRACTS, 'deception'],
  damage: ['propertyDamage'],
  refund: [...CONTRACTS, 'goods', 'deception'],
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

/** When the time to sue ends, on the shortest reading, the longest, and the next still ahead. */
export const timeToSueEnds = (
  situation: Situation,
): { earliest: string; latest: string; next: string } | null => {
  const { aroseOn } = situation.facts;
  const years = limitationsFor(situation).flatMap(({ value }) => [
    value.atLeast ?? value.years,
    value.atMost ?? value.years,
  ]);
  const ends = aroseOn ? years.map((period) => plusYears(aroseOn, period)).sort() : [];
  const [earliest, latest] = [ends[0], ends.at(-1)];
  if (!earliest || !latest) return null;
  return { earliest, latest, next: ends.find((end) => end >= situation.today) ?? earliest };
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
