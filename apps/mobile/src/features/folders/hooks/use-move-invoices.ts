import { getIds } from '@/features/invoices/model/collections';
import { useTranslations } from '@/i18n';

import { useFolderRepository } from './use-folder-repository';
import { showUndoToast } from '../show-undo-toast';
import { folderTranslations } from '../translations';

import type { Folder, Invoice } from '@shipiao/domain';

/** A null `folder` is Unfiled. */
type MoveInvoices = (invoices: readonly Pick<Invoice, 'id'>[], folder: Folder | null) => void;

export function useMoveInvoices(): MoveInvoices {
  const t = useTranslations(folderTranslations);
  const repository = useFolderRepository();

  return (invoices, folder) => {
    const change = repository.moveInvoices(getIds(invoices), folder?.id ?? null);
    if (change) showUndoToast('move', folder?.name ?? t('unfiled'), change);
  };
}
