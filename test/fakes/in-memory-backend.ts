import { ApiError, hasErrorCode } from '@/services/api/api-error';

import { BackendData } from './in-memory-backend-data';
import {
  registerAccountHandlers,
  registerFolderHandlers,
  registerInvoiceHandlers,
} from './in-memory-backend-handlers';
import { createUser } from './records';

import type { ApiClient, ApiClientFactory, LocalFile } from '@/services/api/api-client';
import type {
  Endpoint,
  EndpointRequest,
  EndpointResponse,
  Folder,
  Invoice,
  User,
} from '@shipiao/domain';
import type { z } from 'zod';

const REQUEST_PARTS = ['params', 'querystring', 'body'] as const;

type ParsedRequest<E extends Endpoint> = {
  [Part in keyof EndpointRequest<E>]: z.output<E['schema'][Part]>;
};

type Handler<E extends Endpoint> = (
  request: ParsedRequest<E>,
) => EndpointResponse<E> | Promise<EndpointResponse<E>>;

interface InitialData {
  user?: User;
  invoices?: Invoice[];
  folders?: Folder[];
}

/** Parses `request` with the endpoint's schemas, so a call that breaks the contract fails. */
function parseRequest({ schema }: Endpoint, request: Record<string, unknown>): unknown {
  return Object.fromEntries(
    REQUEST_PARTS.flatMap((part) =>
      schema[part] ? [[part, schema[part].parse(request[part])]] : [],
    ),
  );
}

/** Stores what it is sent and applies none of the server's rules. */
export class InMemoryBackend extends BackendData {
  readonly uploadedFiles: LocalFile[] = [];
  /** While false, every call fails as it does without a connection. */
  isReachable = true;
  private readonly handlers = new Map<Endpoint, unknown>();
  private readonly requests: { endpoint: Endpoint; request: unknown }[] = [];

  constructor(readonly user: User) {
    super();
  }

  /** Adds or replaces a handler. To reject a request, the handler throws an ApiError. */
  handle<E extends Endpoint>(endpoint: E, handler: Handler<E>): void {
    this.handlers.set(endpoint, handler);
  }

  /** Rejects the next request to `endpoint` with `error`, then restores the current handler. */
  rejectNextRequest(endpoint: Endpoint, error: ApiError): void {
    const handler = this.handlers.get(endpoint);
    this.handle(endpoint, () => {
      this.handlers.set(endpoint, handler);
      throw error;
    });
  }

  getRequests<E extends Endpoint>(endpoint: E): ParsedRequest<E>[] {
    return this.requests
      .filter((entry) => entry.endpoint === endpoint)
      .map((entry) => entry.request as ParsedRequest<E>);
  }

  readonly createApiClient: ApiClientFactory = (authentication): ApiClient => ({
    request: async <E extends Endpoint>(endpoint: E, request = {}) => {
      try {
        return await this.dispatchRequest(endpoint, request);
      } catch (error) {
        if (hasErrorCode(error, 'unauthorized')) authentication?.onUnauthorized();
        throw error;
      }
    },
    uploadFile: async (file) => {
      if (!this.isReachable) throw new ApiError('network_error');
      this.uploadedFiles.push(file);
      return `upload-${this.uploadedFiles.length}`;
    },
    downloadFile: async (apiPath, { storage, path }) => {
      if (!this.isReachable) throw new ApiError('download_failed');
      return storage.download(`https://backend.test${apiPath}`, path, { headers: {} });
    },
  });

  private async dispatchRequest<E extends Endpoint>(
    endpoint: E,
    rawRequest: Record<string, unknown>,
  ): Promise<EndpointResponse<E>> {
    if (!this.isReachable) throw new ApiError('network_error');
    const request = parseRequest(endpoint, rawRequest) as ParsedRequest<E>;
    this.requests.push({ endpoint, request });

    const handler = this.handlers.get(endpoint) as Handler<E> | undefined;
    if (!handler) throw new ApiError('not_found');
    return handler(request);
  }
}

export function createInMemoryBackend({
  user = createUser(),
  invoices = [],
  folders = [],
}: InitialData = {}): InMemoryBackend {
  const backend = new InMemoryBackend(user);
  for (const invoice of invoices) backend.putInvoice(invoice);
  for (const folder of folders) backend.putFolder(folder);
  registerAccountHandlers(backend);
  registerInvoiceHandlers(backend);
  registerFolderHandlers(backend);
  return backend;
}
