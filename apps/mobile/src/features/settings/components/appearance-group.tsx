import { SettingsGroup } from '@/components/settings-group';
import { useTranslations } from '@/i18n';
import {
  LANGUAGE_PREFERENCES,
  THEME_PREFERENCES,
  usePreferencesStore,
} from '@/stores/preferences-store';

import { settingsTranslations } from '../translations';
import { PreferenceRow } from './preference-row';

import type { ReactNode } from 'react';

export function AppearanceGroup(): ReactNode {
  const t = useTranslations(settingsTranslations);
  const { theme, language, setTheme, setLanguage } = usePreferencesStore();

  return (
    <SettingsGroup title={t('appearance')}>
      <PreferenceRow
        icon="contrast-outline"
        label={t('theme')}
        options={THEME_PREFERENCES}
        value={theme}
        getOptionLabel={(option) => t(`themes.${option}`)}
        onChange={setTheme}
      />
      <PreferenceRow
        icon="language-outline"
        label={t('language')}
        options={LANGUAGE_PREFERENCES}
        value={language}
        getOptionLabel={(option) => t(`languages.${option}`)}
        onChange={setLanguage}
      />
    </SettingsGroup>
  );
}
