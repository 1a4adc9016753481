import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { phoneStorage } from './phoneStorage';

const rows = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, row]) => row);

beforeEach(() => AsyncStorage.clear());

test('5 MB comes back whole, from rows that Android can read', async () => {
  const value = `a${'🏠'.repeat(1_250_001)}`;
  await phoneStorage.setItem('records', value);

  const asStored = (await rows()).map((row) => Buffer.from(row));
  expect(asStored.every(({ length }) => length < 2_000_000)).toBe(Platform.OS === 'android');
  expect(asStored.join('') === value).toBe(true);
  expect((await phoneStorage.getItem('records')) === value).toBe(true);
});

test('a shorter value leaves nothing of the one before', async () => {
  await phoneStorage.setItem('records', 'private notes '.repeat(100));
  await phoneStorage.setItem('records', '{}');
  expect((await rows()).join('')).toBe('{}');

  await phoneStorage.removeItem('records');
  expect(await phoneStorage.getItem('records')).toBeNull();
});
