import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';

type Binding<Value> = {
  value: Value;
  onChange: (value: Value | null) => void;
  onBlur: () => void;
  error: string | undefined;
  inputRef: RefCallBack;
};

type FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> = {
  control: Control<Values, unknown, Output>;
  name: Name;
  render: (binding: Binding<FieldPathValue<Values, Name>>) => ReactElement;
};

/** Binds any of our fields to a form: `render={(field) => <TextField label="Title" {...field} />}`. */
export const FormField = <Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  render,
}: FormFieldProps<Values, Name, Output>) => {
  const {
    field: { value, onChange, onBlur, ref: inputRef },
    fieldState,
  } = useController({ control, name });
  return render({ value, onChange, onBlur, inputRef, error: fieldState.error?.message });
};
