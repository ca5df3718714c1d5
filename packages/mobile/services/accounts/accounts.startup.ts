import { useSession } from '../../store/session';
import { api } from '../api/api';
import { queryClient } from '../api/queries';
import { inBackground } from '../background';
import { deleteSharedFiles } from '../files/shareFile';
import { currentLanguage, i18n } from '../i18n';
import { onWriteSent } from '../outbox/outbox';
import { onSignOut, type Startup } from '../session/startup';
import { onSyncMoment } from '../syncMoments';
import { adoptAccount } from './profile';

async function syncAccount(): Promise<void> {
  const before = useSession.getState().session;
  const account = await api.getAccount();
  // A profile that was saved in the meantime is newer than this answer.
  if (useSession.getState().session === before) await adoptAccount(account);
  // The server writes its mail in the language that the app last showed.
  const language = currentLanguage();
  if (account.language !== language) await api.saveLanguage({ body: { language } });
}

export const accountStartup: Startup = () => {
  const sync = (): void => inBackground(syncAccount());
  i18n.on('languageChanged', sync);
  const stops = [
    () => i18n.off('languageChanged', sync),
    onSyncMoment(sync),
    onSignOut(deleteSharedFiles),
    onWriteSent('saveProfile', async (account) => {
      await adoptAccount(account);
      // The name and level show in members, answers, chat and result matches.
      void queryClient.invalidateQueries();
    }),
  ];
  return () => stops.forEach((stop) => stop());
};
