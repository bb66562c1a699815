import { useLocalSearchParams } from 'expo-router';

import { PrintScreen } from '@/features/printing/screens/print-screen';

import type { ReactNode } from 'react';

export default function PrintRoute(): ReactNode {
  const { invoiceSetId } = useLocalSearchParams<{ invoiceSetId?: string }>();
  return <PrintScreen invoiceSetId={invoiceSetId} />;
}
