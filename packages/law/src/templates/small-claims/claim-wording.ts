import { heading, numbered, paper, paragraph, present, type Maybe } from '../writing/blocks';
import type { Block, DocumentContent } from '../writing/content';
import { filerOf } from '../writing/filer';
import type { Given } from '../writing/given';
import { oneAllegation, ownAllegations } from '../writing/own-words';

export const natureOf = (given: Given): string =>
  given.pick('claimKind', {
    deposit: 'a security deposit that was not returned',
    unpaid_loan: 'money that was lent and not repaid',
    refund: 'a refund that was not paid',
    bad_work: 'work that was not done as agreed',
    damage: 'damage to property',
    other: 'money owed',
  });

const writeParties = (given: Given): Maybe<Block>[] => [
  heading('PARTIES'),
  numbered(
    `Plaintiff is ${filerOf(given).name}, of ${filerOf(given).address.join(', ')}, phone ${given.text('yourPhone')}.`,
  ),
  numbered(
    `Defendant is ${given.text('opposingParty')}, of ${given.oneLineAddress('their')}${given.text('theirPhone') && `, phone ${given.text('theirPhone')}`}.`,
    given.text('agentName') &&
      `Its agent for service is ${given.text('agentName')}, of ${given.oneLineAddress('agent')}.`,
  ),
  given.text('secondParty') &&
    numbered(
      `The second Defendant is ${given.text('secondParty')}, of ${given.oneLineAddress('second')}.`,
      'From here on, "Defendant" means both of them.',
    ),
];

/** The parties, the claim and the demand for judgment, with any allegations that the state adds. */
export const writeClaim = (given: Given, ...allegations: Maybe<Block>[]): Block[] =>
  present([
    ...writeParties(given),
    heading('CLAIM'),
    numbered(
      `Plaintiff claims ${given.text('amount')} from Defendant for ${natureOf(given)}.`,
      `The claim arises from events on or about ${given.day('aroseOn')}.`,
    ),
    ...ownAllegations('Plaintiff states:', given.text('reason')),
    ...oneAllegation('The amount is calculated as follows:', given.text('calculation')),
    given.yes('demanded') &&
      numbered('Plaintiff has demanded payment, and Defendant has not paid this amount.'),
    ...allegations,
    heading('RELIEF REQUESTED'),
    paragraph(
      `Plaintiff asks for judgment against Defendant for ${given.text('amount')}, plus court costs and any interest that the law allows.`,
    ),
  ]);

export const claimDocument = (
  title: string,
  blocks: Parameters<typeof paper>[1],
): DocumentContent => ({
  title,
  format: { style: 'pleading' },
  papers: [paper(title, blocks)],
});

export const FILING_STEPS = [
  'Read every page, then sign and date it.',
  'Take the original, a copy for each defendant and one for yourself to the clerk, with the fee or a fee waiver request.',
];
