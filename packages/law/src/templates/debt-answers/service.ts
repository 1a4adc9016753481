import type { FieldCondition, TemplateWarning } from '@evenhand/api';
import type { Source } from '../../sources';
import { address } from '../questions/common';
import { answered, choice, email, is, name, warn } from '../questions/kinds';
import type { Question, QuestionStep } from '../types';
import { BLANK, heading, lines, paragraph, signature } from '../writing/blocks';
import type { Block } from '../writing/content';
import type { Given } from '../writing/given';

const METHODS = {
  efiling: { label: 'Through the e-filing site', printed: 'through the electronic filing system' },
  email: { label: 'By email', printed: 'by email' },
  mail: { label: 'By first-class mail', printed: 'by first-class mail, postage prepaid' },
  certified_mail: { label: 'By certified mail', printed: 'by certified mail, postage prepaid' },
  hand: { label: 'By hand', printed: 'by hand delivery' },
};

type Method = keyof typeof METHODS;

/** The ways that the state allows, each with the conditions under which it does. */
export const serviceMethod = (
  allowed: Partial<Record<Method, FieldCondition[]>>,
  ...warnings: TemplateWarning[]
): Question[] => [
  choice(
    'serviceMethod',
    'How will you send it?',
    Object.fromEntries(
      Object.entries(allowed).map(([method, when]) => [
        method,
        { label: METHODS[method as Method].label, when },
      ]),
    ),
    { warnings },
  ),
  email('recipientEmail', 'Their email', { when: [is('serviceMethod', 'efiling', 'email')] }),
];

const OWED_A_COPY = {
  all: 'Anyone sued along with you must get a copy too.',
  appeared: 'Anyone sued along with you must get a copy too, if they have answered or appeared.',
};

export const codefendantCopies = (
  whom: keyof typeof OWED_A_COPY,
  source: Source,
  ...when: FieldCondition[]
): TemplateWarning =>
  warn(
    `${OWED_A_COPY[whom]} Add their name and address by hand where your answer says who was served.`,
    source,
    answered('otherDefendants'),
    ...when,
  );

export const serviceStep = (method: Question[], ...warnings: TemplateWarning[]): QuestionStep => ({
  key: 'service',
  title: 'Their copy',
  intro:
    'The other side must get a copy of your answer. If they have a lawyer, it goes to the lawyer.',
  warnings,
  questions: [
    name('recipientName', 'Who gets the copy?', {
      hint: "The lawyer's name and firm are on the first or last page of their papers.",
    }),
    ...address('recipient', 'Their address'),
    ...method,
  ],
});

export const methodOf = (given: Given): string =>
  METHODS[given.text('serviceMethod') as Method].printed;

export const recipientLines = (given: Given): Block =>
  lines(given.text('recipientName'), ...given.address('recipient'), given.text('recipientEmail'));

/** The day is left blank, since it can be certified only once the copy is sent. */
export const certificateOfService = (given: Given): Block[] => [
  heading('CERTIFICATE OF SERVICE'),
  paragraph(
    `I certify that on ${BLANK} (date) I served a true copy of this document ${methodOf(given)}, on:`,
  ),
  recipientLines(given),
  signature([given.text('yourName')]),
];
