import { expect, test } from 'vitest';
import { statesNoTerms } from './states-no-terms';

const RECIPE =
  'Heat the oven to 350 degrees. Mash three ripe bananas and stir in half a cup of melted butter. Mix in two cups of flour and pour the batter into the pan. Bake for one hour, and let it cool before you slice it.';
const RECEIPT = 'CORNER MARKET\nMILK $3.49\nBAG FEE $0.10\nSUBTOTAL $3.59\nTOTAL $3.59\nThank you!';

test.each([RECIPE, RECEIPT])('finds no terms in %j', (text) => {
  expect(statesNoTerms(text)).toBe(true);
});

test.each([
  'The pool is open from May to September.',
  `${RECEIPT}\nAll sales are final, with no refunds.`,
  'Late fee $35\nReturned check $30\nLost key $10\n'.repeat(5),
  `${RECIPE} The Caterer shall follow this recipe.`,
])('gives %j the benefit of the doubt', (text) => {
  expect(statesNoTerms(text)).toBe(false);
});
