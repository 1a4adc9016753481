import { read, recalled, secondary } from '../../sources';
import type { StateFacts, StateRules } from '../types';
import { civilRule, judicialCode, justiceRule, smallClaimsRule, statute } from './citations';
import { JUSTICE, smallClaimsCourt } from './courts';

export const facts: StateFacts = {
  smallClaimsCourt: {
    value: 'Justice Court, Small Claims Division',
    text: 'Small claims in Arizona go to a division of the justice court.',
    ...read(statute('22-503')),
  },
  smallClaimsLimit: smallClaimsCourt.limit,
  limitations: {
    written: {
      value: { years: 6, atLeast: 4 },
      text: 'Arizona allows 6 years to sue on a written contract signed in Arizona, and 4 if it was signed elsewhere.',
      ...read(statute('12-544(3), 12-548(A)(1)')),
    },
    oral: {
      value: { years: 3 },
      text: 'The time to sue on a spoken agreement or an open account is 3 years.',
      ...read(statute('12-543')),
    },
    creditCard: {
      value: { years: 6 },
      text: 'The time to sue on a credit card is 6 years from the first missed payment that was never made up.',
      ...secondary(statute('12-548(A)(2)'), 'Mertola v. Santos, 244 Ariz. 488 (2018)'),
    },
    medical: {
      value: { years: 3, atMost: 6 },
      text: 'Arizona allows 3 years to sue on a medical bill, or 6 with a signed contract.',
      ...recalled(statute('12-543, 12-548')),
    },
    goods: {
      value: { years: 4 },
      text: 'The time to sue on a sale of goods is 4 years.',
      ...read(statute('12-544(4)')),
    },
    propertyDamage: {
      value: { years: 2 },
      text: 'Arizona allows 2 years to sue for damage to property.',
      ...secondary(statute('12-542')),
    },
  },
  deposit: {
    returnDays: {
      value: null,
      text: 'An Arizona landlord has 14 business days to return the deposit, with a list of any deductions. The time starts once the lease has ended, you have moved out and you have asked for it.',
      ...read(statute('33-1321(D)')),
    },
    noticeFirst: {
      text: "The landlord's 14 business days do not start until you ask for the deposit. Let them go by before you sue.",
      ...read(statute('33-1321(D)')),
    },
    penalty: {
      text: 'If the landlord misses the deadline, you can ask for what is due plus twice the amount wrongly kept.',
      ...read(statute('33-1321(E)')),
    },
  },
};

export const rules: StateRules = {
  feeWaiver: {
    text: 'Ask the clerk for the form to defer or waive fees. You can pay later if you get certain benefits or your income is up to 150% of the poverty line. The fee is waived if you will never be able to pay. Your deadline keeps running.',
    ...read(statute('12-302')),
  },
  eFiling: {
    value: 'https://efile.azcourts.gov',
    text: 'Filing online is your choice, where the court offers it. It counts when the filing site gets it, unless the clerk later rejects it.',
    ...read(judicialCode('1-901')),
  },
  redaction: {
    text: 'Show only the last four digits of a Social Security or account number.',
    ...read(justiceRule('108(d)'), civilRule('5.1(e)')),
  },
  smallClaimsVenue: {
    text: 'File in the justice court precinct where the other side lives. You may also use the one where a written contract was to be carried out, or your own if they live out of state.',
    ...read(statute('22-202(A)'), smallClaimsRule('4(a)')),
  },
  demandFirst: {
    value: false,
    text: 'Arizona does not require a demand before most small claims, but a letter may get you paid. For a rental deposit, you must ask first.',
    ...read(smallClaimsRule('4'), statute('33-1321(D)')),
  },
  interpreter: {
    text: 'In small claims, ask at least 15 days before the hearing. In other courts, tell the clerk as soon as you have a date.',
    ...read(smallClaimsRule('14')),
  },
  debtProof: {
    onlyIn: [...JUSTICE, 'unknown'],
    text: 'In justice court, a debt buyer must name the first owner of the debt in its complaint. Even to win by default without a hearing, it needs a sworn statement and proof of the amount.',
    ...read(justiceRule('110(b)(2), 140(e)')),
  },
  revival: {
    text: 'Once the time to sue has run out, only a signed writing that admits the debt brings it back.',
    ...read(statute('12-508')),
  },
  wages: {
    text: 'A creditor can take at most 10% of your pay after required deductions. Weekly take-home pay up to 60 times the hourly minimum wage cannot be touched.',
    ...read(statute('33-1131(B)')),
  },
  protectedProperty: {
    text: 'At least $5,000 in one bank account is protected. The amount goes up each year.',
    ...read(statute('33-1126(A)(9)')),
  },
};
