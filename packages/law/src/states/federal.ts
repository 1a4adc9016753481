import type { CourtCalendar } from '../calendar/court-days';
import * as days from '../calendar/holidays';
import { read, recalled, secondary, sectionsOf, type Rule } from '../sources';

export const usCode = (title: number, sections: string) =>
  sectionsOf(`${title} United States Code`)(sections);
export const regulations = (title: number, sections: string) =>
  sectionsOf(`${title} Code of Federal Regulations`)(sections);

export const FEDERAL_CALENDAR: CourtCalendar = {
  holidays: [
    ...days.KEPT_EVERYWHERE,
    days.KING_DAY,
    days.PRESIDENTS_DAY,
    days.JUNETEENTH,
    days.COLUMBUS_DAY,
    days.VETERANS_DAY,
  ],
  observed: { friday: true, monday: true },
  doubtful: [],
  source: read(usCode(5, '6103')),
};

export const FEDERAL_FACTS = {
  whoIsCovered: {
    text: 'Federal collection law covers personal and household debts, and businesses that mainly collect debts or collect for others. It usually does not cover the original creditor, the company you first owed.',
    ...read(usCode(15, '1692a')),
  },
  validation: {
    text: "If you dispute a debt in writing within 30 days of getting a collector's first notice, it must stop collecting until it sends proof. The law sets no deadline for its reply.",
    ...read(usCode(15, '1692g'), regulations(12, '1006.34, 1006.38')),
  },
  verification: {
    text: 'The proof that a collector must send can be as little as a written statement of the amount that the creditor claims.',
    ...secondary('Chaudhry v. Gallerizzo, 174 F.3d 394 (4th Cir. 1999)'),
  },
  letterIsNotAnAnswer: {
    text: "A letter to the collector is not an answer to a lawsuit. It does not stop or move the court's deadline.",
    ...recalled('Ellis v. Solomon & Solomon, 591 F.3d 130 (2d Cir. 2010)'),
  },
  timeBarred: {
    text: 'A debt collector may not sue, or threaten to sue, after the time to sue has run out. It may still ask you to pay.',
    ...read(regulations(12, '1006.26')),
  },
  venue: {
    text: 'A debt collector may sue you only where you live or where you signed the contract.',
    ...read(usCode(15, '1692i(a)')),
  },
  addedCharges: {
    text: 'A debt collector may add interest or fees only if your agreement or the law allows them.',
    ...read(usCode(15, '1692f(1)')),
  },
  contact: {
    text: 'A debt collector generally may not call before 8 a.m. or after 9 p.m., or more than 7 times in 7 days about one debt.',
    ...read(regulations(12, '1006.6(b)(1), 1006.14(b)(2)')),
  },
  remedy: {
    text: 'A debt collector that breaks these rules can owe you your losses, up to $1,000 more, and costs. You have 1 year to sue.',
    ...read(usCode(15, '1692k')),
  },
  militaryStatement: {
    text: 'Before any court gives a default judgment, the side that sued must file a sworn statement on whether the other side is in the military.',
    ...read(usCode(50, '3931(b)')),
  },
  militaryStay: {
    text: 'A servicemember can have a case paused for at least 90 days, with a letter of their own and one from their commander.',
    ...read(usCode(50, '3932(b)')),
  },
  wages: {
    text: 'Federal law lets a creditor take at most 25% of your pay after required deductions, and less if your pay is low. Your state may protect more.',
    ...read(usCode(15, '1673(a)')),
  },
  benefits: {
    text: "Ordinary creditors cannot take Social Security, veterans' benefits, or federal or railroad retirement pay. Your bank must protect the last 2 months of these that came by direct deposit.",
    ...read(usCode(42, '407(a)'), usCode(38, '5301(a)'), regulations(31, '212.3')),
  },
} satisfies Record<string, Rule>;
