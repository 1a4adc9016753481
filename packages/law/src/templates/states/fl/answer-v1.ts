import { read } from '../../../sources';
import { civilRule, generalRule, smallClaimsRule } from '../../../states/fl/citations';
import { smallClaimsCourt } from '../../../states/fl/courts';
import { DEFENSES, OBJECTIONS } from '../../debt-answers/defense-list';
import { defensesOf } from '../../debt-answers/defenses';
import {
  DISPUTES_EVERYTHING,
  generalOrByParagraph,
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
import { filerStep } from '../../questions/common';
import { circuit, withoutAccountDigits } from '../../questions/court';
import { answered, choice, is, warn, warnOf, yesNo } from '../../questions/kinds';
import type { TemplateVersion } from '../../types';
import { heading, paper, paragraph } from '../../writing/blocks';
import { filerSignature } from '../../writing/court-paper';
import { caption, emailDesignation, withEmailWarning } from './court';

const defenses = defensesOf({
  state: 'FL',
  offered: {
    ...DEFENSES,
    no_notice: {
      question: 'Was the debt sold without written notice to you?',
      prompt: 'When and how did you first hear from this company?',
      title: 'No Notice of Assignment',
      plea: 'Plaintiff did not give written notice of the assignment at least 30 days before acting to collect, as section 559.715, Florida Statutes, requires.',
    },
    ...OBJECTIONS,
  },
  eachNeedsFacts: true,
  warnings: [
    warn(
      'A defense that you leave out is usually lost. That includes bad service and the wrong county. Florida needs the facts behind each one.',
      read(civilRule('1.110(d), 1.140(h)')),
    ),
    warn(
      'This answer makes no claim of your own. One that comes from the same events must be filed with it, or it can be lost.',
      read(civilRule('1.170(a)')),
    ),
  ],
});

const steps = withoutAccountDigits([
  lawsuitStep([
    choice(
      'court',
      'Which court is it?',
      {
        small_claims: 'County Court, with a pretrial conference',
        county: 'County Court, with 20 days to answer',
        circuit: 'Circuit Court',
      },
      { warnings: [warnOf(smallClaimsCourt.response, is('court', 'small_claims'))] },
    ),
    circuit,
  ]),
  responseStep(
    ...generalOrByParagraph([], warn(DISPUTES_EVERYTHING.warning, read(civilRule('1.110(c)')))),
    yesNo('jury', 'Do you want a jury to decide the case?', {
      when: [is('court', 'county', 'circuit')],
      warnings: [
        warn(
          'The right to a jury is lost unless you ask within 10 days after the last pleading.',
          read(civilRule('1.430(b)')),
          is('jury', false),
        ),
      ],
    }),
  ),
  defenses.step,
  withEmailWarning(filerStep()),
  serviceStep(
    serviceMethod(
      { efiling: [answered('yourEmail')], email: [answered('yourEmail')], mail: [], hand: [] },
      warn(
        'Paper counts only if you or they have been excused from using email.',
        read(generalRule('2.516(b)')),
        is('serviceMethod', 'mail', 'hand'),
      ),
      warn(
        'Attach the PDF. Start the subject with "SERVICE OF COURT DOCUMENT", then the case number and the names of the two sides.',
        read(generalRule('2.516(b)')),
        is('serviceMethod', 'email'),
      ),
    ),
    codefendantCopies('all', read(generalRule('2.516(a)'), smallClaimsRule('7.080(a)'))),
  ),
]);

const usual = {
  ...exampleAnswer('FL'),
  court: 'county',
  circuit: 'Ninth',
  county: 'Orange',
  caseNumber: '2026-CC-018240-O',
  jury: false,
  serviceMethod: 'efiling',
  recipientEmail: 'service@example.com',
};

export const floridaAnswerV1: TemplateVersion = {
  code: 'answer_fl',
  version: 1,
  kind: 'answer',
  states: ['FL'],
  warnsToAttend: true,
  steps: () => steps,
  nextSteps: [
    SIGN_IT,
    'By your deadline, send the other side its copy, and write that day in the certificate of service.',
    'File it by the same day, online or with the clerk. On paper, print on one side and use a clip, not a staple.',
    'Ask the clerk for Form 2.602, which puts your email address on record, and file that too.',
  ],
  examples: {
    usual,
    general: {
      ...usual,
      court: 'circuit',
      circuit: '',
      denial: 'general',
      defenses: [],
      jury: true,
    },
  },
  write: (given) => {
    const pleaded = defenses.write(given);
    const title = `Defendant's Answer${pleaded.length > 0 ? ' and Affirmative Defenses' : ''}`;
    return {
      title,
      format: { style: 'pleading' },
      papers: [
        paper(title, [
          caption(given, 'Defendant'),
          heading(title.toUpperCase()),
          opening(given),
          writeDenials(given, {
            general: DISPUTES_EVERYTHING.plea,
            unknown: (allegations) => `is without knowledge of ${allegations}`,
          }),
          pleaded,
          given.yes('jury') && [
            heading('DEMAND FOR JURY TRIAL'),
            paragraph('Defendant demands a trial by jury of all issues so triable.'),
          ],
          prayer('RELIEF REQUESTED'),
          emailDesignation(given, 'Defendant'),
          filerSignature(given, 'Defendant'),
          certificateOfService(given),
        ]),
      ],
    };
  },
};
