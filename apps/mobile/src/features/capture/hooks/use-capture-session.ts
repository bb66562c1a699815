import { MAX_CAPTURE_BATCH_SIZE } from '@shipiao/domain';
import { useState } from 'react';

import { showErrorToast, showToast } from '@/components/toast';
import { pickDocuments } from '@/features/import/pick-documents';
import { submitFiles } from '@/features/uploads/submit-files';
import { useTranslations } from '@/i18n';
import { useDiscardGuard } from '@/navigation/use-discard-guard';

import { pickGalleryPhotos } from '../pick-photos';
import { captureTranslations } from '../translations';

import type { IncomingFile } from '@/features/uploads/upload-item';

type CaptureMode = 'single' | 'batch';

export interface CaptureSession {
  mode: CaptureMode;
  /** The photos in the batch tray. */
  photos: IncomingFile[];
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
  const [photos, setPhotos] = useState<IncomingFile[]>([]);
  const [retakeIndex, setRetakeIndex] = useState<number | null>(null);
  const { confirmDiscard, allowLeaving } = useDiscardGuard(
    photos.length > 0,
    t('discardTitle', { count: photos.length }),
  );
  const freeSlotCount = MAX_CAPTURE_BATCH_SIZE - photos.length + (retakeIndex === null ? 0 : 1);

  function submitWithTray(files: IncomingFile[]): void {
    allowLeaving();
    submitFiles([...photos, ...files], folderId);
  }

  /** Replaces the photo at `index`, or appends if there is none. */
  function replacePhoto(index: number, replacements: IncomingFile[]): void {
    setPhotos((current) => [
      ...current.slice(0, index),
      ...replacements,
      ...current.slice(index + 1),
    ]);
    setRetakeIndex(null);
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
    else replacePhoto(retakeIndex ?? photos.length, acceptedPhotos);
  }

  async function changeMode(nextMode: CaptureMode): Promise<void> {
    if (nextMode === mode || !(await confirmDiscard())) return;
    setMode(nextMode);
    setPhotos([]);
    setRetakeIndex(null);
  }

  async function chooseDocuments(): Promise<void> {
    const files = await pickDocuments();
    if (files.length > 0) submitWithTray(files);
  }

  return {
    mode,
    photos,
    retakeIndex,
    isFull: freeSlotCount === 0,
    changeMode,
    addPhotos,
    removePhoto: (index) => replacePhoto(index, []),
    startRetake: setRetakeIndex,
    chooseFromGallery: () => pickGalleryPhotos(freeSlotCount).then(addPhotos, showErrorToast),
    chooseDocuments: () => chooseDocuments().catch(showErrorToast),
    submitTray: () => submitWithTray([]),
  };
}
