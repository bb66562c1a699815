// Hermes has no Intl.PluralRules. Without it, i18next applies English plurals to Chinese.
import 'intl-pluralrules';

import { getLocales, useLocales, type Locale } from 'expo-localization';
import { createInstance } from 'i18next';
import { useEffect } from 'react';
import { initReactI18next } from 'react-i18next';

import { usePreferencesStore, type LanguagePreference } from '@/stores/preferences-store';

type Language = Exclude<LanguagePreference, 'system'>;

function resolveLanguage(preference: LanguagePreference, deviceLocales: Locale[]): Language {
  if (preference !== 'system') return preference;
  const languageCodes = deviceLocales.map((locale) => locale.languageCode);
  return languageCodes.find((code) => code === 'zh' || code === 'en') ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: resolveLanguage(usePreferencesStore.getState().language, getLocales()),
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  // React renders strings as text, so HTML escaping would show entities to the user.
  interpolation: { escapeValue: false },
});

export function useLanguage(): Language {
  const preference = usePreferencesStore((state) => state.language);
  return resolveLanguage(preference, useLocales());
}

/** Keeps i18next on the current language. Mount it once, at the root. */
export function useLanguageSync(): void {
  const language = useLanguage();

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);
}
