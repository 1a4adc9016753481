import { openingName } from './phrases';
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

/** "A facility upkeep fee of $79", "$45 (lost key)" or "$14 for the parcel lockers". */
export const labelAmount = (amount: Amount): string => {
  const { text, purpose } = amount;
  const name = specificNameOf(amount);
  if (!name) return purpose ? `${text} for ${purpose}` : text;
  if (
    !/(?:fee|charge|deposit|penalty|fine|assessment|premium|retainer|bonus|prepayment)$/.test(name)
  )
    return `${text} (${name})`;

  const noun = / per (?:week|month|year)$/.test(text)
    ? name.replace(/\b(?:weekly|monthly|annual|yearly) (?=\S+ )/, '')
    : name;
  return `${/^(?:[aei]|o(?!ne)|u(?![st]|ni)|[AEFHILMNORSX][A-Z])/.test(noun) ? 'an' : 'a'} ${noun} of ${text}`;
};

/** A price, a total or a sum that comes back to the user is not the charge itself. */
const OTHER_ROLE =
  /\b(?:(?:rent|dues|price|salary|tuition|board|balance|loan|limit|(?:monthly|weekly) payment)(?: of| is| are)|becomes|(?:rises?|increases?d?|goes(?: up)?|jumps?|reverts?|reduced|drops?) to|from|worth|(?<=^|[,;] )of (?:the|your|my)|instead of|(?:refund|credit)(?:s|ed)?(?: of| only| you)?|gets? back|receives?(?: only)?(?: an?)?) $/;
const REFUNDED = /^(?: (?:is|will be))? (?:refund(?:ed)?|credit|discount|back|off(?! the top))\b/;

/** In "the $89 plan" or "your $1,200 payment" the sum describes something that isn't a charge. */
export const describesSomethingElse = ({ name, before, after }: Amount): boolean =>
  !name &&
  /\b(?:the|your|my|this|each|\w+'s) $/.test(before) &&
  /^[a-z]/.test(openingName(after)) &&
  !/^ \w+ed\b/.test(after);

export const isCharge = (amount: Amount): boolean =>
  !isThreshold(amount) &&
  !OTHER_ROLE.test(amount.before) &&
  !REFUNDED.test(amount.after) &&
  !describesSomethingElse(amount);
