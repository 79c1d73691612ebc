import * as SecureStore from 'expo-secure-store';
import type { TextStore } from './types';

// Readable by background work, and never carried to another phone by the system's backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keys may hold only letters, digits, `.`, `-` and `_`. */
export const secrets: TextStore = {
  get: (key) => SecureStore.getItemAsync(key, OPTIONS),
  set: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
