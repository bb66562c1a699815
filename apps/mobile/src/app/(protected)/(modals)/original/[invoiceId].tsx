import { useLocalSearchParams } from 'expo-router';

import { OriginalScreen } from '@/features/review/screens/original-screen';

import type { ReactElement } from 'react';

export default function OriginalRoute(): ReactElement {
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  return <OriginalScreen invoiceId={invoiceId} />;
}
