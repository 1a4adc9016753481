import type { Category } from '@evenhand/api';
import { cut, reflow, splitContract } from '@evenhand/reviewer/stages';
import type { ScoredFlag } from './score';

const KEYWORDS: [Category, RegExp][] = [
  [
    'auto_renewal',
    /automatic(?:ally)? (?:be )?(?:renew|extend)|auto-?renew|renews? automatically/i,
  ],
  ['arbitration', /binding arbitration|(?:resolved|settled) by arbitration/i],
  ['non_compete', /non-?compet|not (?:to )?(?:compete|solicit)|non-?solicit/i],
  ['personal_guarantee', /personal(?:ly)? guarant|unconditionally guarant|co-?signer/i],
  [
    'hidden_fee',
    /(?:late|termination|cancellation|processing|administrative|annual) (?:fee|charge)|non-?refundable/i,
  ],
  ['one_sided', /sole discretion|without (?:prior )?notice|indemnif|not be liable|waives?\b/i],
];

/** What a search for the usual words would flag: each paragraph that holds one. */
export const flagByKeywords = (pages: string[]): ScoredFlag[] => {
  const { text } = reflow(pages);
  const clauses = new Set(splitContract(text).map((sentence) => sentence.clause));
  return [...clauses].flatMap((clause) => {
    const quote = cut(text, clause);
    return KEYWORDS.filter(([, pattern]) => pattern.test(quote)).map(([category]) => ({
      category,
      quote,
      repeats: [],
    }));
  });
};
