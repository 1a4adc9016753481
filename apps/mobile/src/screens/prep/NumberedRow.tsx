import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Column, Icon, Touchable } from '../../components';
import { makeStyles, RADIUS, SPACE } from '../../constants/theme';

type NumberedRowProps = { number: number; label: string; onPress: () => void; children: ReactNode };

/** An exhibit or a line of the outline, which a tap opens for editing. */
export const NumberedRow = ({ number, label, onPress, children }: NumberedRowProps) => {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      <View style={styles.disc}>
        <AppText variant="label" color="onFill">
          {number}
        </AppText>
      </View>
      <Column gap="xs" fill>
        {children}
      </Column>
      <Icon name="create-outline" size={18} color="faint" />
    </Touchable>
  );
};

const useStyles = makeStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md, padding: SPACE.lg },
  disc: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.brandFill,
  },
}));
