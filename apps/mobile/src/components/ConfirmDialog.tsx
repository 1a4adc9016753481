import { Modal, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { makeStyles, RADIUS, SHADOW, SPACE } from '../constants/theme';
import { useDialogStore } from '../stores/dialogStore';
import { AppText } from './AppText';
import { Button } from './Button';
import { Rise } from './Rise';

/** Draws the question put by `askToConfirm`. */
export const ConfirmDialog = () => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const question = useDialogStore((store) => store.question);
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = question;
  const dialog = (
    <View style={[styles.scrim, { paddingVertical: Math.max(top, bottom) + SPACE.gutter }]}>
      <Rise distance={8} style={styles.dialog}>
        <ScrollView tabIndex={0} alwaysBounceVertical={false} style={styles.question}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          <AppText color="soft" style={styles.message}>
            {message}
          </AppText>
        </ScrollView>
        <Button
          label={confirmLabel}
          kind={destructive ? 'destructive' : 'brand'}
          onPress={() => answer(true)}
        />
        <Button label={cancelLabel} kind="text" onPress={() => answer(false)} />
      </Rise>
    </View>
  );

  // iOS will not present a second modal while a sheet is open or closing.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{dialog}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => answer(false)}
    >
      {dialog}
    </Modal>
  );
};

const useStyles = makeStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.gutter,
    backgroundColor: palette.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    flexShrink: 1,
    gap: SPACE.sm,
    padding: SPACE.gutter,
    paddingBottom: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    boxShadow: SHADOW.high,
  },
  question: { flexGrow: 0, marginBottom: SPACE.md },
  message: { marginTop: SPACE.sm },
}));
