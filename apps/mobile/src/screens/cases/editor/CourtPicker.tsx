import type { Court } from '@evenhand/law';
import { FormField, PickList } from '../../../components';
import type { QuestionsProps } from './caseForm';

type CourtPickerProps = Pick<QuestionsProps, 'control'> & {
  courts: Court[];
  /** Says how to tell each court from the papers. */
  fromPapers?: boolean;
};

export const CourtPicker = ({ control, courts, fromPapers }: CourtPickerProps) => {
  const options = courts.map(({ key, name, howToTell }) => ({
    value: key,
    label: name,
    caption: fromPapers ? howToTell.text : undefined,
  }));
  if (options.length < 2) return null;

  return (
    <FormField
      control={control}
      name="court"
      render={(field) => (
        <PickList
          label="Kind of court"
          icon="business-outline"
          placeholder={fromPapers ? 'As your papers name it' : undefined}
          hint={options.find(({ value }) => value === (field.value ?? 'unknown'))?.caption}
          options={options}
          {...field}
        />
      )}
    />
  );
};
