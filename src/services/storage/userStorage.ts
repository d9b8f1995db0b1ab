import { deviceStorage } from './deviceStorage';

/** One person's part of the device's storage. It outlasts an expired session; signing out wipes it. */
export function userStorage(userId: string) {
  const prefix = `user/${userId}/`;
  const ownKeys = async () => (await deviceStorage.keys()).filter((key) => key.startsWith(prefix));
  return {
    getItem: (key: string) => deviceStorage.getItem(prefix + key),
    setItem: (key: string, value: string) => deviceStorage.setItem(prefix + key, value),
    removeItem: (key: string) => deviceStorage.removeItem(prefix + key),
    keys: async () => (await ownKeys()).map((key) => key.slice(prefix.length)),
    async wipe() {
      await Promise.all((await ownKeys()).map(deviceStorage.removeItem));
    },
  };
}
