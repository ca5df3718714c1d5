import type { ReactNode } from 'react';
import { AccountContext, useSession } from '../../store/session';

export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const account = useSession(({ session }) => session?.account);
  return account && <AccountContext value={account}>{children}</AccountContext>;
}
