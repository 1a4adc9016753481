import { formatDay, formatTime } from '@evenhand/law';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { usePalette, useScheme } from '../../constants/theme';
import { dayOf, parseTime, timeOf } from '../../utils/dates';
import type { DateTimeInputProps } from '../services';

const MODES = {
  date: { read: parseISO, write: dayOf, show: formatDay, display: 'inline' },
  time: { read: parseTime, write: timeOf, show: formatTime, display: 'spinner' },
} as const;

export const DeviceDateTimeInput = ({ mode, label, value, onChange }: DateTimeInputProps) => {
  const palette = usePalette();
  const scheme = useScheme();
  const [draft, setDraft] = useState<Date | null>(null);
  const { read, write, show, display } = MODES[mode];
  const shown = value ? show(value) : `Choose a ${mode}`;

  const choose = (date: Date) => {
    setDraft(null);
    onChange(write(date));
  };

  const open = () => {
    Keyboard.dismiss();
    const start = value ? read(value) : new Date();
    if (Platform.OS === 'ios') return setDraft(start);
    DateTimePickerAndroid.open({ mode, value: start, onValueChange: (_, date) => choose(date) });
  };

  return (
    <>
      <Touchable aria-label={`${label}, ${shown}`} onPress={open} style={styles.opener}>
        <AppText color={value ? 'ink' : 'faint'}>{shown}</AppText>
      </Touchable>
      {draft && (
        <Sheet
          visible
          title={label}
          onClose={() => setDraft(null)}
          footer={<Button label="Done" onPress={() => choose(draft)} />}
        >
          <DateTimePicker
            mode={mode}
            display={display}
            value={draft}
            onValueChange={(_, date) => setDraft(date)}
            themeVariant={scheme}
            accentColor={palette.brand}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  opener: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  picker: { alignSelf: 'center' },
});
