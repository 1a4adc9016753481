import {
  CATEGORY_LABELS,
  CATEGORY_OF_TOPIC,
  type Finding,
  type Glance,
  type Topic,
  type Viewpoint,
} from '@evenhand/api';

interface ClauseToDescribe {
  topic: Topic;
  quote: string;
  /** The whole clause or section around the quote. */
  context: string;
  viewpoint: Viewpoint;
  glance: Glance;
}

type Description = Pick<
  Finding,
  'title' | 'severity' | 'explanation' | 'suggestedAsk' | 'replacement' | 'figures' | 'reminder'
>;

const SEVERITIES = {
  auto_renewal: 3,
  arbitration: 4,
  non_compete: 4,
  personal_guarantee: 5,
  hidden_fee: 2,
  one_sided: 3,
  other: 2,
};

export const describeClause = ({ topic }: ClauseToDescribe): Description => ({
  title: CATEGORY_LABELS[CATEGORY_OF_TOPIC[topic]],
  severity: SEVERITIES[CATEGORY_OF_TOPIC[topic]],
  explanation: 'This clause could cost you money or rights.',
  suggestedAsk: 'Ask to remove or limit this clause.',
  replacement: 'This clause is deleted.',
  figures: {},
  reminder: null,
});
