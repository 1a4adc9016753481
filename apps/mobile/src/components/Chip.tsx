import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles, RADIUS, SPACE, TOUCH_TARGET } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  selected: boolean;
  onPress: () => unknown;
  count?: number;
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
};

export const Chip = ({ label, selected, count, role = 'radio', ...touchable }: ChipProps) => {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={selected} style={styles.target} {...touchable}>
      <View style={[styles.chip, selected && styles.selected]}>
        {selected && <Icon name="checkmark" size={14} color="onFill" />}
        <AppText variant="label" color={selected ? 'onFill' : 'soft'} style={styles.label}>
          {count === undefined ? label : `${label}  ${count}`}
        </AppText>
      </View>
    </Touchable>
  );
};

/** Filter chips that scroll sideways, past the screen's gutters. */
export const ChipStrip = ({ label, children }: { label: string; children: ReactNode }) => {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
};

const useStyles = makeStyles((palette) => ({
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.brandFill, backgroundColor: palette.brandFill },
  label: { flexShrink: 1 },
  strip: { flexGrow: 0, marginHorizontal: -SPACE.gutter },
  stripContent: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter },
}));
