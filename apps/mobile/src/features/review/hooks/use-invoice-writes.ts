import {
  invoiceEndpoints,
  REIMBURSED_FIELD_NAMES,
  type Invoice,
  type InvoiceUpdate,
} from '@shipiao/domain';
import { Keyboard } from 'react-native';

import { showErrorToast } from '@/components/toast';
import { confirmContentChange } from '@/features/reimbursements/confirm-content-change';
import { useSessionScope } from '@/providers/session-context';

import { useReviewContext } from './use-review-context';

interface InvoiceWrites {
  /** Resolves with null if nothing was saved. The form keeps its input. */
  saveInvoice: (folderId: string | null) => Promise<Invoice | null>;
  /** Resolves with false if the request fails. */
  deleteInvoice: () => Promise<boolean>;
}

export function useInvoiceWrites(): InvoiceWrites {
  const { api, invoiceStore } = useSessionScope();
  const review = useReviewContext();
  const params = { id: review.invoice.id };

  function validateForm(): Promise<boolean> {
    return new Promise((resolve) => {
      void review.form.handleSubmit(
        () => resolve(true),
        (errors) => {
          const firstInvalidField = review.fieldOrder.find((name) => name in errors);
          if (firstInvalidField) review.focusField(firstInvalidField);
          resolve(false);
        },
      )();
    });
  }

  function createUpdate(folderId: string | null): InvoiceUpdate {
    const { invoice, changedFields, confirmedFields, staysDraft } = review;
    return {
      ...changedFields,
      confirmedFields,
      ...(!staysDraft && { status: 'saved' }),
      ...(folderId !== invoice.folderId && { folderId }),
    };
  }

  async function confirmReimbursementReset(): Promise<boolean> {
    const { reimbursement, changedFields } = review;
    const changesPdf = REIMBURSED_FIELD_NAMES.some((name) => name in changedFields);
    return reimbursement && changesPdf ? confirmContentChange(reimbursement) : true;
  }

  async function saveInvoice(folderId: string | null): Promise<Invoice | null> {
    if (!(await validateForm()) || !(await confirmReimbursementReset())) return null;
    Keyboard.dismiss();
    const body = createUpdate(folderId);
    try {
      const savedInvoice = await api.request(invoiceEndpoints.update, { params, body });
      review.resetForm(savedInvoice);
      invoiceStore.storeInvoices([savedInvoice]);
      return savedInvoice;
    } catch (error) {
      showErrorToast(error);
      return null;
    }
  }

  // Not optimistic: removing the invoice would unmount the form and lose its input on a failure.
  async function deleteInvoice(): Promise<boolean> {
    try {
      await api.request(invoiceEndpoints.delete, { params });
      void invoiceStore.refresh();
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  return { saveInvoice, deleteInvoice };
}
