import type { Answer, Answers, Template, TemplateField, TemplateStep } from '@evenhand/api';
import { formatDay } from '../../calendar/days';
import { appliesTo } from './conditions';

export type WizardStep = TemplateStep & { fields: TemplateField[] };

/** The steps to show for these checked answers, with only the fields, options and warnings that apply. */
export const wizardSteps = ({ steps, fields }: Template, answers: Answers): WizardStep[] => {
  const applies = appliesTo(answers);
  const asked = fields.filter(applies).map((field) => ({
    ...field,
    options: field.options?.filter(applies),
    warnings: field.warnings?.filter(applies),
  }));
  return steps
    .map((step) => ({
      ...step,
      warnings: step.warnings?.filter(applies),
      fields: asked.filter((field) => field.step === step.key),
    }))
    .filter((step) => step.fields.length > 0);
};

/** A checked answer in words, for review. A list has a line for each entry. */
export const describeAnswer = (field: TemplateField, answer: Answer): string => {
  const labelOf = (value: string | null) =>
    field.options?.find((option) => option.value === value)?.label ?? value;
  return [answer]
    .flat()
    .map((entry) => {
      if (typeof entry === 'boolean') return entry ? 'Yes' : 'No';
      if (typeof entry === 'object')
        return `Paragraph ${entry.paragraph}: ${labelOf(entry.response)}`;
      return field.kind === 'date' ? formatDay(entry, 'long') : labelOf(entry);
    })
    .join('\n');
};
