// Hermes has no Intl.PluralRules, and i18next needs it when it initializes.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { bs } from './bs';
import { de } from './de';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language's name in that language. */
export const LANGUAGE_NAMES = { en: 'English', de: 'Deutsch', bs: 'Bosanski', es: 'Español' };

export type Language = keyof typeof LANGUAGE_NAMES;

export function isLanguage(code: string | null): code is Language {
  return code !== null && code in LANGUAGE_NAMES;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: {
    en: { translation: en },
    de: { translation: de },
    bs: { translation: bs },
    es: { translation: es },
  },
  // React Native renders strings as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});
