import { useWatch } from 'react-hook-form';
import { ChoiceField, FormField, StatePicker, TextField } from '../../../components';
import { ROLE_LABELS } from '../../../constants/cases';
import { optionsOf } from '../../../utils/options';
import type { QuestionsProps } from './caseForm';
import { CaseTypeField } from './CaseTypeField';

export const BasicQuestions = ({ control }: Pick<QuestionsProps, 'control'>) => {
  const type = useWatch({ control, name: 'type' });
  return (
    <>
      <FormField
        control={control}
        name="title"
        render={(field) => <TextField label="Title" placeholder="Name this case" {...field} />}
      />
      <FormField control={control} name="type" render={(field) => <CaseTypeField {...field} />} />
      {type === 'small_claims' && (
        <FormField
          control={control}
          name="role"
          render={(field) => (
            <ChoiceField label="Your side" options={optionsOf(ROLE_LABELS)} {...field} />
          )}
        />
      )}
      <FormField
        control={control}
        name="state"
        render={({ value, onChange, error }) => (
          <StatePicker
            hint="Where the court is, or would be"
            value={value}
            error={error}
            // A change of state clears the court, so choosing the same one must not count as one.
            onChange={(state) => state !== value && onChange(state)}
          />
        )}
      />
    </>
  );
};
