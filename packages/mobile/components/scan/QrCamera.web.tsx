import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { QrCameraProps } from './cameraTypes';

const SCAN_MS = 200;

/** Starts the camera, and gives the function that stops it. */
async function watch(video: HTMLVideoElement, onScan: (text: string) => void): Promise<() => void> {
  const { QRCanvas, rearCamera } = await import('qr/dom.js');
  const canvas = new QRCanvas();
  const camera = await rearCamera(video);
  const timer = setInterval(() => {
    void camera.readFrame(canvas, true).then((text) => typeof text === 'string' && onScan(text));
  }, SCAN_MS);
  return () => {
    clearInterval(timer);
    camera.stop();
  };
}

/** In a browser, expo-camera would fetch its decoder from a CDN. This one is part of the build. */
export function QrCamera({ onScan, onFailure }: QrCameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const scanned = useEffectEvent(onScan);
  const failed = useEffectEvent(onFailure);

  useEffect(() => {
    if (!video.current) return;
    const watching = watch(video.current, scanned).catch(failed);
    return () => void watching.then((stop) => stop?.());
  }, []);

  return (
    <video ref={video} aria-hidden style={{ width: '100%', height: '100%', objectFit: 'cover' }} />
  );
}
