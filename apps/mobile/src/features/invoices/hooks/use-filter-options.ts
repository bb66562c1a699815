import {
  INVOICE_TYPES,
  VERIFY_STATUSES,
  type InvoiceType,
  type VerifyStatus,
} from '@shipiao/domain';

import { useFolders } from '@/features/folders/hooks/use-folders';
import { sortFoldersByName } from '@/features/folders/model/folder-order';
import { folderTranslations } from '@/features/folders/translations';
import { useTranslations } from '@/i18n';

import { invoiceTranslations } from '../translations';

export interface FilterOption<Value> {
  value: Value;
  label: string;
}

export interface FilterOptions {
  folderIds: FilterOption<string | null>[];
  types: FilterOption<InvoiceType>[];
  statuses: FilterOption<VerifyStatus>[];
}

export function useFilterOptions(): FilterOptions {
  const t = useTranslations(invoiceTranslations);
  const tFolders = useTranslations(folderTranslations);
  const { folders } = useFolders();

  return {
    folderIds: [
      { value: null, label: tFolders('unfiled') },
      ...sortFoldersByName(folders).map(({ id, name }) => ({ value: id, label: name })),
    ],
    types: INVOICE_TYPES.map((value) => ({ value, label: t(`shortTypes.${value}`) })),
    statuses: VERIFY_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) })),
  };
}
