import { use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { ja } from './ja';

export type Language = 'ja' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ja };
  }
}

export const i18n = registerPlugin(initReactI18next);

void i18n.init({
  resources: { ja: { translation: ja }, en: { translation: en } },
  lng: 'ja',
  initAsync: false,
  // React Native's Text does not interpret markup.
  interpolation: { escapeValue: false },
});
