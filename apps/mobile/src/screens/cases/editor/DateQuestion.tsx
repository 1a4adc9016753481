import { DateField, FormField } from '../../../components';
import type { CaseFormInput, QuestionsProps } from './caseForm';

type DateQuestionProps = Pick<QuestionsProps, 'control'> & {
  name: keyof CaseFormInput & `${string}${'On' | 'Time'}`;
  label: string;
  hint?: string;
};

export const DateQuestion = ({ control, name, ...wording }: DateQuestionProps) => (
  <FormField
    control={control}
    name={name}
    render={(field) => (
      <DateField mode={name.endsWith('Time') ? 'time' : 'date'} clearable {...wording} {...field} />
    )}
  />
);
