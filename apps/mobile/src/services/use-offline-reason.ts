import { commonTranslations, useTranslations } from '@/i18n';

import { useIsOnline } from './connectivity';

/** Returns the text that explains a disabled server action, or undefined while online. */
export function useOfflineReason(): string | undefined {
  const t = useTranslations(commonTranslations);
  return useIsOnline() ? undefined : t('needsConnection');
}
