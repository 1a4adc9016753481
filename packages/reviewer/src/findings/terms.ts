import { CATEGORY_OF_TOPIC } from '@evenhand/api';
import { overlapOf } from '../text/span';
import type { Hit } from './hits';
import { isSameTerm, statementOf, type Statement } from './same-term';

/** One term of the contract: its main statement, and the other places that state it. */
export interface Term {
  main: Statement;
  repeats: Statement[];
}

const LONGEST_QUOTE = 420;
/** Further fees from a long schedule are listed under the last of these. */
const MOST_TERMS_PER_TOPIC = 12;
const WORTH_OF_A_SUM = 0.5;

const follows = (passage: Statement, next: Statement): boolean =>
  passage.clause === next.clause &&
  next.start - passage.end <= 1 &&
  next.end - passage.start <= LONGEST_QUOTE;

const continues = (passage: Statement, next: Statement): boolean => {
  const category = CATEGORY_OF_TOPIC[next.topic];
  const overlaps = next.start < passage.end;
  if (CATEGORY_OF_TOPIC[passage.topic] !== category || !(overlaps || follows(passage, next)))
    return false;
  // "A non-refundable cleaning fee of $400" has two topics and is one fee.
  if (overlaps && category === 'hidden_fee' && next.sums.length < 2 && next.feeNames.length < 2)
    return true;
  const isVague = ({ isTopicClear, sums }: Statement) => !isTopicClear && sums.length === 0;
  return isSameTerm(passage, next) || isVague(passage) || isVague(next);
};

/** Joins sentences that follow one another and state one term. */
const passagesOf = (text: string, hits: Hit[]): Statement[] => {
  const passages: Statement[] = [];
  let open: Statement[] = [];
  for (const hit of hits) {
    const next = statementOf(text, hit);
    open = open.filter((passage) => next.start - passage.end <= 1);
    const passage = open.find((earlier) => continues(earlier, next));
    if (passage) {
      const surer = next.confidence > passage.confidence ? next : passage;
      Object.assign(passage, statementOf(text, { ...surer, start: passage.start, end: next.end }));
    } else {
      open.push(next);
      passages.push(next);
    }
  }
  return passages;
};

const prominenceOf = ({ confidence, sums }: Statement): number =>
  confidence + (sums.length > 0 ? WORTH_OF_A_SUM : 0);

/** Groups hits, given in reading order, into terms. A suggested hit only ever adds to them. */
export const groupTerms = (text: string, hits: Hit[], suggested: Hit[]): Term[] => {
  const passages = passagesOf(text, hits).sort((a, b) => prominenceOf(b) - prominenceOf(a));
  for (const hit of suggested) {
    const isKnown = (passage: Hit) =>
      overlapOf(passage, hit) > 0 &&
      CATEGORY_OF_TOPIC[passage.topic] === CATEGORY_OF_TOPIC[hit.topic];
    if (!passages.some(isKnown)) passages.push(statementOf(text, hit));
  }

  const terms: Term[] = [];
  for (const passage of passages) {
    const sameTopic = terms.filter(({ main }) => main.topic === passage.topic);
    const term =
      terms.find(({ main }) => isSameTerm(main, passage)) ?? sameTopic[MOST_TERMS_PER_TOPIC - 1];
    if (term) term.repeats.push(passage);
    else terms.push({ main: passage, repeats: [] });
  }
  for (const { repeats } of terms) repeats.sort((a, b) => a.start - b.start);
  return terms;
};
