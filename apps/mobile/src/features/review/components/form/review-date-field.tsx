import { getBeijingDate } from '@shipiao/domain';

import { DateField } from '@/components/date-field';
import { IconButton } from '@/components/icon-button';
import { commonTranslations, useTranslations } from '@/i18n';

import { ConfirmFieldButton } from './confirm-field-button';
import { LockIcon } from './lock-icon';
import { useFieldTexts } from '../../hooks/use-field-texts';
import { useFieldValue } from '../../hooks/use-field-value';
import { useReviewContext } from '../../hooks/use-review-context';
import { isTicketType, type DateFieldName } from '../../model/field-groups';
import { reviewTranslations } from '../../translations';

import type { ReactNode } from 'react';

export function ReviewDateField({ name }: { name: DateFieldName }): ReactNode {
  const t = useTranslations(reviewTranslations);
  const tCommon = useTranslations(commonTranslations);
  const { fields, invoice, lockedFields, setActiveField, confirmField } = useReviewContext();
  const texts = useFieldTexts(name);
  const [value, setValue] = useFieldValue(name);
  const isLocked = lockedFields.includes(name);
  const isIssueDate = name === 'issueDate';
  const isUndatedTicket = isIssueDate && invoice.issueDate === null && isTicketType(fields.type);

  // A calendar cannot select "no date", so the optional date has its own button.
  const clearButton = !isIssueDate && value !== '' && (
    <IconButton
      icon="close"
      color="textTertiary"
      label={tCommon('clearValue', { value: texts.label })}
      onPress={() => setValue('')}
    />
  );
  const button = texts.warning ? <ConfirmFieldButton name={name} /> : clearButton;

  return (
    <DateField
      {...texts}
      value={value}
      maximumDate={isIssueDate ? getBeijingDate() : undefined}
      hint={isUndatedTicket ? t('spendingDateHint') : undefined}
      disabled={isLocked}
      trailing={isLocked ? <LockIcon /> : button}
      onChange={(date) => (date === value ? confirmField(name) : setValue(date))}
      onFocus={() => setActiveField(name)}
    />
  );
}
