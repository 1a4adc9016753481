import { expect, test } from 'vitest';
import { TEXAS_SUIT } from '../../../fixtures/packs';
import { interview, TODAY } from '../../../fixtures/templates';
import { maskAccountNumbers } from './account-numbers';
import { prefillAnswers } from './prefill';
import { describeAnswer, wizardSteps } from './wizard-steps';

test.each([
  ['amount', '$1,200.50', ['1200.5', ' $ 1,200.50 ', '1,200.50 USD', 1200.5, '１２００.５']],
  [
    'movedOutOn',
    '2026-11-30',
    [
      '11/30/2026',
      '11-30-26',
      'Nov. 30th, 2026',
      '30 November 2026',
      'Monday, November 30, 2026',
      '2026/11/30',
    ],
  ],
  ['itemized', true, ['Yes', ' y ', 'TRUE', 1]],
  ['itemized', false, ['No.', 'n', 'false', 0]],
  ['yourPhone', '(555) 010-0142', ['555.010.0142', '+1 555 010 0142', 5550100142]],
  ['yourState', 'NY', ['ny', 'N.Y.', 'new york']],
  ['yourZip', '94612-1234', ['946121234', '94612 1234']],
  [
    'yourName',
    'Nguyễn Thị Hằng',
    ['Nguyễn Thị Hằng'.normalize('NFD'), '\ufeff Nguyễn\u00a0Thị\n\u200bHằng\0'],
  ],
  ['daysToPay', '14', [14, '14 days']],
])('reads %s as %j, however it is typed', (key, clean, spellings) => {
  for (const typed of spellings)
    expect(interview('demand_letter', { [key]: typed }).answers[key]).toBe(clean);
});

test.each([
  ['amount', '1.200,50', /dollars and cents/],
  ['amount', '-5', /dollars and cents/],
  ['amount', '0', /above \$0/],
  ['amount', 2400, /dollars or cents/],
  ['movedOutOn', '2/30/2026', /real date/],
  ['movedOutOn', '30/11/2026', /month, day and year/],
  ['movedOutOn', '2027-01-08', /future/],
  ['itemized', 'maybe', /yes or no/],
  ['yourPhone', '010-0142', /area code/],
  ['yourName', '  ', /Fill this in/],
  ['yourName', { first: 'Jo' }, /as text/],
  ['yourName', 'Wei 王', /"王" cannot be printed/],
  ['details', 'Thanks 🙂', /"🙂" cannot be printed/],
  ['details', 'x'.repeat(10_001), /10,000 characters/],
])('names what is wrong with a bad %s (%#)', (key, typed, error) => {
  expect(interview('demand_letter', { [key]: typed }).errors).toEqual({
    [key]: expect.stringMatching(error),
  });
});

test('leaves out the answers to questions that no longer apply', () => {
  const { answers, text } = interview('answer_tx', { denial: 'general', defenses: [] });
  expect(answers).not.toHaveProperty('paragraphs');
  expect(text).not.toMatch(/admits|No payment/);
});

test.each([
  [[{ paragraph: '1', response: null }], 'Choose a response to paragraph 1'],
  [
    [
      { paragraph: 2, response: 'deny' },
      { paragraph: '2.', response: 'Admit' },
    ],
    'Paragraph 2 is listed twice',
  ],
  [[], 'Respond to each paragraph'],
])('never supplies a response to a paragraph (%#)', (paragraphs, error) => {
  expect(interview('answer_tx', { paragraphs }).errors).toEqual({ paragraphs: error });
});

test.each([
  ['card 4111 1111 1111 1234', 'card XXXX XXXX XXXX 1234', 'card XXXX XXXX XXXX XXXX'],
  ['It was 4111111111111234.', 'It was XXXXXXXXXXXX1234.', 'It was XXXXXXXXXXXXXXXX.'],
  ['Mine is 123-45-6789', 'Mine is XXX-XX-6789', 'Mine is XXX-XX-XXXX'],
  ['Acct. #88123456', 'Acct. #XXXX3456', 'Acct. #XXXXXXXX'],
  [
    'the account ending in 4417 was',
    'the account ending in 4417 was',
    'the account ending in XXXX was',
  ],
  ['Visa ****4417', 'Visa ****4417', 'Visa ****XXXX'],
])('masks %j', (text, lastFour, none) => {
  expect([4, 0].map((kept) => maskAccountNumbers(text, kept))).toEqual([lastFour, none]);
});

test.each([
  'The loan was 15000 and the account was closed in 2019.',
  'I used the card 2019-2021, and paid $1,234,567.89 on 2024-05-04.',
  'Call 555-010-0142 about case 261200418833.',
  'Tracking number 9400111899223344556 and order #1234567890123.',
])('leaves %j as it is', (text) => expect(maskAccountNumbers(text, 0)).toBe(text));

test('fills in the facts of the case and profile, and no admission or defense', () => {
  const { template } = interview('answer_tx');
  const profile = { displayName: 'Jo Park', email: 'jo@example.com', state: 'TX' };
  const earlier = {
    yourCity: 'Waco',
    opposingParty: 'Someone Else',
    theirCity: 'Tyler',
    defenses: ['paid'],
  };
  expect(prefillAnswers(template, { case: TEXAS_SUIT, profile, today: TODAY, earlier })).toEqual({
    court: 'justice',
    opposingParty: 'Lone Mesa Funding, Inc.',
    yourName: 'Jo Park',
    yourEmail: 'jo@example.com',
    yourState: 'TX',
    yourCity: 'Waco',
  });
  expect(
    prefillAnswers(template, { case: { ...TEXAS_SUIT, court: 'unknown' }, profile, today: TODAY }),
  ).not.toHaveProperty('court');
});

test('shows only what applies, and puts the answers in words', () => {
  const { template, answers } = interview('answer_tx');
  const fields = Object.fromEntries(
    wizardSteps(template, answers).flatMap((step) =>
      step.fields.map((field) => [field.key, field]),
    ),
  );
  expect(fields).not.toHaveProperty('birthDate');
  expect(fields.serviceMethod.options.map(({ value }) => value)).toEqual([
    'certified_mail',
    'hand',
    'email',
  ]);
  expect(describeAnswer(fields.paragraphs, answers.paragraphs)).toBe(
    "Paragraph 1: Admit\nParagraph 2: Deny\nParagraph 3: Don't know",
  );
});
