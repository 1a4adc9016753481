import type { ContractKind, Topic } from '@evenhand/api';
import { FEDERAL_OVERRIDE } from '../../contract-notes/comparisons';
import type { ContractRule } from '../../contract-notes/contract-rule';
import { contractRulesOf } from '../../contract-notes/rule-book';
import { GYM_EXIT } from '../../contract-notes/scopes';
import type { Asking, Passage } from '../types';
import { mentions } from './state-rules';

/** The kind of contract that each term points to. The first that a question has decides. */
const KIND_OF_TERM: [string, ContractKind][] = [
  ['gym', 'membership'],
  ['noncompete', 'employment'],
  ['renting', 'lease'],
  ['loan', 'loan'],
  ['subscription', 'subscription'],
];

const RULES_GIVEN = 3;

const toPassage = ({ text, citation, mark, comparison }: ContractRule): Passage => ({
  text: comparison === FEDERAL_OVERRIDE ? `${text} ${comparison}` : text,
  citation,
  mark,
});

/** The state's and the federal rules on a kind of clause, those that fit the question first. */
export const contractLaw = (asking: Asking, topic: Topic, onlyFor?: ContractKind) => {
  const kind = onlyFor ?? KIND_OF_TERM.find(([term]) => mentions(asking, term))?.[1];
  const fit = ({ wording, kinds }: ContractRule) => {
    if (wording) return wording.test(asking.question.text) ? 3 : 0;
    // With no kind of contract named, a rule for leases or loans alone is the least likely meant.
    return kind || !kinds || kinds.length > 2 || kinds.includes('employment') ? 2 : 1;
  };
  const isGymRule = ({ topics }: ContractRule) => topics === GYM_EXIT.topics;
  const all = contractRulesOf(asking.state)
    .filter(
      ({ topics, kinds }) => topics.includes(topic) && (!kind || !kinds || kinds.includes(kind)),
    )
    .filter((rule) => kind === 'membership' || !isGymRule(rule))
    .sort((a, b) => fit(b) - fit(a));

  const isFederal = (rule: ContractRule) => contractRulesOf(null).includes(rule);
  const local = all.filter((rule) => !isFederal(rule)).slice(0, RULES_GIVEN);
  return {
    local: local.map((rule) => ({ ...toPassage(rule), courts: '' })),
    federal: all.filter(isFederal).map(toPassage),
  };
};
