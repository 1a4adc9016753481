import { PRACTICE, read, recalled } from '../../sources';
import type { FurtherRules } from '../types';
import { civilRule, justiceRule, statute } from './citations';

export const furtherRules: FurtherRules = {
  howServed: {
    text: 'Papers may be left at your home with someone of suitable age who lives there. Your time runs from that day, with no extra days.',
    ...read(justiceRule('113(a)'), civilRule('4.1(d)')),
  },
  otherService: {
    text: 'If you are served outside Arizona, the answer is due in 30 days, except in small claims. In superior court, returning a waiver of service in time gives 60 days from the day it was sent.',
    ...read(justiceRule('114(a)'), civilRule('4.2(m), 12(a)(1)(A)')),
  },
  notary: {
    text: 'You do not need a notary. In justice court, some denials may have to be signed under penalty of perjury. A superior court answer generally need not be sworn.',
    ...read(justiceRule('109(c)'), civilRule('8(h)')),
  },
  arbitrationDefense: {
    text: 'A right to arbitrate is lost if you do not raise it early.',
    ...recalled(PRACTICE),
  },
  otherStates: {
    text: "For a credit card, Arizona's time to sue applies even if another state's is different.",
    ...read(statute('12-548(B)')),
  },
  collectionLaw: {
    text: 'Collection agencies must be licensed in Arizona, but the licensing law gives you no right to sue.',
    ...recalled(statute('32-1055(A), 32-1056')),
  },
  medicalDebt: {
    text: 'Interest on medical debt in Arizona is at most 3% a year.',
    ...read(statute('44-1201(A)(1)')),
  },
  judgments: {
    text: 'An Arizona judgment can be enforced for 10 years, and can be renewed.',
    ...read(statute('12-1551')),
  },
  lawyers: {
    text: 'Lawyers are not allowed in small claims unless all parties agree in writing.',
    ...read(statute('22-512')),
  },
  jury: {
    text: 'There is no jury in small claims. In superior court you need not ask for one.',
    ...read(statute('22-518'), civilRule('38(a)')),
  },
  deception: {
    text: 'Hiding an important fact in a sale is unlawful in Arizona.',
    ...read(statute('44-1522(A)')),
  },
  rights_waiver: {
    text: "A lease also cannot punish you for calling for emergency help. A landlord who knowingly uses a banned term can owe your losses and up to 2 months' rent.",
    ...read(statute('33-1315')),
  },
};
