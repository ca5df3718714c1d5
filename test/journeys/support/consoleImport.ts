import { press } from './pressing';

/** Submits `file` on one of the console's upload pages. */
export async function previewImport(page, { name, bytes }) {
  const upload = { name, mimeType: 'application/octet-stream', buffer: bytes };
  await page.getByLabel('File', { exact: true }).setInputFiles(upload);
  await press(page, 'Preview');
}
