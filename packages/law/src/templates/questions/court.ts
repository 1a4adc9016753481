import type { Question, QuestionStep } from '../types';
import { name, text } from './kinds';

export const county = text('county', "The court's county", { maxLength: 80 });

export const circuit = text('circuit', 'Judicial circuit', {
  optional: true,
  maxLength: 40,
  hint: 'Its number, such as 9th. Leave it empty if you do not know it.',
});

export const courtName = (hint: string): Question =>
  name('courtName', "The court's name", { hint });

export const courtAddress = name('courtAddress', "The court's address", {
  hint: 'Street, city and ZIP code.',
});

/** For states where no part of an account number may be filed. */
export const withoutAccountDigits = (steps: QuestionStep[]): QuestionStep[] =>
  steps.map((step) => ({
    ...step,
    questions: step.questions.map((question) =>
      question.accountDigits ? { ...question, accountDigits: 0 } : question,
    ),
  }));
