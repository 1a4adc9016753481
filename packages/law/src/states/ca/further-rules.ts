import { CASE_LAW, PRACTICE, read, recalled } from '../../sources';
import type { FurtherRules } from '../types';
import { civilCode, courtRule, governmentCode, procedureCode } from './citations';

export const furtherRules: FurtherRules = {
  howServed: {
    text: 'Papers may be left with an adult at your home or work, and then mailed, only after 3 tries on 3 days at different times. If they come by mail with a form to sign, not returning it within 20 days can make you pay the cost of other service.',
    ...read(procedureCode('415.20(b), 415.30')),
  },
  otherService: {
    text: 'If the papers were mailed to you outside California with a return receipt, the answer is due 40 days after mailing. After a notice in a newspaper, it is due 57 days after the first one.',
    ...read(procedureCode('415.40, 415.50'), governmentCode('6064')),
  },
  moreTime: {
    text: 'Outside collections cases, the two sides can agree once to a 15-day extension. The judge can give more time.',
    ...read(courtRule('3.110'), procedureCode('473(a)(1)')),
  },
  courtLimits: {
    text: "A civil case is limited if it asks for $35,000 or less, and unlimited if it asks for more. Interest, costs and attorney's fees are left out of that sum.",
    ...read(procedureCode('85')),
  },
  filingByMail: {
    text: 'A paper must reach the clerk before closing time on the due date. A postmark does not count as filing.',
    ...recalled(PRACTICE),
  },
  notary: {
    text: 'You do not need a notary. If your answer must be verified, date it and sign it under penalty of perjury under the laws of California.',
    ...read(procedureCode('446, 2015.5')),
  },
  arbitrationDefense: {
    text: 'If you want to arbitrate, say so in your answer and ask the court promptly. Fighting the case in court can give up that right.',
    ...recalled(procedureCode('1281.2, 1281.7'), CASE_LAW),
  },
  identityTheft: {
    text: 'If you are sued on a debt that came from identity theft, you may raise that in a cross-complaint.',
    ...read(civilCode('1798.93')),
  },
  otherStates: {
    text: 'A claim that arose in another state, and is too old there, is generally too old in California too.',
    ...read(procedureCode('361')),
  },
  collectionLaw: {
    text: "California's Rosenthal Act adopts most federal collection rules. You have 1 year to sue for your losses, fees, and $100 to $1,000 if it was done on purpose. Collectors need a state license, and one that was assigned your debt must answer a written request for proof within 30 days or stop.",
    ...read(civilCode('1788.14.5, 1788.17, 1788.30'), 'California Financial Code § 100001'),
  },
  originalCreditors: {
    text: "California's own collection law, the Rosenthal Act, does cover original creditors.",
    ...recalled(civilCode('1788.2(c)')),
  },
  medicalReporting: {
    text: 'In California, medical debt cannot be reported to a credit bureau. A debt that is knowingly reported is void.',
    ...read(civilCode('1785.27')),
  },
  judgments: {
    text: 'A California judgment lasts 10 years, at 10% interest. For a personal debt under $50,000 or a medical one under $200,000, it is 5% if entered or renewed from 2023, and can be renewed only once.',
    ...read(procedureCode('683.020, 683.110, 685.010')),
  },
  lawyers: {
    text: 'Lawyers are not allowed to represent either side at a small claims hearing. One may advise you beforehand, and may appear on an appeal.',
    ...read(procedureCode('116.530, 116.770')),
  },
  hearingDate: {
    text: "A small claims hearing is set 20 to 70 days after the clerk's order.",
    ...read(procedureCode('116.330')),
  },
};
