import { setStringAsync } from 'expo-clipboard';
import { toast } from '../store/toasts';
import { i18n } from './i18n';

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  toast.success(i18n.t('copied'));
}
