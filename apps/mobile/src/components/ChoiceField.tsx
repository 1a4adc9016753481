import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';

type ChoicesProps<Value> = FieldProps & { options: readonly { value: Value; label: string }[] };

type ChoiceFieldProps<Value> = ChoicesProps<Value> & {
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
};

type MultiChoiceFieldProps<Value> = ChoicesProps<Value> & {
  value: readonly NoInfer<Value>[] | undefined;
  onChange: (values: NoInfer<Value>[]) => void;
};

export const ChoiceField = <Value,>({
  options,
  value,
  onChange,
  ...field
}: ChoiceFieldProps<Value>) => (
  <Field {...field}>
    <View role="radiogroup" aria-label={field.label} style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  </Field>
);

export const MultiChoiceField = <Value,>({
  options,
  value: chosen = [],
  onChange,
  ...field
}: MultiChoiceFieldProps<Value>) => {
  const toggle = (value: Value) =>
    onChange(
      chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value],
    );
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} style={styles.chips}>
        {options.map(({ value, label }) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            selected={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, marginTop: -SPACE.xs },
});
