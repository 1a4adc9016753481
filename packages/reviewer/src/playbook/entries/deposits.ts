import { countOf, labelAmount, type Amount } from '../../figures';
import type { Clause } from '../clause';
import { costFigures, costOf, sizeOf } from '../cost';
import type { Entry } from '../entry';

/** Puts a dollar sum in terms of the rent, where the clause hasn't. */
const compareWithRent = (clause: Clause, cost: Amount | undefined): string | false => {
  const { months } = sizeOf(clause, cost);
  const rounded = Math.round(months * 10) / 10;
  const isOnlyDollars =
    cost !== undefined && clause.amounts.every(({ figures }) => figures[0].kind === 'money');
  return (
    isOnlyDollars &&
    clause.kind.endsWith('lease') &&
    months >= 1 &&
    `That is ${rounded === months ? '' : 'about '}${countOf(rounded, 'month')} of rent.`
  );
};

const non_refundable_payment: Entry = {
  title: "Money you don't get back",
  alsoCalled: 'non-refundable deposit or fee, no refunds, forfeiture, all sales final',
  why: 'It is safest to count this money as spent.',
  read: (clause) => {
    const cost = costOf(clause, /refundable|deposit|retainer/);
    const { cents, months, percent } = sizeOf(clause, cost);
    const isDeposit = clause.has(/(?:security|damage) deposit|against damage/);
    const isRoutine =
      cents > 0
        ? cents <= 50_00
        : clause.has(/partial(?:ly used)? (?:month|billing|period)|missed|absen/);
    const isLarge = cents >= 500_00 || percent >= 50 || (cents === 0 && months >= 1) || isDeposit;
    return {
      severity: cents >= 2500_00 ? 4 : isLarge ? 3 : 2 - Number(isRoutine),
      says: [
        cost
          ? `${clause.them} can keep ${labelAmount(cost).replace(/^an? (?:non-?refundable )?(?=.* of )/, 'the ')}, with no refund.`
          : `${clause.them} can keep money you have paid, with no refund.`,
        compareWithRent(clause, cost),
      ],
      ask: isDeposit
        ? 'Ask for the deposit to be refundable, less only unpaid amounts and itemized damage.'
        : 'Ask for a refund of whatever you do not use or receive.',
      replacement: [
        isDeposit
          ? `${clause.other.name} will refund the deposit within 14 days after this agreement ends, less only unpaid amounts and itemized damage beyond normal wear.`
          : `${clause.other.name} will refund within 14 days any payment for goods, services or time that ${clause.user.name} did not receive, less documented costs.`,
      ],
      figures: costFigures(clause, cost),
    };
  },
};

const large_deposit: Entry = {
  title: 'Large deposit',
  alsoCalled: 'security deposit, deposit limit, damage deposit',
  why: 'That ties up your money, and it can be hard to get back.',
  read: (clause) => {
    const cost =
      costOf(clause, /security|deposit/) ??
      clause.amounts.find(({ after }) =>
        /^,? \(?(?:being|which is|equal|representing)/.test(after),
      );
    return {
      severity: sizeOf(clause, cost).months > 2 ? 3 : 2,
      says: [
        `You must put down ${cost ? `a deposit of ${cost.text}` : 'a large deposit'}.`,
        compareWithRent(clause, cost),
      ],
      ask: "Ask to lower the deposit to one month's payment, or to pay it in installments.",
      replacement: [
        "The deposit is one month's payment.",
        `${clause.other.name} will return it, with an itemized list of any deductions, within 14 days after this agreement ends.`,
      ],
      figures: costFigures(clause, cost),
    };
  },
};

export const DEPOSITS = { non_refundable_payment, large_deposit };
