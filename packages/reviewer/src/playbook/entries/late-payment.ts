import { describesSomethingElse, periodOf, TIMES_A_YEAR, type Amount } from '../../figures';
import { figureWith, type Clause } from '../clause';
import { costFigures, costOf, levelOf, sizeOf } from '../cost';
import type { Entry } from '../entry';

const GRACE = {
  before: /\bgrace period of $|\b(?:due date|late|overdue|behind) by (?:more than |over )?$/,
  after:
    /^(?: or more)? (?:late|overdue|past|behind|delinquent|in arrears|grace|(?:after|of|from|following) (?:\w+ ){0,4}due)/,
};
const CUTOFF_DAY = {
  before: /\bafter the $|(?:\bnot|n't|\b(?:do|does|did|is|wo)nt)\b[^,]{0,60}\bby the $/,
};

const readLateness = (clause: Clause) => {
  const grace = figureWith(clause.periods, GRACE);
  if (grace) {
    const isPast =
      /(?:more than|over|within|period of) $/.test(grace.before) ||
      grace.after.startsWith(' grace');
    return { when: `${isPast ? 'more than ' : ''}${grace.text} late`, graceDays: grace.value };
  }
  const cutoff = figureWith(
    clause.figures.filter(({ kind }) => kind === 'date'),
    CUTOFF_DAY,
  );
  return { when: cutoff ? `after ${cutoff.text}` : 'late', graceDays: undefined };
};

const late_fee: Entry = {
  title: 'Late fee',
  alsoCalled: 'late charge, delinquency charge, grace period',
  why: 'This comes on top of the payment itself.',
  read: (clause) => {
    const cost = costOf(clause, /\blate\b|delinq/);
    const { cents, months, percent } = sizeOf(clause, cost);
    const { when, graceDays } = readLateness(clause);
    const growsDaily = clause.amounts.some(({ text }) =>
      /\b(?:per|a|each|every)(?: \w+)? day\b/.test(text),
    );
    const isSteep =
      (percent > 10 && !clause.has(/per (?:annum|year)|annual|capped at/)) ||
      (cents > 50_00 && (months > 0 ? months > 0.1 : cents > 150_00));
    const isSmall = cents > 0 && cents <= 25_00 && percent <= (cost ? 5 : 0) && !growsDaily;
    return {
      severity: 2 - Number(isSmall) + Number(isSteep) + Number(growsDaily && cents >= 20_00),
      says: [`Paying ${when} costs you ${cost?.text ?? 'extra'}.`],
      ask: growsDaily
        ? 'Ask to drop the daily charge, and for one small fee after a grace period.'
        : `Ask for a ${graceDays ? 'longer ' : ''}grace period, and for the first late fee each year to be waived.`,
      replacement: [
        `If a payment is more than ${Math.max(10, Math.ceil(graceDays ?? 0) + 5)} days late, ${clause.other.name} may charge one late fee of ${percent > 0 && percent < 5 ? percent : 5}% of that payment or $${cents > 0 ? Math.min(50, Math.floor(cents / 100)) || 1 : 25}, whichever is less.`,
        'The first late fee in any year is waived.',
      ],
      figures: { ...costFigures(clause, cost), noticeDays: graceDays },
    };
  },
};

const returned_payment_fee: Entry = {
  title: 'Failed payment fee',
  alsoCalled: 'returned check fee, bounced check, NSF, insufficient funds, declined card',
  why: 'Your bank may charge its own fee too.',
  read: (clause) => {
    const cost = costOf(clause, /return|nsf|bounc|dishonor|insufficient|declin|check/);
    return {
      severity: levelOf(sizeOf(clause, cost).cents, [35_00, 100_00]),
      says: [`A payment that bounces or is declined costs you ${cost?.text ?? 'extra'}.`],
      ask: 'Ask to limit the fee to what the bank really charges, with a few days to fix the payment first.',
      replacement: [
        `If a payment fails, ${clause.user.name} will have 5 days after notice to replace it.`,
        `${clause.other.name} may pass on only the fee actually charged by the bank.`,
      ],
      figures: costFigures(clause, cost),
    };
  },
};

const ADDED = /\b(?:by|plus|additional|extra|adds?|rises?|goes up|jumps?) $/;

const isInterestRate = (amount: Amount): boolean => {
  const isOneTimeFee = /\blate|fee/.test(amount.name ?? '') && !periodOf(amount);
  const isPercent = amount.figures.some(({ kind, value }) => kind === 'percent' && value > 0);
  return isPercent && !isOneTimeFee && !describesSomethingElse(amount);
};

const isAddedRate = ({ before, after, text }: Amount) =>
  !/(?:day|week|month)$/.test(text) &&
  (ADDED.test(before) ||
    /^ (?:above|over|higher|more|in excess)/.test(after) ||
    text.includes('point'));

const yearlyRateOf = (rate: Amount): number => {
  const period =
    /\b(?:per|a|each|every) (day|week|month)\b/.exec(rate.text)?.[1] ??
    /\b(month|week)ly (?:\w+ ){1,3}$/.exec(rate.before)?.[1];
  const { value } = rate.figures.find(({ kind }) => kind === 'percent') ?? { value: 0 };
  return Math.round(value * (TIMES_A_YEAR.get(period) ?? 1) * 100) / 100;
};

const describeRate = (rate: Amount): { sentence: string; yearly?: number } => {
  if (isAddedRate(rate) && /prime/.test(rate.before + rate.after)) {
    return { sentence: `You can be charged interest of ${rate.text} over the prime rate.` };
  }
  if (isAddedRate(rate)) return { sentence: `Your interest rate can go up by ${rate.text}.` };
  if (rate.before.endsWith('from ')) {
    return {
      sentence: `Your interest rate can go from ${rate.text}.`,
      yearly: rate.figures.at(-1)?.value,
    };
  }
  const yearly = yearlyRateOf(rate);
  const needsConverting = rate.figures.length === 1 && yearly !== rate.figures[0].value;
  return {
    sentence: `You can be charged interest of ${rate.text}${needsConverting ? `, which is ${yearly}% a year` : ''}.`,
    yearly,
  };
};

const penalty_rate: Entry = {
  title: 'Penalty interest',
  alsoCalled: 'default rate, penalty APR, deferred interest, finance charge, usury',
  why: 'That makes a debt grow faster once you fall behind.',
  read: (clause) => {
    const rates = clause.amounts.filter(isInterestRate);
    const [highest] = rates.sort((a, b) => yearlyRateOf(b) - yearlyRateOf(a));
    const { sentence, yearly } = highest
      ? describeRate(highest)
      : { sentence: 'You can be charged extra interest on what you owe.' };
    const isBackdated = clause.has(
      /retroactiv|back to (?:day one|the (?:start|beginning|(?:purchase )?da))|from the (?:original )?(?:purchase date|date of purchase)/,
    );
    const isOrdinary =
      (yearly ?? 0) <= 18 && clause.kind !== 'loan' && !(highest && isAddedRate(highest));
    return {
      severity: isBackdated || (yearly ?? 0) > 36 ? 4 : 3 - Number(isOrdinary),
      says: [sentence, isBackdated && 'The interest is counted back to the start.'],
      ask: 'Ask for a lower rate that applies only to the overdue amount and stops once you catch up.',
      replacement: [
        `${clause.other.name} may charge added interest only on an amount more than 30 days overdue, at no more than ${Math.min(6, (yearly ?? 4) / 2)}% a year, and only until that amount is paid.`,
      ],
      figures: { percent: yearly },
    };
  },
};

export const LATE_PAYMENT = { late_fee, returned_payment_fee, penalty_rate };
