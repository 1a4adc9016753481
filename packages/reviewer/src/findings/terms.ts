import { CATEGORY_OF_TOPIC } from '@evenhand/api';
import { cut, overlapOf } from '../text/span';
import type { Hit } from './hits';

/** One term of the contract: its main statement, and the other places that state it. */
export interface Term {
  main: Hit;
  repeats: Hit[];
}

const LONGEST_QUOTE = 700;
const SUM = /\$ ?\d[\d,]{0,12}(?:\.\d\d)?|\d{1,3}(?:\.\d{1,3})? ?%/g;

const sumsIn = (text: string, hit: Hit): string[] =>
  (cut(text, hit).match(SUM) ?? []).map((sum) => sum.replace(/[ ,]|\.00$/g, ''));

/** Two fees of one topic are different terms when each names a sum and they share none. */
const isSameTerm = (text: string, a: Hit, b: Hit): boolean => {
  if (a.topic !== b.topic) return false;
  if (CATEGORY_OF_TOPIC[a.topic] !== 'hidden_fee') return true;
  const [first, second] = [sumsIn(text, a), sumsIn(text, b)];
  return first.length === 0 || second.length === 0 || first.some((sum) => second.includes(sum));
};

/** Joins sentences that follow one another and state the same term. */
const passagesOf = (text: string, hits: Hit[]): Hit[] => {
  const passages: Hit[] = [];
  const open = new Map<string, Hit>();
  for (const hit of hits) {
    const last = open.get(hit.topic);
    const isNext = last?.clause === hit.clause && hit.start - last.end <= 1;
    if (isNext && hit.end - last.start <= LONGEST_QUOTE && isSameTerm(text, last, hit)) {
      last.end = hit.end;
      last.confidence = Math.max(last.confidence, hit.confidence);
    } else {
      const passage = { ...hit };
      open.set(hit.topic, passage);
      passages.push(passage);
    }
  }
  return passages;
};

/** Groups hits, given in reading order, into terms. A suggested hit only ever adds to them. */
export const groupTerms = (text: string, hits: Hit[], suggested: Hit[]): Term[] => {
  const passages = passagesOf(text, hits).sort((a, b) => b.confidence - a.confidence);
  for (const hit of suggested) {
    const isKnown = (passage: Hit) =>
      overlapOf(passage, hit) > 0 &&
      CATEGORY_OF_TOPIC[passage.topic] === CATEGORY_OF_TOPIC[hit.topic];
    if (!passages.some(isKnown)) passages.push(hit);
  }

  const terms: Term[] = [];
  for (const passage of passages) {
    const term = terms.find(({ main }) => isSameTerm(text, main, passage));
    if (term) term.repeats.push(passage);
    else terms.push({ main: passage, repeats: [] });
  }
  for (const { repeats } of terms) repeats.sort((a, b) => a.start - b.start);
  return terms;
};
