import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './locales/en';
import { sv } from './locales/sv';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The first of the device's languages that the app speaks, or else English. */
export function deviceLanguage() {
  const codes = getLocales().map((locale) => locale.languageCode);
  return codes.find((code) => code === 'sv' || code === 'en') ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, sv: { translation: sv } },
  lng: deviceLanguage(),
  fallbackLng: 'en',
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});
