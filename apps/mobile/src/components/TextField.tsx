import { Field, type FieldProps } from './Field';
import { TextWell, type TextWellProps } from './TextWell';

export type TextFieldProps = FieldProps & Omit<TextWellProps, 'invalid'>;

export const TextField = ({ hint, error, ...well }: TextFieldProps) => (
  <Field label={well.label} hint={hint} error={error}>
    <TextWell invalid={Boolean(error)} {...well} />
  </Field>
);
