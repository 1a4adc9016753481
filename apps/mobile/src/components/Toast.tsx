import { useEffect, useId } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { makeStyles, RADIUS, SHADOW, SPACE, TOUCH_TARGET } from '../constants/theme';
import { useToastStore } from '../stores/toastStore';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Rise } from './Rise';

const SHOWN_MS = 3_000;
const FAILURE_SHOWN_MS = 7_000;
const BELOW_HEADER = TOUCH_TARGET + SPACE.xxl;

// A sheet covers the app's toast, so it holds one of its own. Only the newest is drawn.
const useLayers = create<string[]>(() => []);

const useIsTopLayer = () => {
  const id = useId();
  useEffect(() => {
    useLayers.setState((layers) => [...layers, id], true);
    return () => useLayers.setState((layers) => layers.filter((layer) => layer !== id), true);
  }, [id]);
  return useLayers((layers) => layers.at(-1) === id);
};

/** Draws the message given to `showToast`, clear of the keyboard and of the Back button. */
export const Toast = () => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useToastStore((store) => store.toast);
  const isTopLayer = useIsTopLayer();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => useToastStore.setState({ toast: null }),
      toast.failed ? FAILURE_SHOWN_MS : SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast || !isTopLayer) return null;
  return (
    <Rise
      key={toast.message}
      role="status"
      distance={-16}
      style={[styles.toast, { top: top + BELOW_HEADER }]}
    >
      <Icon
        name={toast.failed ? 'alert-circle' : 'checkmark-circle'}
        color={toast.failed ? 'redTint' : 'greenTint'}
      />
      <AppText variant="rowTitle" color="canvas" style={styles.message}>
        {toast.message}
      </AppText>
    </Rise>
  );
};

const useStyles = makeStyles((palette) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: palette.ink,
    boxShadow: SHADOW.high,
  },
  message: { flexShrink: 1 },
}));
