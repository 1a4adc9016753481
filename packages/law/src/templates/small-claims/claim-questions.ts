import type { FieldCondition, StateCode, TemplateWarning } from '@evenhand/api';
import type { Fact } from '../../sources';
import { factsOf } from '../../states';
import { address, claimKind } from '../questions/common';
import { exampleAddress, examplePerson, type ExampleState } from '../questions/examples';
import {
  answered,
  longText,
  money,
  name,
  onlyIf,
  pastDate,
  phone,
  story,
  warn,
  warnOf,
  yesNo,
} from '../questions/kinds';
import type { Question, QuestionStep } from '../types';
import { present } from '../writing/blocks';

export const overLimit = (limit: Fact<number>, ...when: FieldCondition[]): TemplateWarning =>
  warn(
    `This is over the limit. ${limit.text}`,
    limit,
    { field: 'amount', overCents: limit.value },
    ...when,
  );

export const venueStep = (state: StateCode, ...questions: Question[]): QuestionStep => ({
  key: 'court',
  title: 'The court',
  warnings: present([factsOf(state).rules?.smallClaimsVenue]).map((rule) => warnOf(rule)),
  questions,
});

export const secondDefendant: Question[] = [
  name('secondParty', 'A second person or business that you are suing', { optional: true }),
  ...onlyIf(answered('secondParty'), address('second', "The second defendant's street address")),
];

export const agent: Question[] = [
  name('agentName', 'Their agent for court papers', {
    optional: true,
    hint: "Only for a corporation or LLC. The state's business search lists its registered agent.",
  }),
  ...onlyIf(answered('agentName'), address('agent', "The agent's street address")),
];

export const defendantStep = (...more: Question[]): QuestionStep => ({
  key: 'defendant',
  title: 'Who you are suing',
  intro: 'Use the exact legal name. A judgment against the wrong name is hard to collect.',
  questions: [
    name('opposingParty', 'Their full name'),
    ...address('their', 'Their street address', 'Where they live or do business, not a P.O. box.'),
    phone('theirPhone', 'Their phone number', { optional: true }),
    ...more,
  ],
});

export const claimStep = (
  amountChecks: Pick<Question, 'warnings' | 'refusals'>,
  ...more: Question[]
): QuestionStep => ({
  key: 'claim',
  title: 'Your claim',
  questions: [
    claimKind,
    money('amount', 'How much do they owe you?', {
      hint: 'Leave out court costs.',
      ...amountChecks,
    }),
    pastDate('aroseOn', 'When did it happen?', {
      hint: 'Such as the day you moved out, the payment was due or the damage was done.',
    }),
    story('reason', 'Why do they owe you?', {
      hint: 'Say what happened, in order and with dates. A few sentences are enough. We replace private account numbers with X.',
      accountDigits: 4,
    }),
    longText('calculation', 'How did you work out the amount?', {
      hint: 'List each part, and take off anything that they have paid.',
    }),
    yesNo('demanded', 'Have you asked them to pay?'),
    ...more,
  ],
});

export const exampleClaim = (state: ExampleState) => ({
  suingAs: 'person',
  ...examplePerson(state),
  opposingParty: 'Harbor View LLC',
  ...exampleAddress('their', '77 Marina Boulevard', state),
  claimKind: 'deposit',
  amount: '$2,400',
  aroseOn: '2026-10-31',
  reason:
    'I rented an apartment from the defendant and paid a $2,400 deposit. I moved out on October 31, 2026 and left it clean. The defendant has not returned the deposit or sent a list of deductions.',
  calculation: 'The deposit was $2,400, and none of it was returned.',
  demanded: true,
});
