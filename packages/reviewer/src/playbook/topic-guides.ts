import { CATEGORY_OF_TOPIC, TOPICS } from '@evenhand/api';
import { describeClause } from './describe-clause';
import { PLAYBOOK } from './playbook';

/** Each topic in general terms: what the playbook says of a clause that has no details. */
export const TOPIC_GUIDES = TOPICS.map((topic) => {
  const { title, explanation, suggestedAsk } = describeClause({
    topic,
    quote: '',
    context: '',
    viewpoint: {
      contractKind: 'other',
      userParty: 'you',
      otherParty: 'the other side',
      partyChoices: [],
    },
    glance: { monthlyPriceCents: null, termMonths: null, noticePeriod: null },
  });
  const { alsoCalled } = PLAYBOOK[topic];
  return {
    topic,
    category: CATEGORY_OF_TOPIC[topic],
    title,
    alsoCalled,
    explanation,
    suggestedAsk,
  };
});
