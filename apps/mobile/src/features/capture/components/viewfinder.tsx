import { MAX_CAPTURE_BATCH_SIZE } from '@shipiao/domain';
import { CameraView } from 'expo-camera';
import { impactAsync } from 'expo-haptics';
import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import { IconButton } from '@/components/icon-button';
import { SegmentedControl } from '@/components/segmented-control';
import { showToast } from '@/components/toast';
import { usePendingAction } from '@/components/use-pending-action';
import { TargetFolderBadge } from '@/features/import/components/target-folder-badge';
import { useTranslations } from '@/i18n';
import { CONTENT_COLUMN, SPACING } from '@/theme';

import { BatchTray } from './batch-tray';
import { CaptureTopBar } from './capture-top-bar';
import { EdgeGuide } from './edge-guide';
import { ShutterButton } from './shutter-button';
import { GUIDE_SHAPES, type GuideShape } from '../guide-geometry';
import { createPhotoFile } from '../pick-photos';
import { captureTranslations } from '../translations';

import type { CaptureSession } from '../hooks/use-capture-session';

interface ViewfinderProps {
  session: CaptureSession;
  folderId: string | null;
  hasPermission: boolean;
  onCameraError: () => void;
}

export function Viewfinder({
  session,
  folderId,
  hasPermission,
  onCameraError,
}: ViewfinderProps): ReactNode {
  const t = useTranslations(captureTranslations);
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraView>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [guideShape, setGuideShape] = useState<GuideShape>('invoice');

  const { isPending: isTakingPhoto, runAction: takePhoto } = usePendingAction(async () => {
    void impactAsync();
    const picture = await cameraRef.current?.takePictureAsync().catch(() => null);
    // The screen was closed while the photo was being taken.
    if (!cameraRef.current) return;
    if (picture) session.addPhotos([createPhotoFile(picture, 'camera')]);
    else showToast({ tone: 'danger', message: t('captureFailed') });
  });

  function getHint(): string {
    if (session.retakeIndex !== null) return t('retakeHint', { number: session.retakeIndex + 1 });
    return session.isFull ? t('batchFull', { limit: MAX_CAPTURE_BATCH_SIZE }) : t('hint');
  }

  return (
    <>
      <CaptureTopBar>
        <SegmentedControl
          label={t('mode')}
          options={[
            { value: 'single', label: t('single') },
            { value: 'batch', label: t('batch') },
          ]}
          value={session.mode}
          onChange={session.changeMode}
        />
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={t(isTorchOn ? 'torchOff' : 'torchOn')}
          color={isTorchOn ? 'warning' : 'textPrimary'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </CaptureTopBar>
      <View style={styles.camera}>
        {hasPermission && isFocused && (
          <CameraView
            ref={cameraRef}
            enableTorch={isTorchOn}
            style={StyleSheet.absoluteFill}
            onCameraReady={() => setIsCameraReady(true)}
            onMountError={onCameraError}
          />
        )}
        <EdgeGuide shape={guideShape} hint={getHint()} />
        <TargetFolderBadge folderId={folderId} />
      </View>
      <View style={styles.controls}>
        <View style={styles.shapes}>
          {GUIDE_SHAPES.map((shape) => (
            <Chip
              key={shape}
              label={t(`shapes.${shape}`)}
              isSelected={shape === guideShape}
              onPress={() => setGuideShape(shape)}
            />
          ))}
        </View>
        {session.mode === 'batch' && <BatchTray session={session} isTakingPhoto={isTakingPhoto} />}
        <View style={styles.actions}>
          <IconButton
            icon="images-outline"
            label={t('gallery')}
            color="textPrimary"
            disabled={session.isFull || session.isStoring}
            onPress={session.chooseFromGallery}
          />
          <ShutterButton
            disabled={!isCameraReady || isTakingPhoto || session.isFull || session.isStoring}
            onPress={takePhoto}
          />
          <IconButton
            icon="document-attach-outline"
            label={t('files')}
            color="textPrimary"
            onPress={session.chooseDocuments}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The space between the bars is close to the sensor's 3:4. A preview that filled a tall screen
  // would crop its sides, and an invoice inside the guide would get far fewer pixels.
  camera: { flex: 1, paddingTop: SPACING.sm },
  controls: { ...CONTENT_COLUMN, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
  shapes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
});
