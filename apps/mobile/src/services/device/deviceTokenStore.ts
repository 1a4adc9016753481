import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../services';

const KEY = 'evenhand.session';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStore: TokenStore = {
  read: () => SecureStore.getItem(KEY, OPTIONS),
  write: (value) => SecureStore.setItem(KEY, value, OPTIONS),
};
