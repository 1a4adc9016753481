import type { Finding, StateCode, StateNote, Viewpoint } from '@evenhand/api';
import type { NotedClause } from './contract-rule';
import { contractRulesOf } from './rule-book';

const UNCHECKED = 'This point has not been checked against the official text, so confirm it.';

type NoteRequest = {
  state: StateCode | null;
  viewpoint: Pick<Viewpoint, 'contractKind'>;
  glance: NotedClause['glance'];
  finding: Pick<Finding, 'topic' | 'quote' | 'figures'>;
};

/** What the state's law, or failing that federal law, says about a flagged clause. */
export const stateNoteFor = ({
  state,
  viewpoint,
  glance,
  finding,
}: NoteRequest): StateNote | null => {
  const clause = { ...finding, glance };
  const rule = contractRulesOf(state).find(
    ({ topics, kinds, wording, when }) =>
      topics.includes(finding.topic) &&
      (kinds?.includes(viewpoint.contractKind) ?? true) &&
      (wording?.test(finding.quote) ?? true) &&
      (when?.(clause) ?? true),
  );
  if (!rule) return null;

  const comparison =
    typeof rule.comparison === 'function' ? rule.comparison(clause) : rule.comparison;
  return {
    text: [rule.text, comparison, rule.mark === 'recalled' && UNCHECKED].filter(Boolean).join(' '),
    citation: rule.citation,
  };
};
