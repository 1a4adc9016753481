import { CASE_LAW, read, recalled, secondary, type Rule } from '../sources';
import { regulations, usCode } from './federal';

/** Rules that hold in every state, and that only the assistant speaks of. */
export const FURTHER_FEDERAL_RULES = {
  debtBuyers: {
    text: 'A company that buys debts is covered if collecting is its main business. So is a lawyer who regularly collects.',
    ...recalled(regulations(12, '1006.2'), 'Heintz v. Jenkins, 514 U.S. 291 (1995)'),
  },
  notice: {
    text: 'A collector must give you a validation notice when it first contacts you, or within 5 days. It must name the creditor, break down the amount, and give the last day to dispute.',
    ...read(usCode(15, '1692g(a)'), regulations(12, '1006.34')),
  },
  silence: {
    text: "A collector's silence does not erase the debt. It only means that collection must stay paused until verification is sent.",
    ...read(usCode(15, '1692g(b)')),
  },
  lateDispute: {
    text: 'You can still dispute after the 30 days, but the collector need not pause. Not disputing is not an admission in court. A collector that reports a disputed debt must say that it is disputed.',
    ...read(usCode(15, '1692e(8), 1692g(c)')),
  },
  notRequired: {
    text: 'Federal law does not require a signed contract, a full payment history or proof of each sale of the debt. You may still ask for them.',
    ...recalled(usCode(15, '1692g(b)'), CASE_LAW),
  },
  stopContact: {
    text: 'If you tell a collector in writing to stop contacting you, or that you refuse to pay, nearly all contact must stop. The debt remains, and it can still sue you.',
    ...read(usCode(15, '1692c(c)')),
  },
  threats: {
    text: 'A debt collector may not threaten arrest, or anything else that it cannot lawfully do or does not mean to do. It may not use obscene or abusive language.',
    ...read(usCode(15, '1692d(2), 1692e(4), 1692e(5)')),
  },
  otherPeople: {
    text: 'A debt collector generally may not discuss your debt with other people, such as your boss or neighbors. It may not call you at work once it knows that your employer forbids such calls.',
    ...read(usCode(15, '1692c(a)(3), 1692c(b)')),
  },
  raiseTheDefense: {
    text: 'The court will not notice by itself that a debt is too old. If you are sued, you must respond and raise it as a defense, or you can still lose by default.',
    ...recalled('State pleading rules'),
  },
  otherPeriods: {
    text: 'Credit cards, open accounts, medical bills and sales of goods often have other periods, so that figure alone cannot show that a debt is too old.',
    ...recalled('State limitation laws'),
  },
  creditReports: {
    text: 'A collection drops off your credit report after 7 years, counted from 180 days after you first fell behind. That is separate from the time to sue.',
    ...read(usCode(15, '1681c')),
  },
  medicalReporting: {
    text: 'A federal ban on medical debt in credit reports was struck down (vacated) in July 2025, so it is not in force.',
    ...recalled('Cornerstone Credit Union League v. CFPB (E.D. Tex. 2025)'),
  },
  wageFloor: {
    text: "The first $217.50 of each week's take-home pay is always protected.",
    ...recalled(usCode(15, '1673(a)'), usCode(29, '206(a)(1)')),
  },
  otherBenefits: {
    text: "SSI, federal student aid and money in an employer's pension plan are exempt too. Some benefits can still be taken for child support, taxes or federal debts.",
    ...recalled(usCode(42, '659, 1383(d)(1)'), usCode(20, '1095a(d)'), usCode(29, '1056(d)(1)')),
  },
  clickToCancel: {
    text: 'The federal "click to cancel" rule is not in force. A court vacated it in July 2025, and the older, narrower rule was restored in February 2026.',
    ...secondary('91 Federal Register 6507', 'Custom Communications v. FTC (8th Cir. 2025)'),
  },
  noCoolingOff: {
    text: "There is no general three-day right to cancel a contract. The federal cooling-off rule does not apply to a purchase at the seller's own store or lot, or to real estate or insurance.",
    ...read(regulations(16, '429.0')),
  },
  salesElsewhere: {
    text: "The rule also covers in-person sales of $130 or more at other places away from the seller's business. The refund is due in 10 business days.",
    ...read(regulations(16, '429.0, 429.1')),
  },
  hiddenFees: {
    text: 'The federal rule against hidden fees is limited to short-term lodging and tickets to live events.',
    ...recalled('16 Code of Federal Regulations, Part 464'),
  },
  classWaivers: {
    text: 'Courts generally enforce a class action waiver in an arbitration clause.',
    ...recalled('AT&T Mobility v. Concepcion, 563 U.S. 333 (2011)'),
  },
  militaryLoanReach: {
    text: 'That law is the Military Lending Act, and a loan that breaks it is void. It does not cover home mortgages, or a loan secured by the car or goods that it bought.',
    ...recalled(usCode(10, '987(f)(3), 987(i)(6)')),
  },
  militaryInterest: {
    text: 'Interest on a debt from before military service is capped at 6%. Give the lender notice no later than 180 days after you leave service.',
    ...read(usCode(50, '3937')),
  },
  militaryDefault: {
    text: 'A servicemember may ask to reopen a default judgment until 90 days after service ends. Time in service does not count toward the time to sue.',
    ...read(usCode(50, '3931(g), 3936(a)')),
  },
  militaryLeaseEnd: {
    text: 'Under the Servicemembers Civil Relief Act, the lease ends 30 days after the next rent date that follows your notice.',
    ...read(usCode(50, '3955')),
  },
} satisfies Record<string, Rule>;
