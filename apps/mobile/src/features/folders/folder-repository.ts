import {
  folderEndpoints,
  groupBy,
  invoiceEndpoints,
  type Folder,
  type Invoice,
} from '@shipiao/domain';
import { MutationObserver, type QueryClient } from '@tanstack/react-query';

import { getIds } from '@/features/invoices/model/collections';

import type { InvoiceStore } from '@/features/sync/invoice-store';
import type { ApiClient } from '@/services/api/api-client';

export const FOLDERS_KEY = ['folders'];

interface Dependencies {
  api: ApiClient;
  queryClient: QueryClient;
  invoiceStore: InvoiceStore;
}

/** A change that already shows on screen. */
export interface UndoableChange {
  invoiceCount: number;
  /** Rejects, after rolling the change back, if the server refuses it. */
  request: Promise<unknown>;
  /** Can be called while `request` is pending. */
  undo: () => Promise<unknown>;
}

export interface FolderRepository {
  createFolder: (name: string) => Promise<Folder>;
  renameFolder: (folder: Folder, name: string) => Promise<Folder>;
  setPinned: (folder: Folder, isPinned: boolean) => Promise<unknown>;
  deleteFolder: (folder: Folder) => UndoableChange;
  /** Returns null if every invoice is already in `folderId`. A null `folderId` is Unfiled. */
  moveInvoices: (invoiceIds: readonly string[], folderId: string | null) => UndoableChange | null;
}

export function createFolderRepository({
  api,
  queryClient,
  invoiceStore,
}: Dependencies): FolderRepository {
  /** Mutations in one scope run in order, so an undo cannot overtake the change that it reverts. */
  function enqueueRequest<Result>(mutationFn: () => Promise<Result>): Promise<Result> {
    const options = { mutationKey: FOLDERS_KEY, scope: { id: 'folders' }, mutationFn };
    return new MutationObserver(queryClient, options).mutate().finally(() => {
      // A refetch would overwrite the optimistic changes of the requests still in the queue.
      if (queryClient.isMutating({ mutationKey: FOLDERS_KEY }) > 0) return;
      void queryClient.invalidateQueries({ queryKey: FOLDERS_KEY });
    });
  }

  /** Replaces the cached folder `folderId`, or removes it if `folder` is null. */
  function cacheFolder(folderId: string, folder: Folder | null): void {
    queryClient.setQueryData<Folder[]>(FOLDERS_KEY, (folders = []) => {
      const otherFolders = folders.filter(({ id }) => id !== folderId);
      return folder ? [...otherFolders, folder] : otherFolders;
    });
  }

  async function saveFolder(sendRequest: () => Promise<Folder>): Promise<Folder> {
    const folder = await enqueueRequest(sendRequest);
    cacheFolder(folder.id, folder);
    return folder;
  }

  async function changeOptimistically(
    folderId: string,
    { before, after }: Record<'before' | 'after', Folder | null>,
    sendRequest: () => Promise<unknown>,
  ): Promise<void> {
    void queryClient.cancelQueries({ queryKey: FOLDERS_KEY });
    cacheFolder(folderId, after);
    try {
      await enqueueRequest(sendRequest);
    } catch (error) {
      cacheFolder(folderId, before);
      throw error;
    }
  }

  function getInvoices(invoiceIds: readonly string[]): Invoice[] {
    const { invoicesById } = invoiceStore.state.getState();
    return invoiceIds.flatMap((invoiceId) => invoicesById.get(invoiceId) ?? []);
  }

  function getIdsInFolder(invoices: readonly Invoice[], folderId: string | null): string[] {
    return getIds(invoices.filter((invoice) => invoice.folderId === folderId));
  }

  function restoreFolder(folder: Folder, formerInvoiceIds: string[]): Promise<void> {
    const invoiceIds = getIdsInFolder(getInvoices(formerInvoiceIds), null);
    return invoiceStore.updateOptimistically(
      [{ invoiceIds, fields: { folderId: folder.id } }],
      () =>
        changeOptimistically(folder.id, { before: null, after: folder }, () =>
          api.request(folderEndpoints.restore, { params: { id: folder.id } }),
        ),
    );
  }

  function deleteFolder(folder: Folder): UndoableChange {
    const invoiceIds = getIdsInFolder(invoiceStore.state.getState().invoices, folder.id);
    const request = invoiceStore.updateOptimistically(
      [{ invoiceIds, fields: { folderId: null } }],
      () =>
        changeOptimistically(folder.id, { before: folder, after: null }, () =>
          api.request(folderEndpoints.delete, { params: { id: folder.id } }),
        ),
    );
    return {
      invoiceCount: invoiceIds.length,
      request,
      undo: () => restoreFolder(folder, invoiceIds),
    };
  }

  /** `movedInvoices` are the invoices as they were before the move to `folderId`. */
  function undoMove(movedInvoices: Invoice[], folderId: string | null): Promise<unknown> {
    const groups = groupBy(movedInvoices, (invoice) => invoice.folderId);
    const previousFolders = Array.from(groups, ([previousFolderId, invoices]) => ({
      folderId: previousFolderId,
      invoiceIds: getIdsInFolder(getInvoices(getIds(invoices)), folderId),
    }));
    const patches = previousFolders.map(({ invoiceIds, ...fields }) => ({ invoiceIds, fields }));
    const body = { folderId, previousFolders };
    return invoiceStore.updateOptimistically(patches, () =>
      enqueueRequest(() => api.request(invoiceEndpoints.undoMove, { body })),
    );
  }

  function moveInvoices(ids: readonly string[], folderId: string | null): UndoableChange | null {
    const invoices = getInvoices(ids).filter((invoice) => invoice.folderId !== folderId);
    if (invoices.length === 0) return null;

    const invoiceIds = getIds(invoices);
    const request = invoiceStore.updateOptimistically([{ invoiceIds, fields: { folderId } }], () =>
      enqueueRequest(() => api.request(invoiceEndpoints.move, { body: { invoiceIds, folderId } })),
    );
    return { invoiceCount: invoices.length, request, undo: () => undoMove(invoices, folderId) };
  }

  return {
    createFolder: (name) =>
      saveFolder(() => api.request(folderEndpoints.create, { body: { name } })),
    renameFolder: ({ id }, name) =>
      saveFolder(() => api.request(folderEndpoints.update, { params: { id }, body: { name } })),
    setPinned: (folder, isPinned) =>
      changeOptimistically(folder.id, { before: folder, after: { ...folder, isPinned } }, () =>
        api.request(folderEndpoints.update, { params: { id: folder.id }, body: { isPinned } }),
      ),
    deleteFolder,
    moveInvoices,
  };
}
