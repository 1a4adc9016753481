import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { makeStyles, TYPE, usePalette, useScheme } from '../constants/theme';
import { FieldWell } from './Field';
import type { IconName } from './Icon';

export type TextWellProps = Omit<
  TextInputProps,
  'value' | 'onChange' | 'onChangeText' | 'onFocus' | 'onBlur'
> & {
  label: string;
  value: string | null | undefined;
  onChange: (text: string) => void;
  onBlur?: () => void;
  icon?: IconName;
  invalid?: boolean;
  inputRef?: Ref<TextInput>;
};

/** A text input whose label is spoken but not shown, as for a search or a message. */
export const TextWell = ({
  label,
  value,
  onChange,
  onBlur,
  icon,
  invalid,
  inputRef,
  style,
  ...input
}: TextWellProps) => {
  const styles = useStyles();
  const palette = usePalette();
  const scheme = useScheme();
  const [focused, setFocused] = useState(false);

  return (
    <FieldWell icon={icon} invalid={invalid} focused={focused}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        placeholderTextColor={palette.faint}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        style={[styles.input, input.multiline && styles.multiline, style]}
        {...input}
      />
    </FieldWell>
  );
};

const useStyles = makeStyles((palette) => ({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 16,
    paddingHorizontal: 0,
    fontSize: TYPE.body.fontSize,
    color: palette.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
}));
