import { centsSchema, formatCents, parseCents } from '@evenhand/api';
import { z } from 'zod';
import { TextField, type TextFieldProps } from './TextField';

/** Turns a money field's text into cents, or into null when it is blank. */
export const typedCentsSchema = z
  .string()
  .trim()
  .refine((typed) => !typed || parseCents(typed) !== null, 'Enter an amount like 1,200.50')
  .transform(parseCents)
  .pipe(centsSchema.nullable());

/** Holds the text as typed. On leaving the field it shows how the amount was understood. */
export const MoneyField = ({ onBlur, ...field }: TextFieldProps) => {
  const tidy = () => {
    const cents = parseCents(field.value ?? '');
    if (cents !== null) field.onChange(formatCents(cents));
    onBlur?.();
  };
  return (
    <TextField
      icon="cash-outline"
      inputMode="decimal"
      placeholder="$0.00"
      onBlur={tidy}
      {...field}
    />
  );
};
