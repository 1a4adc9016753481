import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, SPACE } from '../constants/theme';
import { AppText } from './AppText';

type FactRowProps = { label: string; value: string; action?: ReactNode; last?: boolean };

export const FactRow = ({ label, value, action, last = false }: FactRowProps) => {
  const styles = useStyles();
  return (
    <View style={[styles.row, !last && styles.divided]}>
      <View style={styles.fact}>
        <AppText color="soft" style={styles.text}>
          {label}
        </AppText>
        <AppText variant="rowTitle" selectable style={styles.text}>
          {value}
        </AppText>
      </View>
      {action}
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  divided: { borderBottomWidth: 1, borderBottomColor: palette.well },
  // A value too long to sit beside its label drops below it.
  fact: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  text: { maxWidth: '100%' },
}));
