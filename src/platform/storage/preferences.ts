import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TextStore } from './types';

/** For small values only: Android cannot read back one over about 2 MB. */
export const preferences: TextStore = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};
