import type { Case } from '@evenhand/api';
import { useWatch } from 'react-hook-form';
import { ChoiceField, FormField, StatePicker, TextField } from '../../../components';
import { CASE_TYPE_LABELS, ROLE_LABELS } from '../../../constants/cases';
import { optionsOf } from '../../../utils/options';
import type { QuestionsProps } from './caseForm';

const NOT_FOR_EVICTIONS = 'For an eviction, choose Other: its deadlines are different.';

const TYPE_HINTS: Record<Case['type'], string> = {
  debt_lawsuit: `You are being sued over a debt. ${NOT_FOR_EVICTIONS}`,
  small_claims: `A dispute over a deposit, loan, repair or damage. ${NOT_FOR_EVICTIONS}`,
  contract: 'An agreement to review, or a dispute over one that is not in court.',
  other: 'Anything else, such as a collection letter or an eviction.',
};

export const BasicQuestions = ({ control }: Pick<QuestionsProps, 'control'>) => {
  const type = useWatch({ control, name: 'type' });
  return (
    <>
      <FormField
        control={control}
        name="title"
        render={(field) => (
          <TextField label="Title" placeholder="A name you will recognize" {...field} />
        )}
      />
      <FormField
        control={control}
        name="type"
        render={(field) => (
          <ChoiceField
            label="Type"
            options={optionsOf(CASE_TYPE_LABELS)}
            hint={TYPE_HINTS[type]}
            {...field}
          />
        )}
      />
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
