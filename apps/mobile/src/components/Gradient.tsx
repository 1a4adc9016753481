import { LinearGradient } from 'expo-linear-gradient';
import { View, type ViewProps } from 'react-native';
import { GRADIENTS, makeStyles, RADIUS } from '../constants/theme';

type GradientProps = ViewProps & { name: keyof typeof GRADIENTS };

export const Gradient = ({ name, style, children, ...view }: GradientProps) => {
  const styles = useStyles();
  return (
    <LinearGradient
      colors={GRADIENTS[name]}
      start={{ x: 0, y: 0 }}
      end={{ x: name === 'account' ? 0 : 1, y: 1 }}
      style={[styles.clip, style]}
      {...view}
    >
      <View style={[styles.clip, styles.backdrop]}>
        <View style={[styles.circle, styles.large]} />
        <View style={[styles.circle, styles.small]} />
      </View>
      {children}
    </LinearGradient>
  );
};

const useStyles = makeStyles((palette) => ({
  clip: { overflow: 'hidden' },
  backdrop: { position: 'absolute', inset: 0 },
  circle: { position: 'absolute', borderRadius: RADIUS.pill, backgroundColor: palette.glow },
  large: { width: 200, height: 200, top: -40, right: -40 },
  small: { width: 120, height: 120, bottom: 30, left: -30 },
}));
