import { expect, test } from 'vitest';
import { samplePapers } from '../../fixtures/papers';
import { paperKindOf } from './paper-kind';

const textOf = (file) => samplePapers.find(({ name }) => name === file).text;

test.each([
  ['Request for Entry of Default', 'default'],
  ['REQUE5T FOR ENTRY 0F DEFAULT\nThe clerk shall enter the default of the defendant.', 'default'],
  [
    'Request for Entry of Default\nPlaintiff asks the clerk to enter default on the contract claim.',
    'default',
  ],
  ['DEFAULT JUDGMENT\nJudgment is entered for plaintiff against defendant for $900.', 'default'],
  ['WRIT OF GARNISHMENT\nTo the garnishee: hold all wages that are not exempt.', 'default'],
  ['SUMMONS\nYou have been sued.', 'summons'],
  ['SUMMONS - EVICTION', 'eviction'],
  ['NOTICE TO JUDGMENT DEBTOR\nYour money may have been taken or held.', 'default'],
  [
    'Dear Mr. Li:\nWe represent Pinyon Bank. You have defaulted, and the amount due is $900.',
    'collection_letter',
  ],
  ['NOTICE TO QUIT\nTo: Jo Park\nYou must vacate the premises within 14 days.', 'eviction'],
  ['', 'unknown'],
])('names the short page %j as %s', (text, kind) => {
  expect(paperKindOf([text])).toBe(kind);
});

test.each([
  'Entry of Judgment\nBorrower authorizes any attorney to confess judgment without a summons.',
  'WRIT OF POSSESSION\nWe can obtain a writ once the rent is ten days late.',
  '14. Writ of Garnishment. The bank charges $100 for each writ that it receives.',
  'Writ of Possession: after a default, the car is subject to seizure by the sheriff.',
  'GARNISHMENT\nIf a judgment creditor serves us, we may freeze your account.',
  'Notice to Vacate. If you owe rent, we may give you a 3-day notice and file an eviction.',
  'Notice of Default\nLender shall tell you if you have been sued by the holder.',
  'We or a debt collector may call you in an attempt to collect a debt. Say if you dispute the debt.',
  'ANY SUIT SHALL BE BROUGHT\nIN THE CIRCUIT COURT OF COOK COUNTY. SERVICE OF\nSUMMONS BY MAIL IS ENOUGH.',
])('lets the pasted clause %j be reviewed', (clause) => {
  expect(['contract', 'unknown']).toContain(paperKindOf([clause]));
});

test('a contract attached to a summons leaves it a summons', () => {
  const pages = [textOf('tx-district-citation.txt'), textOf('contract-loan-and-guaranty.txt')];
  expect(paperKindOf(pages)).toBe('summons');
});

test("a cover sheet's list of case types is not read as the case's own", () => {
  const coverSheet = `CIVIL CASE COVER SHEET
Check one box below for the case type that best describes this case:
Unlawful Detainer
Premises Liability
Abstract of Judgment`;
  expect(paperKindOf([coverSheet, textOf('ca-superior-summons-form.txt')])).toBe('summons');
});
