import { invoiceEndpoints, MAX_UPLOAD_BYTES, type EndpointResponse } from '@shipiao/domain';

import { ApiError, hasErrorCode } from '@/services/api/api-error';
import { uploadStorage } from '@/storage/file-storage';

import { updateUploadItem } from './upload-queue-store';

import type { UploadItem, UploadState } from './upload-item';
import type { ApiClient } from '@/services/api/api-client';

export type RecognitionResult = EndpointResponse<typeof invoiceEndpoints.recognize>;

interface Attempt {
  api: ApiClient;
  signal: AbortSignal;
  onStateChange: (state: UploadState) => void;
}

async function uploadFile(
  item: UploadItem,
  { api, signal, onStateChange }: Attempt,
): Promise<string> {
  const uri = await uploadStorage.getUri(item.id);
  if (uri === null) throw new Error(`Queued file is missing: itemId=${item.id}`);
  if ((await uploadStorage.getByteCount(item.id)) > MAX_UPLOAD_BYTES) {
    throw new ApiError('file_too_large');
  }

  onStateChange({ status: 'uploading', progress: 0 });
  const fileKey = await api.uploadFile(
    { uri, name: item.fileName },
    { signal, onProgress: (progress) => onStateChange({ status: 'uploading', progress }) },
  );
  updateUploadItem(item.id, { fileKey });
  return fileKey;
}

async function recognizeFile(
  item: UploadItem,
  fileKey: string,
  attempt: Attempt,
): Promise<RecognitionResult> {
  attempt.onStateChange({ status: 'recognizing' });
  const { source, folderId, allowUnrecognized } = item;
  return attempt.api.request(invoiceEndpoints.recognize, {
    body: { fileKey, source, folderId, allowUnrecognized },
  });
}

/**
 * Uploads and recognizes `item`. Repeating it never creates a second invoice: the file key is
 * persisted before recognition starts, and the server returns the same drafts for the same key.
 */
export async function sendUploadItem(
  item: UploadItem,
  attempt: Attempt,
): Promise<RecognitionResult> {
  if (item.fileKey !== null) {
    try {
      return await recognizeFile(item, item.fileKey, attempt);
    } catch (error) {
      // The server deletes uploads that stay unused, so the file is sent again.
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
  }
  return recognizeFile(item, await uploadFile(item, attempt), attempt);
}
