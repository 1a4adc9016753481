import { read, recalled } from '../../sources';
import type { FurtherRules } from '../types';
import { businessCode, civilRule, financeCode, propertyCode, remediesCode } from './citations';

export const furtherRules: FurtherRules = {
  howServed: {
    text: 'Papers may be handed to you or sent by certified or registered mail. A judge can also allow leaving them with someone else, or another way. None of these adds days to your time to answer.',
    ...recalled(civilRule('106, 501.2')),
  },
  otherService: {
    text: 'If you were served by a notice in a newspaper, count from the day the citation was issued. The answer is due on day 42 in justice court, and at 10:00 a.m. on the first Monday after day 42 in other courts.',
    ...read(civilRule('114, 502.5(e)')),
  },
  filingByMail: {
    text: 'A mailed paper is in time if it is mailed by the last day and reaches the clerk within 10 days. The postmark is your proof. But in county and district court an answer is due by 10:00 a.m., and a default judgment can be signed while it is in the mail.',
    ...read(civilRule('5, 99(b), 239, 500.4(b)')),
  },
  notary: {
    text: 'You do not need a notary. An "unsworn declaration" does the same job: give your name, birth date and address, and sign under penalty of perjury.',
    ...read(remediesCode('132.001')),
  },
  arbitrationDefense: {
    text: 'Filing an answer does not by itself give up a right to arbitrate, but fighting the case at length does. Raise it in your answer and ask early.',
    ...recalled('Perry Homes v. Cull, 258 S.W.3d 580 (Tex. 2008)'),
  },
  collectionLaw: {
    text: 'A third-party collector in Texas needs a $10,000 bond. After a written dispute it must stop collecting until it has investigated, and respond within 30 days. You can sue for your losses and fees, and get at least $100 for a bond or dispute violation.',
    ...read(financeCode('392.101, 392.202, 392.403')),
  },
  judgments: {
    text: 'A Texas judgment goes dormant if 10 years pass with no writ to collect it.',
    ...read(remediesCode('34.001')),
  },
  lawyers: {
    text: 'Lawyers are allowed in justice court but are not required. An officer or employee can speak for a business.',
    ...read(civilRule('500.3')),
  },
  deception: {
    text: 'A business that misleads you can owe your money losses, and up to three times that if it did so knowingly.',
    ...read(businessCode('17.50(b)')),
  },
  legalFees: {
    text: "To get attorney's fees by statute on a contract claim, the winner must have had a lawyer, and a demand must have gone unpaid for 30 days.",
    ...read(remediesCode('38.002')),
  },
  late_fee: {
    text: "A rent late fee must be in a written lease. A landlord who charges an unlawful one owes $100, plus three times the fee, plus attorney's fees.",
    ...read(propertyCode('92.019')),
  },
  large_deposit: {
    text: 'Texas has no limit on the size of a deposit that we know of.',
    ...recalled('Texas Property Code, Chapter 92'),
  },
  term_renewal: {
    text: 'Texas has no general law on automatic renewal that we know of.',
    ...recalled('Texas Business and Commerce Code'),
  },
};
