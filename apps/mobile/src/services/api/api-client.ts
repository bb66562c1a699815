import type { FileStorage } from '@/storage/types';
import type { Endpoint, EndpointRequest, EndpointResponse } from '@shipiao/domain';

export interface LocalFile {
  uri: string;
  name: string;
}

interface UploadOptions {
  signal: AbortSignal;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** The request argument is optional for endpoints without params, query string or body. */
type RequestArguments<E extends Endpoint> = keyof EndpointRequest<E> extends never
  ? [request?: EndpointRequest<E>]
  : [request: EndpointRequest<E>];

/** Every method rejects with an ApiError. */
export interface ApiClient {
  request<E extends Endpoint>(
    endpoint: E,
    ...requestArguments: RequestArguments<E>
  ): Promise<EndpointResponse<E>>;
  /** Returns the file key. */
  uploadFile(file: LocalFile, options: UploadOptions): Promise<string>;
  /** Writes the response of GET `apiPath` to `path` in `storage` and returns its URI. */
  downloadFile(apiPath: string, storage: FileStorage, path: string): Promise<string>;
}

interface ApiAuthentication {
  token: string;
  onUnauthorized: () => void;
}

/** A client is bound to one token, so a pending call can never run as a different user. */
export type ApiClientFactory = (authentication?: ApiAuthentication) => ApiClient;
