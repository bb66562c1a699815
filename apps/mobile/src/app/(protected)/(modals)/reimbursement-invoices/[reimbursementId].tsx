import { useLocalSearchParams } from 'expo-router';

import { ReimbursementInvoicesScreen } from '@/features/reimbursements/screens/reimbursement-invoices-screen';

import type { ReactNode } from 'react';

export default function ReimbursementInvoicesRoute(): ReactNode {
  const { reimbursementId } = useLocalSearchParams<{ reimbursementId: string }>();
  return <ReimbursementInvoicesScreen reimbursementId={reimbursementId} />;
}
