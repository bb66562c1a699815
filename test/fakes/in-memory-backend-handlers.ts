import { accountEndpoints, folderEndpoints, invoiceEndpoints, type Folder } from '@shipiao/domain';

import { ApiError } from '@/services/api/api-error';

import { createFolder, createInvoice } from './records';

import type { InMemoryBackend } from './in-memory-backend';

function moveInvoices(
  backend: InMemoryBackend,
  invoiceIds: string[],
  folderId: string | null,
): number {
  for (const invoiceId of invoiceIds) backend.updateInvoice(invoiceId, { folderId });
  return invoiceIds.length;
}

export function registerAccountHandlers(backend: InMemoryBackend): void {
  backend.handle(accountEndpoints.signIn, () => ({
    token: 'new-session-token',
    user: backend.user,
  }));
  backend.handle(accountEndpoints.get, () => backend.user);
  backend.handle(accountEndpoints.signOut, () => undefined);
  backend.handle(accountEndpoints.delete, () => undefined);
}

export function registerInvoiceHandlers(backend: InMemoryBackend): void {
  backend.handle(invoiceEndpoints.listChanges, ({ querystring }) =>
    backend.listChanges(querystring.since),
  );
  backend.handle(invoiceEndpoints.get, ({ params }) => backend.getInvoice(params.id));
  backend.handle(invoiceEndpoints.recognize, ({ body: { fileKey, source, folderId = null } }) => ({
    invoices: [
      backend.putInvoice(
        createInvoice({ status: 'draft', imageFileKey: fileKey, source, folderId }),
      ),
    ],
  }));
  backend.handle(invoiceEndpoints.update, ({ params, body: { confirmedFields, ...fields } }) =>
    backend.updateInvoice(params.id, fields),
  );
  backend.handle(invoiceEndpoints.delete, ({ params }) => {
    backend.deleteInvoice(params.id);
  });
  backend.handle(invoiceEndpoints.deleteMany, ({ body }) => {
    for (const invoiceId of body.invoiceIds) backend.deleteInvoice(invoiceId);
  });
  backend.handle(invoiceEndpoints.move, ({ body }) => ({
    movedCount: moveInvoices(backend, body.invoiceIds, body.folderId),
  }));
  backend.handle(invoiceEndpoints.undoMove, ({ body }) => ({
    movedCount: body.previousFolders.reduce(
      (count, { invoiceIds, folderId }) => count + moveInvoices(backend, invoiceIds, folderId),
      0,
    ),
  }));
}

export function registerFolderHandlers(backend: InMemoryBackend): void {
  const deletions = new Map<string, { folder: Folder; invoiceIds: string[] }>();

  backend.handle(folderEndpoints.list, () => ({ folders: [...backend.folders.values()] }));
  backend.handle(folderEndpoints.create, ({ body }) => backend.putFolder(createFolder(body)));
  backend.handle(folderEndpoints.update, ({ params, body }) =>
    backend.putFolder({ ...backend.getFolder(params.id), ...body }),
  );
  backend.handle(folderEndpoints.delete, ({ params: { id } }) => {
    const invoices = backend.getInvoices().filter((invoice) => invoice.folderId === id);
    const invoiceIds = invoices.map((invoice) => invoice.id);
    deletions.set(id, { folder: backend.getFolder(id), invoiceIds });
    backend.folders.delete(id);
    moveInvoices(backend, invoiceIds, null);
  });
  backend.handle(folderEndpoints.restore, ({ params: { id } }) => {
    const deletion = deletions.get(id);
    if (!deletion) throw new ApiError('not_found');
    moveInvoices(backend, deletion.invoiceIds, id);
    return backend.putFolder(deletion.folder);
  });
}
