import { PRACTICE, read, recalled, secondary } from '../../sources';
import type { StateFacts, StateRules } from '../types';
import { businessLaw, civilCourtAct, courtRule, obligationsLaw, practiceLaw } from './citations';
import { eachAct, smallClaimsCourt } from './small-claims-parts';

const contract = {
  value: { years: 6 },
  text: 'New York allows 6 years to sue on most contracts, written or spoken.',
  ...read(practiceLaw('213(2)')),
};
const consumerCredit = {
  value: { years: 3 },
  text: 'The time to sue on a credit card or other consumer credit is 3 years.',
  ...read(practiceLaw('214-i')),
};

export const facts: StateFacts = {
  smallClaimsCourt: {
    value: smallClaimsCourt.name,
    text: 'Small claims in New York go to the New York City Civil Court, or to a city, district, town or village court.',
    ...read(...eachAct('1801')),
  },
  smallClaimsLimit: smallClaimsCourt.limit,
  limitations: {
    written: contract,
    oral: contract,
    creditCard: consumerCredit,
    consumerLoan: consumerCredit,
    medical: {
      value: { years: 3 },
      text: 'New York allows a hospital or licensed provider 3 years from the treatment to sue.',
      ...read(practiceLaw('213-d')),
    },
    goods: {
      value: { years: 4 },
      text: 'The time to sue on a sale of goods is 4 years.',
      ...read('New York Uniform Commercial Code § 2-725'),
    },
    propertyDamage: {
      value: { years: 3 },
      text: 'New York allows 3 years to sue for damage to property.',
      ...secondary(practiceLaw('214')),
    },
  },
  deposit: {
    returnDays: {
      value: 14,
      text: 'A New York landlord has 14 days after you move out to return the deposit, with a list of any deductions. A landlord who misses that may keep none of it. Normal wear cannot be charged. Rent-controlled homes, older rent-stabilized leases and some senior housing differ.',
      ...read(obligationsLaw('7-107, 7-108(1-a)')),
    },
    penalty: {
      text: 'The landlord must prove that each deduction was fair. If the landlord broke the rule on purpose, the judge can add up to twice the deposit.',
      ...read(obligationsLaw('7-108(1-a)(f), (g)')),
    },
  },
};

export const rules: StateRules = {
  feeWaiver: {
    text: 'Ask the clerk for the fee waiver papers. You swear to your income, what you own, and why your case has merit.',
    ...read(practiceLaw('1101(a)')),
  },
  sundayService: {
    text: 'In New York, serving papers on a Sunday does not count. But you must say so in your answer, or you lose that defense.',
    ...read(businessLaw('11'), practiceLaw('3211(e)')),
  },
  eFiling: {
    value: 'https://www.nycourts.gov/efile',
    text: 'Without a lawyer you can always file on paper, even if the other side files online. You may sign up to file online where the court offers it.',
    ...read(courtRule('202.5-b, 208.4-a')),
  },
  redaction: {
    text: "Show only the last four digits of a Social Security, tax or account number. Give only the year of a birth date, and only a child's initials.",
    ...read(courtRule('202.5(e), 208.4(b)')),
  },
  smallClaimsVenue: {
    text: 'File where the other side lives, works or has an office. A tenant may also sue the owner where the rented home is.',
    ...read(...eachAct('1801')),
  },
  demandFirst: {
    value: false,
    text: "New York does not require a person to ask first, but a letter may get you paid. Before a business sues a consumer, it has to send the court's own demand letter, 10 to 180 days ahead.",
    ...read(civilCourtAct('1803, 1803-A(b)')),
  },
  interpreter: {
    text: 'Court interpreters are free. Tell the clerk which language you need.',
    ...recalled(courtRule('217.1'), PRACTICE),
  },
  debtProof: {
    text: 'In a consumer credit case, the complaint must attach the contract or the statement from when the account was written off. It must give the first creditor, your last payment, a breakdown of the amount and each sale of the debt.',
    ...read(practiceLaw('3016(j)')),
  },
  revival: {
    text: 'Once the time to sue on consumer credit has run out, no payment or promise brings it back. For other debts, a signed writing or a payment can.',
    ...read(practiceLaw('214-i'), obligationsLaw('17-101')),
  },
  wages: {
    text: 'A creditor can take at most 10% of your gross pay. Weekly take-home pay up to 30 times the hourly minimum wage cannot be touched. A hospital or licensed provider cannot take wages for a medical debt.',
    ...read(practiceLaw('5231(b)')),
  },
  protectedProperty: {
    text: 'Money in your bank account up to 240 times the hourly minimum wage cannot be frozen.',
    ...read(practiceLaw('5222(i)')),
  },
};
