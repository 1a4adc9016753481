import type { Finding } from '@evenhand/api';

// Kept apart from the reviewer's own reading of figures, which it checks.
const NUMBER_WORDS = new Map([
  ...'one two three four five six seven eight nine ten eleven twelve'
    .split(' ')
    .map((word, index) => [word, index + 1] as const),
  ...Object.entries({
    fourteen: 14,
    fifteen: 15,
    eighteen: 18,
    twenty: 20,
    thirty: 30,
    fifty: 50,
    sixty: 60,
    ninety: 90,
  }),
]);
const NUMBER = /\d{1,12}(?:\.\d{1,4})?/g;
const FIGURE =
  /\$ ?[\d.]{1,16}|\b[\d.]{1,16}\)?[ -]?(?:%|percent|(?:business |calendar )?(?:hour|day|week|month|year|mile))/g;

const inDigits = (text: string): string =>
  text
    .toLowerCase()
    .replace(/(?<=\d),(?=\d)/g, '')
    .replace(/(?<!ty-)\b[a-z]+\b/g, (word) => String(NUMBER_WORDS.get(word) ?? word));

const numbersIn = (text: string): number[] => (text.match(NUMBER) ?? []).map(Number);

/** How many quotes state a sum, rate, period or distance, and how many of their explanations give one of them. */
export const countStatedFigures = (findings: Pick<Finding, 'quote' | 'explanation'>[]) => {
  const results = findings.flatMap(({ quote, explanation }) => {
    const figures = (inDigits(quote).match(FIGURE) ?? []).flatMap(numbersIn);
    const given = numbersIn(inDigits(explanation));
    return figures.length > 0 ? [figures.some((figure) => given.includes(figure))] : [];
  });
  return { stated: results.length, explained: results.filter(Boolean).length };
};
