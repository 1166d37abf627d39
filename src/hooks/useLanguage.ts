import { useLocales } from 'expo-localization';

import type { Language } from '@/locales/i18n';
import { useSettingsStore } from '@/stores/settings';

/** Returns the chosen language; by default Japanese on a Japanese device and otherwise English. */
export function useLanguage(): Language {
  const language = useSettingsStore((settings) => settings.language);
  const [deviceLocale] = useLocales();
  if (language !== 'system') return language;
  return deviceLocale.languageCode === 'ja' ? 'ja' : 'en';
}
