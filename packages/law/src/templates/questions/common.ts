import type { Question, QuestionStep } from '../types';
import { choice, date, email, phone, text, usState, zip } from './kinds';

/** `whose` starts each key, as in `yourStreet`. */
export const address = (whose: string, label: string, hint?: string): Question[] => [
  text(`${whose}Street`, label, { hint }),
  text(`${whose}City`, 'City', { maxLength: 60 }),
  usState(`${whose}State`, 'State'),
  zip(`${whose}Zip`, 'ZIP code'),
];

const mailingAddress = address('your', 'Your mailing address', 'Include any apartment number.');

const aboutYou = (
  intro: string,
  where: Question[],
  phoneIsOptional: boolean,
  more: Question[],
): QuestionStep => ({
  key: 'you',
  title: 'About you',
  intro,
  questions: [
    text('yourName', 'Your full name'),
    ...where,
    phone('yourPhone', 'Your phone number', { optional: phoneIsOptional }),
    email('yourEmail', 'Your email', {
      optional: true,
      hint: 'Give one only if you check it often.',
    }),
    ...more,
  ],
});

const ON_RECORD = 'The court and the other side will reach you here. Court papers are public.';

export const filerStep = (...more: Question[]): QuestionStep =>
  aboutYou(ON_RECORD, mailingAddress, false, more);

/** For a claim that must give a street address. */
export const claimantStep = aboutYou(
  ON_RECORD,
  address('your', 'Your street address', 'Include any apartment number.'),
  false,
  [],
);

export const senderStep = aboutYou(
  'This goes at the top of the letter, so they know where to reply.',
  mailingAddress,
  true,
  [date('letterDate', 'Date of the letter', { hint: 'The day you will send it.' })],
);

export const claimKind = choice('claimKind', 'What is it about?', {
  deposit: 'A rental deposit',
  unpaid_loan: 'A loan that was not repaid',
  refund: 'A refund',
  bad_work: 'Work done badly or not at all',
  damage: 'Damage to my property',
  other: 'Other money that I am owed',
});
