import { expect, test } from 'vitest';
import { CLAUSES, oneLine } from '../../testing/files';
import { markExact } from './exact-page';
import { tidyPages } from './tidy-pages';

const [OPENING] = CLAUSES;
const TERMS = '☑ Rent is $900.\n☐ Pets cost $300.\n☐ Keys cost $50.\n☐ Parking costs $40.';
const LONG_OPTION = '☐ Yearly plan with towels, a locker, guest passes and the use of';
const tidied = (text, mark = markExact) =>
  oneLine(tidyPages([mark(`${OPENING}\n\n${text}`)]).pages[0].slice(OPENING.length));

test.each([
  ['☐ Yearly plan, which\nrenews by itself.\n☒ Monthly plan.', '☑ Monthly plan.'],
  ['[X] No pets.\n\n[ ] Pets for $300.\nRent is due monthly.', '[X] No pets. Rent is due monthly.'],
  [
    'Pick extras\n\uf0fe Parking\t$40\n\uf0a8 Storage\t$25\nLate fee\t$50',
    'Pick extras ☑ Parking $40 Late fee $50',
  ],
  ['a. ☐ Yearly plan\nb. ☐ X Monthly plan', 'b. ☐ X Monthly plan'],
  ['Check one:\n☐ I agree to arbitrate.\n☑ I decline.', 'Check one: ☑ I decline.'],
  [`Check all that apply:\n${TERMS}`, 'Check all that apply: ☑ Rent is $900.'],
  [`${LONG_OPTION}\nClub pools.\n☑ Monthly plan`, '☑ Monthly plan'],
  [`Check the appropriate box.\n${TERMS}`, 'Check the appropriate box. ☑ Rent is $900.'],
  [
    'Choose one:\n☑ Small\n☐ Large\n\n☐ No fee is refunded.',
    'Choose one: ☑ Small ☐ No fee is refunded.',
  ],
  ['It ☑ will ☐ will not renew by itself.', 'It will renew by itself.'],
  ['It ☐ is or ☑ is not refundable.', 'It is not refundable.'],
])('drops what was passed over in %j', (text, expected) => {
  expect(tidied(text)).toBe(expected);
});

test.each([
  ['a form not yet filled in', '☐ Yearly plan\n☐ Monthly plan\nIt ☐ will ☐ will not renew.'],
  ['a list apart from the ticked one', '☑ Parking\n\nTerm\n\n☐ Yearly plan\n☐ Monthly plan'],
  [
    'a consent beside a box that came ticked',
    'Select any.\n☑ Send me offers.\n☐ I agree to arbitration.',
  ],
  ['terms with boxes for bullets', TERMS],
  ['a short list that asks for no choice', '☑ Pets cost $30.\n☐ Keys cost $50.\n☐ No refunds.'],
  ['a pair on two subjects', '☑ Tenant shall mow the lawn.\n☐ Tenant shall waive a jury.'],
  ['terms to be ticked in turn', 'Select each box.\n☑ Rent is $900.\n☐ No refunds.'],
  ['terms under a mention of choice', `For whatever unit you select:\n${TERMS}`],
  [
    'terms partly initialed',
    'Initial each box.\n☑ The deposit is $900.\n☐ The deposit is not refunded.',
  ],
  ['a term right under an option', `☑ Monthly plan\n${LONG_OPTION} pools\nNo fee is refunded.`],
  ['a way to opt out', '☑ Monthly plan\n☐ Unless this box is checked, the plan renews.'],
  ['text in the next cell', 'Pick one.\n☑ Card\n☐ Cash\tA returned payment costs $35 each time.'],
  ['a line with more boxes', 'Select any.\n☑ Cats\n☐ Yes ☑ No Pets cost $300.'],
])('keeps all of %s', (_, text) => {
  expect(tidied(text)).toBe(oneLine(text));
});

test('does not trust recognition to have seen every tick', () => {
  const text = 'Check one:\n[X] Parking\n[ ] Storage';
  expect(tidied(text, (page) => page)).toBe(oneLine(text));
});
