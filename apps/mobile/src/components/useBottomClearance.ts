import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, TAB_BAR } from '../constants/theme';
import { useKeyboardShown } from '../utils/useKeyboardShown';

/** The space that keeps a screen's last element clear of the tab bar and the home bar. */
export const useBottomClearance = (): number => {
  const { bottom } = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const keyboardShown = useKeyboardShown();
  if (keyboardShown) return SPACE.md;
  return bottom + (isTab ? TAB_BAR.clearance : SPACE.md);
};
