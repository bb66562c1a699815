import { focusManager, onlineManager } from '@tanstack/react-query';

import { ApiError, isTransientError } from '@/services/api/api-error';
import { uploadStorage } from '@/storage/file-storage';

import { getRetryDelayMs } from './retry-delay';
import { sendUploadItem, type RecognitionResult } from './send-upload-item';
import { assignUnownedItems, updateUploadItem, useUploadQueueStore } from './upload-queue-store';

import type { UploadItem, UploadState } from './upload-item';
import type { ApiClient } from '@/services/api/api-client';

// One file uploads while the server recognizes another.
const MAX_CONCURRENT_ATTEMPT_COUNT = 2;

interface UploadWorkerOptions {
  api: ApiClient;
  userId: string;
  onRecognized: (item: UploadItem, result: RecognitionResult) => void;
}

/** Sends one user's queued items while the device is online. */
export class UploadWorker {
  private readonly attempts = new Map<string, AbortController>();
  private readonly failureCounts = new Map<string, number>();
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private unsubscribeFunctions: (() => void)[] = [];

  constructor(private readonly options: UploadWorkerOptions) {}

  start(): void {
    this.unsubscribeFunctions = [
      useUploadQueueStore.subscribe(() => this.scheduleAttempts()),
      onlineManager.subscribe(() => this.skipNetworkBackoff()),
      focusManager.subscribe(() => this.skipNetworkBackoff()),
    ];
    this.scheduleAttempts();
  }

  /** Leaves unfinished items queued for the same user's next session. */
  stop(): void {
    for (const unsubscribe of this.unsubscribeFunctions) unsubscribe();
    for (const itemId of [...this.attempts.keys(), ...this.retryTimers.keys()]) {
      this.abortAttempt(itemId);
      this.requeueItem(itemId);
    }
  }

  private abortAttempt(itemId: string): void {
    this.attempts.get(itemId)?.abort();
    this.attempts.delete(itemId);
  }

  private requeueItem(itemId: string): void {
    clearTimeout(this.retryTimers.get(itemId));
    this.retryTimers.delete(itemId);
    updateUploadItem(itemId, { state: { status: 'queued' } });
  }

  /** Retries at once after a reconnect. A delay that the server asked for is kept. */
  private skipNetworkBackoff(): void {
    for (const { id, state } of useUploadQueueStore.getState().items) {
      if (state.status === 'backoff' && state.errorCode === 'network_error') this.requeueItem(id);
    }
    this.scheduleAttempts();
  }

  /** Starts at most one attempt. Its state change calls this method again for the next one. */
  private scheduleAttempts(): void {
    assignUnownedItems(this.options.userId);
    const { items, heldBatchIds } = useUploadQueueStore.getState();
    for (const itemId of this.attempts.keys()) {
      if (!items.some((item) => item.id === itemId)) this.abortAttempt(itemId);
    }
    if (!onlineManager.isOnline() || this.attempts.size >= MAX_CONCURRENT_ATTEMPT_COUNT) return;

    const nextItem = items.find(
      ({ id, batchId, state, userId }) =>
        state.status === 'queued' &&
        userId === this.options.userId &&
        !this.attempts.has(id) &&
        !heldBatchIds.includes(batchId),
    );
    if (nextItem) void this.runAttempt(nextItem);
  }

  private async runAttempt(item: UploadItem): Promise<void> {
    const { api, onRecognized } = this.options;
    const controller = new AbortController();
    const { signal } = controller;
    const onStateChange = (state: UploadState): void => {
      if (!signal.aborted) updateUploadItem(item.id, { state });
    };

    this.attempts.set(item.id, controller);
    const [result] = await Promise.allSettled([
      sendUploadItem(item, { api, signal, onStateChange }),
    ]);
    if (signal.aborted) return;
    this.attempts.delete(item.id);

    if (result.status === 'rejected') {
      onStateChange(this.handleFailure(item.id, result.reason));
      return;
    }
    const invoiceIds = result.value.invoices.map((invoice) => invoice.id);
    onRecognized(item, result.value);
    onStateChange({ status: 'completed', invoiceIds });
    await uploadStorage.remove(item.id);
  }

  /** Schedules a retry if `error` is transient, and returns the item's next state. */
  private handleFailure(itemId: string, error: unknown): UploadState {
    if (!(error instanceof ApiError)) return { status: 'failed', errorCode: 'file_unreadable' };
    // After a 401 the session ends and `stop` queues the item again.
    if (!isTransientError(error) && error.code !== 'unauthorized') {
      return { status: 'failed', errorCode: error.code, invoiceId: error.invoiceId };
    }

    const failureCount = (this.failureCounts.get(itemId) ?? 0) + 1;
    const delayMs = getRetryDelayMs(failureCount, error.retryAfterMs);
    this.failureCounts.set(itemId, failureCount);
    this.retryTimers.set(
      itemId,
      setTimeout(() => this.requeueItem(itemId), delayMs),
    );
    return { status: 'backoff', errorCode: error.code };
  }
}
