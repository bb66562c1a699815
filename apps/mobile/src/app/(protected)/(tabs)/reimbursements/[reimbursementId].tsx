import { useLocalSearchParams } from 'expo-router';

import { ReimbursementScreen } from '@/features/reimbursements/screens/reimbursement-screen';

import type { ReactNode } from 'react';

export default function ReimbursementRoute(): ReactNode {
  const { reimbursementId } = useLocalSearchParams<{ reimbursementId: string }>();
  return <ReimbursementScreen reimbursementId={reimbursementId} />;
}
