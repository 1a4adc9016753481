import { CASE_LAW, read, recalled } from '../../sources';
import type { FurtherRules } from '../types';
import { courtRule, procedureCode, statute } from './citations';

export const furtherRules: FurtherRules = {
  howServed: {
    text: 'Papers may be left at your home with a family member or resident who is 13 or older, if a copy is also mailed. Your time runs from the day they were left.',
    ...read(procedureCode('2-203(a)')),
  },
  otherService: {
    text: 'If you return a mailed request to waive service in time, your answer is due 60 days after it was sent. If you are served outside Illinois, there can be no default for 30 days.',
    ...read(procedureCode('2-208(c)', '2-213')),
  },
  moreTime: {
    text: 'The judge may give you more time for a good reason, even after the date has passed.',
    ...read(courtRule('183')),
  },
  identityTheft: {
    text: 'A debt that someone coerced you into is also a defense.',
    ...read(statute('205 ILCS 740/9.6')),
  },
  otherStates: {
    text: 'A claim that arose in another state, and is too old there, can be too old in Illinois too, if no party lived in Illinois while the time ran.',
    ...recalled(procedureCode('13-210'), CASE_LAW),
  },
  collectionLaw: {
    text: 'Collection agencies and debt buyers need an Illinois license, apart from some that are out of state. A buyer may not sue after the time to sue has run out.',
    ...read(statute('205 ILCS 740/4, 740/8.5, 740/8.6')),
  },
  medicalDebt: {
    text: "From 2027, an Illinois hospital cannot put a lien on a patient's main home in a medical debt case.",
    ...read(statute('210 ILCS 88/30(c-5)')),
  },
  wageFloor: {
    text: 'At a minimum wage of $15 an hour, that protects $675 a week.',
    ...recalled(statute('820 ILCS 105/4')),
  },
  judgments: {
    text: 'An Illinois consumer judgment of $25,000 or less earns 5% interest, and others 9%. A consumer judgment dated 2026 or later ends for good after 15 years.',
    ...read(procedureCode('2-1303', '2-1602')),
  },
  lawyers: {
    text: 'Lawyers are allowed in small claims but are not required for a person. A corporation needs a lawyer to sue, but may defend itself through an officer or manager.',
    ...read(courtRule('282(b)')),
  },
  hearingDate: {
    text: 'For claims of $50,000 or less, the date to appear is set 40 to 61 days after the summons is issued. It can be as soon as 21 days after service.',
    ...read(courtRule('101(b)(1), 102(b), 283')),
  },
};
