import { useTranslation } from 'react-i18next';
import { signOut } from '../../services/session/sessionLifecycle';
import { confirm } from '../../store/confirmation';
import { useOutbox } from '../../store/outbox';
import { usePairingStore } from '../../store/pairings';

/** Signs out after asking, with a warning if unsent writes or unsaved pairings would be lost. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('accounts', { keyPrefix: 'signOut' });
  return async () => {
    const count = useOutbox.getState().writes.length;
    const warnings = [
      count > 0 && t('unsent', { count }),
      usePairingStore.getState().drafts.length > 0 && t('unsavedPairings'),
    ].filter(Boolean);
    const confirmed = await confirm({
      title: t('question'),
      message: warnings.join('\n') || t('safe'),
      confirmLabel: t('action'),
      destructive: warnings.length > 0,
    });
    if (confirmed) await signOut();
  };
}
