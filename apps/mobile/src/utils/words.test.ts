import { firstSentenceOf } from './words';

test.each([
  ['It costs $17.50 a day. That adds up.', 'It costs $17.50 a day.'],
  ['Dr. Lee can sue in U.S. District Court. You pay.', 'Dr. Lee can sue in U.S. District Court.'],
  ['It renews for 12 months.', 'It renews for 12 months.'],
])('the first sentence of "%s"', (text, sentence) => {
  expect(firstSentenceOf(text)).toBe(sentence);
});
