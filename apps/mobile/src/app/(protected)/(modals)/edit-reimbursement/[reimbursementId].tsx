import { useLocalSearchParams } from 'expo-router';

import { EditReimbursementScreen } from '@/features/reimbursements/screens/edit-reimbursement-screen';

import type { ReactNode } from 'react';

export default function EditReimbursementRoute(): ReactNode {
  const params = useLocalSearchParams<{
    reimbursementId: string;
    section: 'details' | 'invoices';
  }>();
  return <EditReimbursementScreen {...params} />;
}
