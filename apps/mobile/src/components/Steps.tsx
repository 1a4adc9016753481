import { Fragment } from 'react';
import { View } from 'react-native';
import { makeStyles, RADIUS } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

type StepsProps = {
  count: number;
  /** Zero-based. */
  current: number;
};

export const Steps = ({ count, current }: StepsProps) => {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`Step ${current + 1} of ${count}`} style={styles.steps}>
      {Array.from({ length: count }, (_, step) => (
        <Fragment key={step}>
          {step > 0 && <View style={[styles.line, step <= current && styles.done]} />}
          <View
            style={[
              styles.circle,
              step === current && styles.current,
              step < current && styles.done,
            ]}
          >
            {step < current ? (
              <Icon name="checkmark" size={14} color="card" />
            ) : (
              <AppText
                variant="label"
                color={step === current ? 'brand' : 'faint'}
                allowFontScaling={false}
              >
                {step + 1}
              </AppText>
            )}
          </View>
        </Fragment>
      ))}
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  steps: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  line: { flex: 1, maxWidth: 60, height: 2, backgroundColor: palette.hairline },
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: palette.hairline,
  },
  current: { borderColor: palette.brand, backgroundColor: palette.brandTint },
  done: { borderColor: palette.green, backgroundColor: palette.green },
}));
