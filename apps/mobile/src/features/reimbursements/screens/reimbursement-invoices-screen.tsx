import { MembershipEditor } from '../components/membership-editor';
import { ReimbursementBoundary } from '../components/reimbursement-boundary';

import type { ReactNode } from 'react';

export function ReimbursementInvoicesScreen({
  reimbursementId,
}: {
  reimbursementId: string;
}): ReactNode {
  return (
    <ReimbursementBoundary reimbursementId={reimbursementId}>
      {(reimbursement) => <MembershipEditor reimbursement={reimbursement} />}
    </ReimbursementBoundary>
  );
}
