import { read } from '../../../sources';
import { practiceLaw } from '../../../states/ny/citations';
import { SMALL_CLAIMS } from '../../../states/ny/small-claims-parts';
import { DEFENSES, OBJECTIONS, unlicensed } from '../../debt-answers/defense-list';
import { defensesOf } from '../../debt-answers/defenses';
import {
  generalOrByParagraph,
  lacksKnowledge,
  responseStep,
  writeDenials,
} from '../../debt-answers/denials';
import { exampleAnswer, lawsuitStep, opening, prayer, SIGN_IT } from '../../debt-answers/lawsuit';
import { codefendantCopies, recipientLines, serviceStep } from '../../debt-answers/service';
import { filerStep } from '../../questions/common';
import { is, longText, warn, yesNo } from '../../questions/kinds';
import type { TemplateVersion } from '../../types';
import {
  BLANK,
  heading,
  pageHeading,
  paper,
  paragraph,
  present,
  signature,
} from '../../writing/blocks';
import { caseNumberOf, filerSignature, partiesOf } from '../../writing/court-paper';
import type { Given } from '../../writing/given';
import { oneAllegation } from '../../writing/own-words';
import { courtHeading, courtQuestions } from './court';

// The words of CPLR 2106(a), which stand in for a notary.
const AFFIRMATION = `I affirm this _____ day of ${BLANK}, _______, under the penalties of perjury under the laws of New York, which may include a fine or imprisonment, that the foregoing is true, except as to matters alleged on information and belief and as to those matters I believe it to be true, and I understand that this document may be filed in an action or proceeding in a court of law.`;

const defenses = defensesOf({
  state: 'NY',
  offered: {
    bad_service: OBJECTIONS.bad_service,
    ...DEFENSES,
    unlicensed: unlicensed(
      'On information and belief, Plaintiff lacks a required debt collection license, or has not pleaded it as CPLR 3015(e) requires.',
    ),
  },
  warnings: [
    warn(
      'Think about how the papers reached you, and when the last payment was. Bad service and a debt being too old are lost if you leave them out, as most of these are.',
      read(practiceLaw('3018(b), 3211(e)')),
    ),
    warn(
      'Unless this is a consumer credit case, you must also move to dismiss for bad service within 60 days after you serve your answer.',
      read(practiceLaw('3211(e)')),
      is('defenses', 'bad_service'),
    ),
    warn(
      'If this is the wrong county, serve a written demand to change it before your answer or with it.',
      read(practiceLaw('511')),
      is('court', 'supreme'),
    ),
  ],
});

const steps = [
  lawsuitStep(courtQuestions, {
    label: 'Index number',
    optional: true,
    hint: 'If the papers show none, answer anyway.',
  }),
  responseStep(
    yesNo(
      'itemized',
      'Is the complaint sworn to, with a numbered list of goods or services and their prices?',
      { hint: 'A medical bill can be one.' },
    ),
    ...generalOrByParagraph(
      [is('itemized', false)],
      warn(
        'You will sign under penalty of perjury, so deny only what you know or believe to be untrue.',
        read(practiceLaw('3018(a), 3020')),
      ),
    ),
    longText('disputedItems', 'Which of the listed items do you dispute, and why?', {
      optional: true,
      hint: "Give each item's number. Say whether you dispute getting it, its value or its price.",
      when: [is('itemized', true)],
      warnings: [
        warn(
          'A denial alone is not enough for such a list. Each item must be disputed by itself.',
          read(practiceLaw('3016(f)')),
        ),
      ],
    }),
  ),
  defenses.step,
  filerStep(),
  serviceStep(
    [],
    warn(
      'You cannot mail it yourself. Someone 18 or older who is not in the case must mail it and sign the last page.',
      read(practiceLaw('2103(a)')),
    ),
    codefendantCopies('appeared', read(practiceLaw('2103(e)'))),
  ),
];

const affirmations = (given: Given) => [
  heading('VERIFICATION'),
  paragraph(
    'I am the Defendant in this action. I have read this answer. It is true to my own knowledge, except as to matters stated to be alleged on information and belief, and as to those matters I believe it to be true.',
  ),
  paragraph(AFFIRMATION),
  signature([given.text('yourName')]),
  pageHeading('AFFIRMATION OF SERVICE BY MAIL'),
  paragraph(
    `I, ${BLANK.repeat(2)} (name), am 18 years of age or older and am not a party to this action. My address is: ${BLANK.repeat(3)}.`,
  ),
  paragraph(
    `On ${BLANK} (date), I served the Verified Answer in ${given.text('opposingParty')} against ${given.text('yourName')}, Index No. ${caseNumberOf(given)},`,
    'by depositing a true copy, in a sealed first-class postpaid envelope, in a post office or official depository of the United States Postal Service, addressed to:',
  ),
  recipientLines(given),
  paragraph(AFFIRMATION),
  signature(['Signature of the person who mailed it', ' ', `Printed name: ${BLANK}`]),
];

const usual = {
  ...exampleAnswer('NY'),
  court: 'nyc_civil',
  county: 'Kings',
  caseNumber: 'CV-031877-26/KI',
  itemized: false,
};

export const newYorkAnswerV1: TemplateVersion = {
  code: 'answer_ny',
  version: 1,
  kind: 'answer',
  states: ['NY'],
  closedCourts: SMALL_CLAIMS,
  steps: () => steps,
  nextSteps: [
    `${SIGN_IT} No notary is needed.`,
    'By your deadline, have someone 18 or older who is not in the case mail a copy, then fill in and sign the last page.',
    'File the original with the clerk by the same day, and keep a stamped copy. In Supreme Court, that is the County Clerk.',
  ],
  examples: {
    usual,
    itemized: {
      ...usual,
      court: 'city',
      place: 'Yonkers',
      county: 'Westchester',
      itemized: true,
      disputedItems: 'Item 4, the second X-ray, was never taken.',
      defenses: [],
    },
    general: {
      ...usual,
      denial: 'general',
      caseNumber: '',
      defenses: ['bad_service', 'unlicensed'],
      facts_bad_service: 'I found the papers on the lobby floor. No copy was mailed.',
    },
  },
  write: (given) => ({
    title: 'Verified Answer',
    format: { style: 'pleading' },
    papers: [
      paper('Verified Answer', [
        {
          type: 'caption',
          heading: courtHeading(given),
          headingAtLeft: true,
          parties: partiesOf(given, 'Defendant', '-against-'),
          details: present([
            `Index No. ${caseNumberOf(given)}`,
            given.text('judge') && `Assigned judge: ${given.text('judge')}`,
            'VERIFIED ANSWER',
          ]),
        },
        opening(given),
        writeDenials(given, {
          general: 'Defendant generally denies the allegations of the complaint.',
          unknown: lacksKnowledge,
        }),
        given.text('disputedItems') && [
          heading('DISPUTED ITEMS'),
          ...oneAllegation(
            'Under CPLR 3016(f), Defendant disputes the following items:',
            given.text('disputedItems'),
          ),
        ],
        defenses.write(given),
        prayer('RELIEF REQUESTED'),
        filerSignature(given, 'Defendant'),
        affirmations(given),
      ]),
    ],
  }),
};
