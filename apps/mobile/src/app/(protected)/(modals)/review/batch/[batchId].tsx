import { useLocalSearchParams } from 'expo-router';

import { BatchReviewScreen } from '@/features/review/screens/batch-review-screen';

import type { ReactNode } from 'react';

export default function BatchReviewRoute(): ReactNode {
  const { batchId, uploadId } = useLocalSearchParams<{ batchId: string; uploadId?: string }>();
  return <BatchReviewScreen key={batchId} batchId={batchId} initialUploadId={uploadId ?? null} />;
}
