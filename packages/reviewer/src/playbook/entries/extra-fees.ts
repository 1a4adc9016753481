import { formatCents } from '@evenhand/api';
import { isCharge, labelAmount, listOf, scheduleOf, specificNameOf } from '../../figures';
import type { Clause } from '../clause';
import { costFigures, costOf, levelOf, sizeOf } from '../cost';
import type { Entry } from '../entry';

const OPEN_ENDED = /\b(?:any|such) (?:other|further|additional) (?:fees|charges|sums|amounts)/;

/** A fee's wording, and a severity that rises at each step in cents. */
const readFee = (clause: Clause, cue: RegExp, steps: number[]) => {
  const cost = costOf(clause, cue);
  const { cents, percent, months } = sizeOf(clause, cost);
  const name = cost && specificNameOf(cost);
  const areAllNamed =
    clause.amounts.length <= 4 &&
    clause.amounts.every(
      (amount) => isCharge(amount) && /fee|charge|for /.test(labelAmount(amount)),
    );
  return {
    cost,
    price: listOf((cost ? [cost] : areAllNamed ? clause.amounts : []).map(labelAmount)),
    fee: name && /(?:fee|charge)$/.test(name) ? `the ${name}` : 'this charge',
    severity: Math.max(
      levelOf(cents, steps),
      levelOf(percent, [3, 25]),
      cents ? 1 : levelOf(months, [0, 0.5]),
    ),
    figures: costFigures(clause, cost),
  };
};

const admin_fee: Entry = {
  title: 'Setup or paperwork fee',
  alsoCalled:
    'administrative, processing, application, origination, activation or transfer fee, junk fee',
  why: 'Fees like this are easy to miss when you compare prices.',
  read: (clause) => {
    const { price, fee, severity, figures } = readFee(
      clause,
      /admin|process|set-?up|applic|origin|activat|initiat|enroll|doc|transfer|reinstat/,
      [50_00, 400_00],
    );
    return {
      severity,
      figures,
      says: [
        `Apart from the main price, you can be charged ${price || 'for setup, paperwork or changes'}.`,
      ],
      ask: `Ask what ${fee} pays for, and whether it can be waived.`,
      replacement: [
        `${clause.other.name} will charge no setup, processing or other administrative fee.`,
      ],
    };
  },
};

const recurring_fee: Entry = {
  title: 'Extra repeating fee',
  alsoCalled: 'monthly or annual fee, maintenance, amenity or service fee, hidden fee, junk fee',
  why: 'The real cost is higher than the headline price.',
  read: (clause) => {
    const { cost, price, fee, figures } = readFee(clause, /month|annual|year|mainten|service/, []);
    const { words = '', timesAYear: times } = cost ? scheduleOf(cost) : {};
    const { cents } = sizeOf(clause, cost);
    const isPlainSum = cost && /^\$[\d,.]+(?: \w+ \w+)?$/.test(cost.text);
    const isOpenEnded = clause.has(OPEN_ENDED);
    const usualSeverity = cents ? levelOf(cents * (times ?? 4), [60_00, 600_00]) : 2;
    return {
      severity: isOpenEnded ? 3 : usualSeverity,
      figures,
      says: [
        price
          ? `On top of the main price, you can be charged ${price}${words}.`
          : 'On top of the main price, there is a repeating charge.',
        price &&
          !times &&
          !/\b(?:per|each|every)\b/.test(price) &&
          'This is charged more than once.',
        isPlainSum &&
          times !== undefined &&
          times > 1 &&
          times <= 52 &&
          `Over a year that is ${formatCents(Math.round(cents * times))}.`,
        isOpenEnded && 'The clause leaves room for other charges too.',
      ],
      ask: `Ask to remove ${fee} or make it optional, and to have the full price stated as one number.`,
      replacement: [
        'The stated price includes every required charge.',
        `${clause.other.name} may add no other repeating fee without ${clause.user.possessive} written consent.`,
      ],
    };
  },
};

const usage_fee: Entry = {
  title: 'Charge based on use',
  alsoCalled:
    'overage, mileage, cash advance, foreign transaction or convenience fee, card surcharge',
  why: 'Charges like this can add up before you see a bill.',
  read: (clause) => {
    const { price, severity, figures } = readFee(
      clause,
      /\bover|excess|mile|advance|foreign|surcharge|transaction/,
      [10_00, 250_00],
    );
    return {
      severity,
      figures,
      says: [`Depending on what you use or how you pay, you can be charged ${price || 'extra'}.`],
      ask: 'Ask for a warning before this charge applies, a way to avoid it, and a limit on the total.',
      replacement: [
        `${clause.other.name} will tell ${clause.user.object} the amount before any usage charge applies, and ${clause.user.name} may decline the extra use or set a limit on it.`,
      ],
    };
  },
};

const end_of_term_fee: Entry = {
  title: 'Charge at the end',
  alsoCalled: 'cleaning, move-out, restocking, disposition or unreturned equipment fee',
  why: 'A charge that comes at the end of a contract is easy to miss.',
  read: (clause) => {
    const { price, fee, severity, figures } = readFee(
      clause,
      /clean|restock|dispos|move|return|equipment/,
      [50_00, 500_00],
    );
    const [occasion = ''] = clause.which({
      'If you return an item, ': /restock/,
      'If something is not returned, ':
        /unreturned|(?:\bnot|n't|\b(?:do|does|did|is|wo)nt|fail\w{0,8} to) (?:\w+ )?(?:return|hand|bring|brought|sen[dt]|back)/,
      'When you move out, ': /mov(?:e|es|ing)[- ]out|vacat/,
      'When this ends, ': /\bend|\bleav|expir|terminat|conclusion|depart|clos(?:e|ing)/,
    });
    return {
      severity: clause.amounts.length > 0 ? severity : 2,
      figures,
      says: [`${occasion}you can be charged ${price || 'extra'}.`],
      ask: `Ask to replace ${fee} with real, itemized costs for loss or damage beyond normal wear.`,
      replacement: [
        `${clause.other.name} may charge only the actual, itemized cost of loss or damage beyond normal wear, and will give ${clause.user.object} the receipts.`,
      ],
    };
  },
};

const rule_fine: Entry = {
  title: 'Fine for a slip or broken rule',
  alsoCalled: 'fine, penalty, violation, lockout, lost key or late pickup fee',
  why: 'A set charge can be more than the real cost.',
  read: (clause) => {
    const { price, severity, figures } = readFee(
      clause,
      /\bfine|penalty|violat|lock/,
      [25_00, 200_00, 2500_00],
    );
    return {
      severity: clause.amounts.length > 0 ? severity : 2,
      figures,
      says: [`You can be charged ${price || 'a fine'} under this rule.`],
      ask: 'Ask for a written warning before any fine, and a way to dispute it.',
      replacement: [
        `${clause.other.name} will give ${clause.user.object} a written warning and a chance to respond before any charge.`,
        'A charge may not be more than the actual cost caused.',
      ],
    };
  },
};

export const EXTRA_FEES = { admin_fee, recurring_fee, usage_fee, end_of_term_fee, rule_fine };
