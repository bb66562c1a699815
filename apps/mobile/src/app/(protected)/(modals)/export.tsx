import { useLocalSearchParams } from 'expo-router';

import { ExportScreen } from '@/features/export/screens/export-screen';

import type { ReactNode } from 'react';

export default function ExportRoute(): ReactNode {
  const { content, invoiceSetId } = useLocalSearchParams<{
    content?: string;
    invoiceSetId?: string;
  }>();
  return <ExportScreen initialContent={content} invoiceSetId={invoiceSetId} />;
}
