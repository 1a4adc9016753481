import { phraseAmount } from './amount-phrase';
import { closingName, openingName } from './phrases';
import type { Figure } from './read-figures';

/** One price, which may join several figures: "$250 plus $25 per day". */
export interface Amount {
  text: string;
  figures: [Figure, ...Figure[]];
  /** Where its wording ends in the text. */
  end: number;
  before: string;
  after: string;
  /** What the contract calls it, such as "facility upkeep fee". */
  name: string | null;
  /** What it pays for, such as "the exit inspection". */
  purpose: string | null;
}

const AMOUNT_KINDS: Figure['kind'][] = ['money', 'percent', 'multiple', 'payments'];

const CHARGE =
  '(?:fees?|charges?|surcharges?|deposit|penalty|fine|assessment|premium|dues|retainer|bonus|prepayment)';
const CHARGE_NAME = new RegExp(String.raw`^(?:\S+ ){0,3}?(?:deposit |penalty )?${CHARGE}\b`);
const NAMED_BEFORE = new RegExp(
  String.raw`\b(${CHARGE})(?: ?\([^()]{1,30}\))?((?: (?:of|is|are|(?:will|shall) be(?: (?:charged|assessed))?|equal(?:s| to)?|equivalent to|in (?:the|an) (?:amount|sum)|at|the rate|currently|either|up to|not to exceed|at least|(?:the )?(?:greater|lesser))){0,4}[ .:=|(,-]{1,60})(?:us)?$`,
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
  const following = CHARGE_NAME.exec(
    openingName(after.replace(/^( [a-z-]+(?<!fee|charge|rent|dues|deposit)) and /, '$1/')),
  )?.[0].replace(/^([a-z-]+)\//, '$1 and ');
  if (following && !/^(?:an?|the|any|all|your|this|each) /.test(following)) return following;

  const named = NAMED_BEFORE.exec(before);
  if (!named) return null;
  const [, noun = '', link] = named;
  const name = closingName(before.slice(0, named.index + noun.length));
  const isVerb = link === ' ' && (noun === 'charges' || name === noun);
  return isVerb ? null : name.replace(/^(?:charges?|applicable) (?=\S+ )/, '');
};

const purposeOf = (before: string, after: string): string | null => {
  const [, stated] =
    /\b(?:fee|charge|cost) for ([^,;]{3,50}) (?:is|will be|shall be) $/.exec(before) ?? [];
  if (stated) return openingName(stated) || null;
  const lead = /^(?: (?:fee|charge|extra|more))? for /.exec(after);
  return (lead && openingName(after.slice(lead[0].length))) || null;
};

/** How the next figure continues an amount, or null if it starts another. */
const linkBetween = (amount: Amount, next: Figure, nextText: string): string | null => {
  const gap = next.start - amount.end;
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
    const open = amounts.at(-1);
    if (open && figure.start < open.end) continue;
    const { text, rest } = phraseAmount(figure);
    const end = figure.end + figure.after.length - rest.length;
    const name = nameOf(figure.before, rest);
    const link = open && !name && linkBetween(open, figure, text);
    if (link) {
      open.text += link + text;
      open.figures.push(figure);
      open.after = rest;
      open.end = end;
    } else {
      amounts.push({
        text,
        figures: [figure],
        end,
        before: figure.before,
        after: rest,
        name,
        purpose: purposeOf(figure.before, rest),
      });
    }
  }
  return amounts.map((amount) => ({ ...amount, text: amount.text + choiceOf(amount) }));
};
