import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Screen } from '@/components/screen';
import { DARK_THEME, ThemeContext } from '@/theme';

import { CameraUnavailable } from '../components/camera-unavailable';
import { Viewfinder } from '../components/viewfinder';
import { useCameraAccess } from '../hooks/use-camera-access';
import { useCaptureSession } from '../hooks/use-capture-session';

/** Dark in both themes. */
export function CaptureScreen({ folderId }: { folderId: string | null }): ReactNode {
  const session = useCaptureSession(folderId);
  const access = useCameraAccess();
  const isFocused = useIsFocused();
  const [hasCameraError, setHasCameraError] = useState(false);

  return (
    <ThemeContext value={DARK_THEME}>
      {isFocused && <StatusBar style="light" />}
      <Screen>
        <SafeAreaView edges={['top', 'bottom']} style={styles.safeArea}>
          {access === 'denied' || hasCameraError ? (
            <CameraUnavailable
              reason={access === 'denied' ? 'denied' : 'unavailable'}
              session={session}
            />
          ) : (
            <Viewfinder
              session={session}
              folderId={folderId}
              hasPermission={access === 'granted'}
              onCameraError={() => setHasCameraError(true)}
            />
          )}
        </SafeAreaView>
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ safeArea: { flex: 1 } });
