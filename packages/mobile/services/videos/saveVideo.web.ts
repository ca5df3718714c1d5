/** The server sends the video as an attachment, so the browser downloads it straight to disk. */
export function saveVideo(url: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: url, download: '' }).click();
  return Promise.resolve();
}
