import { useTranslation } from 'react-i18next';
import { signOut } from '../../services/session/sessionLifecycle';
import { confirm } from '../../store/confirmation';
import { useOutbox } from '../../store/outbox';

/** Signs out after asking, with a warning if unsent writes would be lost. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('accounts', { keyPrefix: 'signOut' });
  return async () => {
    const count = useOutbox.getState().writes.length;
    const confirmed = await confirm({
      title: t('question'),
      message: count > 0 ? t('unsent', { count }) : t('safe'),
      confirmLabel: t('action'),
      destructive: count > 0,
    });
    if (confirmed) await signOut();
  };
}
