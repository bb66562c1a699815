import { useLocalSearchParams } from 'expo-router';

import { ReviewScreen } from '@/features/review/screens/review-screen';

import type { ReactNode } from 'react';

export default function ReviewRoute(): ReactNode {
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  return <ReviewScreen invoiceId={invoiceId} />;
}
