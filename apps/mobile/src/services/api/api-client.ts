import type { FileStorage, ProgressListener } from '@/storage/types';
import type { Endpoint, EndpointRequest, EndpointResponse } from '@shipiao/domain';

export interface LocalFile {
  uri: string;
  name: string;
}

interface UploadOptions {
  signal: AbortSignal;
  onProgress: ProgressListener;
}

export interface DownloadTarget {
  storage: FileStorage;
  path: string;
  onProgress?: ProgressListener;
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
  /** Writes the response of GET `apiPath` to `target` and returns its URI. */
  downloadFile(apiPath: string, target: DownloadTarget): Promise<string>;
}

interface ApiAuthentication {
  token: string;
  onUnauthorized: () => void;
}

/** A client is bound to one token, so a pending call can never run as a different user. */
export type ApiClientFactory = (authentication?: ApiAuthentication) => ApiClient;
