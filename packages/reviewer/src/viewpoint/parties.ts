import type { ContractKind } from '@evenhand/api';
import { subjectOf } from './party-names';
import { leaningOf } from './roles';

export interface Party {
  name: string;
  /** How often the contract has this party do something. */
  mentions: number;
  /** Above zero for the individual who signs, below for the drafter. */
  leaning: number;
}

interface Evidence {
  name: string;
  mentions: number;
  /** Signs of being someone and not something: a "Transaction" never agrees. */
  personhood: number;
  /** Duties taken on, less powers held. */
  conduct: number;
  /** From -1 if introduced as a business to 1 if as an individual. */
  nature: number;
}

const OPENING_LENGTH = 40_000;
const PREAMBLE_LENGTH = 2500;
const MOST_PARTIES = 5;
const SETTLED_LEANING = 3;
const ACTION =
  /['’]s\b| (?:shall|will|may|must|can|hereby|agrees?|acknowledges?|understands?|reserves?|authorizes?|pays?|owes?|waives?|promises?|keeps?|gives?|is|has|does|cannot|charges|grants?|releases?|accepts?)\b(?: (?:not be liable|not|to pay|pay|provide|give|notify))?/gi;
const PERSONAL_ACTION =
  /pay|owe|agree|acknowledge|understand|reserve|waive|promise|liable|notify|give/i;
const SIGNER_ACTION =
  /pay|owe|agree|acknowledge|understand|authorize|waive|promise|must|shall not$/i;
const DRAFTER_ACTION = /reserve|liable|provide|may$|can$|will$/i;
const DEFINITION =
  /(?:\(|hereinafter |called |referred to as )[^()"“]{0,30}["“](\p{L}[\p{L}\d &.-]{0,30}?)[,.]?["”]/gu;
const BUSINESS = /\b(?:llc|l\.l\.c|inc|corp|corporation|ltd|llp|lp|company|co|n\.a)\b/i;
const INDIVIDUAL = /\b(?:undersigned|individual|person|below|residing)\b|__/i;

const gatherEvidence = (opening: string): Evidence[] => {
  const found = new Map<string, Evidence>();
  const evidenceFor = (name: string): Evidence => {
    const evidence = found.get(name.toLowerCase()) ?? {
      name,
      mentions: 0,
      personhood: 0,
      conduct: 0,
      nature: 0,
    };
    if (!/\p{Ll}/u.test(evidence.name)) evidence.name = name;
    found.set(name.toLowerCase(), evidence);
    return evidence;
  };

  for (const { index, 0: action } of opening.matchAll(ACTION)) {
    const subject = subjectOf(opening.slice(Math.max(0, index - 50), index));
    if (!subject) continue;
    const evidence = evidenceFor(subject);
    evidence.mentions += 1;
    if (PERSONAL_ACTION.test(action)) evidence.personhood += 1;
    else if (/^\S|may$|can$/i.test(action) && !opening.startsWith(' be ', index + action.length))
      evidence.personhood += 0.5;
    if (SIGNER_ACTION.test(action)) evidence.conduct += 1;
    else if (DRAFTER_ACTION.test(action)) evidence.conduct -= 1;
  }

  let describedFrom = 0;
  for (const { index, 0: whole, 1: name = '' } of opening
    .slice(0, PREAMBLE_LENGTH)
    .matchAll(DEFINITION)) {
    const description = opening.slice(Math.max(describedFrom, index - 160), index);
    describedFrom = index + whole.length;
    const subject = subjectOf(name);
    if (!subject || !found.has(subject.toLowerCase())) continue;
    const evidence = evidenceFor(subject);
    evidence.mentions += 2;
    if (BUSINESS.test(description)) evidence.nature = -1;
    else if (INDIVIDUAL.test(description)) evidence.nature = 1;
    if (/\bbetween\b|^\W{0,4}and\b/i.test(description) || evidence.nature < 0)
      evidence.personhood += 2;
  }
  return [...found.values()];
};

/** The contract's names for its parties, the most active first. */
export const partiesOf = (text: string, kind: ContractKind): Party[] => {
  const ranked = gatherEvidence(text.slice(0, OPENING_LENGTH)).sort(
    (a, b) => b.mentions - a.mentions,
  );
  const most = ranked[0]?.mentions ?? 0;
  const isParty = ({ name, mentions, personhood }: Evidence) =>
    mentions >= most / 20 &&
    (leaningOf(name, kind) !== undefined ||
      (mentions >= 2 && personhood >= Math.max(1, mentions / 10)));

  const parties = ranked.filter(isParty).slice(0, MOST_PARTIES);
  // Beside a busy "you" or "Tenant", a name of its own is most likely the business.
  const hasClearSigner = parties.some(
    ({ name, mentions }) => mentions >= most / 3 && (leaningOf(name, kind) ?? 0) >= 2,
  );
  return parties.map(({ name, mentions, conduct, nature }) => {
    const usual = leaningOf(name, kind) ?? (hasClearSigner ? -1.5 : 0);
    const shown = (3 * conduct) / (mentions + 2) + 1.5 * nature;
    return {
      name,
      mentions,
      leaning: usual + (Math.abs(usual) >= SETTLED_LEANING ? shown / 4 : shown),
    };
  });
};
