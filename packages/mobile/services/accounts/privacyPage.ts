import { Linking } from 'react-native';
import { serverUrl } from '../api/serverUrl';
import { currentLanguage } from '../i18n';

export async function openPrivacyPage(): Promise<void> {
  await Linking.openURL(`${serverUrl}/privacy?lang=${currentLanguage()}`);
}
