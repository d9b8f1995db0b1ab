import { deviceStorage } from './deviceStorage';

/** One person's part of the device's storage. It outlasts an expired session; signing out wipes it. */
export function userStorage(userId: string) {
  const prefix = `user/${userId}/`;
  return {
    getItem: (key: string) => deviceStorage.getItem(prefix + key),
    setItem: (key: string, value: string) => deviceStorage.setItem(prefix + key, value),
    removeItem: (key: string) => deviceStorage.removeItem(prefix + key),
    async wipe() {
      const own = (await deviceStorage.keys()).filter((key) => key.startsWith(prefix));
      await Promise.all(own.map(deviceStorage.removeItem));
    },
  };
}
