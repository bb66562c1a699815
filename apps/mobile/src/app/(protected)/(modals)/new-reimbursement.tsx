import { useLocalSearchParams } from 'expo-router';

import { NewReimbursementScreen } from '@/features/reimbursements/screens/new-reimbursement-screen';

import type { ReactNode } from 'react';

export default function NewReimbursementRoute(): ReactNode {
  const { invoiceSetId } = useLocalSearchParams<{ invoiceSetId?: string }>();
  return <NewReimbursementScreen invoiceSetId={invoiceSetId} />;
}
