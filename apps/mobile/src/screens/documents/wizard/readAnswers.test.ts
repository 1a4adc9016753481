import { readAnswers } from './readAnswers';

const options = [
  { value: 'paid', label: 'Paid' },
  { value: 'unlicensed', label: 'Unlicensed', when: [{ field: 'isBuyer', is: [true] }] },
];

const template = {
  steps: [{ key: 'only', title: 'Defenses' }],
  fields: [
    { key: 'isBuyer', step: 'only', kind: 'yes_no' },
    { key: 'defenses', step: 'only', kind: 'choices', options },
  ],
};

test('a tick whose option has gone neither blocks the step nor is printed', () => {
  const typed = { isBuyer: false, defenses: ['paid', 'unlicensed'] };
  const { answers, errors } = readAnswers(template, typed, '2027-01-07');
  expect(errors).toEqual({});
  expect(answers.defenses).toEqual(['paid']);
});
