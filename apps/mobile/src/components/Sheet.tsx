import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, MAX_APP_WIDTH, RADIUS, SPACE } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Rise } from './Rise';

type SheetProps = {
  visible: boolean;
  title: string;
  onClose: () => unknown;
  /** Keeps its full height, for content that is filtered while it is open. */
  tall?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
};

export const Sheet = ({ visible, title, onClose, tall, header, footer, children }: SheetProps) => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const close = () => void onClose();

  return (
    <Modal
      aria-label={title}
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={close}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Rise
          distance={80}
          style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom + SPACE.md }]}
        >
          <View style={styles.handle} />
          <Row style={styles.titleRow}>
            <AppText role="heading" variant="section" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={close} />
          </Row>
          {header ? <View style={styles.block}>{header}</View> : null}
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
            <Column style={styles.block}>{children}</Column>
          </ScrollView>
          {footer ? (
            <Column gap="sm" style={styles.block}>
              {footer}
            </Column>
          ) : null}
        </Rise>
        <Pressable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = makeStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  sheet: {
    zIndex: 1,
    width: '100%',
    maxWidth: MAX_APP_WIDTH,
    maxHeight: '80%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
  tall: { height: '80%' },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.hairline,
  },
  titleRow: { paddingLeft: SPACE.gutter, paddingRight: SPACE.lg, paddingVertical: SPACE.xs },
  title: { flex: 1 },
  block: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
}));
