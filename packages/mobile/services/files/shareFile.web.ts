import { safeFileName, type TextFile } from './textFile';

export function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = safeFileName(name);
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

/** Does nothing in a browser, where the app keeps no copy of a download. */
export function deleteSharedFiles(): void {}
