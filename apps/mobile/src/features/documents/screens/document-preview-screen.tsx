import { Screen } from '@/components/screen';
import { StackHeader } from '@/components/stack-header';
import { useTranslations } from '@/i18n';

import { DocumentViewer } from '../components/document-viewer';
import { documentTranslations } from '../translations';

import type { ReactNode } from 'react';

interface DocumentPreviewScreenProps {
  fileKey: string;
  title?: string;
}

export function DocumentPreviewScreen({ fileKey, title }: DocumentPreviewScreenProps): ReactNode {
  const t = useTranslations(documentTranslations);
  return (
    <Screen>
      <StackHeader title={title ?? t('title')} isModal />
      <DocumentViewer fileKey={fileKey} />
    </Screen>
  );
}
