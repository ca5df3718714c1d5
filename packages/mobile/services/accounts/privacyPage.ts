import { serverUrl } from '../api/serverUrl';
import { currentLanguage } from '../i18n';
import { openLink } from '../openLink';

export async function openPrivacyPage(): Promise<void> {
  await openLink(`${serverUrl}/privacy?lang=${currentLanguage()}`);
}
