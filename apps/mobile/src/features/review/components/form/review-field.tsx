import { ReviewDateField } from './review-date-field';
import { ReviewFlagField } from './review-flag-field';
import { ReviewTextField } from './review-text-field';

import type { InvoiceFieldName } from '@shipiao/domain';
import type { ReactNode } from 'react';

export function ReviewField({ name }: { name: Exclude<InvoiceFieldName, 'type'> }): ReactNode {
  switch (name) {
    case 'issueDate':
    case 'travelDate':
      return <ReviewDateField name={name} />;
    case 'isPassengerTransport':
    case 'isInternational':
    case 'isRefundFee':
      return <ReviewFlagField name={name} />;
    default:
      return <ReviewTextField name={name} />;
  }
}
