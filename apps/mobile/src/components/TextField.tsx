import { Field, type FieldProps } from './Field';
import { TextWell, type TextWellProps } from './TextWell';

export type TextFieldProps = FieldProps & Omit<TextWellProps, 'invalid'>;

export const TextField = ({ hint, error, ...well }: TextFieldProps) => (
  <Field label={well.label} hint={hint} error={error}>
    {/* iOS brings a multiline field above the keyboard only if the field itself does not scroll. */}
    <TextWell scrollEnabled={false} invalid={Boolean(error)} {...well} />
  </Field>
);
