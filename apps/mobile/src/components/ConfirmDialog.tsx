import { Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { makeStyles, RADIUS, SHADOW, SPACE } from '../constants/theme';
import { useDialogStore } from '../stores/dialogStore';
import { AppText } from './AppText';
import { Button } from './Button';
import { Rise } from './Rise';

/** Draws the question put by `askToConfirm`. */
export const ConfirmDialog = () => {
  const styles = useStyles();
  const question = useDialogStore((store) => store.question);
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = question;
  const dialog = (
    <View style={styles.scrim}>
      <Rise distance={8} style={styles.dialog}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        <AppText color="soft" style={styles.message}>
          {message}
        </AppText>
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
    padding: SPACE.gutter,
    backgroundColor: palette.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: SPACE.sm,
    padding: SPACE.gutter,
    paddingBottom: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    boxShadow: SHADOW.high,
  },
  message: { marginBottom: SPACE.md },
}));
