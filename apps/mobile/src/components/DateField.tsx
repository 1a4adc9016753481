import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme';
import { useServices } from '../services/useServices';
import { Field, FieldWell, type FieldProps } from './Field';
import { IconButton } from './IconButton';

type DateFieldProps = FieldProps & {
  mode?: 'date' | 'time';
  /** YYYY-MM-DD, or HH:mm for a time. */
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  clearable?: boolean;
};

export const DateField = ({
  mode = 'date',
  value,
  onChange,
  clearable,
  ...field
}: DateFieldProps) => {
  const { DateTimeInput } = useServices();
  return (
    <Field {...field}>
      <FieldWell
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        invalid={Boolean(field.error)}
      >
        <DateTimeInput mode={mode} label={field.label} value={value || null} onChange={onChange} />
        {clearable && value ? (
          <View style={styles.clear}>
            <IconButton
              icon="close-circle"
              kind="bare"
              label={`Clear this ${mode}`}
              onPress={() => onChange(null)}
            />
          </View>
        ) : null}
      </FieldWell>
    </Field>
  );
};

const styles = StyleSheet.create({ clear: { marginHorizontal: -SPACE.md } });
