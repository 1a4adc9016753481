import type { StateCode } from '@evenhand/api';
import { formatDay, plusDays } from '../../calendar/days';
import { read } from '../../sources';
import { factsOf } from '../../states';
import { statute as arizonaStatute } from '../../states/az/citations';
import { statute as floridaStatute } from '../../states/fl/citations';
import { is, money, name, pastDate, warn, warnOf, yesNo } from '../questions/kinds';
import type { Question } from '../types';
import { paragraph, present } from '../writing/blocks';
import type { Given } from '../writing/given';
import { DEPOSIT_LAW } from './deposit-law';

const ITEMIZED = is('itemized', true);

const TIME_TO_OBJECT: Partial<Record<StateCode, Question['warnings']>> = {
  AZ: [
    warn(
      'You must dispute the list within 60 days after it was mailed, or you lose the claim.',
      read(arizonaStatute('33-1321(D)')),
      ITEMIZED,
    ),
  ],
  FL: [
    warn(
      "Object within 15 days after you got the landlord's notice. This letter is an objection.",
      read(floridaStatute('83.49(3)')),
      ITEMIZED,
    ),
  ],
};

// Fourteen business days, with room for the holidays that can fall among them.
const UNCOUNTED_DAYS = 25;

export const depositQuestions = (state: StateCode): Question[] => {
  const { returnDays, penalty } = factsOf(state).deposit;
  const notice = DEPOSIT_LAW[state]?.notice;
  return present([
    name('rentalAddress', 'Address of the home that you rented'),
    pastDate('movedOutOn', 'When did you move out?', {
      warnings: present([returnDays, penalty]).map((rule) => warnOf(rule)),
    }),
    money('depositPaid', 'The whole deposit that you paid', {
      optional: true,
      hint: 'Only if it differs from what you are asking for.',
    }),
    notice &&
      pastDate('noticeOn', notice.question, {
        optional: true,
        hint: 'Leave it empty if this letter is the first time.',
      }),
    yesNo('itemized', 'Did the landlord send a list of deductions?', {
      warnings: TIME_TO_OBJECT[state],
    }),
  ]);
};

/** The facts and the law of a deposit, and the day until which the law lets the landlord hold it. */
export const writeDepositDemand = (given: Given, state: StateCode) => {
  const law = DEPOSIT_LAW[state];
  const [movedOutOn, letterDate] = [given.text('movedOutOn'), given.text('letterDate')];
  const noticeOn = law?.notice ? given.text('noticeOn') || letterDate : movedOutOn;
  const start = noticeOn > movedOutOn ? noticeOn : movedOutOn;
  const dueOn = law && plusDays(start, law.days ?? UNCOUNTED_DAYS);
  const isPart = given.cents('depositPaid') > given.cents('amount');

  const facts = paragraph(
    `I rented ${given.text('rentalAddress')}, and moved out on ${given.day('movedOutOn')}.`,
    isPart
      ? `You have not returned ${given.text('amount')} of my ${given.text('depositPaid')} security deposit.`
      : `You have not returned my security deposit of ${given.text('depositPaid') || given.text('amount')}.`,
    given.yes('itemized')
      ? 'I received your list of deductions, and I object to and dispute them.'
      : 'I have received no itemized statement of deductions.',
  );
  const rules = [
    law &&
      dueOn &&
      paragraph(
        law.rule,
        law.notice &&
          (given.day('noticeOn')
            ? `${law.notice.before} ${given.day('noticeOn')}.`
            : law.notice.now),
        law.days !== undefined &&
          `Day ${law.days} ${dueOn < letterDate ? 'was' : 'is'} ${formatDay(dueOn, 'long')}.`,
        law.penalty,
      ),
    paragraph(
      given.yes('itemized')
        ? 'Send me'
        : 'If you claim any deduction, send me an itemized statement, with',
      `${law?.records ?? 'receipts and photographs for each deduction'}.`,
    ),
  ];
  return { facts, rules, dueOn };
};
