import type { TemplateWarning } from '@evenhand/api';
import { choices, is, longText } from '../questions/kinds';
import type { Question } from '../types';
import { heading, numbered, present } from '../writing/blocks';
import type { Block } from '../writing/content';
import type { Given } from '../writing/given';
import { ownAllegations } from '../writing/own-words';

/** Points that some courts take as proved unless they are denied specifically and under oath. */
export const swornDenials = (...warnings: TemplateWarning[]): Question[] => [
  choices(
    'swornDenials',
    'Can you swear to any of these?',
    {
      account: 'The account is wrong, and the amount that they claim is not due',
      signature: 'I did not sign the document that they are suing on, or let anyone sign for me',
      assignment: 'I have reason to believe that the debt was not really transferred to them',
    },
    { hint: 'Choose only what is true. You will sign under penalty of perjury.', warnings },
  ),
  longText('wrongItems', 'Which items are wrong or not due, and why?', {
    hint: 'Give only facts that you know yourself.',
    when: [is('swornDenials', 'account')],
  }),
];

export const writeSwornDenials = (given: Given, title: string): Block[] => {
  const denials = present([
    given.is('swornDenials', 'account') &&
      numbered(
        'Defendant specifically denies the account on which Plaintiff sues. The account is not just or true, and the amount claimed is not due.',
      ),
    ...ownAllegations('Defendant states these reasons:', given.text('wrongItems')),
    given.is('swornDenials', 'signature') &&
      numbered(
        'Defendant specifically denies signing the written instrument on which Plaintiff sues, or authorizing anyone to sign it.',
      ),
    given.is('swornDenials', 'assignment') &&
      numbered(
        'On information and belief, Defendant specifically denies that any assignment on which Plaintiff sues was executed or is genuine.',
      ),
  ]);
  return denials.length > 0 ? [heading(title), ...denials] : [];
};
