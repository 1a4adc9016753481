import type { Figures } from '@evenhand/api';
import {
  isCharge,
  isThreshold,
  readAmounts,
  readFigures,
  type Amount,
  type Figure,
} from '../figures';
import type { Clause } from './clause';

/** The amounts of a next sentence such as "This fee is $200." */
const followUpAmounts = ({ text, section }: Clause): Amount[] => {
  const start = section.indexOf(text);
  const rest = start < 0 ? '' : section.slice(start + text.length);
  const sentence =
    /^ (?:the|this|that|such) (?:[a-z]+ ){0,3}(?:fee|charge) (?:is|will be|shall be|equals) .{1,200}?(?:\. |$)/.exec(
      rest,
    );
  return sentence ? readAmounts(readFigures(sentence[0])) : [];
};

const ADDED = /\b(?:adds?|additional|extra|another|plus) $/;

const ownWordsOf = ({ name, purpose, before }: Amount): string =>
  `${name ?? (purpose ? '' : before.split(/[,;]| and /).at(-1))} ${purpose ?? ''}`.toLowerCase();

/** The one amount that is surely what the clause charges. `cue` picks among several by name. */
export const costOf = (clause: Clause, cue?: RegExp): Amount | undefined => {
  const amounts = clause.amounts.length > 0 ? clause.amounts : followUpAmounts(clause);
  const stated = amounts.filter((amount) => !isThreshold(amount));
  const distinct = new Set(stated.map(({ figures }) => figures[0].text));
  if (distinct.size === 1) return stated.find(isCharge);

  const charges = stated.filter(isCharge);
  const named = charges.filter((amount) => cue?.test(ownWordsOf(amount)));
  if (named.length === 1) return named[0];
  return charges.length === 1
    ? charges.find(({ before, after }) => ADDED.test(before) || /^ (?:more|extra)/.test(after))
    : undefined;
};

const figuresIn = (clause: Clause, cost: Amount | undefined): Figure[] =>
  cost?.figures ?? clause.amounts.filter(isCharge).flatMap(({ figures }) => figures);

const largest = (figures: Figure[], kind: Figure['kind']): number | undefined => {
  const values = figures.filter((figure) => figure.kind === kind).map(({ value }) => value);
  return values.length > 0 ? Math.max(...values) : undefined;
};

/** How big a charge is, in each measure that can be known; zero otherwise. */
export const sizeOf = (clause: Clause, cost: Amount | undefined) => {
  const figures = figuresIn(clause, cost);
  const price = clause.glance.monthlyPriceCents;
  const share =
    cost && /% of (?:one|1|a) month/.test(cost.text) ? cost.figures[0].value / 100 : undefined;
  const payments = largest(figures, 'payments') ?? share;
  const cents = largest(figures, 'money') ?? (payments ?? 0) * (price ?? 0);
  return {
    cents,
    months: payments ?? (price ? cents / price : 0),
    percent: largest(figures, 'percent') ?? 0,
  };
};

/** Only a sure cost is recorded, since the state's law is tested against it. */
export const costFigures = (clause: Clause, cost: Amount | undefined): Figures => {
  if (!cost) return {};
  const { cents, percent } = sizeOf(clause, cost);
  return { amountCents: Math.round(cents) || undefined, percent: percent || undefined };
};

/** One level for each step that a size goes past. */
export const levelOf = (size: number, steps: number[]): number =>
  1 + steps.filter((step) => size > step).length;
