import { ReimbursementBoundary } from '../components/reimbursement-boundary';
import { ReimbursementDetail } from '../components/reimbursement-detail';

import type { ReactNode } from 'react';

export function ReimbursementScreen({ reimbursementId }: { reimbursementId: string }): ReactNode {
  return (
    <ReimbursementBoundary reimbursementId={reimbursementId}>
      {(reimbursement) => <ReimbursementDetail reimbursement={reimbursement} />}
    </ReimbursementBoundary>
  );
}
