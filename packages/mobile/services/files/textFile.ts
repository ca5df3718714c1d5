export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

/** File names are made from users' titles, which may hold anything. */
export function safeFileName(name: string): string {
  return name.replace(/[\\/:*?"<>|#%\s]+/g, '_');
}
