import { Redirect, useFocusEffect, usePathname } from 'expo-router';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useReturnPath } from '../../store/returnPath';
import { useSession } from '../../store/session';
import { AccountProvider } from './AccountProvider';

/** For a screen that a link opens: leads through sign-in and the first profile, and back here. */
export function RequireAccount({ children }: { children: ReactNode }): ReactElement {
  const account = useSession(({ session }) => session?.account);
  const ready = Boolean(account?.displayName);
  const [path] = useState(usePathname());
  useFocusEffect(
    useCallback(() => {
      if (!ready) useReturnPath.setState({ path });
    }, [ready, path]),
  );

  if (ready) return <AccountProvider>{children}</AccountProvider>;
  return <Redirect href={account ? '/welcome' : '/sign-in'} />;
}
