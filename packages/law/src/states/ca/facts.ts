import { read, recalled, secondary } from '../../sources';
import type { StateFacts, StateRules } from '../types';
import {
  civilCode,
  commercialCode,
  courtRule,
  form,
  governmentCode,
  procedureCode,
} from './citations';
import { smallClaimsCourt } from './courts';

export const facts: StateFacts = {
  smallClaimsCourt: {
    value: 'Superior Court, Small Claims Division',
    text: "Small claims in California go to a division of the county's Superior Court.",
    ...read(form('SC-100')),
  },
  smallClaimsLimit: smallClaimsCourt.limit,
  limitations: {
    written: {
      value: { years: 4 },
      text: 'California allows 4 years to sue on a written contract.',
      ...read(procedureCode('337')),
    },
    oral: {
      value: { years: 2 },
      text: 'The time to sue on a spoken agreement is 2 years.',
      ...read(procedureCode('339(1)')),
    },
    creditCard: {
      value: { years: 4 },
      text: 'The time to sue on a credit card is normally 4 years from the last payment or the first missed one.',
      ...recalled(procedureCode('337')),
    },
    consumerLoan: {
      value: { years: 4, atMost: 6 },
      text: 'California allows 4 years to sue on most written loans, and 6 on some promissory notes.',
      ...read(procedureCode('337'), commercialCode('3118')),
    },
    medical: {
      value: { years: 4, atLeast: 2 },
      text: 'California normally allows 4 years to sue on a medical bill, or 2 if there is no writing or account.',
      ...recalled(procedureCode('337, 339')),
    },
    goods: {
      value: { years: 4 },
      text: 'The time to sue on a sale of goods is 4 years.',
      ...read(commercialCode('2725')),
    },
    propertyDamage: {
      value: { years: 3 },
      text: 'California allows 3 years to sue for damage to property.',
      ...secondary(procedureCode('338')),
    },
  },
  deposit: {
    returnDays: {
      value: 21,
      text: 'A California landlord has 21 days after you move out to return the deposit, with a list of any deductions. Receipts are due too if repairs and cleaning top $125. Normal wear cannot be charged.',
      ...read(civilCode('1950.5(b), (e), (h)')),
    },
    penalty: {
      text: 'If the landlord kept the deposit in bad faith, the judge can add up to twice the deposit on top of what you lost.',
      ...read(civilCode('1950.5(m)')),
    },
  },
};

export const rules: StateRules = {
  feeWaiver: {
    text: 'You qualify if you get benefits such as Medi-Cal, food assistance or unemployment, or if your income is no more than twice the poverty line. Hand in forms FW-001 and FW-003 with your papers. The clerk takes the papers at once.',
    ...recalled(governmentCode('68632, 68634(c)'), form('FW-001')),
  },
  eFiling: {
    value: 'https://selfhelp.courts.ca.gov',
    text: 'Many counties let you file online, but you never have to. Online, a court day lasts until 11:59 p.m.',
    ...read(courtRule('2.253'), procedureCode('1010.6')),
  },
  redaction: {
    text: 'Show only the last four digits of a Social Security or account number. The clerk will not do this for you.',
    ...read(courtRule('1.201')),
  },
  smallClaimsVenue: {
    text: 'File in the county where the other side lives, where the contract was made or was to be carried out, or where the harm happened. A consumer can be sued only where they signed, lived then or live now.',
    ...read(procedureCode('116.370, 395')),
  },
  demandFirst: {
    value: true,
    text: 'California requires you to ask for payment first, if you can. The claim form asks whether you did. The law sets no waiting time.',
    ...read(procedureCode('116.320(b)')),
  },
  interpreter: {
    text: 'Court interpreters are free, but there are not always enough. Ask the clerk, or use form INT-300.',
    ...read('California Evidence Code § 756', governmentCode('68092.1'), form('SC-100')),
  },
  debtProof: {
    text: "A debt buyer's complaint must give the balance when the account was written off, later interest and fees, the date of default or last payment, and each owner of the debt. It must attach the contract or a record that takes its place. It cannot win without sworn records.",
    ...read(civilCode('1788.58, 1788.60')),
  },
  revival: {
    text: 'Once the time to sue has run out, only a signed writing brings the debt back. A payment made before then can restart the time.',
    ...read(procedureCode('360')),
  },
  wages: {
    text: 'A creditor can take at most 20% of your pay after required deductions. Weekly pay up to 48 times the hourly minimum wage cannot be touched. You can ask to protect more if you need it to live on.',
    ...read(procedureCode('706.050, 706.051')),
  },
  protectedProperty: {
    text: 'A basic amount in your bank account is protected without your having to ask. The amount changes each year.',
    ...read(procedureCode('704.220')),
  },
};
