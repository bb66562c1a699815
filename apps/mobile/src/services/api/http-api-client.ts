import {
  errorResponseSchema,
  fileKeyResponseSchema,
  type Endpoint,
  type EndpointResponse,
  type ErrorCode,
} from '@shipiao/domain';
import axios, { HttpStatusCode, isAxiosError, type AxiosRequestConfig } from 'axios';

import { ApiError } from './api-error';
import { createUploadForm } from './upload-form';

import type { ApiClientFactory } from './api-client';
import type { z } from 'zod';

const READ_TIMEOUT_MS = 30_000;
// Recognition, verification and exports run inside their request.
const WRITE_TIMEOUT_MS = 120_000;
// Allows MAX_UPLOAD_BYTES at about 0.5 Mbit/s.
const UPLOAD_TIMEOUT_MS = 300_000;

interface RequestParts {
  params?: Record<string, string | number>;
  querystring?: unknown;
  body?: unknown;
}

function buildPath(url: string, params: RequestParts['params'] = {}): string {
  return url.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(params[name] ?? ''));
}

function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError(error) || !error.response) return new ApiError('network_error');

  const { status, headers, data } = error.response;
  const retryAfterSeconds = Number(headers['retry-after']);
  const retryAfterMs = retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : undefined;
  const body = errorResponseSchema.safeParse(data).data;
  if (body) return new ApiError(body.code as ErrorCode, { ...body, retryAfterMs });

  // A response without our error body comes from a reverse proxy.
  const code = status === HttpStatusCode.PayloadTooLarge ? 'file_too_large' : 'service_unavailable';
  return new ApiError(code, { retryAfterMs });
}

function parseResponse<Output>(schema: z.ZodType<Output>, data: unknown): Output {
  const result = schema.safeParse(data);
  // A captive portal answers any request with status 200 and its own page.
  if (!result.success) throw new ApiError('service_unavailable');
  return result.data;
}

export function createHttpApiClientFactory(serverUrl: string): ApiClientFactory {
  return (authentication) => {
    const headers: Record<string, string> = authentication
      ? { Authorization: `Bearer ${authentication.token}` }
      : {};
    const http = axios.create({ baseURL: serverUrl, headers });

    async function sendRequest(config: AxiosRequestConfig): Promise<unknown> {
      try {
        return (await http.request(config)).data;
      } catch (error) {
        const apiError = convertToApiError(error);
        if (apiError.code === 'unauthorized') authentication?.onUnauthorized();
        throw apiError;
      }
    }

    return {
      async request<E extends Endpoint>({ method, url, schema }: E, request?: object) {
        const { params, querystring, body }: RequestParts = request ?? {};
        const data = await sendRequest({
          method,
          url: buildPath(url, params),
          params: querystring,
          data: body,
          timeout: method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS,
        });
        const response =
          200 in schema.response ? parseResponse(schema.response[200], data) : undefined;
        return response as EndpointResponse<E>;
      },

      async uploadFile(file, { signal, onProgress }) {
        const data = await sendRequest({
          method: 'POST',
          url: '/files',
          data: await createUploadForm(file),
          timeout: UPLOAD_TIMEOUT_MS,
          signal,
          onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
        });
        return parseResponse(fileKeyResponseSchema, data).key;
      },

      async downloadFile(apiPath, { storage, path, onProgress }) {
        try {
          return await storage.download(http.getUri({ url: apiPath }), path, {
            headers,
            onProgress,
          });
        } catch {
          throw new ApiError('download_failed');
        }
      },
    };
  };
}
