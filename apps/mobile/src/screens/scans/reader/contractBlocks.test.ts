import { blocksOf } from './contractBlocks';

const text = 'LEASE\n\n1. Fees. You pay $85. You waive a jury. Be kind.\n\n2. Again, you pay $85.';

const passage = (words) => ({
  start: text.indexOf(words),
  end: text.indexOf(words) + words.length,
});

test('every word appears once, with overlapping and repeated passages marked', () => {
  const jury = { id: 'jury', ...passage('$85. You waive a jury.'), repeats: [] };
  const fee = { id: 'fee', ...passage('You pay $85.'), repeats: [passage('Again, you pay $85.')] };
  const blocks = blocksOf({ text, pageStarts: [0, text.indexOf('2.'), text.indexOf('2.')] }, [
    jury,
    fee,
  ]);

  expect(
    blocks.map((block) => [block.opensPage, block.text, ...block.flags.map(({ id }) => id)]),
  ).toEqual([
    [1, 'LEASE'],
    [null, '1. Fees.'],
    [null, 'You pay $85. You waive a jury.', 'jury', 'fee'],
    [null, 'Be kind.'],
    [3, '2.'],
    [null, 'Again, you pay $85.', 'fee'],
  ]);
});
