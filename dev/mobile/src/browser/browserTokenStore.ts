import type { TokenStore } from '@evenhand/mobile/src/services/services';

const KEY = 'evenhand.session';

export const browserTokenStore: TokenStore = {
  read: () => localStorage.getItem(KEY),
  write: (value) => localStorage.setItem(KEY, value),
};
