/** What the phone has saved, for a test to read or prepare. */
export const disk = new Map();
export const keychain = new Map();

export const sqlite = {
  getItem: async (key) => disk.get(key) ?? null,
  setItem: async (key, value) => void disk.set(key, value),
  removeItem: async (key) => void disk.delete(key),
  getAllKeys: async () => [...disk.keys()],
};

export const secureStore = {
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void keychain.set(key, value),
  deleteItemAsync: async (key) => void keychain.delete(key),
};
