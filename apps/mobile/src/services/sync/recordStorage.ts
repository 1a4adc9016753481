import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StateStorage } from 'zustand/middleware';
import { showFailureToast } from '../../stores/toastStore';

const warn = () =>
  showFailureToast('This phone could not store your edits. Keep Evenhand open until they sync.');

export const recordStorage: StateStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value).catch(warn),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
