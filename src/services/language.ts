import type { Language } from '@hemstund/contract';
import { Platform } from 'react-native';
import { deviceLanguage, i18n } from '../i18n';
import { usePreferences } from '../store/preferences';
import { useSession } from '../store/session';

export const currentLanguage = (): Language => usePreferences.getState().language ?? deviceLanguage();

/** A signed-in person's own choice, which is for their mail as well as for this device. */
export function chooseLanguage(language: Language): void {
  usePreferences.setState({ language });
  useSession.setState({ unsentLanguage: language });
}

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
