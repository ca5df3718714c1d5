import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState, Linking } from 'react-native';
import type { CameraAccess } from './cameraTypes';

/** Asks for the camera at once, and notices when it is granted in the system's settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, request, reread] = useCameraPermissions({ request: true });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void reread();
    });
    return () => subscription.remove();
  }, [reread]);

  if (!permission) return { state: 'asking' };
  if (permission.granted) return { state: 'granted' };
  return {
    state: 'refused',
    allow: permission.canAskAgain ? request : () => Linking.openSettings(),
  };
}
