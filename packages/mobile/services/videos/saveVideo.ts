import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Linking } from 'react-native';
import { toast } from '../../store/toasts';
import { i18n } from '../i18n';

/** Adds the video to the photo library, with leave to add to it but not to read it. */
export async function saveVideo(
  url: string,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { granted } = await requestPermissionsAsync(true, []);
  if (!granted) {
    const openSettings = { label: i18n.t('openSettings'), onPress: () => Linking.openSettings() };
    return toast.error(i18n.t('videos:save.denied'), openSettings);
  }

  const file = new File(Paths.cache, `hanekumi-${Date.now()}.mp4`);
  try {
    await File.downloadFileAsync(url, file, {
      onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten / totalBytes),
    });
    await Asset.create(file.uri);
    toast.success(i18n.t('videos:save.done'));
  } finally {
    if (file.exists) file.delete();
  }
}
