import { DISPUTE_CONCEPTS } from './disputes';
import { MONEY_CONCEPTS } from './money';
import { NAMED_TERMS } from './named-terms';
import { POWER_CONCEPTS } from './powers';
import { TIME_CONCEPTS } from './time';
import { WORK_CONCEPTS } from './work';

/**
 * Classes of words that play the same part in a clause, so that what the model learns about one
 * wording carries over to the others. `_` joins the words of a phrase, "you" and "we" stand for
 * the two sides under any name, and `$` and `%` for any sum or percentage. Retrain after a change.
 */
const CONCEPTS = {
  ...POWER_CONCEPTS,
  ...MONEY_CONCEPTS,
  ...TIME_CONCEPTS,
  ...DISPUTE_CONCEPTS,
  ...WORK_CONCEPTS,
  ...NAMED_TERMS,
  user: 'you',
  other: 'we',
  number: '1',
};

/** The phrases of each concept, by its id. */
export const CONCEPT_PHRASES: string[][] = Object.values(CONCEPTS).map((phrases) =>
  phrases.split(/\s+/).map((phrase) => phrase.replaceAll('_', ' ')),
);
