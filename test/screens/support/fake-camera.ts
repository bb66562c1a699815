import { jest } from '@jest/globals';
import { useEffect, useImperativeHandle, type Ref } from 'react';

import { createDeviceFile } from './device-files';

interface CameraViewProps {
  ref: Ref<unknown>;
  onCameraReady: () => void;
  onMountError: () => void;
}

type CameraState = 'available' | 'denied' | 'broken';

let cameraState: CameraState = 'available';

export function setCameraState(state: CameraState): void {
  cameraState = state;
}

function getPermission(): object {
  const granted = cameraState !== 'denied';
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: granted };
}

const loadPermission = jest.fn(async () => getPermission());

export function useCameraPermissions(): unknown[] {
  return [getPermission(), loadPermission, loadPermission];
}

export function CameraView({ ref, onCameraReady, onMountError }: CameraViewProps): null {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: createDeviceFile('photo.jpg') }),
  }));
  useEffect(() => {
    if (cameraState === 'broken') onMountError();
    else onCameraReady();
  }, [onCameraReady, onMountError]);
  return null;
}
