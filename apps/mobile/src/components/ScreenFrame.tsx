import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { memo, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, SPACE, usePalette, useScheme, type ColorName } from '../constants/theme';
import { useBottomClearance } from './useBottomClearance';

export type ScreenFrameProps = {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content, above the keyboard and the tab bar. */
  footer?: ReactNode;
  floating?: ReactNode;
  /** A dark color to keep behind the status bar, whose icons then turn white. */
  statusBarFill?: ColorName;
  children: ReactNode;
};

// It reads the color scheme at each render, and Chromium never reports a change that was read first.
const SteadyStatusBar = memo(StatusBar);

/** For a screen that scrolls its own content. Most use `Screen` or `ListScreen`. */
export const ScreenFrame = ({
  header,
  footer,
  floating,
  statusBarFill,
  children,
}: ScreenFrameProps) => {
  const styles = useStyles();
  const palette = usePalette();
  const isDark = useScheme() === 'dark';
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomClearance();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      {isFocused && <SteadyStatusBar style={isDark || statusBarFill ? 'light' : 'dark'} />}
      {header}
      <View style={styles.content}>{children}</View>
      {footer ? <View style={[styles.footer, { paddingBottom }]}>{footer}</View> : null}
      {floating}
      {statusBarFill && (
        <View
          style={[styles.statusBar, { height: top, backgroundColor: palette[statusBarFill] }]}
        />
      )}
    </KeyboardAvoidingView>
  );
};

const useStyles = makeStyles((palette) => ({
  frame: { flex: 1, backgroundColor: palette.canvas },
  content: { flex: 1 },
  footer: {
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.gutter,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.card,
  },
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0 },
}));
