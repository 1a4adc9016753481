import { isOtherSubject } from './language/other-subjects';
import type { Question } from './language/read-question';
import type { HelpTopic } from './types';

export type IndexedTopic = { topic: HelpTopic; phrasings: string[][]; terms: string[] };

export type Vocabulary = { knows: (term: string) => boolean; worthOf: (term: string) => number };

type Match = {
  topic: HelpTopic;
  score: number;
  /** What each of the question's terms adds to the score. */
  evidence: Map<string, number>;
  /** The question holds one of the topic's phrasings, and not only some of its words. */
  isFirm: boolean;
};

/** The share of its worth that a term earns by itself: more, the more phrasings it is in. */
const KEYWORD = { base: 0.25, perShare: 0.6, fewestPhrasings: 4 };
const PHRASING = {
  heldFrom: 0.8,
  loneTermFit: 1.25,
  bonusForEach: 0.15,
  mostStrangeTerms: 3,
  sureTerms: 3,
};
const KEYWORDS_SUFFICE = { evidence: 2.3, perStrangeTerm: 1.5, shareAsked: 0.5 };
const BROAD_SHARE_ASKED = 0.67;
const SECOND = { looseShare: 0.9, closeShare: 0.65, leastShare: 0.3, newEvidence: 1.8 };

const sum = (numbers: Iterable<number>) => [...numbers].reduce((total, each) => total + each, 0);

/**
 * Scores a topic by how fully the question holds its phrasings, which a long story does not dilute
 * and a stray keyword does not satisfy. Null where the topic would not be an answer to it.
 */
export const matchOf = (
  { topic, phrasings, terms }: IndexedTopic,
  question: Question,
  { knows, worthOf }: Vocabulary,
): Match | null => {
  const { weights, asked, subjects } = question;
  const evidence = new Map<string, number>();
  const credit = (term: string, fit: number) =>
    evidence.set(
      term,
      Math.max(evidence.get(term) ?? 0, worthOf(term) * (weights.get(term) ?? 0) * fit),
    );

  for (const term of new Set(terms.filter((each) => weights.has(each)))) {
    const uses = terms.filter((each) => each === term).length;
    const share = Math.min(1, uses / Math.max(phrasings.length, KEYWORD.fewestPhrasings));
    credit(term, KEYWORD.base + KEYWORD.perShare * share);
  }
  const keywordEvidence = sum(evidence.values());

  const needOf = (term: string) => Math.sqrt(worthOf(term));
  const heldPhrasings: string[][] = [];
  for (const phrasing of phrasings) {
    const held = phrasing.filter((term) => weights.has(term));
    const coverage = sum(held.map(needOf)) / sum(phrasing.map(needOf));
    for (const term of held)
      credit(term, phrasing.length === 1 ? PHRASING.loneTermFit : coverage ** 3);
    if (coverage >= PHRASING.heldFrom) heldPhrasings.push(held);
  }

  const explained = new Set(heldPhrasings.flat());
  const shareAsked = (known: Pick<Set<string>, 'has'>) =>
    asked.filter((term) => known.has(term)).length / asked.length;
  // Words that no topic knows are the sign of a question about something else.
  const strange = asked.filter((term) => !knows(term)).length;
  const isFirm = explained.size > (strange > PHRASING.mostStrangeTerms && !topic.fixed ? 1 : 0);
  const keywordsSuffice =
    evidence.size > 1 &&
    shareAsked(evidence) >= KEYWORDS_SUFFICE.shareAsked &&
    keywordEvidence >= KEYWORDS_SUFFICE.evidence + KEYWORDS_SUFFICE.perStrangeTerm * strange;
  const fits = topic.broad ? shareAsked(explained) >= BROAD_SHARE_ASKED : isFirm || keywordsSuffice;
  // "Renew my passport" holds a phrasing, but by an everyday word that leaves its subject out.
  const leftOut = subjects.filter((term) => !evidence.has(term));
  const isElsewhere = isFirm
    ? explained.size < PHRASING.sureTerms && leftOut.some(isOtherSubject)
    : leftOut.length > 0;
  if (!fits || (isElsewhere && !topic.fixed)) return null;

  const bonus = PHRASING.bonusForEach * Math.log1p(heldPhrasings.length);
  const score = sum(evidence.values()) * (topic.weight?.(question) ?? 1) * (1 + bonus);
  return { topic, score, evidence, isFirm };
};

/** Whether a runner-up is nearly as likely, or answers a part of the question that the best does not. */
export const addsTo = (best: Match, other: Match, { asked }: Question): boolean => {
  if (best.topic.declines || best.topic.broad || other.topic.broad) return false;
  const share = other.score / best.score;
  if (!other.isFirm) return share >= (best.isFirm ? SECOND.looseShare : SECOND.closeShare);
  const gain = (term: string) =>
    Math.max(0, (other.evidence.get(term) ?? 0) - (best.evidence.get(term) ?? 0));
  return (
    share >= SECOND.closeShare ||
    (share >= SECOND.leastShare && sum(asked.map(gain)) >= SECOND.newEvidence)
  );
};
