import type { Question, QuestionStep } from '../types';
import { choice, date, email, phone, text, usState, zip } from './kinds';

/** `whose` starts each key, as in `yourStreet`. */
export const address = (whose: string, label: string, hint?: string): Question[] => [
  text(`${whose}Street`, label, { hint }),
  text(`${whose}City`, 'City', { maxLength: 60 }),
  usState(`${whose}State`, 'State'),
  zip(`${whose}Zip`, 'ZIP code'),
];

const APARTMENT = 'Include any apartment number.';

export const mailingAddress = address('your', 'Your mailing address', APARTMENT);
export const streetAddress = address('your', 'Your street address', APARTMENT);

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

export const filerStep = (where = mailingAddress, ...more: Question[]): QuestionStep =>
  aboutYou(
    'The court and the other side will reach you here. Court papers are public.',
    where,
    false,
    more,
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
