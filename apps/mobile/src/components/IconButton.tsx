import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET, usePalette, type ColorName } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const KINDS = {
  well: { ink: 'ink', fill: 'well' },
  bare: { ink: 'soft', fill: null },
  brand: { ink: 'onFill', fill: 'brandFill' },
  destructive: { ink: 'red', fill: 'redTint' },
  glass: { ink: 'onFill', fill: 'glass' },
} satisfies Record<string, { ink: ColorName; fill: ColorName | null }>;

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof KINDS;
  /** Of the visible disc. The touch target is always 44. */
  size?: number;
  disabled?: boolean;
};

export const IconButton = ({
  icon,
  label,
  kind = 'well',
  size = 36,
  ...touchable
}: IconButtonProps) => {
  const palette = usePalette();
  const { ink, fill } = KINDS[kind];
  return (
    <Touchable aria-label={label} style={[styles.disc, styles.target]} {...touchable}>
      <View
        style={[
          styles.disc,
          { width: size, height: size },
          fill && { backgroundColor: palette[fill] },
        ]}
      >
        <Icon name={icon} color={ink} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
