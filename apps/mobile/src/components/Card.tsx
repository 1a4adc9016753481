import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, RADIUS, SHADOW, SPACE } from '../constants/theme';
import { Touchable } from './Touchable';

type CardProps = {
  onPress?: () => unknown;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export const Card = ({ onPress, disabled, style, ...content }: CardProps) => {
  const styles = useStyles();
  if (!onPress) return <View role="group" style={[styles.card, style]} {...content} />;
  return (
    <Touchable onPress={onPress} disabled={disabled} style={[styles.card, style]} {...content} />
  );
};

const useStyles = makeStyles((palette) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    boxShadow: SHADOW.mid,
  },
}));
