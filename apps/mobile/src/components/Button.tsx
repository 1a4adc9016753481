import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET, usePalette, type ColorName } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Look = { ink: ColorName; fill?: ColorName; border?: ColorName };

const KINDS = {
  brand: { ink: 'onFill', fill: 'brandFill' },
  amber: { ink: 'onAmber', fill: 'amberFill' },
  glass: { ink: 'onFill', fill: 'glassOutline' },
  pro: { ink: 'onFill', fill: 'proFill' },
  destructive: { ink: 'onFill', fill: 'destructiveFill' },
  destructiveTint: { ink: 'red', fill: 'redTint' },
  tint: { ink: 'brand', fill: 'brandTint' },
  outline: { ink: 'brand', border: 'brand' },
  text: { ink: 'brand' },
} satisfies Record<string, Look>;

const SIZES = {
  small: { variant: 'label', iconSize: 16, minHeight: TOUCH_TARGET, padding: SPACE.lg },
  medium: { variant: 'rowTitle', iconSize: 18, minHeight: 48, padding: SPACE.lg },
  large: { variant: 'cardTitle', iconSize: 20, minHeight: 56, padding: SPACE.xl },
} as const;

type ButtonProps = {
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof KINDS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row equally with the other buttons in it. */
  fill?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export const Button = ({
  label,
  kind = 'brand',
  size = 'medium',
  icon,
  busy = false,
  disabled,
  fill,
  style,
  ...touchable
}: ButtonProps) => {
  const palette = usePalette();
  const look: Look = KINDS[kind];
  const { variant, iconSize, minHeight, padding } = SIZES[size];

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        { minHeight, paddingHorizontal: padding },
        look.fill && { backgroundColor: palette[look.fill] },
        look.border && { borderWidth: 1.5, borderColor: palette[look.border] },
        kind === 'pro' && { borderRadius: RADIUS.pill },
        busy && { opacity: 1 },
        fill && { flex: 1 },
        style,
      ]}
      {...touchable}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[look.ink]} />
      ) : (
        <>
          {icon && <Icon name={icon} size={iconSize} color={look.ink} />}
          <AppText variant={variant} color={look.ink} align="center" style={styles.label}>
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
