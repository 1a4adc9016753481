import type { Topic } from '@evenhand/api';
import { createWordReader, cut, mirrored, readViewpoint } from '@evenhand/reviewer/stages';
import type { CuadContract } from '../../eval/public-sets';
import { truthsOf, withCategories, type Example } from '../example';

const TOPIC_OF_LABEL = new Map<string, Topic>([
  ['Non-Compete', 'non_competition'],
  ['No-Solicit Of Customers', 'customer_non_solicit'],
  ['No-Solicit Of Employees', 'staff_non_solicit'],
  ['Renewal Term', 'term_renewal'],
]);

/** The set's renewals include those that a party must choose. */
const HAPPENS_BY_ITSELF =
  /automatic|unless (?:either|one|a party|terminated|notice|written)|until terminated/i;
const SHORTEST_CLAUSE = 80;
const WEIGHT = 0.3;

export const cuadExamples = ({ doc, text, spans }: CuadContract): Example[] => {
  const readWords = createWordReader(readViewpoint(text).sides);
  return spans.flatMap((span) => {
    const topic = TOPIC_OF_LABEL.get(span.label);
    const clause = cut(text, span);
    if (!topic || clause.length < SHORTEST_CLAUSE) return [];
    if (topic === 'term_renewal' && !HAPPENS_BY_ITSELF.test(clause)) return [];
    const wording = { words: readWords(clause), headingWords: [] };
    const outputs = withCategories([topic]);
    // The set doesn't say which business is bound, so both readings are offered.
    const wordings = [wording, mirrored(wording)];
    return [
      {
        wordings,
        truths: truthsOf(outputs, outputs),
        weight: WEIGHT,
        source: 'outside',
        document: doc,
      },
    ];
  });
};
