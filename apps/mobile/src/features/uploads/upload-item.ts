import type { ApiErrorCode } from '@/services/api/api-error';
import type { InvoiceSource } from '@shipiao/domain';

export type UploadErrorCode = ApiErrorCode | 'file_unreadable';

export type UploadState =
  | { status: 'queued' }
  | { status: 'uploading'; progress: number }
  | { status: 'recognizing' }
  /** The last attempt failed and is retried automatically. */
  | { status: 'backoff'; errorCode: ApiErrorCode }
  /** Stays in the queue until the user acts. `invoiceId` is set for `duplicate_file`. */
  | { status: 'failed'; errorCode: UploadErrorCode; invoiceId?: string }
  /** Kept in memory only, so that Review can step through the batch. */
  | { status: 'completed'; invoiceIds: string[] };

/** A photo or file in the upload queue. Its bytes are in `uploadStorage` under `id`. */
export interface UploadItem {
  id: string;
  /** Shared by the items that were captured, picked or shared together. */
  batchId: string;
  /** Null for a file shared while signed out, which goes to the next user who signs in. */
  userId: string | null;
  source: InvoiceSource;
  fileName: string;
  isPhoto: boolean;
  folderId: string | null;
  createdAt: string;
  /** Set once the bytes are on the server. Recognition is idempotent per key. */
  fileKey: string | null;
  allowUnrecognized: boolean;
  state: UploadState;
}

/** A file from the camera, a picker or another app. `uri` is temporary. */
export interface IncomingFile {
  uri: string;
  name: string;
  mimeType: string | null;
  source: InvoiceSource;
}
