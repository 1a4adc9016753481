import type { Topic } from '@evenhand/api';
import type { Sentence } from '../text/clauses';
import { indexSkeleton, skeletonOf } from '../text/skeleton';
import { overlapOf } from '../text/span';
import type { Hit } from './hits';

/** A language model's suggestion. Neither its words nor its existence in the contract are trusted. */
export interface Lead {
  quote: string;
  topic: Topic;
}

const MOST_LEADS = 300;
const LONGEST_LEAD = 1500;
const SHORTEST_MATCH = 14;
const LEAST_SHARE_FOUND = 0.6;

/** The greatest length, up to `most`, at which `piece` is still part of `source`. */
const longestFound = (source: string, most: number, piece: (length: number) => string): string => {
  let [found, missing] = [0, most + 1];
  while (missing - found > 1) {
    const middle = (found + missing) >> 1;
    if (source.includes(piece(middle))) found = middle;
    else missing = middle;
  }
  return piece(found);
};

/** The contract's own sentences that each lead points to. Words that a lead added are dropped. */
export const locateLeads = (text: string, sentences: Sentence[], leads: readonly Lead[]): Hit[] => {
  if (leads.length === 0) return [];
  const { skeleton, offsets } = indexSkeleton(text);
  return leads.slice(0, MOST_LEADS).flatMap(({ quote, topic }) => {
    const sought = skeletonOf(quote.slice(0, LONGEST_LEAD));
    const opening = longestFound(skeleton, sought.length, (length) => sought.slice(0, length));
    const ending = longestFound(skeleton, sought.length, (length) =>
      sought.slice(sought.length - length),
    );
    const match = opening.length >= ending.length ? opening : ending;
    if (match.length < Math.max(SHORTEST_MATCH, sought.length * LEAST_SHARE_FOUND)) return [];

    const at = skeleton.indexOf(match);
    const span = { start: offsets[at] ?? 0, end: (offsets[at + match.length - 1] ?? 0) + 1 };
    const touched = sentences.filter(
      (sentence) =>
        overlapOf(sentence, span) >= Math.min(SHORTEST_MATCH, (sentence.end - sentence.start) / 2),
    );
    const [first, last] = [touched[0], touched.at(-1)];
    if (!first || !last) return [];
    return [
      {
        start: first.start,
        end: last.end,
        clause: first.clause,
        topic,
        isTopicClear: true,
        confidence: 0,
      },
    ];
  });
};
