import { read } from '../../../sources';
import { civilRule, remediesCode } from '../../../states/tx/citations';
import { DEFENSES } from '../../debt-answers/defense-list';
import { defensesOf } from '../../debt-answers/defenses';
import {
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
import { filerStep, mailingAddress } from '../../questions/common';
import { courtName, withoutAccountDigits } from '../../questions/court';
import { answered, choice, is, onlyIf, pastDate, warn, YES_NO_UNSURE } from '../../questions/kinds';
import type { TemplateVersion } from '../../types';
import { BLANK, heading, paper, paragraph, signature } from '../../writing/blocks';
import { filerSignature } from '../../writing/court-paper';
import type { Given } from '../../writing/given';
import { caption, emailConsent, writeEmailConsent } from './court';

const JUSTICE = is('court', 'justice');
const HIGHER = is('court', 'county', 'district');

const defenses = defensesOf({
  state: 'TX',
  offered: DEFENSES,
  warnings: [
    warn(
      'A defense that you leave out, such as the debt being too old or already paid, is usually lost.',
      read(civilRule('94')),
      HIGHER,
    ),
    warn(
      'In justice court, a general denial leaves you free to raise any defense at trial.',
      read(civilRule('502.5(b)')),
      JUSTICE,
    ),
    warn(
      'Filing an answer gives up any objection to how you were served, or to being sued in Texas at all.',
      read(civilRule('120a, 121')),
    ),
    warn(
      'This answer does not ask to move the case to another county, or make a claim of your own. A request to move must be filed before it or with it, and a related claim can be lost if you do not bring it in this case.',
      read(civilRule('86, 97(a)')),
      HIGHER,
    ),
    warn(
      'If this is the wrong county or precinct, you have 21 days after you answer to file a sworn motion to move the case.',
      read(civilRule('502.4(d)')),
      JUSTICE,
    ),
  ],
});

const steps = withoutAccountDigits([
  lawsuitStep(
    [
      choice('court', 'Which court is it?', {
        justice: 'Justice Court',
        county: 'County Court or County Court at Law',
        district: 'District Court',
      }),
      courtName('Such as "Justice Court, Precinct 1, Place 2" or "County Court at Law No. 3".'),
    ],
    { label: 'Cause number' },
  ),
  responseStep(
    ...generalOrByParagraph([]),
    ...onlyIf(HIGHER, [
      choice(
        'swornAccount',
        'Is a sworn statement about the account attached to their petition?',
        YES_NO_UNSURE,
        {
          hint: 'It is usually headed "Affidavit" or "Verification".',
        },
      ),
      ...swornDenials(
        warn(
          'If they sued on a sworn account, you cannot dispute it later unless you deny it under oath.',
          read(civilRule('93(10), 185')),
          is('swornAccount', 'yes', 'unsure'),
        ),
        warn(
          'Your signature and the transfer of the debt are taken as proved unless you deny them under oath.',
          read(civilRule('93')),
        ),
      ),
      pastDate('birthDate', 'Your date of birth', {
        when: [answered('swornDenials')],
        warnings: [
          warn(
            'Texas requires it on a statement that is sworn without a notary. Your answer will carry a sensitive data notice.',
            read(remediesCode('132.001'), civilRule('21c')),
          ),
        ],
      }),
    ]),
  ),
  defenses.step,
  {
    ...filerStep(mailingAddress, emailConsent),
    warnings: [
      warn(
        'County and district courts require an email address on your answer.',
        read(civilRule('57')),
        HIGHER,
      ),
    ],
  },
  serviceStep(
    serviceMethod(
      { certified_mail: [], hand: [], email: [], mail: [HIGHER], efiling: [HIGHER] },
      warn(
        'In justice court, email counts only if they have agreed to it in writing.',
        read(civilRule('501.4')),
        JUSTICE,
        is('serviceMethod', 'email'),
      ),
      warn(
        'If you file online, send their copy through the e-filing site too.',
        read(civilRule('21a')),
        HIGHER,
      ),
    ),
    codefendantCopies('all', read(civilRule('21(a), 501.4(a)'))),
  ),
]);

const unswornDeclaration = (given: Given) => [
  heading('UNSWORN DECLARATION'),
  paragraph(
    'I am the Defendant. The facts stated in the Verified Denials above are within my personal knowledge and are true and correct, except any stated on information and belief, which I believe to be true.',
  ),
  paragraph(
    `My name is ${given.text('yourName')}, my date of birth is ${given.day('birthDate')}, and my address is ${given.oneLineAddress('your')}, and United States.`,
    'I declare under penalty of perjury that the foregoing is true and correct.',
    `Executed in ${BLANK} County, State of ${BLANK}, on the _____ day of ${BLANK}, _______.`,
  ),
  signature([`${given.text('yourName')}, Declarant`]),
];

const usual = {
  ...exampleAnswer('TX'),
  court: 'justice',
  courtName: 'Justice Court, Precinct 1, Place 2',
  county: 'Harris',
  caseNumber: '261200418833',
  emailConsent: false,
  serviceMethod: 'certified_mail',
};

export const texasAnswerV1: TemplateVersion = {
  code: 'answer_tx',
  version: 1,
  kind: 'answer',
  states: ['TX'],
  steps: () => steps,
  nextSteps: [
    SIGN_IT,
    'Send the other side its copy in the way that you chose, and write that day in the certificate of service.',
    'File the original with the clerk by your deadline, and keep a stamped copy. In county and district court the deadline is 10:00 a.m.',
  ],
  examples: {
    usual,
    sworn: {
      ...usual,
      court: 'county',
      courtName: 'County Civil Court at Law No. 3 of Harris County, Texas',
      denial: 'general',
      swornAccount: 'yes',
      swornDenials: ['account', 'signature', 'assignment'],
      wrongItems: 'I never ordered or received the goods billed on May 4, 2024.',
      birthDate: '1988-04-12',
      defenses: [],
      emailConsent: true,
      serviceMethod: 'efiling',
      recipientEmail: 'service@example.com',
    },
  },
  write: (given) => {
    const sworn = writeSwornDenials(given, 'VERIFIED DENIALS');
    const isSworn = sworn.length > 0;
    return {
      title: "Defendant's Original Answer",
      format: { style: 'pleading' },
      papers: [
        paper("Defendant's Original Answer", [
          {
            ...caption(given, 'Defendant'),
            corner: isSworn ? ['NOTICE: THIS DOCUMENT CONTAINS SENSITIVE DATA.'] : [],
          },
          heading("DEFENDANT'S ORIGINAL ANSWER"),
          opening(given, 'petition'),
          writeDenials(given, {
            complaint: 'petition',
            general: `Under Rule ${given.is('court', 'justice') ? '502.5(b)' : '92'} of the Texas Rules of Civil Procedure, Defendant generally denies every allegation of the petition and asks that Plaintiff be required to prove its claims.`,
            unknown: (allegations) => `${lacksKnowledge(allegations)}, and so denies them`,
          }),
          sworn,
          defenses.write(given),
          prayer('PRAYER'),
          writeEmailConsent(given, 'Defendant'),
          filerSignature(given, 'Defendant'),
          isSworn && unswornDeclaration(given),
          certificateOfService(given),
        ]),
      ],
    };
  },
};
