import type { Amount } from './read-amounts';

/** "Orders over $100" and "a balance below $500" say when a term applies, not what it costs. */
export const isThreshold = ({ text, before, after }: Amount): boolean =>
  !/^(?:up to|at least)/.test(text) &&
  (/\b(?:(?<!hands? )over|above|below|under|beyond|exceeds?|exceeding|(?:more|less|greater) than|in excess of) $/.test(
    before,
  ) ||
    /^ or (?:more|less|higher|lower)\b/.test(after));

/** A name such as "fee" or "additional charge" says nothing about what is being charged. */
export const specificNameOf = ({ name }: Amount): string | null =>
  name &&
  !/^(?:(?:additional|extra|flat|further|one-time|separate|total|initial|reasonable|minimum|maximum|standard|small|full) )*(?:fees?|charges?|assessment|premium)$/.test(
    name,
  )
    ? name
    : null;

/** "$79 (facility upkeep fee)" or "$14 for the parcel lockers". */
export const labelAmount = (amount: Amount): string => {
  const name = specificNameOf(amount);
  if (name) return `${amount.text} (${name})`;
  return amount.purpose ? `${amount.text} for ${amount.purpose}` : amount.text;
};

/** A price, a total or a sum that comes back to the user is not the charge itself. */
const OTHER_ROLE =
  /\b(?:(?:rent|dues|price|salary|tuition|balance|loan|limit)(?: of| is| are)|becomes|(?:rises?|increases?d?|goes(?: up)?|jumps?|reverts?|reduced|drops?) to|from|instead of|(?:refund|credit)(?:s|ed)?(?: of| only| you)?|gets? back|receives?(?: only)?(?: an?)?) $/;
const REFUNDED = /^(?: (?:is|will be))? (?:refund(?:ed)?|credit|discount|back|off(?! the top))\b/;

export const isCharge = (amount: Amount) =>
  !isThreshold(amount) && !OTHER_ROLE.test(amount.before) && !REFUNDED.test(amount.after);

/** How often a sum falls due, by its own words or else those around it. */
export const periodOf = ({ text, before, after }: Amount): string | undefined =>
  /.*\b(?:per|an?|each|every) (.+)$/.exec(text)?.[1] ??
  /^[^$;]{0,60}?\b(?:each|every|per) (?:calendar )?(week|month|quarter)\b/.exec(after)?.[1] ??
  /\b(month|week)ly\b[^,;$]{0,50}$/.exec(before)?.[1] ??
  /\b(?:each|every) (?:calendar )?(week|month|quarter)\b[^;$]*$/.exec(before)?.[1];

export const TIMES_A_YEAR: ReadonlyMap<string | undefined, number> = new Map([
  ['day', 365],
  ['week', 52],
  ['month', 12],
  ['quarter', 4],
  ['year', 1],
]);
