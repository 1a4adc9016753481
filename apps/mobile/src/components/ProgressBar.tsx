import { View } from 'react-native';
import { makeStyles, RADIUS, usePalette, type Tone } from '../constants/theme';

type ProgressBarProps = { label: string; value: number; max: number; tone?: Tone };

export const ProgressBar = ({ label, value, max, tone = 'brand' }: ProgressBarProps) => {
  const styles = useStyles();
  const palette = usePalette();
  const percent = max > 0 ? Math.min(100, (value / max) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: palette[tone] }]} />
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  track: {
    height: 8,
    alignSelf: 'stretch',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.hairline,
  },
}));
