import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Only iOS gives notice before the keyboard moves.
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

export const useKeyboardShown = (): boolean => {
  const [isShown, setIsShown] = useState(() => Keyboard.isVisible());

  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${WHEN}Show`, () => setIsShown(true)),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setIsShown(false)),
      // A screen that opens while the keyboard is sliding away has missed that notice.
      Keyboard.addListener('keyboardDidHide', () => setIsShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);

  return isShown;
};
