import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, IconButton, Row, Touchable } from '../../components';
import { BAR_TEXT_SCALE, makeStyles, SPACE, TOUCH_TARGET } from '../../constants/theme';

type PaywallHeaderProps = { isRestoring: boolean; onRestore: () => void; onClose: () => void };

export const PaywallHeader = ({ isRestoring, onRestore, onClose }: PaywallHeaderProps) => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Row gap="sm" style={[styles.header, { paddingTop: top + SPACE.md }]}>
      <IconButton icon="close" label="Close" kind="glass" onPress={onClose} />
      <AppText
        role="heading"
        variant="section"
        color="onFill"
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        style={styles.title}
      >
        Plans
      </AppText>
      <Touchable
        aria-label="Restore purchases"
        disabled={isRestoring}
        onPress={onRestore}
        style={styles.restore}
      >
        <AppText variant="rowTitle" color="onFill" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {isRestoring ? 'Restoring…' : 'Restore'}
        </AppText>
      </Touchable>
    </Row>
  );
};

const useStyles = makeStyles((palette) => ({
  header: {
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
    backgroundColor: palette.proFill,
  },
  title: { flex: 1 },
  restore: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: SPACE.xs },
}));
