import { factsLearnedFrom } from './factsLearnedFrom';

const sued = { type: 'debt_lawsuit', state: 'TX', servedOn: '2026-12-26' };
const caption = { court: 'justice', county: 'Harris', caseNumber: '2641' };

test.each([
  ['an answer fills the blanks', 'answer', caption, {}, caption],
  ['what the case says stays', 'answer', caption, { ...caption, caseNumber: '7' }, {}],
  ['a court that would move the deadline is left out', 'answer', { court: 'district' }, {}, {}],
  ['what the case cannot hold is left out', 'answer', { caseNumber: '1'.repeat(61) }, {}, {}],
  [
    'a letter may go to someone else',
    'validation_letter',
    { opposingParty: 'A collector' },
    {},
    {},
  ],
])('%s', (_, kind, answers, known, learned) => {
  const found = { document: { kind, answers }, file: { case: { ...sued, ...known } } };
  expect(factsLearnedFrom(found)).toEqual(learned);
});
