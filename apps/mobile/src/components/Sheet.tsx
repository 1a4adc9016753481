import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, MAX_APP_WIDTH, RADIUS, SPACE } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Rise } from './Rise';
import { Toast } from './Toast';
import { usePullToClose } from './usePullToClose';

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
  const { top, bottom } = useSafeAreaInsets();
  const close = () => void onClose();
  const { pull, following } = usePullToClose(close);

  return (
    <Modal
      aria-label={title}
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={close}
    >
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <Animated.View style={[styles.stage, { marginTop: top }, following]}>
            <Rise
              distance={80}
              style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom + SPACE.md }]}
            >
              <GestureDetector gesture={pull}>
                <View>
                  <View style={styles.handle} />
                  <Row style={styles.titleRow}>
                    <AppText role="heading" variant="section" style={styles.title}>
                      {title}
                    </AppText>
                    <IconButton icon="close" label="Close" onPress={close} />
                  </Row>
                </View>
              </GestureDetector>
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
          </Animated.View>
        </KeyboardAvoidingView>
        <Toast />
      </GestureHandlerRootView>
    </Modal>
  );
};

const useStyles = makeStyles((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    zIndex: 1,
    width: '100%',
    maxWidth: MAX_APP_WIDTH,
    maxHeight: '90%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
  tall: { height: '90%' },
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
