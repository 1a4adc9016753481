import { CASE_LAW, read, recalled, secondary } from '../../sources';
import type { StateFacts, StateRules } from '../types';
import { courtRule, procedureCode, statute } from './citations';
import { smallClaimsCourt } from './courts';

export const facts: StateFacts = {
  smallClaimsCourt: {
    value: 'Circuit Court',
    text: "Small claims in Illinois go to the county's Circuit Court.",
    ...read(courtRule('281')),
  },
  smallClaimsLimit: smallClaimsCourt.limit,
  limitations: {
    written: {
      value: { years: 10 },
      text: 'Illinois allows 10 years to sue on a written contract, note or lease.',
      ...read(procedureCode('13-206')),
    },
    oral: {
      value: { years: 5 },
      text: 'The time to sue on an agreement that is not fully in writing is 5 years.',
      ...read(procedureCode('13-205')),
    },
    creditCard: {
      value: { years: 5, atMost: 10 },
      text: 'The time to sue on a credit card is 5 years, unless every key term is in writing.',
      ...secondary('Portfolio Acquisitions v. Feltman, 391 Ill. App. 3d 642 (2009)'),
    },
    medical: {
      value: { years: 5, atMost: 10 },
      text: 'Illinois allows 5 years to sue on a medical bill, or 10 with a complete written contract.',
      ...recalled(procedureCode('13-205', '13-206')),
    },
    consumerLoan: {
      value: { years: 10, atLeast: 4 },
      text: 'Illinois allows 10 years to sue on a written loan, but only 4 on what is left owing after a car is bought on credit and taken back.',
      ...recalled(procedureCode('13-206'), statute('810 ILCS 5/2-725')),
    },
    goods: {
      value: { years: 4 },
      text: 'The time to sue on a sale of goods is 4 years.',
      ...recalled(statute('810 ILCS 5/2-725')),
    },
    propertyDamage: {
      value: { years: 5 },
      text: 'Illinois allows 5 years to sue for damage to property.',
      ...secondary(procedureCode('13-205')),
    },
  },
  deposit: {
    returnDays: {
      value: 45,
      text: 'To charge for damage, an Illinois landlord must send an itemized list within 30 days after you move out or the lease ends, whichever is later. With no list, the whole deposit is due within 45 days after you move out.',
      ...read(statute('765 ILCS 710/1')),
    },
    penalty: {
      text: "A landlord who refused the list or gave it in bad faith, and did not pay on time, owes twice the deposit due, plus costs and attorney's fees. There is no penalty if the cause was that you gave no address.",
      ...read(statute('765 ILCS 710/1')),
    },
  },
};

export const rules: StateRules = {
  feeWaiver: {
    text: "Use the state's Application for Waiver of Court Fees. The whole fee is waived if you get need-based benefits or your income is up to 125% of the poverty line. Part is waived up to 200%.",
    ...read(courtRule('298(a)'), procedureCode('5-105')),
  },
  eFiling: {
    value: 'https://efile.illinoiscourts.gov',
    text: 'Illinois requires you to file online. To use paper, hand in a Certification for Exemption From E-filing. You qualify if you have no computer, internet, email or bank card, have trouble reading English, or tried and could not. If a filing is rejected, you have 5 court days to ask to keep its date.',
    ...read(courtRule('9')),
  },
  redaction: {
    text: "Show only the last four digits of a Social Security, tax, driver's license, account or card number. Check your attachments too.",
    ...read(courtRule('138')),
  },
  smallClaimsVenue: {
    text: 'File in the county where the other side lives, or where some part of the deal or event took place.',
    ...read(procedureCode('2-101')),
  },
  demandFirst: {
    value: false,
    text: "Illinois does not require a demand first, but the courts' own instructions suggest one.",
    ...read(courtRule('282(a)')),
  },
  interpreter: {
    text: 'The court appoints one for any party or witness who needs it. Tell the clerk which language.',
    ...read(procedureCode('8-1403(a)')),
  },
  debtProof: {
    text: 'A credit card or debt buyer suit must come with a sworn form about the debt, the contract or an account record, and a statement that the suit is on time. A buyer must swear how and when it got the debt. Without these, the judge may dismiss the case.',
    ...read(courtRule('280.2 to 280.4'), procedureCode('2-403(a)')),
  },
  revival: {
    text: 'In Illinois, a payment or a new promise to pay can start the time to sue all over, even after it has run out.',
    ...recalled(procedureCode('13-205', '13-206'), CASE_LAW),
  },
  wages: {
    text: 'A creditor can take at most 15% of your gross pay. Weekly take-home pay up to 45 times the hourly minimum wage cannot be touched.',
    ...read(procedureCode('12-803')),
  },
  protectedProperty: {
    text: 'You can protect $50,000 of your home, $3,600 of a vehicle and $4,000 of anything else. On a consumer debt, $1,000 of that in the bank is protected without your asking.',
    ...read(procedureCode('12-901', '12-1001', '12-1001.1')),
  },
};
