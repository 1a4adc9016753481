import { stemOf } from '../lexicon/stem';
import { hashText } from './hash';

/** How a word is used: by whom, and whether under a "not" or an "if". */
export interface Usage {
  actor: number;
  mood: number;
  isNegated: boolean;
  isCondition: boolean;
}

export const ACTOR = { nobody: 0, user: 1, other: 2, both: 3 };
const MOOD = { must: 0, may: 1, not: 2 };

const FUNCTION_WORDS = {
  user: '@user',
  other: '@other',
  each: 'either each both',
  side: 'party side',
  third: 'third',
  possessive: "'s",
  may: 'may can could reserve entitled',
  must: 'shall will must agree',
  not: 'not never refrain prohibited',
  no: 'no neither nothing none nobody',
  without: 'without',
  condition: 'if should unless when until once',
  turn: '; but however except although because so even regardless whether provided then',
  comma: ',',
  and: 'and or nor',
  preposition: 'to by of for with from against on at upon between',
  // After a negative, these make a comparison or an idiom: "no later than", "not limited to".
  comparison: 'later less more fewer earlier limited limitation matter only reason',
};

type Part = keyof typeof FUNCTION_WORDS;

const PART_OF_WORD = new Map(
  Object.entries(FUNCTION_WORDS).flatMap(([part, words]) =>
    words.split(' ').map((word) => [hashText(stemOf(word)), part as Part]),
  ),
);

const WITHOUT_REACH = 5;
const SUBJECT_REACH = 3;

const isModal = (part: Part | undefined): boolean => part === 'may' || part === 'must';
const isParty = (part: Part | undefined): boolean => part === 'user' || part === 'other';
const coversBoth = (part: Part | undefined): boolean => part === 'each' || part === 'no';

/** The party named at `at`, if it stands where the subject of a verb can. */
const subjectAt = (parts: (Part | undefined)[], at: number): number => {
  const [part, before, after] = [parts[at], parts[at - 1], parts[at + 1]];
  if (part === 'side') {
    const isSubject = coversBoth(before) || at === 0 || (isModal(after) && before !== 'third');
    return isSubject ? ACTOR.both : ACTOR.nobody;
  }
  if (!isParty(part) || after === 'possessive') return ACTOR.nobody;
  if (before === 'preposition') return coversBoth(parts[at - 2]) ? ACTOR.both : ACTOR.nobody;
  const isPaired = (step: number) =>
    parts[at + step] === 'and' && isParty(parts[at + 2 * step]) && parts[at + 2 * step] !== part;
  if (isPaired(1) || isPaired(-1)) return ACTOR.both;
  return part === 'user' ? ACTOR.user : ACTOR.other;
};

/** A shallow parse, in one pass: clauses end at commas and conjunctions, and so does negation. */
export const usagesOf = (words: readonly number[]): Usage[] => {
  const parts = words.map((word) => PART_OF_WORD.get(word));
  let usage: Usage = { actor: ACTOR.nobody, mood: MOOD.must, isNegated: false, isCondition: false };
  let main = usage;
  let negator: Part | undefined;
  let negatedUntil = -1;

  return parts.map((part, at) => {
    if (at === negatedUntil) usage = { ...usage, isNegated: false };
    if (!part) return usage;
    const next = parts[at + 1];
    const subject = subjectAt(parts, at);

    if (subject !== ACTOR.nobody) {
      const opensClause = parts[at - 1] === 'comma' || parts[at - 1] === 'and';
      const hasVerb =
        isModal(next) || (opensClause && parts.slice(at, at + SUBJECT_REACH).some(isModal));
      if (usage.actor === ACTOR.nobody && !opensClause) usage = { ...usage, actor: subject };
      else if (usage.actor === ACTOR.nobody || hasVerb) {
        usage = { actor: subject, mood: MOOD.must, isNegated: false, isCondition: false };
      }
    } else if (part === 'condition') {
      if (!usage.isCondition) main = usage;
      usage = { actor: ACTOR.nobody, mood: MOOD.must, isNegated: false, isCondition: true };
    } else if (part === 'comma' && usage.isCondition) {
      usage = main;
    } else if (
      (part === 'turn' && next !== 'not') ||
      (part === 'comma' && next === 'and' && !usage.isNegated)
    ) {
      usage = {
        ...usage,
        mood: usage.mood === MOOD.not ? MOOD.must : usage.mood,
        isNegated: false,
        isCondition: false,
      };
    } else if (isModal(part)) {
      // "No fee shall apply" stays negated past its verb; "rent not paid shall bear" does not.
      const isNegated = usage.isNegated && negator === 'no' && !usage.isCondition;
      const mood = part === 'may' ? MOOD.may : MOOD.must;
      usage = {
        actor: usage.actor,
        mood: isNegated ? MOOD.not : mood,
        isNegated,
        isCondition: false,
      };
    } else if (next !== 'comparison' && part === 'without' && !usage.isNegated) {
      negatedUntil = at + WITHOUT_REACH;
      const opening = usage;
      usage = { ...usage, isNegated: true };
      return opening;
    } else if (
      next !== 'comparison' &&
      (part === 'no' || (part === 'not' && !(parts[at - 2] === 'turn' && parts[at - 1] === 'and')))
    ) {
      negator = part;
      const opening = usage;
      usage = { ...usage, mood: MOOD.not, isNegated: true };
      return opening;
    }
    return usage;
  });
};

export const firstSubjectOf = (words: readonly number[]): number =>
  usagesOf(words).find(({ actor, isCondition }) => actor !== ACTOR.nobody && !isCondition)?.actor ??
  ACTOR.nobody;
