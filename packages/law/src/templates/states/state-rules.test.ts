import { expect, test } from 'vitest';
import { interview } from '../../../fixtures/templates';
import { wizardSteps } from '../answering/wizard-steps';
import { exampleCompany } from '../small-claims/plaintiff-step';

const warningsIn = (code, changes) => {
  const { template, answers } = interview(code, changes);
  return wizardSteps(template, answers)
    .flatMap((step) => [step, ...step.fields])
    .flatMap(({ warnings = [] }) => warnings);
};

test.each([
  ['answer_ca', { verified: 'no', amount: '1,000.01' }, true],
  ['answer_ca', { verified: 'no', amount: '1000' }, false],
  ['answer_ca', { verified: 'unsure' }, false],
  ['answer_tx', {}, true],
  ['answer_ny', {}, true],
  ['answer_ny', { itemized: true }, false],
  ['answer_fl', {}, true],
  ['answer_il', {}, false],
  ['answer_az', { court: 'justice' }, false],
  ['answer_az', { court: 'superior' }, true],
])('%s with %j allows a general denial: %s', (code, changes, allowed) => {
  const { text = '' } = interview(code, { ...changes, denial: 'general' });
  expect(text.includes('GENERAL DENIAL')).toBe(allowed);
});

test.each([
  ['ca', '1234'],
  ['ny', '1234'],
  ['il', '1234'],
  ['az', '1234'],
  ['tx', 'XXXX'],
  ['fl', 'XXXX'],
])('papers in %s end a card number with %s', (state, end) => {
  const words = 'It was on 4111-1111-1111-1234.';
  expect(interview(`answer_${state}`, { facts_too_old: words }).text).toContain(
    `XXXX-XXXX-XXXX-${end}`,
  );
  expect(interview(`small_claims_${state}`, { reason: words }).text).toContain(
    `XXXX-XXXX-XXXX-${end}`,
  );
});

test.each(['ca', 'tx', 'ny', 'fl', 'il', 'az'])(
  'an answer in %s pleads no defense unless one is chosen',
  (state) => {
    expect(interview(`answer_${state}`, { defenses: [] }).text).not.toMatch(/defense/i);
  },
);

test.each(['answer_fl', 'answer_il'])('%s needs the facts of each defense', (code) => {
  expect(interview(code, { facts_too_old: '' }).errors).toHaveProperty('facts_too_old');
});

test('Illinois attaches its affidavit only for "don\'t know"', () => {
  expect(interview('answer_il').text).toMatch(/AFFIDAVIT[^]*as to paragraph 3 of the complaint/);
  expect(
    interview('answer_il', { paragraphs: [{ paragraph: '1', response: 'deny' }] }).text,
  ).not.toContain('AFFIDAVIT');
});

test('Texas prints a birth date and its notice only with a sworn denial', () => {
  const district = { court: 'district', swornAccount: 'yes', birthDate: '4/12/65' };
  expect(interview('answer_tx', { ...district, swornDenials: ['signature'] }).text).toMatch(
    /SENSITIVE DATA[^]*April 12, 1965/,
  );
  expect(interview('answer_tx', district).text).not.toMatch(/SENSITIVE DATA|1965|perjury/);
});

test.each([
  { county: 'Harris County, Texas' },
  { county: 'county of harris' },
  { caseNumber: 'Cause No. 261200418833' },
  { courtName: 'Precinct 1, Place 2' },
  { courtName: 'In the Justice Court Precinct 1, Place 2, Harris County, Texas' },
])('a caption is the same with %j', (changes) => {
  expect(interview('answer_tx', changes).text).toBe(interview('answer_tx').text);
});

test('a name copied with its comma gets no second one', () => {
  expect(interview('answer_ca', { opposingParty: 'Lone Mesa, Inc.,' }).text).toContain(
    'Lone Mesa, Inc., | Plaintiff',
  );
});

test.each([
  ['answer_fl', 'partlyTrue', ['That I live here.', 'That I had a card.']],
  ['answer_ca', 'facts_too_old', ['1. Paid in 2015.', '2. Sued in 2026.']],
  ['small_claims_tx', 'reason', ['They kept:', '- my deposit', '- my key fee']],
  ['small_claims_az', 'calculation', ['Deposit $2,000', 'Key fee $400']],
])('%s sets out the lines of %s under one number', (code, key, lines) => {
  const { blocks } = interview(code, { [key]: lines.join('\n') }).content.papers[0];
  expect(blocks.filter(({ type }) => type === 'subparagraph').map(({ text }) => text)).toEqual(
    lines,
  );
});

test.each([
  ['BC-1', 'paragraph BC-1'],
  ['7(a)', 'paragraph 7(a)'],
  ['12', 'paragraph 12'],
  ['Paragraphs 3-6', 'paragraphs 3-6'],
  ['4 through 9', 'paragraphs 4 through 9'],
  ['Count II, 6', 'Count II, 6'],
])('a response to %j names %j', (paragraph, named) => {
  const { text } = interview('answer_il', { paragraphs: [{ paragraph, response: 'unknown' }] });
  expect(text).toContain(`the allegations of ${named}.`);
  expect(text).toContain(`as to ${named} of the complaint`);
});

