import type { Rule } from '../../sources';
import { address, filerStep, mailingAddress } from '../questions/common';
import { exampleAddress, type ExampleState } from '../questions/examples';
import { choice, is, name, onlyIf, text, warnOf } from '../questions/kinds';
import type { Question, QuestionStep } from '../types';

export const COMPANY = is('suingAs', 'company');

type StateQuestions = { ownAddress?: Question[]; companyRule?: Rule; more?: Question[] };

/** "About you", where the user may sue in their own name or sign for a company. */
export const plaintiffStep = ({
  ownAddress = mailingAddress,
  companyRule,
  more = [],
}: StateQuestions): QuestionStep => {
  const step = filerStep(
    [
      ...onlyIf(is('suingAs', 'person'), ownAddress),
      ...onlyIf(COMPANY, [
        text('signerTitle', 'Your title in the company', {
          maxLength: 60,
          hint: 'Such as President or Managing Member. You will sign for it.',
        }),
        name('companyName', "The company's exact legal name"),
        ...address('company', "The company's street address"),
      ]),
    ],
    ...more,
  );
  const suingAs = choice(
    'suingAs',
    'Who is suing?',
    { person: 'I am, as a person or sole owner', company: 'A corporation, LLC or partnership' },
    { warnings: companyRule && [warnOf(companyRule, COMPANY)] },
  );
  return { ...step, questions: [suingAs, ...step.questions] };
};

export const exampleCompany = (state: ExampleState) => ({
  suingAs: 'company',
  signerTitle: 'Managing Member',
  companyName: 'Alder Bakery LLC',
  ...exampleAddress('company', '26 Mill Lane', state),
});
