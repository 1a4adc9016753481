import { figureWith, type Clause } from '../clause';
import { costFigures, costOf } from '../cost';
import type { Entry } from '../entry';
import { coversTheirFault } from '../wording-cues';

const CAPPED =
  /exceed|limited to|maximum|the most\b|\bcap(?:ped)?\b|more than|at most|tops out|ceiling|greater of|lesser of|up to/;
const NOT_THE_CAP = /\b(?:worth|valued?|deductible|first)\b[^,]{0,25}$/;
const FEES_PAID = /\b(?:amounts?|fees?|charges|price|sums?|what)\b[^.]{0,40}\bpaid\b/;

const describeCap = (clause: Clause): string | null => {
  if (!clause.has(CAPPED)) return null;
  const [amount, ...others] = clause.amounts;
  const cap =
    amount && others.length === 0 && !NOT_THE_CAP.test(amount.before)
      ? amount.text.replace('up to ', '')
      : undefined;
  if (!clause.has(FEES_PAID) || (cap && !cap.startsWith('$')))
    return cap ? `The most you can get is ${cap}.` : null;

  const window = figureWith(clause.periods, {
    before: /\b(?:last|past|prior|preceding|previous) $/,
    after: /^(?: period)?(?: immediately)? (?:before|prior|preceding)/,
  });
  const paid = `what you paid${window ? ` in the last ${window.text}` : ''}`;
  return cap ? `The limit is based on ${cap} or ${paid}.` : `The limit is based on ${paid}.`;
};

const liability_limit: Entry = {
  title: 'Limits what they owe you',
  alsoCalled: 'limitation of liability, damages cap, consequential damages, exculpatory clause',
  why: 'You could be left to cover a loss yourself.',
  read: (clause) => {
    const cap = describeCap(clause);
    const isMutual = clause.has(/\b(?:neither|either|each) (?:party|side|of us)/);
    const evenAtFault = coversTheirFault(clause);
    const isSweeping =
      cap !== null ||
      evenAtFault ||
      clause.has(
        /in no event|under no circumstances|consequential|any (?:\w+ )?(?:loss|damage|injury|claim)|anything|any and all|whatsoever/,
      );
    return {
      severity: isMutual
        ? 1
        : 2 +
          Number(isSweeping) +
          Number(evenAtFault && (cap === null || clause.has(/injur|death/))),
      says: [
        `This limits what ${isMutual ? 'either side has to pay' : `${clause.them} has to pay you`} if something goes wrong${evenAtFault ? ', even when it is their fault' : ''}.`,
        cap,
      ],
      ask: `Ask for the limit ${isMutual ? '' : 'to apply to both sides, and '}not to cover injuries or harm caused by carelessness.`,
      replacement: [
        'Any limit on liability applies equally to both sides.',
        `No limit applies to personal injury, or to loss caused by ${clause.other.possessive} negligence, willful misconduct or breach of law.`,
      ],
    };
  },
};

const injury_release: Entry = {
  title: 'You give up injury claims',
  alsoCalled: 'liability waiver, release of claims, assumption of risk, negligence waiver',
  why: 'You could be left with your own medical bills.',
  read: (clause) => {
    const evenAtFault = coversTheirFault(clause);
    return {
      severity: evenAtFault ? 5 : 4,
      says: [
        `The risk of an injury falls on you instead of ${clause.them}${evenAtFault ? ', even if their carelessness causes it' : ''}.`,
      ],
      ask: 'Ask to limit this to the normal risks of the activity, and to leave out harm caused by their carelessness.',
      replacement: [
        `${clause.user.name} will bear only the risks that are inherent in the activity.`,
        `Nothing in this agreement releases ${clause.other.object} from liability for negligence, unsafe premises or equipment, or willful misconduct.`,
      ],
    };
  },
};

const warranty_disclaimer: Entry = {
  title: 'No promise of quality',
  alsoCalled: 'as is, warranty disclaimer, no warranty, merchantability',
  why: 'If there is a defect, you may have no right to a repair or refund.',
  read: (clause) => {
    const isHome = clause.has(/habitab|fit to live/);
    return {
      severity: isHome ? 4 : 1 + Number(['purchase', 'lease', 'rental'].includes(clause.kind)),
      says: [
        isHome
          ? `You take the home as it is, and ${clause.them} does not promise that it is fit to live in.`
          : `You take what you get as it is, and ${clause.them} limits its promises about quality.`,
      ],
      ask: isHome
        ? 'Ask for a written promise that the home will be kept fit to live in.'
        : 'Ask for a short written warranty, or for time to inspect and back out.',
      replacement: [
        isHome
          ? `${clause.other.name} will deliver and keep the premises in a safe and habitable condition.`
          : `${clause.other.name} will repair, replace or refund anything that is not as described, if told within 90 days.`,
      ],
    };
  },
};

const one_way_indemnity: Entry = {
  title: 'You cover their losses',
  alsoCalled: 'indemnity, indemnification, indemnify, hold harmless',
  why: 'One lawsuit could cost more than the whole contract.',
  read: (clause) => {
    const evenAtFault = coversTheirFault(clause);
    const isBroad =
      clause.has(/any and all|\bevery\b|whatsoever|any (?:kind|nature)/) &&
      !clause.has(/\bexcept\b|to the extent (?:caused|arising|that)/);
    return {
      severity: evenAtFault || isBroad ? 4 : 3,
      says: [
        `You can be made to pay for claims or losses that ${clause.them} faces${clause.has(/attorney|lawyer|legal (?:fees|costs|bills)|counsel/) ? ', including legal fees' : ''}.`,
        evenAtFault && 'This applies even when they were at fault.',
      ],
      ask: 'Ask for it to work both ways, and to cover only harm that you cause.',
      replacement: [
        'Each side will cover claims by others only to the extent caused by its own negligence or breach.',
        `${clause.user.name} will not be responsible for loss caused by ${clause.other.object}.`,
      ],
    };
  },
};

const one_way_attorney_fees: Entry = {
  title: 'You pay their legal costs',
  alsoCalled: 'attorney fees, lawyer fees, collection costs, fee shifting',
  why: 'These costs can grow larger than the dispute itself.',
  read: (clause) => {
    const cost = costOf(clause, /attorney|collection|legal/);
    const isTheirBill =
      cost &&
      !/\b(?:month|year)$/.test(cost.text) &&
      !/\blate\b|interest/.test(cost.name ?? cost.before.slice(-25));
    return {
      severity: 3,
      says: [
        `You can be made to pay what ${clause.them} spends on lawyers or collection${isTheirBill ? `, set here at ${cost.text}` : ''}.`,
      ],
      ask: 'Ask for each side to pay its own costs, or for the same rule to apply when you win.',
      replacement: [
        "Each side will pay its own attorney's fees and costs, unless a court awards reasonable fees to the side that wins.",
      ],
      figures: costFigures(clause, isTheirBill ? cost : undefined),
    };
  },
};

export const LIABILITY = {
  liability_limit,
  injury_release,
  warranty_disclaimer,
  one_way_indemnity,
  one_way_attorney_fees,
};
