import { File } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { Platform } from 'react-native';

import { startUploadBatch } from '@/features/uploads/start-upload-batch';

import type { IncomingFile } from '@/features/uploads/upload-item';

const SHARE_SHEET_URL_PATTERN = /^[\w+.-]+:\/\/expo-sharing\b/;
const FILE_URL_PATTERN = /^(?:file|content):/;
// iOS copies a file that is opened with the app into this directory and never deletes it.
const IOS_INBOX_PATH = '/Documents/Inbox/';

async function readShareSheetFiles(): Promise<IncomingFile[]> {
  // Resolving a shared link would make the phone request it.
  if (getSharedPayloads().some(({ shareType }) => shareType === 'url')) return [];

  const payloads = await getResolvedSharedPayloadsAsync();
  return payloads.flatMap(({ contentUri: uri, originalName, contentMimeType: mimeType }) =>
    uri ? [{ uri, name: originalName ?? new File(uri).name, mimeType, source: 'share' }] : [],
  );
}

async function readOpenedFile(uri: string): Promise<IncomingFile[]> {
  const { name, type } = new File(uri);
  return [{ uri, name, mimeType: type, source: 'share' }];
}

function deleteInboxCopy(uri: string): void {
  if (Platform.OS !== 'ios' || !uri.includes(IOS_INBOX_PATH)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

/**
 * Queues the files that the share sheet or "Open with" delivered through `url`.
 * Returns the batch id, or null if `url` is an ordinary link.
 */
export function receiveSharedFiles(url: string): string | null {
  if (SHARE_SHEET_URL_PATTERN.test(url)) {
    // Clearing deletes the shared files, so it waits until they are copied.
    return startUploadBatch(readShareSheetFiles(), { onStored: clearSharedPayloads });
  }
  if (FILE_URL_PATTERN.test(url)) {
    return startUploadBatch(readOpenedFile(url), { onStored: () => deleteInboxCopy(url) });
  }
  return null;
}
