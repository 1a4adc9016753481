import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, RADIUS, SPACE } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useSpokenAlert } from './useSpokenAlert';

export type FieldProps = { label: string; hint?: string; error?: string };

type FieldWellProps = {
  icon?: IconName;
  invalid?: boolean;
  focused?: boolean;
  children: ReactNode;
};

/** The label, hint and error around any control. */
export const Field = ({ label, hint, error, children }: FieldProps & { children: ReactNode }) => {
  const styles = useStyles();
  useSpokenAlert(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      <AppText variant="rowTitle" style={styles.label}>
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="caption" color="red">
          {error}
        </AppText>
      ) : null}
      {hint ? (
        <AppText variant="caption" color="faint">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
};

export const FieldWell = ({ icon, invalid, focused, children }: FieldWellProps) => {
  const styles = useStyles();
  return (
    <View style={[styles.well, focused && styles.focused, invalid && styles.invalid]}>
      {icon && <Icon name={icon} color={focused ? 'brand' : 'faint'} />}
      {children}
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  field: { gap: SPACE.xs },
  label: { marginBottom: SPACE.xs },
  well: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.well,
  },
  focused: { borderColor: palette.brand, boxShadow: `0 0 0 1px ${palette.brand}` },
  invalid: { borderColor: palette.red, boxShadow: `0 0 0 1px ${palette.red}` },
}));
