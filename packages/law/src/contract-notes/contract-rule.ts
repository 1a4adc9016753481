import type { ContractKind, Finding, Glance, Topic } from '@evenhand/api';
import type { Rule } from '../sources';

export type NotedClause = Pick<Finding, 'quote' | 'figures'> & {
  glance: Pick<Glance, 'monthlyPriceCents' | 'termMonths'>;
};

/** `text` states the law. The first rule whose conditions all hold gives the note. */
export type ContractRule = Rule & {
  topics: readonly Topic[];
  /** Absent where the law covers every kind of contract. */
  kinds?: readonly ContractKind[];
  wording?: RegExp;
  when?: (clause: NotedClause) => boolean;
  /** How the clause stands against the law, where that can be told. Never a prediction. */
  comparison?: string | ((clause: NotedClause) => string | false);
};
