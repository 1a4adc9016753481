import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, tintOf, usePalette, type Tone } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName };

export const Badge = ({ label, tone = 'neutral', icon }: BadgeProps) => {
  const palette = usePalette();
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, { backgroundColor: palette[tintOf(tone)] }]}>
        {icon && <Icon name={icon} size={13} color={tone} />}
        <AppText variant="label" color={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
