import { useLocalSearchParams } from 'expo-router';

import { DocumentPreviewScreen } from '@/features/documents/screens/document-preview-screen';

import type { ReactNode } from 'react';

export default function DocumentPreviewRoute(): ReactNode {
  const { fileKey, title } = useLocalSearchParams<{ fileKey: string; title?: string }>();
  return <DocumentPreviewScreen fileKey={fileKey} title={title} />;
}
