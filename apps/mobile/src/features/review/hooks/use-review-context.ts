import { createContext, use } from 'react';

import type { FieldNavigation } from './use-field-navigation';
import type { ReviewForm } from './use-review-form';
import type { Invoice } from '@shipiao/domain';

type ReviewContextValue = ReviewForm & FieldNavigation & { invoice: Invoice };

export const ReviewContext = createContext<ReviewContextValue | null>(null);

export function useReviewContext(): ReviewContextValue {
  const value = use(ReviewContext);
  if (!value) throw new Error('useReviewContext must be called inside <InvoiceReview>');
  return value;
}
