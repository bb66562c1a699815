import { useTranslations } from '@/i18n';

import { useReviewContext } from './use-review-context';
import { findNextWarning } from '../model/field-warnings';
import { reviewTranslations } from '../translations';

interface WarningStepper {
  message: string;
  focusNextWarning: () => void;
}

/** Returns null if no field has a warning. */
export function useWarningStepper(): WarningStepper | null {
  const t = useTranslations(reviewTranslations);
  const { warnings, fieldOrder, activeField, focusField } = useReviewContext();
  const nextName = findNextWarning(warnings, fieldOrder, activeField);
  if (!nextName) return null;
  return {
    message: t('fieldsToCheck', { count: warnings.size }),
    focusNextWarning: () => focusField(nextName),
  };
}
