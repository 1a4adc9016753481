import { listOf, type Amount } from '../../figures';
import { costFigures, costOf, sizeOf } from '../cost';
import type { Entry } from '../entry';
import { NO_NOTICE, warningOf } from '../wording-cues';

const RISES_BY =
  /\b(?:by|(?:increase|escalation|adjustment)s? of|increases?|rises?|climbs?|grows?|escalates?|(?:go|goes|steps?) up)(?: (?:up to|at least|not? more than|the (?:greater|lesser) of))? $/;
const RISES_TO =
  /\b(?:(?:rises?|increases?d?|go(?:es)?(?: up)?|jumps?|reverts?|moves?|resets?) to|becomes) $/;
const YEARLY = /\b(?:annually|yearly|(?:each|every) (?:\w+ )?(?:year|anniversary|january))/;

const phraseRise = (amount: Amount): string | null => {
  if (RISES_TO.test(amount.before)) return ` to ${amount.text}`;
  if (amount.before.endsWith('from ') && amount.text.includes(' to '))
    return ` from ${amount.text}`;
  return RISES_BY.test(amount.before) || /^ (?:increase|more|higher)/.test(amount.after)
    ? ` by ${amount.text}`
    : null;
};

const price_escalator: Entry = {
  title: 'The price can go up',
  alsoCalled: 'price or rent increase, escalator, escalation clause, variable rate',
  why: 'What you pay later may be more than the price you see today.',
  read: (clause) => {
    const rise = clause.amounts.find(phraseRise);
    const change = (rise && phraseRise(rise)) ?? '';
    const percent = rise ? sizeOf(clause, rise).percent : 0;
    const isUnchecked =
      clause.has(NO_NOTICE) || clause.has(/sole discretion|middle of|during the (?:\w+ )?term/);
    const isModest = percent > 0 && percent <= 3 && !clause.has(/greater|at least/);
    const isYearly = clause.has(YEARLY) && !change.includes('year');
    return {
      severity: percent > 5 || (isUnchecked && !rise) ? 3 : 2 - Number(isModest),
      says: [
        `Your ${clause.has(/\b(?:interest|prime|apr|margin)\b/) ? 'rate' : 'price'} can go up${change}${isYearly ? ' each year' : ''}${warningOf(clause)}.`,
        clause.has(/consumer price|\bcpi\b|inflation|cost.of.living/) &&
          `The rise is ${rise ? 'also ' : ''}tied to inflation.`,
      ],
      ask: 'Ask to lock the price for the first term, to cap later increases, and to be able to leave for free if it rises.',
      replacement: [
        `The price is fixed for the first term. After that it may rise once a year by no more than ${isModest ? percent / 2 : 3}%, with 60 days of written notice.`,
        `${clause.user.name} may cancel with no fee before an increase takes effect.`,
      ],
      figures: { ...costFigures(clause, rise), noticeDays: clause.notice?.value },
    };
  },
};

const pass_through_costs: Entry = {
  title: 'Open-ended extra costs',
  alsoCalled: 'pass-through costs, surcharges, assessments, CAM, triple net, operating expenses',
  why: 'You cannot tell from the price what you will pay in all.',
  read: (clause) => {
    const costs = clause.which({
      taxes: /\btax/,
      insurance: /insurance/,
      utilities: /utilit/,
      fuel: /\bfuel/,
      repairs: /repair/,
      upkeep: /maintenance|upkeep|common area/,
      materials: /materials/,
    });
    const isUnchecked = clause.has(
      /discretion|determines?|from time to time|without limit\b|no (?:cap|limit)|whatever|any (?:other|increase)|pro.?rata|proportionate/,
    );
    return {
      severity: isUnchecked ? 3 : 2,
      says: [
        `${clause.them} can pass extra costs on to you.`,
        costs.length > 0 && `The clause refers to ${listOf(costs)}.`,
      ],
      ask: "Ask for a full list of these costs, last year's amounts, and a cap.",
      replacement: [
        `${clause.user.name} will pay only the extra costs listed in this agreement, at actual cost and up to a cap agreed in writing.`,
        `${clause.other.name} will provide the bills on request.`,
      ],
      figures: costFigures(clause, costOf(clause)),
    };
  },
};

const holdover_charge: Entry = {
  title: 'Higher rate for running over',
  alsoCalled: 'holdover rent, overstay, late return, overtime charge',
  why: 'Even a short delay can be costly.',
  read: (clause) => {
    const cost = costOf(clause, /\b(?:hold|over|late\b)/);
    const multiple = clause.figures.find(({ kind }) => kind === 'multiple');
    const percent = multiple ? multiple.value * 100 : sizeOf(clause, cost).percent;
    return {
      severity: percent > 200 ? 4 : 3 - Number(percent < 150 && !clause.kind.endsWith('lease')),
      says: [`Staying or keeping it past the end time costs you ${cost?.text ?? 'extra'}.`],
      ask: 'Ask for a short grace period at the normal rate, charged only for the time you really use.',
      replacement: [
        `For any time past the end, ${clause.user.name} will pay the regular rate, prorated for the time actually used.`,
      ],
      figures: { ...costFigures(clause, cost), percent: percent || undefined },
    };
  },
};

export const RISING_COSTS = { price_escalator, pass_through_costs, holdover_charge };
