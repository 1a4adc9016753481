import { STATE_CODES, type StateCode } from '@evenhand/api';
import { formatDay, plusDays } from '../../calendar/days';
import { lawOf } from '../../states';
import { address, claimKind, senderStep } from '../questions/common';
import { exampleAddress, examplePerson } from '../questions/examples';
import {
  answered,
  choice,
  is,
  money,
  name,
  onlyIf,
  pastDate,
  story,
  warn,
} from '../questions/kinds';
import type { QuestionStep, TemplateVersion } from '../types';
import { paragraph } from '../writing/blocks';
import type { Given } from '../writing/given';
import { ownParagraphs } from '../writing/own-words';
import { depositQuestions, writeDepositDemand } from './deposit-demand';
import { MAILING_STEPS, writeLetter } from './letter';

const DEPOSIT = is('claimKind', 'deposit');
const NOT_DEPOSIT = is('claimKind', 'unpaid_loan', 'refund', 'bad_work', 'damage', 'other');

/** Some states make a claim of deception wait longer than an ordinary demand. */
const specialNotices = (state: StateCode) =>
  (lawOf(state).plaintiff.before ?? [])
    .filter(({ id }) => id === 'special-notice')
    .map(({ text, reason, source, claims = [] }) =>
      warn(`${text} ${reason}`, source, is('claimKind', ...claims)),
    );

const steps = (state: StateCode): QuestionStep[] => [
  {
    key: 'demand',
    title: 'What you are owed',
    questions: [
      claimKind,
      money('amount', 'How much are you asking for?'),
      choice(
        'daysToPay',
        'How long will you give them to pay?',
        { 10: '10 days', 14: '14 days', 30: '30 days', 60: '60 days' },
        { warnings: specialNotices(state) },
      ),
    ],
  },
  {
    key: 'story',
    title: 'What happened',
    intro: 'Keep to the facts and stay polite. A judge may read this letter one day.',
    questions: [
      ...onlyIf(DEPOSIT, [
        ...depositQuestions(state),
        story('details', 'Anything to add?', {
          optional: true,
          hint: 'Such as how you left the home, or why a deduction is wrong.',
        }),
      ]),
      ...onlyIf(NOT_DEPOSIT, [
        pastDate('aroseOn', 'When did it happen?', {
          optional: true,
          hint: 'The day that the money was due, or the damage was done.',
        }),
        story('reason', 'Why do they owe you?', {
          hint: 'Write to them directly, with dates and how you reached the amount.',
        }),
      ]),
    ],
  },
  {
    key: 'recipient',
    title: 'Who gets the letter',
    questions: [
      name('opposingParty', 'Who owes you?', { hint: "For a deposit, this is the home's owner." }),
      ...address('their', 'Their mailing address'),
      name('secondParty', 'Anyone else who should get it', {
        optional: true,
        hint: 'Such as a property manager who is not the owner.',
      }),
      ...onlyIf(answered('secondParty'), address('second', 'The second mailing address')),
    ],
  },
  senderStep,
];

const SUBJECTS = {
  deposit: 'Demand for the return of my security deposit',
  unpaid_loan: 'Demand for repayment of a loan',
  refund: 'Demand for a refund',
  bad_work: 'Demand for payment for work not done as agreed',
  damage: 'Demand for payment for damage to my property',
  other: 'Demand for payment',
};

const openingOf = (given: Given) => {
  const [amount, day] = [given.text('amount'), given.day('aroseOn')];
  return paragraph(
    given.pick('claimKind', {
      unpaid_loan: `You owe me ${amount} on a loan that you have not repaid.${day && ` It was due on ${day}.`}`,
      refund: `You owe me a refund of ${amount}.${day && ` It has been due since ${day}.`}`,
      bad_work: `You owe me ${amount} for work that you did not do as agreed.${day && ` The problem arose on ${day}.`}`,
      damage: `You owe me ${amount} for damage that you caused to my property${day && ` on ${day}`}.`,
      other: `You owe me ${amount}, which you have not paid.${day && ` It was due on ${day}.`}`,
    }),
  );
};

const usual = {
  ...examplePerson('CA'),
  letterDate: '2027-01-07',
  claimKind: 'deposit',
  amount: '$2,400',
  daysToPay: '14',
  rentalAddress: '52 Laurel Court, Unit 4, Oakland',
  movedOutOn: '2026-11-30',
  noticeOn: '2026-11-30',
  itemized: false,
  details: 'I left the apartment clean and returned both keys that day.',
  opposingParty: 'Harbor View LLC',
  ...exampleAddress('their', '77 Marina Boulevard', 'CA'),
  secondParty: 'Bayside Management, Inc.',
  ...exampleAddress('second', '310 Pier Avenue', 'CA'),
};

const owed = (kind: string, reason: string) => ({
  ...usual,
  secondParty: '',
  aroseOn: '2026-10-15',
  claimKind: kind,
  reason,
});

export const demandLetterV1: TemplateVersion = {
  code: 'demand_letter',
  version: 1,
  kind: 'demand_letter',
  states: STATE_CODES,
  steps,
  nextSteps: [
    ...MAILING_STEPS,
    'Note the day by which they must pay. If it passes, your copy and the receipt show a court that you asked first.',
  ],
  examples: {
    usual,
    loan: owed(
      'unpaid_loan',
      'I lent you the money on June 1, 2026, and you agreed by text message to repay it.',
    ),
    refund: owed(
      'refund',
      'The sofa that I paid for was never delivered, and I canceled the order.',
    ),
    badWork: owed(
      'bad_work',
      'The roof leaked again a week after your repair. Another roofer charged $2,400 to redo it.',
    ),
    damage: owed(
      'damage',
      'Your truck backed into my fence. The lower of two repair estimates is $2,400.',
    ),
    other: owed('other', 'My invoice of September 15, 2026 for design work is unpaid.'),
  },
  write: (given, { state }) => {
    const deposit = given.is('claimKind', 'deposit') ? writeDepositDemand(given, state) : null;
    const chosen = plusDays(given.text('letterDate'), Number(given.text('daysToPay')));
    // The letter never demands payment before the law makes it due.
    const payBy = deposit?.dueOn && deposit.dueOn > chosen ? deposit.dueOn : chosen;
    return writeLetter(given, {
      title: 'Demand letter',
      subject: given.pick('claimKind', SUBJECTS),
      body: [
        deposit?.facts ?? openingOf(given),
        ...ownParagraphs(given.text('reason') || given.text('details')),
        ...(deposit?.rules ?? []),
        paragraph(
          `I demand payment of ${given.text('amount')} by ${formatDay(payBy, 'long')}.`,
          `Send it to me at the ${deposit ? 'forwarding address' : 'address'} above.`,
          'I would rather settle this without going to court. If I am not paid by then, I may sue for this amount, court costs and anything more that the law allows.',
        ),
      ],
    });
  },
};
