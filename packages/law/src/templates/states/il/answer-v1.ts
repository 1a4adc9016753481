import { read } from '../../../sources';
import { courtRule, procedureCode } from '../../../states/il/citations';
import { DEFENSES, unlicensed } from '../../debt-answers/defense-list';
import { defensesOf } from '../../debt-answers/defenses';
import {
  byParagraph,
  nameParagraphs,
  responseStep,
  writeDenials,
} from '../../debt-answers/denials';
import { exampleAnswer, lawsuitStep, opening, prayer, SIGN_IT } from '../../debt-answers/lawsuit';
import {
  codefendantCopies,
  methodOf,
  recipientLines,
  serviceMethod,
  serviceStep,
} from '../../debt-answers/service';
import { swornDenials, writeSwornDenials } from '../../debt-answers/sworn-denials';
import { filerStep } from '../../questions/common';
import { circuit } from '../../questions/court';
import { answered, choice, is, warn } from '../../questions/kinds';
import type { QuestionStep, TemplateVersion } from '../../types';
import { BLANK, heading, pageHeading, paper, paragraph, present } from '../../writing/blocks';
import { caseNumberOf, filerSignature } from '../../writing/court-paper';
import type { Given } from '../../writing/given';
import { caption, certification, E_FILE, withOathWarning } from './court';

const defenses = defensesOf({
  state: 'IL',
  offered: {
    ...DEFENSES,
    unlicensed: unlicensed(
      'On information and belief, Plaintiff is not licensed as the Collection Agency Act, 205 ILCS 740/4, requires.',
    ),
  },
  eachNeedsFacts: true,
  warnings: [
    warn(
      'A defense that you leave out is usually lost. Illinois needs the facts behind each one.',
      read(procedureCode('2-613(d)')),
    ),
    warn(
      'Filing an answer gives up any objection to how you were served: that needs a motion first. A motion to change the county is due by your appearance date.',
      read(procedureCode('2-104(b)', '2-301')),
    ),
    warn(
      'Identity theft has its own affidavit forms, which can get the case dismissed. Ask the clerk for them.',
      read(courtRule('280.5')),
      is('defenses', 'identity_theft'),
    ),
  ],
});

const papersStep: QuestionStep = {
  key: 'papers',
  title: 'Your papers',
  intro:
    'Illinois needs an Appearance, which says that you are taking part, as well as your answer.',
  warnings: [
    warn(
      'To have a jury, file the separate Jury Request form no later than your answer. In small claims, it is due by your appearance date.',
      read(procedureCode('2-1105(a)'), courtRule('285')),
    ),
  ],
  questions: [
    choice(
      'papers',
      'What should this PDF hold?',
      {
        both: 'The Appearance and the answer',
        appearance: 'Only the Appearance',
        answer: 'Only the answer',
      },
      {
        hint: 'E-filing takes one PDF for each paper. Save one, then change this and regenerate for the other, at no charge.',
      },
    ),
  ],
};

const steps = [
  lawsuitStep([circuit]),
  responseStep(
    ...byParagraph(
      warn(
        'Illinois has no general denial. Any paragraph that you skip counts as admitted.',
        read(procedureCode('2-610')),
      ),
      warn(
        '"Don\'t know" counts only with a signed affidavit. We add one for you to sign.',
        read(procedureCode('2-610(b)')),
        is('paragraphs', 'unknown'),
      ),
    ),
    ...swornDenials(
      warn(
        'The signing and the transfer of a written contract count as admitted unless you deny them under oath.',
        read(procedureCode('2-605')),
      ),
    ),
  ),
  defenses.step,
  withOathWarning(filerStep()),
  serviceStep(
    serviceMethod(
      { efiling: [answered('yourEmail')], email: [answered('yourEmail')], mail: [], hand: [] },
      warn(
        'Paper counts only if you or they have no email address.',
        read(courtRule('11')),
        is('serviceMethod', 'mail', 'hand'),
      ),
    ),
    codefendantCopies('appeared', read(courtRule('104(b)'))),
  ),
  papersStep,
];

