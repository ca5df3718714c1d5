import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PickedVideo } from './pickedVideo';

export async function pickVideo(): Promise<PickedVideo | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'videos' });
  const asset = assets?.[0];
  if (!asset?.file) return null;

  // Loaded on demand, to keep it out of the first-load bundle.
  const { Upload } = await import('tus-js-client');
  const { file } = asset;
  // In seconds here, unlike on a phone, and infinite for a video that a browser recorded.
  const seconds = asset.duration ?? 0;
  return {
    name: file.name,
    durationSec: Number.isFinite(seconds) ? Math.round(seconds) : 0,
    sizeBytes: file.size,
    createUpload: (options) => new Upload(file, options),
    release: () => URL.revokeObjectURL(asset.uri),
  };
}