test.each([
  ['answer_ny', { court: 'district', district: '1st' }, 'COUNTY OF KINGS, 1ST DISTRICT |'],
  [
    'small_claims_general',
    { courtName: 'Lee District Court, Alabama' },
    'DISTRICT COURT | ALABAMA |',
  ],
])('the caption of %s with %j names its court in full, and once', (code, changes, words) => {
  expect(interview(code, changes).text).toContain(words);
});

test.each(['Encanto', 'the Encanto Justice', 'Encanto Justice Ct.'])(
  'an Arizona caption names the court for "%s"',
  (courtName) => {
    expect(interview('answer_az', { courtName }).text).toBe(interview('answer_az').text);
  },
);

test.each([
  ['ca', {}, 12_500],
  ['ca', exampleCompany('CA'), 6_250],
  ['tx', {}, 20_000],
  ['ny', {}, 10_000],
  ['ny', { court: 'city_or_district' }, 5_000],
  ['ny', { court: 'town_or_village' }, 3_000],
  ['fl', {}, 8_000],
  ['il', {}, 10_000],
  ['az', {}, 5_000],
])('a claim in %s with %j stops at %i dollars', (state, changes, limit) => {
  const errorsAt = (amount) => interview(`small_claims_${state}`, { ...changes, amount }).errors;
  expect(errorsAt(`${limit}`)).toEqual({});
  expect(errorsAt(`${limit}.01`).amount).toContain(limit.toLocaleString('en-US'));
});

test.each([
  ['CA', { movedOutOn: '2027-01-05' }, /Day 21 is January 26, 2027[^]*by January 26, 2027/],
  ['TX', { noticeOn: '' }, /notice of my forwarding address\. Day 30 is February 6, 2027/],
  ['AZ', { noticeOn: '' }, /This letter is my demand[^]*by February 1, 2027/],
  ['NY', { itemized: true }, /I received your list[^]*\nSend me receipts/],
  ['CA', { depositPaid: '3000' }, /not returned \$2,400 of my \$3,000 security deposit/],
])('a deposit letter in %s with %j claims no more than is due', (state, changes, words) => {
  expect(interview('demand_letter', changes, { state }).text).toMatch(words);
});

test('a validation letter admits nothing, and cites federal law only to a collector', () => {
  expect(interview('validation_letter').text).not.toMatch(
    /my (debt|account)|I owe|refuse to pay|stop contacting/i,
  );
  expect(interview('validation_letter', { collectorKind: 'creditor' }).text).not.toContain(
    'U.S.C.',
  );
  expect(interview('validation_letter', { inTime: 'no' }).text).not.toContain('1692g');
});

test.each([
  ['validation_letter', { sued: true }, /not an answer to a lawsuit/],
  ['answer_fl', { court: 'small_claims' }, /must go to the pretrial conference/],
])('%s with %j warns that the paper is not enough', (code, changes, words) => {
  expect(warningsIn(code, changes).filter(({ text }) => words.test(text))).toHaveLength(1);
});

test.each([
  ['az', {}, ['120(b)']],
  ['az', { court: 'small_claims' }, []],
  ['ca', {}, []],
  ['fl', {}, ['2.516(a)']],
  ['il', {}, ['104(b)']],
  ['ny', {}, ['2103(e)']],
  ['tx', {}, ['501.4(a)']],
])('an answer in %s with %j asks for copies to co-defendants under %j', (state, changes, rules) => {
  const citedFor = (otherDefendants) =>
    warningsIn(`answer_${state}`, { ...changes, otherDefendants })
      .filter(({ text }) => text.includes('sued along with you'))
      .map(({ citation }) => citation);
  expect(citedFor('Sam Reyes')).toEqual(rules.map((rule) => expect.stringContaining(rule)));
  expect(citedFor('')).toEqual([]);
});

test.each(['tx', 'fl', 'az', 'general'])(
  'a company is the plaintiff, and its officer signs (%s)',
  (state) => {
    const { text } = interview(`small_claims_${state}`, exampleCompany('OH'));
    expect(text).toMatch(
      /Alder Bakery LLC, \| Plaintiff[^]*Plaintiff is Alder Bakery LLC, of 26 Mill Lane[^]*Dated.*Alder Bakery LLC \| By Jordan Reyes, Managing Member/,
    );
    expect(text).not.toContain('418 Alder Street');
  },
);

test('SC-100 names a company as the plaintiff, and its officer only at the signature', () => {
  const { entries } = interview('small_claims_ca', exampleCompany('CA')).content.form;
  const fieldsWith = (words) =>
    entries
      .filter(({ text }) => text.includes(words))
      .map(({ field }) => field.replace(/\[0]|SC-100\[0]\./g, ''));
  expect(fieldsWith('Alder Bakery LLC')).toEqual([
    'Page2.PxCaption.Plaintiff',
    'Page3.PxCaption.Plaintiff',
    'Page4.PxCaption.Plaintiff',
    'Page2.List1.Item1.PlaintiffName1',
  ]);
  expect(fieldsWith('26 Mill Lane')).toEqual(['Page2.List1.Item1.PlaintiffAddress1']);
  expect(fieldsWith('Jordan Reyes, Managing Member')).toEqual(['Page4.Sign.PlaintiffName1']);
});
