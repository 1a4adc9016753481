import { deadlinesMetBy, needsFilingDay } from './filing';

const deadlines = [
  { kind: 'answer_due', done: false },
  { kind: 'hearing', done: false },
];
const sued = { type: 'debt_lawsuit', state: 'TX' };
const suing = { type: 'small_claims', state: 'TX', role: 'plaintiff' };

test.each([
  ["a defendant's answer", 'answer', sued, true, ['answer_due']],
  ["a defendant's own small claim", 'small_claims', sued, false, []],
  ["a defendant's validation letter", 'validation_letter', sued, false, []],
  ["a plaintiff's claim", 'small_claims', suing, true, []],
  ['a second answer', 'answer', { ...sued, filedOn: '2027-01-04' }, false, ['answer_due']],
])('what filing %s changes in the case', (_, kind, facts, setsDay, completed) => {
  const found = { document: { kind }, file: { case: facts, deadlines } };
  expect(needsFilingDay(found)).toBe(setsDay);
  expect(deadlinesMetBy(found).map((deadline) => deadline.kind)).toEqual(completed);
});
