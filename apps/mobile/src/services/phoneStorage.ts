import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createJSONStorage } from 'zustand/middleware';
import { showFailureToast } from '../stores/toastStore';

// Android stores the 20 MB set in app.config.js, but cannot read back a row of more than 2 MB.
const ROWS = Platform.OS === 'android' ? 32 : 1;

const rowsOf = (key: string) =>
  Array.from({ length: ROWS }, (_, row) => (row === 0 ? key : `${key}.${row}`));

/** Never between the halves of a character such as an emoji, which would spoil both. */
const startOf = (row: number, value: string) => {
  const start = Math.floor((value.length * row) / ROWS);
  return /[\udc00-\udfff]/.test(value.charAt(start)) ? start + 1 : start;
};

const warn = () =>
  showFailureToast('This phone could not store your latest changes. Keep Evenhand open for now.');

/** AsyncStorage, with each value spread over rows that are written in one transaction. */
export const phoneStorage = {
  getItem: async (key: string) =>
    (await AsyncStorage.multiGet(rowsOf(key))).map(([, part]) => part).join('') || null,
  setItem: (key: string, value: string) =>
    AsyncStorage.multiSet(
      rowsOf(key).map((name, row) => [
        name,
        value.slice(startOf(row, value), startOf(row + 1, value)),
      ]),
    ).catch(warn),
  removeItem: (key: string) => AsyncStorage.multiRemove(rowsOf(key)),
};

/** The options with which `persist` keeps a store on the phone. */
export const keptAs = <State>(name: string) => ({
  name: `evenhand.${name}`,
  storage: createJSONStorage<State>(() => phoneStorage),
});
