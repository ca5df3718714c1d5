export interface QrCameraProps {
  onScan: (text: string) => void;
  /** The camera could not be started. */
  onFailure: () => void;
}

export type CameraAccess =
  { state: 'asking' | 'granted' } | { state: 'refused'; allow: () => unknown };
