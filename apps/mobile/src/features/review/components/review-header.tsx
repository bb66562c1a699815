import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/icon-button';
import { Menu, type MenuItem } from '@/components/menu';
import { StackHeader } from '@/components/stack-header';
import { commonTranslations, useTranslations } from '@/i18n';

import { BatchProgress } from './batch/batch-progress';
import { BatchSheet } from './batch/batch-sheet';

import type { ReviewBatch } from '../hooks/use-review-batch';

interface ReviewHeaderProps {
  title: string;
  batch: ReviewBatch | undefined;
  menuItems: MenuItem[];
  /** Resolves with false to stay on the current step. */
  confirmLeave?: () => Promise<boolean>;
}

export function ReviewHeader({
  title,
  batch,
  menuItems,
  confirmLeave,
}: ReviewHeaderProps): ReactNode {
  const t = useTranslations(commonTranslations);
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'batch' | null>(null);

  function closeSheet(): void {
    setVisibleSheet(null);
  }

  async function selectStep(key: string): Promise<void> {
    closeSheet();
    if (key === batch?.currentStep?.key) return;
    if (!confirmLeave || (await confirmLeave())) batch?.selectStep(key);
  }

  return (
    <>
      <StackHeader
        isModal
        title={title}
        titleView={
          batch && <BatchProgress batch={batch} onPress={() => setVisibleSheet('batch')} />
        }
        right={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('more')}
            onPress={() => setVisibleSheet('menu')}
          />
        }
      />
      <Menu
        isVisible={visibleSheet === 'menu'}
        title={t('more')}
        items={menuItems}
        onClose={closeSheet}
      />
      {batch && (
        <BatchSheet
          isVisible={visibleSheet === 'batch'}
          batch={batch}
          onSelect={selectStep}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
