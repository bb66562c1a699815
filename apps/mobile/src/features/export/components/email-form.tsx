import { zodResolver } from '@hookform/resolvers/zod';
import { emailAddressSchema, MAX_ATTACHMENT_MEGABYTES } from '@shipiao/domain';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/button';
import { FormTextField } from '@/components/form-text-field';
import { useErrorMessages, useTranslations } from '@/i18n';

import { exportTranslations } from '../translations';

import type { ReactNode } from 'react';

const emailFormSchema = z.object({ address: emailAddressSchema });

interface EmailFormProps {
  progressMessage: string | undefined;
  /** If it rejects, the error is shown below the address. */
  onSend: (address: string) => Promise<void>;
}

export function EmailForm({ progressMessage, onSend }: EmailFormProps): ReactNode {
  const t = useTranslations(exportTranslations);
  const { getErrorMessage } = useErrorMessages();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { address: '' },
  });
  const submitForm = handleSubmit(({ address }) =>
    onSend(address).catch((error) => setError('address', { message: getErrorMessage(error) })),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="address"
        label={t('email.address')}
        hint={progressMessage ?? t('email.hint', { maxMegabytes: MAX_ATTACHMENT_MEGABYTES })}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        autoFocus
      />
      <Button label={t('email.send')} size="large" onPress={submitForm} />
    </>
  );
}
