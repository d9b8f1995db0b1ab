import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

// A call goes on, and lengthens the session, while the screen is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Short secrets, in the phone's keychain. */
export const secretStorage = {
  getItem: (key: string) => getItemAsync(key, OPTIONS),
  setItem: (key: string, value: string) => setItemAsync(key, value, OPTIONS),
  removeItem: (key: string) => deleteItemAsync(key, OPTIONS),
};
