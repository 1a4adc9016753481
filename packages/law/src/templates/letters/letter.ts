import {
  bold,
  contactLines,
  lines,
  paper,
  paragraph,
  signature,
  type Maybe,
} from '../writing/blocks';
import type { Block, DocumentContent } from '../writing/content';
import type { Given } from '../writing/given';

type Letter = { title: string; subject: string; body: Maybe<Block>[] };

export const MAILING_STEPS = [
  'Print the letter, read it once more and sign it.',
  'Keep a copy. Send it by certified mail with a return receipt, and keep the receipt.',
];

export const writeLetter = (given: Given, { title, subject, body }: Letter): DocumentContent => {
  const [addressee, second] = [given.text('opposingParty'), given.text('secondParty')];
  return {
    title,
    format: { style: 'letter' },
    papers: [
      paper(`Letter of ${given.day('letterDate')}`, [
        lines(...contactLines(given)),
        paragraph(given.day('letterDate')),
        lines(addressee, ...given.address('their')),
        second && lines(second, ...given.address('second')),
        bold(`Re: ${subject}`),
        paragraph(`To ${addressee}${second && ` and ${second}`}:`),
        body,
        signature([given.text('yourName')], 'Sincerely,'),
      ]),
    ],
  };
};
