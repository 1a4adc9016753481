import { read, secondary } from '../../sources';
import type { StateFacts, StateRules } from '../types';
import { civilRule, generalRule, smallClaimsRule, statute } from './citations';
import { smallClaimsCourt } from './courts';

export const facts: StateFacts = {
  smallClaimsCourt: {
    value: 'County Court',
    text: 'Small claims in Florida go to the county court.',
    ...read(smallClaimsRule('7.010(b)')),
  },
  smallClaimsLimit: smallClaimsCourt.limit,
  limitations: {
    written: {
      value: { years: 5 },
      text: 'Florida allows 5 years to sue on a written contract.',
      ...read(statute('95.11(2)(b)')),
    },
    oral: {
      value: { years: 4 },
      text: 'The time to sue on a spoken agreement or a store account is 4 years.',
      ...read(statute('95.11(3)(j)')),
    },
    creditCard: {
      value: { years: 4, atMost: 5 },
      text: 'The time to sue on a credit card is 4 years, or 5 if a writing fully proves the debt.',
      ...secondary(
        statute('95.11'),
        'Portfolio Recovery v. Fernandes, 13 Florida Law Weekly Supplement 560a (2006)',
      ),
    },
    medical: {
      value: { years: 3, atMost: 5 },
      text: 'Florida allows 3 years to sue on a hospital bill, from the day it was sent to a collector. Other medical bills get 4 years, or 5 with a written contract.',
      ...read(statute('95.11(2)(b), (3)(j), (4)')),
    },
    propertyDamage: {
      value: { years: 2, atMost: 4 },
      text: 'Florida allows 2 years to sue for carelessness. Some other claims for damage to property get 4.',
      ...secondary(statute('95.11')),
    },
  },
  deposit: {
    returnDays: {
      value: 15,
      text: 'A Florida landlord has 15 days after the lease ends and you move out to return the deposit. To keep any of it, the landlord must send you a notice within 30 days, or lose the right to keep it.',
      ...read(statute('83.49(3)')),
    },
    daysWithClaim: 30,
    penalty: {
      text: "Florida adds no penalty. But the winner gets court costs and attorney's fees, so you could owe them if you lose.",
      ...read(statute('83.49(3)')),
    },
  },
};

export const rules: StateRules = {
  feeWaiver: {
    text: 'Ask the clerk for the application for "civil indigent status." You may qualify if your income is no more than twice the poverty line and you own little besides a home and a modest car.',
    ...read(statute('57.081, 57.082')),
  },
  sundayService: {
    text: 'In Florida, serving papers on a Sunday does not count unless a judge allowed it. But you must say so in your first response.',
    ...read(statute('48.20'), civilRule('1.140(b), (h)')),
  },
  eFiling: {
    value: 'https://www.myflcourtaccess.com',
    text: "Filing online is your choice, but once you start you need the judge's permission to stop. Online, the day ends at 11:59 p.m. Eastern time. On paper, it ends when the clerk closes.",
    ...read(generalRule('2.514(a)(4), 2.525(b)(2)')),
  },
  redaction: {
    text: "Show no part of a Social Security, bank or card number, not even the last four digits. For a loan, patient or license number, show only the last four. Give only the year of a birth date, and only a child's initials.",
    ...read(generalRule('2.425(a)')),
  },
  smallClaimsVenue: {
    text: 'File in the county where the other side lives, where the contract was made, where it happened or where the property is. Your contract may name a county too.',
    ...read(smallClaimsRule('7.060(a)')),
  },
  demandFirst: {
    value: false,
    text: 'Florida does not require a demand before most small claims, but a letter may get you paid. To ask for triple the amount of a bad check, you must send a special notice and wait 30 days.',
    ...read(smallClaimsRule('7.050'), statute('68.065(3)(a)')),
  },
  interpreter: {
    text: 'In a money case, the court may not give you one. Ask the clerk now, and be ready to arrange your own.',
    ...read(generalRule('2.560(c)')),
  },
  debtProof: {
    text: 'The contract or account they are suing on must be attached to the lawsuit. If the debt was sold, you should have been told in writing at least 30 days before any action to collect.',
    ...read(civilRule('1.130(a)'), smallClaimsRule('7.050(a)(1)'), statute('559.715')),
  },
  revival: {
    text: 'Once the time to sue has run out, a signed writing that admits the debt brings it back. A payment on a written debt can extend the time.',
    ...read(statute('95.04, 95.051(1)(f)')),
  },
  wages: {
    text: "If you are a head of family, paying more than half of a dependent's support, all your pay is protected when you take home $750 a week or less. Above that, it can be taken only if you agreed to that in a signed writing. Other workers can lose up to 25%.",
    ...read(statute('222.11'), '15 United States Code § 1673(a)'),
  },
  protectedProperty: {
    text: 'You can protect $5,000 of a vehicle, and $4,000 of other things if you do not claim a homestead. If you get a notice that wages or money are being taken, file a notarized claim within 20 days.',
    ...read(statute('77.041(1), 222.25')),
  },
};
