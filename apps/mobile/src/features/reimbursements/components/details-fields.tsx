import { FormTextField } from '@/components/form-text-field';
import { useTranslations } from '@/i18n';

import { reimbursementTranslations } from '../translations';

import type { ReimbursementDetails } from '@shipiao/domain';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

export function DetailsFields({ form }: { form: UseFormReturn<ReimbursementDetails> }): ReactNode {
  const t = useTranslations(reimbursementTranslations);
  const { control, setFocus } = form;

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('purpose')}
      />
      <FormTextField
        control={control}
        name="purpose"
        label={t('form.purpose')}
        placeholder={t('form.purposePlaceholder')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('department')}
      />
      <FormTextField
        control={control}
        name="department"
        label={t('form.department')}
        returnKeyType="done"
      />
    </>
  );
}
