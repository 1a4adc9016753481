import type { ContractKind } from '@evenhand/api';
import { leaningOf, ROLE_LEANINGS } from './roles';

export interface Party {
  name: string;
  /** How often the contract has this party do something. */
  mentions: number;
  /** Above zero for the individual who signs, below for the drafter. */
  leaning: number;
}

const OPENING_LENGTH = 40_000;
const PREAMBLE_LENGTH = 2500;
const MOST_PARTIES = 6;
const ACTION =
  / (?:shall|will|may|must|can|hereby|agrees?|acknowledges?|understands?|reserves?|authorizes?|pays?|owes?|waives?|promises?|keeps?|gives?)\b(?: (?:not|to pay|pay))?/gi;
const SIGNER_ACTION = /pay|owe|agree|acknowledge|understand|authorize|waive|promise|must/i;
const DRAFTER_ACTION = /reserve|may$|can$|will$/i;
const DEFINITION =
  /(?:\(|hereinafter |called |referred to as )[^()"“]{0,30}["“]([\p{L}][\p{L}\d &'’-]{0,30}?)[,.]?["”]/gu;
const BUSINESS = /\b(?:llc|l\.l\.c|inc|corp|corporation|ltd|llp|lp|company|co|n\.a)\b/i;
const INDIVIDUAL = /\b(?:undersigned|individual|person)\b|__/i;
const NOT_A_PARTY = new Set(
  `a an the this that these those it they he she there who which what and or but if each either
  neither both any all no such nothing party parties agreement contract lease note term terms
  section service services rent payment payments fee fees notice premises property deposit
  information date period account card interest charges arbitrator arbitration court board
  membership subscription content software equipment vehicle product products work plan unit site
  law price balance dues program policy claims claim disputes dispute order use by to of not how
  when unless upon then also employment guaranty salary bonus options shares website`.split(/\s+/),
);
const PRONOUNS: Record<string, string> = { you: 'you', we: 'we', us: 'we', i: 'I' };

const displayName = (name: string): string =>
  Object.hasOwn(PRONOUNS, name.toLowerCase())
    ? (PRONOUNS[name.toLowerCase()] ?? name)
    : name.replace(/\p{L}+/gu, (word) =>
        ROLE_LEANINGS.has(word.toLowerCase())
          ? word.charAt(0).toUpperCase() + word.slice(1).toLowerCase()
          : word,
      );

const isNameWord = (word: string): boolean =>
  /^\p{Lu}[\p{L}\d&.-]*[\p{L}\d]$/u.test(word) && !NOT_A_PARTY.has(word.toLowerCase());

/** The name that ends `before`, the words just ahead of a verb. */
const subjectOf = (before: string): string | null => {
  const [last = '', previous = ''] = before.split(/\s/).reverse();
  const isRole = ROLE_LEANINGS.has(last.toLowerCase());
  if (!isRole && !isNameWord(last)) return null;
  const isTwoWords = !isRole && isNameWord(previous) && /\p{Ll}/u.test(last + previous);
  return isTwoWords ? `${previous} ${last}` : last;
};

/** The contract's names for its parties, the most active first. */
export const partiesOf = (text: string, kind: ContractKind): Party[] => {
  const opening = text.slice(0, OPENING_LENGTH);
  const tallies = new Map<
    string,
    { name: string; mentions: number; conduct: number; nature: number }
  >();
  const tallyOf = (written: string) => {
    const name = displayName(written);
    const tally = tallies.get(name.toLowerCase()) ?? { name, mentions: 0, conduct: 0, nature: 0 };
    tallies.set(name.toLowerCase(), tally);
    return tally;
  };

  for (const { index, 0: action } of opening.matchAll(ACTION)) {
    const subject = subjectOf(opening.slice(Math.max(0, index - 50), index));
    if (!subject) continue;
    const tally = tallyOf(subject);
    tally.mentions += 1;
    if (SIGNER_ACTION.test(action)) tally.conduct += 1;
    else if (DRAFTER_ACTION.test(action)) tally.conduct -= 1;
  }

  let describedFrom = 0;
  for (const { index, 0: whole, 1: name = '' } of opening
    .slice(0, PREAMBLE_LENGTH)
    .matchAll(DEFINITION)) {
    const description = opening.slice(Math.max(describedFrom, index - 160), index);
    describedFrom = index + whole.length;
    const subject = subjectOf(name);
    if (!subject || !(tallies.has(subject.toLowerCase()) || leaningOf(subject, kind))) continue;
    const tally = tallyOf(subject);
    tally.mentions += 3;
    if (BUSINESS.test(description)) tally.nature = -1;
    else tally.nature = INDIVIDUAL.test(description) ? 1 : 0.5;
  }

  const ranked = [...tallies.values()].sort((a, b) => b.mentions - a.mentions);
  const most = ranked[0]?.mentions ?? 0;
  return ranked
    .filter(({ name, mentions }) =>
      leaningOf(name, kind) === undefined
        ? mentions >= Math.max(2, most / 15)
        : mentions >= most / 30,
    )
    .slice(0, MOST_PARTIES)
    .map(({ name, mentions, conduct, nature }) => {
      const usual = leaningOf(name, kind) ?? 0;
      const shown = (3 * conduct) / (mentions + 2) + 1.5 * nature;
      return { name, mentions, leaning: usual + (Math.abs(usual) >= 3 ? shown / 4 : shown) };
    });
};