const proofOfService = (given: Given, title: string) => [
  heading('PROOF OF SERVICE'),
  paragraph(
    `On ${BLANK} (date), at __________ (time), I served this ${title} in Case No. ${caseNumberOf(given)} ${methodOf(given)},`,
    given.is('serviceMethod', 'mail') && `from ${BLANK.repeat(2)} (place of mailing),`,
    given.is('serviceMethod', 'email') && `from ${given.text('yourEmail')},`,
    'on:',
  ),
  recipientLines(given),
  ...certification(given),
];

const knowledgeAffidavit = (given: Given) => {
  const unknown = given
    .responses('paragraphs')
    .filter(({ response }) => response === 'unknown')
    .map((row) => row.paragraph);
  return (
    unknown.length > 0 && [
      pageHeading('AFFIDAVIT OF INSUFFICIENT KNOWLEDGE\n(735 ILCS 5/2-610(b))'),
      paragraph(
        `I, ${given.text('yourName')}, am the Defendant in Case No. ${caseNumberOf(given)}.`,
        `My answer states that I have no knowledge sufficient to form a belief as to ${nameParagraphs(unknown)} of the complaint. That statement is true.`,
      ),
      ...certification(given),
    ]
  );
};

const appearance = (given: Given) =>
  paper('Appearance', [
    caption(given, 'Defendant'),
    heading('APPEARANCE'),
    paragraph(
      `I, ${given.text('yourName')}, the Defendant, enter my own appearance in this case. I do not have a lawyer. Notices and documents may be sent to me as shown below.`,
    ),
    filerSignature(given, 'Defendant'),
    proofOfService(given, 'Appearance'),
  ]);

const answer = (given: Given) =>
  paper("Defendant's Verified Answer", [
    caption(given, 'Defendant'),
    heading("DEFENDANT'S VERIFIED ANSWER"),
    opening(given),
    writeDenials(given, {
      unknown: (allegations) => `has no knowledge sufficient to form a belief as to ${allegations}`,
      deniesTheRest: false,
    }),
    writeSwornDenials(given, 'VERIFIED DENIALS'),
    defenses.write(given),
    prayer('RELIEF REQUESTED'),
    filerSignature(given, 'Defendant'),
    heading('VERIFICATION BY CERTIFICATION'),
    certification(given),
    knowledgeAffidavit(given),
    proofOfService(given, 'answer'),
  ]);

const usual = {
  ...exampleAnswer('IL'),
  county: 'Cook',
  caseNumber: '2026-M1-130552',
  serviceMethod: 'email',
  recipientEmail: 'service@example.com',
  papers: 'both',
};

export const illinoisAnswerV1: TemplateVersion = {
  code: 'answer_il',
  version: 1,
  kind: 'answer',
  states: ['IL'],
  steps: () => steps,
  nextSteps: [
    SIGN_IT,
    'Send the other side a copy of each paper, and fill in each proof of service.',
    `File both the Appearance and the answer by your deadline, with the Appearance fee or a fee waiver request. ${E_FILE}`,
    'If your summons prints a court date, go to it as well.',
  ],
  examples: {
    usual,
    answerOnly: {
      ...usual,
      papers: 'answer',
      county: 'Lake',
      circuit: '19',
      paragraphs: [{ paragraph: '1', response: 'deny' }],
      swornDenials: ['assignment'],
      defenses: [],
      serviceMethod: 'mail',
    },
  },
  write: (given) => ({
    title: given.pick('papers', {
      both: 'Appearance and Answer',
      appearance: 'Appearance',
      answer: "Defendant's Verified Answer",
    }),
    format: { style: 'pleading' },
    papers: present([
      !given.is('papers', 'answer') && appearance(given),
      !given.is('papers', 'appearance') && answer(given),
    ]),
  }),
};
