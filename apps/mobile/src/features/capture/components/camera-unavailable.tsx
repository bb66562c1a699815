import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ScrollContent } from '@/components/scroll-content';
import { showErrorToast } from '@/components/toast';
import { useTranslations } from '@/i18n';

import { BatchTray } from './batch-tray';
import { CaptureTopBar } from './capture-top-bar';
import { takeSystemCameraPhoto } from '../pick-photos';
import { captureTranslations } from '../translations';

import type { CaptureSession } from '../hooks/use-capture-session';
import type { ReactNode } from 'react';

interface CameraUnavailableProps {
  reason: 'denied' | 'unavailable';
  session: CaptureSession;
}

export function CameraUnavailable({ reason, session }: CameraUnavailableProps): ReactNode {
  const t = useTranslations(captureTranslations);
  return (
    <>
      <CaptureTopBar />
      <ScrollContent>
        <EmptyState
          icon="camera-outline"
          title={t(`${reason}Title`)}
          message={t(`${reason}Message`)}
        >
          {/* A page cannot open the browser's settings. */}
          {reason === 'denied' && Platform.OS !== 'web' && (
            <Button label={t('openSettings')} onPress={openSettings} />
          )}
          {reason === 'unavailable' && (
            <Button
              label={t('systemCamera')}
              onPress={() => takeSystemCameraPhoto().then(session.addPhotos, showErrorToast)}
            />
          )}
          <Button
            variant="outlined"
            label={t('gallery')}
            disabled={session.isFull || session.isStoring}
            onPress={session.chooseFromGallery}
          />
        </EmptyState>
        {session.mode === 'batch' && <BatchTray session={session} isTakingPhoto={false} />}
      </ScrollContent>
    </>
  );
}
