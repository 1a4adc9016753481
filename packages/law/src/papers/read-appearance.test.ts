import { expect, test } from 'vitest';
import { readAppearance } from './read-appearance';

test.each([
  'February 9, 2027',
  'Feb. 9th 2027',
  'FEB 09 2027',
  'Tuesday, the 9th day of February, A.D. 2027',
  '9 February 2027',
  '09-Feb-2027',
  '2/9/27',
  '02-09-2027',
  '2027-02-09',
  'O2/O9/2O27',
  'Fcbruary9.2027',
])('reads the date spelled %s', (date) => {
  expect(
    readAppearance(`You are summoned to appear in Room 4 on ${date} at 9:30 a.m.`, 'summons'),
  ).toBe('2027-02-09');
});

test.each([
  ['no such day', 'You must appear on February 30, 2027 at 9:00 a.m.'],
  ['another weekday', 'You must appear on Friday, February 9, 2027 at 9:00 a.m.'],
  ['a split month', 'Hearing date: 1 2/9/2027'],
  ['a split day', 'You must appear on the 1 9th day of February, 2027'],
  ['two different dates', 'Hearing date: 2/9/2027. Your court date is 2/19/2027.'],
  ['a day before the papers were issued', 'Hearing date: 2/9/2026\nIssued 12/30/2026'],
  [
    'an answer deadline',
    'You must appear by filing a written answer on or before February 9, 2027 at 10:00 a.m.',
  ],
  [
    'a last day for service',
    'To appear, the defendant must be served no later than February 9, 2027 at 5:00 p.m.',
  ],
  ['a day of service', 'NOTICE TO APPEAR\nServed on February 9, 2027 at 6:30 p.m.'],
  [
    'an event in the story',
    'You must appear and defend. The collision happened on February 9, 2027 at 3:00 p.m.',
  ],
  [
    'a broken appointment',
    'Defendant agreed to appear at the wedding on February 9, 2027 at 3:00 p.m.',
  ],
  ['a hearing on failure to serve', 'Order to Show Cause Hearing date: 2/9/2027 8:30 AM'],
])('gives no date for %s', (_, text) => {
  expect(readAppearance(text, 'summons')).toBeNull();
});
