import { Linking } from 'react-native';
import { toastError } from './errorText';

/** Hands a link to the browser or another app, and says so if none takes it. */
export async function openLink(url: string): Promise<void> {
  await Linking.openURL(url).catch(toastError);
}
