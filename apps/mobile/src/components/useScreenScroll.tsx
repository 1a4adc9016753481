import { useState, type ReactNode } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, usePalette } from '../constants/theme';
import { showErrorToast } from '../stores/toastStore';
import { useIsOnline } from '../utils/useIsOnline';
import { FLOATING_BUTTON_SIZE } from './FloatingButton';
import type { ScreenFrameProps } from './ScreenFrame';
import { useBottomClearance } from './useBottomClearance';

export type ScrollingScreenProps = Omit<ScreenFrameProps, 'children'> & {
  /** A gradient header that scrolls away with the content. */
  hero?: ReactNode;
  onRefresh?: () => Promise<unknown>;
};

export const useScreenScroll = ({ hero, footer, floating, onRefresh }: ScrollingScreenProps) => {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const { top } = useSafeAreaInsets();
  const clearance = useBottomClearance();
  const [refreshing, setRefreshing] = useState(false);
  const paddingBottom =
    SPACE.gutter + (footer ? 0 : clearance) + (floating ? FLOATING_BUTTON_SIZE : 0);

  const refresh = () => {
    setRefreshing(true);
    void onRefresh?.()
      .catch(showErrorToast)
      .finally(() => setRefreshing(false));
  };

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { flexGrow: 1, paddingBottom },
    // Offline, a refetch waits for the connection, and the spinner must not wait with it.
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing && isOnline}
        onRefresh={refresh}
        tintColor={palette.brand}
        progressViewOffset={hero ? top : 0}
      />
    ),
  } satisfies ScrollViewProps;
};
