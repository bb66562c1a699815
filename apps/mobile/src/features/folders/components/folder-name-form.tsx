import { zodResolver } from '@hookform/resolvers/zod';
import {
  MAX_FOLDER_NAME_LENGTH,
  folderEndpoints,
  getFolderNameLength,
  type Folder,
} from '@shipiao/domain';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/button';
import { TextField } from '@/components/text-field';
import { commonTranslations, translateError, useTranslations } from '@/i18n';
import { useOfflineReason } from '@/services/use-offline-reason';

import { useFolderRepository } from '../hooks/use-folder-repository';
import { folderTranslations } from '../translations';

import type { ReactNode } from 'react';

interface FolderNameFormProps {
  /** The folder to rename. Without it, the form creates a folder. */
  folder?: Folder;
  initialName?: string;
  onSaved: (folder: Folder) => void;
}

export function FolderNameForm({ folder, initialName, onSaved }: FolderNameFormProps): ReactNode {
  const t = useTranslations(folderTranslations);
  const tCommon = useTranslations(commonTranslations);
  const offlineReason = useOfflineReason();
  const repository = useFolderRepository();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(folderEndpoints.create.schema.body),
    defaultValues: { name: folder?.name ?? initialName ?? '' },
  });
  const {
    field: { ref, value, onChange },
    fieldState: { error },
    formState: { isSubmitting },
  } = useController({ control, name: 'name' });

  function saveName({ name }: { name: string }): Promise<void> {
    const request = folder ? repository.renameFolder(folder, name) : repository.createFolder(name);
    return request.then(onSaved, (requestError: unknown) =>
      setError('name', { type: 'server', message: translateError(requestError) }),
    );
  }

  function submitForm(): void {
    if (!offlineReason && !isSubmitting) void handleSubmit(saveName)();
  }

  const nameLength = getFolderNameLength(value);

  function getErrorText(): string | undefined {
    if (nameLength > MAX_FOLDER_NAME_LENGTH || error?.message === 'too_long') {
      return t('form.tooLong', { maxLength: MAX_FOLDER_NAME_LENGTH });
    }
    return error?.message === 'required' ? t('form.required') : error?.message;
  }

  return (
    <>
      <TextField
        ref={ref}
        autoFocus
        label={t('form.name')}
        placeholder={t('form.placeholder')}
        value={value}
        onChangeText={onChange}
        counter={`${nameLength} / ${MAX_FOLDER_NAME_LENGTH}`}
        error={getErrorText()}
        hint={offlineReason}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      <Button
        size="large"
        label={tCommon('save')}
        disabled={offlineReason !== undefined}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
