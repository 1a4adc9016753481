import { describe, expect, it } from 'vitest';
import { summarize } from './report';
import { scoreContract } from './score';

const FEE =
  'A late fee of $50 applies to every payment that reaches us after\n\nPage 1\n\nthe third day of the month in which it falls due.';
const HOURS = 'We are open on weekdays from nine until five, and on Saturdays until noon.';
const text = `${FEE} ${HOURS} No refunds.`;
const labels = [
  { category: 'hidden_fee', also: ['one_sided'], need: 'must', start: 0, end: FEE.length },
  { category: 'hidden_fee', need: 'may', start: text.indexOf('No refunds'), end: text.length },
];

describe('scoreContract', () => {
  it.each([
    ['a quote inside the label', 'hidden_fee', ['A LATE FEE, of $50'], [1, 0, 0]],
    ['an accepted second category', 'one_sided', ['A late fee of $50'], [1, 0, 0]],
    ['a wrong category', 'arbitration', ['A late fee of $50'], [0, 1, 1]],
    ['a quote across a footer', 'hidden_fee', [FEE.replace('Page 1', '')], [1, 0, 0]],
    ['a quote on a may label', 'hidden_fee', ['No refunds.'], [0, 1, 0]],
    ['a quote less than a quarter inside', 'hidden_fee', [`${HOURS} No refunds.`], [0, 1, 1]],
    ['a true repeat of a false quote', 'hidden_fee', [HOURS, 'A late fee of $50'], [1, 0, 1]],
  ])('counts %s', (_, category, [quote, ...repeats], [found, missed, wrong]) => {
    const flag = { category, quote, repeats: repeats.map((repeat) => ({ quote: repeat })) };
    expect(summarize(scoreContract({ name: 'gym', text, labels }, [flag]))).toMatchObject({
      found,
      missed,
      false: wrong,
    });
  });
});
