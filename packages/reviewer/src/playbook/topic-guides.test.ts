import { TOPICS } from '@evenhand/api';
import { expect, it } from 'vitest';
import { TOPIC_GUIDES } from './topic-guides';

it('gives each topic its own title and an explanation with no figures', () => {
  expect(new Set(TOPIC_GUIDES.map(({ title }) => title)).size).toBe(TOPICS.length);
  expect(TOPIC_GUIDES.filter(({ explanation }) => /\d/.test(explanation))).toEqual([]);
});
