import { expect, it } from 'vitest';
import { nearnessOf } from './nearness';

it.each([
  ['answer_due', '01-20T16:00', '01-07T09:00', 'later', '13 days left', null],
  ['answer_due', '01-10T16:00', '01-07T23:59', 'soon', '3 days left', null],
  ['answer_due', '01-08T10:00', '01-07T20:00', 'soon', 'Due tomorrow', null],
  [
    'answer_due',
    '01-07T16:00',
    '01-07T09:00',
    'today',
    'Due today',
    "before the clerk's office closes",
  ],
  ['answer_due', '01-07T16:00', '01-07T19:00', 'today', 'Due today', 'online tonight'],
  ['answer_due', '01-07T10:00', '01-07T09:00', 'today', 'Due today', '10:00 a.m. Central time'],
  ['answer_due', '01-07T10:00', '01-07T10:01', 'passed', 'Passed today', 'Call the clerk now'],
  ['answer_due', '01-06T16:00', '01-07T00:01', 'passed', 'Passed yesterday', null],
  ['hearing', '01-07T08:00', '01-07T08:30', 'today', 'Today', 'running late'],
])('%s due %s, seen at %s, is %s: %s', (kind, due, seen, status, label, note) => {
  const central = (moment) => `2027-${moment}:00-06:00`;
  expect(
    nearnessOf({ kind, dueAt: central(due) }, 'America/Chicago', new Date(central(seen))),
  ).toMatchObject({ status, label, note: note && expect.stringContaining(note) });
});
