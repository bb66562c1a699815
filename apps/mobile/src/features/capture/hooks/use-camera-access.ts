import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Asks for the camera permission on mount, and checks it again on return from Settings. */
export function useCameraAccess(): 'pending' | 'granted' | 'denied' {
  const [permission, , getPermission] = useCameraPermissions({ request: true });
  const isDenied = permission?.granted === false;

  useEffect(() => {
    if (!isDenied) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void getPermission();
    });
    return () => subscription.remove();
  }, [isDenied, getPermission]);

  if (!permission) return 'pending';
  return isDenied ? 'denied' : 'granted';
}
