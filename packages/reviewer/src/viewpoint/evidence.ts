import { subjectOf } from './party-names';

/** What a contract's wording shows about one name. */
export interface Evidence {
  name: string;
  mentions: number;
  /** Signs of being someone and not something: a "Transaction" never agrees. */
  personhood: number;
  /** Duties taken on, less powers held. */
  conduct: number;
  /** From -1 if introduced as a business to 1 if as an individual. */
  nature: number;
}

const PREAMBLE_LENGTH = 2500;
const ACTION =
  /['’]s\b| (?:shall|will|may|must|can|hereby|agrees?|acknowledges?|understands?|reserves?|authorizes?|pays?|owes?|waives?|promises?|certify|consent|guarantee|keeps?|gives?|is|has|does|cannot|charges|grants?|releases?|accepts?)\b(?: (?:not be liable|not|to pay|pay|provide|give|notify))?/gi;
const PERSONAL_ACTION =
  /pay|owe|agree|acknowledge|understand|reserve|waive|promise|liable|notify|give/i;
const SIGNER_ACTION =
  /pay|owe|agree|acknowledge|understand|authorize|waive|promise|certify|consent|release|accept|must|shall not$/i;
const DRAFTER_ACTION = /reserve|liable|provide|may$|can$|will$/i;
/** "A guest may" says less about who the parties are than "Guest may". */
const IN_PASSING = / [a-z]{4,20}$|\b(?:an?|any|each|every) \w{4,20}$/;
const DEFINITION =
  /(?:\(|hereinafter |called |referred to as )[^()"“]{0,30}["“](\p{L}[\p{L}\d &.-]{0,30}?)[,.]?["”]/gu;
const BUSINESS = /\b(?:llc|l\.l\.c|inc|corp|corporation|ltd|llp|lp|company|co|n\.a)\b/i;
const INDIVIDUAL = /\b(?:undersigned|individual|person|below|residing)\b|__/i;

export const gatherEvidence = (opening: string): Evidence[] => {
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
    const before = opening.slice(Math.max(0, index - 50), index);
    const subject = subjectOf(before);
    if (!subject) continue;
    const evidence = evidenceFor(subject);
    evidence.mentions += IN_PASSING.test(before) ? 0.35 : 1;
    if (PERSONAL_ACTION.test(action)) evidence.personhood += 1;
    else if (
      /^\S|may$|can$|shall(?: not)?$/i.test(action) &&
      !opening.startsWith(' be ', index + action.length)
    )
      evidence.personhood += 0.5;
    if (SIGNER_ACTION.test(action)) evidence.conduct += 1;
    else if (DRAFTER_ACTION.test(action) && `${subject}${action}` !== 'I will')
      evidence.conduct -= 1;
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
