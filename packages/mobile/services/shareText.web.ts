import { copyText } from './copyText';

/** Most desktop browsers have no share sheet, so a browser copies the text. */
export async function shareText(text: string): Promise<void> {
  await copyText(text);
}
