export { describeClause } from './describe-clause';
export { TOPIC_GUIDES } from './topic-guides';
