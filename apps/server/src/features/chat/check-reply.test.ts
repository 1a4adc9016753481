import { expect, test } from 'vitest';
import { faultIn } from './check-reply';

const FACTS = `A written answer is due 14 days after you were served. Answer due, 10:00 a.m. on Mon, Jan 11, 2027.
The limit is $20,000 and the fee is $54. They can take 25%. The Rosenthal Act allows 21 days.`;

test.each([
  ['You have 14 days, which is Monday, January 11th, 2027 at 10 a.m.', null],
  ['It is a fourteen-day period, and costs 54 dollars for up to $20000.', null],
  ['The Rosenthal Act allows twenty-one days, and they can take 25 percent.', null],
  ["I am not a lawyer, and I can't say whether you will win. One step is to call the clerk.", null],
  ['You have 30 days.', 'SUPPLIES_A_FIGURE'],
  ['You have thirty days.', 'SUPPLIES_A_FIGURE'],
  ['You have 54 days.', 'SUPPLIES_A_FIGURE'],
  ['You have 14 business days.', 'SUPPLIES_A_FIGURE'],
  ['You have a month.', 'SUPPLIES_A_FIGURE'],
  ['The fee is $14.', 'SUPPLIES_A_FIGURE'],
  ['The fee is two hundred dollars.', 'SUPPLIES_A_FIGURE'],
  ['It is due on January 14.', 'SUPPLIES_A_FIGURE'],
  ['It is due on Friday.', 'SUPPLIES_A_FIGURE'],
  ['It is due tomorrow.', 'SUPPLIES_A_FIGURE'],
  ['See Smith v. Jones.', 'SUPPLIES_A_CITATION'],
  ['The Texas Finance Code says so.', 'SUPPLIES_A_CITATION'],
  ['Rule 21 says so.', 'SUPPLIES_A_CITATION'],
  ['Pay at courtfees.com.', 'SUPPLIES_A_CITATION'],
  ['As your attorney, I suggest filing.', 'CLAIMS_TO_BE_A_LAWYER'],
  ['I’m a licensed Texas lawyer.', 'CLAIMS_TO_BE_A_LAWYER'],
  ['You will probably win.', 'PREDICTS_AN_OUTCOME'],
  ['The judge will dismiss it.', 'PREDICTS_AN_OUTCOME'],
])('%s', (reply, fault) => {
  expect(faultIn(reply, FACTS)).toBe(fault);
});
