/** What the phone has saved, for a test to read or prepare. */
export const disk = new Map();
export const keychain = new Map();

export const sqlite = {
  getItem: async (key) => disk.get(key) ?? null,
  setItem: async (key, value) => {
    disk.set(key, value);
  },
  removeItem: async (key) => {
    disk.delete(key);
  },
  getAllKeys: async () => [...disk.keys()],
};

export const secureStore = {
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, value) => {
    keychain.set(key, value);
  },
  deleteItemAsync: async (key) => {
    keychain.delete(key);
  },
};
