import { Paths } from 'expo-file-system';
import { provideNativeModules } from '../../../test/nativeModules';

const keychain = new Map();
const ExpoSecureStore = {
  getValueWithKeySync: jest.fn((key) => keychain.get(key) ?? null),
  setValueWithKeySync: (value, key) => keychain.set(key, value),
};

provideNativeModules({ ExpoSecureStore });
const { deviceTokenStore: store } = require('./deviceTokenStore');

beforeEach(() => store.write('ana'));

test('deleting the app ends the session, though the keychain keeps it', () => {
  expect(store.read()).toBe('ana');
  Paths.document.list().forEach((file) => file.delete());
  expect(store.read()).toBeNull();

  store.write('ben');
  expect(store.read()).toBe('ben');
});

test('an update keeps the session of a build that left no mark', () => {
  Paths.document.list().forEach((file) => file.delete());
  keychain.clear();
  keychain.set('evenhand.session', 'ana');
  expect(store.read()).toBe('ana');
});

test('a session that cannot be decrypted counts as none', () => {
  jest.spyOn(console, 'warn').mockImplementation();
  ExpoSecureStore.getValueWithKeySync.mockImplementationOnce(() => {
    throw new Error('Could not decrypt the value');
  });
  expect(store.read()).toBeNull();
});
