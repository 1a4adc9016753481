import type { Answer, TemplateField } from '@evenhand/api';

export type QuestionProps = {
  field: TemplateField;
  /** As it was typed. */
  answer?: Answer;
  error?: string;
  onChange: (answer: Answer) => void;
};

export const labelOf = ({ label, optional }: TemplateField) =>
  optional ? `${label} (optional)` : label;
