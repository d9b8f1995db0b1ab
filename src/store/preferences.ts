import type { Language } from '@hemstund/contract';
import { deviceStorage } from '../services/storage/deviceStorage';
import type { Scheme } from '../theme';
import { createSaved } from './createSaved';

interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  theme: Scheme | 'device';
}

export const usePreferences = createSaved<Preferences>('preferences', deviceStorage, {
  language: null,
  theme: 'device',
});
