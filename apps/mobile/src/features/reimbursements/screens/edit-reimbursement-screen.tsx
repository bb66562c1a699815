import { DetailsEditor } from '../components/details-editor';
import { MembershipEditor } from '../components/membership-editor';
import { ReimbursementBoundary } from '../components/reimbursement-boundary';

import type { ReactNode } from 'react';

interface EditReimbursementScreenProps {
  reimbursementId: string;
  section: 'details' | 'invoices';
}

export function EditReimbursementScreen({
  reimbursementId,
  section,
}: EditReimbursementScreenProps): ReactNode {
  const Editor = section === 'invoices' ? MembershipEditor : DetailsEditor;
  return (
    <ReimbursementBoundary reimbursementId={reimbursementId}>
      {(reimbursement) => <Editor reimbursement={reimbursement} />}
    </ReimbursementBoundary>
  );
}
