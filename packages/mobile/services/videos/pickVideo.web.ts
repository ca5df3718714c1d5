import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PickedVideo } from './pickedVideo';

export async function pickVideo(): Promise<PickedVideo | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'videos' });
  const asset = assets?.[0];
  if (!asset?.file) return null;

  // In seconds here, unlike on a phone, and infinite for a video that a browser recorded.
  const seconds = asset.duration ?? 0;
  return {
    name: asset.file.name,
    durationSec: Number.isFinite(seconds) ? Math.round(seconds) : 0,
    sizeBytes: asset.file.size,
    file: asset.file,
    transport: {},
    release: () => URL.revokeObjectURL(asset.uri),
  };
}
