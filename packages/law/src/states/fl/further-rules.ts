import { read, recalled } from '../../sources';
import type { FurtherRules } from '../types';
import { civilRule, generalRule, smallClaimsRule, statute } from './citations';

export const furtherRules: FurtherRules = {
  howServed: {
    text: 'Papers may be left at your home with anyone 15 or older who lives there. Your time runs from that day, with no extra days.',
    ...read(statute('48.031(1)(a)')),
  },
  otherService: {
    text: 'If you get a mailed request to waive service and return it within 20 days, your answer is due 60 days after you got it. After a notice in a newspaper, go by the date printed in it.',
    ...read(civilRule('1.070(i), 1.140(a)(1)')),
  },
  notary: {
    text: 'An answer does not have to be sworn, so you do not need a notary.',
    ...read(generalRule('2.520(e)')),
  },
  arbitrationDefense: {
    text: 'Filing an answer without demanding arbitration can give up that right.',
    ...recalled('Raymond James v. Saldukas, 896 So. 2d 707 (Fla. 2005)'),
  },
  otherStates: {
    text: 'A claim that arose in another state, and is too old there, is too old in Florida too.',
    ...read(statute('95.10')),
  },
  collectionLaw: {
    text: "Florida's Consumer Collection Practices Act bars knowingly collecting a debt that is not owed, and contact other than email from 9 p.m. to 8 a.m. Agencies must register. You have 2 years to sue for your losses, fees and up to $1,000 more.",
    ...read(statute('559.553, 559.72, 559.77')),
  },
  originalCreditors: {
    text: "Florida's own collection law binds anyone who collects, so it does cover original creditors.",
    ...read(statute('559.72')),
  },
  wagesInBank: {
    text: 'Wages that are protected stay protected for 6 months in a bank account.',
    ...read(statute('222.11')),
  },
  lawyers: {
    text: 'Lawyers are allowed in small claims but are not required. A business may send an owner, or an employee it has named in writing.',
    ...read(smallClaimsRule('7.050(a)(2)')),
  },
  hearingDate: {
    text: 'In small claims, the pretrial conference is set within 50 days of filing.',
    ...read(smallClaimsRule('7.090')),
  },
  jury: {
    text: 'In small claims, the side that sues must ask for a jury when it files, and the other side within 10 days of service or at the pretrial conference. In larger cases, ask in the answer or within 10 days after it.',
    ...read(smallClaimsRule('7.150(a)'), civilRule('1.430(b)')),
  },
  deception: {
    text: 'Unfair or deceptive business practices are unlawful in Florida.',
    ...read(statute('501.204')),
  },
  aiDrafting: {
    text: 'By signing a court paper in Florida, you promise that every law and case it cites exists and is cited correctly. The judge can punish you if not.',
    ...read(generalRule('2.515(d)')),
  },
  non_competition: {
    text: 'A Florida non-compete must be written and signed, and must protect a legitimate business interest. The court does not ask what hardship it causes the worker.',
    ...recalled(statute('542.335(1)')),
  },
};
