import { useLocalSearchParams } from 'expo-router';

import { ReviewScreen } from '@/features/review/screens/review-screen';

import type { ReactElement } from 'react';

export default function ReviewRoute(): ReactElement {
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  return <ReviewScreen invoiceId={invoiceId} />;
}
