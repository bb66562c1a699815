import {
  accountEndpoints,
  errorResponseSchema,
  fileKeyResponseSchema,
  invoiceEndpoints,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
  type ErrorResponse,
  type Invoice,
  type User,
} from '@shipiao/domain';

type RecognizeOptions = Partial<EndpointRequest<typeof invoiceEndpoints.recognize>['body']>;
type InvoiceChanges = EndpointRequest<typeof invoiceEndpoints.update>['body'];

interface RequestParts {
  params?: Record<string, string>;
  querystring?: Record<string, string | undefined>;
  body?: unknown;
}

export class ApiRequestError extends Error {
  readonly code: string;
  readonly fields: ErrorResponse['fields'];
  readonly invoiceId: string | undefined;

  constructor(
    readonly status: number,
    { code, message, fields, invoiceId }: ErrorResponse,
  ) {
    super(`${status} ${code}: ${message}`);
    this.code = code;
    this.fields = fields;
    this.invoiceId = invoiceId;
  }
}

async function assertSuccess(response: Response): Promise<Response> {
  if (response.ok) return response;
  throw new ApiRequestError(response.status, errorResponseSchema.parse(await response.json()));
}

export function createJsonRequest(method: string, body: unknown): RequestInit {
  return { method, headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
}

/** Calls the HTTP API as one user. A response other than 2xx rejects with an ApiRequestError. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly token: string,
    readonly user: User,
  ) {}

  /** Sends an authenticated request and resolves with the response, whatever its status. */
  fetch(path: string, init: RequestInit = {}): Promise<Response> {
    const headers = { authorization: `Bearer ${this.token}`, ...init.headers };
    return fetch(this.baseUrl + path, { ...init, headers });
  }

  async request<E extends Endpoint>(
    endpoint: E,
    parts?: EndpointRequest<E>,
  ): Promise<EndpointResponse<E>> {
    const { params = {}, querystring = {}, body } = (parts ?? {}) as RequestParts;
    const path = endpoint.url.replace(/:(\w+)/g, (_match, name: string) => params[name] ?? '');
    const query = new URLSearchParams();
    for (const [name, value] of Object.entries(querystring)) {
      if (value !== undefined) query.set(name, value);
    }
    const init = createJsonRequest(endpoint.method, body);
    const response = await this.fetch(`${path}?${query}`, init).then(assertSuccess);
    return response.status === 204 ? (undefined as EndpointResponse<E>) : response.json();
  }

  async uploadFile(bytes: Uint8Array, fileName = 'file'): Promise<string> {
    const body = new FormData();
    body.set('file', new Blob([new Uint8Array(bytes)]), fileName);
    const response = await this.fetch('/files', { method: 'POST', body }).then(assertSuccess);
    return fileKeyResponseSchema.parse(await response.json()).key;
  }

  async downloadFile(key: string): Promise<Buffer> {
    const response = await this.fetch(`/files/${key}`).then(assertSuccess);
    return Buffer.from(await response.arrayBuffer());
  }

  async recognizeFile(fileKey: string, options?: RecognizeOptions): Promise<Invoice[]> {
    const body = { source: 'file', ...options, fileKey } as const;
    return (await this.request(invoiceEndpoints.recognize, { body })).invoices;
  }

  async importFile(bytes: Uint8Array, options?: RecognizeOptions): Promise<Invoice[]> {
    return this.recognizeFile(await this.uploadFile(bytes), options);
  }

  getInvoice(id: string): Promise<Invoice> {
    return this.request(invoiceEndpoints.get, { params: { id } });
  }

  updateInvoice(id: string, body: InvoiceChanges): Promise<Invoice> {
    return this.request(invoiceEndpoints.update, { params: { id }, body });
  }

  deleteInvoice(id: string): Promise<undefined> {
    return this.request(invoiceEndpoints.delete, { params: { id } });
  }

  listChanges(since?: string): Promise<EndpointResponse<typeof invoiceEndpoints.listChanges>> {
    return this.request(invoiceEndpoints.listChanges, { querystring: { since } });
  }

  /** Follows every page after the cursor `since`, or from the start as a new device does. */
  async syncInvoices(since?: string): Promise<{ invoices: Invoice[]; cursor: string }> {
    const invoiceById = new Map<string, Invoice>();
    let page;
    do {
      page = await this.listChanges(page?.cursor ?? since);
      for (const invoice of page.invoices) invoiceById.set(invoice.id, invoice);
      for (const id of page.deletedIds) invoiceById.delete(id);
    } while (page.hasMore);
    return { invoices: [...invoiceById.values()], cursor: page.cursor };
  }

  async listInvoices(): Promise<Invoice[]> {
    return (await this.syncInvoices()).invoices;
  }
}

export async function signIn(
  baseUrl: string,
  identityToken: string,
  options: { nonce?: string; authorizationCode?: string } = {},
): Promise<ApiClient> {
  const { method, url, schema } = accountEndpoints.signIn;
  const init = createJsonRequest(method, { identityToken, nonce: 'nonce', ...options });
  const response = await fetch(baseUrl + url, init).then(assertSuccess);
  const { token, user } = schema.response[200].parse(await response.json());
  return new ApiClient(baseUrl, token, user);
}
