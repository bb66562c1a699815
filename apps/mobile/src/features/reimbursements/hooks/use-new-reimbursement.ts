import {
  reimbursementDetailsSchema,
  type Reimbursement,
  type ReimbursementDetails,
} from '@shipiao/domain';
import { router } from 'expo-router';
import { useFormState, type UseFormReturn } from 'react-hook-form';

import { useDiscardGuard } from '@/navigation/use-discard-guard';

import { confirmContentChange } from '../confirm-content-change';
import { useDetailsForm } from './use-details-form';
import { useReimbursementMutations } from './use-reimbursement-mutations';

/** Each action closes the modal and opens the reimbursement, or rejects with an ApiError. */
interface NewReimbursementState {
  form: UseFormReturn<ReimbursementDetails>;
  createFromForm: (invoiceIds: string[]) => Promise<void>;
  addToExisting: (reimbursement: Reimbursement, invoiceIds: string[]) => Promise<void>;
}

export function useNewReimbursement(initialTitle?: string): NewReimbursementState {
  const form = useDetailsForm({ title: initialTitle });
  const { isDirty } = useFormState({ control: form.control });
  const { allowLeaving } = useDiscardGuard(isDirty);
  const { createReimbursement, updateReimbursement } = useReimbursementMutations();

  function openReimbursement({ id }: Reimbursement): void {
    allowLeaving();
    router.dismissTo(`/reimbursements/${id}`, { withAnchor: true });
  }

  return {
    form,
    async createFromForm(invoiceIds) {
      const details = reimbursementDetailsSchema.parse(form.getValues());
      openReimbursement(await createReimbursement({ ...details, invoiceIds }));
    },
    async addToExisting(reimbursement, addedInvoiceIds) {
      if (!(await confirmContentChange(reimbursement))) return;
      openReimbursement(await updateReimbursement(reimbursement.id, { addedInvoiceIds }));
    },
  };
}
