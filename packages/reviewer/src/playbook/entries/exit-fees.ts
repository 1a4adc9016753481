import { formatCents } from '@evenhand/api';
import { isCharge, monthsOf } from '../../figures';
import { figureWith } from '../clause';
import { costFigures, costOf, sizeOf } from '../cost';
import type { Entry } from '../entry';

const REST_OF_TERM =
  /\b(?:remaining|unexpired|remainder|rest of|(?:full|whole|entire) (?:year|term|season)|balance of the (?:\w+ )?(?:term|contract|lease|year)|what(?:'?s| is) left|(?:months?|payments?) left|(?:through|until) the end of)/;

const early_termination_fee: Entry = {
  title: 'Fee for leaving early',
  alsoCalled: 'early termination fee, breaking a lease, buyout, liquidated damages',
  why: 'That makes it costly to get out if your plans change.',
  read: (clause) => {
    const cost = costOf(clause, /terminat|cancel|break|buy|\bearly/);
    const { cents, months, percent } = sizeOf(clause, cost);
    const owesRest = clause.has(REST_OF_TERM) && (!clause.amounts.some(isCharge) || percent >= 75);
    const isLarge =
      owesRest ||
      (months > 2 && (cents === 0 || cents > 1000_00)) ||
      (months === 0 && cents > 3000_00);
    const isSmall =
      cents > 0 ? cents <= 100_00 && !clause.has(REST_OF_TERM) : months > 0 && months <= 1;
    const inDollars =
      cost?.figures.length === 1 && cost.figures[0].kind === 'payments' && cents > 0;
    return {
      severity: isLarge ? 4 : 3 - Number(isSmall),
      says: [
        cost &&
          `Ending this early costs you ${cost.text}${inDollars ? `, or about ${formatCents(Math.round(cents))}` : ''}.`,
        !cost &&
          (owesRest
            ? 'If this ends early, you can still owe for the time that is left.'
            : 'Ending this early costs you money.'),
      ],
      ask: 'Ask for a lower fee that shrinks over time, and for no fee if you have to leave because of a move, an illness or a lost job.',
      replacement: [
        `${clause.user.name} may end this agreement early with 30 days of written notice${isSmall ? ' and no fee' : ", for a fee of no more than one month's payment or half the stated fee, whichever is less"}.`,
        !isSmall &&
          `No fee is due after a move, an illness, a job loss or a breach by ${clause.other.object}.`,
      ],
      figures: { ...costFigures(clause, cost), noticeDays: clause.notice?.value },
    };
  },
};

const cancellation_fee: Entry = {
  title: 'Cancellation fee',
  alsoCalled: 'no-show fee, rescheduling fee, missed appointment',
  why: 'You could pay for something you never get.',
  read: (clause) => {
    const cost = costOf(clause, /cancel|no-show|resched|missed/);
    const { cents, percent } = sizeOf(clause, cost);
    const [forfeit = 'money'] = clause.which({
      'the full price':
        /(?:charged?|billed|pay|owes?)\b[^.,]{0,30}\b(?:full|entire|whole) (?:\w+ )?(?:price|rate|fee|amount|cost)|(?:charged|billed) in full/,
      'your deposit': /(?:forfeits?|loses?) (?:the|your|my) deposit/,
    });
    const [action = 'Canceling or changing plans'] = clause.which({
      Canceling: /cancel|call(?:ed|ing)? off/,
      'Missing an appointment': /\bmiss|no.show/,
      Rescheduling: /reschedul/,
    });
    return {
      severity: percent >= 50 || cents > 500_00 ? 3 : 2 - Number(cents > 0 && cents <= 25_00),
      says: [
        `${action} can cost you ${cost?.text.replace(/^half$/, 'half the price') ?? forfeit}.`,
      ],
      ask: 'Ask for a window to cancel or reschedule for free, and for no charge in an emergency.',
      replacement: [
        `${clause.user.name} may cancel or reschedule at no charge with reasonable notice, or in an emergency.`,
        `Otherwise ${clause.other.name} may charge only for documented costs that cannot be recovered.`,
      ],
      figures: { ...costFigures(clause, cost), noticeDays: clause.notice?.value },
    };
  },
};

const prepayment_penalty: Entry = {
  title: 'Penalty for paying early',
  alsoCalled: 'prepayment penalty, early payoff fee, rule of 78s',
  why: 'You would save less by paying ahead or refinancing.',
  read: (clause) => {
    const cost = costOf(clause, /prepay|payoff/);
    const { cents } = sizeOf(clause, cost);
    return {
      severity: cents > 0 && cents <= 150_00 ? 2 : 3,
      says: [`Paying this off early can cost you ${cost?.text ?? 'extra'}.`],
      ask: 'Ask for the right to pay early with no penalty, and to owe interest only up to the day you pay.',
      replacement: [
        `${clause.user.name} may pay all or part of the balance early with no fee, and will owe no interest for the time after payment.`,
      ],
      figures: costFigures(clause, cost),
    };
  },
};

const repayment_clawback: Entry = {
  title: 'You may have to pay it back',
  alsoCalled: 'clawback, training repayment, stay-or-pay, bonus or discount repayment',
  why: 'Money that looks like yours can turn into a debt.',
  read: (clause) => {
    const cost = clause.amounts.length === 1 ? clause.amounts[0] : undefined;
    const [benefit = 'money or a benefit you were given'] = clause.which({
      'training costs':
        /training|tuition|of instruction|certification|me certified|\bcourse (?:fee|cost)/,
      'moving costs': /relocat|moving (?:cost|expense)/,
      'a bonus': /bonus/,
      'a discount': /discount|concession|rebate|free (?:month|rent)|waived/,
      'an advance': /\bdraws?\b|\badvances\b|\b(?:the|an|any) advance\b/,
      commissions: /commission/,
    });
    const stay = figureWith(clause.periods, {
      before:
        /\b(?:leaves?|quits?|resigns?|walks?|ends?|cancels?|terminat\w+|gone)\b[^,]{0,45}\b(?:within|before|in|during)(?: the first)? $/,
    });
    const isStay = stay && stay.value >= 90;
    return {
      severity: sizeOf(clause, cost).cents > 2500_00 ? 4 : 3,
      says: [
        `You can be made to pay back ${benefit}${isStay ? ` if this ends within ${stay.text}` : ''}.`,
        cost && `The amount it names is ${cost.text}.`,
      ],
      ask: `Ask for the amount to shrink each month, and for nothing to be due if ${clause.them} ends the contract.`,
      replacement: [
        `Any amount to be repaid is limited to ${clause.other.possessive} documented cost, and falls in equal monthly steps to zero within ${isStay && stay.value < 360 ? stay.text : '12 months'}.`,
        `Nothing is due if this agreement is ended by ${clause.other.object}, or by ${clause.user.object} for good reason.`,
      ],
      figures: { ...costFigures(clause, cost), termMonths: isStay ? monthsOf(stay) : undefined },
    };
  },
};

export const EXIT_FEES = {
  early_termination_fee,
  cancellation_fee,
  prepayment_penalty,
  repayment_clawback,
};
