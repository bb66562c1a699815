import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { uploadStorage } from '@/storage/file-storage';
import { settingsStorage } from '@/storage/settings-storage';

import type { UploadItem } from './upload-item';

interface UploadQueueState {
  /** The items of all users, oldest first. */
  items: UploadItem[];
  /** Batches whose files are still being copied into the queue. */
  pendingBatchIds: string[];
  /** Batches in the tray of Capture, which are not sent yet. A restart releases them. */
  heldBatchIds: string[];
}

const queueStorage: StateStorage = {
  ...settingsStorage,
  setItem(key, value) {
    try {
      settingsStorage.setItem(key, value);
    } catch {
      // With a full disk the queue continues from memory, and each completed upload frees space.
    }
  },
};

/** After a restart, every unfinished item is queued again unless it awaits the user's action. */
function getPersistedItems(items: UploadItem[]): UploadItem[] {
  return items
    .filter(({ state }) => state.status !== 'completed')
    .map((item) =>
      item.state.status === 'failed' ? item : { ...item, state: { status: 'queued' } },
    );
}

export const useUploadQueueStore = create<UploadQueueState>()(
  persist((): UploadQueueState => ({ items: [], pendingBatchIds: [], heldBatchIds: [] }), {
    name: 'upload-queue',
    storage: createJSONStorage(() => queueStorage),
    partialize: ({ items }) => ({ items: getPersistedItems(items) }),
  }),
);

/** Inserts `item` before the item `beforeItemId`, or at the end. */
export function addUploadItem(item: UploadItem, beforeItemId?: string): void {
  const items = [...useUploadQueueStore.getState().items];
  const index = items.findIndex(({ id }) => id === beforeItemId);
  items.splice(index < 0 ? items.length : index, 0, item);
  useUploadQueueStore.setState({ items });
}

export function updateUploadItem(itemId: string, changes: Partial<UploadItem>): void {
  useUploadQueueStore.setState(({ items }) => ({
    items: items.map((item) => (item.id === itemId ? { ...item, ...changes } : item)),
  }));
}

/** Gives `userId` the files that were shared while no one was signed in. */
export function assignUnownedItems(userId: string): void {
  const { items } = useUploadQueueStore.getState();
  if (items.every((item) => item.userId !== null)) return;
  useUploadQueueStore.setState({
    items: items.map((item) => ({ ...item, userId: item.userId ?? userId })),
  });
}

export async function removeUploadItem(itemId: string): Promise<void> {
  useUploadQueueStore.setState(({ items }) => ({
    items: items.filter((item) => item.id !== itemId),
  }));
  await uploadStorage.remove(itemId);
}

export async function removeUploadItems(predicate: (item: UploadItem) => boolean): Promise<void> {
  const matchingItems = useUploadQueueStore.getState().items.filter(predicate);
  await Promise.all(matchingItems.map((item) => removeUploadItem(item.id)));
}

function setMembership(batchIds: string[], batchId: string, isMember: boolean): string[] {
  const otherIds = batchIds.filter((id) => id !== batchId);
  return isMember ? [...otherIds, batchId] : otherIds;
}

export function setBatchPending(batchId: string, isPending: boolean): void {
  useUploadQueueStore.setState(({ pendingBatchIds }) => ({
    pendingBatchIds: setMembership(pendingBatchIds, batchId, isPending),
  }));
}

export function setBatchHeld(batchId: string, isHeld: boolean): void {
  useUploadQueueStore.setState(({ heldBatchIds }) => ({
    heldBatchIds: setMembership(heldBatchIds, batchId, isHeld),
  }));
}
