export { checkAnswers } from './answering/check-answers';
export { prefillAnswers } from './answering/prefill';
export { describeUnprintable } from './answering/printable';
export { describeAnswer, wizardSteps, type WizardStep } from './answering/wizard-steps';
export { FILLABLE_FORMS, listTemplates, templateOf, templatesFor } from './catalog';
export { findVersion } from './versions';
export type {
  Block,
  Caption,
  DocumentContent,
  Entry,
  FormFill,
  PageFormat,
  Paper,
} from './writing/content';
export { readGiven } from './writing/given';
export { requirePrintable } from './writing/printable-content';
