import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { settingsStorage } from '@/storage/settings-storage';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_PREFERENCES = ['system', 'zh', 'en'] as const;

type ThemePreference = (typeof THEME_PREFERENCES)[number];
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

interface PreferencesState {
  theme: ThemePreference;
  language: LanguagePreference;
  setTheme: (theme: ThemePreference) => void;
  setLanguage: (language: LanguagePreference) => void;
}

/** Device preferences. They outlive the session. */
export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      theme: 'system',
      language: 'system',
      setTheme: (theme) => set({ theme }),
      setLanguage: (language) => set({ language }),
    }),
    { name: 'preferences', storage: createJSONStorage(() => settingsStorage) },
  ),
);
