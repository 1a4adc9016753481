import { CASE_LAW, read, recalled } from '../../sources';
import type { StateFacts, StateRules } from '../types';
import {
  businessCode,
  civilRule,
  financeCode,
  governmentCode,
  propertyCode,
  remediesCode,
} from './citations';
import { JUSTICE, justice } from './courts';

const debt = {
  value: { years: 4 },
  text: 'Texas allows 4 years to sue on a debt or contract, whether it was written or spoken.',
  ...read(remediesCode('16.004, 16.051')),
};

export const facts: StateFacts = {
  smallClaimsCourt: {
    value: justice.name,
    text: 'Small claims in Texas go to a justice court.',
    ...read(civilRule('500.1(a)')),
  },
  smallClaimsLimit: justice.limit,
  limitations: {
    written: debt,
    oral: debt,
    medical: debt,
    creditCard: {
      value: { years: 4 },
      text: 'The time to sue on a credit card is 4 years, usually from the last payment or the first missed one.',
      ...recalled(remediesCode('16.004'), CASE_LAW),
    },
    consumerLoan: {
      value: { years: 4, atMost: 6 },
      text: 'Texas allows 4 years to sue on most loans, and 6 on some promissory notes.',
      ...read(remediesCode('16.004'), businessCode('3.118')),
    },
    deception: {
      value: { years: 2 },
      text: 'A claim that a business misled you gets only 2 years.',
      ...read(businessCode('17.565')),
    },
    propertyDamage: {
      value: { years: 2 },
      text: 'Texas allows 2 years to sue for an injury or for damage to property.',
      ...read(remediesCode('16.003')),
    },
  },
  deposit: {
    returnDays: {
      value: 30,
      text: 'A Texas landlord has 30 days after you move out to return the deposit or list the deductions. Nothing is due until you give a forwarding address in writing. Normal wear cannot be charged.',
      ...read(propertyCode('92.103, 92.104, 92.107')),
    },
    noticeFirst: {
      text: 'The landlord owes nothing until you give a forwarding address in writing. If you gave it late, the 30 days may run from then.',
      ...read(propertyCode('92.107')),
    },
    penalty: {
      text: "A landlord who keeps a deposit in bad faith owes $100, plus three times the part wrongly kept, plus attorney's fees. After day 30, the law presumes bad faith.",
      ...read(propertyCode('92.109')),
    },
  },
};

export const rules: StateRules = {
  feeWaiver: {
    text: 'Ask the clerk for a Statement of Inability to Afford Payment of Court Costs. The form is free.',
    ...read(civilRule('145, 502.3')),
  },
  sundayService: {
    text: 'In an ordinary Texas case, papers cannot be served on a Sunday. Filing an answer gives up that objection.',
    ...read(civilRule('6, 121, 501.2(d)')),
  },
  eFiling: {
    value: 'https://www.efiletexas.gov',
    text: 'Filing online is your choice, but not every justice court offers it. Send an unlocked PDF that shows your email address. Sign any sworn paper by hand. A paper sent on a weekend or holiday counts on the next working day.',
    ...read(civilRule('21(f), 502.1')),
  },
  redaction: {
    text: "Replace Social Security, driver's license, passport, tax and account numbers with X's, even the last four digits. Do the same for children's names, and for birth dates and home addresses unless a rule asks for them.",
    ...read(civilRule('21c')),
  },
  smallClaimsVenue: {
    text: 'File in the county and precinct where the other side lives, where it happened, or where the contract was to be carried out. A consumer who owes you can be sued only where they live or signed.',
    ...read(civilRule('502.4(b), (c)'), remediesCode('15.092(c)')),
  },
  demandFirst: {
    value: false,
    text: 'Texas does not require a demand before most small claims, but a letter may get you paid.',
    ...read(civilRule('502.2')),
  },
  interpreter: {
    text: 'Ask the court in writing and it will appoint one. It is free if you filed a Statement of Inability to pay. Otherwise it may be added to the court costs.',
    ...read(governmentCode('57.002'), civilRule('183')),
  },
  debtProof: {
    onlyIn: [...JUSTICE, 'unknown'],
    text: 'In justice court, the petition must name the account and the amount owed on a set date. If the debt was sold, it must name the first creditor, the earlier owners and the date of the transfer.',
    ...read(civilRule('508.2')),
  },
  revival: {
    text: 'Once the time to sue has run out, only a signed writing that admits the debt brings it back. If a debt buyer owns it, nothing does, not even a payment.',
    ...read(remediesCode('16.065'), financeCode('392.307')),
  },
  wages: {
    text: 'Texas law does not let a creditor take wages from your employer, except for child support or spousal support.',
    ...read('Texas Constitution, Article 16, § 28'),
  },
  protectedProperty: {
    text: 'Many personal belongings are protected, up to $50,000 for a single adult or $100,000 for a family. But wages can be frozen once they are in your bank account.',
    ...recalled(propertyCode('42.001'), CASE_LAW),
  },
};
