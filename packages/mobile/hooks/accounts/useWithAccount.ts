import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../store/confirmation';
import { useReturnPath } from '../../store/returnPath';
import { useSession } from '../../store/session';

/** Runs an action that needs an account, or gives `reason` and leads through sign-in and back. */
export function useWithAccount(reason: string): (action: () => void) => Promise<void> {
  const { t } = useTranslation('accountPrompt');
  const account = useSession(({ session }) => session?.account);
  const path = usePathname();

  return async (action) => {
    if (account?.displayName) return action();
    if (await confirm({ title: t('title'), message: reason, confirmLabel: t('signIn') })) {
      useReturnPath.setState({ path });
      router.dismissTo(account ? '/welcome' : '/sign-in');
    }
  };
}
