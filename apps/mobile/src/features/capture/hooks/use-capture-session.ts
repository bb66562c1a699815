import { MAX_CAPTURE_BATCH_SIZE } from '@shipiao/domain';
import { useState } from 'react';

import { showErrorToast, showToast } from '@/components/toast';
import { pickDocuments } from '@/features/import/pick-documents';
import { removeUploadItem } from '@/features/uploads/upload-queue-store';
import { useTranslations } from '@/i18n';
import { useDiscardGuard } from '@/navigation/use-discard-guard';

import { useCaptureBatch } from './use-capture-batch';
import { pickGalleryPhotos } from '../pick-photos';
import { captureTranslations } from '../translations';

import type { IncomingFile, UploadItem } from '@/features/uploads/upload-item';

type CaptureMode = 'single' | 'batch';

export interface CaptureSession {
  mode: CaptureMode;
  /** The photos in the batch tray. */
  photos: UploadItem[];
  /** True while photos are being copied into the tray. */
  isStoring: boolean;
  /** The index of the photo that the next one replaces. */
  retakeIndex: number | null;
  isFull: boolean;
  changeMode: (mode: CaptureMode) => void;
  /** Adds to the tray in batch mode, and submits in single mode. */
  addPhotos: (photos: IncomingFile[]) => void;
  removePhoto: (index: number) => void;
  startRetake: (index: number) => void;
  chooseFromGallery: () => Promise<void>;
  chooseDocuments: () => Promise<void>;
  submitTray: () => void;
}

export function useCaptureSession(folderId: string | null): CaptureSession {
  const t = useTranslations(captureTranslations);
  const [mode, setMode] = useState<CaptureMode>('single');
  const batch = useCaptureBatch(folderId);
  const photos = batch.items;
  const [retakeIndex, setRetakeIndex] = useState<number | null>(null);
  const { confirmDiscard, allowLeaving } = useDiscardGuard(photos.length > 0 || batch.isStoring, {
    title: t('discardTitle', { count: photos.length }),
    onDiscard: batch.discard,
  });
  const freeSlotCount = MAX_CAPTURE_BATCH_SIZE - photos.length + (retakeIndex === null ? 0 : 1);

  function submitWithTray(files: IncomingFile[]): void {
    allowLeaving();
    void batch.submit(files);
  }

  function addPhotos(newPhotos: IncomingFile[]): void {
    if (newPhotos.length === 0) return;
    if (newPhotos.length > freeSlotCount) {
      showToast({
        tone: 'warning',
        message: t('batchTruncated', { limit: MAX_CAPTURE_BATCH_SIZE }),
      });
    }
    const acceptedPhotos = newPhotos.slice(0, freeSlotCount);
    if (mode === 'single') submitWithTray(acceptedPhotos);
    else batch.holdFiles(acceptedPhotos, retakeIndex === null ? undefined : photos[retakeIndex]);
    setRetakeIndex(null);
  }

  function removePhoto(index: number): void {
    const photo = photos[index];
    if (photo) void removeUploadItem(photo.id);
    setRetakeIndex(null);
  }

  async function changeMode(nextMode: CaptureMode): Promise<void> {
    if (nextMode === mode || !(await confirmDiscard())) return;
    setMode(nextMode);
    setRetakeIndex(null);
  }

  async function chooseDocuments(): Promise<void> {
    const files = await pickDocuments();
    if (files.length > 0) submitWithTray(files);
  }

  return {
    mode,
    photos,
    isStoring: batch.isStoring,
    retakeIndex,
    isFull: freeSlotCount === 0,
    changeMode,
    addPhotos,
    removePhoto,
    startRetake: setRetakeIndex,
    chooseFromGallery: () => pickGalleryPhotos(freeSlotCount).then(addPhotos, showErrorToast),
    chooseDocuments: () => chooseDocuments().catch(showErrorToast),
    submitTray: () => submitWithTray([]),
  };
}
