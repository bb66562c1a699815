import { goBack } from '@/navigation/go-back';
import { useDiscardGuard } from '@/navigation/use-discard-guard';

import { confirmContentChange } from '../confirm-content-change';
import { useReimbursementMutations } from './use-reimbursement-mutations';

import type { Reimbursement, ReimbursementUpdate } from '@shipiao/domain';

/** Returns the Save action of an editor screen, and asks before its changes are discarded. */
export function useSaveAndClose(
  reimbursement: Reimbursement,
  hasChanges: boolean,
): (update: ReimbursementUpdate) => Promise<void> {
  const { updateReimbursement } = useReimbursementMutations();
  const { allowLeaving } = useDiscardGuard(hasChanges);

  return async (update) => {
    if (hasChanges) {
      if (!(await confirmContentChange(reimbursement))) return;
      await updateReimbursement(reimbursement.id, update);
    }
    allowLeaving();
    goBack();
  };
}
