import { useDateFormatter, useErrorMessages, useTranslations } from '@/i18n';
import { useIsOnline } from '@/services/connectivity';

import { uploadTranslations } from '../translations';

import type { UploadErrorCode, UploadItem } from '../upload-item';
import type { IconName } from '@/components/icon';
import type { Tone } from '@/theme';

interface StatusDescription {
  label: string;
  tone: Tone;
  icon: IconName;
}

interface UploadDescription extends StatusDescription {
  /** The capture time of a photo, otherwise the file name. */
  title: string;
}

export function useUploadDescription(item: UploadItem): UploadDescription {
  const t = useTranslations(uploadTranslations);
  const { getErrorCodeMessage } = useErrorMessages();
  const { formatDateTime } = useDateFormatter();
  const isOnline = useIsOnline();

  function describeFailure(errorCode: UploadErrorCode): StatusDescription {
    if (errorCode === 'duplicate_file') {
      return { label: getErrorCodeMessage(errorCode), tone: 'warning', icon: 'copy-outline' };
    }
    const label =
      errorCode === 'file_unreadable' ? t('fileUnreadable') : getErrorCodeMessage(errorCode);
    return { label, tone: 'danger', icon: 'alert-circle' };
  }

  function describeStatus({ state }: UploadItem): StatusDescription {
    if (state.status === 'failed') return describeFailure(state.errorCode);
    if (!isOnline || (state.status === 'backoff' && state.errorCode === 'network_error')) {
      return { label: t('waitingForNetwork'), tone: 'neutral', icon: 'cloud-offline-outline' };
    }
    switch (state.status) {
      case 'queued':
        return { label: t('queued'), tone: 'neutral', icon: 'time-outline' };
      case 'backoff':
        return { label: t('waitingForServer'), tone: 'neutral', icon: 'time-outline' };
      case 'uploading':
        return { label: t('uploading'), tone: 'accent', icon: 'cloud-upload-outline' };
      case 'recognizing':
      case 'completed':
        return { label: t('recognizing'), tone: 'accent', icon: 'sync' };
    }
  }

  const isCaptured = item.source === 'camera' || item.source === 'gallery';
  return {
    ...describeStatus(item),
    title: isCaptured ? formatDateTime(item.createdAt) : item.fileName,
  };
}
