import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { QrCameraProps } from './cameraTypes';

const SCAN_INTERVAL_MS = 200;

/** Streams the rear camera into `video` and scans it. Returns the function that stops both. */
async function startScanning(
  video: HTMLVideoElement,
  onScan: (text: string) => void,
): Promise<() => void> {
  const { BarcodeDetector } = await import('qr/decode.js');
  const detector = new BarcodeDetector();
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: 1280 },
  });
  video.srcObject = stream;

  async function scanFrame(): Promise<void> {
    if (video.readyState < video.HAVE_CURRENT_DATA) return;
    const [barcode] = await detector.detect(video);
    if (barcode) onScan(barcode.rawValue);
  }

  const timer = setInterval(() => void scanFrame(), SCAN_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    for (const track of stream.getTracks()) track.stop();
  };
}

/** In a browser, expo-camera would fetch its decoder from a CDN. This one is part of the build. */
export function QrCamera({ onScan, onFailure }: QrCameraProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const handleScan = useEffectEvent(onScan);
  const handleFailure = useEffectEvent(onFailure);

  useEffect(() => {
    if (!videoRef.current) return;
    const scanning = startScanning(videoRef.current, handleScan).catch(handleFailure);
    return () => void scanning.then((stopScanning) => stopScanning?.());
  }, []);

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{ width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
