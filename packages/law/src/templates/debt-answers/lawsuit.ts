import { county } from '../questions/court';
import { exampleAddress, examplePerson, type ExampleState } from '../questions/examples';
import { name, text } from '../questions/kinds';
import type { Question, QuestionStep } from '../types';
import { heading, paragraph } from '../writing/blocks';
import type { Block } from '../writing/content';
import type { Given } from '../writing/given';

export const lawsuitStep = (
  aboutTheCourt: Question[],
  caseNumber?: Partial<Question>,
): QuestionStep => ({
  key: 'lawsuit',
  title: 'The lawsuit',
  intro: 'Copy these exactly from the top of the papers that you were served with.',
  questions: [
    ...aboutTheCourt,
    county,
    text('caseNumber', 'Case number', { maxLength: 60, ...caseNumber }),
    name('opposingParty', 'Who is suing you?', { hint: 'The papers call them the plaintiff.' }),
    name('otherDefendants', 'Anyone sued along with you', {
      optional: true,
      hint: 'They are named in the heading only. Each person needs an answer of their own.',
    }),
  ],
});

export const opening = (given: Given, complaint = 'complaint'): Block =>
  paragraph(
    `Defendant ${given.text('yourName')} answers the ${complaint} of Plaintiff ${given.text('opposingParty')} as follows:`,
  );

export const prayer = (title: string): Block[] => [
  heading(title),
  paragraph(
    'Defendant asks the Court to enter judgment that Plaintiff take nothing, to award Defendant the costs of this case, and to grant any other relief that is just.',
  ),
];

export const SIGN_IT =
  'Read every page. Sign and date each line above your name only if all of it is true.';

export const exampleAnswer = (state: ExampleState) => ({
  ...examplePerson(state),
  opposingParty: 'Lone Mesa Funding, Inc.',
  denial: 'paragraphs',
  paragraphs: [
    { paragraph: '1', response: 'admit' },
    { paragraph: '2', response: 'deny' },
    { paragraph: '3', response: 'unknown' },
  ],
  defenses: ['too_old', 'no_ownership'],
  facts_too_old: 'No payment has been made on the alleged account since March 2015.',
  facts_no_ownership:
    'I never dealt with this company, and its papers show no transfer of an account to it.',
  recipientName: 'Dana Whitlock, Whitlock & Ames',
  ...exampleAddress('recipient', '900 Commerce Street, Suite 400', state),
});
