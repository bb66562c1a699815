import { InvoiceEditor } from './invoice-editor';
import { useClearNewMark } from '../hooks/use-clear-new-mark';
import { useFieldNavigation } from '../hooks/use-field-navigation';
import { ReviewContext } from '../hooks/use-review-context';
import { useReviewForm } from '../hooks/use-review-form';

import type { ReviewBatch } from '../hooks/use-review-batch';
import type { Invoice } from '@shipiao/domain';
import type { ReactNode } from 'react';

interface InvoiceReviewProps {
  invoice: Invoice;
  /** Set if the invoice is one of several steps. */
  batch?: ReviewBatch;
}

/** Owns the form state of one invoice. Key it by the invoice id. */
export function InvoiceReview({ invoice, batch }: InvoiceReviewProps): ReactNode {
  const form = useReviewForm(invoice);
  const navigation = useFieldNavigation();
  useClearNewMark(invoice);
  return (
    <ReviewContext value={{ ...form, ...navigation, invoice }}>
      <InvoiceEditor batch={batch} />
    </ReviewContext>
  );
}
