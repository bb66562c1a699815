import { Keyboard } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { useTranslations } from '@/i18n';

import { useFieldTexts } from '../../hooks/use-field-texts';
import { useReviewContext } from '../../hooks/use-review-context';
import { findNextWarning } from '../../model/field-warnings';
import { reviewTranslations } from '../../translations';

import type { InvoiceFieldName } from '@shipiao/domain';
import type { ReactNode } from 'react';

/** Clears a field's warning and moves on to the next field that has one. */
export function ConfirmFieldButton({ name }: { name: InvoiceFieldName }): ReactNode {
  const t = useTranslations(reviewTranslations);
  const { label } = useFieldTexts(name);
  const { warnings, fieldOrder, confirmField, revealField, setActiveField } = useReviewContext();

  function handlePress(): void {
    Keyboard.dismiss();
    confirmField(name);
    const nextName = findNextWarning(warnings, fieldOrder, name);
    if (nextName && nextName !== name) revealField(nextName);
    else setActiveField(null);
  }

  return (
    <IconButton
      icon="checkmark"
      color="warning"
      label={t('confirmField', { label })}
      onPress={handlePress}
    />
  );
}
