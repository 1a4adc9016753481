import { STATE_CODES, type StateCode } from '@evenhand/api';
import { factsOf } from '../../states';
import { FEDERAL_FACTS } from '../../states/federal';
import { address, senderStep } from '../questions/common';
import { exampleAddress, examplePerson } from '../questions/examples';
import {
  choice,
  is,
  money,
  name,
  pastDate,
  text,
  warn,
  warnOf,
  YES_NO_UNSURE,
  yesNo,
} from '../questions/kinds';
import type { QuestionStep, TemplateVersion } from '../types';
import { list, paragraph, present } from '../writing/blocks';
import { MAILING_STEPS, writeLetter } from './letter';

const STATE_RIGHTS: Partial<Record<StateCode, string>> = {
  CA: 'If you are a debt buyer, this is also a written request under California Civil Code section 1788.52(c), which gives you 15 days to send the records or stop collecting. If the alleged debt was assigned to you, it is a written request under section 1788.14.5, which gives you 30 days.',
  TX: 'If you are a third-party debt collector, this is also a written dispute under Texas Finance Code section 392.202, which requires you to stop collecting until you have investigated, and to respond within 30 days.',
};

const steps = (state: StateCode): QuestionStep[] => [
  {
    key: 'notice',
    title: 'Their notice',
    intro: 'This letter disputes the debt and asks for proof. It admits nothing.',
    questions: [
      yesNo('sued', 'Have you been sued over this debt?', {
        warnings: [warnOf(FEDERAL_FACTS.letterIsNotAnAnswer, is('sued', true))],
      }),
      choice(
        'collectorKind',
        'Who is asking you to pay?',
        {
          collector: 'A collection agency, debt buyer or law firm',
          creditor: 'The company that first gave the credit or sent the bill',
          unsure: "I'm not sure",
        },
        { warnings: [warnOf(FEDERAL_FACTS.whoIsCovered, is('collectorKind', 'creditor'))] },
      ),
      choice('inTime', 'Will this letter reach them within the time to dispute?', YES_NO_UNSURE, {
        hint: 'Their first notice should print the last day. If it does not, count 30 days from when you got it.',
        when: [is('collectorKind', 'collector', 'unsure')],
        warnings: [
          warn(
            'You can still dispute the debt, but federal law no longer makes them pause while they look for proof.',
            FEDERAL_FACTS.validation,
            is('inTime', 'no'),
          ),
        ],
      }),
      pastDate('noticeOn', 'Date on their notice', { optional: true }),
      money('amount', 'Amount they claim', { optional: true }),
      text('reference', 'Their reference number', {
        optional: true,
        maxLength: 40,
        hint: 'Copy it from their notice. Never give a Social Security, card or bank number.',
      }),
    ],
  },
  {
    key: 'collector',
    title: 'Who gets the letter',
    warnings: present([factsOf(state).rules?.revival]).map((rule) => warnOf(rule)),
    questions: [
      name('opposingParty', "The company's name"),
      ...address('their', 'Its address', 'Use the address for disputes, if the notice gives one.'),
    ],
  },
  senderStep,
];

const usual = {
  ...examplePerson('TX'),
  letterDate: '2027-01-07',
  sued: false,
  collectorKind: 'collector',
  inTime: 'yes',
  noticeOn: '2026-12-21',
  amount: '$3,120',
  reference: 'LM-20417',
  opposingParty: 'Lone Mesa Funding, Inc.',
  ...exampleAddress('their', 'P.O. Box 5120', 'AZ'),
};

export const validationLetterV1: TemplateVersion = {
  code: 'validation_letter',
  version: 1,
  kind: 'validation_letter',
  states: STATE_CODES,
  steps,
  nextSteps: [
    ...MAILING_STEPS,
    'Send no payment and make no promise to pay with it. Either can give them more time to sue.',
    FEDERAL_FACTS.letterIsNotAnAnswer.text,
  ],
  examples: {
    usual,
    late: {
      ...usual,
      collectorKind: 'unsure',
      inTime: 'no',
      sued: true,
      amount: '',
      reference: '',
    },
    creditor: { ...usual, collectorKind: 'creditor', noticeOn: '' },
  },
  write: (given, { state }) => {
    const isCollector = !given.is('collectorKind', 'creditor');
    const [amount, reference] = [given.text('amount'), given.text('reference')];
    return writeLetter(given, {
      title: 'Debt validation letter',
      subject: `Dispute and request for validation${reference && `, your reference ${reference}`}`,
      body: [
        paragraph(
          given.day('noticeOn')
            ? `Your notice of ${given.day('noticeOn')} concerns`
            : 'You have contacted me about',
          `an alleged debt${amount && ` of ${amount}`}. I dispute this alleged debt.`,
          isCollector
            ? 'I request verification of it, and the name and address of the original creditor.'
            : 'I request written proof of it.',
        ),
        paragraph('Please also send me:'),
        list(
          'an itemization of the amount claimed, with all interest, fees, payments and credits;',
          isCollector && 'proof of who owns the alleged debt, and of your right to collect it;',
          'the date of the last payment that your records show, if any; and',
          'a copy of any agreement on which you rely.',
        ),
        paragraph(
          given.is('inTime', 'yes')
            ? "I am writing within the validation period. The Fair Debt Collection Practices Act, 15 U.S.C. 1692g(b), therefore requires a debt collector to stop collecting until it has sent me the verification and the original creditor's name and address."
            : 'Please stop collecting until you have sent me this information.',
          given.is('inTime', 'unsure') &&
            'If the validation period is still open, the Fair Debt Collection Practices Act, 15 U.S.C. 1692g(b), requires a debt collector to stop until it has sent verification.',
          isCollector
            ? 'A debt collector that reports this alleged debt to a credit bureau must report it as disputed, under 15 U.S.C. 1692e(8).'
            : 'If you report this alleged debt to a credit bureau, please report it as disputed.',
        ),
        isCollector && STATE_RIGHTS[state] && paragraph(STATE_RIGHTS[state]),
        paragraph(
          'This letter admits nothing. It is not an acknowledgment of the alleged debt, and it promises no payment.',
          'It is not an answer to any lawsuit, and it gives up no right or defense.',
          'Please reply in writing to the address above.',
        ),
      ],
    });
  },
};
