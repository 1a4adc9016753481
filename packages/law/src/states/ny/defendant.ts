import { PRACTICE, read, recalled, secondary } from '../../sources';
import { link } from '../shorthand';
import type { Steps } from '../types';
import { civilCourtAct, courtRule, justiceCourtAct, practiceLaw } from './citations';
import { CIVIL } from './courts';
import { inEveryPart } from './small-claims-parts';

export const defendant: Steps = {
  filing: [
    {
      id: 'check-for-motion',
      courts: CIVIL,
      text: 'Check whether your papers say "summary judgment in lieu of complaint."',
      reason:
        'If so, you need papers that oppose the motion, not an answer. They are due by the date in the notice, which can be 10 days before the hearing. Call legal aid.',
      source: read(practiceLaw('3213')),
    },
    {
      id: 'no-complaint',
      courts: ['supreme', 'unknown'],
      text: 'If the summons came with no complaint, have a "demand for the complaint" served instead of an answer.',
      reason: 'It is due by the same date. A consumer credit case must come with a complaint.',
      source: read(practiceLaw('320(a), 3012(a), (b)')),
    },
    {
      id: 'respond-to-claims',
      courts: CIVIL,
      text: 'Say which claims you deny, and which you do not know enough about.',
      reason:
        'Everything else counts as true. If a sworn complaint numbers and prices each item, as a medical bill may, you must dispute each one under oath.',
      source: read(practiceLaw('3016(f), 3018(a)')),
    },
    {
      id: 'list-defenses',
      courts: CIVIL,
      text: 'List each defense that is true for you.',
      reason:
        'You lose some by leaving them out. These include that the claim is too old, that you paid, bankruptcy, and that you were not properly served.',
      source: read(practiceLaw('3018(b), 3211(e)')),
    },
    {
      id: 'move-case',
      courts: ['supreme'],
      text: 'If the county is wrong, have a written demand to change it served before or with your answer.',
      reason:
        'You then have 15 days to ask the court. A consumer credit case belongs where you live or where the deal was made.',
      source: read(practiceLaw('503(f), 511')),
    },
    {
      id: 'sworn-denial',
      courts: CIVIL,
      text: 'Sign the sworn statement at the end of your answer.',
      reason:
        'If the complaint is sworn ("verified") and your answer is not, the other side can reject it. You do not need a notary.',
      source: read(practiceLaw('2106, 3020, 3022')),
    },
    {
      id: 'answer-in-person',
      courts: ['nyc_civil'],
      text: "If writing is hard, you can give your answer out loud at the clerk's office.",
      reason:
        'Bring your summons. Answer on time even if it has no index number (case number) yet.',
      source: read(civilCourtAct('902')),
    },
    {
      id: 'answer-in-person',
      courts: ['town_or_village'],
      text: 'Write down what you deny and each defense, and take it with you.',
      reason:
        'In this court you can give your answer out loud. A defense you leave out, such as that the claim is too old, can be lost.',
      source: read(justiceCourtAct('902'), practiceLaw('3211(e)')),
    },
    {
      id: 'free-form',
      courts: CIVIL,
      text: "If you would rather fill in a form, get the court's free one.",
      reason:
        'Ask for the consumer credit answer form. In New York City it is CIV-GP-58b. An answer you write yourself is accepted too.',
      source: secondary('New York City Civil Court form CIV-GP-58b'),
      action: link('Open CourtHelp', 'https://www.nycourts.gov/courthelp'),
    },
    {
      id: 'clerk-check',
      courts: CIVIL,
      text: 'Sign your answer, and check it for what clerks send back.',
      reason:
        'The top must show the court, county, names and index number (case number). Print your name, address and phone under your signature. Use black ink on one side of white paper.',
      source: read(practiceLaw('2101'), courtRule('130-1.1a, 202.5(a)')),
    },
    {
      id: 'county-clerk',
      courts: ['supreme'],
      text: "Find the County Clerk's office.",
      reason: 'In Supreme Court, that is the clerk who takes your answer.',
      source: recalled(PRACTICE),
    },
    ...inEveryPart({
      id: 'own-claim',
      text: 'If they owe you money too, you can file your own claim within 5 days of getting the notice.',
      reason:
        'It costs $5 plus postage. You can file it later, but then the hearing may be put off.',
      source: read(civilCourtAct('1803(c)')),
    }),
  ],
  service: [
    {
      id: 'serve-answer',
      courts: CIVIL,
      text: 'By the same due date, have another adult mail a copy to the lawyer for {opponent}.',
      reason:
        'You cannot do it yourself. The person must be 18 or older and not part of the case. First-class mail counts on the day it is sent. If there is no lawyer, it goes to the other side.',
      source: read(practiceLaw('320(a), 2103')),
    },
    {
      id: 'prove-answer-served',
      courts: CIVIL,
      text: 'Have that person sign a proof of service, and attach it to the answer you file.',
      reason: 'It says when and where they mailed it. No notary is needed.',
      source: read(practiceLaw('2106'), courtRule('202.5(a), 208.4(a)')),
    },
  ],
  deadlines: [
    {
      id: 'requests-to-admit',
      courts: CIVIL,
      text: 'If you get a "notice to admit," reply under oath within 20 days.',
      reason: 'Otherwise each statement in it counts as true.',
      source: read(practiceLaw('3123(a)')),
    },
  ],
};
