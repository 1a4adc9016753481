import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../services';

const KEY = 'evenhand.session';
const MARKED_KEY = 'evenhand.installMarked';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// iOS keeps the keychain when an app is deleted, which would sign in whoever installs it next.
const installMark = () => new File(Paths.document, 'installed');
const isReinstalled = () => !installMark().exists && SecureStore.getItem(MARKED_KEY, OPTIONS);

export const deviceTokenStore: TokenStore = {
  read: () => {
    try {
      return isReinstalled() ? null : SecureStore.getItem(KEY, OPTIONS);
    } catch (error) {
      // Android's Keystore can fail for good, which would end the app at every launch.
      console.warn('The session could not be read', error);
      return null;
    }
  },
  write: (value) => {
    SecureStore.setItem(KEY, value, OPTIONS);
    installMark().create({ overwrite: true });
    SecureStore.setItem(MARKED_KEY, 'yes', OPTIONS);
  },
};
