import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useInvoicesById } from '@/features/sync/hooks/use-invoices';
import { useUploadQueueStore } from '@/features/uploads/upload-queue-store';
import { useCurrentUser } from '@/providers/session-context';

import { createBatchSteps, findNextStep, type BatchStep } from '../model/batch-steps';

import type { Invoice } from '@shipiao/domain';

export interface ReviewBatch {
  steps: BatchStep[];
  /** Undefined before the first file is stored, and after the last step. */
  currentStep: BatchStep | undefined;
  /** True while files of the batch are still being stored. */
  isPending: boolean;
  hasNextStep: boolean;
  /** Null if there is no next step, or it is still being recognized. */
  nextInvoice: Invoice | null;
  /** The folder of the invoice saved last, which the following drafts are saved to. */
  folderId: string | null;
  setFolderId: (folderId: string | null) => void;
  selectStep: (key: string) => void;
  advanceStep: () => void;
}

export function useReviewBatch(batchId: string, initialKey: string | null): ReviewBatch {
  const user = useCurrentUser();
  const items = useUploadQueueStore(
    useShallow((state) =>
      state.items.filter((item) => item.batchId === batchId && item.userId === user.id),
    ),
  );
  const isPending = useUploadQueueStore((state) => state.pendingBatchIds.includes(batchId));
  const steps = createBatchSteps(items, useInvoicesById());
  const [selectedKey, setSelectedKey] = useState(initialKey);
  const [passedKeys, setPassedKeys] = useState<string[]>([]);
  const [folderId, setFolderId] = useState<string | null>(null);

  const currentStep =
    steps.find((step) => step.key === selectedKey) ?? findNextStep(steps, null, passedKeys);
  const currentKey = currentStep?.key ?? null;
  // Pins the step, so that it stays on screen after it is saved.
  if (currentKey !== selectedKey) setSelectedKey(currentKey);
  const nextStep = findNextStep(steps, currentKey, passedKeys);

  return {
    steps,
    currentStep,
    isPending,
    hasNextStep: isPending || nextStep !== undefined,
    nextInvoice: nextStep?.invoice ?? null,
    folderId,
    setFolderId,
    selectStep: setSelectedKey,
    advanceStep() {
      if (currentKey !== null) setPassedKeys([...passedKeys, currentKey]);
      setSelectedKey(nextStep?.key ?? null);
    },
  };
}
