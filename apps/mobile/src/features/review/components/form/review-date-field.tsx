import { getBeijingDate } from '@shipiao/domain';

import { DateField } from '@/components/date-field';
import { IconButton } from '@/components/icon-button';
import { commonTranslations, useTranslations } from '@/i18n';

import { ConfirmFieldButton } from './confirm-field-button';
import { useFieldTexts } from '../../hooks/use-field-texts';
import { useFieldValue } from '../../hooks/use-field-value';
import { useReviewContext } from '../../hooks/use-review-context';
import { isTicketType, type DateFieldName } from '../../model/field-groups';
import { reviewTranslations } from '../../translations';

import type { ReactElement } from 'react';

export function ReviewDateField({ name }: { name: DateFieldName }): ReactElement {
  const t = useTranslations(reviewTranslations);
  const tCommon = useTranslations(commonTranslations);
  const { fields, invoice, setActiveField, confirmField } = useReviewContext();
  const texts = useFieldTexts(name);
  const [value, setValue] = useFieldValue(name);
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

  return (
    <DateField
      {...texts}
      value={value}
      maximumDate={isIssueDate ? getBeijingDate() : undefined}
      hint={isUndatedTicket ? t('spendingDateHint') : undefined}
      trailing={texts.warning ? <ConfirmFieldButton name={name} /> : clearButton}
      onChange={(date) => (date === value ? confirmField(name) : setValue(date))}
      onFocus={() => setActiveField(name)}
    />
  );
}
