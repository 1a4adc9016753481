import { STATE_NAMES } from '@evenhand/api';
import type { Rule } from '../../sources';
import { lawOf } from '../../states';
import { furtherRules as AZ } from '../../states/az/further-rules';
import { furtherRules as CA } from '../../states/ca/further-rules';
import { FEDERAL_FACTS } from '../../states/federal';
import { furtherRules as FL } from '../../states/fl/further-rules';
import { FURTHER_FEDERAL_RULES } from '../../states/further-federal-rules';
import { furtherRules as IL } from '../../states/il/further-rules';
import { furtherRules as NY } from '../../states/ny/further-rules';
import { furtherRules as TX } from '../../states/tx/further-rules';
import type { FurtherRules, StateRules } from '../../states/types';
import { passagesOf } from '../compose';
import type { AnswerPart, Asking, Passage } from '../types';

export type Law = ReturnType<typeof lawOf>;

export const FEDERAL = { ...FEDERAL_FACTS, ...FURTHER_FEDERAL_RULES };

const FURTHER_RULES: Partial<Record<string, FurtherRules>> = { AZ, CA, FL, IL, NY, TX };

export const mentions = ({ question }: Asking, ...terms: string[]): boolean =>
  terms.some((term) => question.weights.has(term));

/** Whatever `pick` takes from the state's law. Nothing, while the user has no state. */
export const fromLaw = ({ state }: Asking, pick: (law: Law) => AnswerPart): Passage[] =>
  passagesOf(state && pick(lawOf(state))).map((passage) => ({ courts: '', ...passage }));

/** The state's rules on these subjects, where it has them. */
export const rules = (
  asking: Asking,
  ...subjects: (keyof StateRules | keyof FurtherRules)[]
): Passage[] =>
  fromLaw(asking, (law) => {
    const all: Partial<Record<string, Rule>> = {
      ...law.rules,
      ...FURTHER_RULES[asking.state ?? ''],
    };
    return subjects.map((subject) => all[subject]);
  });

/** The parts, or else a plain word that the state's rule is not known. */
export const orUnknown = ({ state }: Asking, ...parts: AnswerPart[]): AnswerPart => {
  if (passagesOf(parts).length > 0) return parts;
  return state
    ? `I don't know the rule on this in ${STATE_NAMES[state]}. The court clerk or a legal aid office can tell you.`
    : 'That depends on your state. Name it in your question, or set it in Account.';
};
