import type { Language } from '@hemstund/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from '../services/storage/deviceStorage';
import type { Scheme } from '../theme';

interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  theme: Scheme | 'device';
}

export const usePreferences = create(
  persist((): Preferences => ({ language: null, theme: 'device' }), {
    name: 'preferences',
    storage: createJSONStorage(() => deviceStorage),
  }),
);
