import type { Language } from '@hemstund/contract';
import { Platform } from 'react-native';
import { deviceLanguage, i18n } from '../i18n';
import { usePreferences } from '../store/preferences';

export const currentLanguage = (): Language => usePreferences.getState().language ?? deviceLanguage();

/** Keeps the texts in the language that the person chose. */
export function followLanguage(): () => void {
  function apply() {
    void i18n.changeLanguage(currentLanguage());
    // A browser's screen reader picks its voice from this.
    if (Platform.OS === 'web') document.documentElement.lang = currentLanguage();
  }

  apply();
  return usePreferences.subscribe(apply);
}
