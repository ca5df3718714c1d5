import { setStringAsync } from 'expo-clipboard';
import { toast } from '../store/toasts';
import { i18n } from './i18n';

/** Most desktop browsers have no share sheet, so a browser copies the text. */
export async function shareText(text: string): Promise<void> {
  await setStringAsync(text);
  toast.success(i18n.t('copied'));
}
