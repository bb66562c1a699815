import { useMutation } from '@tanstack/react-query';

import { Button } from '@/components/button';
import { ErrorBanner } from '@/components/error-banner';
import { commonTranslations, useTranslations } from '@/i18n';

import { DetailsFields } from './details-fields';
import { useDetailsForm } from '../hooks/use-details-form';
import { useReimbursementMutations } from '../hooks/use-reimbursement-mutations';

import type { Reimbursement, ReimbursementDetails } from '@shipiao/domain';
import type { ReactNode } from 'react';

interface DetailsEditorProps {
  reimbursement: Reimbursement;
  onSaved: () => void;
}

export function DetailsEditor({ reimbursement, onSaved }: DetailsEditorProps): ReactNode {
  const tCommon = useTranslations(commonTranslations);
  const form = useDetailsForm(reimbursement);
  const { updateReimbursement } = useReimbursementMutations();
  const { mutate, error, isPending } = useMutation({
    mutationFn: (details: ReimbursementDetails) => updateReimbursement(reimbursement.id, details),
    onSuccess: onSaved,
  });

  return (
    <>
      {error && <ErrorBanner error={error} />}
      <DetailsFields form={form} />
      <Button
        label={tCommon('save')}
        size="large"
        isBusy={isPending}
        onPress={form.handleSubmit((details) => mutate(details))}
      />
    </>
  );
}
