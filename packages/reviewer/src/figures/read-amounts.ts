import { phraseAmount } from './amount-phrase';
import { closingName, openingName } from './phrases';
import type { Figure } from './read-figures';

/** One price, which may join several figures: "$250 plus $25 per day". */
export interface Amount {
  text: string;
  figures: [Figure, ...Figure[]];
  before: string;
  after: string;
  /** What the contract calls it, such as "facility upkeep fee". */
  name: string | null;
  /** What it pays for, such as "the exit inspection". */
  purpose: string | null;
}

const AMOUNT_KINDS: Figure['kind'][] = ['money', 'percent', 'multiple', 'payments'];

const CHARGE =
  '(?:fees?|charges?|surcharges?|deposit|penalty|fine|assessment|premium|dues|retainer|bonus)';
const CHARGE_NAME = new RegExp(String.raw`^(?:\S+ ){0,3}?(?:deposit |penalty )?${CHARGE}\b`);
const NAMED_BEFORE = new RegExp(
  String.raw`\b(${CHARGE})(?: ?\([^()]{1,30}\))?((?: (?:of|is|are|(?:will|shall) be(?: (?:charged|assessed))?|equal(?:s| to)?|equivalent to|in (?:the|an) (?:amount|sum)|at|the rate|currently|up to|not to exceed|at least|(?:the )?(?:greater|lesser))){0,4}[ .:=|(,-]{1,60})(?:us)?$`,
);
const LINK =
  /^,? ?\(?(plus|or|to|-|and|with|but|then)(?:,? (?:an?|by|another|additional|further|extra|then|minimum|maximum|of|not?|less|more|than|up|to)){0,4} ?$|^,? \(?(?:up to|not to exceed|capped at|minimum|maximum)(?: a maximum)?(?: of)? $/;
const LINK_TEXTS: Record<string, string> = {
  plus: ' plus ',
  or: ' or ',
  to: ' to ',
  '-': ' to ',
  then: ', then ',
};

const nameOf = (before: string, after: string): string | null => {
  const following = CHARGE_NAME.exec(openingName(after))?.[0];
  if (following && !/^(?:an?|the|any|all|your|this|each) /.test(following)) return following;

  const named = NAMED_BEFORE.exec(before);
  if (!named) return null;
  const [, noun = '', link] = named;
  const name = closingName(before.slice(0, named.index + noun.length));
  const isVerb = link === ' ' && (noun === 'charges' || name === noun);
  return isVerb ? null : name.replace(/^charges? (?=\S+ )/, '');
};

const purposeOf = (after: string): string | null => {
  const lead = /^(?: (?:fee|charge|extra|more))? for /.exec(after);
  return (lead && openingName(after.slice(lead[0].length))) || null;
};

/** How the next figure continues an amount, or null if it starts another. */
const linkBetween = (amount: Amount, next: Figure, nextText: string): string | null => {
  const last = amount.figures.at(-1) ?? next;
  const gap = next.start - last.end - (last.after.length - amount.after.length);
  const link = gap > 0 && gap < amount.after.length && LINK.exec(amount.after.slice(0, gap));
  if (!link) return null;
  if (link[1] === 'and') return /\b(?:day|week|minute)$/.test(nextText) ? ' plus ' : null;
  return LINK_TEXTS[link[1] ?? ''] ?? ', ';
};

const choiceOf = ({ text, before, after }: Amount): string => {
  if (!text.includes(' or ')) return '';
  const choice =
    /(greater|higher|larger|lesser|lower|smaller) of:? (?:\(\w{1,3}\) )?$/.exec(before) ??
    /^.{0,30}whichever (?:\w+ )?is (?:the )?(\w+)/.exec(after);
  if (!choice) return '';
  return `, whichever is ${/^(?:le|lo|sm)/.test(choice[1] ?? '') ? 'less' : 'more'}`;
};

export const readAmounts = (figures: Figure[]): Amount[] => {
  const amounts: Amount[] = [];
  for (const figure of figures.filter(({ kind }) => AMOUNT_KINDS.includes(kind))) {
    const { text, rest } = phraseAmount(figure);
    const name = nameOf(figure.before, rest);
    const open = amounts.at(-1);
    const link = open && !name && linkBetween(open, figure, text);
    if (link) {
      open.text += link + text;
      open.figures.push(figure);
      open.after = rest;
    } else {
      amounts.push({
        text,
        figures: [figure],
        before: figure.before,
        after: rest,
        name,
        purpose: purposeOf(rest),
      });
    }
  }
  return amounts.map((amount) => ({ ...amount, text: amount.text + choiceOf(amount) }));
};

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
  /\b(?:(?:rent|dues|price|salary|tuition|balance|loan|limit)(?: of| is| are)|becomes|(?:rises?|increases?d?|goes(?: up)?|jumps?|reverts?|reduced|drops?) to|from|less|minus|instead of|(?:refund|credit)(?:s|ed)?(?: of| only| you)?|gets? back|receives?(?: only)?(?: an?)?) $/;
const REFUNDED = /^(?: (?:is|will be))? (?:refund(?:ed)?|credit|discount|back|off(?! the top))\b/;

export const isCharge = (amount: Amount) =>
  !isThreshold(amount) && !OTHER_ROLE.test(amount.before) && !REFUNDED.test(amount.after);
