import type { Nearness } from '@evenhand/api';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import { ESTIMATE_NOTE, NEARNESS_TONES } from '../../constants/deadlines';
import { RADIUS, SPACE, tintOf, usePalette } from '../../constants/theme';

type CountdownProps = { title: string; when: string; nearness: Nearness; estimate?: boolean };

/** The time left before a deadline, large enough to be the first thing read. */
export const Countdown = ({ title, when, nearness, estimate }: CountdownProps) => {
  const palette = usePalette();
  const tone = NEARNESS_TONES[nearness.status];
  return (
    <View aria-live="polite" style={[styles.band, { backgroundColor: palette[tintOf(tone)] }]}>
      <AppText variant="hero" color={tone}>
        {nearness.label}
      </AppText>
      <AppText variant="rowTitle" color={tone}>
        {title}: {when}
      </AppText>
      {estimate && (
        <AppText variant="caption" color={tone}>
          {ESTIMATE_NOTE}
        </AppText>
      )}
      {nearness.note ? (
        <AppText color={tone} style={styles.note}>
          {nearness.note}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  band: { gap: 2, padding: SPACE.lg, borderRadius: RADIUS.control },
  note: { marginTop: SPACE.sm },
});
