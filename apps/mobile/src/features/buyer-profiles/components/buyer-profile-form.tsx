import { zodResolver } from '@hookform/resolvers/zod';
import {
  buyerProfileInputSchema,
  hasTaxIdChecksumError,
  normalizeIdentifier,
  type BuyerProfileInput,
} from '@shipiao/domain';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/button';
import { requestConfirmation } from '@/components/confirm-dialog';
import { ErrorBanner } from '@/components/error-banner';
import { FormTextField } from '@/components/form-text-field';
import { ALPHANUMERIC_INPUT_PROPS } from '@/components/keyboard-types';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import { commonTranslations, useTranslations } from '@/i18n';
import { useOfflineReason } from '@/services/use-offline-reason';

import { useBuyerProfileActions } from '../hooks/use-buyer-profiles';
import { buyerProfileTranslations } from '../translations';

import type { ReactNode } from 'react';

export interface BuyerProfileFormProps {
  /** The initial values. Without an `id`, saving creates a profile. */
  profile: BuyerProfileInput & { id?: string };
  onClose: () => void;
}

export function BuyerProfileForm({ profile, onClose }: BuyerProfileFormProps): ReactNode {
  const t = useTranslations(buyerProfileTranslations);
  const tCommon = useTranslations(commonTranslations);
  const offlineReason = useOfflineReason();
  const { saveProfile, deleteProfile } = useBuyerProfileActions();
  const { id } = profile;

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(buyerProfileInputSchema),
    defaultValues: profile,
  });
  const taxId = normalizeIdentifier(useWatch({ control, name: 'taxId' }));
  const { field: isDefaultField } = useController({ control, name: 'isDefault' });

  const saveMutation = useMutation({
    mutationFn: (input: BuyerProfileInput) => saveProfile(id, input),
    onSuccess: onClose,
  });
  const deleteMutation = useMutation({ mutationFn: deleteProfile, onSuccess: onClose });
  const error = saveMutation.error ?? deleteMutation.error;

  async function confirmDeletion(profileId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('confirmDelete', { title: profile.title }),
      message: t('deleteEffect'),
      confirmLabel: tCommon('delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(profileId);
  }

  return (
    <>
      <FormTextField control={control} name="title" label={t('title')} />
      <FormTextField
        control={control}
        name="taxId"
        label={t('taxId')}
        {...ALPHANUMERIC_INPUT_PROPS}
        warning={hasTaxIdChecksumError(taxId) ? t('checksumWarning') : undefined}
      />
      <SwitchRow
        label={t('makeDefault')}
        value={isDefaultField.value ?? false}
        onValueChange={isDefaultField.onChange}
        disabled={profile.isDefault}
      />
      {error && <ErrorBanner error={error} />}
      <Button
        label={tCommon('save')}
        size="large"
        disabled={Boolean(offlineReason)}
        isBusy={saveMutation.isPending}
        onPress={handleSubmit((input) => saveMutation.mutate(input))}
      />
      {id !== undefined && (
        <Button
          label={tCommon('delete')}
          variant="text"
          disabled={Boolean(offlineReason)}
          isBusy={deleteMutation.isPending}
          onPress={() => confirmDeletion(id)}
        />
      )}
      {offlineReason !== undefined && (
        <Text variant="caption" color="textSecondary" align="center">
          {offlineReason}
        </Text>
      )}
    </>
  );
}
