import type { CameraAccess } from './cameraTypes';

/** A browser asks by itself when the camera starts, and a refusal makes the start fail. */
export function useCameraAccess(): CameraAccess {
  return { state: 'granted' };
}
