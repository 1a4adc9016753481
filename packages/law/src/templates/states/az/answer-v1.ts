import { read } from '../../../sources';
import { civilRule, justiceRule, statute } from '../../../states/az/citations';
import { DEFENSES, OBJECTIONS } from '../../debt-answers/defense-list';
import { defensesOf } from '../../debt-answers/defenses';
import {
  DISPUTES_EVERYTHING,
  generalOrByParagraph,
  lacksKnowledge,
  responseStep,
  writeDenials,
} from '../../debt-answers/denials';
import { exampleAnswer, lawsuitStep, opening, prayer, SIGN_IT } from '../../debt-answers/lawsuit';
import {
  certificateOfService,
  codefendantCopies,
  serviceMethod,
  serviceStep,
} from '../../debt-answers/service';
import { swornDenials, writeSwornDenials } from '../../debt-answers/sworn-denials';
import { filerStep } from '../../questions/common';
import { choice, is, onlyIf, text, warn } from '../../questions/kinds';
import type { TemplateVersion } from '../../types';
import { datedSignature, paper, paragraph } from '../../writing/blocks';
import { caption, justiceCourt } from './court';

const JUSTICE = is('court', 'small_claims', 'justice');
const SUPERIOR = is('court', 'superior');
const CIVIL = is('court', 'justice', 'superior');

const defenses = defensesOf({
  state: 'AZ',
  offered: { ...DEFENSES, ...OBJECTIONS },
  warnings: [
    warn(
      'A defense that you leave out, such as the debt being too old or already paid, is usually lost.',
      read(civilRule('8(d)(1), 12(h)'), justiceRule('116(a)(1)')),
    ),
    warn(
      'In justice court, bad service and the wrong place to sue must be raised in a motion before you file your answer. Listing them here is too late.',
      read(justiceRule('116(a)(2), (c)')),
      JUSTICE,
    ),
    warn(
      'To move the case to another county, also file an affidavit before your time to answer ends.',
      read(statute('12-404(A)')),
      SUPERIOR,
      is('defenses', 'wrong_venue'),
    ),
    warn(
      'This answer makes no claim of your own. One that comes from the same events must be filed with it, or it can be lost.',
      read(justiceRule('117'), civilRule('13(a)')),
    ),
  ],
});

const steps = [
  lawsuitStep([
    choice('court', 'Which court is it?', {
      small_claims: 'Justice Court, small claims',
      justice: 'Justice Court, regular civil case',
      superior: 'Superior Court',
    }),
    ...onlyIf(JUSTICE, justiceCourt),
    text('judge', 'Assigned judge', { optional: true, when: [SUPERIOR] }),
  ]),
  responseStep(
    ...generalOrByParagraph(
      [SUPERIOR],
      warn(DISPUTES_EVERYTHING.warning, read(civilRule('8(c)')), SUPERIOR),
      warn(
        'Justice court has no general denial. You respond to each statement, and sign under penalty of perjury.',
        read(justiceRule('109(c), 116(a)(1)')),
        JUSTICE,
      ),
    ),
    ...onlyIf(
      JUSTICE,
      swornDenials(
        warn(
          'To dispute any of these in justice court, you must say so specifically and in writing.',
          read(statute('22-216(A)')),
        ),
      ),
    ),
  ),
  defenses.step,
  filerStep(),
  serviceStep(
    serviceMethod(
      { mail: [], hand: [CIVIL], email: [CIVIL], efiling: [CIVIL] },
      warn(
        'Email counts only if they have agreed to it.',
        read(justiceRule('120')),
        is('serviceMethod', 'email'),
      ),
    ),
    codefendantCopies('all', read(justiceRule('120(b)'), civilRule('5(a)(2)')), CIVIL),
  ),
];

const usual = {
  ...exampleAnswer('AZ'),
  court: 'justice',
  courtName: 'Encanto Justice Court',
  courtAddress: '100 Courthouse Square, Phoenix, AZ 85003',
  county: 'Maricopa',
  caseNumber: 'CC2026-204118',
  serviceMethod: 'mail',
};

export const arizonaAnswerV1: TemplateVersion = {
  code: 'answer_az',
  version: 1,
  kind: 'answer',
  states: ['AZ'],
  steps: () => steps,
  nextSteps: [
    SIGN_IT,
    'Send the other side its copy, and write that day in the certificate of service on the last page.',
    'Print on one side. The court must have the original by your deadline, with the fee or a request to defer or waive it. A postmark is not enough.',
  ],
  examples: {
    usual,
    superior: {
      ...usual,
      court: 'superior',
      caseNumber: 'CV2026-051190',
      partlyTrue: 'In paragraph 2, that I live in Maricopa County.',
    },
  },
  write: (given) => {
    const isSuperior = given.is('court', 'superior');
    const title = given.is('court', 'small_claims')
      ? "Defendant's Small Claims Answer"
      : "Defendant's Answer";
    return {
      title,
      format: isSuperior
        ? { style: 'pleading', fontSize: 13, numberedLines: 24 }
        : { style: 'pleading' },
      papers: [
        paper(title, [
          caption(given, 'Defendant', title),
          opening(given),
          writeDenials(given, { general: DISPUTES_EVERYTHING.plea, unknown: lacksKnowledge }),
          writeSwornDenials(given, 'SPECIFIC DENIALS'),
          defenses.write(given),
          prayer('RELIEF REQUESTED'),
          !isSuperior &&
            paragraph(
              'I declare under penalty of perjury that the foregoing is true and correct to the best of my knowledge, information, and belief.',
            ),
          datedSignature([given.text('yourName'), 'Defendant, self-represented']),
          certificateOfService(given),
        ]),
      ],
    };
  },
};
