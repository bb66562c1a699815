import { useController } from 'react-hook-form';

import { SwitchRow } from '@/components/switch-row';
import { useTranslations } from '@/i18n';

import { WarningCard } from './warning-card';
import { useFieldTexts } from '../../hooks/use-field-texts';
import { useReviewContext } from '../../hooks/use-review-context';
import { reviewTranslations } from '../../translations';

import type { FlagFieldName } from '../../model/field-groups';
import type { ReactNode } from 'react';

export function ReviewFlagField({ name }: { name: FlagFieldName }): ReactNode {
  const t = useTranslations(reviewTranslations);
  const { form } = useReviewContext();
  const { label } = useFieldTexts(name);
  const { value, onChange: setValue } = useController({ control: form.control, name }).field;
  return (
    <WarningCard name={name}>
      <SwitchRow
        label={label}
        description={t(`flagHints.${name}`)}
        value={value}
        onValueChange={setValue}
      />
    </WarningCard>
  );
}
