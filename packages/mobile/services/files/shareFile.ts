import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName, type TextFile } from './textFile';

const getShareDirectory = (): Directory => new Directory(Paths.cache, 'shared');

/** The file stays until sign-out, because the receiving app may read it after this resolves. */
export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(getShareDirectory(), safeFileName(name));
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export function deleteSharedFiles(): void {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}
