import { Storage } from 'expo-sqlite/kv-store';

/** Text by key, in SQLite. */
export const deviceStorage = {
  getItem: (key: string) => Storage.getItem(key),
  setItem: (key: string, value: string) => Storage.setItem(key, value),
  removeItem: (key: string) => Storage.removeItem(key),
  keys: () => Storage.getAllKeys(),
};
