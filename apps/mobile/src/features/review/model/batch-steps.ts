import type { UploadItem } from '@/features/uploads/upload-item';
import type { Invoice } from '@shipiao/domain';

/** One invoice of a batch, or an upload that has produced no invoice yet. */
export interface BatchStep {
  /** An upload and its first invoice share a key, so the selection survives recognition. */
  key: string;
  item: UploadItem;
  invoice: Invoice | null;
}

/** One photo or file can hold several invoices. Deleted invoices have no step. */
export function createBatchSteps(
  items: UploadItem[],
  invoicesById: ReadonlyMap<string, Invoice>,
): BatchStep[] {
  return items.flatMap((item): BatchStep[] => {
    if (item.state.status !== 'completed') return [{ key: item.id, item, invoice: null }];
    return item.state.invoiceIds.flatMap((invoiceId, index) => {
      const invoice = invoicesById.get(invoiceId);
      return invoice ? [{ key: index === 0 ? item.id : invoiceId, item, invoice }] : [];
    });
  });
}

/** Returns the first step after `currentKey`, wrapping around, that is neither saved nor passed. */
export function findNextStep(
  steps: BatchStep[],
  currentKey: string | null,
  passedKeys: readonly string[],
): BatchStep | undefined {
  const startIndex = steps.findIndex((step) => step.key === currentKey) + 1;
  return [...steps.slice(startIndex), ...steps].find(
    ({ key, invoice }) =>
      key !== currentKey && !passedKeys.includes(key) && invoice?.status !== 'saved',
  );
}
