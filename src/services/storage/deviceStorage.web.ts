import { del, get, keys, set } from 'idb-keyval';

/** Text by key, in IndexedDB. SQLite for the web cannot be opened by two tabs. */
export const deviceStorage = {
  getItem: async (key: string) => (await get<string>(key)) ?? null,
  setItem: (key: string, value: string) => set(key, value),
  removeItem: (key: string) => del(key),
  keys: () => keys<string>(),
};
