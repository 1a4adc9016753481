import { digitsOf, LIMITS } from '@evenhand/api';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { AppText } from '../../components';
import { makeStyles, RADIUS, SPACE } from '../../constants/theme';

type CodeBoxesProps = { code: string; invalid: boolean; onChange: (code: string) => void };

/** One unseen input lies over the boxes, so that pasting and autofill work. */
export const CodeBoxes = ({ code, invalid, onChange }: CodeBoxesProps) => {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: LIMITS.codeDigits }, (_, place) => (
          <View
            key={place}
            style={[
              styles.box,
              place < code.length && styles.filled,
              focused && place === code.length && styles.next,
              invalid && styles.invalid,
            ]}
          >
            <AppText variant="title">{code[place]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Six-digit code"
        value={code}
        onChangeText={(typed) => onChange(digitsOf(typed).slice(0, LIMITS.codeDigits))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  boxes: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
  },
  box: {
    flex: 1,
    maxWidth: 52,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  filled: { borderColor: palette.brand, backgroundColor: palette.brandTint },
  next: { borderWidth: 2.5, borderColor: palette.brand },
  invalid: { borderColor: palette.red },
  // iOS sends no touches to a view that is fully transparent.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    color: 'transparent',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
