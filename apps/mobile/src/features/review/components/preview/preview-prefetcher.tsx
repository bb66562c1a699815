import { useCachedImage } from '@/features/sync/hooks/use-cached-image';

import { useFieldBoxes } from '../../hooks/use-field-boxes';
import { getPreviewPagePath } from '../../model/invoice-files';

/** Caches an invoice's first page and field boxes, so its preview shows without a delay. */
export function PreviewPrefetcher({ invoiceId }: { invoiceId: string }): null {
  useCachedImage(getPreviewPagePath(invoiceId, 0));
  useFieldBoxes(invoiceId);
  return null;
}
