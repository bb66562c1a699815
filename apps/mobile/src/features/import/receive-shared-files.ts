import { File } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';

import { showToast } from '@/components/toast';
import { startUploadBatch } from '@/features/uploads/start-upload-batch';
import { getTranslator } from '@/i18n';

import { importTranslations } from './translations';

import type { IncomingFile } from '@/features/uploads/upload-item';

const SHARE_SHEET_URL_PATTERN = /^[\w+.-]+:\/\/expo-sharing\b/;
const FILE_URL_PATTERN = /^(?:file|content):/;

async function readShareSheetFiles(): Promise<IncomingFile[]> {
  // Resolving a shared link would make the phone request it.
  const hasLink = getSharedPayloads().some(({ shareType }) => shareType === 'url');
  const payloads = hasLink ? [] : await getResolvedSharedPayloadsAsync();
  const files = payloads.flatMap<IncomingFile>(
    ({ contentUri: uri, originalName, contentMimeType: mimeType }) =>
      uri ? { uri, name: originalName ?? new File(uri).name, mimeType, source: 'share' } : [],
  );
  if (files.length === 0) {
    showToast({ tone: 'danger', message: getTranslator(importTranslations)('noSharedFile') });
  }
  return files;
}

async function readOpenedFile(uri: string): Promise<IncomingFile[]> {
  const { name, type } = new File(uri);
  return [{ uri, name, mimeType: type, source: 'share' }];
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
  return FILE_URL_PATTERN.test(url) ? startUploadBatch(readOpenedFile(url)) : null;
}
