import type { Answer, Answers, Template } from '@evenhand/api';
import { checkAnswers, wizardSteps, type WizardStep } from '@evenhand/law';

type Reading = ReturnType<typeof checkAnswers> & { typed: Answers; steps: WizardStep[] };

export const ticksIn = (answer?: Answer) =>
  [answer].flat().filter((entry) => typeof entry === 'string');

export const responsesIn = (answer?: Answer) =>
  [answer].flat().filter((entry) => typeof entry === 'object');

/** Checks what was typed. A tick is dropped once its option is hidden, as it cannot be unticked. */
export const readAnswers = (template: Template, typed: Answers, today: string): Reading => {
  const checked = checkAnswers(template, typed, today);
  const steps = wizardSteps(template, checked.answers);

  for (const { key, kind, options } of steps.flatMap(({ fields }) => fields)) {
    const ticks = kind === 'choices' ? ticksIn(typed[key]) : [];
    const offered = ticks.filter((tick) => options?.some(({ value }) => value === tick));
    if (offered.length < ticks.length)
      return readAnswers(template, { ...typed, [key]: offered }, today);
  }
  return { ...checked, typed, steps };
};
