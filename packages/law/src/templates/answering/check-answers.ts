import type { Answers, Template, TemplateField, TypedAnswers } from '@evenhand/api';
import { appliesTo } from './conditions';
import { readAnswer } from './read-answer';

const UNANSWERED: Partial<Record<TemplateField['kind'], string>> = {
  state: 'Choose a state',
  yes_no: 'Choose yes or no',
  choice: 'Choose one',
  responses: 'Respond to each paragraph',
};

/**
 * Gives the answers in their clean form, and an error for each field that needs one.
 * Answers to skipped questions are left out, so they can never be printed.
 */
export const checkAnswers = (
  { fields }: Pick<Template, 'fields'>,
  typed: TypedAnswers,
  today: string,
): { answers: Answers; errors: Record<string, string> } => {
  const answers: Answers = {};
  const errors: Record<string, string> = {};
  const applies = appliesTo(answers);
  for (const field of fields) {
    if (!applies(field)) continue;
    const offered = { ...field, options: field.options?.filter(applies) };
    const { answer, error } = readAnswer(offered, typed[field.key], today);
    if (answer !== undefined) answers[field.key] = answer;
    const missing =
      answer === undefined && !field.optional && (UNANSWERED[field.kind] ?? 'Fill this in');
    const fault = error || missing || field.refusals?.find(applies)?.text;
    if (fault) errors[field.key] = fault;
  }
  return { answers, errors };
};
