import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { useToastStore } from '../stores/toastStore';
import { phoneStorage } from './phoneStorage';

const rows = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, row]) => row);

beforeEach(() => AsyncStorage.clear());

test('20 MB comes back whole, from rows that Android can read', async () => {
  const value = `a${'🏠'.repeat(5_000_001)}`;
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

test('a write that finds no room is shown', async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
  await phoneStorage.setItem('records', '{}');
  expect(useToastStore.getState().toast.message).toContain('could not store');
});
