import { randomUUID } from 'expo-crypto';

import { showToast } from '@/components/toast';
import { commonTranslations, getTranslator } from '@/i18n';
import { deleteTemporaryFile, uploadStorage } from '@/storage/file-storage';
import { useSessionStore } from '@/stores/session-store';

import { compressPhoto } from './compress-photo';
import { uploadTranslations } from './translations';
import { addUploadItem, setBatchPending } from './upload-queue-store';

import type { IncomingFile, UploadItem } from './upload-item';

type BatchFields = Pick<UploadItem, 'batchId' | 'folderId' | 'userId'>;

interface BatchOptions {
  folderId?: string | null;
  /** The queue position of the files. By default they are appended. */
  beforeItemId?: string;
  /** Called once every file is in the queue, so the sources may be deleted. */
  onStored?: () => void;
}

function isImage({ mimeType }: IncomingFile): boolean {
  return mimeType?.startsWith('image/') ?? false;
}

/** Converts a photo to JPEG. Returns `file` itself if it is uploaded unchanged. */
async function prepareFile(file: IncomingFile): Promise<IncomingFile> {
  // A PNG is a screenshot or an export, whose transparent background would turn black in a JPEG.
  if (!isImage(file) || file.mimeType === 'image/png') return file;
  try {
    const uri = await compressPhoto(file.uri);
    return { ...file, uri, name: file.name.replace(/(\.\w+)?$/, '.jpg') };
  } catch {
    // The device cannot decode the image. The server reads it or names the cause.
    return file;
  }
}

async function enqueueFile(
  file: IncomingFile,
  batchFields: BatchFields,
  beforeItemId?: string,
): Promise<void> {
  const { uri, name } = await prepareFile(file);
  const id = randomUUID();
  await uploadStorage.copyFrom(uri, id);
  const item: UploadItem = {
    ...batchFields,
    id,
    source: file.source,
    fileName: name,
    isPhoto: isImage(file),
    createdAt: new Date().toISOString(),
    fileKey: null,
    allowUnrecognized: false,
    state: { status: 'queued' },
  };
  addUploadItem(item, beforeItemId);
  deleteTemporaryFile(uri);
  deleteTemporaryFile(file.uri);
}

async function enqueueFiles(
  files: IncomingFile[],
  batchFields: BatchFields,
  options: BatchOptions,
): Promise<void> {
  const failedFiles: IncomingFile[] = [];
  // One file at a time, because each photo is decoded at full size.
  for (const file of files) {
    await enqueueFile(file, batchFields, options.beforeItemId).catch(() => failedFiles.push(file));
  }
  if (failedFiles.length === 0) return options.onStored?.();

  showToast({
    tone: 'danger',
    message: getTranslator(uploadTranslations)('notStored', { count: failedFiles.length }),
    action: {
      label: getTranslator(commonTranslations)('retry'),
      onPress: () => enqueueFiles(failedFiles, batchFields, options),
    },
  });
}

/** Copies `files` to disk and queues them. A failure is shown to the user, never thrown. */
export async function addFilesToBatch(
  batchId: string,
  files: IncomingFile[] | Promise<IncomingFile[]>,
  options: BatchOptions = {},
): Promise<void> {
  const userId = useSessionStore.getState().session?.user.id ?? null;
  setBatchPending(batchId, true);
  try {
    await enqueueFiles(
      await files,
      { batchId, userId, folderId: options.folderId ?? null },
      options,
    );
  } catch {
    showToast({ tone: 'danger', message: getTranslator(uploadTranslations)('fileUnreadable') });
  } finally {
    setBatchPending(batchId, false);
  }
}

/** Queues `files` as a new batch. Returns the batch id at once, so Review can open. */
export function startUploadBatch(
  files: IncomingFile[] | Promise<IncomingFile[]>,
  options?: BatchOptions,
): string {
  const batchId = randomUUID();
  void addFilesToBatch(batchId, files, options);
  return batchId;
}
