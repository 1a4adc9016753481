import { read, recalled } from '../../../sources';
import { procedureCode } from '../../../states/ca/citations';
import { dollars } from '../../../states/shorthand';
import { DEFENSES } from '../../debt-answers/defense-list';
import { defensesOf } from '../../debt-answers/defenses';
import { generalOrByParagraph, responseStep, writeDenials } from '../../debt-answers/denials';
import { exampleAnswer, lawsuitStep, opening, prayer, SIGN_IT } from '../../debt-answers/lawsuit';
import { recipientLines, serviceStep } from '../../debt-answers/service';
import { filerStep } from '../../questions/common';
import { choice, is, money, text, warn, YES_NO_UNSURE, yesNo } from '../../questions/kinds';
import type { TemplateVersion } from '../../types';
import {
  BLANK,
  datedSignature,
  heading,
  pageHeading,
  paper,
  paragraph,
  present,
} from '../../writing/blocks';
import { caseNumberOf, countyOf, filerLines, partiesOf } from '../../writing/court-paper';
import type { Given } from '../../writing/given';

const SMALL_DEMAND = dollars(1_000);
const UNDER_PENALTY =
  'I declare under penalty of perjury under the laws of the State of California that the foregoing is true and correct.';

const defenses = defensesOf({
  state: 'CA',
  offered: {
    ...DEFENSES,
    too_old: {
      ...DEFENSES.too_old,
      plea: "Plaintiff's claims are barred by one or more of the following: Code of Civil Procedure section 337, subdivisions (a) and (b), section 339, subdivision 1, and section 361; and Commercial Code section 2725, subdivision (1), and section 3118, subdivision (a).",
    },
  },
  scope: 'This defense is asserted against Plaintiff as to every cause of action.',
  warnings: [
    warn(
      'A defense that you leave out, such as the debt being too old or settled, is usually lost.',
      recalled(procedureCode('430.80(a), 431.30(b), 458')),
    ),
    warn(
      'This answer does not object to how you were served or to the county, and makes no claim of your own. Each of those needs its own paper, filed before your answer or with it, or it can be lost.',
      read(procedureCode('396b(a), 418.10(e), 426.30')),
    ),
  ],
});

const steps = [
  lawsuitStep([
    money('amount', 'How much does the complaint demand?', {
      hint: 'Leave out interest and costs.',
    }),
    yesNo('limitedCase', 'Is it a limited civil case?', {
      hint: 'The complaint says so near its title. It usually is when $35,000 or less is demanded.',
    }),
    text('judge', 'Judge and department', { optional: true, hint: 'If one has been assigned.' }),
  ]),
  responseStep(
    choice('verified', 'Is the complaint verified?', YES_NO_UNSURE, {
      hint: 'It is if it ends with a statement, signed under penalty of perjury, that the complaint is true.',
    }),
    ...generalOrByParagraph(
      [{ field: 'amount', overCents: SMALL_DEMAND }, is('verified', 'no')],
      warn(
        "At $1,000 or less, a general denial must be on the court's own form, PLD-050, which is free. Here you can answer by paragraph.",
        read(procedureCode('431.40')),
        { field: 'amount', upToCents: SMALL_DEMAND },
      ),
      warn(
        'A general denial is often not allowed against a verified complaint. So you answer by paragraph, and sign under penalty of perjury.',
        read(procedureCode('431.30(d), 446')),
        is('verified', 'yes', 'unsure'),
      ),
    ),
  ),
  defenses.step,
  filerStep(),
  serviceStep(
    [],
    warn(
      'You cannot mail it yourself. Someone over 18 who is not in the case must mail it and sign the proof of service.',
      read(procedureCode('1013a(1)')),
    ),
  ),
];

const verification = (given: Given) => [
  heading('VERIFICATION'),
  paragraph(
    'I am the Defendant in this action. I have read this answer and know its contents. It is true of my own knowledge, except as to matters stated on information or belief, and as to those matters I believe it to be true.',
    UNDER_PENALTY,
  ),
  datedSignature([given.text('yourName')]),
];

const proofOfService = (given: Given, title: string) => [
  pageHeading('PROOF OF SERVICE BY FIRST-CLASS MAIL'),
  paragraph(
    'I am over 18 years of age and not a party to this action. I live or work in the county where the mailing took place.',
    `My home or business address is: ${BLANK.repeat(3)}.`,
  ),
  paragraph(
    `On ${BLANK} (date), at ${BLANK} (city and state), I served the ${title} in Case No. ${caseNumberOf(given)}`,
    'by depositing a true copy with the United States Postal Service, in a sealed envelope with first-class postage fully prepaid, addressed to:',
  ),
  recipientLines(given),
  paragraph(UNDER_PENALTY),
  datedSignature(['Signature of the person who mailed it', `Printed name: ${BLANK}`]),
];

const usual = {
  ...exampleAnswer('CA'),
  amount: '$3,120',
  limitedCase: true,
  county: 'Alameda',
  caseNumber: '26CV104417',
  verified: 'yes',
};

export const californiaAnswerV1: TemplateVersion = {
  code: 'answer_ca',
  version: 1,
  kind: 'answer',
  states: ['CA'],
  closedCourts: ['small_claims'],
  steps: () => steps,
  nextSteps: [
    SIGN_IT,
    'Have someone over 18 who is not in the case mail a copy, then fill in and sign the proof of service on the last page.',
    'Print on one side and punch two holes at the top. File the original and two copies by your deadline, with the fee or a fee waiver request.',
  ],
  examples: {
    usual,
    general: {
      ...usual,
      verified: 'no',
      denial: 'general',
      defenses: [],
      judge: 'Hon. A. Okafor, Dept. 17',
    },
  },
  write: (given) => {
    const isVerified = !given.is('verified', 'no');
    const title = `Defendant's ${isVerified ? 'Verified ' : ''}Answer to Complaint`;
    return {
      title,
      format: { style: 'pleading', numberedLines: 28 },
      papers: [
        paper(title, [
          {
            type: 'caption',
            corner: filerLines(given, 'Defendant'),
            headingLine: 8,
            heading: [
              'SUPERIOR COURT OF THE STATE OF CALIFORNIA',
              `COUNTY OF ${countyOf(given, 'CA').toUpperCase()}`,
            ],
            parties: partiesOf(given, 'Defendant', 'vs.'),
            details: present([
              `Case No. ${caseNumberOf(given)}`,
              title.toUpperCase(),
              given.yes('limitedCase') && 'Limited Civil Case',
              given.text('judge'),
            ]),
          },
          opening(given),
          writeDenials(given, {
            general:
              'Under Code of Civil Procedure section 431.30, subdivision (d), Defendant generally denies every allegation of the complaint.',
            unknown: (allegations) =>
              `has no information or belief sufficient to answer ${allegations}, and denies them on that ground`,
          }),
          defenses.write(given),
          prayer('PRAYER'),
          datedSignature([given.text('yourName'), 'Defendant, self-represented']),
          isVerified && verification(given),
          proofOfService(given, title),
        ]),
      ],
    };
  },
};
