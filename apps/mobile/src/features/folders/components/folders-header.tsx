import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/icon-button';
import { Menu } from '@/components/menu';
import { Sheet } from '@/components/sheet';
import { TabHeader } from '@/components/tab-header';
import { useTranslations } from '@/i18n';

import { FolderNameForm } from './folder-name-form';
import { useFolderOrderStore } from '../folder-order-store';
import { FOLDER_ORDERS, type FolderOrder } from '../model/folder-order';
import { folderTranslations } from '../translations';

import type { IconName } from '@/components/icon';
import type { Folder } from '@shipiao/domain';

const ORDER_ICONS: Record<FolderOrder, IconName> = {
  recent: 'time-outline',
  name: 'text-outline',
  total: 'stats-chart-outline',
};

export function FoldersHeader({ onCreated }: { onCreated: (folder: Folder) => void }): ReactNode {
  const t = useTranslations(folderTranslations);
  const { order, setOrder } = useFolderOrderStore();
  const [openSheet, setOpenSheet] = useState<'order' | 'create' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <TabHeader title={t('title')}>
        <IconButton
          icon="swap-vertical"
          label={t('order.title')}
          onPress={() => setOpenSheet('order')}
        />
        <IconButton
          variant="filled"
          icon="add"
          label={t('newFolder')}
          onPress={() => setOpenSheet('create')}
        />
      </TabHeader>
      <Menu
        isVisible={openSheet === 'order'}
        title={t('order.title')}
        onClose={closeSheet}
        items={FOLDER_ORDERS.map((value) => ({
          label: t(`order.${value}`),
          icon: ORDER_ICONS[value],
          isChecked: value === order,
          onPress: () => setOrder(value),
        }))}
      />
      <Sheet isVisible={openSheet === 'create'} title={t('newFolder')} onClose={closeSheet}>
        <FolderNameForm
          onSaved={(folder) => {
            closeSheet();
            onCreated(folder);
          }}
        />
      </Sheet>
    </>
  );
}
