import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Upload } from 'tus-js-client';
import { diskTransport } from './diskTransport';
import type { PickedVideo } from './pickedVideo';

/** The system's picker needs no permission, and leaves a copy of the video in the app's cache. */
export async function pickVideo(): Promise<PickedVideo | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'videos',
    // Otherwise iOS may spend minutes converting what the server reads as it is.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    shouldDownloadFromNetwork: true,
  });
  const asset = assets?.[0];
  if (!asset) return null;

  const file = new File(asset.uri);
  const chunk = new File(`${asset.uri}.chunk`);
  return {
    name: asset.fileName ?? '',
    durationSec: Math.round((asset.duration ?? 0) / 1000),
    sizeBytes: file.size,
    createUpload: (options) => new Upload(file, { ...options, ...diskTransport(chunk) }),
    release: () => [file, chunk].forEach((copy) => copy.exists && copy.delete()),
  };
}
