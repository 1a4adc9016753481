import { Children, type ReactNode } from 'react';
import { ActivityIndicator, Pressable, Switch, View } from 'react-native';
import { makeStyles, RADIUS, SHADOW, SPACE, usePalette, type Tone } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { TitleBlock } from './TitleBlock';
import { Touchable } from './Touchable';

type RowProps = { label: string; caption?: string | null; icon?: IconName; disabled?: boolean };
type MenuRowProps = RowProps & { tone?: Tone; busy?: boolean; onPress: () => unknown };
type SwitchRowProps = RowProps & { value: boolean | undefined; onChange: (on: boolean) => unknown };

/** One card of rows with dividers between them. */
export const MenuGroup = ({ title, children }: { title?: string; children: ReactNode }) => {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title ? (
        <AppText role="heading" variant="overline" color="faint" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <View style={styles.card}>
        <View style={styles.rows}>
          {Children.map(children, (row) => row && <View style={styles.divided}>{row}</View>)}
        </View>
      </View>
    </Column>
  );
};

export const MenuRow = ({ label, caption, icon, tone, busy, disabled, onPress }: MenuRowProps) => {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.row, busy && { opacity: 1 }]}
    >
      {icon && <IconTile icon={icon} size={36} tone={tone} />}
      <TitleBlock title={label} caption={caption} color={tone === 'red' ? 'red' : 'ink'} />
      {busy ? (
        <ActivityIndicator aria-hidden color={palette.brand} />
      ) : (
        <Icon name="chevron-forward" size={18} color="faint" />
      )}
    </Touchable>
  );
};

export const SwitchRow = ({ label, caption, icon, value, disabled, onChange }: SwitchRowProps) => {
  const styles = useStyles();
  const palette = usePalette();
  // React Native for Web has a second prop for the thumb of a switch that is on.
  const thumb = { thumbColor: palette.onFill, activeThumbColor: palette.onFill };
  return (
    <View style={styles.switchRow}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => void onChange(!value)}
        style={[styles.row, styles.switchLabel]}
      >
        {icon && <IconTile icon={icon} size={36} />}
        <TitleBlock title={label} caption={caption} />
      </Pressable>
      <Switch
        // On a phone, a switch ignores aria-label.
        accessibilityLabel={label}
        value={value}
        disabled={disabled}
        onValueChange={(on) => void onChange(on)}
        style={styles.switch}
        trackColor={{ false: palette.outline, true: palette.brand }}
        {...thumb}
      />
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  title: { marginTop: SPACE.xs, marginLeft: SPACE.sm },
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    boxShadow: SHADOW.low,
  },
  // Lifts the first row's divider out of sight.
  rows: { marginTop: -1 },
  divided: { borderTopWidth: 1, borderTopColor: palette.well },
  switchRow: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.lg },
  switchLabel: { flex: 1 },
  switch: { alignSelf: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.lg },
}));
