import { useLocalSearchParams } from 'expo-router';

import { OriginalScreen } from '@/features/review/screens/original-screen';

import type { ReactNode } from 'react';

export default function OriginalRoute(): ReactNode {
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  return <OriginalScreen invoiceId={invoiceId} />;
}
